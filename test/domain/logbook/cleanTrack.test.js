import { cleanTrack } from '../../../src/domain/logbook/cleanTrack';
import { createFixAt } from '../../support/fixes';
import { createFilePoints } from '../../support/flightTracks';

function createFaultyPoints(indexes, changes) {
  return createFilePoints({ getChanges: (index) => (indexes.includes(index) ? changes : {}) });
}

function createPointsWithout(indexes) {
  return createFilePoints().filter((_, index) => !indexes.includes(index));
}

test('leaves a clean track unchanged', () => {
  const points = createFilePoints();

  expect(cleanTrack(points)).toEqual({ points, outlierCount: 0, altitudeSpikeCount: 0 });
});

test('orders points by time', () => {
  expect(cleanTrack(createFilePoints().reverse()).points).toEqual(createFilePoints());
});

test('keeps one point of each repeated time', () => {
  const points = createFilePoints();

  expect(cleanTrack([...points, ...points]).points).toEqual(points);
});

test('thins a 5 Hz track to 1 Hz', () => {
  const { points } = cleanTrack(createFilePoints({ count: 51, intervalS: 0.2 }));

  expect(points).toHaveLength(11);
});

test.each([
  ['one point', [80]],
  ['the first point', [0]],
  ['the last point', [199]],
  ['several consecutive points', [80, 81, 82, 83]],
  ['points with a short valid run between them', [80, 84, 90]],
])('removes a position spike of %s', (_, indexes) => {
  const result = cleanTrack(createFaultyPoints(indexes, { lon: 11.4 }));

  expect(result.points).toEqual(createPointsWithout(indexes));
  expect(result.outlierCount).toBe(indexes.length);
});

test('removes any number of 0°, 0° placeholders before the first fix', () => {
  const indexes = Array.from({ length: 150 }, (_, index) => index);

  const { points } = cleanTrack(createFaultyPoints(indexes, { lat: 0, lon: 0 }));

  expect(points).toEqual(createPointsWithout(indexes));
});

test('removes a point dated 1970', () => {
  expect(cleanTrack(createFaultyPoints([0], { t: 0 })).points).toEqual(createPointsWithout([0]));
});

test('keeps both halves of a track whose position shifts once', () => {
  const points = createFilePoints({ getChanges: (index) => (index < 100 ? { lon: 11.4 } : {}) });

  expect(cleanTrack(points).points).toEqual(points);
});

test('keeps every point of an aircraft at 250 m/s', () => {
  const points = createFilePoints({
    getChanges: (index) => ({ lat: createFixAt(index * 25).lat }),
  });

  expect(cleanTrack(points).points).toEqual(points);
});

test.each([
  ['a spike', [80], 9000],
  ['a dropout to zero', [80, 81, 82], 0],
  ['zeros before the first fix', [0, 1, 2], 0],
  ['a placeholder value', [80], -32_768],
])('keeps the position but not the altitude of %s', (_, indexes, gpsAltM) => {
  const result = cleanTrack(createFaultyPoints(indexes, { gpsAltM }));

  expect(result.points).toEqual(createFaultyPoints(indexes, { gpsAltM: null }));
  expect(result.altitudeSpikeCount).toBe(indexes.length);
});

test('removes the pressure together with a pressure altitude spike', () => {
  const filePoints = createFilePoints({
    getChanges: (index) => ({ baroAltM: index === 80 ? 7000 : 1800 + index, pressureHpa: 800 }),
  });

  const { points } = cleanTrack(filePoints);

  expect(points[80]).toMatchObject({ gpsAltM: 2060, baroAltM: null, pressureHpa: null });
});
