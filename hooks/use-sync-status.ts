import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useStore, useSyncScheduler } from '@/contexts/store-context';
import { readFailedChanges } from '@/services/sync/failed-changes';

export function useSyncStatus() {
  const { subscribe, getStatus } = useSyncScheduler();
  return useSyncExternalStore(subscribe, getStatus);
}

export function useFailedChanges() {
  const store = useStore();
  return useQuery({ queryKey: ['records', 'failed'], queryFn: () => readFailedChanges(store), gcTime: 0 })
    .data;
}
