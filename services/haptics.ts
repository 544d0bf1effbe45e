import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
  selectionAsync,
} from 'expo-haptics';

// A device that cannot vibrate is no reason to fail what the writer did.
const ignore = () => {};

export function feelTap(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(ignore);
}

export function feelSuccess(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignore);
}

export function feelStep(): void {
  selectionAsync().catch(ignore);
}
