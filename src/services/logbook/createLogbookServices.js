export function createLogbookServices() {
  return {};
}
