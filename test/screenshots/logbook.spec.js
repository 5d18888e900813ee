import { calculateDestination } from '../../src/domain/geo/sphere';
import { buildFlightIgc } from '../../src/formats/igc/buildIgc';
import { LOGBOOK_FIXTURES } from '../e2e/support/logbookActions';
import { SAMPLE_FLIGHTS, simulateSampleFlight } from '../../dev/sampleData/sampleFlights';
import { simulateFlight } from '../simulator/simulateFlight';
import { createIgcKeys } from '../support/igcKeys';
import { test as screenshotTest, expect } from './support/fixtures';

const test = screenshotTest.extend(LOGBOOK_FIXTURES);

const NAME = 'Seegrube to Achensee';

/** Returns a point every 10 s after `origin`, or before it for a negative durationS, along a winding path. */
function createGroundPoints(origin, { durationS, speedMs, climbMs, bearingDeg }) {
  const stepS = 10 * Math.sign(durationS);
  const points = [];
  let point = { ...origin, baroAltM: null, pressureHpa: null, speedMs, varioMs: climbMs };
  for (let index = 0; index < durationS / stepS; index += 1) {
    point = {
      ...point,
      ...calculateDestination(point, bearingDeg + 35 * Math.sin(index / 14), 10 * speedMs),
      t: point.t + stepS * 1000,
      gpsAltM: point.gpsAltM + stepS * climbMs,
    };
    points.push(point);
  }
  return stepS > 0 ? points : points.reverse();
}

function createHikeAndFlyDay() {
  const flight = simulateSampleFlight(SAMPLE_FLIGHTS[0], Date.UTC(2026, 4, 23));
  const hike = { durationS: -6000, speedMs: 0.6, climbMs: 0.2, bearingDeg: 170 };
  const rest = createGroundPoints(flight.at(-1), {
    ...hike,
    durationS: 480,
    speedMs: 0,
    climbMs: 0,
  });
  const drive = { durationS: 900, speedMs: 17, climbMs: -0.05, bearingDeg: 200 };
  return [
    ...createGroundPoints(flight[0], hike),
    ...flight,
    ...rest,
    ...createGroundPoints(rest.at(-1), drive),
  ];
}

function getRow(page, title) {
  return page.getByRole('button', { name: new RegExp(`^\\W*${title}`) }).last();
}

test('a day in legs', async ({ app, page, t, logbook, captureScreen }) => {
  await app.openApp({ sampleData: ['maps'] });
  const points = createHikeAndFlyDay();
  await logbook.storeFlight({ name: NAME, site: 'Seegrube', wing: 'Blue wing', points });
  await logbook.openFlight(NAME);
  await expect(logbook.getButton('logbook.trim.action')).toBeAttached();
  await captureScreen('logbook-day');

  await getRow(page, t('logbook.fields.wing')).scrollIntoViewIfNeeded();
  await captureScreen('logbook-day-rows');

  await getRow(page, t('logbook.soaring.title')).tap();
  await captureScreen('logbook-glides');
  await logbook.getButton('common.close').tap();

  await getRow(page, t('logbook.legs.kinds.hike')).tap();
  await captureScreen('logbook-leg');
  await logbook.getButton('common.close').tap();

  await getRow(page, t('logbook.fields.wing')).tap();
  await captureScreen('logbook-wing');
  await logbook.getButton('common.cancel').tap();

  await getRow(page, t('logbook.fields.note')).tap();
  await page.getByRole('textbox').last().fill('Base rose after noon. Left Halltal too low.');
  await captureScreen('logbook-note');
  await logbook.getButton('common.save').tap();

  await logbook.getButton('logbook.trim.action').tap();
  await captureScreen('logbook-trim');
  await logbook.getButton('common.save').tap();
  await page.getByText(t('logbook.tags.trimmed')).scrollIntoViewIfNeeded();
  await captureScreen('logbook-trimmed');
});

test('search, filters and totals', async ({ app, page, t, logbook, captureScreen }) => {
  await app.openApp();
  await app.openTab('Flights');
  await logbook.getButton('logbook.statistics.title').tap();
  await captureScreen('logbook-statistics-empty');
  await logbook.getButton('common.back').tap();

  await app.openApp({ sampleData: ['flights'] });
  await app.evaluateInPreview(({ services }) => services.flightAnalyzer.analyzePendingFlights());
  await app.openTab('Flights');
  await captureScreen('logbook-list');
  await logbook.getButton('logbook.fields.site').tap();
  await captureScreen('logbook-filter');
  await page.getByRole('radio', { name: 'Seegrube' }).tap();
  await captureScreen('logbook-filtered');
  await page.getByPlaceholder(t('logbook.filter.search')).fill('Annecy');
  await captureScreen('logbook-no-match');

  await logbook.getButton('logbook.statistics.title').tap();
  await captureScreen('logbook-statistics');
  await page.getByRole('radio', { name: t('logbook.fields.wing') }).tap();
  await page.getByText('Blue wing').last().scrollIntoViewIfNeeded();
  await captureScreen('logbook-statistics-wings');
});

test('signed and imported tracks', async ({ app, page, t, logbook, captureScreen }) => {
  await app.openApp();
  await app.evaluateInPreview(
    ({ platform }, credentials) => platform.igcSigning.setCredentials(credentials),
    createIgcKeys().credentials,
  );
  const name = await logbook.recordFlight(300);
  await app.evaluateInPreview(({ services: { recorder } }) =>
    recorder.finishFlight(recorder.store.getState().flight.id),
  );
  await logbook.openFlight(name);
  await expect(page.getByText(t('logbook.tags.signed'))).toBeVisible();
  await captureScreen('logbook-signed');
  await logbook.getButton('common.export').tap();
  await captureScreen('logbook-export-signed');
  await logbook.getButton('common.close').tap();
  await logbook.getButton('common.back').tap();

  const { points } = simulateFlight({ durationS: 900, startTime: Date.UTC(2025, 8, 14, 9) });
  const pressurePoints = points.map((point) => ({ ...point, gpsAltM: null }));
  await logbook.importFile('Old vario.igc', await buildFlightIgc({}, pressurePoints));
  await logbook.getButton('files.report.show').tap();
  await captureScreen('logbook-pressure-altitude');
});

test('pilot name', async ({ app, page, t, captureScreen }) => {
  await app.openApp();
  await app.openTab('More');
  await getRow(page, t('settings.title')).tap();
  await getRow(page, t('logbook.pilot.title')).tap();
  await captureScreen('logbook-pilot-name');
});
