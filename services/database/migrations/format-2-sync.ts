import type { Database } from '../tables';
import { runStatements } from './statements';

export const migrateSync = (db: Database) =>
  runStatements(db, [
    'alter table pendingChanges add resent integer not null default 0',
    'alter table unconfirmedRecords add fromOlderApp integer not null default 0',
    `insert into settings select userId, 'firstDownloadEnded', 'true' from settings where key = 'syncCursor'`,
  ]);
