import { createStore } from 'zustand/vanilla';
import { ImportInterruption } from './ImportInterruption';

/**
 * What the import shows: its question, otherwise its progress, otherwise the results that the user has
 * not closed yet. `isHidden` keeps all of it off the instruments.
 */
export function createImportDialogs() {
  const store = createStore(() => ({
    question: null,
    progress: null,
    results: [],
    isHidden: false,
    isProgressHidden: false,
  }));

  const interruptQuestion = (reason) => store.getState().question?.onInterrupt(reason);

  return {
    store,
    interruptQuestion,
    showProgress: (progress) => store.setState({ progress }),
    hideProgress: () => store.setState({ isProgressHidden: true }),
    hideDialogs: () => store.setState({ isHidden: true }),
    revealDialogs: () => store.setState({ isHidden: false, isProgressHidden: false }),

    /** A report that the user has not closed yet is continued, not replaced. */
    showResults: (newResults) =>
      store.setState(({ results }) => ({
        results: [...results, ...newResults],
        progress: null,
        isProgressHidden: false,
      })),

    /** Also dismisses an open question, for which every later import would otherwise wait. */
    closeDialog() {
      interruptQuestion('dismissed');
      store.setState({ results: [] });
    },

    /** Resolves with the user's answer, or rejects with an ImportInterruption. */
    askQuestion: (question) =>
      new Promise((resolve, reject) => {
        function onAnswer(answer) {
          store.setState({ question: null });
          resolve(answer);
        }
        function onInterrupt(reason) {
          store.setState({ question: null });
          reject(new ImportInterruption(reason));
        }
        store.setState({ question: { ...question, onAnswer, onInterrupt } });
      }),
  };
}
