import { router } from 'expo-router';

import { LostHistoryOffer } from '@/components/auth/lost-history-offer';
import { Callout } from '@/components/common/callout';
import { formatCount } from '@/domain/format';
import { useSubscription } from '@/hooks/use-subscription';
import { useFirstDownloadEnded, useSyncStatus } from '@/hooks/use-sync-status';

/** The few things about an account that must not wait for a visit to Settings. */
export function AccountNotices() {
  const { active } = useSubscription();
  const { failed, problem } = useSyncStatus();
  const fetching = !useFirstDownloadEnded();
  return (
    <>
      <LostHistoryOffer />
      {fetching && (
        <Callout
          message={problem ? `Your work has not all arrived yet. ${problem}` : 'Fetching your work…'}
        />
      )}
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
