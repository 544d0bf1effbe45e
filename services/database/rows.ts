import type { Kind, Records, Session } from '@/domain/records';
import { isKnownZone, zoneOffsetMs } from '@/domain/time-zones';

import type { Scope } from './store';
import type { Tables } from './tables';

/** SQLite holds these as 0 or 1. */
const FLAGS = ['done', 'countJumped'];

export function recordOfRow<K extends Kind>(row: Tables[K]): Records[K] {
  const { userId: _owner, utcOffset: _offset, ...record } = row as unknown as Record<string, unknown>;
  for (const flag of FLAGS) if (flag in record) record[flag] = record[flag] === 1;
  return record as Records[K];
}

export function utcOffsetOf({ startAt, timeZone }: Pick<Session, 'startAt' | 'timeZone'>): number | null {
  return isKnownZone(timeZone) ? zoneOffsetMs(startAt, timeZone) : null;
}

function rowOfRecord(userId: string, record: Records[Kind]): Tables[Kind] {
  const row: Record<string, unknown> = { ...record, userId };
  for (const flag of FLAGS) if (flag in row) row[flag] = Number(row[flag]);
  if ('startAt' in record) row.utcOffset = utcOffsetOf(record);
  return row as unknown as Tables[Kind];
}

/** Finds tombstones too. */
export async function findRecords<K extends Kind>({ db, userId }: Scope, kind: K, ids: string[]) {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom(kind as Kind)
    .selectAll()
    .where('userId', '=', userId)
    .where('id', 'in', ids)
    .execute();
  return rows.map((row) => recordOfRow<K>(row as Tables[K]));
}

export async function findRecordsById<K extends Kind>(scope: Scope, kind: K, ids: string[]) {
  return new Map((await findRecords(scope, kind, ids)).map((record) => [record.id, record]));
}

export async function findRecord<K extends Kind>(scope: Scope, kind: K, id: string) {
  return (await findRecords(scope, kind, [id]))[0];
}

/** Stores up to 1,000 records as they are. Only the write path and sync may call this. */
export async function putRecords<K extends Kind>({ db, userId }: Scope, kind: K, records: Records[K][]) {
  if (records.length === 0) return;
  await db
    .replaceInto(kind as Kind)
    .values(records.map((record) => rowOfRecord(userId, record)))
    .execute();
}
