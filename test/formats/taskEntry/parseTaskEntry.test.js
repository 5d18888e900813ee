import { parseRadiusEntry, parseTimesEntry } from '../../../src/formats/taskEntry/parseTaskEntry';
import { TEST_START_TIME } from '../../fakes/createFakeClock';

test.each([
  ['2500', 2500],
  ['2,500 m', 2500],
  ['12 000', 12_000],
  ['2.5 km', 2500],
  ['2,5км', 2500],
  ['2.5', null],
  ['6', null],
  ['-400', null],
  ['', null],
])('reads the radius "%s" as %s', (text, expected) => {
  expect(parseRadiusEntry(text)).toBe(expected);
});

test.each([
  ['12:30', [45_000]],
  ['9.05, 1245 13h00', [32_700, 45_900, 46_800]],
  ['', []],
  ['12:60', null],
  ['24:00', null],
])('reads the times "%s" as %j', (text, expected) => {
  expect(parseTimesEntry(text, TEST_START_TIME)).toEqual(expected);
});
