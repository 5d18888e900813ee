export function createDisplayFakes() {
  return {};
}
