export function createBluetoothAdapters() {
  return {};
}
