export function createLayoutServices() {
  return {};
}
