import { updateMotion } from '../../../src/domain/airspace/motion';
import { createPosition } from '../../support/airspace';
import { runAirspaceStep } from '../../support/airspaceStep';

function predictEntryTime(box, inputs) {
  return runAirspaceStep([box], [inputs]).warnings[0]?.entryTimeS ?? null;
}

describe('from 2,000 m, the entry time', () => {
  test.each([
    ['a floor 200 m above at 4 m/s', 200 / 4, { floor: '2200m' }, { varioMs: 4 }],
    ['a ceiling 200 m below at -5 m/s', 200 / 5, { ceiling: '1800m' }, { varioMs: -5 }],
    // FL 75 is 2,286 m, and GPS altitude can be 150 m off a flight level.
    ['FL 75 above at 4 m/s', (286 - 150) / 4, { floor: 'FL75' }, { varioMs: 4 }],
    [
      'a floor that is reached after the wall',
      160 / 4,
      { floor: '2160m' },
      { x: -200, speedMs: 10, varioMs: 4 },
    ],
    [
      'a wall that is reached after the floor',
      500 / 10,
      { floor: '2160m' },
      { x: -500, speedMs: 10, varioMs: 4 },
    ],
    [
      'a floor above flat ground',
      180 / 4,
      { floor: '1180m AGL' },
      { groundElevationM: 1000, speedMs: 10, varioMs: 4 },
    ],
    [
      'a wall whose floor needs missing terrain',
      550 / 10,
      { floor: '3000m AGL' },
      { x: -550, speedMs: 10 },
    ],
  ])('into %s is %d s', (_description, expectedS, box, inputs) => {
    expect(predictEntryTime(box, inputs)).toBeCloseTo(expectedS, 0);
  });

  test.each([
    ['sinks under a floor', { floor: '2200m' }, { varioMs: -4 }],
    ['climbs over a ceiling', { ceiling: '1800m' }, { varioMs: 4 }],
    [
      'leaves the outline below the floor',
      { floor: '2200m' },
      { x: 9600, speedMs: 10, varioMs: 4 },
    ],
    ['has a speed but no heading', { southM: 600 }, { speedMs: 20, headingDeg: null }],
  ])('is unknown for a pilot who %s', (_description, box, inputs) => {
    expect(predictEntryTime(box, inputs)).toBeNull();
  });

  test('includes a ridge whose zone the pilot has left again after 60 s', () => {
    const isRidge = ({ lon }) => lon > createPosition(5150).lon && lon < createPosition(5350).lon;
    const getElevation = (position) => (isRidge(position) ? 1900 : 600);

    const entryTimeS = predictEntryTime({ ceiling: '300m AGL' }, { speedMs: 10, getElevation });

    expect(entryTimeS).toBeLessThanOrEqual(20);
  });
});

describe('the average velocity', () => {
  const NORTHBOUND = { fix: { t: 10_000, speedMs: 10, headingDeg: 0 }, varioMs: -1 };
  const turnEast = (t) =>
    updateMotion(updateMotion(null, NORTHBOUND), {
      fix: { t, speedMs: 10, headingDeg: 90 },
      varioMs: 3,
    });

  test.each([
    [2, 0],
    [20, 1],
  ])('keeps 1/e of a change after its time constant of %d s', (timeConstantS, index) => {
    expect(turnEast(10_000 + timeConstantS * 1000).velocities[index]).toEqual({
      eastMs: expect.closeTo(10 - 10 / Math.E),
      northMs: expect.closeTo(10 / Math.E),
      climbMs: expect.closeTo(3 - 4 / Math.E),
    });
  });

  test('starts again when the time steps back', () => {
    expect(turnEast(0).velocities[1].eastMs).toBeCloseTo(10);
  });

  test('turns toward a wall in time for a warning', () => {
    const { warnings } = runAirspaceStep(
      [{}],
      [
        { x: -800, speedMs: 15, headingDeg: 0, varioMs: -1 },
        { timeS: 10, headingDeg: 90 },
      ],
    );

    expect(warnings[0].entryTimeS).toBeCloseTo(800 / 15, -0.5);
  });
});
