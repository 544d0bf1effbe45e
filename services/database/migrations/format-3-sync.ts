import { sql } from 'kysely';

import { RECORD_SCHEMAS, type Kind, type Session } from '@/domain/records';
import { nextVersion, type Version } from '@/domain/versions';

import { versionOfRow } from '../rows';
import type { Database, Tables } from '../tables';
import { runStatements } from './statements';

export async function migrateSyncToFormat3(db: Database): Promise<void> {
  await runStatements(db, [
    ...['projects', 'drafts', 'tasks', 'sessions'].map(
      (kind) => `alter table ${kind} add factTimes text not null default '{}'`,
    ),
    // Format 1 dropped parts of these facts, so a whole copy of the same version must outrank them.
    `update sessions set factTimes = json_object('time', updatedAt - 1, 'words', updatedAt - 1, 'wordsRevised', 0)
      where updatedAt > 0 and (userId, id) in (select userId, id from unconfirmedRecords where fromOlderApp = 1)`,
    'alter table unconfirmedRecords drop fromOlderApp',
  ]);
  for (const kind of ['projects', 'tasks', 'sessions'] as const) await dateQueuedFacts(db, kind);
}

/** A queued edit changed only the facts in which it differs from the server's copy. */
async function dateQueuedFacts(db: Database, kind: Kind): Promise<void> {
  const { rows } = await sql<Tables[Kind] & { serverCopy: string }>`
    select own.*, serverCopy from pendingChanges join ${sql.table(kind)} as own using (userId, id)
    where kind = ${kind} and serverCopy ->> 'updatedAt' < own.updatedAt`.execute(db);
  for (const row of rows) {
    const own = versionOfRow(row);
    const copy = JSON.parse(row.serverCopy);
    const before = kind === 'sessions' && !copy.timing ? asFormat1KnewIt(copy, own as Session) : copy;
    const { factTimes } = nextVersion<Version>(kind, own, {
      ...RECORD_SCHEMAS[kind].safeParse(before).data,
      ...before,
    });
    await sql`update ${sql.table(kind)} set factTimes = ${JSON.stringify(factTimes)}
      where userId = ${row.userId} and id = ${row.id}`.execute(db);
  }
}

/** Format 1 saved a closing count that has no start as a plain change, and format 2 gave any other a start. */
function asFormat1KnewIt(copy: Session, { wordsStart, wordsEnd, wordsAdded }: Session): Version<'sessions'> {
  const keptWords =
    copy.wordsStart === null && copy.wordsAdded === wordsAdded && [null, copy.wordsEnd].includes(wordsEnd);
  const earlier = Math.max(0, copy.updatedAt - 1);
  return {
    ...copy,
    ...(keptWords && { wordsStart, wordsEnd }),
    factTimes: { time: earlier, words: earlier, wordsRevised: 0 },
  };
}
