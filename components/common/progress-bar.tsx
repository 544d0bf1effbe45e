import { StyleSheet, View } from 'react-native';

import { color, radius, size } from '@/constants/tokens';

/** It is decoration: the figures beside it say the same. `percent` is 0 to 100. */
export function ProgressBar({ percent }: { percent: number }) {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%` }, percent === 100 && styles.reached]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: size.track,
    borderRadius: radius.round,
    backgroundColor: color.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: color.brand },
  reached: { backgroundColor: color.success },
});
