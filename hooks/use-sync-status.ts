import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useStore, useSyncScheduler } from '@/contexts/store-context';
import { readFailedChanges } from '@/services/sync/failed-changes';
import { FIRST_DOWNLOAD_ENDED } from '@/services/sync/first-download';

import { useSetting } from './records';

export function useSyncStatus() {
  const { subscribe, getStatus } = useSyncScheduler();
  return useSyncExternalStore(subscribe, getStatus);
}

export function useFailedChanges() {
  const store = useStore();
  return useQuery({ queryKey: ['records', 'failed'], queryFn: () => readFailedChanges(store), gcTime: 0 })
    .data;
}

/** Until it has, the account may hold work that this device lacks, so nothing may be called empty or complete. */
export const useFirstDownloadEnded = () => useSetting(FIRST_DOWNLOAD_ENDED);
