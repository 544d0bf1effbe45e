import { queryOptions, type QueryClient } from '@tanstack/react-query';

import { DAY_MS } from '@/domain/time-units';
import { deviceTimeZone } from '@/domain/time-zones';
import { readCurrentTasks, readProjects } from '../database/reads';
import { readSessionLog, type SessionLog } from '../database/session-log';
import { readAllSettings, readSetting, settingOfJson, type Setting } from '../database/settings';
import type { Scope } from '../database/store';
import { readUnsavedForms, UNSAVED } from '../unsaved/unsaved-forms';

// A key that starts with `records` is read again whenever that topic is invalidated.

/** Read once, on opening the account. After that each setting has its own entry, and is read again alone. */
export const openingSettingsQuery = (scope: Scope) =>
  queryOptions({ queryKey: ['opening settings'], queryFn: () => readAllSettings(scope), gcTime: Infinity });

export const openingSetting = <T>(scope: Scope, cache: QueryClient, setting: Setting<T>) =>
  settingOfJson(setting, cache.getQueryData(openingSettingsQuery(scope).queryKey)?.get(setting.key));

export const settingKey = ({ key }: Setting<unknown>) => ['setting', key];

export const settingQuery = <T>(scope: Scope, cache: QueryClient, setting: Setting<T>) =>
  queryOptions({
    queryKey: settingKey(setting),
    queryFn: () => readSetting(scope, setting),
    initialData: () => openingSetting(scope, cache, setting),
  });

export const projectsQuery = (scope: Scope) =>
  queryOptions({ queryKey: ['records', 'projects'], queryFn: () => readProjects(scope), gcTime: Infinity });

export const tasksQuery = (scope: Scope) =>
  queryOptions({
    queryKey: ['records', 'tasks'],
    // Two days hold all of today in any time zone.
    queryFn: () => readCurrentTasks(scope, Date.now() - 2 * DAY_MS),
    gcTime: Infinity,
  });

export const logQuery = (scope: Scope) =>
  queryOptions({
    queryKey: ['records', 'log'],
    queryFn: ({ client, queryKey }): Promise<SessionLog> =>
      readSessionLog(scope, deviceTimeZone(), client.getQueryData(queryKey)),
    structuralSharing: false,
    gcTime: Infinity,
  });

export const unsavedQuery = (scope: Scope) =>
  queryOptions({ queryKey: [UNSAVED], queryFn: () => readUnsavedForms(scope), gcTime: Infinity });
