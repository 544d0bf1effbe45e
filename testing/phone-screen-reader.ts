import { AccessibilityInfo } from 'react-native';

/** Gives what has been announced from now on. */
export function listenToScreenReader(): () => string[] {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();
  return () => announce.mock.calls.map(([message]) => message);
}
