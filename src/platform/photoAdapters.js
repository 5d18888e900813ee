export function createPhotoAdapters() {
  return {};
}
