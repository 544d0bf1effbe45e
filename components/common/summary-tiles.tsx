import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/tokens';

import { AppText } from './app-text';
import { Card } from './card';

export interface SummaryTile {
  label: string;
  value: string;
  note?: string;
  testID: string;
}

/** A few headline figures in a row of tiles. */
export function SummaryTiles({ tiles }: { tiles: SummaryTile[] }) {
  return (
    <View style={styles.strip}>
      {tiles.map(({ label, value, note, testID }) => (
        <Card key={label} accessible style={styles.tile}>
          <AppText variant="largeNumber" testID={testID}>
            {value}
          </AppText>
          <AppText variant="label">{label}</AppText>
          {note !== undefined && (
            <AppText variant="tag" centred testID={`${testID}-note`}>
              {note}
            </AppText>
          )}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: space.xxs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.tile,
  },
});
