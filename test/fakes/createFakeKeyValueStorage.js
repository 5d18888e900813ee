export function createFakeKeyValueStorage({ disk, initialItems = {} }) {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, text) {
      await disk.beginWrite();
      items.set(key, text);
    },

    exportItems: () => Object.fromEntries(items),
  };
}
