import { readFileSync } from 'node:fs';

export function readCaseText(fileName) {
  return new TextDecoder().decode(readFileSync(`test/fixtures/cases/${fileName}`));
}

/** Closes the import report, and returns its results. */
export function closeReport({ importDialogs }) {
  const results = importDialogs.store.getState().dialog?.results ?? [];
  importDialogs.closeDialog();
  return results;
}

/** Imports one file through the picker, and resolves with its first result. */
export async function importPickedFile(services, kind, content, name = 'file.dat') {
  services.platform.incomingFiles.setPickedFiles([{ name, content }]);
  await services.fileImport.pickAndImportFile(kind);
  return closeReport(services)[0];
}

/** Gives `answer` to the import's next question, and resolves with that question. */
export function answerNextQuestion({ importDialogs }, answer) {
  return new Promise((resolve) => {
    const unsubscribe = importDialogs.store.subscribe(({ dialog }) => {
      if (dialog?.onAnswer) {
        unsubscribe();
        dialog.onAnswer(answer);
        resolve(dialog);
      }
    });
  });
}

export async function listRouteNames({ routeRepository }) {
  return (await routeRepository.listRoutes()).map(({ name }) => name).sort();
}
