import { createImportedFileRepository } from '../../database/importedFileRepository';
import { createFileExport } from './createFileExport';
import { createFileImport } from './createFileImport';
import { createImportDialogs } from './createImportDialogs';
import { createSharedDirectory } from './createSharedDirectory';

export function createFileServices(services) {
  const importedFileRepository = createImportedFileRepository(services);
  const sharedDirectory = createSharedDirectory({ ...services, importedFileRepository });
  const importDialogs = createImportDialogs(services);
  const dependencies = { ...services, importedFileRepository, sharedDirectory, importDialogs };
  // They start in this order, and the import's first scan needs the two before it.
  return {
    sharedDirectory,
    importDialogs,
    fileImport: createFileImport(dependencies),
    fileExport: createFileExport(dependencies),
  };
}
