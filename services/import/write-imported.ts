import { sql } from 'kysely';

import {
  PREFERENCE_NAMES,
  preferenceChange,
  updatedAtOf,
  type Preferences,
} from '@/domain/account/preferences';
import { importedVersion, isImported } from '@/domain/imported-versions';
import type { Kind, Records } from '@/domain/records';

import { requireSubscription } from '../account/access';
import { PROFILE, readProfile } from '../account/profile';
import { putRecords } from '../database/rows';
import { writeSetting } from '../database/settings';
import type { Store } from '../database/store';
import { changeRecords, type RecordWriter } from '../database/write';

/** The write path on the clock of imports, so that a change outranks only the version that it is made to. */
export function changeAsImport<T>(
  store: Store,
  work: (writer: RecordWriter, transaction: Store) => Promise<T>,
) {
  return changeRecords({ ...store, now: () => importedVersion(store.now()) }, async (writer) => {
    const transaction = { ...writer.transaction, now: store.now };
    await requireSubscription(transaction);
    return work(writer, transaction);
  });
}

export const forgetImported = ({ db, userId }: Store) =>
  db.deleteFrom('importedRecords').where('userId', '=', userId).execute();

/** Stores records that were validated when they were read, at their own versions, and lists them for Undo. */
export async function putImported<K extends Kind>(transaction: Store, kind: K, records: Records[K][]) {
  const { db, userId } = transaction;
  await putRecords(transaction, kind, records);
  const versions = JSON.stringify(Object.fromEntries(records.map(({ id, updatedAt }) => [id, updatedAt])));
  await sql`insert into importedRecords select ${userId}, ${kind}, key, value from json_each(${versions})`.execute(
    db,
  );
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
  const changes = names.map((name) =>
    preferenceChange(before, name, values[name]!, importedVersion(transaction.now())),
  );
  await writeSetting(transaction, PROFILE, Object.assign({ ...before }, ...changes));
  await transaction.invalidate(PROFILE);
  return Object.fromEntries(names.map((name) => [name, before[name]]));
}
