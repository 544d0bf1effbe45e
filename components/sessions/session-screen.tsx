import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Button, IconButton } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { choose } from '@/components/common/confirm';
import { LoadingCards } from '@/components/common/loading-cards';
import { NotFoundScreen } from '@/components/common/not-found-screen';
import { Page, PageBody } from '@/components/common/page';
import { PhaseChip } from '@/components/common/pill';
import { Row } from '@/components/common/row';
import { SummaryTiles, type SummaryTile } from '@/components/common/summary-tiles';
import { color } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { useStore } from '@/contexts/store-context';
import { dateOf, type Calendar } from '@/domain/calendar';
import {
  formatClockTime,
  formatCoordinates,
  formatDateWithWeekday,
  formatDuration,
  formatNumber,
  formatSigned,
  formatSpeed,
} from '@/domain/format';
import type { LoggedSession, Session } from '@/domain/records';
import { countHistory } from '@/domain/sessions/count-history';
import { describeOutcome } from '@/domain/sessions/count-wording';
import { addedOf, cutOf, wordsStartOf } from '@/domain/sessions/counts';
import { sessionDay, zoneOf } from '@/domain/sessions/days';
import { measureGiven } from '@/domain/sessions/figures';
import { fixOf } from '@/domain/sessions/fix';
import { removalOf } from '@/domain/sessions/marks';
import { knownSeconds, speedOf } from '@/domain/sessions/measures';
import { wordsLeftBy } from '@/domain/sessions/untimed-entry';
import { sessionAmountOf, sessionPaceOf, type Measure } from '@/domain/statistics/measure';
import { MEASURE_NAMES } from '@/domain/statistics/measure-wording';
import { reportFailure } from '@/hooks/failures';
import { goBack } from '@/hooks/navigation';
import { useProject, useProjects, useRecord, useSessionLog, useRecentWork } from '@/hooks/records';
import { useAccessGate } from '@/hooks/use-access-gate';
import { deleteSession } from '@/services/sessions/store-session';

export function SessionScreen({ id }: { id: string }) {
  const store = useStore();
  const calendar = useCalendar();
  const gated = useAccessGate();
  const stored = useRecord('sessions', id);
  const project = useProject(stored?.projectId);
  const task = useRecord('tasks', stored?.taskId ?? '');
  const projects = useProjects();
  const sessionsOf = useSessionLog();
  const sessions = sessionsOf(project?.id ?? '');
  const logged = sessions.find((other) => other.id === id);
  const measures = useRecentWork()(project?.id ?? '').measures;
  if (stored === undefined) return <LoadingCards />;
  if (!stored || !project) return <NotFoundScreen what="session" />;
  if (!logged) return <LoadingCards />;

  const session = { ...stored, ...logged };
  const edit = () => router.push({ pathname: '/session-form', params: { id } });
  const remove = async () => {
    const { outcome, ...removal } = removalOf(countHistory(project, sessions, id), {
      projects,
      sessionsOf,
      calendar,
    });
    const handsOn = outcome.knockOns.length > 0;
    const offer = handsOn ? ' Its words can stay on their day, with no time or notes.' : '';
    const answer = await choose({
      title: 'Delete this session?',
      message: `${describeOutcome(outcome, calendar)} This cannot be undone.${offer}`,
      accept: 'Delete',
      alternative: handsOn ? 'Delete, but keep its words' : undefined,
    });
    if (answer === null) return;
    goBack();
    reportFailure(
      deleteSession(store, id, answer === 'alternative' ? wordsLeftBy(logged, calendar) : removal),
    );
  };

  return (
    <Page
      title="Session"
      subtitle={project.title}
      onBack={goBack}
      actions={<IconButton label="Edit session" icon="create-outline" onPress={gated(edit)} />}
    >
      <PageBody>
        <SummaryTiles tiles={tilesOf(session, measures[session.phase])} />
        <Card>
          <Row style={styles.fact}>
            <AppText color={color.secondary}>Phase</AppText>
            <PhaseChip phase={session.phase} />
          </Row>
          {factsOf(session, calendar, task?.title).map(([label, value]) => (
            <Row key={label} accessible wrap gap="lg" style={styles.fact}>
              <AppText color={color.secondary}>{label}</AppText>
              <AppText variant="strong" style={styles.value}>
                {value}
              </AppText>
            </Row>
          ))}
          {session.countJumped && (
            <AppText variant="caption">This count also holds work from outside this session.</AppText>
          )}
        </Card>
        {session.notes !== '' && (
          <Card>
            <AppText variant="label">Notes</AppText>
            <AppText selectable>{session.notes}</AppText>
          </Card>
        )}
        <Button label="Delete session" icon="trash-outline" tone="danger" onPress={gated(remove)} />
      </PageBody>
    </Page>
  );
}

type Shown = Session & LoggedSession;

/** The phase's own measure comes first. Net words and their speed are there whatever it is. */
function tilesOf(session: Shown, measure: Measure): SummaryTile[] {
  const seconds = knownSeconds(session);
  const tile = (id: string, label: string, value: string) => ({ testID: `session-${id}`, label, value });
  const duration = seconds === null ? [] : [tile('duration', 'Duration', formatDuration(seconds))];
  const words = session.changeUnknown
    ? tile('words', 'Count', formatNumber(session.wordsEnd!))
    : tile('words', 'Net words', formatSigned(session.wordsAdded));
  const speed = duration.map(() => tile('speed', 'Net an hour', formatSpeed(speedOf(session))));

  const own = measureGiven(measure, session);
  if (own === 'words') return [words, ...duration, ...speed];
  if (own === 'time') return [...duration, words, ...speed];
  const [amount, pace] = [sessionAmountOf(own, session), sessionPaceOf(own, session)];
  const names = MEASURE_NAMES[own];
  return [
    ...(amount === null ? [] : [tile('amount', names.amountUnit, formatNumber(amount))]),
    ...duration,
    ...(pace === null ? [] : [tile('pace', 'An hour', formatNumber(pace))]),
    words,
    ...speed,
  ];
}

function factsOf(session: Shown, calendar: Calendar, taskTitle?: string) {
  const { today, timeZone } = calendar;
  const fix = fixOf(session);
  const zone = zoneOf(session, timeZone);
  const moment = (instant: number) =>
    `${formatDateWithWeekday(dateOf(instant, zone), today)}, ${formatClockTime(instant, zone)}`;
  const count = (words: number | null) => words !== null && formatNumber(words);
  const addedAndCut = session.wordsEnd === null || session.wordsCut !== null;
  return Object.entries({
    Task: taskTitle,
    ...(session.timing === 'clock'
      ? {
          Start: moment(session.startAt),
          End: moment(session.endAt),
          Paused: formatDuration(session.pausedSeconds),
        }
      : { Day: formatDateWithWeekday(sessionDay(session, calendar), today) }),
    'Words at start': !session.changeUnknown && count(wordsStartOf(session)),
    'Words at end': count(session.wordsEnd),
    Added: addedAndCut && count(addedOf(session) || null),
    Cut: addedAndCut && count(cutOf(session) || null),
    'Words revised': count(session.wordsRevised),
    Place: session.placeName,
    Location: fix && formatCoordinates(fix.latitude, fix.longitude),
    'Logged in time zone': session.timeZone !== timeZone && session.timeZone,
    Recorded: session.source === 'timer' ? 'With the timer' : 'By hand',
  }).filter(([, value]) => value);
}

const styles = StyleSheet.create({
  fact: { justifyContent: 'space-between' },
  value: { flexShrink: 1 },
});
