import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { color, line, phaseLook, radius, space, typeScale } from '@/constants/tokens';
import { textWidth } from '@/domain/charts/labels';
import { NO_VALUE, formatDuration, formatNumber, capitalise } from '@/domain/format';
import { PHASES, PHASE_NAMES } from '@/domain/phases';
import { formatShortNumber } from '@/domain/statistics/format';
import { paceOf, type Measure as PaceKind } from '@/domain/statistics/measure';
import { averageSecondsOf, type Totals } from '@/domain/statistics/totals';
import { useTextScale } from '@/hooks/use-text-scale';

import { ChartCard, type PeriodCardProps } from './chart-card';
import { shortTimeOf } from './wording';

const SHORT_UNITS: Record<PaceKind, string> = {
  words: 'words/h',
  revised: 'revised/h',
  changed: 'changed/h',
  time: 'a session',
};

const lengthOf = (seconds: number | null) => (seconds === null ? NO_VALUE : formatDuration(seconds));

/** Each gives a cell's lines. */
const MEASURES: Record<string, (totals: Totals, kind: PaceKind, count: typeof formatNumber) => string[]> = {
  Words: ({ words }, _, count) => [count(words)],
  Time: (totals) => [shortTimeOf(totals)],
  Sessions: ({ sessions }) => [formatNumber(sessions)],
  Average: (totals) => [lengthOf(averageSecondsOf(totals))],
  Pace: (totals, kind, count) => {
    const pace = paceOf(kind, totals);
    if (pace === null) return [NO_VALUE];
    const size = kind === 'time' ? lengthOf(pace * 60) : count(Math.abs(pace));
    return [size, Math.round(pace) < 0 ? 'cut/h' : SHORT_UNITS[kind]];
  },
};

const NARROW_TABLE = 300;
const NAME_COLUMN = 56;
const NARROWEST_COLUMN = 60;

export function SideBySideCard({ report, filter, scope, width }: PeriodCardProps) {
  const textScale = useTextScale();
  const rows = Object.entries(MEASURES).map(([name, read]) => ({
    name,
    cells: PHASES.map((phase) => ({
      phase,
      lines: read(
        report.totals[phase],
        report.measures[phase],
        width < NARROW_TABLE ? formatShortNumber : formatNumber,
      ),
    })),
  }));
  const cellWidths = rows.flatMap(({ cells }) =>
    cells.map(({ lines: [text = ''] }) => textWidth(text, typeScale.caption.fontSize) + space.sm),
  );
  const cellsWidth = PHASES.length * Math.max(NARROWEST_COLUMN, ...cellWidths) * textScale;
  // Each name moves above its row if that makes the table fit. If nothing does, the table scrolls.
  const namesBeside = cellsWidth > width || cellsWidth + NAME_COLUMN * textScale <= width;
  const nameWidth = namesBeside ? NAME_COLUMN * textScale : 0;
  const tableWidth = Math.max(width, nameWidth + cellsWidth);
  const cellWidth = Math.floor((tableWidth - nameWidth) / PHASES.length);

  return (
    <ChartCard testID="card-side-by-side" title="Phases side by side" subtitle={capitalise(scope)}>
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
                {cells.map(({ phase, lines: [text, unit] }) => (
                  <AppText
                    key={phase}
                    role="cell"
                    aria-label={`${PHASE_NAMES[phase]}: ${text}${unit ? ` ${unit}` : ''}`}
                    variant="small"
                    centred
                    style={[styles.cell, { width: cellWidth }]}
                  >
                    {text}
                    {unit && <AppText variant="tag" color={color.secondaryOnGrey}>{`\n${unit}`}</AppText>}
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
  ruled: { borderTopWidth: line.thin, borderColor: color.greyFill },
  nameAbove: { ...typeScale.label, width: '100%', textAlign: 'center', color: color.secondaryOnGrey },
  cell: { fontSize: typeScale.caption.fontSize },
});
