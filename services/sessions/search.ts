import { sql } from 'kysely';

import type { LoggedSession } from '@/domain/records';
import { searchTextOf, type SearchText } from '@/domain/sessions/search';

import { NOTE_START_CHARACTERS } from '../database/session-log';
import type { Scope } from '../database/store';

/** The log replaces a session's object when it changes, so nothing here goes stale. */
const known = new WeakMap<LoggedSession, SearchText>();

/** What a search looks through, by session id. Only the long notes that it has not met yet are read. */
export async function readSearchTexts(scope: Scope, sessions: readonly LoggedSession[]) {
  const unread = sessions.filter(
    (session) => session.noteStart.length >= NOTE_START_CHARACTERS && !known.has(session),
  );
  const longNotes = await readNotes(scope, unread);
  const texts = new Map<string, SearchText>();
  for (const session of sessions) {
    let text = known.get(session);
    if (!text) {
      text = searchTextOf(longNotes[session.id] ?? session.noteStart, session.placeName);
      known.set(session, text);
    }
    texts.set(session.id, text);
  }
  return texts;
}

/** In the table's own order, so that each page is read once, and as one JSON text, which crosses quickest. */
async function readNotes({ db, userId }: Scope, sessions: LoggedSession[]): Promise<Record<string, string>> {
  if (sessions.length === 0) return {};
  const ids = JSON.stringify(sessions.map(({ id }) => id));
  const { rows } = await sql<{ packed: string }>`
    select json_group_object(id, notes) as packed from sessions
    where rowid in (
      select rowid from sessions where userId = ${userId} and id in (select value from json_each(${ids})))`.execute(
    db,
  );
  return JSON.parse(rows[0]!.packed);
}
