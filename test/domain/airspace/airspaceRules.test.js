import { range } from 'd3-array';
import { applyChoice } from '../../../src/domain/airspace/airspaceChoices';
import { updateAirspaceRules } from '../../../src/domain/airspace/airspaceRules';
import { buildBoxText, createIndex } from '../../support/airspace';

const getTime = (hour) => Date.UTC(2026, 4, 22) + hour * 3_600_000;

const index = createIndex([{}, { cls: 'W', name: 'SECTOR' }].map(buildBoxText).join(''));
const [zone, sector] = index.airspaces;

const applyRequests = (requests) =>
  requests.reduce((choices, [hour, request]) => applyChoice(choices, request, getTime(hour)), []);

test('a time is judged by the choice that stood then, and not by a later one of that day', () => {
  const choices = applyRequests([
    [12, { airspace: sector, mode: 'open', suspendedAirspaces: [] }],
    [14, { airspace: sector, mode: 'open', suspendedAirspaces: [zone] }],
  ]);

  const rules = updateAirspaceRules(null, { index, mutedCategories: [], choices }, getTime(13));

  expect(rules.listActiveParts(zone)).toEqual([zone]);
});

test('the rules of a day without a change are built once', () => {
  const choices = applyRequests([[12, { airspace: zone, mode: 'offToday' }]]);
  const source = { index, mutedCategories: [], choices };
  const rules = updateAirspaceRules(null, source, getTime(13));

  expect(updateAirspaceRules(rules, source, getTime(14))).toBe(rules);
});

describe('the stored choices', () => {
  test('have each choice once', () => {
    const choices = applyRequests([
      [-12, { airspace: zone, mode: 'offToday' }],
      [12, { airspace: zone, mode: 'offToday' }],
      [13, { airspace: sector, mode: 'open' }],
    ]);

    expect(choices.map(({ chosenAt }) => chosenAt)).toEqual([-12, 12, 13].map(getTime));
  });

  test('lose a choice that is withdrawn at once', () => {
    const requests = [
      [12, { airspace: zone, mode: 'offToday' }],
      [12, { airspace: zone, mode: null }],
    ];

    expect(applyRequests(requests)).toEqual([]);
  });

  test('keep the newest 1,000 that have ended', () => {
    const [choice] = applyRequests([[-12, { airspace: zone, mode: 'offToday' }]]);
    const choices = range(1001).map((chosenAt) => ({ ...choice, chosenAt }));

    const [oldestChoice] = applyChoice(choices, { airspace: zone, mode: null }, getTime(12));

    expect(oldestChoice.chosenAt).toBe(1);
  });
});
