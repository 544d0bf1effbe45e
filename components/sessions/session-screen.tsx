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
import { SummaryTiles } from '@/components/common/summary-tiles';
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
import type { Session } from '@/domain/records';
import { countHistory, outcomeOf } from '@/domain/sessions/count-history';
import { describeOutcome } from '@/domain/sessions/count-wording';
import { addedOf, cutOf, wordsStartOf } from '@/domain/sessions/counts';
import { sessionDay, zoneOf } from '@/domain/sessions/days';
import { fixOf } from '@/domain/sessions/fix';
import { knownSeconds, speedOf } from '@/domain/sessions/measures';
import { wordsLeftBy } from '@/domain/sessions/untimed-entry';
import { reportFailure } from '@/hooks/failures';
import { goBack } from '@/hooks/navigation';
import { useProject, useRecord, useSessionLog } from '@/hooks/records';
import { useAccessGate } from '@/hooks/use-access-gate';
import { deleteSession } from '@/services/sessions/store-session';

export function SessionScreen({ id }: { id: string }) {
  const store = useStore();
  const calendar = useCalendar();
  const gated = useAccessGate();
  const stored = useRecord('sessions', id);
  const project = useProject(stored?.projectId);
  const task = useRecord('tasks', stored?.taskId ?? '');
  const sessions = useSessionLog()(project?.id ?? '');
  const logged = sessions.find((other) => other.id === id);
  if (stored === undefined) return <LoadingCards />;
  if (!stored || !project) return <NotFoundScreen what="session" />;
  if (!logged) return <LoadingCards />;

  const session = { ...stored, wordsAdded: logged.wordsAdded };
  const seconds = knownSeconds(session);
  const edit = () => router.push({ pathname: '/session-form', params: { id } });
  const remove = async () => {
    const history = countHistory(project, sessions, id);
    const outcome = outcomeOf(history, []);
    const handsOn = outcome.knockOns.length > 0;
    const offer = handsOn ? ' Or its words can stay, as an entry with no time or notes.' : '';
    const answer = await choose({
      title: 'Delete this session?',
      message: `${describeOutcome(outcome, calendar)} This cannot be undone.${offer}`,
      accept: 'Delete',
      alternative: handsOn ? 'Leave the words on their day' : undefined,
    });
    if (answer === null) return;
    goBack();
    reportFailure(
      deleteSession(store, id, answer === 'alternative' ? wordsLeftBy(logged, calendar) : undefined),
    );
  };
  const words = { label: 'Words', value: formatSigned(session.wordsAdded), testID: 'session-words' };

  return (
    <Page
      title="Session"
      subtitle={project.title}
      onBack={goBack}
      actions={<IconButton label="Edit session" icon="create-outline" onPress={gated(edit)} />}
    >
      <PageBody>
        <SummaryTiles
          tiles={
            seconds === null
              ? [words]
              : [
                  words,
                  { label: 'Duration', value: formatDuration(seconds), testID: 'session-duration' },
                  { label: 'Words/hour', value: formatSpeed(speedOf(session)), testID: 'session-speed' },
                ]
          }
        />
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

function factsOf(session: Session, calendar: Calendar, taskTitle?: string) {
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
    'Words at start': count(wordsStartOf(session)),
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
