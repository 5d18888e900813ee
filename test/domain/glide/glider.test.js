import * as v from 'valibot';
import {
  buildClassGlider,
  GLIDER_SCHEMA,
  listGliderClasses,
  selectActiveGlider,
} from '../../../src/domain/glide/glider';

const GLIDER = { ...buildClassGlider('enC'), id: 'a', name: 'Wing' };

test.each([
  [{ glideRatio: 3 }, true],
  [{ glideRatio: 13 }, true],
  [{ glideRatio: 2.9 }, false],
  [{ glideRatio: 13.1 }, false],
  [{ trimSpeedMs: 38 }, false],
])('a paraglider with %j is valid: %s', (changes, expected) => {
  expect(v.is(GLIDER_SCHEMA, { ...GLIDER, ...changes })).toBe(expected);
});

test('a sailplane is offered only its own classes', () => {
  expect(listGliderClasses('sailplane')).toEqual(['trainer', 'club', 'standard', 'open']);
});

test.each([
  ['paraglider', 'enC'],
  ['hangGlider', 'kingpost'],
  ['balloon', undefined],
])('with an EN C selected, the glider of a %s is %s', (transport, expected) => {
  const glider = selectActiveGlider(
    { gliders: [GLIDER], selectedIds: { paraglider: 'a' } },
    transport,
  );

  expect(glider?.gliderClass).toBe(expected);
});
