export function createFakeHaptics() {
  const playedKinds = [];
  return {
    /** `kind` is 'selection', 'impact', 'success' or 'warning'. */
    playFeedback(kind) {
      playedKinds.push(kind);
    },

    getPlayedKinds: () => playedKinds,
  };
}
