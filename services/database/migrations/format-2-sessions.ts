import { sql } from 'kysely';

import { LARGEST_WORD_COUNT } from '@/domain/records';

import { utcOffsetOf } from '../rows';
import type { Database } from '../tables';
import { runStatements } from './statements';

export async function migrateSessions(db: Database): Promise<void> {
  await runStatements(db, [
    'drop index sessionLog',
    `alter table sessions add timing text not null default 'clock'`,
    'alter table sessions add countedAt integer',
    'alter table sessions add wordsCut integer',
    'alter table sessions add wordsRevised integer',
    'alter table sessions add utcOffset integer',
    // A closing count with no start would begin to follow, and its change could move.
    `update sessions set wordsStart = wordsEnd - wordsAdded
      where wordsStart is null and wordsEnd - wordsAdded between 0 and ${LARGEST_WORD_COUNT}`,
    'update sessions set wordsEnd = null where wordsStart is null',
  ]);
  await storeOffsets(db);
  // Holds all that the session log reads, so that loading it never touches the notes.
  await sql`create index sessionLog on sessions (
    userId, deletedAt, projectId, startAt, id, phase, endAt, pausedSeconds, wordsAdded, placeName, latitude,
    longitude, substr(notes, 1, 100), timing, wordsStart, wordsEnd, countedAt, wordsCut, wordsRevised,
    utcOffset)`.execute(db);
}

async function storeOffsets(db: Database): Promise<void> {
  const sessions = await db
    .selectFrom('sessions')
    .select([sql<number>`rowid`.as('rowid'), 'startAt', 'timeZone'])
    .execute();
  const offsets = JSON.stringify(sessions.map((session) => [session.rowid, utcOffsetOf(session)]));
  await sql`update sessions set utcOffset = entry.value ->> 1
    from json_each(${offsets}) as entry where sessions.rowid = entry.value ->> 0`.execute(db);
}
