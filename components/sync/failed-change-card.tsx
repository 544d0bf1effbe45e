import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { confirm } from '@/components/common/confirm';
import { Row } from '@/components/common/row';
import { color } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { useStore } from '@/contexts/store-context';
import type { Calendar } from '@/domain/calendar';
import { describeLaterDraft } from '@/domain/drafts/wording';
import { capitalise, formatFullDate } from '@/domain/format';
import { RECORD_NOUNS } from '@/domain/records';
import { sessionDay, withWallStart } from '@/domain/sessions/days';
import { joinDetails, sessionWording } from '@/domain/sessions/list-wording';
import { DELETED_LONG_AGO } from '@/domain/wire/sync';
import { reportFailure } from '@/hooks/failures';
import { useAccessGate } from '@/hooks/use-access-gate';
import { writeRecord } from '@/services/database/write';
import { discardFailedChange, type FailedChange } from '@/services/sync/failed-changes';

const FORMS = {
  projects: '/project-form',
  drafts: '/draft-form',
  tasks: '/task-form',
  sessions: '/session-form',
} as const;

function nameOf({ kind, record }: FailedChange, calendar: Calendar): string {
  if (kind === 'drafts') return describeLaterDraft(record, calendar);
  if (kind !== 'sessions') return record.title;
  const session = withWallStart(record, calendar.timeZone);
  const { timeOfDay, change, duration } = sessionWording(session);
  return joinDetails(formatFullDate(sessionDay(session, calendar)), timeOfDay, change ?? duration);
}

/** The deleted project that is why the change failed. One that has been purged is still live on this device. */
function deletedProjectOf({ kind, record, reason, project }: FailedChange) {
  if (kind === 'projects') return reason === DELETED_LONG_AGO ? record : undefined;
  return project?.deletedAt === null ? undefined : project;
}

export function FailedChangeCard({ change }: { change: FailedChange }) {
  const store = useStore();
  const calendar = useCalendar();
  const gated = useAccessGate();
  const { kind, project } = change;
  const { id } = change.record;
  const noun = RECORD_NOUNS[kind];
  const lostProject = deletedProjectOf(change);

  const discard = async () => {
    const message = `The ${noun} goes back to how the server has it, or is removed if the server does not have it.`;
    if (await confirm({ title: 'Discard this change?', message, accept: 'Discard' })) {
      reportFailure(discardFailedChange(store, kind, id));
    }
  };

  return (
    <Card>
      <AppText variant="label">{capitalise(noun)}</AppText>
      <AppText variant="heading">{nameOf(change, calendar)}</AppText>
      {project && <AppText variant="caption">In “{project.title}”</AppText>}
      <AppText color={color.danger}>{change.reason}</AppText>
      {lostProject && (
        <Button
          label="Bring the project back"
          tone="soft"
          onPress={gated(() => reportFailure(writeRecord(store, 'projects', lostProject)))}
        />
      )}
      <Row wrap>
        <Button
          label="Fix"
          tone="soft"
          onPress={gated(() => router.push({ pathname: FORMS[kind], params: { id } }))}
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
