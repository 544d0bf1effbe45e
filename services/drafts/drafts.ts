import { sql } from 'kysely';

import { timedSessionsOf, type Draft, type DraftKey } from '@/domain/forms/draft';
import type { SessionInput } from '@/domain/forms/session-form';
import type { Fix } from '@/domain/sessions/fix';

import type { Scope, Store } from '../database/store';

/** Each write here joins the caller's transaction, and the caller invalidates this topic after it. */
export const DRAFTS = 'drafts';

const sessionKey = (id: string): DraftKey => ({ form: 'sessions', id });

/** In the order of adding, which a clock that is set back cannot upset. */
export async function readDrafts({ db, userId }: Scope): Promise<Draft[]> {
  const rows = await db
    .selectFrom('drafts')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy(sql`rowid`)
    .execute();
  return rows.map(({ form, id, typed, session }) => ({
    form,
    id,
    typed: JSON.parse(typed),
    session: session === null ? null : JSON.parse(session),
  }));
}

export async function writeTyping({ db, userId }: Scope, key: DraftKey, fields: object): Promise<void> {
  const typed = JSON.stringify(fields);
  await db
    .insertInto('drafts')
    .values({ userId, ...key, typed, session: null })
    .onConflict((conflict) => conflict.doUpdateSet({ typed }))
    .execute();
}

/** Does nothing once the timer has taken its draft back. */
export async function writeTimerTyping({ db, userId }: Scope, key: DraftKey, fields: object): Promise<void> {
  await db
    .updateTable('drafts')
    .set({ typed: JSON.stringify(fields) })
    .where((where) => where.and({ userId, ...key }))
    .execute();
}

export async function removeDraft({ db, userId }: Scope, key: DraftKey): Promise<void> {
  await db
    .deleteFrom('drafts')
    .where((where) => where.and({ userId, ...key }))
    .execute();
}

export async function discardDraft(store: Store, key: DraftKey): Promise<void> {
  await removeDraft(store, key);
  await store.invalidate(DRAFTS);
}

export async function readTimerDrafts(scope: Scope): Promise<SessionInput[]> {
  return timedSessionsOf(await readDrafts(scope));
}

export async function addTimerDraft({ db, userId }: Scope, session: SessionInput): Promise<void> {
  await db
    .replaceInto('drafts')
    .values({ userId, ...sessionKey(session.id), typed: '{}', session: JSON.stringify(session) })
    .execute();
}

export function removeTimerDraft(transaction: Scope, id: string): Promise<void> {
  return removeDraft(transaction, sessionKey(id));
}

/** The first fix to arrive stays. */
export async function attachDraftFix({ db, userId }: Scope, id: string, fix: Fix): Promise<void> {
  await db
    .updateTable('drafts')
    .set({ session: sql`json_patch(session, ${JSON.stringify(fix)})` })
    .where((where) => where.and({ userId, ...sessionKey(id) }))
    .where(sql`session ->> 'latitude'`, 'is', null)
    .execute();
}
