export default {
  record: 'Record',
  stop: 'Stop',
  resume: 'Resume',
  finish: 'Finish',
  notNow: 'Not now',
  allow: 'Allow',
  settings: 'Settings',
  batteryTitle: 'Recording drains the battery',
  batteryMessage:
    'GPS keeps running with the screen off until you press Stop, so carry a power bank. When the phone asks about location, choose “Always” or “Allow all the time”.',
  startRecording: 'Start recording',
  stopTitle: 'Save this flight?',
  stopMessage: 'Recording continues until you press Save.',
  keepRecording: 'Keep recording',
  finishTitle: 'Finish this flight?',
  finishMessage: 'It is saved as it is, and cannot be resumed.',
  saved: 'Flight saved',
  discarded: 'There was no GPS position to save.',
  notices: {
    permissionUndetermined: {
      title: 'Location is needed',
      message: 'Allow it to navigate and record.',
    },
    permissionDenied: {
      title: 'Location access is off',
      message: 'Allow it to navigate and record.',
    },
    approximate: {
      title: 'Location is approximate',
      message: 'Turn on precise location to navigate and record.',
    },
    servicesOff: {
      title: 'Location services are off',
      message: 'Turn them on to navigate and record.',
    },
    noGps: {
      title: 'This device has no GPS',
      message: 'Recording and navigation are off. Maps and planning still work.',
    },
    timedOut: {
      title: 'No GPS position',
      message: 'Move under open sky to navigate.',
    },
    lost: { title: 'GPS signal lost', message: 'The arrow shows your last position.' },
    lostWhileRecording: {
      title: 'GPS signal lost',
      message: 'Recording continues when it returns.',
    },
    positionFault: {
      title: 'GPS position is wrong',
      message: 'It jumped. The arrow shows your last good position.',
    },
    altitudeFault: {
      title: 'GPS altitude is wrong',
      message: 'Using the barometer instead.',
    },
    batteryWarning: {
      title: 'Recording drains the battery',
      message: 'GPS stays on until you press Stop.',
    },
    storageFull: {
      title: 'Storage is full',
      message:
        'Free some space and keep Ridgewing running. The track is held in memory until then.',
    },
    writeFailed: {
      title: 'Cannot write to storage',
      message: 'Keep Ridgewing running. The track is held in memory until saving works.',
    },
    clockJumped: {
      title: 'The phone’s clock changed',
      message: 'Recording continues. This flight’s times may be off.',
    },
    takeoff: { title: 'Recording is off', message: 'You seem to have taken off.' },
    landing: { title: 'Landed?', message: 'Recording runs until you stop it.' },
    interrupted: {
      title: 'Recording was interrupted',
      message: 'Track saved up to %{time}.',
    },
  },
};
