import { createAirspaceActions } from '../e2e/support/airspaceActions';
import { SAMPLE_AIRSPACE_FILE } from '../fixtures/sampleAirspace';
import { buildBoxText } from '../support/airspace';
import { test as screenshotTest, expect } from './support/fixtures';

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
  await app.evaluateInPreview(
    ({ services }, file) => services.airspaceImport.importOpenAir(file),
    SAMPLE_AIRSPACE_FILE,
  );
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
  await app.openApp({ sampleData: ['airspace'] });
  await airspace.openAirspaceScreen();
  await airspace.showFileOnMap('Alpina');
  await captureScreen('airspace-map');

  await app.touch.tap(await app.getMapPoint({ lat: 47.25, lon: 11.35 }));
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('airspace-stack');
});

test('warnings and meters', async ({ app, t, airspace, captureScreen }) => {
  const values = { airPortrait: METER_LAYOUT, airLandscape: LANDSCAPE_METER_LAYOUT };
  await app.openApp({
    settings: { thermalZoom: false },
    storedItems: { widgetLayouts: JSON.stringify({ version: 1, values }) },
  });
  await airspace.getButton('recording.record').tap();
  await app.advanceSimulation(100);
  await captureScreen('airspace-fly-no-data');

  await airspace.storeText(SAMPLE_AIRSPACE_FILE.text);
  await app.advanceSimulation(294);
  await captureScreen('airspace-fly-near');
  await airspace
    .getBanner('ALPINA')
    .getByRole('button', { name: t('common.ok') })
    .tap();
  await captureScreen('airspace-fly-mute');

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
});

test('airspace on a route', async ({ app, page, airspace, captureScreen }) => {
  await app.openApp({ sampleData: ['airspace', 'routes'] });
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
