export function createSoaringServices() {
  return {};
}
