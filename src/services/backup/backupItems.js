// How each key-value item is restored. A rule gets the phone's value, the backup's value and
// `{ defaultValue, endTime }`, where endTime is that of the backup and never in the future. It returns
// the new value. An item or a field that is not listed here fails a test.

const isEqual = (first, second) => JSON.stringify(first) === JSON.stringify(second);

/** What the pilot has chosen on this phone stays. */
const fillDefault = (own, restored, { defaultValue }) =>
  isEqual(own, defaultValue) ? restored : own;

function addMissingKeys(own, restored) {
  const missingEntries = Object.entries(restored).filter(([key]) => !(key in own));
  return { ...own, ...Object.fromEntries(missingEntries) };
}

const addMissingIds = (own, restored) => [
  ...own,
  ...restored.filter(({ id }) => !own.some((item) => item.id === id)),
];

const mergePages = (own, restored, { defaultValue }) =>
  isEqual(own, defaultValue) ? restored : addMissingIds(own, restored);

/** A choice for one day comes back as ended, for the after-flight check. 'alwaysOff' stays in force. */
function mergeAirspaceChoices(own, restored, { endTime }) {
  const isKnown = (choice) =>
    own.some(
      ({ reference, chosenAt }) =>
        reference.key === choice.reference.key &&
        (choice.endsAt === null || chosenAt === choice.chosenAt),
    );
  const endChoice = (choice) =>
    choice.endsAt === null ? choice : { ...choice, endsAt: Math.min(choice.endsAt, endTime) };
  return [...restored.filter((choice) => !isKnown(choice)).map(endChoice), ...own];
}

/** Adds the time before the phone's own history. The last restored QNH ends with the backup. */
function mergeQnhHistory(own, restored, { endTime }) {
  const ownStartTime = own[0]?.qnhSetAt ?? Infinity;
  const entries = restored.filter(({ qnhSetAt }) => qnhSetAt < ownStartTime && qnhSetAt <= endTime);
  const closingEntry = { qnhHpa: null, qnhSetAt: Math.min(ownStartTime, endTime) };
  return entries.length === 0 ? own : [...entries, closingEntry, ...own];
}

/** A field that belongs to one phone or one day. It is neither written to a backup nor restored. */
const OMITTED = null;

export const BACKUP_ITEMS = {
  settings: {
    transport: fillDefault,
    units: fillDefault,
    compass: fillDefault,
    language: fillDefault,
    autorotate: fillDefault,
    orientationLock: fillDefault,
    fullscreen: fillDefault,
    keepScreenOn: fillDefault,
    sunlightMeters: fillDefault,
    thermalZoom: fillDefault,
    thermalMap: fillDefault,
    recordOnTakeoff: fillDefault,
    gestureHintDismissed: fillDefault,
    pilotName: fillDefault,
    riskAccepted: OMITTED,
    batteryWarningAccepted: OMITTED,
    qnhHpa: OMITTED,
    qnhSetAt: OMITTED,
  },
  airspace: {
    hiddenCategories: fillDefault,
    mutedCategories: fillDefault,
    maxFloorM: fillDefault,
    choices: mergeAirspaceChoices,
    dayMutes: OMITTED,
  },
  qnhHistory: { entries: mergeQnhHistory },
  gliders: { gliders: addMissingIds, selectedIds: addMissingKeys },
  widgetLayouts: {
    airPages: mergePages,
    airPortrait: addMissingKeys,
    airLandscape: addMissingKeys,
    surfacePages: mergePages,
    surfacePortrait: addMissingKeys,
    surfaceLandscape: addMissingKeys,
    zoomLevels: addMissingKeys,
    isSideViewFolded: fillDefault,
  },
  mapSources: {
    customSources: addMissingKeys,
    selectedSourceId: fillDefault,
    offeredRegionId: OMITTED,
  },
  xc: { paceMs: fillDefault, cruiseAltitudeM: fillDefault, period: OMITTED },
};

/** The items that are not in a backup, each with its reason. */
export const OMITTED_ITEMS = {
  goTo: 'a destination of another day must not guide the pilot',
  externalAltimeter: 'a Bluetooth pairing belongs to one phone',
  sharedDirectory: 'the permission belongs to one phone',
  backup: 'the time of the last backup of one phone',
};

/** Returns the `{ version, values }` of a persisted store for a backup. */
export function exportItem({ key, version, store }) {
  const entries = Object.entries(store.getState()).filter(([name]) => BACKUP_ITEMS[key][name]);
  return { version, values: Object.fromEntries(entries) };
}

/** Returns the fields of a persisted store that restoring `item` changes. */
export function listItemChanges({ key, store, parseItem }, item, endTime) {
  const changes = {};
  for (const [name, restoredValue] of Object.entries(parseItem(item))) {
    const ownValue = store.getState()[name];
    const context = { defaultValue: store.getInitialState()[name], endTime };
    const mergeValues = BACKUP_ITEMS[key][name];
    const value = mergeValues ? mergeValues(ownValue, restoredValue, context) : ownValue;
    if (!isEqual(value, ownValue)) {
      changes[name] = value;
    }
  }
  return changes;
}
