import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// A device that cannot vibrate is no reason to fail what the writer did.
const ignore = () => {};

export function hapticTap(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(ignore);
}

export function hapticSuccess(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignore);
}

/** On Android `selectionAsync` runs the motor for 50 ms, so the steps of a drag would join into one buzz. */
export function hapticStep(): void {
  const tick =
    Platform.OS === 'ios' ? selectionAsync() : performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
  tick.catch(ignore);
}
