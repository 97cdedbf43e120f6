import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type { HapticEffect, Haptics } from '../services/Haptics';

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  dragPickup: () => impactAsync(ImpactFeedbackStyle.Medium),
  tick: () => selectionAsync(),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const deviceHaptics: Haptics = {
  playEffect: (effect) => void EFFECT_PLAYERS[effect](),
};
