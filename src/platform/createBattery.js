import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';

const CHARGING_STATES = [BatteryState.CHARGING, BatteryState.FULL];

/** There is no listener, because Android sends a level event only at its low-battery threshold. */
export function createBattery() {
  return {
    /** Resolves with `{ levelPercent, isCharging }`. `levelPercent` is null if it is unknown. */
    async getStatus() {
      const [level, state] = await Promise.all([getBatteryLevelAsync(), getBatteryStateAsync()]);
      return {
        levelPercent: level < 0 ? null : Math.round(level * 100),
        isCharging: CHARGING_STATES.includes(state),
      };
    },
  };
}
