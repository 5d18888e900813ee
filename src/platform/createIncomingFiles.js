import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import { joinUri } from '../utils/joinUri';

// Linking also delivers the app's own schemes. Android's intent filter accepts only content URIs.
const FILE_URI_PREFIX = Platform.OS === 'ios' ? 'file://' : 'content://';

// iOS copies a file that cannot be opened in place, such as a mail attachment, to this directory.
const IOS_INBOX_NAME = 'Inbox/';

/**
 * The files that the user picks or opens from another app, as `{ name, uri, access }`:
 * - 'temporary': a copy that belongs to the app, which must remove it.
 * - 'copyable': another app's file.
 * - 'scoped': opened in place on iOS, where it can only be read whole. It also has a `size`.
 */
export function createIncomingFiles({ cacheDirectoryUri, documentDirectoryUri }) {
  function describeOpenedFile(uri) {
    if (!uri?.startsWith(FILE_URI_PREFIX)) {
      return null;
    }
    const file = new File(uri);
    if (Platform.OS === 'android') {
      return { name: file.name, uri, access: 'copyable' };
    }
    // The container is reachable as both /var and /private/var.
    if (uri.replace('///private/', '///').startsWith(documentDirectoryUri + IOS_INBOX_NAME)) {
      return { name: file.name, uri, access: 'temporary' };
    }
    return { name: file.name, uri, access: 'scoped', size: readScopedSize(file) };
  }

  return {
    pickerDirectoryUri: joinUri(cacheDirectoryUri, 'DocumentPicker/'),

    /** Resolves with no files if the user cancels. */
    async pickFiles() {
      // iOS would grey out every file whose type it does not know.
      const { assets } = await getDocumentAsync({ type: '*/*', multiple: true });
      return (assets ?? []).map(({ name, uri }) => ({ name, uri, access: 'temporary' }));
    },

    /** Resolves with the file that launched the app, or null. */
    getLaunchFile: async () => describeOpenedFile(await Linking.getInitialURL()),

    /** Calls `listener(file)` for each file that is opened while the app runs. */
    addListener(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        const file = describeOpenedFile(url);
        if (file !== null) {
          listener(file);
        }
      });
      return () => subscription.remove();
    },
  };
}

/** `info` opens the security scope, unlike `size`. If that fails, so does the read, which reports it. */
function readScopedSize(file) {
  try {
    return file.info().size ?? null;
  } catch {
    return null;
  }
}
