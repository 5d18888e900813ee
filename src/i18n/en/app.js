export default {
  tabs: { Fly: 'Fly', Routes: 'Routes', Flights: 'Flights', Maps: 'Maps', More: 'More' },
  storageFull: 'Storage is full. Free some space and try again.',
  operationFailed: 'That did not work. Try again. (%{message})',
  settingsDamaged: 'Some settings were damaged and have been reset. Check them before you fly.',
  loadFailedTitle: 'Could not load this',
  loadFailedMessage: 'Your data has not been changed.',
  screenFailedTitle: 'This screen stopped working',
  screenFailedMessage: 'Your data is safe, and a recording in progress continues.',
  partFailed: 'Part of this screen could not be drawn. Recording is not affected.',
  startupFailedTitle: 'Ridgewing could not start',
  startupFailedMessage:
    'Your flights have not been touched. Free some storage or update the app, then try again. Reinstalling would delete them.',
  recordingNotificationTitle: 'Ridgewing is recording',
  recordingNotificationBody: 'Your track is being saved. Tap to open.',
  mapUnavailableTitle: 'No map in this build',
  mapUnavailableMessage: 'It was built without a Mapbox token. Meters and recording still work.',
};
