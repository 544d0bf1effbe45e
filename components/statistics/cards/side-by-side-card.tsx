import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { color, phaseLook, radius, space, typeScale } from '@/constants/tokens';
import { textWidth } from '@/domain/charts/labels';
import { NO_VALUE, formatDuration, formatNumber, formatSpeed } from '@/domain/format';
import { PHASES, PHASE_NAMES } from '@/domain/phases';
import { formatShortDuration } from '@/domain/statistics/format';
import { averageSecondsOf, secondsOf, shownSpeedOf, type Totals } from '@/domain/statistics/totals';
import { useTextScale } from '@/hooks/use-text-scale';

import { ChartCard, type PeriodCardProps } from './chart-card';

const MEASURES: Record<string, (totals: Totals) => string> = {
  Words: ({ words }) => formatNumber(words),
  Time: (totals) => formatShortDuration(secondsOf(totals)),
  Sessions: ({ sessions }) => formatNumber(sessions),
  Average: (totals) => {
    const seconds = averageSecondsOf(totals);
    return seconds === null ? NO_VALUE : formatDuration(seconds);
  },
  'Per hour': (totals) => formatSpeed(shownSpeedOf(totals)),
};

const NAME_COLUMN = 56;
const NARROWEST_COLUMN = 60;

export function SideBySideCard({ report, filter, scope, width }: PeriodCardProps) {
  const textScale = useTextScale();
  const rows = Object.entries(MEASURES).map(([name, read]) => ({
    name,
    cells: PHASES.map((phase) => ({ phase, text: read(report.totals[phase]) })),
  }));
  const cellWidths = rows.flatMap(({ cells }) =>
    cells.map(({ text }) => textWidth(text, typeScale.caption.fontSize)),
  );
  const cellsWidth = PHASES.length * Math.max(NARROWEST_COLUMN, ...cellWidths) * textScale;
  // Each name moves above its row if that makes the table fit. If nothing does, the table scrolls.
  const namesBeside = cellsWidth > width || cellsWidth + NAME_COLUMN * textScale <= width;
  const nameWidth = namesBeside ? NAME_COLUMN * textScale : 0;
  const tableWidth = Math.max(width, nameWidth + cellsWidth);
  const cellWidth = Math.floor((tableWidth - nameWidth) / PHASES.length);

  return (
    <ChartCard testID="card-side-by-side" title="Phases side by side" subtitle={scope}>
      <ScrollView horizontal scrollEnabled={tableWidth > width} tabIndex={tableWidth > width ? 0 : undefined}>
        <View style={{ width: tableWidth }}>
          {filter !== 'all' && (
            <View
              style={[
                styles.band,
                { left: nameWidth + PHASES.indexOf(filter) * cellWidth, width: cellWidth },
                { backgroundColor: phaseLook[filter].tint },
              ]}
            />
          )}
          <View role="table" aria-label={`Phases side by side, ${scope}`}>
            <View role="row" style={styles.row}>
              <View role="cell" style={{ width: nameWidth }} />
              {PHASES.map((phase) => (
                <AppText
                  key={phase}
                  role="columnheader"
                  variant="tag"
                  color={phaseLook[phase].text}
                  centred
                  style={{ width: cellWidth }}
                >
                  {PHASE_NAMES[phase]}
                </AppText>
              ))}
            </View>
            {rows.map(({ name, cells }) => (
              <View key={name} role="row" style={[styles.row, styles.ruled]}>
                <AppText
                  role="rowheader"
                  variant="caption"
                  color={color.secondaryOnGrey}
                  style={namesBeside ? { width: nameWidth } : styles.nameAbove}
                >
                  {name}
                </AppText>
                {cells.map(({ phase, text }) => (
                  <AppText
                    key={phase}
                    role="cell"
                    aria-label={`${PHASE_NAMES[phase]}: ${text}`}
                    variant="small"
                    centred
                    style={[styles.cell, { width: cellWidth }]}
                  >
                    {text}
                  </AppText>
                ))}
              </View>
            ))}
          </View>
        </View>
      </ScrollView>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.chip },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: space.sm },
  ruled: { borderTopWidth: 1, borderColor: color.greyFill },
  nameAbove: { ...typeScale.label, width: '100%', textAlign: 'center', color: color.secondaryOnGrey },
  cell: { fontSize: typeScale.caption.fontSize },
});
