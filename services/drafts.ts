import type { Draft, SessionInput } from '@/domain/forms/session-form';
import type { Fix } from '@/domain/sessions/fix';

import { amendSetting, defineSetting, readSetting } from './database/settings';
import { inTransaction, type Scope, type Store } from './database/store';

/** A list, so that finishing a second timer cannot replace the first one's draft. */
export const DRAFTS = defineSetting<Draft[]>('drafts', []);

const amendDraft = (scope: Scope, id: string, change: (draft: Draft) => Draft) =>
  amendSetting(scope, DRAFTS, (drafts) =>
    drafts.map((draft) => (draft.session.id === id ? change(draft) : draft)),
  );

/** The timed sessions that are not saved yet, oldest first, with the project, phase and notes typed since. */
export async function readTimerDrafts(scope: Scope): Promise<SessionInput[]> {
  return (await readSetting(scope, DRAFTS)).map(({ session, typed }) => ({
    ...session,
    projectId: typed.projectId ?? session.projectId,
    phase: typed.phase ?? session.phase,
    notes: typed.notes ?? session.notes,
  }));
}

// The next three join the caller's transaction. The caller invalidates `DRAFTS` after it.

export async function addTimerDraft(transaction: Scope, session: SessionInput): Promise<void> {
  await amendSetting(transaction, DRAFTS, (drafts) => [...drafts, { session, typed: {} }]);
}

export async function removeTimerDraft(transaction: Scope, id: string): Promise<void> {
  await amendSetting(transaction, DRAFTS, (drafts) => drafts.filter(({ session }) => session.id !== id));
}

/** The first fix to arrive stays. */
export async function attachDraftFix(transaction: Scope, id: string, fix: Fix): Promise<void> {
  await amendDraft(transaction, id, (draft) =>
    draft.session.latitude === null ? { ...draft, session: { ...draft.session, ...fix } } : draft,
  );
}

export async function keepTyping(store: Store, id: string, typed: Draft['typed']): Promise<void> {
  await inTransaction(store, (transaction) => amendDraft(transaction, id, (draft) => ({ ...draft, typed })));
  await store.invalidate(DRAFTS);
}

export async function discardDraft(store: Store, id: string): Promise<void> {
  await inTransaction(store, (transaction) => removeTimerDraft(transaction, id));
  await store.invalidate(DRAFTS);
}
