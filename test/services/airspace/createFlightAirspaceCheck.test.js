import { range } from 'd3-array';
import { createTrackPoint } from '../../../src/domain/track/trackPoint';
import { createPosition } from '../../support/airspace';
import { createServicesWithAirspace, saveTerrain } from '../../support/airspaceFlights';
import { createTestServices } from '../../support/createTestServices';

/** Eastward at 10 m/s and 2,000 m. By default it enters the box of `buildBoxText` at 300.5 s. */
function createTrack({ timesS = range(600), getOverrides = () => ({}) } = {}) {
  return timesS.map((timeS) =>
    createTrackPoint(
      {
        t: timeS * 1000,
        ...createPosition(-3005 + 10 * timeS),
        gpsAltM: 2000,
        ...getOverrides(timeS),
      },
      getOverrides(timeS),
    ),
  );
}

async function checkTrack(boxes, trackOptions) {
  const { flightAirspaceCheck } = await createServicesWithAirspace(boxes);
  return flightAirspaceCheck.checkFlight(createTrack(trackOptions));
}

test('reports the closest pass under a floor with its time', async () => {
  const result = await checkTrack([{ floor: '2062m' }], {
    getOverrides: (timeS) => ({ gpsAltM: 2000 - Math.abs(timeS - 450) }),
  });

  expect(result).toMatchObject({
    verdict: 'clear',
    encounters: [{ verdict: 'clear', time: 450_000, proximity: { horizontalM: 0, verticalM: 62 } }],
  });
});

test('reports the closest pass beside an airspace', async () => {
  const { encounters } = await checkTrack([{ southM: 350 }]);

  expect(encounters[0].proximity.horizontalM).toBeCloseTo(350, 0);
});

test('omits an airspace that was not approached', async () => {
  expect(await checkTrack([{ floor: 'FL195' }, { southM: 2500 }])).toMatchObject({
    verdict: 'clear',
    encounters: [],
  });
});

test('reports the entry time, duration and depth of a crossing', async () => {
  expect(await checkTrack([{ eastM: 1000 }])).toMatchObject({
    verdict: 'inside',
    encounters: [
      {
        entries: [
          {
            time: 301_000,
            durationMillis: 100_000,
            depthM: expect.closeTo(495, 0),
            isDepthVertical: false,
          },
        ],
      },
    ],
  });
});

test('measures the depth of a climb through a floor vertically', async () => {
  const { encounters } = await checkTrack([{ floor: '1960m' }]);

  expect(encounters).toMatchObject([
    { verdict: 'inside', entries: [{ depthM: 40, isDepthVertical: true }] },
  ]);
});

test('lists the worst encounter first', async () => {
  const { encounters } = await checkTrack([
    { floor: '2100m', westM: -3000 },
    { floor: '900m AGL', westM: -1000 },
    {},
  ]);

  expect(encounters.map(({ verdict }) => verdict)).toEqual(['inside', 'uncertain', 'clear']);
});

test('checks a flight level against the recorded pressure', async () => {
  // 805 hPa is 1,899 m in the standard atmosphere, and FL65 is 1,981 m.
  const { verdict } = await checkTrack([{ floor: 'FL65' }], {
    getOverrides: () => ({ pressureHpa: 805 }),
  });

  expect(verdict).toBe('clear');
});

test('checks a limit above ground against saved terrain', async () => {
  const services = await createServicesWithAirspace([{ ceiling: '1300m AGL' }]);
  await saveTerrain(services);

  const { encounters } = await services.flightAirspaceCheck.checkFlight(createTrack());

  expect(encounters).toMatchObject([
    { verdict: 'clear', proximity: { verticalM: expect.closeTo(100, 0) } },
  ]);
});

test.each([
  ['terrain', { ceiling: '300m AGL' }, {}],
  ['flightLevel', { floor: 'FL70' }, {}],
  ['flightLevel', { floor: 'FL65' }, {}],
  ['altitude', { floor: '4000m' }, { getOverrides: () => ({ gpsAltM: null }) }],
  ['gap', { eastM: 1000 }, { timesS: [280, 420] }],
])('is uncertain because of %s with %j', async (uncertainty, box, trackOptions) => {
  expect(await checkTrack([box], trackOptions)).toMatchObject({
    verdict: 'uncertain',
    encounters: [{ uncertainty }],
  });
});

test('is uncertain about an incomplete airspace that was approached', async () => {
  const { encounters } = await checkTrack([{ southM: 350, ceiling: 'NOTAM' }]);

  expect(encounters).toMatchObject([{ verdict: 'uncertain', uncertainty: 'incomplete' }]);
});

test('does not call a flight clear without any file', async () => {
  const { flightAirspaceCheck } = await createTestServices();

  expect((await flightAirspaceCheck.checkFlight(createTrack())).verdict).toBe('noData');
});

test('does not call a flight clear with the file of another country', async () => {
  expect((await checkTrack([{ westM: 300_000 }])).verdict).toBe('noData');
});

test('does not call a flight clear that leaves the data', async () => {
  expect((await checkTrack([{ floor: 'FL195' }], { timesS: range(0, 6000, 5) })).verdict).toBe(
    'partialData',
  );
});

test('stops when its signal is aborted', async () => {
  const { flightAirspaceCheck } = await createServicesWithAirspace([{}]);

  expect(await flightAirspaceCheck.checkFlight(createTrack(), AbortSignal.abort())).toBeNull();
});
