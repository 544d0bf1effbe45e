import { useEffect, useEffectEvent } from 'react';

import { useStore } from '@/contexts/store-context';
import { useNow } from '@/hooks/use-now';
import { MINUTE_MS } from '@/domain/time-units';
import { useSetting } from '@/hooks/records';
import { refreshEntitlement } from '@/services/account/access';
import { PROFILE } from '@/services/account/profile';

import { useBilling } from './use-billing';

/** Asks the store on opening the account, on returning to the app, each minute, and when a sync brings news. */
export function KeepEntitlementFresh() {
  const store = useStore();
  const billing = useBilling();
  const now = useNow(MINUTE_MS);
  const { entitlement } = useSetting(PROFILE);
  // When the store cannot say, its last answer stands.
  const refresh = useEffectEvent(() => void refreshEntitlement(store, billing).catch(() => {}));
  useEffect(() => refresh(), [now, entitlement]);
  return null;
}
