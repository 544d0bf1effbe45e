import { Skeleton } from 'moti/skeleton';
import { useEffect, useState } from 'react';
import { LogBox, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { color, radius, space } from '@/constants/tokens';

import { column } from './page';

// moti touches this on import, and the warning would cover the tab bar in development.
LogBox.ignoreLogs(['SafeAreaView has been deprecated']);

const SHIMMER = [color.border, color.greyFill, color.border];
const HEIGHTS = [56, 120, 120];

/** Most reads end sooner than this, and a skeleton that only flashes looks like a fault. */
const GRACE_MS = 200;

export function LoadingCards() {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const grace = setTimeout(() => setSlow(true), GRACE_MS);
    return () => clearTimeout(grace);
  }, []);
  const paddingTop = useSafeAreaInsets().top + space.lg;
  if (!slow) return null;
  return (
    <View role="progressbar" aria-label="Loading" style={[column.centred, styles.cards, { paddingTop }]}>
      {HEIGHTS.map((height, index) => (
        <Skeleton
          key={index}
          colors={SHIMMER}
          backgroundColor={color.greyFill}
          width="100%"
          height={height}
          radius={radius.card}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
});
