import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import type { Scope, Store } from '@/services/database/store';

import { logQuery, projectsQuery, settingsQuery, tasksQuery } from './store-queries';

const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  const store = use(StoreContext);
  if (!store) throw new Error('useStore needs a StoreProvider above it.');
  return store;
}

function createCachedStore(scope: Scope) {
  // The database is local: it needs no network, and nothing changes without being announced.
  const cache = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, throwOnError: true },
    },
  });
  const store: Store = {
    ...scope,
    now: () => Date.now(),
    newId: randomUUID,
    announce: async (...topics) => {
      await Promise.all(
        topics.map((topic) => cache.invalidateQueries({ queryKey: [topic], refetchType: 'all' })),
      );
    },
  };
  return { cache, store };
}

interface Props {
  scope: Scope;
  fallback: ReactNode;
  children: ReactNode;
}

/** Reads what every screen needs once, before the first, so that none of them waits. Key it by account. */
export function StoreProvider({ scope, fallback, children }: Props) {
  const [{ cache, store }] = useState(() => createCachedStore(scope));
  const [ready, setReady] = useState(false);

  useEffect(() => {
    void Promise.all([
      cache.prefetchQuery(settingsQuery(store)),
      cache.prefetchQuery(projectsQuery(store)),
      cache.prefetchQuery(tasksQuery(store)),
      cache.prefetchQuery(logQuery(store)),
    ]).then(() => setReady(true));
  }, [cache, store]);

  return (
    <QueryClientProvider client={cache}>
      <StoreContext value={store}>{ready ? children : fallback}</StoreContext>
    </QueryClientProvider>
  );
}
