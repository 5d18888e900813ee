import UPNG from 'upng-js';

/** Returns the `{ name, content }` of a picture in one color. */
export function createPhotoFile(name, [red, green, blue], width = 64, height = 48) {
  const pixels = Buffer.alloc(width * height * 4, Uint8Array.of(red, green, blue, 255));
  return {
    name,
    content: new Uint8Array(UPNG.encode([new Uint8Array(pixels).buffer], width, height, 0)),
  };
}

export function createBookmarkActions({ app, page, t }) {
  const getButton = (key, values) =>
    page.getByRole('button', { name: t(key, values), exact: true });
  const getRow = (name) => page.getByRole('button', { name });
  return {
    getButton,
    getRow,
    getField: (key) => page.getByRole('textbox', { name: t(key), exact: true }),

    /** Opens the list of sets, and then the rows with `names` one after the other. */
    async openBookmarks(...names) {
      await app.openTab('More');
      for (const name of [t('bookmarks.title'), ...names]) {
        await getRow(name).tap();
      }
    },
  };
}
