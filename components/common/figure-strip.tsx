import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/tokens';

import { Copy } from './copy';
import { Panel } from './panel';

export interface Figure {
  label: string;
  value: string;
  testID: string;
}

/** A few headline figures in a row of tiles. */
export function FigureStrip({ figures }: { figures: Figure[] }) {
  return (
    <View style={styles.strip}>
      {figures.map(({ label, value, testID }) => (
        <Panel key={label} accessible style={styles.tile}>
          <Copy variant="figure" testID={testID}>
            {value}
          </Copy>
          <Copy variant="label">{label}</Copy>
        </Panel>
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
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.tile,
  },
});
