import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { toast } from 'sonner-native';

import { dismissQuestions } from '@/components/common/confirm';
import { useStore } from '@/contexts/store-context';
import { refreshEntitlement } from '@/services/account/access';
import type { Billing, PlanId } from '@/services/billing/billing';

type StoreCall = (signal: AbortSignal) => Promise<void>;

/** Buys or restores, one call at a time. A call ends with the screen that made it, and so with its sign-in. */
export function usePurchase(billing: Billing) {
  const store = useStore();
  const underWay = useRef<AbortController>(null);
  const { mutate, isPending, error } = useMutation({
    networkMode: 'always',
    mutationFn: (call: () => Promise<void>) => call(),
  });
  useEffect(
    () => () => {
      if (!underWay.current) return;
      underWay.current.abort();
      dismissQuestions();
    },
    [],
  );

  function start(call: StoreCall) {
    if (underWay.current) return;
    const { signal } = (underWay.current = new AbortController());
    mutate(() => call(signal).finally(() => (underWay.current = null)));
  }

  return {
    busy: isPending,
    failure: error?.message,
    purchase: (planId: PlanId) =>
      start(async (signal) => {
        const declined = (await billing.purchase(planId, signal)) === 'cancelled' && !signal.aborted;
        if ((await refreshEntitlement(store, billing)).active && declined)
          toast.success('You are already subscribed', { description: 'Nothing was bought.' });
      }),
    restore: () =>
      start(async () => {
        await billing.restore();
        if (!(await refreshEntitlement(store, billing)).active)
          throw new Error('This account has no active subscription to restore.');
      }),
  };
}
