import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import { splitFileName } from '../utils/fileNames';
import { joinUri } from '../utils/joinUri';

// Linking also delivers the app's own schemes. Android's intent filter accepts only content URIs.
const FILE_URI_PREFIX = Platform.OS === 'ios' ? 'file://' : 'content://';

// iOS copies a file that cannot be opened in place, such as a mail attachment, to this directory.
const IOS_INBOX_NAME = 'Inbox/';

/** A file that cannot be read has no size. */
function readFileInfo(uri) {
  try {
    return new File(uri).info();
  } catch {
    return {};
  }
}

/**
 * The files that the user picks or opens from another app, as `{ name, uri, access, size? }`. The name
 * is null if the other app passes only an identifier. `access` is one of:
 * - 'temporary': a copy that belongs to the app, which must remove it.
 * - 'copyable': another app's file.
 * - 'scoped': opened in place on iOS, where it can only be read whole. plugins/withSecurityScopedFiles.js
 *   gives the app access to it.
 */
export function createIncomingFiles({ cacheDirectoryUri, documentDirectoryUri }) {
  let previousLaunchUri = null;

  function describeOpenedFile(uri) {
    const { name } = new File(uri);
    const { size } = readFileInfo(uri);
    if (Platform.OS === 'android') {
      // `name` is the last segment of the URI, which many providers fill with a number.
      const hasExtension = splitFileName(name).extension !== '';
      return { name: hasExtension ? name : null, uri, access: 'copyable', size };
    }
    // The container is reachable as both /var and /private/var.
    const isInInbox = uri
      .replace('///private/', '///')
      .startsWith(documentDirectoryUri + IOS_INBOX_NAME);
    return { name, uri, access: isInInbox ? 'temporary' : 'scoped', size };
  }

  return {
    pickerDirectoryUri: joinUri(cacheDirectoryUri, 'DocumentPicker/'),

    /** Resolves with no files if the user cancels. */
    async pickFiles() {
      // Android's picker would copy on the UI thread, which a large map blocks for many seconds.
      const isCopied = Platform.OS === 'ios';
      const { assets } = await getDocumentAsync({
        // iOS would grey out every file whose type it does not know.
        type: '*/*',
        multiple: true,
        copyToCacheDirectory: isCopied,
      });
      const access = isCopied ? 'temporary' : 'copyable';
      return (assets ?? []).map(({ name, uri, size }) => ({ name, uri, access, size }));
    },

    /**
     * Resolves once with the file that launched the app, and otherwise with null. Android can launch
     * a new activity in a running process, without an event. It also repeats the launch file whenever
     * it restores a killed app, so there the file has a `fingerprint`.
     */
    async consumeLaunchFile() {
      const uri = await Linking.getInitialURL();
      if (uri === previousLaunchUri || !uri?.startsWith(FILE_URI_PREFIX)) {
        return null;
      }
      previousLaunchUri = uri;
      const file = describeOpenedFile(uri);
      if (Platform.OS === 'ios') {
        return file;
      }
      const { exists, modificationTime } = readFileInfo(uri);
      // The permission to read a repeated launch file can have expired.
      return exists
        ? { ...file, fingerprint: JSON.stringify([uri, file.size, modificationTime]) }
        : null;
    },

    /** Calls `listener(file)` for each file that is opened while the app runs. */
    addListener(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        if (url.startsWith(FILE_URI_PREFIX)) {
          listener(describeOpenedFile(url));
        }
      });
      return () => subscription.remove();
    },
  };
}
