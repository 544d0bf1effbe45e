import { StyleSheet, View } from 'react-native';

import { PhaseMark } from '@/components/charts/chart-key';
import { PhaseRing } from '@/components/charts/phase-ring';
import { AppText } from '@/components/common/app-text';
import { Tappable } from '@/components/common/tappable';
import { color, phaseLook, radius, size, space, typeScale } from '@/constants/tokens';
import { fittedFontSize } from '@/domain/charts/labels';
import { HOLE_SHARE } from '@/domain/charts/ring';
import { capitalise, formatDuration, NO_VALUE } from '@/domain/format';
import { PHASES, PHASE_NAMES, type Phase, type PhaseFilter } from '@/domain/phases';
import { timeShareOf, wholePercents } from '@/domain/statistics/time-share';
import { secondsOf } from '@/domain/statistics/totals';
import { useTextScale } from '@/hooks/use-text-scale';

import { NO_TIME } from '../figures/figure';
import { formatShare } from '../figures/share-figures';
import { ChartCard, type PeriodCardProps } from './chart-card';
import { shortTimeOf } from './wording';

const LARGEST_RING = 176;
const SMALLEST_RING = 104;
const NARROWEST_LEGEND = 150;

interface Props extends PeriodCardProps {
  onFilter: (filter: PhaseFilter) => void;
}

export function TimeShareCard({ report, filter, scope, width, onFilter }: Props) {
  const secondsIn = (some: PhaseFilter) => secondsOf(report.totals[some]);
  const share = timeShareOf(secondsIn);
  const percents = share && wholePercents(share);
  const shareIn = (phase: Phase) =>
    percents && secondsIn(phase) > 0 ? formatShare(percents[phase], secondsIn(phase)) : NO_VALUE;
  const timeIn = (phase: Phase) =>
    secondsIn(phase) > 0
      ? formatDuration(secondsIn(phase))
      : report.totals[phase].sessions > 0
        ? NO_TIME
        : 'No sessions';
  const toggle = (phase: Phase) => onFilter(phase === filter ? 'all' : phase);

  const besideLegend = Math.min(width * 0.42, width - NARROWEST_LEGEND * useTextScale());
  const stacked = besideLegend < SMALLEST_RING;
  const diameter = Math.floor(stacked ? LARGEST_RING : Math.min(besideLegend, LARGEST_RING));
  const total = shortTimeOf(report.totals[filter]);
  const fontSize = fittedFontSize(total, diameter * HOLE_SHARE - space.md, typeScale.title.fontSize);
  const spoken = share
    ? PHASES.map((phase) => `${PHASE_NAMES[phase]} ${shareIn(phase)}`).join(', ')
    : NO_TIME;

  return (
    <ChartCard testID="card-time-share" title="Minutes per phase" subtitle={capitalise(scope)}>
      <View style={[styles.chart, !stacked && styles.beside]}>
        <PhaseRing
          diameter={diameter}
          sizeOf={secondsIn}
          standsOut={filter}
          summary={`Share of time, ${scope}: ${spoken}`}
          onPress={toggle}
        >
          <AppText variant="heading" color={color.textStrong} allowFontScaling={false} style={{ fontSize }}>
            {total}
          </AppText>
          <AppText variant="tag" maxFontSizeMultiplier={1.3}>
            {filter === 'all' ? 'in all' : PHASE_NAMES[filter]}
          </AppText>
        </PhaseRing>
        <View style={stacked ? styles.legendBelow : styles.legendBeside}>
          {PHASES.map((phase) => (
            <Tappable
              key={phase}
              repeatable
              aria-label={`${PHASE_NAMES[phase]}, ${timeIn(phase)}, ${shareIn(phase)}`}
              accessibilityHint={phase === filter ? 'Shows all phases' : 'Shows only this phase'}
              onPress={() => toggle(phase)}
              style={[styles.entry, phase === filter && { backgroundColor: phaseLook[phase].tint }]}
            >
              <PhaseMark phase={phase} />
              <View style={styles.names}>
                <AppText variant="small">{PHASE_NAMES[phase]}</AppText>
                <AppText variant="caption" color={color.secondaryOnGrey}>
                  {timeIn(phase)}
                </AppText>
              </View>
              <AppText variant="small" tabular>
                {shareIn(phase)}
              </AppText>
            </Tappable>
          ))}
        </View>
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'center', gap: space.md },
  beside: { flexDirection: 'row', justifyContent: 'space-around' },
  legendBeside: { flex: 1, maxWidth: size.narrow },
  legendBelow: { alignSelf: 'stretch' },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + space.xxs,
    paddingHorizontal: space.xs + space.xxs,
    borderRadius: radius.chip,
  },
  names: { flex: 1 },
});
