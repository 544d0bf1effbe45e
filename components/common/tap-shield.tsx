import type { ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { size } from '@/constants/tokens';
import { createBriefState } from '@/hooks/brief-state';

const DOUBLE_TAP_MS = 400;

const { useValue: useLastTap, change } = createBriefState<{ x: number; y: number } | null>(
  null,
  DOUBLE_TAP_MS,
);

/** Makes the spot that was pressed ignore a second tap, whatever is there by then. */
export function shieldTap(event: GestureResponderEvent | undefined): void {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A press from a keyboard or a screen reader has no spot.
  if (x && y) change(() => ({ x, y }));
}

/** Goes last in the app's root, and in each modal, since a modal is drawn above the root. */
export function TapShield() {
  const tap = useLastTap();
  return tap && <View collapsable={false} style={[styles.shield, { left: tap.x, top: tap.y }]} />;
}

/**
 * A stack's `screenLayout`. iOS draws a sheet above the app's root too, and measures a tap from the sheet's own
 * corner, so only a shield inside the sheet covers the spot.
 */
export function withTapShield({ children }: { children: ReactElement }) {
  return (
    <>
      {children}
      <TapShield />
    </>
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: size.target, height: size.target, margin: -size.target / 2 },
});
