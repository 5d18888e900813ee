export function createFakeBattery() {
  let status = { levelPercent: 80, isCharging: false };
  return {
    getStatus: async () => status,

    setStatus(changes) {
      status = { ...status, ...changes };
    },
  };
}
