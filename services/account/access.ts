import { isEntitled } from '@/domain/account/entitlement';

import type { Store } from '../database/store';
import { readProfile } from './profile';

export class SubscriptionNeeded extends Error {
  constructor() {
    super('You need a subscription to make changes. Your work is still here to read and export.');
  }
}

export async function requireSubscription(store: Store): Promise<void> {
  const { entitlement } = await readProfile(store);
  if (!isEntitled(entitlement, store.now())) throw new SubscriptionNeeded();
}
