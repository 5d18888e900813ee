import { createIncomingFiles } from './createIncomingFiles';
import { createSharedStorage } from './createSharedStorage';
import { createSharing } from './createSharing';

export function createFileAdapters({ fileSystem }) {
  return {
    incomingFiles: createIncomingFiles(fileSystem),
    sharedStorage: createSharedStorage(fileSystem),
    sharing: createSharing(),
  };
}
