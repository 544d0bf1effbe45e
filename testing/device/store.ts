import { randomUUID } from 'node:crypto';

import Sqlite from 'libsql';

import type { Kind } from '@/domain/records';
import { PROFILE } from '@/services/account/profile';
import { connectDatabase } from '@/services/database/connect';
import type { RunSql } from '@/services/database/dialect';
import { writeSetting } from '@/services/database/settings';
import type { Store } from '@/services/database/store';
import { changeRecords } from '@/services/database/write';

export const NOON = Date.parse('2027-01-06T12:00:00Z');

/** A real SQLite for the device's queries, as expo-sqlite does not load in Node. */
export function nodeSqlite(path = ':memory:'): RunSql {
  const file = new Sqlite(path);
  return async (sql, parameters) => {
    const statement = file.prepare(sql);
    if (statement.columns().length > 0) return statement.all(parameters);
    statement.run(parameters);
    return [];
  };
}

export const openTestDatabase = (path?: string) => connectDatabase(nodeSqlite(path));

/** A store whose account has a subscription that never ends. */
export async function openTestStore(overrides: Partial<Store> = {}): Promise<Store> {
  const store = {
    db: overrides.db ?? (await openTestDatabase()),
    userId: 'writer',
    now: () => NOON,
    newId: randomUUID,
    invalidate: async () => {},
    ...overrides,
  };
  const { entitlement } = PROFILE.initial;
  await writeSetting(store, PROFILE, { ...PROFILE.initial, entitlement: { ...entitlement, active: true } });
  return store;
}

export const updateRecord = (store: Store, kind: Kind, id: string, changes: object) =>
  changeRecords(store, (writer) => writer.update(kind, id, changes));
