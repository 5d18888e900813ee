import { calculateDistance } from '../../src/domain/geo/sphere';
import { buildFlightIgc } from '../../src/formats/igc/buildIgc';
import { simulateFlight } from '../simulator/simulateFlight';
import { createFilePoints } from '../support/flightTracks';
import { test as appTest, expect } from './support/fixtures';
import { LOGBOOK_FIXTURES } from './support/logbookActions';

const test = appTest.extend(LOGBOOK_FIXTURES);

const EMPTY_TEXT = 'No flights yet — press Record on the Fly tab.';

// 10 minutes and 6 km due north on 23 May 2026 from 11:28, climbing from 1,900 m to 3,100 m.
const NORTH_FLIGHT = { name: 'Due north', points: createFilePoints({ count: 601 }) };

test(
  'Convert to route makes a route of at most 200 points',
  { tag: '@acceptance' },
  async ({ app, page, logbook }) => {
    await app.openApp();
    await logbook.storeFlight({
      name: 'Long day',
      points: simulateFlight({ durationS: 10_800 }).points,
    });
    await logbook.openFlight('Long day');

    await logbook.getButton('flights.detail.toRoute').tap();

    await expect(page.getByText(/^Route created/)).toBeVisible();
    await logbook.getButton('common.back').tap();
    await expect(logbook.graphSlider).toBeVisible();
    await logbook.getButton('common.back').tap();
    await app.openTab('Routes');
    const summary = await logbook
      .getCard('Long day')
      .getByText(/^\d+ points/)
      .textContent();
    expect(parseInt(summary, 10)).toBeGreaterThan(2);
    expect(parseInt(summary, 10)).toBeLessThanOrEqual(200);
  },
);

test('the empty log leads to the Fly tab', async ({ app, page, logbook }) => {
  await app.openApp();
  await app.openTab('Flights');
  await page.getByText(EMPTY_TEXT).waitFor();

  await logbook.getButton('flights.list.goToFly').tap();

  await expect(logbook.getButton('recording.record')).toBeVisible();
});

test('an imported IGC file appears with its date, duration, distance and maximum altitude', async ({
  app,
  page,
  logbook,
}) => {
  await app.openApp();
  await app.openTab('Flights');

  await logbook.importFile('Due north.igc', await buildFlightIgc({}, NORTH_FLIGHT.points));
  await logbook.getButton('common.done').tap();

  await expect(logbook.getCard('Due north')).toHaveText(
    /Sat 23 May · 11:28.*10\smin.*6\.0\skm.*3100\sm/,
  );
  await expect(page.getByRole('heading', { name: 'May 2026' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'This year: 1 flight' })).toBeVisible();
});

const EXPORT_FILE_NAMES = {
  GPX: 'Due north.gpx',
  KML: 'Due north.kml',
  IGC: '2026-05-23-XXX-RDW-01.igc',
};

for (const [format, expectedFileName] of Object.entries(EXPORT_FILE_NAMES)) {
  test(`a flight exported as ${format} is recognized when it is imported`, async ({
    app,
    page,
    logbook,
  }) => {
    await app.openApp();
    await logbook.storeFlight(NORTH_FLIGHT);
    await logbook.openFlight('Due north');
    await logbook.getButton('common.export').tap();
    await page.getByRole('radio', { name: format }).tap();
    await Promise.all([page.waitForEvent('download'), logbook.getButton('common.share').tap()]);
    const { fileName, text } = await app.evaluateInPreview(({ platform }) => {
      const [item] = platform.sharing.listSentItems();
      return { fileName: item.fileName, text: new TextDecoder().decode(item.bytes) };
    });
    await logbook.getButton('common.back').tap();

    await logbook.importFile(fileName, text);

    expect(fileName).toBe(expectedFileName);
    await expect(page.getByText('already in your logbook as “Due north”')).toBeVisible();
  });
}

test.describe('a renamed flight', () => {
  test.beforeEach(async ({ app, page, logbook }) => {
    await app.openApp();
    await logbook.storeFlight(NORTH_FLIGHT);
    await logbook.openFlight('Due north');
    await logbook.chooseMenuAction('common.rename');
    await page.getByRole('textbox', { name: 'Name' }).fill('First cloudbase');
    await logbook.getButton('common.save').tap();
  });

  test('has its new name in the detail', async ({ page }) => {
    await expect(page.getByRole('heading', { name: 'First cloudbase' })).toBeVisible();
  });

  test('has its new name in the list', async ({ logbook }) => {
    await logbook.getButton('common.back').tap();

    await expect(logbook.getCard('First cloudbase')).toBeVisible();
  });
});

test('a confirmed Delete returns to the list without the flight', async ({
  app,
  page,
  logbook,
}) => {
  await app.openApp();
  await logbook.storeFlight(NORTH_FLIGHT);
  await logbook.openFlight('Due north');

  await logbook.chooseMenuAction('common.delete');
  await page.getByText('Delete this flight?').waitFor();
  await logbook.getButton('common.delete').tap();

  await expect(page.getByText(EMPTY_TEXT)).toBeVisible();
});

test('the flight being recorded has no Delete', async ({ app, logbook }) => {
  await app.openApp();
  await logbook.recordFlight(30);
  await logbook.openFlight('Recording');

  await logbook.getButton('common.moreActions').tap();

  await expect(logbook.getButton('common.export')).toBeVisible();
  await expect(logbook.getButton('common.delete')).toBeHidden();
});

test.describe('an interrupted flight', () => {
  test.beforeEach(async ({ app, logbook }) => {
    await app.openApp();
    await logbook.recordFlight(90);
    await app.restartApp();
    await logbook.openFlight('Interrupted');
  });

  test('is analyzed after Finish', async ({ page, logbook }) => {
    await logbook.getButton('recording.finish').tap();
    await page.getByRole('dialog').getByRole('button', { name: 'Finish' }).tap();

    await expect(page.getByRole('group', { name: 'Airtime: 1 min' })).toBeVisible();
  });

  test('continues on the Fly tab after Resume', async ({ logbook }) => {
    await logbook.getButton('recording.resume').tap();

    await expect(logbook.getButton('recording.stop')).toBeVisible();
  });
});

test('the summary shows while the points are still loading', async ({ app, page, logbook }) => {
  await app.openApp();
  await logbook.storeFlight(NORTH_FLIGHT);
  await app.evaluateInPreview(({ services }) => {
    services.flightRepository.listTrackPoints = () => new Promise(() => {});
  });

  await logbook.openFlight('Due north');

  await expect(page.getByRole('group', { name: 'Max altitude: 3100 m' })).toBeVisible();
});

test('scrubbing the graph moves the marker to that time on the track', async ({ app, logbook }) => {
  await app.openApp();
  await logbook.storeFlight(NORTH_FLIGHT);
  await logbook.openFlight('Due north');

  await logbook.dragSlider(logbook.graphSlider, 0.2, 0.7);

  await expect.poll(() => logbook.getSliderValue(logbook.graphSlider)).toBeGreaterThan(380);
  await app.waitForMap();
  const expectedPoint = NORTH_FLIGHT.points[await logbook.getSliderValue(logbook.graphSlider)];
  const marker = await logbook.getMarkerPosition('flight-cursor');
  expect(calculateDistance(marker, expectedPoint)).toBeLessThanOrEqual(10);
});

test('a tap on the map lists the airspace there', async ({ app, page, logbook }) => {
  await app.openApp({ sampleData: ['airspace'] });
  await logbook.storeFlight(NORTH_FLIGHT);
  await logbook.openFlight('Due north');
  await logbook.graphSlider.waitFor();
  await app.waitForMap();

  await app.touch.tapTarget(await app.getMapPoint(NORTH_FLIGHT.points[50]));

  await expect(page.getByText('TMA ALPINA 2', { exact: true })).toBeVisible();
});

test('a ground trip has no soaring figures and no airspace check', async ({
  app,
  page,
  logbook,
}) => {
  await app.openApp({ settings: { transport: 'bike' } });
  await logbook.storeFlight({ ...NORTH_FLIGHT, transport: 'bike' });

  await logbook.openFlight('Due north');

  await expect(logbook.graphSlider).toBeVisible();
  await expect(page.getByRole('group', { name: 'Avg speed: 36 km/h' })).toBeVisible();
  await expect(page.getByText(/Best climb|Airtime|Thermals|Airspace check|pts/)).toHaveCount(0);
});

test('scrolling loads older flights and the totals of their year', async ({
  app,
  page,
  logbook,
}) => {
  await app.openApp();
  for (let weekCount = 0; weekCount < 45; weekCount += 1) {
    const getChanges = (_, { t }) => ({ t: t - weekCount * 7 * 86_400_000 });
    const points = createFilePoints({ count: 30, getChanges });
    await logbook.storeFlight({ name: `Week ${weekCount}`, points });
  }
  await app.openTab('Flights');

  await expect(async () => {
    await logbook.getCard('Week').last().scrollIntoViewIfNeeded();
    await expect(logbook.getCard('Week 22')).toBeVisible({ timeout: 500 });
  }).toPass();

  await expect(page.getByRole('group', { name: '2025: 24 flights' })).toBeVisible();
});
