const CONTROLLED_CLASSES = ['A', 'B', 'C', 'D'];
const OPEN_CLASSES = ['E', 'F', 'G'];

// The spellings of AC and AY values, by the category that the app shows.
const CATEGORY_SPELLINGS = {
  prohibited: ['P', 'PROHIBITED', 'GP', 'NOGLIDER'],
  restricted: ['R', 'RESTRICTED', 'TFR', 'OFR', 'N', 'NOTAM', 'ZSM', 'PROTECT'],
  danger: ['Q', 'DANGER', 'ALERT', 'WARNING', 'CAUTION'],
  ctr: ['CTR', 'MCTR'],
  trafficZone: ['ATZ', 'MATZ', 'HTZ', 'TIZ', 'TIA'],
  tmz: ['TMZ'],
  rmz: ['RMZ', 'MBZ', 'CTAF'],
  // TRANING is the spelling of a widely used converter.
  military: ['TRA', 'TSA', 'TRAFR', 'MTA', 'MTR', 'MOA', 'CBA', 'ADIZ', 'TRAINING', 'TRANING'],
  sport: ['ASRA'],
  gliding: ['W', 'WAVE', 'GSEC', 'GLIDING'],
  information: ['FIR', 'UIR', 'FIS', 'FISSECTOR', 'SIV', 'ACCSEC', 'ACCSECTOR'],
};

const CATEGORY_BY_SPELLING = new Map(
  Object.entries(CATEGORY_SPELLINGS).flatMap(([category, spellings]) =>
    spellings.map((spelling) => [spelling, category]),
  ),
);

/** What the pilot sees as classes, in display order: the ICAO classes and the special-use types. */
export const AIRSPACE_CATEGORIES = [
  ...CONTROLLED_CLASSES,
  ...OPEN_CLASSES,
  ...Object.keys(CATEGORY_SPELLINGS),
  'other',
];

export const DEFAULT_MUTED_CATEGORIES = [...OPEN_CLASSES, 'information'];

function normalizeSpelling(text) {
  return text.replace(/^CLASS|[^A-Z]/g, '');
}

/** Returns the letter A to G of an AC value, or null. */
export function getIcaoClass(cls) {
  const letter = normalizeSpelling(cls);
  return CONTROLLED_CLASSES.includes(letter) || OPEN_CLASSES.includes(letter) ? letter : null;
}

// From the strictest. A gliding sector and an information region impose no restriction.
const CATEGORIES_BY_STRICTNESS = [
  'prohibited',
  'restricted',
  'ctr',
  ...CONTROLLED_CLASSES,
  'danger',
  'military',
  'trafficZone',
  'tmz',
  'rmz',
  'sport',
  ...OPEN_CLASSES,
  'gliding',
  'information',
];

const SUSPENDABLE_CATEGORIES = [...CONTROLLED_CLASSES, 'E', 'ctr', 'trafficZone', 'tmz', 'rmz'];

function listCategories({ cls, type }) {
  return [
    getIcaoClass(cls) ?? CATEGORY_BY_SPELLING.get(normalizeSpelling(cls)),
    CATEGORY_BY_SPELLING.get(normalizeSpelling(type ?? '')),
  ];
}

/** Where class and type differ, the stricter decides: a restricted area in class G is restricted. */
export function getCategory(airspace) {
  const categories = listCategories(airspace);
  return CATEGORIES_BY_STRICTNESS.find((category) => categories.includes(category)) ?? 'other';
}

/** A gliding or wave sector that is not itself controlled or restricted. */
export function isGlidingSector(airspace) {
  return (
    listCategories(airspace).includes('gliding') &&
    ['gliding', ...OPEN_CLASSES].includes(getCategory(airspace))
  );
}

/** An open sector suspends only controlled airspace, and not a danger or military area of class D. */
export function canBeSuspended(airspace) {
  const categories = listCategories(airspace);
  return (
    SUSPENDABLE_CATEGORIES.includes(airspace.category) &&
    !categories.includes('danger') &&
    !categories.includes('military')
  );
}
