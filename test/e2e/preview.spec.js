import { expect, test } from './support/fixtures';

async function recordFlight(app, durationS) {
  await app.openApp();
  await app.evaluateInPreview(({ services }) => services.recorder.startRecording());
  await app.advanceSimulation(durationS);
}

function getRecorderState(app) {
  return app.evaluateInPreview(({ services }) => services.recorder.store.getState());
}

test('the simulated sensors reach the instruments', async ({ app }) => {
  await app.openApp();

  const truth = await app.advanceSimulation(120);

  const fix = await app.evaluateInPreview(
    ({ services }) => services.live.store.getState().flightState.fix,
  );
  expect(fix).toMatchObject({
    lat: expect.closeTo(truth.lat, 4),
    lon: expect.closeTo(truth.lon, 4),
  });
});

for (const action of ['restartApp', 'reloadPage']) {
  test(`the fake phone keeps its database after ${action}`, async ({ app }) => {
    await recordFlight(app, 60);
    const { id, pointCount } = (await getRecorderState(app)).flight;

    await app[action]();

    expect((await getRecorderState(app)).interruptedFlight).toMatchObject({ id, pointCount });
  });
}

test('the fake phone keeps its files after a reload', async ({ app }) => {
  await app.openApp();
  await app.evaluateInPreview(({ platform: { fileSystem } }) =>
    fileSystem.writeText(`${fileSystem.privateDirectoryUri}note`, 'kept'),
  );

  await app.reloadPage();

  const text = await app.evaluateInPreview(({ platform: { fileSystem } }) =>
    new TextDecoder().decode(fileSystem.getFileBytes(`${fileSystem.privateDirectoryUri}note`)),
  );
  expect(text).toBe('kept');
});
