import * as ExpoHaptics from 'expo-haptics';

import type { HapticIntent, Haptics } from '../types';

const { ImpactFeedbackStyle, NotificationFeedbackType } = ExpoHaptics;

const FEEDBACK_BY_INTENT: Record<HapticIntent, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  decision: () => ExpoHaptics.impactAsync(ImpactFeedbackStyle.Medium),
  success: () => ExpoHaptics.notificationAsync(NotificationFeedbackType.Success),
  warning: () => ExpoHaptics.notificationAsync(NotificationFeedbackType.Warning),
  error: () => ExpoHaptics.notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = { play: (intent) => void FEEDBACK_BY_INTENT[intent]() };
