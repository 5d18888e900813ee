import { pairs } from 'd3-array';
import { expect, test } from './support/fixtures';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

async function startRecording({ app, page }, options) {
  await app.openApp(options);
  await getButton(page, 'Record').tap();
  await expect(getButton(page, 'Stop')).toBeVisible();
}

async function saveFlight({ app, page }, name) {
  await app.tapFlyControl('recording.stop');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

async function listStoredTimes(app) {
  const rows = await app.evaluateInPreview(({ services }) =>
    services.database.selectRows('SELECT t FROM trackPoints ORDER BY t'),
  );
  return rows.map((row) => row.t);
}

test(
  'a two-minute walk in the background is recorded without a gap',
  { tag: '@acceptance' },
  async ({ app, page }) => {
    await startRecording({ app, page }, { scenario: 'walking' });

    await app.setBackground(true);
    await app.advanceSimulation(120);
    await app.setBackground(false);
    await saveFlight({ app, page }, 'Walk to launch');

    await expect(page.getByRole('group', { name: 'Duration: 2 min' })).toBeVisible();
    const intervalsMillis = pairs(await listStoredTimes(app), (first, second) => second - first);
    // A walker covers the 5 m between two points in at most 5 s.
    expect(Math.max(...intervalsMillis)).toBeLessThanOrEqual(5000);
  },
);

test(
  'a denied permission shows the banner and disables Record',
  { tag: '@acceptance' },
  async ({ app, page }) => {
    await app.openApp({ isFirstLaunch: true });
    await app.evaluateInPreview(({ platform }) =>
      platform.location.setPromptAnswers({ foreground: 'denied' }),
    );

    await getButton(page, 'Accept').tap();

    await expect(page.getByText('Location access is off')).toBeVisible();
    await expect(getButton(page, 'Record')).toBeDisabled();
  },
);

test('the permission banner opens the system settings', async ({ app, page }) => {
  await app.openApp({ access: { permission: 'denied' } });

  await getButton(page, 'Settings').tap();

  await expect
    .poll(() => app.evaluateInPreview(({ platform }) => platform.appState.getSettingsOpenCount()))
    .toBe(1);
});

test('the first recording starts after the battery warning although "Always" is refused', async ({
  app,
  page,
}) => {
  await app.openApp({ settings: { batteryWarningAccepted: false } });
  await app.evaluateInPreview(({ platform }) =>
    platform.location.setPromptAnswers({ background: 'denied' }),
  );

  await getButton(page, 'Record').tap();
  await page.getByText('Recording drains the battery').waitFor();
  await getButton(page, 'Start recording').tap();

  await expect(getButton(page, 'Stop')).toBeVisible();
});

test('Keep recording continues the flight', async ({ app, page }) => {
  await startRecording({ app, page });
  await app.advanceSimulation(60);

  await app.tapFlyControl('recording.stop');
  await getButton(page, 'Keep recording').tap();
  await app.advanceSimulation(120);
  await saveFlight({ app, page }, 'Seegrube');

  await expect(page.getByRole('group', { name: 'Airtime: 3 min' })).toBeVisible();
});

test('a flight that was killed in the air resumes as one flight', async ({ app, page }) => {
  await startRecording({ app, page });
  await app.advanceSimulation(120);

  await app.restartApp();
  await getButton(page, 'Resume').tap();
  await getButton(page, 'Stop').waitFor();
  await app.advanceSimulation(120);
  await saveFlight({ app, page }, 'Seegrube');

  await expect(page.getByRole('group', { name: 'Airtime: 4 min' })).toBeVisible();
});

test('a flight that was killed can be finished', async ({ app, page }) => {
  await startRecording({ app, page });
  await app.advanceSimulation(120);

  await app.restartApp();
  await getButton(page, 'Finish').tap();
  await getButton(page.getByRole('dialog'), 'Finish').tap();

  await expect(page.getByRole('group', { name: 'Airtime: 2 min' })).toBeVisible();
});

test('a takeoff resumes a flight that was killed in the air', async ({ app, page }) => {
  await app.openApp();
  await app.advanceSimulation(120);

  await app.restartApp();
  await app.advanceSimulation(120);
  await saveFlight({ app, page }, 'Seegrube');

  await expect(page.getByRole('group', { name: 'Airtime: 4 min' })).toBeVisible();
});

test('a full disk in flight shows its banner', async ({ app, page }) => {
  await startRecording({ app, page });

  await app.evaluateInPreview(({ platform }) => platform.disk.setFull(true));
  await app.advanceSimulation(5);

  await expect(page.getByRole('alert').getByText('Storage is full', { exact: true })).toBeVisible();
});

test('a failed start can be retried', async ({ app, page }) => {
  await app.openApp({ isFirstLaunch: true, conditions: { hasStartupFailure: true } });
  await app.setConditions({ hasStartupFailure: false });

  await getButton(page, 'Try again').tap();

  await expect(page.getByText('You fly at your own risk')).toBeVisible();
});
