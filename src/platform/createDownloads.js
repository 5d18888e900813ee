import { File } from 'expo-file-system';
import { USER_AGENT } from './userAgent';

const HTTP_OK = 200;

// The status is only in the message: "status: 404" on Android and "status 404" on iOS.
const STATUS_PATTERN = /response has status:? (\d{3})/;

export function createDownloads(fileSystem) {
  return {
    /**
     * Resolves with `{ status }` when the host answers, and writes fileUri only for status 200.
     * Rejects on an abort or a transport or disk error, after which a partial file can remain.
     */
    async downloadFile({ url, fileUri, signal }) {
      const file = new File(fileUri);
      await fileSystem.createDirectory(file.parentDirectory.uri);
      try {
        const headers = { 'User-Agent': USER_AGENT };
        await File.downloadFileAsync(url, file, { headers, idempotent: true, signal });
        return { status: HTTP_OK };
      } catch (error) {
        const statusMatch = error.message.match(STATUS_PATTERN);
        if (statusMatch === null) {
          throw error;
        }
        return { status: Number(statusMatch[1]) };
      }
    },
  };
}
