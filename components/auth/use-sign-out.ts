import { confirm } from '@/components/common/confirm';
import { useSignIn } from '@/contexts/sign-in-context';
import { formatCount } from '@/domain/format';
import { reportFailure } from '@/hooks/failures';
import { useSyncStatus } from '@/hooks/use-sync-status';

export function useSignOut(): () => Promise<void> {
  const { act } = useSignIn();
  const { waiting, failed } = useSyncStatus();
  const unsent = waiting + failed;
  const question = {
    title: 'Sign out?',
    message: `${formatCount(unsent, 'change')} will wait on this device, unsynced, until you sign in here again.`,
    accept: 'Sign out',
    harmless: true,
  };
  return async () => {
    if (unsent === 0 || (await confirm(question))) reportFailure(act((account) => account.signOut()));
  };
}
