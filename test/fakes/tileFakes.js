export function createTileFakes() {
  return {};
}
