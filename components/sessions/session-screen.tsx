import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button, GlyphButton } from '@/components/common/button';
import { confirm } from '@/components/common/confirm';
import { Copy } from '@/components/common/copy';
import { DeadEnd } from '@/components/common/dead-end';
import { FigureStrip } from '@/components/common/figure-strip';
import { LoadingCards } from '@/components/common/loading-cards';
import { Page, PageBody } from '@/components/common/page';
import { Panel } from '@/components/common/panel';
import { PhaseChip } from '@/components/common/pill';
import { Row } from '@/components/common/row';
import { color } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { useStore } from '@/contexts/store-context';
import { dayOf, type Calendar } from '@/domain/calendar';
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
import { durationSeconds, wordsPerHour } from '@/domain/session-measures';
import { fixOf } from '@/domain/timer';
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
  if (!session || !project) return <DeadEnd what="session" />;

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
      actions={<GlyphButton label="Edit session" icon="create-outline" onPress={gated(edit)} />}
    >
      <PageBody>
        <FigureStrip
          figures={[
            { label: 'Words', value: formatSigned(session.wordsAdded), testID: 'session-words' },
            { label: 'Duration', value: formatDuration(seconds), testID: 'session-duration' },
            {
              label: 'Words/hour',
              value: formatSpeed(wordsPerHour(session.wordsAdded, seconds)),
              testID: 'session-speed',
            },
          ]}
        />
        <Panel>
          <Row style={styles.fact}>
            <Copy color={color.secondary}>Phase</Copy>
            <PhaseChip phase={session.phase} />
          </Row>
          {factsOf(session, calendar, task?.title).map(([label, value]) => (
            <Row key={label} accessible wrap gap="lg" style={styles.fact}>
              <Copy color={color.secondary}>{label}</Copy>
              <Copy variant="strong" style={styles.value}>
                {value}
              </Copy>
            </Row>
          ))}
        </Panel>
        {session.notes !== '' && (
          <Panel>
            <Copy variant="label">Notes</Copy>
            <Copy selectable>{session.notes}</Copy>
          </Panel>
        )}
        <Button label="Delete session" icon="trash-outline" tone="danger" onPress={gated(remove)} />
      </PageBody>
    </Page>
  );
}

function factsOf(session: Session, { today, timeZone }: Calendar, taskTitle?: string) {
  const { wordsStart, wordsEnd } = session;
  const fix = fixOf(session);
  const moment = (instant: number) =>
    `${formatDateWithWeekday(dayOf(instant), today)}, ${formatClockTime(instant)}`;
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
