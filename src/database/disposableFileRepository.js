/** The files of `kind`, 'photo' or 'region', that the next launch may delete unless a row uses them. */
export function createDisposableFileRepository({ database }, kind) {
  async function listMarkedNames() {
    const rows = await database.selectRows('SELECT name FROM disposableFiles WHERE kind = ?', [
      kind,
    ]);
    return rows.map(({ name }) => name);
  }

  return {
    async selectUnmarkedNames(names) {
      const markedNames = new Set(await listMarkedNames());
      return names.filter((name) => !markedNames.has(name));
    },

    /** Must precede writing a file whose row does not exist yet. A deleted row marks its own. */
    markFiles: (names) =>
      database.runStatement(
        'INSERT OR IGNORE INTO disposableFiles SELECT ?, value FROM json_each(?)',
        [kind, JSON.stringify(names)],
      ),

    /** Awaits deleteUnusedFiles(names) for the marked files, and then removes their marks. */
    async purgeFiles(deleteUnusedFiles) {
      const names = await listMarkedNames();
      if (names.length > 0) {
        await deleteUnusedFiles(names);
        await database.runStatement(
          'DELETE FROM disposableFiles WHERE kind = ? AND name IN (SELECT value FROM json_each(?))',
          [kind, JSON.stringify(names)],
        );
      }
    },
  };
}
