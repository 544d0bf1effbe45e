import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Callout } from '@/components/common/callout';
import { Card } from '@/components/common/card';
import { PhaseChip } from '@/components/common/pill';
import { Row } from '@/components/common/row';
import { Toggle } from '@/components/forms/toggle';
import { KnockOns } from '@/components/sessions/knock-ons';
import { color, line, space } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { formatCount, formatDuration, formatFullDate, formatNumber, formatSigned } from '@/domain/format';
import { projectsOffered, type Choices, type Plan, type ProjectPlan } from '@/domain/import/plan';
import type { Session } from '@/domain/records';
import { describeKnockOn } from '@/domain/sessions/count-wording';
import { follows } from '@/domain/sessions/counts';
import { sessionDay } from '@/domain/sessions/days';
import { joinDetails } from '@/domain/sessions/list-wording';
import { knownSeconds } from '@/domain/sessions/measures';

import { StartCountQuestion, TotalQuestion, type ProjectProps } from './count-questions';
import { ShortList } from './short-list';

const MOST_KNOCK_ONS = 20;

interface Props {
  plan: Plan;
  isLog: boolean;
  value: Choices;
  onChange: (value: Choices) => void;
}

export function PlanSummary({ plan, isLog, value, onChange }: Props) {
  const offered = projectsOffered(plan);
  const hasSettings = Object.keys(plan.preferences).length > 0;
  const message = [
    offered.length === 0 && !hasSettings && 'There is nothing new to import.',
    plan.alreadyThere > 0 && `You already have ${formatCount(plan.alreadyThere, 'row')} of this file.`,
    hasSettings && 'The file’s settings, such as when your day ends, come too.',
  ].filter(Boolean);
  // A question must not hide behind "Show more".
  const first = Math.max(5, offered.findLastIndex((each) => each.asksStartCount || each.asksTotal) + 1);
  return (
    <>
      {message.length > 0 && <Callout message={message.join(' ')} />}
      <ShortList key={first} items={offered} first={first}>
        {(shown) =>
          shown.map((each) => (
            <ProjectSummary
              key={each.project.id}
              plan={each}
              isLog={isLog}
              isOneOfSeveral={offered.length > 1}
              choices={value.byProject?.[each.project.id] ?? {}}
              onChange={(own) =>
                onChange({ ...value, byProject: { ...value.byProject, [each.project.id]: own } })
              }
            />
          ))
        }
      </ShortList>
    </>
  );
}

function ProjectSummary({
  isLog,
  isOneOfSeveral,
  ...props
}: ProjectProps & { isLog: boolean; isOneOfSeveral: boolean }) {
  const calendar = useCalendar();
  const { plan, choices, onChange } = props;
  const { project, before, drafts, tasks, sessions, knockOns } = plan;
  const dates = [sessions[0], sessions.at(-1)].flatMap((session) =>
    session ? formatFullDate(sessionDay(session, calendar)) : [],
  );
  const contents = [
    formatCount(sessions.length, 'session'),
    drafts.length > 0 && formatCount(drafts.length, 'later draft'),
    tasks.length > 0 && formatCount(tasks.length, 'task'),
    [...new Set(dates)].join(' – '),
  ];
  const knowsStart = !plan.asksStartCount || choices.inStartCount !== undefined;
  return (
    <Card>
      <View>
        <AppText variant="heading" role="heading">
          {project.title}
        </AppText>
        <AppText variant="caption">{joinDetails(!before && 'New project', ...contents)}</AppText>
      </View>
      {(isOneOfSeveral || choices.leftOut) && (
        <Toggle
          label={`Import ${project.title}`}
          value={!choices.leftOut}
          onChange={(wanted) => onChange({ ...choices, leftOut: !wanted })}
        />
      )}
      {!choices.leftOut && (
        <>
          {plan.asksStartCount && <StartCountQuestion {...props} />}
          {knowsStart && <TotalQuestion {...props} />}
          {knowsStart && (!plan.asksTotal || choices.rightTotal) && (
            <>
              <TotalAfterwards plan={plan} isLog={isLog} />
              <KnockOns
                sentences={knockOns.slice(0, MOST_KNOCK_ONS).map((each) => describeKnockOn(each, calendar))}
              />
            </>
          )}
          <ShortList items={sessions} first={isOneOfSeveral ? 2 : 4}>
            {(shown) => shown.map((session) => <SessionLine key={session.id} session={session} />)}
          </ShortList>
        </>
      )}
    </Card>
  );
}

function TotalAfterwards({
  plan: { project, before, sessions, total },
  isLog,
}: {
  plan: ProjectPlan;
  isLog: boolean;
}) {
  const lacksStart = isLog && !before && total !== 0 && sessions.every(({ wordsEnd }) => wordsEnd === null);
  return (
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
      {project.startCount !== (before?.startCount ?? 0) && (
        <AppText variant="caption">The start count becomes {formatNumber(project.startCount)}.</AppText>
      )}
      {lacksStart && (
        <AppText variant="caption">
          If there were words before these, set the start count in Edit project.
        </AppText>
      )}
    </View>
  );
}

function SessionLine({ session }: { session: Session }) {
  const day = sessionDay(session, useCalendar());
  const seconds = knownSeconds(session);
  const isOnlyCount = session.countJumped && follows(session);
  return (
    <Row wrap accessible testID="import-session" style={styles.session}>
      <View style={styles.when}>
        <AppText variant="small">{formatFullDate(day)}</AppText>
        <AppText variant="caption">{seconds === null ? 'No time' : formatDuration(seconds)}</AppText>
      </View>
      <PhaseChip phase={session.phase} />
      <AppText variant="strong" tabular style={styles.words}>
        {isOnlyCount ? `Count: ${formatNumber(session.wordsEnd!)}` : formatSigned(session.wordsAdded)}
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
