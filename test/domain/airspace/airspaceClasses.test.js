import { AIRSPACE_CATEGORIES, getCategory } from '../../../src/domain/airspace/airspaceClasses';
import translations from '../../../src/i18n/en/airspace';
import { AIRSPACE_COLORS } from '../../../src/styles/airspaceColors';

test.each([
  ['D', null, 'D'],
  ['D', 'TMA', 'D'],
  ['D', 'CTR', 'ctr'],
  ['D', 'GSEC', 'D'],
  ['G', 'GSEC', 'G'],
  ['G', 'R', 'restricted'],
  ['E', 'TMZ', 'tmz'],
  ['UNC', 'P', 'prohibited'],
  ['UNC', 'FIR', 'information'],
  ['R', 'P', 'prohibited'],
  ['P', 'R', 'prohibited'],
  ['W', 'R', 'restricted'],
  ['W', 'CTR', 'ctr'],
  ['RMZ', 'Q', 'danger'],
  ['Q', null, 'danger'],
  ['G', 'ATZ', 'trafficZone'],
  ['G', 'RMZ', 'rmz'],
  ['G', 'TRA', 'military'],
  ['G', 'ASRA', 'sport'],
  ['PROHIBITED', null, 'prohibited'],
  ['CLASS C', null, 'C'],
  ['UNKNOWN', null, 'other'],
])('class %s with type %s is %s', (cls, type, category) => {
  expect(getCategory({ cls, type })).toBe(category);
});

test('every category has a name', () => {
  expect(Object.keys(translations.categories)).toEqual(AIRSPACE_CATEGORIES);
});

test('every category has a color', () => {
  expect(Object.keys(AIRSPACE_COLORS)).toEqual(AIRSPACE_CATEGORIES);
});
