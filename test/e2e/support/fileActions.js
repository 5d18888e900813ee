import { readFile } from 'node:fs/promises';

/** Taps `button` and gives `files`, each `{ name, content }`, to the file dialog that it opens. */
export async function chooseFilesWith(button, files) {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.tap()]);
  await chooser.setFiles(
    files.map(({ name, content }) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

/** Taps `button` and resolves with the `{ name, content }` of the file that it shares. */
export async function downloadFileWith(button) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.tap()]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** Sends a text file from another app. It does not wait for the import, which can ask questions. */
export function openFromOtherApp(app, file) {
  return app.evaluateInPreview(({ platform }, openedFile) => {
    platform.incomingFiles.openFile(openedFile);
  }, file);
}
