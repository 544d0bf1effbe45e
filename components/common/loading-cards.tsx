import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { color, opacity, radius, size, space } from '@/constants/tokens';

import { column } from './page';

/** Most reads end sooner than this, and a skeleton that only flashes looks like a fault. */
const GRACE_MS = 200;

const PULSE = {
  animationName: { to: { opacity: opacity.disabled } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function LoadingCards() {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const grace = setTimeout(() => setSlow(true), GRACE_MS);
    return () => clearTimeout(grace);
  }, []);
  const paddingTop = useSafeAreaInsets().top + space.lg;
  const still = useReducedMotion();
  if (!slow) return null;
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[column.centred, styles.cards, { paddingTop }, !still && PULSE]}
    >
      <View style={[styles.card, styles.short]} />
      <View style={styles.card} />
      <View style={styles.card} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
  card: { height: 2 * size.badge, borderRadius: radius.card, backgroundColor: color.border },
  short: { height: size.badge },
});
