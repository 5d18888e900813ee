import { runStepsInSlices } from '../../src/utils/runSteps';
import { createFakeClock } from '../fakes/createFakeClock';

function* createSteps(clock, stepCount) {
  for (let index = 0; index < stepCount; index += 1) {
    clock.advanceTime(4);
    yield;
  }
  return 'result';
}

test("resolves with the generator's result", async () => {
  const clock = createFakeClock();

  expect(await runStepsInSlices(createSteps(clock, 10), clock)).toBe('result');
});

test('yields to the event loop after every 8 ms of work', async () => {
  const clock = createFakeClock();
  const yieldTimes = [];
  clock.yieldToEventLoop = async () => yieldTimes.push(clock.getMonotonicTime());

  await runStepsInSlices(createSteps(clock, 6), clock);

  expect(yieldTimes).toEqual([8, 16, 24]);
});
