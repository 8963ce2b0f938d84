import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { Haptics } from '../types';

/** On Android, only `performAndroidHapticsAsync` works without the VIBRATE permission. */
function playHaptic(androidEffect: AndroidHaptics, playIosEffect: () => Promise<void>): void {
  const playback =
    Platform.OS === 'android' ? performAndroidHapticsAsync(androidEffect) : playIosEffect();
  // A missing vibration must not fail the action that it accompanies.
  playback.catch(() => undefined);
}

// These two Android effects exist on every API level; `Confirm` requires API 30.
export const haptics: Haptics = {
  playSelection: () => playHaptic(AndroidHaptics.Clock_Tick, selectionAsync),
  playConfirmation: () =>
    playHaptic(AndroidHaptics.Virtual_Key, () => impactAsync(ImpactFeedbackStyle.Light)),
};
