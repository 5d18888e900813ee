import { readFileSync } from 'node:fs';

export function readCaseText(fileName) {
  return new TextDecoder().decode(readFileSync(`test/fixtures/cases/${fileName}`));
}

/** Closes the import report, and returns its results. */
export function closeReport({ importDialogs }) {
  const { results } = importDialogs.store.getState();
  importDialogs.closeDialog();
  return results;
}

/** Imports one file through the picker, and resolves with its first result. */
export async function importPickedFile(services, kind, content, name = 'file.dat') {
  services.platform.incomingFiles.setPickedFiles([{ name, content }]);
  await services.fileImport.pickAndImportFile(kind);
  return closeReport(services)[0];
}

/** Gives `answer` to the import's next question, or dismisses it with null, and resolves with that question. */
export function answerNextQuestion({ importDialogs }, answer) {
  return new Promise((resolve) => {
    const unsubscribe = importDialogs.store.subscribe(({ question }) => {
      if (question !== null) {
        unsubscribe();
        if (answer === null) {
          question.onInterrupt('dismissed');
        } else {
          question.onAnswer(answer);
        }
        resolve(question);
      }
    });
  });
}

export async function listRouteNames({ routeRepository }) {
  return (await routeRepository.listRoutes()).map(({ name }) => name).sort();
}
