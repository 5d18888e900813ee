export function createTileAdapters() {
  return {};
}
