import { range } from 'd3-array';
import { applyChoice, isChoiceActive } from '../../../src/domain/airspace/airspaceChoices';
import { createReference, matchesReference } from '../../../src/domain/airspace/airspaceReference';
import { isLaterEdition } from '../../../src/domain/airspace/fileEditions';
import { buildBoxText, createIndex } from '../../support/airspace';

const getTime = (hour) => Date.UTC(2026, 4, 22) + hour * 3_600_000;
const createAirspaces = (boxes) => createIndex(boxes.map(buildBoxText).join('')).airspaces;

describe('a choice', () => {
  const [airspace, otherAirspace] = createAirspaces([{}, { name: 'OTHER' }]);

  /** Each of `requests` is `[hour, mode, airspace]`. Returns those of `hours` that a choice covers. */
  function listCoveredHours(requests, hours) {
    const choices = requests.reduce(
      (previous, [hour, mode, chosenAirspace = airspace]) =>
        applyChoice(previous, { airspace: chosenAirspace, mode }, getTime(hour)),
      [],
    );
    return hours.filter((hour) => choices.some((choice) => isChoiceActive(choice, getTime(hour))));
  }

  test.each([
    ['for today covers its whole day', [[12, 'offToday']], [0, 13, 23]],
    ['for always covers every day', [[12, 'alwaysOff']], [-1, 0, 13, 23, 24]],
    [
      'that was withdrawn covers the time for which it stood',
      [
        [12, 'alwaysOff'],
        [14, null],
      ],
      [13],
    ],
    [
      'that was withdrawn at once covers nothing',
      [
        [12.999, 'offToday'],
        [13.001, null],
      ],
      [],
    ],
    [
      'outlasts the withdrawal of another',
      [
        [12, 'offToday'],
        [14, null, otherAirspace],
      ],
      [0, 13, 23],
    ],
    [
      'of yesterday outlasts a withdrawal today',
      [
        [12, 'offToday'],
        [30, null],
      ],
      [0, 13, 23],
    ],
  ])('%s', (_description, requests, expected) => {
    expect(listCoveredHours(requests, [-1, 0, 13, 23, 24])).toEqual(expected);
  });
});

describe('the reference to a 10 km square', () => {
  const SQUARE = { westM: 0, eastM: 10_000, southM: 0, northM: 10_000 };
  const isMatch = (changes) => {
    const [airspace, newAirspace] = createAirspaces([SQUARE, { ...SQUARE, ...changes }]);
    return matchesReference(createReference(airspace), newAirspace);
  };

  describe.each(Object.keys(SQUARE))('with %s', (side) => {
    test.each([
      [2400, true],
      [2600, false],
    ])('moved by %d m matches: %s', (shiftM, expected) => {
      expect(isMatch({ [side]: SQUARE[side] + shiftM })).toBe(expected);
    });
  });

  test.each([
    ['Box 120.105', true],
    ['BOX 2', false],
    ['BOX 150.1', false],
  ])('with the name %s matches: %s', (name, expected) => {
    expect(isMatch({ name })).toBe(expected);
  });
});

test.each([
  [6, true],
  [5, false],
])('a file that repeats %d of 10 airspaces is a later edition: %s', (count, expected) => {
  const airspaces = createAirspaces(range(10).map((index) => ({ westM: 20_000 * index })));

  expect(isLaterEdition(airspaces.slice(0, count), airspaces)).toBe(expected);
});

test('a file with other names in the same positions is not a later edition', () => {
  expect(isLaterEdition(createAirspaces([{ name: 'OTHER' }]), createAirspaces([{}]))).toBe(false);
});
