import { useLocalSearchParams } from 'expo-router';

import { Callout } from '@/components/common/callout';
import { useSignIn } from '@/contexts/sign-in-context';

/** Says why the writer is at Sign-in. It calls the work safe only once the server has said that it is. */
export function SignedOutNotice() {
  const { cause, lastUserId, keptAccounts } = useSignIn();
  const afterReset = useLocalSearchParams<{ after?: string }>().after === 'reset';
  const state = keptAccounts.find((kept) =>
    lastUserId ? kept.userId === lastUserId : kept.state !== 'exists',
  )?.state;

  if (afterReset)
    return <Callout tone="success" message="Your password has been changed. Sign in with the new one." />;
  if (cause === 'deletion' || state === 'deleted')
    return (
      <Callout message="The account has been deleted, and its work has been removed from this device." />
    );
  if (state === 'unknown') {
    return (
      <Callout message="The server has lost your account, but your work is still on this device. To bring it along, create an account with the same e-mail address, or sign in if you already have." />
    );
  }
  if (cause !== 'server') return null;
  const next =
    state === 'exists' ? 'Your work is safe here, and syncs once you sign in.' : 'Sign in to carry on.';
  return <Callout message={`You were signed out. ${next}`} />;
}
