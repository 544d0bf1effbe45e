import { confirm } from '@/components/common/confirm';
import { useSignIn } from '@/contexts/sign-in-context';
import { useStore } from '@/contexts/store-context';
import { capitalise, formatCount } from '@/domain/format';
import { pause } from '@/domain/timer/state';
import { reportFailure } from '@/hooks/failures';
import { useSetting } from '@/hooks/records';
import { useUnsavedParts } from '@/hooks/use-unsaved';
import { listUnsent } from '@/services/account/unsent';
import { changeActiveTimer, TIMER } from '@/services/timer/timer';

function questionAbout(waiting: string[], running: boolean) {
  const list = [waiting.slice(0, -1).join(', '), waiting.at(-1)].filter(Boolean).join(' and ');
  const paused = running ? 'The timer is running, and will be paused. ' : '';
  return {
    title: 'Sign out?',
    message: `${paused}${capitalise(list)} will wait on this device, unsynced, until you sign in here again.`,
    accept: 'Sign out',
    harmless: true,
  };
}

export function useSignOut(): () => void {
  const { act } = useSignIn();
  const store = useStore();
  const { status } = useSetting(TIMER);
  const timed = useUnsavedParts().length + (status === 'idle' ? 0 : 1);
  async function signOut() {
    const waiting = [
      ...(timed > 0 ? [formatCount(timed, 'unsaved session')] : []),
      ...(await listUnsent(store)),
    ];
    if (waiting.length > 0 && !(await confirm(questionAbout(waiting, status === 'running')))) return;
    if (status === 'running') await changeActiveTimer(store, pause);
    await act((account) => account.signOut());
  }
  return () => reportFailure(signOut());
}
