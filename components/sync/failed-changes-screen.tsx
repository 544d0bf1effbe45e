import { AppText } from '@/components/common/app-text';
import { Button } from '@/components/common/button';
import { EmptyNotice } from '@/components/common/empty-notice';
import { Page, PageBody } from '@/components/common/page';
import { useStore } from '@/contexts/store-context';
import { formatCount } from '@/domain/format';
import { reportFailure } from '@/hooks/failures';
import { goBack } from '@/hooks/navigation';
import { useFailedChanges, useSyncStatus } from '@/hooks/use-sync-status';
import { MOST_FAILED_SHOWN, retryFailedChanges } from '@/services/sync/failed-changes';

import { FailedChangeCard } from './failed-change-card';
import { describeWaiting } from './sync-row';

export function FailedChangesScreen() {
  const store = useStore();
  const changes = useFailedChanges();
  const unlisted = useSyncStatus().failed - MOST_FAILED_SHOWN;
  return (
    <Page title="Failed changes" subtitle="Kept on this device until you fix or discard them" onBack={goBack}>
      <PageBody>
        {changes?.map((change) => (
          <FailedChangeCard key={change.record.id} change={change} />
        ))}
        {changes?.length === 0 ? (
          <NoneFailed />
        ) : (
          <>
            {unlisted > 0 && (
              <AppText variant="caption" centred>
                And {formatCount(unlisted, 'more change')}
              </AppText>
            )}
            <Button
              label="Try them all again"
              icon="refresh"
              tone="plain"
              onPress={() => reportFailure(retryFailedChanges(store))}
            />
          </>
        )}
      </PageBody>
    </Page>
  );
}

/** A change that is being tried again has not failed, but it is not settled until the server has answered. */
function NoneFailed() {
  const { waiting, failed, problem } = useSyncStatus();
  // The counts follow the list by a moment.
  const unsent = waiting + failed;
  return unsent > 0 ? (
    <EmptyNotice
      icon="cloud-upload"
      title={describeWaiting(unsent)}
      message={`${problem ?? 'Sending…'} Whatever the server refuses will be listed here.`}
    />
  ) : (
    <EmptyNotice icon="cloud-done" title="No failed changes" message="There is nothing to fix." />
  );
}
