import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { PhaseMark } from '@/components/charts/chart-key';
import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { Tappable } from '@/components/common/tappable';
import { color, size, space } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { isoOfDay } from '@/domain/calendar';
import { formatCount, formatDuration } from '@/domain/format';
import { PHASE_NAMES, type PhaseFilter } from '@/domain/phases';
import type { Project } from '@/domain/records';
import { formatRange } from '@/domain/statistics/format';
import type { Bar } from '@/domain/statistics/period-report';
import { activeDaysOf, phasesOf, tallyOf } from '@/domain/statistics/tally';
import { secondsOf, shownSpeedOf, totalsWithin, type Totals } from '@/domain/statistics/totals';
import { useProjects, useSessionLog } from '@/hooks/records';
import { phaseParam } from '@/hooks/use-project-route';
import { useTextScale } from '@/hooks/use-text-scale';

import { readout } from './chart-card';
import type { Measure } from './daily-columns';
import { wordsAndTime } from './wording';

const NARROWEST_DATES = 110;

export function barReading(totals: Totals, measure: Measure): string {
  const speed = measure === 'speed' ? shownSpeedOf(totals) : null;
  if (speed === null) return wordsAndTime(totals);
  return `${formatCount(speed, 'word')} an hour · ${formatDuration(secondsOf(totals))}`;
}

interface Props {
  bar: Bar;
  filter: PhaseFilter;
  measure: Measure;
  project: Project | null;
}

/** The selected bar by phase, and the way to its sessions: with all projects shown, one way for each. */
export function BarBreakdown({ bar, filter, measure, project }: Props) {
  const { today } = useCalendar();
  const projects = useProjects();
  const flexBasis = NARROWEST_DATES * useTextScale();
  const phases = phasesOf(filter).filter((phase) => bar.totals[phase].sessions > 0);
  return (
    <View testID="readout" style={[readout.box, styles.box]}>
      <Row wrap style={styles.heading}>
        <View style={[styles.dates, { flexBasis }]}>
          <AppText variant="small">{formatRange(bar.range, today)}</AppText>
          {phases.length !== 1 && (
            <AppText variant="caption">{barReading(bar.totals[filter], measure)}</AppText>
          )}
        </View>
        {project && <SessionsLink project={project} bar={bar} filter={filter} />}
      </Row>
      {phases.map((phase) => (
        <Row key={phase} wrap>
          <PhaseMark phase={phase} />
          <AppText variant="caption" color={color.text} style={styles.phase}>
            {PHASE_NAMES[phase]}
          </AppText>
          <AppText variant="caption" color={color.text} style={readout.detail}>
            {barReading(bar.totals[phase], measure)}
          </AppText>
        </Row>
      ))}
      {!project &&
        projects.map((each) => <SessionsLink key={each.id} project={each} bar={bar} filter={filter} named />)}
    </View>
  );
}

interface LinkProps extends Pick<Props, 'bar' | 'filter'> {
  project: Project;
  named?: boolean;
}

function SessionsLink({ project: { id, title }, bar: { range }, filter, named }: LinkProps) {
  const tally = tallyOf(useSessionLog()(id), useCalendar());
  const { sessions } = totalsWithin(activeDaysOf(tally, filter), range);
  if (sessions === 0) return null;
  const params = { id, phase: phaseParam(filter), from: isoOfDay(range.first), to: isoOfDay(range.last) };
  return (
    <Tappable
      role="link"
      onPress={() => router.push({ pathname: '/project/[id]/sessions', params })}
      style={styles.link}
    >
      {named && (
        <AppText variant="small" fill>
          {title}
        </AppText>
      )}
      <AppText variant="small" color={color.brandDark}>
        {formatCount(sessions, 'session')}
      </AppText>
      <Icon name="chevron-forward" size={15} color={color.brandDark} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.xs, paddingTop: space.xs },
  heading: { minHeight: size.target },
  dates: { flexGrow: 1 },
  phase: { flexGrow: 1 },
  link: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
