import type { Database } from '../tables';
import { runStatements } from './statements';

export const migrateAccountsToFormat3 = (db: Database) =>
  runStatements(db, [
    'drop table "ticketCounter"',
    'alter table "deletedAccounts" add "wasLost" integer not null default 0',
  ]);
