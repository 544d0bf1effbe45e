import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
  selectionAsync,
} from 'expo-haptics';

// A device that cannot vibrate is no reason to fail what the writer did.
const ignore = () => {};

export function hapticTap(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(ignore);
}

export function hapticSuccess(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignore);
}

export function hapticStep(): void {
  selectionAsync().catch(ignore);
}
