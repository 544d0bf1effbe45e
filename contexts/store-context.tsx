import { QueryClientProvider } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import type { Backend } from '@/services/backend/backend';
import type { Scope, Store } from '@/services/database/store';
import { syncWhileInUse } from '@/services/sync/device-events';
import { createSyncScheduler, type SyncScheduler } from '@/services/sync/scheduler';

import { useSignIn } from './sign-in-context';
import { openCache } from '@/services/cache/open-cache';
import { openingSettingsQuery, projectsQuery, tasksQuery, unsavedQuery } from '@/services/cache/queries';

const StoreContext = createContext<{ store: Store; scheduler: SyncScheduler } | null>(null);

function useOpenAccount() {
  const account = use(StoreContext);
  if (!account) throw new Error('This hook needs a StoreProvider above it.');
  return account;
}

export const useStore = () => useOpenAccount().store;
export const useSyncScheduler = () => useOpenAccount().scheduler;

function openAccount(scope: Scope, backend: Backend, onSignedOut: () => void) {
  const { cache, refresh } = openCache(scope);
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
  return { cache, store, scheduler };
}

interface Props {
  userId: string;
  fallback: ReactNode;
  children: ReactNode;
}

/** Opens one account: reads what every screen needs, so that none of them waits, then keeps it in sync. */
export function StoreProvider({ userId, fallback, children }: Props) {
  const { db, backend, onEndedByServer } = useSignIn();
  const [account] = useState(() => openAccount({ db, userId }, backend, onEndedByServer));
  const { cache, store, scheduler } = account;
  const [ready, setReady] = useState(false);

  useEffect(() => {
    void Promise.all([
      cache.prefetchQuery(openingSettingsQuery(store)),
      cache.prefetchQuery(projectsQuery(store)),
      cache.prefetchQuery(tasksQuery(store)),
      cache.prefetchQuery(unsavedQuery(store)),
    ]).then(() => setReady(true));
  }, [cache, store]);

  useEffect(() => (ready ? syncWhileInUse(scheduler) : undefined), [ready, scheduler]);

  return (
    <QueryClientProvider client={cache}>
      <StoreContext value={account}>{ready ? children : fallback}</StoreContext>
    </QueryClientProvider>
  );
}
