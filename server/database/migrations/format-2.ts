import { sql } from 'kysely';

import { LARGEST_WORD_COUNT } from '@/domain/records';

import type { Database } from '../tables';
import { OWNER, runStatements } from './statements';

const bytesOfRecords = (condition: string) =>
  `(select coalesce(sum(octet_length(fields) + 400), 0) from records where "userId" = users.id and ${condition})`;

export async function toFormat2(db: Database): Promise<void> {
  await runStatements(db, [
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
  await keepStoredChanges(db);
  await mendUnreadableStamps(db);
  await runStatements(db, [
    `create table checkpoints (
      ${OWNER}, id text not null, number bigint not null, stamp bigint not null, "createdAt" bigint not null,
      primary key ("userId", id))`,
    'create unique index "checkpointsByNumber" on checkpoints ("userId", number)',
    `create table cascades (${OWNER}, "projectId" text not null, primary key ("userId", "projectId"))`,
    'drop index "recordsByProject"',
    'create index "recordsByProject" on records ("userId", "projectId", "deletedWithProject", "deletedAt", stamp)',
    // The times of these deletions were not kept, and this is when the last of them arrived.
    'alter table "purgedIds" add "updatedAt" bigint not null default 0',
    'update "purgedIds" set "updatedAt" = (select "purgedThrough" from users where users.id = "userId")',
    'alter table users add "liveBytes" bigint not null default 0',
    'alter table users add "deletedBytes" bigint not null default 0',
    `update users set "liveBytes" = ${bytesOfRecords('"deletedAt" is null')},
      "deletedBytes" = ${bytesOfRecords('"deletedAt" is not null')}
        + 200 * (select count(*) from "purgedIds" where "userId" = users.id)`,
  ]);
}

/** A clock past 2199 gave stamps that no device could read. They go right after the last that one could. */
async function mendUnreadableStamps(db: Database): Promise<void> {
  const unreadable = Date.parse('2200-01-01');
  const broken = db.selectFrom('users').select(['id', 'purgedThrough']).where('lastStamp', '>=', unreadable);
  for (const { id: userId, purgedThrough } of await broken.execute()) {
    const stamps = await db
      .selectFrom('records')
      .select('stamp')
      .where('userId', '=', userId)
      .orderBy('stamp')
      .execute();
    let lastStamp = Math.max(
      Math.min(Date.now(), Date.parse('2190-01-01')),
      stamps.findLast(({ stamp }) => stamp < unreadable)?.stamp ?? 0,
    );
    for (const { stamp } of stamps.filter(({ stamp }) => stamp >= unreadable)) {
      await sql`update records set stamp = ${++lastStamp} where "userId" = ${userId} and stamp = ${stamp}`.execute(
        db,
      );
    }
    await db
      .updateTable('users')
      .set({ lastStamp, purgedThrough: purgedThrough && Math.min(purgedThrough, lastStamp) })
      .where('id', '=', userId)
      .execute();
  }
}

/** A closing count with no start would begin to follow, and its change could move. Devices do the same. */
async function keepStoredChanges(db: Database): Promise<void> {
  const rows = await db
    .selectFrom('records')
    .select(['userId', 'id', 'fields'])
    .where('fields', 'like', '%"wordsStart":null%')
    .where('fields', 'not like', '%"wordsEnd":null%')
    .execute();
  for (const { userId, id, fields } of rows) {
    const session = JSON.parse(fields);
    const wordsStart = session.wordsEnd - session.wordsAdded;
    const counts = wordsStart >= 0 && wordsStart <= LARGEST_WORD_COUNT ? { wordsStart } : { wordsEnd: null };
    await db
      .updateTable('records')
      .set({ fields: JSON.stringify({ ...session, ...counts }) })
      .where('userId', '=', userId)
      .where('id', '=', id)
      .execute();
  }
}
