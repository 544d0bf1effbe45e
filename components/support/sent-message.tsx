import { useNetInfo } from '@react-native-community/netinfo';

import { AppText } from '@/components/common/app-text';
import { Button } from '@/components/common/button';
import { Callout } from '@/components/common/callout';
import { Card } from '@/components/common/card';
import { Row } from '@/components/common/row';
import { useCalendar } from '@/contexts/calendar-context';
import { useStore } from '@/contexts/store-context';
import { dateOf } from '@/domain/calendar';
import { formatFullDate } from '@/domain/format';
import type { SupportMessage } from '@/domain/support';
import { reportFailure } from '@/hooks/failures';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { retrySupportMessage } from '@/services/support/messages';

const TONES = { queued: 'info', sent: 'success', failed: 'error' } as const;

function useStatusText({ status, ticketId, reason }: SupportMessage): string {
  const offline = useNetInfo().isConnected === false;
  const { problem } = useSyncStatus();
  if (status === 'sent') return `Sent. Your ticket number is ${ticketId}.`;
  if (status === 'failed') return `Not sent. ${reason}`;
  if (offline) return 'Queued: will send when online.';
  return problem === null ? 'Sending…' : `Queued: the app will keep trying. ${problem}`;
}

export function SentMessage({ message, onEdit }: { message: SupportMessage; onEdit: () => void }) {
  const { id, status, category, createdAt, body } = message;
  const statusText = useStatusText(message);
  const store = useStore();
  const { timeZone } = useCalendar();
  return (
    <Card>
      <Callout tone={TONES[status]} message={statusText} live />
      <AppText variant="label">
        {category} · {formatFullDate(dateOf(createdAt, timeZone))}
      </AppText>
      <AppText selectable numberOfLines={2}>
        {body}
      </AppText>
      {status === 'failed' && (
        <Row wrap>
          <Button
            label="Try again"
            tone="soft"
            onPress={() => reportFailure(retrySupportMessage(store, id))}
          />
          <Button label="Edit" tone="quiet" onPress={onEdit} />
        </Row>
      )}
    </Card>
  );
}
