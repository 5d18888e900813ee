export function createRouteServices() {
  return {};
}
