export default {
  letter: 'L',
  kind: 'Kind',
  kinds: { launch: 'Launch', landing: 'Landing', thermal: 'Thermal', other: 'Other' },
  setKind: {
    title: 'Mark all as…',
    options: {
      launch: 'Launches',
      landing: 'Landing fields',
      thermal: 'Thermals',
      other: 'Other places',
    },
    done: {
      launch: 'Marked as launches',
      landing: 'Marked as landing fields',
      thermal: 'Marked as thermals',
      other: 'Marked as other places',
    },
    undo: 'Undo',
  },
  meter: { label: 'Landing', name: 'Best landing' },
  list: {
    title: 'Landing fields',
    launch: 'Today’s launch',
    goTo: 'Go to %{name}',
    noElevation: 'elevation unknown',
    noFix: 'Waiting for a GPS position and altitude.',
    empty: 'No landing fields near you. Import a waypoint file, or mark a bookmark as a landing.',
    importFile: 'Import waypoints',
  },
  logbook: {
    add: 'Add my past landings',
    setName: 'My landings',
    fieldName: 'Landed %{date}',
    description: { one: 'You landed here once.', other: 'You landed here %{count} times.' },
    added: { one: '%{count} landing field added', other: '%{count} landing fields added' },
    none: 'Your logbook has no landing that is not a field yet.',
  },
};
