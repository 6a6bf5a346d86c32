import * as NativeHaptics from 'expo-haptics';
import type { HapticFeedback, Haptics } from './types';

const PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => NativeHaptics.selectionAsync(),
  impact: () => NativeHaptics.impactAsync(NativeHaptics.ImpactFeedbackStyle.Medium),
  success: () => NativeHaptics.notificationAsync(NativeHaptics.NotificationFeedbackType.Success),
};

export const haptics: Haptics = {
  playFeedback: (feedback) => void PLAYERS[feedback](),
};
