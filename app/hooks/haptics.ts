import * as Haptics from 'expo-haptics';

import { useSettingsStore } from '@/stores/settings';

const hapticEffects = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Plays a haptic effect unless the setting turns them off. */
export function playHaptic(effect: keyof typeof hapticEffects): void {
  if (useSettingsStore.getState().isHapticsEnabled) void hapticEffects[effect]();
}
