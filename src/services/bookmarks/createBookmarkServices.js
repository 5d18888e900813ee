export function createBookmarkServices() {
  return {};
}
