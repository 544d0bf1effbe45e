import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Button, IconButton } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { confirm } from '@/components/common/confirm';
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
import { zoneOf } from '@/domain/sessions/days';
import { fixOf } from '@/domain/sessions/fix';
import { durationSeconds, wordsPerHour } from '@/domain/sessions/measures';
import { reportFailure } from '@/hooks/failures';
import { goBack } from '@/hooks/navigation';
import { useProject, useRecord } from '@/hooks/records';
import { useAccessGate } from '@/hooks/use-access-gate';
import { deleteRecord } from '@/services/database/write';

export function SessionScreen({ id }: { id: string }) {
  const store = useStore();
  const calendar = useCalendar();
  const gated = useAccessGate();
  const session = useRecord('sessions', id);
  const project = useProject(session?.projectId);
  const task = useRecord('tasks', session?.taskId ?? '');
  if (session === undefined) return <LoadingCards />;
  if (!session || !project) return <NotFoundScreen what="session" />;

  const seconds = durationSeconds(session);
  const edit = () => router.push({ pathname: '/session-form', params: { id } });
  const remove = async () => {
    const message = 'Its words and time will leave your totals. This cannot be undone.';
    if (!(await confirm({ title: 'Delete this session?', message, accept: 'Delete' }))) return;
    goBack();
    reportFailure(deleteRecord(store, 'sessions', id));
  };

  return (
    <Page
      title="Session"
      subtitle={project.title}
      onBack={goBack}
      actions={<IconButton label="Edit session" icon="create-outline" onPress={gated(edit)} />}
    >
      <PageBody>
        <SummaryTiles
          tiles={[
            { label: 'Words', value: formatSigned(session.wordsAdded), testID: 'session-words' },
            { label: 'Duration', value: formatDuration(seconds), testID: 'session-duration' },
            {
              label: 'Words/hour',
              value: formatSpeed(wordsPerHour(session.wordsAdded, seconds)),
              testID: 'session-speed',
            },
          ]}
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

function factsOf(session: Session, { today, timeZone }: Calendar, taskTitle?: string) {
  const { wordsStart, wordsEnd } = session;
  const fix = fixOf(session);
  const zone = zoneOf(session, timeZone);
  const moment = (instant: number) =>
    `${formatDateWithWeekday(dateOf(instant, zone), today)}, ${formatClockTime(instant, zone)}`;
  return Object.entries({
    Task: taskTitle,
    Start: moment(session.startAt),
    End: moment(session.endAt),
    Paused: formatDuration(session.pausedSeconds),
    'Words at start': wordsStart !== null && formatNumber(wordsStart),
    'Words at end': wordsEnd !== null && formatNumber(wordsEnd),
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
