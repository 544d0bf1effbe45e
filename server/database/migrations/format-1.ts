import type { Database } from '../tables';
import { OWNER, runStatements } from './statements';

export const toFormat1 = (db: Database) =>
  runStatements(db, [
    `create table users (
      id text primary key, email text not null unique, "passwordHash" text not null,
      "createdAt" bigint not null, preferences text not null,
      "lastStamp" bigint not null, "purgedThrough" bigint)`,
    `create table tokens (hash text primary key, ${OWNER}, "createdAt" bigint not null)`,
    'create index "tokensByUser" on tokens ("userId")',
    `create table "resetCodes" (
      ${OWNER} primary key, hash text not null, "expiresAt" bigint not null, tries integer not null)`,
    `create table records (
      ${OWNER}, id text not null, kind text not null, "projectId" text, stamp bigint not null,
      "updatedAt" bigint not null, "deletedAt" bigint, "deletedWithProject" integer not null,
      fields text not null, primary key ("userId", id))`,
    'create unique index "recordsByStamp" on records ("userId", stamp)',
    'create index "recordsByProject" on records ("userId", "projectId")',
    'create index "tombstonesByStamp" on records (stamp, "userId") where "deletedAt" is not null',
    `create table "purgedIds" (${OWNER}, id text not null, primary key ("userId", id))`,
    `create table tickets (
      ${OWNER}, id text not null, number integer not null unique, category text not null,
      body text not null, diagnostics text, "createdAt" bigint not null, "mailedAt" bigint,
      primary key ("userId", id))`,
    'create table "ticketCounter" ("lastNumber" integer not null)',
    'insert into "ticketCounter" values (1000)',
  ]);
