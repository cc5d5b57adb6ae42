import * as ExpoHaptics from 'expo-haptics';
import type { HapticFeedback, Haptics } from '../system';

const FEEDBACK_CALLS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

export const deviceHaptics: Haptics = {
  playFeedback: (feedback) => {
    FEEDBACK_CALLS[feedback]().catch(console.warn);
  },
};
