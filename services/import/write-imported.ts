import { sql } from 'kysely';

import {
  PREFERENCE_NAMES,
  preferenceChange,
  updatedAtOf,
  type Preferences,
} from '@/domain/account/preferences';
import { FIRST_REAL_VERSION, isImported } from '@/domain/imported-versions';
import type { Kind, Records } from '@/domain/records';

import { PROFILE, readProfile } from '../account/profile';
import { rowOfRecord } from '../database/rows';
import { writeSetting } from '../database/settings';
import type { Store } from '../database/store';
import type { RecordWriter } from '../database/write';

export interface ImportWriter extends RecordWriter {
  /** Tells this import from one that comes along with another account's history. */
  writtenAt: number;
  isLog: boolean;
}

/** Stores records that were validated when they were read, at their own versions, and lists them for Undo. */
export async function putImported<K extends Kind>(writer: ImportWriter, kind: K, records: Records[K][]) {
  const { db, userId } = writer.transaction;
  const rows = records.map((record) => rowOfRecord(userId, record));
  const names = Object.keys(rows[0]!) as (keyof (typeof rows)[0])[];
  // One JSON text crosses to SQLite several times quicker than thousands of parameters do.
  const packed = JSON.stringify(rows.map((row) => names.map((name) => row[name])));
  const values = sql.join(names.map((_, index) => sql`value ->> ${sql.lit(index)}`));
  await sql`replace into ${sql.table(kind)} (${sql.join(names.map(sql.ref))})
    select ${values} from json_each(${packed})`.execute(db);

  // A log's row is still unedited after another device has imported it too.
  const listed = records.map(({ id, updatedAt }) => [id, writer.isLog ? FIRST_REAL_VERSION - 1 : updatedAt]);
  await sql`insert into importedRecords select ${userId}, ${writer.writtenAt}, ${kind}, value ->> 0, value ->> 1
    from json_each(${JSON.stringify(listed)})`.execute(db);
}

/** Queues all that is listed, in the order of the queue's index. */
export async function queueImported({ db, userId }: Store) {
  await sql`replace into pendingChanges (userId, kind, id)
    select userId, kind, id from importedRecords where userId = ${userId} order by kind, id`.execute(db);
}

/** Sets those of the preferences that the writer has never chosen, and returns what they were. */
export async function putPreferences(
  transaction: Store,
  values: Partial<Preferences>,
): Promise<Partial<Preferences>> {
  const before = await readProfile(transaction);
  const names = PREFERENCE_NAMES.filter((name) => name in values && isImported(before[updatedAtOf(name)]));
  if (names.length === 0) return {};
  const changes = names.map((name) => preferenceChange(before, name, values[name]!, 0));
  await writeSetting(transaction, PROFILE, Object.assign({ ...before }, ...changes));
  await transaction.invalidate(PROFILE);
  return Object.fromEntries(names.map((name) => [name, before[name]]));
}
