import { confirm } from '@/components/common/confirm';
import { useSignIn } from '@/contexts/sign-in-context';
import { useStore } from '@/contexts/store-context';
import { capitalise } from '@/domain/format';
import { reportFailure } from '@/hooks/failures';
import { listUnsent } from '@/services/account/unsent';

function questionAbout(unsent: string[]) {
  const list = [unsent.slice(0, -1).join(', '), unsent.at(-1)].filter(Boolean).join(' and ');
  return {
    title: 'Sign out?',
    message: `${capitalise(list)} will wait on this device, unsynced, until you sign in here again.`,
    accept: 'Sign out',
    harmless: true,
  };
}

export function useSignOut(): () => void {
  const { act } = useSignIn();
  const store = useStore();
  async function signOut() {
    const unsent = await listUnsent(store);
    if (unsent.length === 0 || (await confirm(questionAbout(unsent))))
      await act((account) => account.signOut());
  }
  return () => reportFailure(signOut());
}
