import type { SessionInput } from '@/domain/forms/session-form';

import type { Store } from './database/store';
import { changeRecords } from './database/write';
import { DRAFTS, removeTimerDraft } from './drafts';
import { rememberSubject, TIMER } from './timer';

/** The draft goes in the transaction that stores the session, and the next session starts like this one. */
export function saveNewSession(store: Store, session: SessionInput): Promise<void> {
  return changeRecords(store, async ({ put, transaction }) => {
    await put('sessions', [session]);
    await removeTimerDraft(transaction, session.id);
    await rememberSubject(transaction, session);
    await transaction.invalidate(DRAFTS, TIMER);
  });
}
