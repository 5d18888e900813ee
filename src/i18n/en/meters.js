export default {
  vario: 'Vario',
  altitude: 'Altitude',
  speed: 'Speed',
  distance: 'Distance',
  duration: 'Duration',
  sources: { baro: 'Baro', gps: 'GPS' },
};
