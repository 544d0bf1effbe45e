import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';

import { Callout } from '@/components/common/callout';
import { useSignIn } from '@/contexts/sign-in-context';
import { emailSchema } from '@/domain/account/credentials';

/**
 * Says why the writer is at Sign-in. Several may share the device, so it speaks only of the account that was just
 * signed out, the only one here, or the one whose address has been typed.
 */
export function SignedOutNotice() {
  const { cause, lastUserId, keptAccounts } = useSignIn();
  const afterReset = useLocalSearchParams<{ after?: string }>().after === 'reset';
  const typed = emailSchema.safeParse(useWatch({ name: 'email' })).data;
  const oneWriter = new Set(keptAccounts.map(({ email }) => email)).size === 1;
  const last = keptAccounts.find(({ userId, state }) =>
    lastUserId ? userId === lastUserId : oneWriter && state !== 'exists',
  );
  const address = typed ?? last?.email;
  const lost = keptAccounts.some(({ email, state }) => email === address && state === 'unknown');

  if (afterReset)
    return <Callout tone="success" message="Your password has been changed. Sign in with the new one." />;
  return (
    <>
      {(cause === 'deletion' || last?.state === 'deleted') && (
        <Callout message="The account has been deleted, and its work has been removed from this device." />
      )}
      {lost && (
        <Callout
          message={`The server has lost your account for ${address}, but your work is still on this device. To bring it along, create an account with the same address, or sign in if you already have.`}
        />
      )}
      {/* The work is called safe only once the server has said that the account is there. */}
      {cause === 'server' && !lost && last?.state !== 'deleted' && (
        <Callout
          message={`You were signed out. ${last?.state === 'exists' ? 'Your work is safe here, and syncs once you sign in.' : 'Sign in to carry on.'}`}
        />
      )}
    </>
  );
}
