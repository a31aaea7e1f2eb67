/**
 * Uses `View.performHapticFeedback`, which obeys the system's touch feedback setting and needs no
 * VIBRATE permission.
 */

import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

function playEffect(effect: AndroidHaptics): void {
  // An effect that the device lacks must not fail the action that it accompanies.
  performAndroidHapticsAsync(effect).catch(() => undefined);
}

export const haptics = {
  /** A mode, chip or switch changed, a hit was reached, or a swipe crossed its threshold. */
  playTick: () => playEffect(AndroidHaptics.Clock_Tick),
  /** A selection started. */
  playLongPress: () => playEffect(AndroidHaptics.Long_Press),
  /** An index job or a file operation completed. */
  playConfirm: () => playEffect(AndroidHaptics.Confirm),
  /** A query was invalid, or a job failed. */
  playReject: () => playEffect(AndroidHaptics.Reject),
};
