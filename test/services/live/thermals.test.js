import { MILLIS_PER_DAY } from '../../../src/config/units';
import { selectDayTop } from '../../../src/domain/live/thermalStep';
import { CIRCLE, GLIDE, simulateManeuvers } from '../../simulator/simulateManeuvers';
import { restartApp } from '../../support/createTestServices';
import { emitFixesInRealTime } from '../../support/fixes';
import { startTestRecording } from '../../support/recording';

// From 1,900 m down to 1,850 m, then up to 1,970 m.
const CLIMB = [
  [GLIDE, 40],
  [CIRCLE, 60],
];
const EXIT = [GLIDE, 30];

async function recordManeuvers(maneuvers) {
  const services = await startTestRecording();
  await emitFixesInRealTime(services.platform, simulateManeuvers(maneuvers));
  return services;
}

function listDayThermals({ live }) {
  return live.store.getState().thermals.list;
}

test('lists a climb once the pilot has left it', async () => {
  const services = await recordManeuvers([...CLIMB, EXIT]);

  expect(listDayThermals(services)).toMatchObject([{ gainM: 120, averageClimbMs: 2 }]);
});

test('lists a climb with a pause once', async () => {
  const pause = [{ ...GLIDE, climbMs: 0.5 }, 40];

  const services = await recordManeuvers([...CLIMB, pause, [CIRCLE, 60], EXIT]);

  expect(listDayThermals(services)).toMatchObject([{ gainM: 260 }]);
});

test('counts the current climb as the highest of the day', async () => {
  const { live } = await recordManeuvers(CLIMB);

  expect(selectDayTop(live.store.getState())).toBe(1970);
});

test("keeps the day's thermals after a restart", async () => {
  const services = await restartApp(await recordManeuvers([...CLIMB, EXIT]));

  expect(listDayThermals(services)).toMatchObject([{ gainM: 120 }]);
});

test("forgets the day's thermals on the next day", async () => {
  const services = await recordManeuvers([...CLIMB, EXIT]);
  const [fix] = simulateManeuvers([EXIT]);

  services.live.addSample({
    type: 'fix',
    stream: 'task',
    t: fix.t + MILLIS_PER_DAY,
    fix: { ...fix, t: fix.t + MILLIS_PER_DAY },
  });

  expect(listDayThermals(services)).toEqual([]);
});

test.each([
  ['maps a stored thermal in view', [11, 47, 12, 48], 1],
  ['maps no thermal outside the view', [12, 47, 13, 48], 0],
])('%s', async (_behavior, bbox, expectedCount) => {
  const { thermals } = await recordManeuvers([...CLIMB, EXIT]);

  expect(await thermals.listSpots(bbox, null)).toHaveLength(expectedCount);
});
