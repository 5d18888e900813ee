import { expect, test } from './support/fixtures';

/** Adds `errors`, such as `{ lat: 0.5 }`, to the fields of each following fix. */
function addFixErrors(app, errors) {
  return app.evaluateInPreview(({ platform: { location } }, fieldErrors) => {
    const { emitFixes } = location;
    const listEntries = (fix) =>
      Object.entries(fieldErrors).map(([field, error]) => [field, fix[field] + error]);
    location.emitFixes = (fixes) =>
      emitFixes(fixes.map((fix) => ({ ...fix, ...Object.fromEntries(listEntries(fix)) })));
  }, errors);
}

test('a first recording from takeoff, with faulty GPS', async ({ app, page, t, captureScreen }) => {
  async function captureNotice(name) {
    await expect(page.getByText(t(`recording.notices.${name}.title`))).toBeVisible();
    await captureScreen(`recording-${name}`);
  }
  await app.openApp({ settings: { batteryWarningAccepted: false } });
  while (
    !(await app.evaluateInPreview(({ services }) => services.recorder.store.getState().flight))
  ) {
    await app.advanceSimulation(10);
  }
  await captureNotice('batteryWarning');
  await page.getByRole('button', { name: t('common.ok'), exact: true }).tap();

  await addFixErrors(app, { gpsAltM: -800 });
  await app.advanceSimulation(6);
  await captureNotice('altitudeFault');

  await addFixErrors(app, { lat: 0.5 });
  await app.advanceSimulation(8);
  await captureNotice('positionFault');
});

test('a flight that was interrupted yesterday', async ({ app, page, t, captureScreen }) => {
  const getButton = (key) => page.getByRole('button', { name: t(key), exact: true });
  await app.openApp();
  await app.advanceSimulation(70);
  await app.restartApp();
  await app.evaluateInPreview(({ platform: { clock } }) => clock.setTime(clock.getTime() + 72e6));
  await app.advanceSimulation(2);
  await expect(getButton('recording.resume')).toBeHidden();
  await captureScreen('recording-expired');

  await getButton('recording.finish').tap();
  await captureScreen('recording-finish');
});
