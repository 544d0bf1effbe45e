import { router } from 'expo-router';

import { Callout } from '@/components/common/callout';
import { useSignIn } from '@/contexts/sign-in-context';
import { formatCount } from '@/domain/format';
import { useSetting } from '@/hooks/records';
import { useSubscription } from '@/hooks/use-subscription';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { PROFILE } from '@/services/account/profile';

/** The few things about an account that must not wait for a visit to Settings. */
export function AccountNotices() {
  const { active } = useSubscription();
  const { failed, lastSyncedAt, problem } = useSyncStatus();
  const hasHistory = useSetting(PROFILE).entitlement.trialUsed;
  const fetching = useSignIn().cause === 'writer' && hasHistory && lastSyncedAt === null;
  return (
    <>
      {fetching && <Callout message={problem ?? 'Fetching your work…'} />}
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
