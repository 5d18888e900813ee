export function createBluetoothFakes() {
  return {};
}
