import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Callout } from '@/components/common/callout';
import { Card } from '@/components/common/card';
import { PhaseChip } from '@/components/common/pill';
import { Row } from '@/components/common/row';
import { color, line, space } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { formatCount, formatDuration, formatFullDate, formatNumber, formatSigned } from '@/domain/format';
import { changesProject, type Plan } from '@/domain/import/plan';
import type { NewSession, ProjectPlan } from '@/domain/import/project-plan';
import { sessionDay } from '@/domain/sessions/days';
import { joinDetails } from '@/domain/sessions/list-wording';
import { knownSeconds } from '@/domain/sessions/measures';

import { ShortList } from './short-list';

export function PlanSummary({ plan }: { plan: Plan }) {
  const changed = plan.projects.filter(changesProject);
  const had =
    plan.alreadyThere > 0 ? `You already have ${formatCount(plan.alreadyThere, 'row')} of this file.` : '';
  const message = changed.length > 0 ? had : `There is nothing to import. ${had}`.trim();
  return (
    <>
      {message !== '' && <Callout message={message} />}
      <ShortList items={changed} first={5}>
        {(shown) => shown.map((each) => <ProjectSummary key={each.project.id} plan={each} />)}
      </ShortList>
    </>
  );
}

function startCountNote({ project, before }: ProjectPlan): string | null {
  const [was, count] = [before?.startCount ?? 0, project.startCount];
  if (was === count) return null;
  return `The start count ${was === 0 ? 'becomes' : `goes from ${formatNumber(was)} to`} ${formatNumber(count)}.`;
}

function ProjectSummary({ plan }: { plan: ProjectPlan }) {
  const calendar = useCalendar();
  const { project, before, tasks, sessions, total } = plan;
  const dates = [sessions[0], sessions.at(-1)].flatMap((session) =>
    session ? formatFullDate(sessionDay(session, calendar)) : [],
  );
  const contents = [
    formatCount(sessions.length, 'session'),
    tasks.length > 0 && formatCount(tasks.length, 'task'),
    [...new Set(dates)].join(' – '),
  ];
  const note = startCountNote(plan);
  return (
    <Card>
      <View>
        <AppText variant="heading" role="heading">
          {project.title}
        </AppText>
        <AppText variant="caption">{joinDetails(!before && 'New project', ...contents)}</AppText>
      </View>
      <View>
        <Row wrap gap="xs" style={styles.total}>
          <AppText variant="largeNumber" testID="import-total">
            {formatNumber(total)}
          </AppText>
          <AppText variant="caption">
            words afterwards
            {before && (before.total === total ? ', as now' : `, from ${formatNumber(before.total)}`)}
          </AppText>
        </Row>
        {note !== null && <AppText variant="caption">{note}</AppText>}
      </View>
      <ShortList items={sessions} first={4}>
        {(shown) => shown.map((session) => <SessionLine key={session.id} session={session} />)}
      </ShortList>
    </Card>
  );
}

function SessionLine({ session }: { session: NewSession }) {
  const day = sessionDay(session, useCalendar());
  const seconds = knownSeconds(session);
  return (
    <Row wrap accessible testID="import-session" style={styles.session}>
      <View style={styles.when}>
        <AppText variant="small">{formatFullDate(day)}</AppText>
        <AppText variant="caption">{seconds === null ? 'No time' : formatDuration(seconds)}</AppText>
      </View>
      <PhaseChip phase={session.phase} />
      <AppText variant="strong" tabular style={styles.words}>
        {formatSigned(session.wordsAdded)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'baseline' },
  session: { paddingTop: space.md, borderTopWidth: line.thin, borderColor: color.greyFill },
  when: { flexGrow: 1 },
  words: { minWidth: 2 * space.xxl, textAlign: 'right' },
});
