import type { Database } from '../tables';
import { runStatements } from './statements';

export const migrateSyncToFormat3 = (db: Database) =>
  runStatements(db, [
    'alter table "purgedIds" add "withProjectId" text',
    // Each account gets a new checkpoint, so a server that is put back to format 2 takes no push of format 3.
    'update users set "lastStamp" = "lastStamp" + 1',
  ]);
