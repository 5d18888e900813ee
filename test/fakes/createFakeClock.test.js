import { createTestPlatform } from '../support/createTestServices';
import { createFix } from '../support/fixes';

async function passTimeInBackground() {
  const platform = await createTestPlatform();
  const callback = jest.fn();
  platform.location.defineTask(async () => {});
  await platform.location.startTask({});
  platform.clock.startInterval(callback, 1000);
  await platform.appState.setActive(false);
  platform.clock.advanceTime(10_000);
  return { ...platform, callback };
}

test('no timer runs in the background', async () => {
  const { callback } = await passTimeInBackground();

  expect(callback).not.toHaveBeenCalled();
});

test('an overdue timer runs once on return to the foreground', async () => {
  const { appState, callback } = await passTimeInBackground();

  await appState.setActive(true);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('an overdue timer runs once during a callback of the location task', async () => {
  const { location, callback } = await passTimeInBackground();

  await location.emitFix(createFix());

  expect(callback).toHaveBeenCalledTimes(1);
});
