import * as Haptics from 'expo-haptics';

const FEEDBACK_PLAYERS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function createHaptics() {
  return {
    playFeedback(kind) {
      // Feedback always accompanies something on screen, so its failure needs no report.
      FEEDBACK_PLAYERS[kind]().catch(() => {});
    },
  };
}
