export function createAirspaceServices() {
  return {};
}
