import { buildBoxText } from '../support/airspace';
import { createAirspaceActions } from './support/airspaceActions';
import { test as appTest, expect } from './support/fixtures';

const test = appTest.extend({
  airspace: ({ app, page, t }, provideFixture) =>
    provideFixture(createAirspaceActions({ app, page, t })),
});

const CIRCLE_AND_POLYGON = `AC R
AN CIRCLE
AL 3000ft AMSL
AH FL95
AF 123.455
V X=47:19:00 N 011:22:00 E
DC 0.3

AC R
AN POLYGON
AL GND
AH FL95
DP 47:17:45 N 011:22:00 E
DP 47:17:45 N 011:23:00 E
DP 47:17:15 N 011:22:30 E
`;

// The simulated flight is then climbing toward the floor of the sample file's TMA ALPINA 2.
const NEAR_TIME_S = 392;

test(
  'a file with a circle and a polygon shows two shapes, and hiding the class removes them',
  { tag: '@acceptance' },
  async ({ app, page, airspace }) => {
    await app.openApp({ scenario: 'standing' });
    await app.advanceSimulation(2);
    await airspace.openAirspaceScreen();

    await airspace.pickFile('zones.txt', CIRCLE_AND_POLYGON);
    await expect(page.getByText('2 airspaces imported')).toBeVisible();
    await airspace.getDialogButton('common.done').tap();
    await airspace.getButton('common.back').tap();
    await app.openTab('Fly');
    await expect.poll(airspace.countDrawnAirspaces).toBe(2);

    await airspace.openAirspaceScreen();
    await airspace.getCategorySwitch('show', 'restricted').tap();
    await airspace.getButton('common.back').tap();
    await app.openTab('Fly');
    await expect.poll(airspace.countDrawnAirspaces).toBe(0);
  },
);

test.describe('files', () => {
  test('a file placed in the shared directory appears without further steps', async ({
    app,
    page,
    airspace,
  }) => {
    await app.openApp();
    await airspace.openAirspaceScreen();

    await app.setBackground(true);
    await app.evaluateInPreview(
      ({ platform: { fileSystem } }, text) =>
        fileSystem.putFile(`${fileSystem.documentDirectoryUri}shared.txt`, text),
      CIRCLE_AND_POLYGON,
    );
    await app.setBackground(false);

    await expect(page.getByRole('button', { name: /shared\.txt\s*2 airspaces/ })).toBeVisible();
  });

  test('Show in the report does not open the Airspace screen twice', async ({ app, airspace }) => {
    await app.openApp();
    await airspace.openAirspaceScreen();
    await airspace.pickFile('zones.txt', CIRCLE_AND_POLYGON);

    await airspace.getDialogButton('files.report.show').tap();
    await airspace.getButton('common.back').tap();

    await expect(airspace.getButton('settings.more.airspaceHint')).toBeVisible();
  });

  test('deleting the only file returns to the empty state', async ({ app, page, airspace }) => {
    await app.openApp({ sampleData: ['airspace'] });
    await airspace.openAirspaceScreen();

    await page.getByRole('button', { name: 'Alpina' }).tap();
    await airspace.getDialogButton('common.delete').tap();
    await airspace.getDialogButton('common.delete').tap();

    await expect(page.getByText('No airspace yet')).toBeVisible();
  });
});

test.describe('map', () => {
  test('a tap gives the limits as written and in the units of the pilot, and the frequency', async ({
    app,
    page,
    airspace,
  }) => {
    await app.openApp();
    await airspace.storeText(CIRCLE_AND_POLYGON);
    await airspace.openAirspaceScreen();
    await airspace.showFileOnMap('zones.txt');

    await app.touch.tapTarget(await app.getMapPoint({ lat: 47.3167, lon: 11.3667 }));

    await expect(page.getByRole('dialog')).toContainText(
      /CIRCLE.*Restricted.*914\sm MSL.*3000ft AMSL.*2896\sm STD.*FL95.*123\.455/,
    );
  });

  test('the ceiling filter hides an airspace that starts above it', async ({
    app,
    page,
    airspace,
  }) => {
    await app.openApp();
    await airspace.storeText(buildBoxText({ floor: 'FL195' }) + buildBoxText({ floor: 'FL65' }));
    await airspace.openAirspaceScreen();

    await page.getByRole('switch', { name: 'Hide high airspace' }).tap();

    await airspace.showFileOnMap('zones.txt');
    await expect.poll(airspace.countDrawnAirspaces).toBe(1);
  });

  test('an airspace of a hidden class is drawn while it warns', async ({ app, airspace }) => {
    await app.openApp({ scenario: 'standing' });
    await airspace.storeText(buildBoxText({ cls: 'R', westM: 300 }) + CIRCLE_AND_POLYGON);
    await app.evaluateInPreview(({ services }) =>
      services.airspaceSettings.setCategoryVisible('restricted', false),
    );

    await app.advanceSimulation(2);

    await expect.poll(airspace.countDrawnAirspaces).toBe(1);
  });

  test('only a change of the view sends the shapes to the map again', async ({ app, airspace }) => {
    await app.openApp({ sampleData: ['airspace'] });
    await app.advanceSimulation(2);
    await airspace.waitForDrawnAirspace();
    await app.evaluateInPreview(({ map }) => {
      const sourceId = Object.keys(map.getStyle().sources).find((id) => id.startsWith('airspace-'));
      const source = map.getSource(sourceId);
      window.shapeUpdateCount = 0;
      source.setData = () => (window.shapeUpdateCount += 1);
    });

    await app.advanceSimulation(NEAR_TIME_S);

    await airspace.getBanner('TMA ALPINA 2').waitFor();
    // The view changes when the map zooms in on a thermal.
    expect(await app.evaluateInPreview(() => window.shapeUpdateCount)).toBeLessThanOrEqual(3);
  });
});

test.describe('warnings', () => {
  test('a climb toward a floor shows the distance and the time to entry', async ({
    app,
    airspace,
  }) => {
    await app.openApp({ sampleData: ['airspace'] });

    await app.advanceSimulation(NEAR_TIME_S);

    await expect(airspace.getBanner('TMA ALPINA 2')).toContainText(
      /Airspace 1\d\d\sm above.*Class D, in\s\d\d\ss/,
    );
  });

  test('one tap on OK silences a warning', async ({ app, airspace }) => {
    await app.openApp({ sampleData: ['airspace'] });
    await app.advanceSimulation(NEAR_TIME_S);
    const banner = airspace.getBanner('TMA ALPINA 2');

    await banner.getByRole('button', { name: 'OK' }).tap();

    await expect(banner).toBeHidden();
  });

  test('a warning can be answered over a dialog on another tab', async ({
    app,
    page,
    airspace,
  }) => {
    await app.openApp({ sampleData: ['airspace'] });
    await airspace.openAirspaceScreen();
    await page.getByRole('button', { name: 'Alpina' }).tap();
    await airspace.getDialogButton('common.delete').tap();
    await app.advanceSimulation(NEAR_TIME_S);
    const banner = airspace.getBanner('TMA ALPINA 2');

    await banner.getByRole('button', { name: 'OK' }).tap();

    await expect(banner).toBeHidden();
  });

  for (const [holdMillis, isVisible] of [
    [100, true],
    [1200, false],
  ]) {
    test(`under the touch lock, a press of ${holdMillis} ms ${isVisible ? 'leaves' : 'silences'} a warning`, async ({
      app,
      page,
      airspace,
    }) => {
      await app.openApp({ sampleData: ['airspace'] });
      await page.getByRole('button', { name: 'Touch lock' }).tap();
      await app.advanceSimulation(NEAR_TIME_S);

      await app.touch.longPressTarget(airspace.getButton('airspace.warning.holdLabel'), {
        holdMillis,
      });

      await expect(airspace.getBanner('TMA ALPINA 2')).toBeVisible({ visible: isVisible });
    });
  }

  test('opening the sector at launch ends the notice of its control zone', async ({
    app,
    page,
    airspace,
  }) => {
    await app.openApp({ scenario: 'standing' });
    await airspace.storeText(
      buildBoxText({ cls: 'CTR', westM: -5000 }) +
        buildBoxText({ cls: 'W', name: 'NORD', westM: -3000 }),
    );
    await app.advanceSimulation(2);
    await airspace.getBanner('BOX').getByRole('button', { name: 'Today’s airspace' }).tap();

    await page.getByRole('switch', { name: 'NORD is open today' }).tap();
    await airspace.getButton('common.done').tap();

    await expect(airspace.getButton('recording.record')).toBeVisible();
    await expect(airspace.getBanner('BOX')).toBeHidden();
  });

  test('a new warning closes the Fly screen’s sheet', async ({ app, page, airspace }) => {
    await app.openApp({ sampleData: ['airspace'] });
    await airspace.getButton('fly.menu.title').tap();
    await page.getByRole('dialog').waitFor();

    await app.advanceSimulation(NEAR_TIME_S);

    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('a warning stays, without its distance, when GPS is lost', async ({ app, airspace }) => {
    await app.openApp({ sampleData: ['airspace'] });
    await app.advanceSimulation(NEAR_TIME_S);

    await app.setConditions({ hasSignal: false });
    await app.advanceSimulation(10);

    await expect(airspace.getBanner('TMA ALPINA 2')).toContainText('No GPS near airspace');
  });
});

test('the route editor lists the airspaces that the route crosses', async ({ app, page }) => {
  await app.openApp({ sampleData: ['airspace', 'routes'] });
  await app.openTab('Routes');
  await page.getByText('Home triangle').tap();

  await page.getByRole('button', { name: /^\d airspaces$/ }).tap();

  await expect(page.getByRole('dialog')).toContainText(/TMA ALPINA 2.*CTA NORDKAMM/);
});

test.describe('after-flight check', () => {
  test('a flight without airspace data is not called clear', async ({ app, airspace }) => {
    await app.openApp();

    await airspace.openSimulatedFlight(300);

    await expect(airspace.getButton('airspace.check.title')).toContainText(
      'Not checked: no airspace data here',
    );
  });

  test('an encounter opens the player at its time', async ({ app, page, airspace }) => {
    await app.openApp({ sampleData: ['airspace'] });
    await airspace.openSimulatedFlight(600);
    await airspace.getButton('airspace.check.title').tap();
    const encounterRow = airspace.getDialogButton('airspace.check.clear').last();
    const [timeText] = (await encounterRow.innerText()).match(/\d\d:\d\d:\d\d/);

    await encounterRow.tap();

    await expect(page.getByText(timeText, { exact: true })).toBeVisible();
  });
});
