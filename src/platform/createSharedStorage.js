import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

/** Storage that a computer can reach: Documents on iOS, a directory of the user's choice on Android. */
export function createSharedStorage({ documentDirectoryUri }) {
  return {
    fixedDirectoryUri: Platform.OS === 'ios' ? documentDirectoryUri : null,

    /** Resolves with `{ name, uri }`, or with null if the user cancels. The permission persists. */
    async pickDirectory() {
      try {
        const { name, uri } = await Directory.pickDirectoryAsync();
        // A directory at the top of a volume is named like "primary:Flights".
        return { name: name.replace(/^[\w-]+:(?=.)/, ''), uri };
      } catch (error) {
        if (error.code === 'ERR_PICKER_CANCELLED') {
          return null;
        }
        throw error;
      }
    },

    /** False once the directory is deleted, its card is removed or its permission is revoked. */
    isDirectoryAvailable: async (directoryUri) => new Directory(directoryUri).exists,

    /** The copy keeps its name. A picked directory has no paths, so there is no destination URI. */
    copyIntoDirectory: (fileUri, directoryUri) =>
      new File(fileUri).copy(new Directory(directoryUri)),
  };
}
