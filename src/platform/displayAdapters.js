export function createDisplayAdapters() {
  return {};
}
