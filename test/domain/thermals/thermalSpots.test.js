import { calculateDestination } from '../../../src/domain/geo/sphere';
import { mergeThermalsInSteps } from '../../../src/domain/thermals/thermalSpots';
import { runSteps } from '../../../src/utils/runSteps';

const SLOPE = { lat: 47.3, lon: 11.4 };
const NOON = Date.parse('2026-05-01T11:00:00Z');

function createThermal({ eastM = 0, averageClimbMs = 2, date = '2025-06-10T11:00:00Z' } = {}) {
  return { ...calculateDestination(SLOPE, 90, eastM), averageClimbMs, startTime: Date.parse(date) };
}

function mergeThermals(thermals, options) {
  return runSteps(mergeThermalsInSteps(thermals, { time: NOON, maxCount: 10, ...options }));
}

test('merges thermals that began within 400 m of each other', () => {
  const spots = mergeThermals([0, 390, -390, 900].map((eastM) => createThermal({ eastM })));

  expect(spots.map(({ thermalCount }) => thermalCount)).toEqual([3, 1]);
});

test('weighs a spot by the sum of its climb rates', () => {
  const [spot] = mergeThermals([3, 1].map((averageClimbMs) => createThermal({ averageClimbMs })));

  expect(spot).toMatchObject({ averageClimbMs: 2, weight: expect.closeTo(4) });
});

test('gives a thermal of another time of day a tenth of its weight', () => {
  const [spot] = mergeThermals([createThermal({ date: '2025-06-10T16:00:00Z' })]);

  expect(spot.weight).toBeCloseTo(0.2);
});

test('weighs every time of day alike without a time', () => {
  const [spot] = mergeThermals([createThermal({ date: '2025-06-10T16:00:00Z' })], { time: null });

  expect(spot.weight).toBe(2);
});

test('keeps the spots of the most weight', () => {
  const thermals = [1, 3].map((value) =>
    createThermal({ eastM: 1000 * value, averageClimbMs: value }),
  );

  expect(mergeThermals(thermals, { maxCount: 1 })).toMatchObject([{ averageClimbMs: 3 }]);
});
