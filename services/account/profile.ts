import {
  FIRST_PREFERENCES,
  mergePreferences,
  parsePreferences,
  preferenceChange,
  type PreferenceName,
  type Preferences,
  type Profile,
} from '@/domain/account/preferences';

import { amendSetting, defineSetting, readSetting, writeSetting } from '../database/settings';
import { inTransaction, type Scope, type Store } from '../database/store';

/** Written at sign-in, so the initial value is only ever seen for an account that has never signed in here. */
export const PROFILE = defineSetting<Profile>(
  'profile',
  { id: '', email: '', createdAt: 0, ...FIRST_PREFERENCES },
  { synced: true, parse: (stored) => ({ ...stored, ...parsePreferences(stored) }) },
);

export const readProfile = (scope: Scope) => readSetting(scope, PROFILE);

/** The preferences as the server last gave them, or null until it has. */
const SERVER_PREFERENCES = defineSetting<Preferences | null>('serverPreferences', null, {
  parse: (stored) => stored && parsePreferences(stored),
});

const differingNames = <T extends object>(one: T, other: T) =>
  (Object.keys(one) as (keyof T)[]).filter(
    (name) => JSON.stringify(one[name]) !== JSON.stringify(other[name]),
  );

/** Takes the server's profile, keeping whatever of the device's the server will accept. True if it changed. */
export async function applyServerProfile(transaction: Scope, fromServer: Profile): Promise<boolean> {
  const own = await readProfile(transaction);
  const merged = { ...fromServer, ...mergePreferences(fromServer, own) };
  const changed = differingNames(merged, own).length > 0;
  const given = parsePreferences(fromServer);
  const lastGiven = await readSetting(transaction, SERVER_PREFERENCES);
  if (!lastGiven || differingNames(given, lastGiven).length > 0) {
    await writeSetting(transaction, SERVER_PREFERENCES, given);
  }
  if (changed) await writeSetting(transaction, PROFILE, merged);
  return changed;
}

/** The fields of the profile that the server has yet to take. */
export async function unsentPreferences(scope: Scope): Promise<(keyof Preferences)[]> {
  const given = await readSetting(scope, SERVER_PREFERENCES);
  return given ? differingNames(given, await readProfile(scope)) : [];
}

/** Every sync carries the preferences, so there is nothing to queue. */
export async function changePreferences(
  store: Store,
  change: (current: Preferences) => Partial<Preferences>,
) {
  await inTransaction(store, (transaction) =>
    amendSetting(transaction, PROFILE, (profile) => ({ ...profile, ...change(profile) })),
  );
  await store.invalidate(PROFILE);
}

export function setPreference<Name extends PreferenceName>(
  store: Store,
  name: Name,
  value: Preferences[Name],
): Promise<void> {
  return changePreferences(store, (current) => preferenceChange(current, name, value, store.now()));
}
