import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { confirm } from '@/components/common/confirm';
import { EmptyNotice } from '@/components/common/empty-notice';
import { Page, PageBody } from '@/components/common/page';
import { Row } from '@/components/common/row';
import { color } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { useStore } from '@/contexts/store-context';
import type { Calendar } from '@/domain/calendar';
import { formatClockTime, formatCount, formatFullDate } from '@/domain/format';
import { sessionDay, zoneOf } from '@/domain/sessions/days';
import { reportFailure } from '@/hooks/failures';
import { goBack } from '@/hooks/navigation';
import { useAccessGate } from '@/hooks/use-access-gate';
import { useFailedChanges } from '@/hooks/use-sync-status';
import { discardFailedChange, retryFailedChanges, type FailedChange } from '@/services/sync/failed-changes';

const KINDS = {
  projects: { noun: 'Project', form: '/project-form' },
  tasks: { noun: 'Task', form: '/task-form' },
  sessions: { noun: 'Session', form: '/session-form' },
} as const;

export function FailedChangesScreen() {
  const store = useStore();
  const changes = useFailedChanges();
  return (
    <Page title="Failed changes" subtitle="Kept on this device until you fix or discard them" onBack={goBack}>
      <PageBody>
        {changes?.map((change) => (
          <FailedEntry key={change.record.id} change={change} />
        ))}
        {changes?.length === 0 ? (
          <EmptyNotice icon="cloud-done" title="No failed changes" message="There is nothing to fix." />
        ) : (
          <Button
            label="Try them all again"
            icon="refresh"
            tone="plain"
            onPress={() => reportFailure(retryFailedChanges(store))}
          />
        )}
      </PageBody>
    </Page>
  );
}

function nameOf({ kind, record }: FailedChange, calendar: Calendar): string {
  if (kind !== 'sessions') return record.title;
  const { startAt, wordsAdded } = record;
  return `${formatFullDate(sessionDay(record, calendar))}, ${formatClockTime(startAt, zoneOf(record, calendar.timeZone))} · ${formatCount(wordsAdded, 'word')}`;
}

function FailedEntry({ change }: { change: FailedChange }) {
  const store = useStore();
  const calendar = useCalendar();
  const gated = useAccessGate();
  const { noun, form } = KINDS[change.kind];
  const { id } = change.record;

  const discard = async () => {
    const message = `The ${noun.toLowerCase()} goes back to how the server has it, or is removed if it never got there.`;
    if (await confirm({ title: 'Discard this change?', message, accept: 'Discard' })) {
      reportFailure(discardFailedChange(store, change.kind, id));
    }
  };

  return (
    <Card>
      <AppText variant="label">{noun}</AppText>
      <AppText variant="heading">{nameOf(change, calendar)}</AppText>
      <AppText color={color.danger}>{change.reason}</AppText>
      <Row wrap>
        <Button
          label="Fix"
          tone="soft"
          onPress={gated(() => router.push({ pathname: form, params: { id } }))}
          style={styles.button}
        />
        <Button label="Discard" tone="danger" onPress={discard} style={styles.button} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: 100 },
});
