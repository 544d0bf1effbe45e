import { useNow } from './use-now';
import { isEntitled, type EntitlementStatus } from '@/domain/account/entitlement';
import { MINUTE_MS } from '@/domain/time-units';
import { BILLING_ANSWER } from '@/services/account/access';
import { PROFILE } from '@/services/account/profile';

import { useSetting } from './records';

/** The store's last answer, whose `active` may have run out since: ask `isEntitled`. */
export function useEntitlement(): EntitlementStatus {
  const { entitlement } = useSetting(PROFILE);
  return useSetting(BILLING_ANSWER) ?? entitlement;
}

/** The entitlement as screens show it. It lapses on the minute; the gate and the write path go to the instant. */
export function useSubscription(): EntitlementStatus {
  const entitlement = useEntitlement();
  return { ...entitlement, active: isEntitled(entitlement, useNow(MINUTE_MS)) };
}
