import { queryOptions } from '@tanstack/react-query';

import { DAY_MS } from '@/domain/calendar';
import { readCurrentTasks, readProjects } from '@/services/database/reads';
import { readSessionLog, type SessionLog } from '@/services/database/session-log';
import { readAllSettings } from '@/services/database/settings';
import type { Store } from '@/services/database/store';

// Each key starts with the topic that invalidates it.

export const settingsQuery = (store: Store) =>
  queryOptions({ queryKey: ['settings'], queryFn: () => readAllSettings(store), gcTime: Infinity });

export const projectsQuery = (store: Store) =>
  queryOptions({ queryKey: ['records', 'projects'], queryFn: () => readProjects(store), gcTime: Infinity });

export const tasksQuery = (store: Store) =>
  queryOptions({
    queryKey: ['records', 'tasks'],
    // Two days hold all of today in any time zone.
    queryFn: () => readCurrentTasks(store, store.now() - 2 * DAY_MS),
    gcTime: Infinity,
  });

export const logQuery = (store: Store) =>
  queryOptions({
    queryKey: ['records', 'log'],
    queryFn: ({ client, queryKey }): Promise<SessionLog> =>
      readSessionLog(store, client.getQueryData(queryKey)),
    structuralSharing: false,
    gcTime: Infinity,
  });
