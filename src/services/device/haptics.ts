import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticEffect, Haptics } from '../haptics';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  // Every press plays this. On Android `selectionAsync` runs the vibrator, whatever the user's
  // touch feedback setting.
  selection: () =>
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
      : selectionAsync(),
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createDeviceHaptics(): Haptics {
  return { play: (effect) => void EFFECTS[effect]() };
}
