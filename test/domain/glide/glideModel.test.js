import {
  buildGlideModel,
  calculateGlideRange,
  calculateHeightLoss,
  listGlideAltitudes,
} from '../../../src/domain/glide/glideModel';
import { createGlide, locatePosition } from '../../support/glide';

const CALM = { x: 0, y: 0 };
const HEADWIND = { x: 0, y: -5 };
const STORM = { x: 0, y: -11 };
const NORTH = { x: 0, y: 1 };

describe('the height loss over 5 km toward 3 km east and 4 km north', () => {
  test.each([
    ['a headwind of 5 m/s', { x: -3, y: -4 }, 5000 / 5],
    ['a crosswind of 6 m/s', { x: 4.8, y: -3.6 }, 5000 / 8],
    ['a tailwind of 5 m/s, of which 90% count', { x: 3, y: 4 }, 5000 / 14.5],
  ])('in %s', (_description, wind, expectedM) => {
    const { model, origin } = createGlide({ altitudeM: 3000, winds: [wind] });

    expect(calculateHeightLoss(model, origin, locatePosition(3000, 4000))).toBeCloseTo(
      expectedM,
      0,
    );
  });
});

describe('with a headwind only from 250 to 500 m, and a storm above 750 m', () => {
  const { model, origin } = createGlide({ altitudeM: 700, winds: [CALM, HEADWIND, CALM, STORM] });

  test('a glide from 700 m meets each layer below it', () => {
    // 2,000 m for 200 m, 1,250 m for 250 m, and 750 m for 75 m.
    expect(calculateHeightLoss(model, origin, locatePosition(0, 4000))).toBeCloseTo(525, 0);
  });

  test('a second leg starts in the layer in which the first ended', () => {
    const altitudesM = listGlideAltitudes(model, origin, [
      locatePosition(0, 2500),
      locatePosition(0, 4000),
    ]);

    expect(altitudesM[1]).toBeCloseTo(700 - 1.12 * 525, 0);
  });
});

test('no altitude remains after a leg against a storm', () => {
  const { model, origin } = createGlide({ altitudeM: 2000, winds: [STORM] });

  const altitudesM = listGlideAltitudes(model, origin, [
    locatePosition(0, 1000),
    locatePosition(0, 0),
  ]);

  expect(altitudesM).toEqual([-Infinity, -Infinity]);
});

describe('the range from 660 m', () => {
  test.each([
    ['to 100 m keeps the margin of 12%', [CALM], 100, 5000],
    [
      'to 100 m is shortened by a headwind below 500 m',
      [HEADWIND, HEADWIND, CALM],
      100,
      1600 + 1700,
    ],
    ['ends in the upper layer for a high floor', [HEADWIND, HEADWIND, CALM], 548, 1000],
    ['ends where it sinks into a storm', [STORM, STORM, CALM], 100, 1600],
    ['is 0 against a storm', [STORM], 100, 0],
    ['is 0 below the floor', [CALM], 700, 0],
  ])('%s', (_description, winds, floorM, expectedM) => {
    const { model } = createGlide({ winds });

    const rangeM = calculateGlideRange(model, 660, NORTH, { floorM, maxDistanceM: 100_000 });

    expect(rangeM).toBeCloseTo(expectedM);
  });
});

test('the sink factor scales the sink rate', () => {
  const model = buildGlideModel({ trimSpeedMs: 12, glideRatio: 8 }, { sinkFactor: 1.2 });

  expect(model.sinkMs).toBeCloseTo(1.8);
});
