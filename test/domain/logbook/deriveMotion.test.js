import { extent } from 'd3-array';
import { deriveMotion } from '../../../src/domain/logbook/deriveMotion';
import { clampNumber } from '../../../src/utils/clampNumber';
import { createFixAt, LAUNCH_POSITION } from '../../support/fixes';
import { createFilePoints } from '../../support/flightTracks';

function deriveRange(field, trackOptions) {
  const points = deriveMotion(createFilePoints(trackOptions));
  return extent(points, (point) => point[field]).map((value) => Number(value.toFixed(3)));
}

describe.each([1, 5, 60])('with a point every %i s', (intervalS) => {
  test('derives the speed', () => {
    expect(deriveRange('speedMs', { intervalS })).toEqual([10, 10]);
  });

  test('derives the course', () => {
    expect(deriveRange('headingDeg', { intervalS })).toEqual([0, 0]);
  });

  test('derives the vario', () => {
    expect(deriveRange('varioMs', { intervalS })).toEqual([2, 2]);
  });
});

test('prefers pressure altitude for the vario', () => {
  const getChanges = (index) => ({ baroAltM: 1800 - index });

  expect(deriveRange('varioMs', { getChanges })).toEqual([-1, -1]);
});

test('shows no climb where the pressure altitude begins', () => {
  const getChanges = (index) => (index < 100 ? {} : { baroAltM: 1700 + 2 * index });

  expect(deriveRange('varioMs', { getChanges })).toEqual([2, 2]);
});

test('shows no climb where the receiver corrects its altitude by 30 m', () => {
  const getChanges = (index, { gpsAltM }) => (index < 100 ? {} : { gpsAltM: gpsAltM + 30 });

  expect(deriveRange('varioMs', { getChanges })).toEqual([2, 2]);
});

test.each([
  ['GPS altitude', (altitudeM) => ({ gpsAltM: altitudeM })],
  ['GPS altitude in both fields', (altitudeM) => ({ gpsAltM: altitudeM, baroAltM: altitudeM })],
])('shows no climb where a correction of %s takes two steps', (_, createAltitudes) => {
  const getChanges = (index, { gpsAltM }) =>
    createAltitudes(gpsAltM + 36 * clampNumber(index - 100, 0, 2));

  expect(deriveRange('varioMs', { intervalS: 3, getChanges })).toEqual([2, 2]);
});

test('keeps the sink of a spiral dive', () => {
  const getChanges = (index) => ({ gpsAltM: 2500 - 16 * clampNumber(index - 100, 0, 15) });

  expect(deriveRange('varioMs', { getChanges })).toEqual([-16, 0]);
});

test('keeps the climb of a short pull-up that a barometer measured', () => {
  const getChanges = (index) => ({ baroAltM: 2500 + 12 * clampNumber(index - 100, 0, 4) });

  expect(deriveRange('varioMs', { getChanges })).toEqual([0, 12]);
});

test('leaves the vario unknown without altitudes', () => {
  const points = deriveMotion(createFilePoints({ getChanges: () => ({ gpsAltM: null }) }));

  expect(points.filter((point) => point.varioMs !== null)).toEqual([]);
});

test('keeps the speed while a logger repeats its last position', () => {
  const getChanges = (index) => (index > 80 && index < 90 ? { lat: createFixAt(80).lat } : {});

  expect(deriveRange('speedMs', { getChanges })).toEqual([10, 10]);
});

test('keeps the speed where a logger skips a position', () => {
  const getChanges = (index) => (index > 80 ? { lat: createFixAt(index + 1).lat } : {});

  expect(deriveRange('speedMs', { getChanges })).toEqual([10, 10]);
});

test('gives a track that never moves no speed and no course', () => {
  const points = deriveMotion(createFilePoints({ getChanges: () => LAUNCH_POSITION }));

  expect(points[50]).toMatchObject({ speedMs: 0, headingDeg: null });
});

test('keeps values that the file has', () => {
  const recordedValues = { speedMs: 7, headingDeg: 45, varioMs: -3 };

  const points = deriveMotion(createFilePoints({ getChanges: () => recordedValues }));

  expect(points[50]).toMatchObject(recordedValues);
});
