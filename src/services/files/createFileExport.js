import { EXPORT_FILE_TYPES } from '../../config/fileTypes';
import { MAX_ATTACHMENT_BYTES } from '../../config/limits';
import { assertFileSize } from '../../formats/sizeLimits';
import { sanitizeBaseName } from '../../utils/fileNames';
import { joinUri } from '../../utils/joinUri';
import { createProgressReporter } from './createProgressReporter';

const DEFAULT_BASE_NAME = 'Ridgewing';

export function createFileExport({ platform, messages, sharedDirectory }) {
  const { clock, fileSystem, sharing } = platform;
  const exportsDirectoryUri = joinUri(fileSystem.cacheDirectoryUri, 'exports/');

  /** Resolves with the URI of the file, which has its own directory because names can repeat. */
  async function writeTemporaryFile({ fileName, format, onProgress, signal, workDirectoryUri }) {
    const fileUri = joinUri(workDirectoryUri, fileName);
    await fileSystem.createDirectory(workDirectoryUri);
    function assertRunning() {
      if (signal?.aborted) {
        throw new Error(`The export of ${fileName} was aborted`);
      }
    }
    const reportProgress = createProgressReporter(clock, onProgress);
    await format.writeFile(fileUri, async (fraction) => {
      await reportProgress(fraction);
      if (format.isStreamed) {
        assertRunning();
      }
    });
    assertRunning();
    if (!format.isStreamed) {
      assertFileSize(format.extension, (await fileSystem.getFileInfo(fileUri)).size);
    }
    return fileUri;
  }

  async function canMailFile(uri) {
    const { size } = await fileSystem.getFileInfo(uri);
    return size <= MAX_ATTACHMENT_BYTES && sharing.isMailAvailable();
  }

  async function sendFile({ target, name, baseName, ...request }) {
    const { extension } = request.format;
    const uri = await writeTemporaryFile({ ...request, fileName: `${baseName}.${extension}` });
    // A line break in a subject could start another mail header.
    const title = name.replace(/\s+/g, ' ').trim();
    if (target === 'mail' && (await canMailFile(uri))) {
      return sharing.composeMail({ subject: title, attachmentUri: uri });
    }
    // The share sheet also lists mail apps other than the system's.
    await sharing.shareFile({ uri, title, ...EXPORT_FILE_TYPES[extension] });
    return 'unknown';
  }

  async function saveFile({ baseName, ...request }) {
    const directoryUri =
      (await sharedDirectory.findDirectoryUri()) ?? (await sharedDirectory.pickDirectory());
    if (directoryUri === null) {
      return 'cancelled';
    }
    const { extension } = request.format;
    const fileName = await sharedDirectory.findUnusedFileName(directoryUri, baseName, extension);
    await sharedDirectory.saveFile(
      await writeTemporaryFile({ ...request, fileName }),
      directoryUri,
    );
    await fileSystem.deleteEntry(request.workDirectoryUri);
    messages.showMessage('files.export.saved', { fileName });
    return directoryUri === fileSystem.documentDirectoryUri ? 'inAppDirectory' : 'delivered';
  }

  return {
    /** Another app can read a shared file at any later time, so it is kept until the next launch. */
    startService: () => fileSystem.deleteEntry(exportsDirectoryUri),

    /**
     * `target` is 'share', 'mail' or 'save', `name` is user text without an extension, and `format`
     * is `{ extension, writeFile(fileUri, reportProgress) }`. Resolves with false if the user
     * cancels the mail or the choice of a directory. Once `signal` is aborted, nothing is sent or
     * saved. A format with `isStreamed` has no size limit and its reportProgress then rejects.
     *
     * The optional `format.onExported(outcome)` receives 'delivered' if the file has left the app,
     * 'inAppDirectory' if it is saved where an uninstall deletes it, and otherwise 'unknown'.
     */
    async exportFile({ target, name, format, onProgress = () => {}, signal }) {
      const workDirectoryUri = joinUri(exportsDirectoryUri, `${platform.createUuid()}/`);
      const baseName = sanitizeBaseName(name) || DEFAULT_BASE_NAME;
      const request = { baseName, format, onProgress, signal, workDirectoryUri };
      try {
        const outcome = await (target === 'save'
          ? saveFile(request)
          : sendFile({ ...request, target, name }));
        if (outcome === 'cancelled') {
          return false;
        }
        await format.onExported?.(outcome);
        return true;
      } catch (error) {
        await fileSystem.deleteEntry(workDirectoryUri);
        throw error;
      }
    },
  };
}
