export default {
  title: 'Settings',
  more: {
    preflight: 'Preflight check',
    preflightHint: 'Map, airspace, GPS and altimeter before launch',
    dataSection: 'On the map',
    airspaceHint: 'OpenAir files, classes and warnings',
    bookmarksHint: 'Launches, landing fields and other places',
    appSection: 'App',
    settingsHint: 'Units, Fly screen, altimeter and language',
    aboutHint: 'Version, risk notice and credits',
  },
  about: { title: 'About' },
};
