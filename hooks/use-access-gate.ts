import { router } from 'expo-router';

import { useStore } from '@/contexts/store-context';
import { isEntitled } from '@/domain/account/entitlement';

import { useEntitlement } from './use-subscription';

/** The one gate on buttons that create or change: without a subscription they lead to the Paywall. */
export function useAccessGate(): (action: () => void) => () => void {
  const store = useStore();
  const entitlement = useEntitlement();
  return (action) => () => (isEntitled(entitlement, store.now()) ? action() : router.push('/paywall'));
}
