import { sql } from 'kysely';

import type { Database } from '../tables';

const NEW_FIELDS = { timing: 'clock', countedAt: null, wordsCut: null, wordsRevised: null };

interface Format1Form {
  session: { id: string };
  typed: { direction?: 'added' | 'cut'; change?: string };
}

/** Format 1 had one field for a change, and a switch for its direction. The other fields are the same. */
function typedInFormat2({ direction = 'added', change, ...typed }: Format1Form['typed']): object {
  return change === undefined ? typed : { ...typed, [direction]: change };
}

/** Format 1 kept an account's unsaved forms as one list in `settings`. */
export async function migrateUnsavedForms(db: Database): Promise<void> {
  await sql`create table drafts (
    userId text not null, form text not null, id text not null, typed text not null, session text,
    primary key (userId, form, id))`.execute(db);
  const lists = await db.deleteFrom('settings').where('key', '=', 'drafts').returningAll().execute();
  for (const { userId, value } of lists) {
    for (const { session, typed } of JSON.parse(value) as Format1Form[]) {
      await sql`replace into drafts values (${userId}, 'sessions', ${session.id},
        ${JSON.stringify(typedInFormat2(typed))}, ${JSON.stringify({ ...NEW_FIELDS, ...session })})`.execute(
        db,
      );
    }
  }
}
