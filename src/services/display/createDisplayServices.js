export function createDisplayServices() {
  return {};
}
