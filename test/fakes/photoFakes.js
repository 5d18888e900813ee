export function createPhotoFakes() {
  return {};
}
