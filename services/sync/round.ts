import { endSignIn, tokenOf } from '../account/sign-in';
import type { Backend } from '../backend/backend';
import { failureOf } from '../backend/failure';
import type { Store } from '../database/store';
import { sendQueuedMessages } from '../support/messages';
import { syncRecords, type OnBehind } from './engine';

/**
 * Everything that the account has to send and fetch. `signed-out` means that the server has just ended this
 * sign-in; `skipped`, that it had ended already.
 */
export async function syncRound(
  store: Store,
  backend: Backend,
  onBehind?: OnBehind,
): Promise<'done' | 'signed-out' | 'skipped'> {
  const token = await tokenOf(store);
  if (!token) return 'skipped';
  // Side by side, so that trouble with one never holds up the other.
  const results = await Promise.allSettled([
    syncRecords(store, backend, token, onBehind),
    sendQueuedMessages(store, backend, token),
  ]);
  const errors = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
  if (errors.some((error) => failureOf(error)?.kind === 'unauthorised')) {
    return (await endSignIn(store, token)) ? 'signed-out' : 'skipped';
  }
  if (errors.length > 0) throw errors[0];
  return 'done';
}
