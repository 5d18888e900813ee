import { describeRace } from '../../../src/components/meters/describeRace';
import { getFormatter } from '../../../src/i18n/formatter';
import { getTranslator } from '../../../src/i18n/translator';
import { TEST_START_TIME } from '../../fakes/createFakeClock';
import { createFix } from '../../support/fixes';
import { createLiveContext, listLiveStates, listPointSamples } from '../../support/liveState';
import { createStraightTask, flyCorners } from '../../support/tasks';

const START_S = (TEST_START_TIME / 1000) % 86_400;
const LANGUAGE = { formatter: getFormatter('en', 'metric'), t: getTranslator('en') };

/** Describes the race after a recorded flight from the launch to northM, at 10 m/s. */
function describeFlight(task, northM) {
  const activeRoute = { ...createStraightTask(task), id: 'task', race: null };
  const samples = flyCorners(TEST_START_TIME, [[5], [northM + 5]])
    .map((position) => createFix({ ...position, gpsAltM: 3000 }))
    .flatMap(listPointSamples);
  const context = createLiveContext({ recorder: { flight: { startedAt: TEST_START_TIME } } });
  const states = listLiveStates(
    [{ type: 'route', t: TEST_START_TIME, activeRoute }, ...samples],
    context,
  );
  const state = states.at(-1);
  return describeRace({ ...state, phase: { ...state.phase, isInFlight: true } }, LANGUAGE);
}

test('counts down to the gate', () => {
  expect(describeFlight({ gateTimesS: [START_S + 402] }, 600)).toMatchObject({
    title: 'Start opens in',
    main: { value: '5:42' },
  });
});

test('says when to leave: the countdown less a glide of 395 m', () => {
  const { side } = describeFlight({ gateTimesS: [START_S + 402] }, 600);

  expect(side).toMatchObject({ label: 'Leave in', value: expect.stringMatching(/^5:0\d$/) });
});

test('says that the pilot is late for the gate', () => {
  expect(describeFlight({ gateTimesS: [START_S + 65] }, 600).side.label).toBe('Late by');
});

test('names the side of the start cylinder', () => {
  expect(describeFlight({ gateTimesS: [START_S + 900] }, 1200).footer).toMatch(/^You are outside/);
});

test('shows the distances to ESS and goal after the start', () => {
  const { main, side } = describeFlight({ gateTimesS: [START_S] }, 2000);

  expect([main, side]).toMatchObject([
    { label: 'ESS', detail: '6.0\u00A0km' },
    { label: 'Goal', detail: '7.6\u00A0km' },
  ]);
});

test('says that the task has closed', () => {
  expect(describeFlight({ deadlineS: START_S + 30 }, 600).main.value).toBe('Task closed');
});
