export function createFileAdapters() {
  return {};
}
