import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/tokens';
import type { PhaseFilter } from '@/domain/phases';
import { useTextScale } from '@/hooks/use-text-scale';

import { Explanation, useOpenFigure } from './explanation';
import { FigureTile } from './figure-tile';
import type { HeadlineFigure } from './figures/headline-figures';

interface Props {
  figures: Record<string, HeadlineFigure>;
  filter: PhaseFilter;
  width: number;
}

const NARROWEST_TILE = 130;

/** As many columns as fit, less any that would only leave the last row short. */
function rowsOf<T>(items: T[], mostColumns: number): T[][] {
  const rowCount = Math.ceil(items.length / mostColumns);
  const columns = Math.ceil(items.length / rowCount);
  return Array.from({ length: rowCount }, (_, row) => items.slice(row * columns, (row + 1) * columns));
}

/** Tiles that each open an explanation under their row. */
export function FigureGrid({ figures, filter, width }: Props) {
  const [openKey, toggle] = useOpenFigure();
  const textScale = useTextScale();
  const mostColumns = Math.max(1, Math.floor((width + space.md) / (NARROWEST_TILE * textScale + space.md)));

  return rowsOf(Object.entries(figures), mostColumns).map((row, rowIndex) => {
    const room = (width - (row.length - 1) * space.md) / row.length / textScale;
    const opened = row.find(([key]) => key === openKey)?.[1];
    return (
      <View key={rowIndex}>
        <View testID="tile-row" style={styles.row}>
          {row.map(([key, figure], column) => (
            <FigureTile
              key={column}
              {...figure}
              figureKey={key}
              filter={filter}
              room={room}
              open={key === openKey}
              onToggle={toggle}
            />
          ))}
        </View>
        {opened && <Explanation text={opened.explanation} filter={filter} />}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
});
