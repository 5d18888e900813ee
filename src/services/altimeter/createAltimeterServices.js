export function createAltimeterServices() {
  return {};
}
