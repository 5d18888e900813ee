import { joinUri } from '../../src/utils/joinUri';
import { chooseFiles } from '../chooseFiles';

function downloadFile({ fileName, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: 'application/octet-stream' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

export default {
  /** The picker is the browser's file dialog, and a shared or mailed file is downloaded. */
  extendPlatform({ incomingFiles, sharing }) {
    const { pickFiles } = incomingFiles;
    incomingFiles.pickFiles = async () => {
      const presetFiles = await pickFiles();
      if (presetFiles.length > 0) {
        return presetFiles;
      }
      incomingFiles.setPickedFiles(await chooseFiles());
      return pickFiles();
    };

    for (const methodName of ['shareFile', 'composeMail']) {
      const sendFile = sharing[methodName];
      sharing[methodName] = async (request) => {
        const result = await sendFile(request);
        downloadFile(sharing.listSentItems().at(-1));
        return result;
      };
    }
  },

  controls: [
    {
      label: 'Open a file from another app',
      async runAction({ platform }) {
        (await chooseFiles()).forEach(platform.incomingFiles.openFile);
      },
    },
    {
      label: 'Copy files into the shared directory',
      async runAction({ platform: { fileSystem, appState } }) {
        for (const { name, content } of await chooseFiles()) {
          fileSystem.putFile(joinUri(fileSystem.documentDirectoryUri, name), content);
        }
        // The app scans the directory when it returns to the foreground.
        await appState.setActive(false);
        appState.setActive(true);
      },
    },
    {
      label: 'Restart with another database file',
      async runAction({ platform, killApp, restartApp }) {
        const [file] = await chooseFiles();
        if (file) {
          await killApp();
          platform.sqlite.loadBytes(new Uint8Array(file.content));
          await restartApp({ keepsTask: false });
        }
      },
    },
    {
      label: 'Download the shared directory',
      async runAction({ platform: { fileSystem } }) {
        const entries = await fileSystem.listDirectory(fileSystem.documentDirectoryUri);
        for (const { name, uri } of entries.filter((entry) => !entry.isDirectory)) {
          downloadFile({ fileName: name, bytes: fileSystem.getFileBytes(uri) });
        }
      },
    },
  ],
};
