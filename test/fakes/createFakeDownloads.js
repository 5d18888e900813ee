/** Downloads from the fake tile host. As on Android, a broken transfer leaves a partial file. */
export function createFakeDownloads({ fileSystem, tileHost }) {
  const requestedUrls = [];

  return {
    async downloadFile({ url, fileUri, signal }) {
      signal.throwIfAborted();
      requestedUrls.push(url);
      const { status, bytes, isReset } = await tileHost.requestTile(url, signal);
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
  };
}
