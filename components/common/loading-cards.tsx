import { Skeleton } from 'moti/skeleton';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { color, radius, space } from '@/constants/tokens';

import { column } from './page';

const SHIMMER = [color.border, color.well, color.border];
const HEIGHTS = [56, 120, 120];

export function LoadingCards() {
  const paddingTop = useSafeAreaInsets().top + space.lg;
  return (
    <View role="progressbar" aria-label="Loading" style={[column.centred, styles.cards, { paddingTop }]}>
      {HEIGHTS.map((height, index) => (
        <Skeleton
          key={index}
          colors={SHIMMER}
          backgroundColor={color.well}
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
