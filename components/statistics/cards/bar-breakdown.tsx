import { StyleSheet } from 'react-native';

import { PhaseMark } from '@/components/charts/chart-key';
import { AppText } from '@/components/common/app-text';
import { Row } from '@/components/common/row';
import { color, space } from '@/constants/tokens';
import { PHASE_NAMES, type PhaseFilter } from '@/domain/phases';
import type { Project } from '@/domain/records';
import type { Bar, PeriodReport } from '@/domain/statistics/period-report';
import { phasesOf } from '@/domain/statistics/tally';

import { barReading } from './bar-reading';
import type { Measure } from './daily-columns';
import { RangeReadout } from './range-readout';
import { workDone } from './wording';

interface Props {
  bar: Bar;
  filter: PhaseFilter;
  measure: Measure;
  measures: PeriodReport['measures'];
  /** How the bar stands against the daily goal. */
  goal: string | undefined;
  project: Project | null;
}

/** The selected bar by phase, and the way to its sessions. */
export function BarBreakdown({ bar, filter, measure, measures, goal, project }: Props) {
  const phases = phasesOf(filter).filter((phase) => bar.totals[phase].sessions > 0);
  const summary = [phases.length !== 1 && workDone(bar.totals[filter]), goal].filter(Boolean).join(' · ');
  return (
    <RangeReadout range={bar.range} detail={summary} filter={filter} project={project}>
      {phases.map((phase) => (
        <Row key={phase} style={styles.line}>
          <PhaseMark phase={phase} />
          <AppText variant="caption" color={color.text}>
            {PHASE_NAMES[phase]}
          </AppText>
          <AppText variant="caption" color={color.text} style={styles.reading}>
            {barReading(bar.totals[phase], measure, phase, measures)}
          </AppText>
        </Row>
      ))}
    </RangeReadout>
  );
}

const styles = StyleSheet.create({
  line: { paddingBottom: space.xxs },
  reading: { flex: 1, textAlign: 'right' },
});
