export function createMapServices() {
  return {};
}
