import { isEntitled, type EntitlementStatus } from '@/domain/account/entitlement';

import type { Billing } from '../billing/billing';
import { defineSetting, readSetting, writeSetting } from '../database/settings';
import type { Store } from '../database/store';
import { readProfile } from './profile';
import { tokenOf, whileSignedIn } from './sign-in';

export class SubscriptionNeeded extends Error {
  constructor() {
    super('You need a subscription to make changes. Your work is still here to read and export.');
  }
}

/**
 * What `Billing.getEntitlement()` last said, so that a tap or a save needs no store and no network. From
 * sign-in until its first answer this is null, and the profile's entitlement counts.
 */
export const BILLING_ANSWER = defineSetting<EntitlementStatus | null>('billingAnswer', null);

export async function refreshEntitlement(store: Store, billing: Billing): Promise<EntitlementStatus> {
  const token = await tokenOf(store);
  const { active, expiresAt, trialUsed } = await billing.getEntitlement();
  const answer = { active, expiresAt, trialUsed };
  if (token && JSON.stringify(answer) !== JSON.stringify(await readSetting(store, BILLING_ANSWER))) {
    await whileSignedIn(store, token, (transaction) => writeSetting(transaction, BILLING_ANSWER, answer));
    await store.invalidate(BILLING_ANSWER);
  }
  return answer;
}

export async function requireSubscription(store: Store): Promise<void> {
  const entitlement = (await readSetting(store, BILLING_ANSWER)) ?? (await readProfile(store)).entitlement;
  if (!isEntitled(entitlement, store.now())) throw new SubscriptionNeeded();
}
