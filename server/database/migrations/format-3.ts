import type { Database } from '../tables';
import { runStatements } from './statements';

export const toFormat3 = (db: Database) =>
  runStatements(db, [
    'drop table "ticketCounter"',
    'alter table "deletedAccounts" add "wasLost" integer not null default 0',
    'alter table "purgedIds" add "withProjectId" text',
    // Each account gets a new checkpoint, so a server that is put back to format 2 takes no push of format 3.
    'update users set "lastStamp" = "lastStamp" + 1',
  ]);
