import { useNow } from '@/contexts/use-now';
import { isEntitled } from '@/domain/account/entitlement';
import { MINUTE_MS } from '@/domain/time-units';
import { PROFILE } from '@/services/account/profile';

import { useSetting } from './records';

/** The entitlement as screens show it. It lapses on the minute; the gate and the write path go to the instant. */
export function useSubscription() {
  const { entitlement } = useSetting(PROFILE);
  return { ...entitlement, active: isEntitled(entitlement, useNow(MINUTE_MS)) };
}
