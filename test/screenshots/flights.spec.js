import { buildFlightGpx } from '../../src/formats/gpx/buildGpx';
import { LOGBOOK_FIXTURES } from '../e2e/support/logbookActions';
import { simulateFlight } from '../simulator/simulateFlight';
import { test as screenshotTest, expect } from './support/fixtures';

const test = screenshotTest.extend(LOGBOOK_FIXTURES);

const LAST_YEAR = Date.UTC(2025, 8, 14, 9, 5);
const LONG_NAME = 'Along the Inn from Innsbruck to Hall in Tirol and back with the club';

function createPoints(options) {
  return simulateFlight({ durationS: 900, startTime: LAST_YEAR, ...options }).points;
}

test('flight list, detail and player', async ({ app, page, t, logbook, captureScreen }) => {
  await app.openApp({ sampleData: ['maps', 'airspace', 'flights'] });
  await app.openTab('Flights');
  await expect(page.getByText(t('flights.tags.fai')).first()).toBeVisible();
  await captureScreen('flights-list');

  await logbook.getCard('Seegrube to Achensee').tap();
  await expect(logbook.graphSlider).toBeVisible();
  await captureScreen('flights-detail');

  await logbook.tapSlider(logbook.graphSlider, 0.65);
  await captureScreen('flights-detail-cursor');

  await logbook.getButton('flights.detail.play').tap();
  await logbook.getButton('flights.player.pause').tap();
  await logbook.tapSlider(logbook.timeSlider, 0.5);
  await captureScreen('flights-player');

  await logbook.tapSlider(logbook.timeSlider, 0.15);
  await captureScreen('flights-player-thermal');

  await logbook.tapSlider(logbook.timeSlider, 0.99);
  await app.touch.dragFinger({ x: 150, y: 270 }, { x: 210, y: 250 });
  await captureScreen('flights-player-end');
});

test('flight menu and dialogs', async ({ app, page, t, logbook, captureScreen }) => {
  await app.openApp();
  await logbook.storeFlight({ name: LONG_NAME, points: createPoints() });
  await logbook.openFlight(LONG_NAME);
  await logbook.getButton('common.moreActions').tap();
  await captureScreen('flights-menu');

  await logbook.getButton('common.rename').tap();
  await captureScreen('flights-rename');
  await logbook.getButton('common.cancel').tap();

  await logbook.chooseMenuAction('common.delete');
  await captureScreen('flights-delete');
  await logbook.getButton('common.cancel').tap();

  await logbook.chooseMenuAction('settings.transport');
  await captureScreen('flights-transport');
  await page.getByRole('radio', { name: t('settings.transports.bike') }).tap();
  await captureScreen('flights-detail-ground');

  await logbook.getButton('flights.detail.play').tap();
  await logbook.getButton('flights.player.pause').tap();
  await logbook.tapSlider(logbook.timeSlider, 0.7);
  await captureScreen('flights-player-ground');
  await logbook.getButton('common.close').tap();

  await logbook.getButton('common.export').tap();
  await captureScreen('flights-export');
});

test('empty log, import and open flights', async ({ app, logbook, captureScreen }) => {
  const points = createPoints().map((point) => ({ ...point, gpsAltM: null }));
  const gpx = await buildFlightGpx({ name: LONG_NAME }, points.with(9, { ...points[9], lat: 0 }));
  await app.openApp();
  await app.openTab('Flights');
  await captureScreen('flights-empty');

  await logbook.importFile('tour.gpx', gpx);
  await expect(logbook.getButton('common.done')).toBeVisible();
  await captureScreen('flights-imported');
  await logbook.getButton('common.done').tap();
  await logbook.importFile('tour.gpx', gpx);
  await expect(logbook.getButton('common.done')).toBeVisible();
  await captureScreen('flights-duplicate');
  await logbook.getButton('files.report.show').tap();
  await captureScreen('flights-detail-no-altitude');
  await logbook.getButton('common.back').tap();

  const interruptedName = await logbook.recordFlight(300);
  await app.restartApp();
  await logbook.openFlight(interruptedName);
  await captureScreen('flights-detail-interrupted');
  await logbook.getButton('common.back').tap();

  const recordingName = await logbook.recordFlight(120);
  await captureScreen('flights-list-open');
  await logbook.getCard(recordingName).tap();
  await captureScreen('flights-detail-recording');
});

test('flight that is loading, unreadable or gone', async ({ app, logbook, captureScreen }) => {
  await app.openApp();
  await logbook.storeFlight({ id: 'flight', name: 'Hafelekar', points: createPoints() });
  await app.evaluateInPreview(({ services }) => {
    services.flightRepository.listTrackPoints = () =>
      new Promise((_resolve, reject) => Object.assign(window, { rejectLoading: reject }));
  });
  await logbook.openFlight('Hafelekar');
  await captureScreen('flights-detail-loading');

  await app.evaluateInPreview(() => window.rejectLoading(new Error('disk I/O error')));
  await captureScreen('flights-detail-failed');

  await app.evaluateInPreview(({ services }) => services.flightRepository.deleteFlight('flight'));
  await captureScreen('flights-detail-missing');
});

test('flight list while loading and after a failure', async ({ app, captureScreen }) => {
  await app.openApp();
  await app.evaluateInPreview(({ services }) => {
    services.flightRepository.listFlightPage = () =>
      new Promise((_resolve, reject) => Object.assign(window, { rejectLoading: reject }));
  });
  await app.openTab('Flights');
  await captureScreen('flights-list-loading');

  await app.evaluateInPreview(() => window.rejectLoading(new Error('disk I/O error')));
  await captureScreen('flights-list-failed');
});
