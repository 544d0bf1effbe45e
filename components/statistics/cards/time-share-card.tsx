import { StyleSheet, View } from 'react-native';

import { PhaseMark } from '@/components/charts/chart-key';
import { PhaseRing } from '@/components/charts/phase-ring';
import { AppText } from '@/components/common/app-text';
import { Tappable } from '@/components/common/tappable';
import { color, phaseLook, radius, space, typeScale } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { fittedFontSize } from '@/domain/charts/labels';
import { HOLE_SHARE } from '@/domain/charts/ring';
import { capitalise } from '@/domain/format';
import { PHASE_NAMES, type Phase, type PhaseFilter } from '@/domain/phases';
import { formatShortDuration } from '@/domain/statistics/format';
import type { Tally } from '@/domain/statistics/tally';
import { secondsOf } from '@/domain/statistics/totals';

import { ChartCard, type PeriodCardProps } from './chart-card';
import { phaseRowsOf } from './phase-rows';

const RING = 148;
const NARROWEST_BESIDE_RING = 500;

interface Props extends PeriodCardProps {
  /** Of the whole history. */
  tally: Tally;
  onFilter: (filter: PhaseFilter) => void;
}

/** How the time divides, and each phase's work in its own measure. */
export function TimeShareCard({ report, tally, filter, scope, width, onFilter }: Props) {
  const rows = phaseRowsOf(report, tally, useCalendar());
  const secondsIn = (some: PhaseFilter) => secondsOf(report.totals[some]);
  const toggle = (phase: Phase) => onFilter(phase === filter ? 'all' : phase);
  const total = formatShortDuration(secondsIn(filter));
  const fontSize = fittedFontSize(total, RING * HOLE_SHARE - space.md, typeScale.title.fontSize);
  const isWide = width >= NARROWEST_BESIDE_RING;

  return (
    <ChartCard testID="card-time-share" title="Minutes per phase" subtitle={capitalise(scope)}>
      <View style={[styles.chart, isWide && styles.beside]}>
        {secondsIn('all') > 0 && (
          <PhaseRing
            diameter={RING}
            sizeOf={secondsIn}
            standsOut={filter}
            summary={`Share of time, ${scope}: ${rows.map(({ phase, time }) => `${PHASE_NAMES[phase]} ${time}`).join(', ')}`}
            onPress={toggle}
          >
            <AppText variant="heading" color={color.textStrong} allowFontScaling={false} style={{ fontSize }}>
              {total}
            </AppText>
            <AppText variant="tag" maxFontSizeMultiplier={1.3}>
              {filter === 'all' ? 'in all' : PHASE_NAMES[filter]}
            </AppText>
          </PhaseRing>
        )}
        <View style={isWide ? styles.rowsBeside : styles.rowsBelow}>
          {rows.map(({ phase, time, work, habit }) => (
            <Tappable
              key={phase}
              testID={`phase-row-${phase}`}
              repeatable
              aria-label={[PHASE_NAMES[phase], time, work, habit].filter(Boolean).join(', ')}
              accessibilityHint={phase === filter ? 'Shows all phases' : 'Shows only this phase'}
              onPress={() => toggle(phase)}
              style={[styles.row, phase === filter && { backgroundColor: phaseLook[phase].tint }]}
            >
              <PhaseMark phase={phase} />
              <AppText variant="small" style={styles.name}>
                {PHASE_NAMES[phase]}
              </AppText>
              <AppText variant="small" tabular>
                {time}
              </AppText>
              <AppText variant="caption" color={color.secondaryOnGrey} style={styles.detail}>
                {[work, habit].filter(Boolean).join('\n')}
              </AppText>
            </Tappable>
          ))}
        </View>
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'center', gap: space.sm },
  beside: { flexDirection: 'row', gap: space.xxl, paddingLeft: space.xl },
  rowsBeside: { flex: 1 },
  rowsBelow: { alignSelf: 'stretch', marginHorizontal: -space.sm, marginBottom: -space.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs + space.xxs,
    padding: space.sm,
    borderRadius: radius.field,
  },
  name: { flexGrow: 1 },
  detail: { width: '100%', paddingLeft: space.lg + space.xs },
});
