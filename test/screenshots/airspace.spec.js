import { createAirspaceActions } from '../e2e/support/airspaceActions';
import { SAMPLE_AIRSPACE_FILE } from '../../dev/sampleData/sampleAirspace';
import { buildBoxText } from '../support/airspace';
import { test as screenshotTest, expect } from './support/fixtures';
import { fastForward, storeInventedAirspace } from './support/flightActions';

const test = screenshotTest.extend({
  airspace: ({ app, page, t }, provideFixture) =>
    provideFixture(createAirspaceActions({ app, page, t })),
});

const LONG_NAME = 'ZRT HAUTE VALLÉE activation by NOTAM MON-FRI except holidays (SUP AIP 060/26)';
const DAMAGED_TEXT = `${buildBoxText({ cls: 'R', name: LONG_NAME, westM: 30_000 })}along the border
${buildBoxText({ cls: 'W', name: 'Wave window', floor: 'FL125', ceiling: 'Ask on 122.8' })}
${buildBoxText({ cls: 'FIR', name: 'FIR M\uFFFDNCHEN' })}
AC Q
AN Cable car
`;

const TODAY_TEXT = [
  { cls: 'W', name: 'Gliding sector Nord', ceiling: '11000ft', westM: -1200, southM: -1500 },
  {
    cls: 'CTR\nAF 120.100\nAG Alpina Tower',
    name: 'CTR Alpina',
    ceiling: '7000ft',
    westM: -6000,
    southM: -9000,
  },
  { name: 'TMA Alpina 1', floor: '7000ft', ceiling: 'FL195', westM: -6000, southM: -9500 },
  { name: 'TMA Alpina 2', floor: 'FL100', ceiling: 'FL195', westM: 4000, eastM: 30_000 },
  {
    cls: 'R\nAA Mon–Fri 07–17',
    name: 'R 7 Firing range',
    ceiling: 'FL125',
    westM: 500,
    eastM: 2500,
    southM: 1300,
  },
]
  .map(buildBoxText)
  .join('');

const METER_LAYOUT = ['nearestAirspace', 'climbLimit'].map((type, index) => ({
  id: type,
  type,
  x: index * 0.51,
  y: 0,
  w: 0.49,
  h: 0.15,
}));
const LANDSCAPE_METER_LAYOUT = METER_LAYOUT.map((widget, index) => ({
  ...widget,
  x: 0,
  y: index * 0.32,
  w: 0.2,
  h: 0.3,
}));

test('the Airspace screen', async ({ app, page, t, airspace, captureScreen }) => {
  await app.openApp();
  await airspace.openAirspaceScreen();
  await captureScreen('airspace-empty');

  await airspace.pickFile('Neighbouring country 2026-04-16.txt', DAMAGED_TEXT);
  await expect(airspace.getDialogButton('common.done')).toBeVisible();
  await captureScreen('airspace-report');
  await airspace.getDialogButton('common.done').tap();
  await storeInventedAirspace(app);
  await captureScreen('airspace-list');

  const fileRow = page.getByRole('button', { name: 'Neighbouring' });
  await fileRow.tap();
  await captureScreen('airspace-file-actions');
  await airspace.getDialogButton('airspace.files.incompleteTitle').tap();
  await captureScreen('airspace-incomplete');
  await airspace.getDialogButton('common.close').tap();
  await fileRow.tap();
  await airspace.getDialogButton('common.delete').tap();
  await captureScreen('airspace-delete');
  await airspace.getDialogButton('common.cancel').tap();

  await page.getByRole('switch', { name: t('airspace.filter.title') }).tap();
  await airspace.getButton('airspace.filter.raise').tap();
  await captureScreen('airspace-filter');

  for (const status of ['loading', 'failed']) {
    await app.evaluateInPreview(
      ({ services }, state) => services.airspaceLibrary.store.setState(state),
      {
        status,
        error: { message: 'disk I/O error' },
      },
    );
    await captureScreen(`airspace-${status}`);
  }
});

test('a file on the map', async ({ app, page, airspace, captureScreen }) => {
  await app.openApp();
  await storeInventedAirspace(app);
  await airspace.openAirspaceScreen();
  await airspace.showFileOnMap('Alpina');
  await captureScreen('airspace-map');

  await app.touch.tapTarget(await app.getMapPoint({ lat: 47.25, lon: 11.35 }));
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('airspace-stack');
});

test('warnings and meters', async ({ app, page, t, airspace, captureScreen }) => {
  const values = { airPortrait: METER_LAYOUT, airLandscape: LANDSCAPE_METER_LAYOUT };
  await app.openApp({
    settings: { thermalZoom: false },
    storedItems: { widgetLayouts: JSON.stringify({ version: 1, values }) },
  });
  await airspace.getButton('recording.record').tap();
  await fastForward(app, 100);
  await captureScreen('airspace-fly-no-data');

  await airspace.storeText(SAMPLE_AIRSPACE_FILE.text);
  await fastForward(app, 294);
  await captureScreen('airspace-fly-near');
  await airspace
    .getBanner('ALPINA')
    .getByRole('button', { name: t('common.ok') })
    .tap();
  await app.advanceSimulation(1);
  await captureScreen('airspace-fly-acknowledged');
  await app.evaluateInPreview(({ services }) => services.messages.dismissMessage());

  await airspace.storeText(
    buildBoxText({ cls: 'R', name: LONG_NAME, ceiling: '300m AGL' }) +
      buildBoxText({ westM: 1400, floor: '1000ft AGL' }),
  );
  await captureScreen('airspace-fly-uncertain');
  await airspace.storeText(buildBoxText({ name: 'TMA EAST', floor: 'FL115', westM: 2500 }));
  await captureScreen('airspace-fly-clear');
  await airspace.storeText(buildBoxText({ cls: 'CTR', name: 'CTR ALPINA', floor: '2800m' }));
  await captureScreen('airspace-fly-inside');

  await app.setConditions({ hasSignal: false });
  await app.advanceSimulation(10);
  await captureScreen('airspace-fly-no-gps');
  await app.openTab('More');
  await captureScreen('airspace-other-tab');
  await airspace.openAirspaceScreen();
  await page.getByRole('button', { name: 'zones.txt' }).tap();
  await captureScreen('airspace-other-tab-sheet');
});

test('today’s airspace', async ({ app, page, t, airspace, captureScreen }) => {
  const getCard = (name) => page.getByRole('group', { name });
  const openFromMenu = async () => {
    await airspace.getButton('fly.menu.title').tap();
    await airspace.getDialogButton('airspace.today.title').tap();
  };
  await app.openApp({ scenario: 'standing', sampleData: ['maps', 'routes'] });
  await app.advanceSimulation(2);
  await openFromMenu();
  await captureScreen('airspace-today-no-data');
  await airspace.getButton('common.back').tap();

  await airspace.storeText(TODAY_TEXT);
  await captureScreen('airspace-fly-ground');
  await openFromMenu();
  await captureScreen('airspace-today');
  await getCard('Nord').getByRole('switch').tap();
  await captureScreen('airspace-today-open');
  await getCard('Firing range')
    .getByRole('radio', { name: t('airspace.choice.modes.offToday') })
    .tap();
  await captureScreen('airspace-today-off');
  await airspace.getButton('common.done').tap();
  await captureScreen('airspace-fly-choices');
});

test('a warning under the touch lock', async ({ app, airspace, captureScreen }) => {
  await app.openApp();
  await airspace.storeText(SAMPLE_AIRSPACE_FILE.text);
  await airspace.getButton('fly.menu.lockTouch').tap();
  await fastForward(app, 394);
  await captureScreen('airspace-fly-locked');
});

test('the next edition of a file', async ({ app, airspace, captureScreen }) => {
  await app.openApp();
  await airspace.storeText(TODAY_TEXT);
  await airspace.openAirspaceScreen();
  await airspace.pickFile('Alpina 2026-06-11.txt', TODAY_TEXT);
  await expect(airspace.getButton('airspace.editions.replace')).toBeVisible();
  await captureScreen('airspace-edition');
});

test('airspace on a route', async ({ app, page, airspace, captureScreen }) => {
  await app.openApp({ sampleData: ['routes'] });
  await storeInventedAirspace(app);
  await app.openTab('Routes');
  await page.getByText('Home triangle').tap();
  const tag = airspace.getButton('airspace.count', { count: 2 });
  await expect(tag).toBeVisible();
  await captureScreen('airspace-route');
  await tag.tap();
  await captureScreen('airspace-route-sheet');
});

test('the after-flight check', async ({ app, airspace, captureScreen }) => {
  const enteredText = buildBoxText({ name: 'TMA LOW', floor: '2850m', eastM: 3000 });
  const uncertainText = buildBoxText({ cls: 'P', name: 'BIRD RESERVE', ceiling: '300m AGL' });
  const textsByVerdict = {
    'no-data': buildBoxText({ westM: 300_000 }),
    partial: buildBoxText({ floor: 'FL195', westM: -12_000 }),
    clear: SAMPLE_AIRSPACE_FILE.text,
    inside: SAMPLE_AIRSPACE_FILE.text + enteredText + uncertainText,
  };
  await app.openApp();
  await airspace.openSimulatedFlight(1500);
  const row = airspace.getButton('airspace.check.title');

  for (const [verdict, text] of Object.entries(textsByVerdict)) {
    await airspace.storeText(text);
    await row.scrollIntoViewIfNeeded();
    await captureScreen(`airspace-check-${verdict}`);
    await row.tap();
    await captureScreen(`airspace-check-${verdict}-sheet`);
    await airspace.getDialogButton('common.close').tap();
  }
});
