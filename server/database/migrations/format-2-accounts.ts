import type { Database } from '../tables';
import { OWNER, runStatements } from './statements';

export const migrateAccounts = (db: Database) =>
  runStatements(db, [
    // An account can now have several codes, salted alike. Format 1's lasted half an hour and are not kept.
    'drop table "resetCodes"',
    `create table "resetCodes" (
      ${OWNER}, hash text not null, "expiresAt" bigint not null,
      tries integer not null, "knownDeviceTries" integer not null, primary key ("userId", hash))`,
    `create table "knownDevices" (${OWNER}, hash text not null, primary key ("userId", hash))`,
    `create table attempts (
      "emailHash" text not null, kind text not null, "byKnownDevice" integer not null,
      count integer not null, "endsAt" bigint not null, primary key ("emailHash", kind, "byKnownDevice"))`,
    `create table "formerAccounts" (${OWNER}, hash text not null, primary key ("userId", hash))`,
    'create table "deletedAccounts" (hash text primary key, erased integer not null)',
    // Stands for the accounts that format 1 deleted, whose bytes and mail it left behind.
    `insert into "deletedAccounts" select 'format-1', 0 from "ticketCounter"
      where "lastNumber" > 1000 or exists (select 1 from users)`,
    'create table "healthCheck" (filler text not null)',
    `insert into "healthCheck" values ('')`,
  ]);
