import { calculateDistance } from '../../../src/domain/geo/sphere';
import { findLaunch } from '../../../src/domain/live/findLaunch';
import { GLIDE, simulateManeuvers, STAND } from '../../simulator/simulateManeuvers';
import { restartApp } from '../../support/createTestServices';
import { emitFixesInRealTime, LAUNCH_POSITION } from '../../support/fixes';
import { startTestRecording } from '../../support/recording';

const RESUMED_FIX_COUNT = 40;

async function findLaunchAfterKill(maneuvers) {
  const fixes = simulateManeuvers(maneuvers);
  const killedServices = await startTestRecording();
  await emitFixesInRealTime(killedServices.platform, fixes.slice(0, -RESUMED_FIX_COUNT));
  await killedServices.backgroundTasks.waitUntilIdle();
  const { platform, live, recorder, backgroundTasks } = await restartApp(killedServices);
  await recorder.startRecording();
  await backgroundTasks.waitUntilIdle();
  await emitFixesInRealTime(platform, fixes.slice(-RESUMED_FIX_COUNT));
  return findLaunch(live.store.getState());
}

test("today's launch is known after a kill in the air", async () => {
  const launch = await findLaunchAfterKill([
    [STAND, 30],
    [GLIDE, 160],
  ]);

  expect(calculateDistance(launch, LAUNCH_POSITION)).toBeLessThan(100);
});

test('a recording that began in the air has no launch', async () => {
  expect(await findLaunchAfterKill([[GLIDE, 160]])).toBeNull();
});
