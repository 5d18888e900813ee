import { calculateStatistics } from '../../src/domain/logbook/logbookStatistics';
import { GLIDE } from '../simulator/simulateManeuvers';
import { createTestServices } from '../support/createTestServices';
import { addFlight, listFlights, RETRIEVE, simulateDay } from '../support/logbook';

const FLIGHTS = [
  { name: 'Вечерний слёт', site: 'Юца', wing: 'Blue wing', durationS: 120, offsetDays: 0 },
  { name: '100% [top*]', site: 'Kössen', wing: 'Blue wing', durationS: 300, offsetDays: -1 },
  { name: "Devil's Dyke", site: 'Kössen', wing: null, durationS: 600, offsetDays: -365 },
];

let services;

beforeAll(async () => {
  services = await createTestServices();
  for (const { durationS, offsetDays, ...texts } of FLIGHTS) {
    await addFlight(services, { ...texts, points: simulateDay([[GLIDE, durationS]], offsetDays) });
  }
  const flightId = await addFlight(services, { name: 'Car', points: simulateDay([RETRIEVE], -2) });
  await services.flightEditor.changeNote(flightId, 'Too windy.\nWent home');
});

test.each([
  [{ text: 'ВЕЧЕР' }, ['Вечерний слёт']],
  [{ text: 'слет' }, ['Вечерний слёт']],
  [{ text: ' kossen  blue ' }, ['100% [top*]']],
  [{ text: 'KÖSSEN' }, ['100% [top*]', "Devil's Dyke"]],
  [{ text: 'home' }, ['Car']],
  [{ text: "l's" }, ["Devil's Dyke"]],
  [{ text: '[top*]' }, ['100% [top*]']],
  [{ text: '%' }, ['100% [top*]']],
  [{ text: '?' }, []],
  [{ year: 2025 }, ["Devil's Dyke"]],
  [{ wing: 'Blue wing' }, ['Вечерний слёт', '100% [top*]']],
  [{ site: 'Kössen', year: 2026 }, ['100% [top*]']],
])('the filter %j finds %j', async (filter, expectedNames) => {
  expect((await listFlights(services, filter)).map((flight) => flight.name)).toEqual(expectedNames);
});

test('the totals follow the filter', async () => {
  const totals = await services.flightRepository.calculateTotals(0, 2e12, { site: 'Kössen' });

  expect(totals.airFlightCount).toBe(2);
});

test('offers the years, sites and wings of the logbook, latest first', async () => {
  expect(await services.logbookRepository.listFilterValues()).toEqual({
    year: [2026, 2025],
    site: ['Юца', 'Kössen'],
    wing: ['Blue wing'],
  });
});

describe('the statistics', () => {
  async function loadStatistics() {
    return calculateStatistics(await services.logbookRepository.listFlownFlights());
  }

  test.each([
    ['year', [2026, 2, 7], [2025, 1, 10]],
    ['site', ['Kössen', 2, 15], ['Юца', 1, 2]],
    ['wing', ['Blue wing', 2, 7], [null, 1, 10]],
  ])('total the flights and minutes per %s, without the drive', async (name, ...expectedRows) => {
    const rows = (await loadStatistics())[name].map(({ key, flightCount, airtimeMillis }) => [
      key,
      flightCount,
      Math.round(airtimeMillis / 60_000),
    ]);

    expect(rows).toEqual(expectedRows);
  });

  test('name the flight of the longest XC distance', async () => {
    expect((await loadStatistics()).bests[0]).toMatchObject({
      name: 'xcDistance',
      value: expect.closeTo(6000, -2),
      flight: { name: "Devil's Dyke" },
    });
  });

  test('have no best FAI triangle without one', async () => {
    expect((await loadStatistics()).bests.map((best) => best.name)).not.toContain('faiTriangle');
  });
});

describe('after an earlier search', () => {
  let ownServices;
  let flightId;

  beforeEach(async () => {
    ownServices = await createTestServices();
    flightId = await addFlight(ownServices, { points: simulateDay([[GLIDE, 60]]) });
    await listFlights(ownServices, { text: 'flight' });
  });

  test('a renamed flight is found by its new name', async () => {
    await ownServices.flightEditor.renameFlight(flightId, 'Föhn');

    expect(await listFlights(ownServices, { text: 'fohn' })).toHaveLength(1);
  });

  test('the search works on a full disk', async () => {
    await ownServices.flightEditor.renameFlight(flightId, 'Cloudbase');
    ownServices.platform.disk.setFull(true);

    expect(await listFlights(ownServices, { text: 'CLOUD' })).toHaveLength(1);
  });
});
