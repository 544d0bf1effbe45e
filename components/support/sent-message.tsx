import { AppText } from '@/components/common/app-text';
import { Callout } from '@/components/common/callout';
import { Card } from '@/components/common/card';
import { useCalendar } from '@/contexts/calendar-context';
import { dateOf } from '@/domain/calendar';
import { formatFullDate } from '@/domain/format';
import type { SupportMessage } from '@/domain/support';
import { useSyncStatus } from '@/hooks/use-sync-status';

export function SentMessage({ message }: { message: SupportMessage }) {
  const { status, category, createdAt, body, ticketId, reason } = message;
  const { timeZone } = useCalendar();
  const stuck = useSyncStatus().problem !== null;
  return (
    <Card aria-live="polite">
      {status === 'sent' && <Callout tone="success" message={`Sent. Your ticket number is ${ticketId}.`} />}
      {status === 'queued' && <Callout message={stuck ? 'Queued: will send when online.' : 'Sending…'} />}
      {status === 'failed' && <Callout tone="error" message={`Not sent. ${reason}`} />}
      <AppText variant="label">
        {category} · {formatFullDate(dateOf(createdAt, timeZone))}
      </AppText>
      <AppText selectable numberOfLines={status === 'failed' ? undefined : 2}>
        {body}
      </AppText>
    </Card>
  );
}
