import fc from 'fast-check';
import { parsePressureSentence } from '../../../src/formats/altimeter/parsePressureSentence';
import { SENTENCE_SAMPLES } from '../../fixtures/altimeterSentences';
import { buildNmeaLine } from '../../fixtures/bluetoothDevices';

test.each(SENTENCE_SAMPLES.filter(([, expected]) => expected !== null))(
  'reads %s as %d hPa',
  (line, expectedHpa) => {
    expect(parsePressureSentence(line).pressureHpa).toBeCloseTo(expectedHpa, 2);
  },
);

test.each([
  ['both markers for a missing value', '$LK8EX1,999999,99999,9999,99,999,*13'],
  ['a wrong checksum', '$LK8EX1,84557,99999,150,12,1087,*29'],
  ['no checksum', '$LK8EX1,84556,99999,150,12,1087,'],
  ['only dynamic and total pressure', '$POV,Q,61.2,R,812.95*48'],
  ['an empty altitude', buildNmeaLine('LXWP0,N,,,1.25,,,,,,215,,')],
  ['too few fields', buildNmeaLine('XCTRC,2026,7,14')],
  ['a pressure below 250 hPa', buildNmeaLine('BFV,24999')],
  ['a pressure above 1100 hPa', buildNmeaLine('BFX,110001')],
  ['a hexadecimal field', buildNmeaLine('BFV,0x14A4C')],
  ['an unknown name', buildNmeaLine('GPGGA,84556')],
  ['the name of an object property', buildNmeaLine('constructor,84556')],
  ['a battery level', 'BAT 1004'],
  ['a truncated PRS value', 'PRS 14A4'],
  ['two merged PRS lines', 'PRS 14PRS 14A4C'],
  ['nothing', ''],
])('finds no pressure in a line with %s', (_description, line) => {
  expect(parsePressureSentence(line)).toBeNull();
});

test.each([
  ['a lowercase checksum', '$LK8EX1,99999,99999,0,99,999,*1a'],
  ['a carriage return', '$LK8EX1,99999,99999,0,99,999,*1A\r'],
  ['the head of a lost sentence', '$LXWP0,N,,15$LK8EX1,99999,99999,0,99,999,*1A'],
  ['padded fields', buildNmeaLine('LK8EX1, 99999,99999,0,99,999')],
])('reads a line with %s', (_description, line) => {
  expect(parsePressureSentence(line).pressureHpa).toBe(999.99);
});

test.each([
  ['$LK8EX1,84556,99999,150,12,1087,*29', 87],
  ['$LK8EX1,70108,1200,-230,-4,3.9*23', null],
  ['$LK8EX1,99999,99999,0,99,999,*1A', null],
  ['$XCTRC,2026,7,14,11,42,8,0,0.000000,0.000000,0.00,0.00,0.0,0.00,,,,901.30,76*40', 76],
])('reads the battery percentage of %s as %s', (line, expectedPercent) => {
  expect(parsePressureSentence(line).batteryPercent).toBe(expectedPercent);
});

test('returns no implausible pressure for arbitrary fields with a valid checksum', () => {
  const name = fc.constantFrom('LK8EX1', 'XCTRC', 'BFV', 'POV', 'VARIO', 'D', 'LXWP0', 'PTAS1');
  const field = fc.oneof(fc.constantFrom('', 'P'), fc.integer({ min: -99, max: 2e5 }), fc.double());

  fc.assert(
    fc.property(name, fc.array(field, { maxLength: 20 }), (sentenceName, fields) => {
      const reading = parsePressureSentence(buildNmeaLine([sentenceName, ...fields].join(',')));

      expect(reading === null || (reading.pressureHpa >= 250 && reading.pressureHpa <= 1100)).toBe(
        true,
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});
