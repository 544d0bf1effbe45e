import { AccessibilityInfo } from 'react-native';

/** Needs fake timers. Gives a way to wait a moment, and to hear what has been announced since the last time. */
export function listenToScreenReader(): () => string[] {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();
  return () => {
    jest.advanceTimersByTime(500);
    return announce.mock.calls.splice(0).map(([message]) => message);
  };
}
