import { queryOptions, type QueryClient } from '@tanstack/react-query';

import { DAY_MS } from '@/domain/time-units';
import { deviceTimeZone } from '@/domain/time-zones';
import { readCurrentTasks, readProjects } from '../database/reads';
import { readSessionLog, type SessionLog } from '../database/session-log';
import { readAllSettings, readSetting, settingOfJson, type Setting } from '../database/settings';
import type { Store } from '../database/store';
import { readUnsavedForms, UNSAVED } from '../unsaved/unsaved-forms';

// A key that starts with `records` is read again whenever that topic is invalidated.

/** Read once, on opening the account. After that each setting has its own entry, and is read again alone. */
export const openingSettingsQuery = (store: Store) =>
  queryOptions({ queryKey: ['opening settings'], queryFn: () => readAllSettings(store), gcTime: Infinity });

export const openingSetting = <T>(store: Store, cache: QueryClient, setting: Setting<T>) =>
  settingOfJson(setting, cache.getQueryData(openingSettingsQuery(store).queryKey)?.get(setting.key));

export const settingKey = ({ key }: Setting<unknown>) => ['setting', key];

export const settingQuery = <T>(store: Store, cache: QueryClient, setting: Setting<T>) =>
  queryOptions({
    queryKey: settingKey(setting),
    queryFn: () => readSetting(store, setting),
    initialData: () => openingSetting(store, cache, setting),
  });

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
      readSessionLog(store, deviceTimeZone(), client.getQueryData(queryKey)),
    structuralSharing: false,
    gcTime: Infinity,
  });

export const unsavedQuery = (store: Store) =>
  queryOptions({ queryKey: [UNSAVED], queryFn: () => readUnsavedForms(store), gcTime: Infinity });
