import { parseElevationEntry, parseQnhEntry } from '../../../src/formats/altimeter/qnhEntry';

// 1028.6 × (1 − 1900 / 44330) ^ (1 / 0.1903)
const LAUNCH = { unitSystem: 'metric', pressureHpa: 817.1 };

describe('typed QNH', () => {
  test.each([
    ['1028.6', 1028.6],
    ['1028,6', 1028.6],
    [' 1 028,6 ', 1028.6],
    ['1,028.6', 1028.6],
    ['0998', 998],
    ['1013,', 1013],
    ['860', 860],
    ['1090', 1090],
    ['29.92', 1013.21],
    ['30,12', 1019.98],
    ['760', 1013.25],
    ['745,5', 993.92],
  ])('reads "%s" as %d hPa', (text, expectedHpa) => {
    expect(parseQnhEntry(text)).toEqual({ qnhHpa: expect.closeTo(expectedHpa, 2), error: null });
  });

  test.each(['', ' ', 'abc', '1e3', '0x3F5', '10.13.25', ','])('"%s" is not a number', (text) => {
    expect(parseQnhEntry(text)).toEqual({ qnhHpa: null, error: 'notNumber' });
  });

  test.each(['859.9', '1090,1', '-1013', '600', '101325', '0'])('"%s" is out of range', (text) => {
    expect(parseQnhEntry(text)).toEqual({ qnhHpa: null, error: 'qnhOutOfRange' });
  });
});

describe('known elevation', () => {
  test.each(['1900', '1900,0', '1 900', '1,900', '1.900', '1’900'])(
    '"%s" m gives the QNH of the day',
    (text) => {
      expect(parseElevationEntry(text, LAUNCH).qnhHpa).toBeCloseTo(1028.6, 1);
    },
  );

  test.each(['imperial', 'nautical'])('is in feet for %s units', (unitSystem) => {
    expect(parseElevationEntry('6234', { ...LAUNCH, unitSystem }).qnhHpa).toBeCloseTo(1028.6, 1);
  });

  test.each(['-400', '−400'])('"%s" is below sea level', (text) => {
    const deadSea = { unitSystem: 'metric', pressureHpa: 1062.23 };

    expect(parseElevationEntry(text, deadSea).qnhHpa).toBeCloseTo(1013.25, 1);
  });

  test.each([
    ['', 'notNumber'],
    ['9001', 'elevationOutOfRange'],
    ['-501', 'elevationOutOfRange'],
    ['6234', 'pressureMismatch'],
    ['190', 'pressureMismatch'],
  ])('"%s" m gives the error %s', (text, expectedError) => {
    expect(parseElevationEntry(text, LAUNCH)).toEqual({ qnhHpa: null, error: expectedError });
  });
});
