import fc from 'fast-check';
import { createTestServices, restartApp } from '../support/createTestServices';

// The share of an operation's writes that happen before the kill.
export const KILL_FRACTION = fc.noBias(fc.nat(9999)).map((value) => value / 10_000);

let previousPlatforms = [];

/** Runs the operation on one phone to its end, and on another until it is killed; restarts both. */
export async function runWithKill(
  { prepareServices = createTestServices, runOperation },
  killFraction,
) {
  previousPlatforms.forEach(({ sqlite }) => sqlite.closeDatabases());
  const completed = await prepareServices();
  const initialWriteCount = completed.platform.disk.getWriteCount();
  await runOperation(completed);
  await completed.backgroundTasks.waitUntilIdle();
  const writeCount = completed.platform.disk.getWriteCount() - initialWriteCount;

  const killed = await prepareServices();
  previousPlatforms = [completed.platform, killed.platform];
  const kill = killed.platform.disk.killAfterWrites(Math.floor(killFraction * writeCount));
  runOperation(killed);
  await kill;
  // The killed write never settles, so the tasks of this process cannot be awaited.
  await killed.platform.clock.advanceTimeAsync(0);

  const outcomes = { completed: await restartApp(completed), killed: await restartApp(killed) };
  await outcomes.completed.backgroundTasks.waitUntilIdle();
  await outcomes.killed.backgroundTasks.waitUntilIdle();
  return outcomes;
}
