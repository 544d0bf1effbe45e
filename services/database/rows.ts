import type { Kind, Records, Session } from '@/domain/records';
import { isKnownZone, zoneOffsetMs } from '@/domain/time-zones';

import type { Scope } from './store';
import type { Tables } from './tables';

export function recordOfRow<K extends Kind>(row: Tables[K]): Records[K] {
  const { userId: _owner, utcOffset: _offset, ...record } = row as Tables[K] & { utcOffset?: unknown };
  return ('done' in record ? { ...record, done: record.done === 1 } : record) as unknown as Records[K];
}

export function utcOffsetOf({ startAt, timeZone }: Pick<Session, 'startAt' | 'timeZone'>): number | null {
  return isKnownZone(timeZone) ? zoneOffsetMs(startAt, timeZone) : null;
}

function rowOfRecord(userId: string, record: Records[Kind]): Tables[Kind] {
  if ('startAt' in record) return { ...record, userId, utcOffset: utcOffsetOf(record) };
  return 'done' in record ? { ...record, userId, done: record.done ? 1 : 0 } : { ...record, userId };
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
