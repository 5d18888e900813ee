import { UNIT_SIZES } from '../../src/config/units';
import { parseGliderForm } from '../../src/formats/parseGliderForm';

function parseForm(changes, speedUnit = 'kmh') {
  return parseGliderForm(
    { name: 'Rush', gliderClass: null, trimSpeedMs: '36', glideRatio: '9', ...changes },
    {
      id: null,
      transport: 'paraglider',
      speedUnitSize: UNIT_SIZES[speedUnit],
      otherNames: ['Ion'],
    },
  );
}

test.each(['9.5', '9,5', ' 9.5 ', '9.5:1', '1:9,5'])('reads the glide ratio "%s"', (glideRatio) => {
  expect(parseForm({ glideRatio }).glider.glideRatio).toBe(9.5);
});

test("reads the trim speed in the pilot's unit", () => {
  expect(parseForm({ trimSpeedMs: '20' }, 'kn').glider.trimSpeedMs).toBeCloseTo(10.29);
});

test.each(['25', '70'])('accepts the limit of %s km/h', (trimSpeedMs) => {
  expect(parseForm({ trimSpeedMs }).errors).toEqual({});
});

test('a class replaces the typed figures', () => {
  expect(parseForm({ gliderClass: 'enA', glideRatio: 'x' }).glider.glideRatio).toBe(7.3);
});

test.each([
  [{ name: '  ' }, { name: 'nameRequired' }],
  [{ name: 'ion ' }, { name: 'duplicateName' }],
  [{ glideRatio: '95' }, { glideRatio: 'outOfRange' }],
  [{ glideRatio: '' }, { glideRatio: 'outOfRange' }],
  [{ trimSpeedMs: '10.3' }, { trimSpeedMs: 'outOfRange' }],
])('refuses %j', (changes, errors) => {
  expect(parseForm(changes)).toEqual({ glider: null, errors });
});
