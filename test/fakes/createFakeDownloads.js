/** Downloads from the fake tile host. As on Android, a broken transfer leaves a partial file. */
export function createFakeDownloads({ fileSystem, tileHost }) {
  const requestedUrls = [];
  const processIdsBySignal = new WeakMap();
  let processId = 0;

  /** Never settles for a download of an ended process, which must not go on writing. */
  async function haltIfKilled(signal) {
    if (processIdsBySignal.get(signal) !== processId) {
      await new Promise(() => {});
    }
  }

  return {
    async downloadFile({ url, fileUri, signal }) {
      signal.throwIfAborted();
      processIdsBySignal.set(signal, processIdsBySignal.get(signal) ?? processId);
      requestedUrls.push(url);
      const { status, bytes, isReset } = await tileHost
        .requestTile(url, signal)
        .finally(() => haltIfKilled(signal));
      if (status === 200) {
        await fileSystem.writeBytes(fileUri, bytes);
      }
      signal.throwIfAborted();
      if (isReset) {
        throw new Error('java.net.SocketException: Connection reset');
      }
      return { status };
    },

    /** Returns the URLs requested since the previous call. */
    takeRequestedUrls: () => requestedUrls.splice(0),
    endProcess() {
      processId += 1;
    },
  };
}
