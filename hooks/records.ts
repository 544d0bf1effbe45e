import { useQuery, useQueryClient, useSuspenseQuery } from '@tanstack/react-query';

import { useLogSummary } from '@/contexts/log-summary-context';
import { useStore } from '@/contexts/store-context';
import { logQuery, projectsQuery, settingQuery, tasksQuery } from '@/services/cache/queries';
import type { DraftedProject } from '@/domain/drafts/drafts';
import type { Kind, LoggedSession, Records, Task } from '@/domain/records';
import { MEASURES_OF_NO_SESSIONS } from '@/domain/statistics/measure';
import type { RecentWork } from '@/domain/statistics/recent-work';
import { readLiveRecord } from '@/services/database/reads';
import { sessionsOfProject } from '@/services/database/session-log';
import type { Setting } from '@/services/database/settings';

const NO_SESSIONS: readonly LoggedSession[] = [];
const NO_WORK: RecentWork<LoggedSession> = {
  total: 0,
  gained: 0,
  measures: MEASURES_OF_NO_SESSIONS,
  runs: [],
  days: [],
  sessions: [],
};

export function useProjects(): DraftedProject[] {
  return useSuspenseQuery(projectsQuery(useStore())).data;
}

export function useProject(id: string | null | undefined): DraftedProject | undefined {
  return useProjects().find((project) => project.id === id);
}

/** Archived projects are left out, unless one is the current choice. */
export function usePickableProjects(currentId?: string | null): DraftedProject[] {
  return useProjects().filter(({ id, status }) => status !== 'archived' || id === currentId);
}

/**
 * Looks up a project's sessions, in the order of their days and with their changes worked out. The array
 * keeps its identity until one of them, the start count or a draft changes.
 */
export function useSessionLog(): (projectId: string) => readonly LoggedSession[] {
  const log = useSuspenseQuery(logQuery(useStore())).data;
  const projects = useProjects();
  return (projectId) => {
    const project = projects.find(({ id }) => id === projectId);
    return project ? sessionsOfProject(log, project) : NO_SESSIONS;
  };
}

/** Unlike `useSessionLog`, this never waits, so it is what Today reads. */
export function useRecentWork(): (projectId: string) => RecentWork<LoggedSession> {
  const { projects } = useLogSummary();
  return (projectId) => projects[projectId] ?? NO_WORK;
}

/** The open tasks, and those ticked lately. */
export function useTasks(): Task[] {
  return useSuspenseQuery(tasksQuery(useStore())).data;
}

export function useSetting<T>(setting: Setting<T>): T {
  return useQuery(settingQuery(useStore(), useQueryClient(), setting)).data as T;
}

/** One whole record: undefined while it loads, and null when there is none. */
export function useRecord<K extends Kind>(kind: K, id: string): Records[K] | null | undefined {
  const store = useStore();
  return useQuery({
    queryKey: ['records', kind, id],
    queryFn: () => readLiveRecord(store, kind, id),
    gcTime: 0,
  }).data;
}
