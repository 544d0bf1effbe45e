import { router } from 'expo-router';

import { LostHistoryOffer } from '@/components/auth/lost-history-offer';
import { Callout } from '@/components/common/callout';
import { DownloadNotice } from '@/components/sync/download-notice';
import { formatCount } from '@/domain/format';
import { useSubscription } from '@/hooks/use-subscription';
import { useSyncStatus } from '@/hooks/use-sync-status';

/** The few things about an account that must not wait for a visit to Settings. */
export function AccountNotices() {
  const { active } = useSubscription();
  const { failed } = useSyncStatus();
  return (
    <>
      <LostHistoryOffer />
      <DownloadNotice />
      {!active && (
        <Callout
          message="Read-only. Subscribe to add or change anything."
          onPress={() => router.push('/paywall')}
        />
      )}
      {failed > 0 && (
        <Callout
          tone="error"
          message={`${formatCount(failed, 'change')} failed to sync`}
          onPress={() => router.push('/unsynced')}
        />
      )}
    </>
  );
}
