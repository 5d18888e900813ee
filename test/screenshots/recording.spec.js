import { expect, test } from './support/fixtures';
import { fastForward } from './support/flightActions';

const LOCATION_PROBLEMS = {
  approximate: { isPrecise: false },
  noGps: { hasGps: false },
  servicesOff: { areServicesEnabled: false },
};

test('the first recording, up to its landing', async ({ app, page, t, captureScreen }) => {
  const getButton = (key) => page.getByRole('button', { name: t(key), exact: true });
  await app.openApp({ settings: { batteryWarningAccepted: false } });
  await app.advanceSimulation(2);

  await getButton('recording.record').tap();
  await captureScreen('recording-battery');

  await getButton('recording.startRecording').tap();
  await fastForward(app, 120);
  await app.tapFlyControl('recording.stop');
  await captureScreen('recording-stop');

  await getButton('recording.keepRecording').tap();
  await app.evaluateInPreview(({ simulation }) => simulation.startLanding());
  await fastForward(app, 900);
  await expect(page.getByText(t('recording.notices.landing.title'))).toBeVisible();
  await captureScreen('recording-landing');
});

test('location problems', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ scenario: 'standing' });
  await app.advanceSimulation(2);

  for (const [name, access] of Object.entries(LOCATION_PROBLEMS)) {
    await app.evaluateInPreview(
      ({ platform }, changes) => platform.location.setAccess(changes),
      access,
    );
    await app.advanceSimulation(15);
    await expect(page.getByText(t(`recording.notices.${name}.title`))).toBeVisible();
    await captureScreen(`recording-${name}`);
  }
});
