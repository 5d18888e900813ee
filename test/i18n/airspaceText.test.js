import { parseAltitudeLimit } from '../../src/domain/airspace/altitudeLimits';
import { describeShortLimit } from '../../src/i18n/airspaceText';

test('a flight level is described by its number', () => {
  expect(describeShortLimit(parseAltitudeLimit('FL 065'), {})).toBe('FL65');
});
