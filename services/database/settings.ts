import type { Scope } from './store';
import type { Database } from './tables';

/** A small JSON value, and what it is until first written. */
export interface Setting<T> {
  key: string;
  initial: T;
}

export function defineSetting<T>(key: string, initial: T): Setting<T> {
  return { key, initial };
}

/** For settings that belong to the device and to no account. */
export function deviceScope(db: Database): Scope {
  return { db, userId: '' };
}

const settingsOf = ({ db, userId }: Scope) =>
  db.selectFrom('settings').select(['key', 'value']).where('userId', '=', userId);

export async function readSetting<T>(scope: Scope, { key, initial }: Setting<T>): Promise<T> {
  const row = await settingsOf(scope).where('key', '=', key).executeTakeFirst();
  return row ? (JSON.parse(row.value) as T) : initial;
}

export async function readAllSettings(scope: Scope): Promise<Record<string, unknown>> {
  const rows = await settingsOf(scope).execute();
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

export async function writeSetting<T>({ db, userId }: Scope, { key }: Setting<T>, value: T): Promise<void> {
  await db
    .replaceInto('settings')
    .values({ userId, key, value: JSON.stringify(value) })
    .execute();
}

/** Call it in a transaction, so that nothing is written between the read and the write. */
export async function amendSetting<T>(
  scope: Scope,
  setting: Setting<T>,
  change: (value: T) => T,
): Promise<T> {
  const value = change(await readSetting(scope, setting));
  await writeSetting(scope, setting, value);
  return value;
}
