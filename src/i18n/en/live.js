export default {
  failure: {
    airspace: {
      title: 'Airspace warnings have failed',
      message: 'Watch the map and your altitude.',
    },
    other: { title: 'An instrument has failed', message: 'Its meters show “—”. The others work.' },
  },
};
