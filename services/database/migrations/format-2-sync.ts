import type { Database } from '../tables';
import { runStatements } from './statements';

/** Format 1 dropped the fields that it did not know, so sync starts over and fetches them. */
export const migrateSync = (db: Database) =>
  runStatements(db, [
    'alter table pendingChanges add resent integer not null default 0',
    'alter table unconfirmedRecords add fromFormat1 integer not null default 0',
    ...['projects', 'tasks', 'sessions'].map(
      (kind) => `replace into unconfirmedRecords select userId, '${kind}', id, 1 from ${kind}`,
    ),
    `insert into settings select userId, 'firstDownloadEnded', 'true' from settings where key = 'syncCursor'`,
    `delete from settings where key = 'syncCursor'`,
  ]);
