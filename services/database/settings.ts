import type { Scope } from './store';
import type { Database } from './tables';

/** A small JSON value, and what it is until first written. */
export interface Setting<T> {
  key: string;
  initial: T;
  /** Brings a value that an earlier release stored up to date. */
  parse?(stored: T): T;
  /** It goes to the server, so a change starts a sync. */
  synced?: boolean;
}

export function defineSetting<T>(
  key: string,
  initial: T,
  options?: Pick<Setting<T>, 'parse' | 'synced'>,
): Setting<T> {
  return { key, initial, ...options };
}

export function settingOfJson<T>({ initial, parse }: Setting<T>, json: string | undefined): T {
  if (json === undefined) return initial;
  return parse ? parse(JSON.parse(json)) : JSON.parse(json);
}

/** For settings that belong to the device and to no account. */
export function deviceScope(db: Database): Scope {
  return { db, userId: '' };
}

const settingsOf = ({ db, userId }: Scope) =>
  db.selectFrom('settings').select(['key', 'value']).where('userId', '=', userId);

export async function readSetting<T>(scope: Scope, setting: Setting<T>): Promise<T> {
  const row = await settingsOf(scope).where('key', '=', setting.key).executeTakeFirst();
  return settingOfJson(setting, row?.value);
}

/** As JSON, by key. */
export async function readAllSettings(scope: Scope): Promise<Map<string, string>> {
  return new Map((await settingsOf(scope).execute()).map(({ key, value }) => [key, value]));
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
