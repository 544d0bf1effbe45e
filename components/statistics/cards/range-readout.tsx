import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { Tappable } from '@/components/common/tappable';
import { color, size, space } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { isoOfDay, type DayRange } from '@/domain/calendar';
import { formatCount } from '@/domain/format';
import type { PhaseFilter } from '@/domain/phases';
import type { Project } from '@/domain/records';
import { formatRange } from '@/domain/statistics/format';
import { dayLogOf, tallyOf } from '@/domain/statistics/tally';
import { totalsWithin } from '@/domain/statistics/totals';
import { useProjects, useSessionLog } from '@/hooks/records';
import { phaseParam } from '@/hooks/use-project-route';
import { useTextScale } from '@/hooks/use-text-scale';

import { readout } from './chart-card';

const NARROWEST_DATES = 110;

interface Props {
  range: DayRange;
  detail: string;
  filter: PhaseFilter;
  project: Project | null;
  children?: ReactNode;
}

/** The days selected in a chart, and the way to their sessions: with all projects shown, one way for each. */
export function RangeReadout({ range, detail, filter, project, children }: Props) {
  const { today } = useCalendar();
  const projects = useProjects();
  const flexBasis = NARROWEST_DATES * useTextScale();
  return (
    <View testID="readout" style={[readout.box, styles.box]}>
      <Row wrap style={styles.heading}>
        <View style={[styles.dates, { flexBasis }]}>
          <AppText variant="small">{formatRange(range, today)}</AppText>
          {detail !== '' && <AppText variant="caption">{detail}</AppText>}
        </View>
        {project && <SessionsLink project={project} range={range} filter={filter} />}
      </Row>
      {children}
      {!project &&
        projects.map((each) => (
          <SessionsLink key={each.id} project={each} range={range} filter={filter} named />
        ))}
    </View>
  );
}

interface LinkProps extends Pick<Props, 'range' | 'filter'> {
  project: Project;
  named?: boolean;
}

function SessionsLink({ project: { id, title }, range, filter, named }: LinkProps) {
  const tally = tallyOf(useSessionLog()(id), useCalendar());
  const { sessions } = totalsWithin(dayLogOf(tally, filter).days, range);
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
  box: { gap: space.xs, paddingVertical: space.xs },
  heading: { minHeight: size.target, alignContent: 'center' },
  dates: { flexGrow: 1 },
  link: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
