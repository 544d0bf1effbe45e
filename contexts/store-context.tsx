import { QueryClientProvider } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import type { Backend } from '@/services/backend/backend';
import type { AccountCache } from '@/services/cache/open-cache';
import type { Store } from '@/services/database/store';
import { syncWhileInUse } from '@/services/sync/device-events';
import { createSyncScheduler, type SyncScheduler } from '@/services/sync/scheduler';

import { useSignIn } from './sign-in-context';

const StoreContext = createContext<{ store: Store; scheduler: SyncScheduler } | null>(null);

function useOpenAccount() {
  const account = use(StoreContext);
  if (!account) throw new Error('This hook needs a StoreProvider above it.');
  return account;
}

export const useStore = () => useOpenAccount().store;
export const useSyncScheduler = () => useOpenAccount().scheduler;

function connectAccount({ scope, refresh }: AccountCache, backend: Backend, onSignedOut: () => void) {
  const syncStore: Store = { ...scope, now: () => Date.now(), newId: randomUUID, invalidate: refresh };
  const scheduler = createSyncScheduler(syncStore, backend, onSignedOut);
  const store: Store = {
    ...syncStore,
    async invalidate(...topics) {
      await refresh(...topics);
      if (topics.some((topic) => (typeof topic === 'string' ? topic === 'records' : topic.synced)))
        scheduler.requestSync('edit');
    },
  };
  return { store, scheduler };
}

/** Gives screens the open account, and keeps it in sync. */
export function StoreProvider({ opened, children }: { opened: AccountCache; children: ReactNode }) {
  const { backend, onEndedByServer } = useSignIn();
  const [account] = useState(() => connectAccount(opened, backend, onEndedByServer));
  useEffect(() => syncWhileInUse(account.scheduler), [account]);
  return (
    <QueryClientProvider client={opened.cache}>
      <StoreContext value={account}>{children}</StoreContext>
    </QueryClientProvider>
  );
}
