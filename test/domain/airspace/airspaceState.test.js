import { calculateFirstState, createPosition } from '../../support/airspace';
import { LAUNCH_POSITION } from '../../support/fixes';

// The standard atmosphere has 701.1 hPa at 3,000 m.
const PRESSURE_AT_3000_M_HPA = 701.1;

describe('limit references', () => {
  test('compares a flight level with the altitude at 1013.25 hPa', () => {
    const { nearest } = calculateFirstState([{ floor: 'FL115' }], {
      gpsAltM: 3200,
      pressureHpa: PRESSURE_AT_3000_M_HPA,
    });

    expect(nearest.verticalM).toBeCloseTo(505, -1);
  });

  test.each([
    [{ floor: '2500m' }, 2000, 2100],
    [{ floor: '2500m' }, 2100, 1975],
    [{ ceiling: '1600m' }, 2000, 2100],
    [{ ceiling: '1600m' }, 2125, 2000],
  ])(
    'compares %j with the nearer of GPS at %d m and the altimeter at %d m',
    (box, gpsAltM, altitudeM) => {
      expect(calculateFirstState([box], { gpsAltM, altitudeM }).nearest.verticalM).toBe(400);
    },
  );

  test('compares a limit above ground with GPS altitude less the terrain', () => {
    const { nearest } = calculateFirstState([{ ceiling: '300m AGL' }], {
      gpsAltM: 2000,
      altitudeM: 2100,
      getElevation: () => 1500,
    });

    expect(nearest).toMatchObject({ verticalM: 200, direction: 'below' });
  });

  test('uses the terrain at the edge of an airspace that is beside the pilot', () => {
    const getElevation = ({ lon }) => (lon > LAUNCH_POSITION.lon - 0.001 ? 1900 : 600);

    expect(
      calculateFirstState([{ ceiling: '300m AGL' }], { x: -400, getElevation }).warnings,
    ).toMatchObject([{ level: 'near' }]);
  });
});

describe('prediction over terrain', () => {
  const isAhead = ({ lon }) => lon > createPosition(5300).lon;

  test('warns of a zone above ground that rises with a ridge ahead', () => {
    const getElevation = (position) => (isAhead(position) ? 1800 : 600);

    const { warnings } = calculateFirstState([{ ceiling: '300m AGL' }], {
      speedMs: 10,
      getElevation,
    });

    expect(warnings).toMatchObject([{ level: 'near', uncertainty: null }]);
  });

  test('warns as uncertain where the saved terrain ends ahead', () => {
    const getElevation = (position) => (isAhead(position) ? null : 600);

    const { warnings } = calculateFirstState([{ ceiling: '300m AGL' }], {
      speedMs: 10,
      getElevation,
    });

    expect(warnings).toMatchObject([{ level: 'near', uncertainty: 'terrain' }]);
  });
});

describe('entry prediction', () => {
  test.each([
    [0, [expect.closeTo(45, 0)]],
    [180, []],
  ])(
    '900 m south of a zone, at 20 m/s on heading %d°, the entry times are %j',
    (headingDeg, expected) => {
      const { warnings } = calculateFirstState([{}], { y: -5900, speedMs: 20, headingDeg });

      expect(warnings.map(({ entryTimeS }) => entryTimeS)).toEqual(expected);
    },
  );

  test.each([
    ['a flight-level ceiling has the margin of GPS', { floor: '1000m', ceiling: 'FL100' }, 1],
    [
      'a sea-level ceiling lacks that of its flight-level floor',
      { floor: 'FL50', ceiling: '3048m' },
      0,
    ],
  ])('120 m above, %s', (_, box, warningCount) => {
    const { warnings } = calculateFirstState([box], { x: -900, gpsAltM: 3168, speedMs: 20 });

    expect(warnings).toHaveLength(warningCount);
  });
});

describe('margins', () => {
  test.each([
    [-490, 2600, 1],
    [-510, 2600, 0],
    [5000, 2410, 1],
    [5000, 2390, 0],
    [5000, 3090, 1],
    [5000, 3110, 0],
    [-490, 2410, 1],
  ])('%d m east of the edge at %d m gives %d warnings', (x, gpsAltM, warningCount) => {
    expect(
      calculateFirstState([{ floor: '2500m', ceiling: '3000m' }], { x, gpsAltM }).warnings,
    ).toHaveLength(warningCount);
  });

  test('a flight level warns from 250 m without a barometer', () => {
    expect(
      calculateFirstState([{ floor: 'FL100' }], { gpsAltM: 3048 - 245 }).warnings,
    ).toHaveLength(1);
  });

  test.each([
    [{ floor: '1000m', ceiling: 'FL100' }, 1],
    [{ floor: 'FL50', ceiling: '3048m' }, 0],
  ])('200 m above %j without a barometer gives %d warnings', (box, warningCount) => {
    expect(calculateFirstState([box], { gpsAltM: 3248 }).warnings).toHaveLength(warningCount);
  });

  test.each(['E', 'F', 'G', 'FIR', 'W'])('class %s does not warn by default', (cls) => {
    expect(calculateFirstState([{ cls }], {}).warnings).toEqual([]);
  });

  test('an unknown class warns', () => {
    expect(calculateFirstState([{ cls: 'XYZ' }], {}).warnings).toHaveLength(1);
  });

  test('"inside" comes before "near"', () => {
    const { warnings } = calculateFirstState([{ floor: '2050m' }, {}], {});

    expect(warnings.map(({ level }) => level)).toEqual(['inside', 'near']);
  });
});

describe('unknown values', () => {
  test('a zone from the ground needs no terrain', () => {
    expect(calculateFirstState([{ ceiling: '3000m' }], {}).warnings).toMatchObject([
      { level: 'inside', uncertainty: null },
    ]);
  });

  test.each([{ floor: '3000m AGL' }, { ceiling: '300m AGL' }])(
    '%j without terrain warns as uncertain',
    (box) => {
      expect(calculateFirstState([box], {}).warnings).toMatchObject([
        { level: 'possiblyInside', uncertainty: 'terrain' },
      ]);
    },
  );

  test('a known ceiling far below the pilot clears a floor that needs terrain', () => {
    expect(calculateFirstState([{ floor: '300m AGL', ceiling: '1500m' }], {}).warnings).toEqual([]);
  });

  test('an unknown altitude warns as uncertain', () => {
    expect(calculateFirstState([{ floor: 'FL115' }], { gpsAltM: null }).warnings).toMatchObject([
      { level: 'possiblyInside', uncertainty: 'altitude' },
    ]);
  });

  test('an uncertain warning comes after a certain one', () => {
    const { warnings } = calculateFirstState([{ ceiling: '300m AGL' }, { floor: '2050m' }], {});

    expect(warnings.map(({ level }) => level)).toEqual(['near', 'possiblyInside']);
  });

  test('a floor of 0 ft includes a GPS altitude below sea level', () => {
    expect(calculateFirstState([{ floor: '0' }], { gpsAltM: -150 }).warnings).toMatchObject([
      { level: 'inside' },
    ]);
  });
});

describe('nearest airspace', () => {
  test('prefers a wall 3 km away to a floor 2,000 m above', () => {
    const { nearest } = calculateFirstState(
      [{ floor: '4000m' }, { name: 'WALL', westM: 8000 }],
      {},
    );

    expect(nearest).toMatchObject({
      airspace: { name: 'WALL' },
      horizontalM: expect.closeTo(3000, 0),
      verticalM: 0,
    });
  });

  test('reports no data far from every airspace', () => {
    expect(calculateFirstState([{}], { x: -50_000 })).toMatchObject({
      status: 'noData',
      nearest: null,
      climbLimit: null,
    });
  });
});

describe('climb limit', () => {
  const target = createPosition(20_000);

  test('is 100 m under the lowest floor above the pilot', () => {
    expect(calculateFirstState([{ floor: '3500m' }, { floor: '2860m' }], {}).climbLimit).toEqual({
      status: 'limited',
      altitudeM: 2760,
    });
  });

  test('converts a flight level to the reading of the altimeter', () => {
    const { climbLimit } = calculateFirstState([{ floor: 'FL115' }], {
      gpsAltM: 3200,
      pressureHpa: PRESSURE_AT_3000_M_HPA,
    });

    expect(climbLimit.altitudeM).toBeCloseTo(3505 + 200 - 100, -1);
  });

  test('stays 250 m under a flight level without a barometer', () => {
    expect(calculateFirstState([{ floor: 'FL100' }], {}).climbLimit.altitudeM).toBeCloseTo(2798);
  });

  test('includes a floor within 2 km toward the target', () => {
    expect(
      calculateFirstState([{ floor: '2500m' }], { x: -1900, target }).climbLimit.altitudeM,
    ).toBe(2400);
  });

  test('is below a pilot who is already too high for the floor ahead', () => {
    expect(
      calculateFirstState([{ floor: '1800m' }], { x: -1900, target }).climbLimit.altitudeM,
    ).toBe(1700);
  });

  test.each([
    ['more than 2 km ahead', { x: -2100, target }],
    ['behind the pilot', { x: -1000, target: createPosition(-20_000) }],
    ['under a ceiling below the pilot', { gpsAltM: 3300 }],
  ])('ignores a floor %s', (_, pilot) => {
    expect(
      calculateFirstState([{ floor: '2500m', ceiling: '3000m' }], pilot).climbLimit.status,
    ).toBe('unlimited');
  });

  test('counts a floor whose flight-level ceiling GPS puts just below the pilot', () => {
    const boxes = [{ floor: '2500m', ceiling: 'FL100' }];

    expect(calculateFirstState(boxes, { gpsAltM: 3148 }).climbLimit.altitudeM).toBe(2400);
  });

  test('is uncertain under a floor above ground without terrain', () => {
    expect(
      calculateFirstState([{ floor: '4000m' }, { floor: '1000m AGL' }], {}).climbLimit,
    ).toEqual({ status: 'uncertain', altitudeM: null });
  });

  test('has no value inside a zone from the ground', () => {
    expect(calculateFirstState([{}], {}).climbLimit).toEqual({ status: 'inside', altitudeM: null });
  });
});
