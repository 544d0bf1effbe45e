import { type Credentials } from '@/domain/account/credentials';
import type { Entitlement } from '@/domain/account/entitlement';
import { FIRST_PREFERENCES } from '@/domain/account/preferences';
import { firstPage } from '@/domain/wire/pages';
import {
  AFTER_EVERYTHING,
  bytesOfChange,
  encodeSync,
  groupChanges,
  listChanges,
  type Changes,
} from '@/domain/wire/sync';

export interface Seed extends Credentials {
  records?: Partial<Changes>;
  /** Left out, the account has never subscribed. `{}` is a purchase that never ends; `{ expiresAt }` ends it. */
  entitlement?: Partial<Entitlement>;
}

const PURCHASE: Entitlement = {
  active: true,
  expiresAt: null,
  trialUsed: true,
  source: 'purchase',
  updatedAt: 1,
};

/** Signs up and loads the records through `/sync`, as a device would. Returns the token. */
export async function seedAccount(url: string, { email, password, records = {}, entitlement }: Seed) {
  async function post(path: string, body: object, token = '') {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
    const response = await fetch(url + path, { method: 'POST', headers, body: JSON.stringify(body) });
    if (!response.ok) throw new Error(`${path} answered ${response.status}: ${await response.text()}`);
    return response.json();
  }

  const { token }: { token: string } = await post('/auth/signup', { email, password });
  const user = entitlement && { ...FIRST_PREFERENCES, entitlement: { ...PURCHASE, ...entitlement } };
  const unsent = listChanges(records);
  do {
    const page = unsent.splice(0, firstPage(unsent, bytesOfChange).length);
    await post('/sync', encodeSync({ ...AFTER_EVERYTHING, changes: groupChanges(page), user }), token);
  } while (unsent.length > 0);
  return token;
}
