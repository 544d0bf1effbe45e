import { sql, type AliasableExpression } from 'kysely';

import { KINDS, RECORD_FIELDS, type Kind, type Records, type Session } from '@/domain/records';
import { isKnownZone, zoneOffsetMs } from '@/domain/time-zones';
import type { Version } from '@/domain/versions';

import type { Scope } from './store';
import type { Database, Tables } from './tables';

/** SQLite holds these as 0 or 1. */
const FLAGS = ['done', 'countJumped'];

export function recordOfRow<K extends Kind>(row: Tables[K]): Records[K] {
  const {
    userId: _owner,
    utcOffset: _offset,
    factTimes: _times,
    ...record
  } = row as unknown as Record<string, unknown>;
  for (const flag of FLAGS) if (flag in record) record[flag] = record[flag] === 1;
  return record as Records[K];
}

/** Left to itself, SQLite's JSON gives a real only 15 digits, which would move a coordinate. */
function jsonOfField(name: string) {
  const column = sql.ref(name);
  return FLAGS.includes(name)
    ? sql`json(iif(${column} = 1, 'true', 'false'))`
    : sql`case typeof(${column}) when 'real' then json(printf('%!.20e', ${column})) else ${column} end`;
}

/** For thousands of `rows`, which cross from SQLite several times quicker as one JSON text. It keeps their order. */
export async function readRecords<K extends Kind>(
  db: Database,
  kind: K,
  rows: AliasableExpression<unknown>,
): Promise<Records[K][]> {
  const fields = Object.keys(RECORD_FIELDS[kind]).flatMap((name) => [sql.lit(name), jsonOfField(name)]);
  const { packed } = await db
    .selectFrom(rows.as('chosen'))
    .select(sql<string>`json_group_array(json_object(${sql.join(fields)}))`.as('packed'))
    .executeTakeFirstOrThrow();
  return JSON.parse(packed);
}

/** As JSON, by id, for the live records that have been edited. */
export async function readFactTimes({ db, userId }: Scope): Promise<Record<string, string>> {
  const ofKinds = KINDS.map(
    (kind) => sql`select id, factTimes from ${sql.table(kind)}
      where userId = ${userId} and deletedAt is null and factTimes != '{}'`,
  );
  const { rows } = await sql<{ packed: string }>`
    select json_group_object(id, factTimes) as packed from (${sql.join(ofKinds, sql` union all `)})`.execute(
    db,
  );
  return JSON.parse(rows[0]!.packed);
}

export const versionOfRow = <K extends Kind>(row: Tables[K]): Version<K> => ({
  ...recordOfRow<K>(row),
  factTimes: JSON.parse(row.factTimes),
});

export function utcOffsetOf({ startAt, timeZone }: Pick<Session, 'startAt' | 'timeZone'>): number | null {
  return isKnownZone(timeZone) ? zoneOffsetMs(startAt, timeZone) : null;
}

export function rowOfRecord(userId: string, record: Version): Tables[Kind] {
  const row: Record<string, unknown> = {
    ...record,
    userId,
    factTimes: JSON.stringify(record.factTimes ?? {}),
  };
  for (const flag of FLAGS) if (flag in row) row[flag] = Number(row[flag]);
  if ('startAt' in record) row.utcOffset = utcOffsetOf(record);
  return row as unknown as Tables[Kind];
}

async function findRows<K extends Kind>({ db, userId }: Scope, kind: K, ids: readonly string[]) {
  if (ids.length === 0) return [];
  const rows = db
    .selectFrom(kind as Kind)
    .selectAll()
    .where('userId', '=', userId)
    .where('id', 'in', ids);
  return (await rows.execute()) as Tables[K][];
}

/** Finds a tombstone too. */
export async function findRecord<K extends Kind>(scope: Scope, kind: K, id: string) {
  return (await findRows(scope, kind, [id])).map(recordOfRow<K>)[0];
}

/** By id, tombstones included. For the write path and sync, which need the times of facts. */
export async function findVersions<K extends Kind>(scope: Scope, kind: K, ids: readonly string[]) {
  return new Map((await findRows(scope, kind, ids)).map((row) => [row.id, versionOfRow<K>(row)]));
}

/** Stores up to 1,000 records as they are. Only the write path and sync may call this. */
export async function putRecords<K extends Kind>({ db, userId }: Scope, kind: K, records: Version<K>[]) {
  if (records.length === 0) return;
  await db
    .replaceInto(kind as Kind)
    .values(records.map((record) => rowOfRecord(userId, record)))
    .execute();
}
