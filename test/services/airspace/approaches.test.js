import { createRandom } from '../../simulator/random.mjs';
import {
  createServicesWithAirspace,
  flyPath,
  hoverAt,
  saveTerrain,
} from '../../support/airspaceFlights';

// On this day the true altitude of a flight level is about 130 m above its nominal one.
const QNH_HPA = 1030;
const ENTRY_TIME_S = 200;

// floorM and ceilingM are true altitudes. The terrain is at 600 m.
const AIRSPACES = [
  {
    reference: 'sea-level',
    floor: '2000m AMSL',
    ceiling: '3000m AMSL',
    floorM: 2000,
    ceilingM: 3000,
    qnhHpa: QNH_HPA,
  },
  {
    reference: 'ground',
    floor: '1400m AGL',
    ceiling: '2400m AGL',
    floorM: 2000,
    ceilingM: 3000,
    qnhHpa: QNH_HPA,
  },
  {
    reference: 'flight level',
    floor: 'FL65',
    ceiling: 'FL100',
    floorM: 2113,
    ceilingM: 3177,
    qnhHpa: QNH_HPA,
  },
  {
    reference: 'flight level without a barometer',
    floor: 'FL65',
    ceiling: 'FL100',
    floorM: 2113,
    ceilingM: 3177,
  },
];

function getCircleLocation(timeS) {
  const angleRad = (2 * Math.PI * timeS) / 24;
  return { x: 40 * Math.sin(angleRad), y: 40 * Math.cos(angleRad) };
}

// Each returns the location remainingS before entry.
const APPROACHES = {
  'the side at 10 m/s': (remainingS) => ({ x: -10 * remainingS, altitudeM: 2500 + remainingS }),
  'the side at 18 m/s': (remainingS) => ({ x: -18 * remainingS, altitudeM: 2500 }),
  'below at 1 m/s': (remainingS, { floorM }) => ({
    x: 4000 - 10 * remainingS,
    altitudeM: floorM - remainingS,
  }),
  'below, circling at 5 m/s': (remainingS, { floorM }) => {
    const { x, y } = getCircleLocation(remainingS);
    return { x: 3000 + x, y, altitudeM: floorM - 5 * remainingS };
  },
  'above at 1 m/s': (remainingS, { ceilingM }) => ({
    x: 4000 - 10 * remainingS,
    altitudeM: ceilingM + remainingS,
  }),
  'above at 6 m/s': (remainingS, { ceilingM }) => ({
    x: 3000,
    altitudeM: ceilingM + 6 * remainingS,
  }),
  'below and beside': (remainingS, { floorM }) => ({
    x: 100 - 15 * remainingS,
    altitudeM: floorM - 3 * remainingS,
  }),
};

describe.each(AIRSPACES)('with $reference limits', (airspace) => {
  test.each(Object.keys(APPROACHES))(
    'an approach from %s warns throughout the last 45 s',
    async (approach) => {
      const services = await createServicesWithAirspace([airspace]);
      await saveTerrain(services);
      const getLocation = (timeS) => APPROACHES[approach](ENTRY_TIME_S - timeS, airspace);

      const levels = await flyPath(services, {
        durationS: ENTRY_TIME_S + 1,
        getLocation,
        qnhHpa: airspace.qnhHpa,
      });

      expect(levels.slice(ENTRY_TIME_S - 45)).not.toContain(null);
    },
  );
});

test.each([
  { floor: '2000m AMSL', floorM: 2000, qnhHpa: QNH_HPA },
  { floor: '1400m AGL', floorM: 2000, qnhHpa: QNH_HPA },
  { floor: 'FL65', floorM: 2113, qnhHpa: QNH_HPA },
  { floor: 'FL65', floorM: 1981 },
])(
  'level flight 300 m below $floor does not warn, with 3 m of noise and QNH $qnhHpa',
  async ({ floor, floorM, qnhHpa }) => {
    const services = await createServicesWithAirspace([{ floor }]);
    await saveTerrain(services);
    const getRandom = createRandom(1);
    const getLocation = (timeS) => ({
      x: -1500 + 10 * timeS,
      altitudeM: floorM - 303 + 6 * getRandom(),
    });

    const levels = await flyPath(services, { durationS: 400, getLocation, qnhHpa });

    expect(new Set(levels)).toEqual(new Set([null]));
  },
);

test('a zone from the ground warns 45 s before entry with no terrain saved', async () => {
  const services = await createServicesWithAirspace([{ floor: 'GND', ceiling: '3000m AMSL' }]);

  const levels = await flyPath(services, {
    durationS: 102,
    getLocation: (timeS) => ({ x: -1500 + 15 * timeS }),
  });

  expect([levels[30], levels[55], levels[101]]).toEqual([null, 'near', 'inside']);
});

test('an aircraft is warned of a zone that it would cross between two fixes', async () => {
  const services = await createServicesWithAirspace([{ eastM: 30 }]);

  const levels = await flyPath(services, {
    durationS: 1,
    getLocation: (timeS) => ({ x: -3500 + 70 * timeS }),
  });

  expect(levels).toEqual(['near']);
});

test('flight along a boundary 700 m away does not warn', async () => {
  const services = await createServicesWithAirspace([{}]);

  const levels = await flyPath(services, {
    durationS: 60,
    getLocation: (timeS) => ({ x: -700, y: 15 * timeS }),
  });

  expect(new Set(levels)).toEqual(new Set([null]));
});

test('circling at the edge of the margin gives one warning, not one per turn', async () => {
  const services = await createServicesWithAirspace([{}]);
  const getLocation = (timeS) => ({
    x: getCircleLocation(timeS).x - 520,
    y: getCircleLocation(timeS).y,
  });

  const levels = await flyPath(services, { durationS: 200, getLocation });

  expect(new Set(levels)).toEqual(new Set(['near']));
});

test('the first fix, which precedes the decoding of the terrain, leaves no false warning', async () => {
  const services = await createServicesWithAirspace([{ ceiling: '300m AGL' }]);
  await saveTerrain(services);

  expect(await hoverAt(services, { x: 3000 }, 2)).toBeNull();
});
