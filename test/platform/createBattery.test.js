import batteryModule from 'expo-battery/build/ExpoBattery';
import { createBattery } from '../../src/platform/createBattery';

function mockBattery({ level = 0.5, state = 1 }) {
  batteryModule.getBatteryLevelAsync.mockResolvedValue(level);
  batteryModule.getBatteryStateAsync.mockResolvedValue(state);
}

test.each([
  [0.5699999928474426, 57],
  [0, 0],
  [-1, null],
])('converts the native level %d to the percentage %p', async (level, expected) => {
  mockBattery({ level });

  expect((await createBattery().getStatus()).levelPercent).toBe(expected);
});

test.each([
  ['unknown', 0, false],
  ['unplugged', 1, false],
  ['charging', 2, true],
  ['full', 3, true],
])('reports the %s state (%d) with isCharging %p', async (name, state, expected) => {
  mockBattery({ state });

  expect((await createBattery().getStatus()).isCharging).toBe(expected);
});
