import { sql } from 'kysely';

import type { Database } from '../tables';

/** Format 1 dropped the fields that it did not know, so everything is pulled again. */
export async function migrateSync(db: Database): Promise<void> {
  // Marked, so that a record whose tombstone has been purged since the last pull is still dropped.
  for (const kind of ['projects', 'tasks', 'sessions']) {
    await sql`insert or ignore into unconfirmedRecords select userId, ${kind}, id from ${sql.table(kind)}`.execute(
      db,
    );
  }
  await sql`insert into settings select userId, 'firstDownloadEnded', 'true' from settings where key = 'syncCursor'`.execute(
    db,
  );
  await db.deleteFrom('settings').where('key', '=', 'syncCursor').execute();
}
