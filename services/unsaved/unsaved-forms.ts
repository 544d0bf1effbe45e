import { sql } from 'kysely';

import type { FormKey, UnsavedForm } from '@/domain/forms/unsaved';
import type { Fix } from '@/domain/sessions/fix';
import type { TimedPart } from '@/domain/timer/state';

import type { Scope, Store } from '../database/store';

/** Each write here joins the caller's transaction, and the caller invalidates this topic after it. */
export const UNSAVED = 'unsaved';

const sessionKey = (id: string): FormKey => ({ form: 'sessions', id });

/** In the order of adding, which a clock that is set back cannot upset. */
export async function readUnsavedForms({ db, userId }: Scope): Promise<UnsavedForm[]> {
  const rows = await db
    .selectFrom('unsavedForms')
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

export async function writeTyping({ db, userId }: Scope, key: FormKey, fields: object): Promise<void> {
  const typed = JSON.stringify(fields);
  await db
    .insertInto('unsavedForms')
    .values({ userId, ...key, typed, session: null })
    .onConflict((conflict) => conflict.doUpdateSet({ typed }))
    .execute();
}

/** Does nothing once the timer has taken its unsaved form back. */
export async function writeTimerTyping({ db, userId }: Scope, key: FormKey, fields: object): Promise<void> {
  await db
    .updateTable('unsavedForms')
    .set({ typed: JSON.stringify(fields) })
    .where((where) => where.and({ userId, ...key }))
    .execute();
}

export async function removeUnsaved({ db, userId }: Scope, key: FormKey): Promise<void> {
  await db
    .deleteFrom('unsavedForms')
    .where((where) => where.and({ userId, ...key }))
    .execute();
}

export async function discardUnsaved(store: Store, key: FormKey): Promise<void> {
  await removeUnsaved(store, key);
  await store.invalidate(UNSAVED);
}

export async function addUnsavedPart({ db, userId }: Scope, session: TimedPart): Promise<void> {
  await db
    .replaceInto('unsavedForms')
    .values({ userId, ...sessionKey(session.id), typed: '{}', session: JSON.stringify(session) })
    .execute();
}

/** The first fix to arrive stays. */
export async function attachPartFix({ db, userId }: Scope, id: string, fix: Fix): Promise<void> {
  await db
    .updateTable('unsavedForms')
    .set({ session: sql`json_patch(session, ${JSON.stringify(fix)})` })
    .where((where) => where.and({ userId, ...sessionKey(id) }))
    .where(sql`session ->> 'latitude'`, 'is', null)
    .execute();
}
