import { randomUUID } from 'node:crypto';

import Sqlite from 'libsql';

import { PROFILE } from '@/services/account/profile';
import { connectDatabase } from '@/services/database/connect';
import { writeSetting } from '@/services/database/settings';
import type { Store } from '@/services/database/store';

export const NOON = Date.parse('2027-01-06T12:00:00Z');

/** The device's database on a real SQLite, as expo-sqlite does not load in Node. */
export function openTestDatabase(path = ':memory:') {
  const file = new Sqlite(path);
  return connectDatabase(async (sql, parameters) => {
    const statement = file.prepare(sql);
    if (statement.columns().length > 0) return statement.all(parameters);
    statement.run(parameters);
    return [];
  });
}

/** A store whose account has a subscription that never ends. */
export async function openTestStore(overrides: Partial<Store> = {}): Promise<Store> {
  const store = {
    db: overrides.db ?? (await openTestDatabase()),
    userId: 'writer',
    now: () => NOON,
    newId: randomUUID,
    announce: async () => {},
    ...overrides,
  };
  const { entitlement } = PROFILE.initial;
  await writeSetting(store, PROFILE, { ...PROFILE.initial, entitlement: { ...entitlement, active: true } });
  return store;
}
