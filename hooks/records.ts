import { useQuery, useSuspenseQuery } from '@tanstack/react-query';

import { useStore } from '@/contexts/store-context';
import { logQuery, projectsQuery, settingsQuery, tasksQuery } from '@/contexts/store-queries';
import type { Kind, LoggedSession, Project, Records, Task } from '@/domain/records';
import { readLiveRecord } from '@/services/database/reads';
import type { Setting } from '@/services/database/settings';

const NO_SESSIONS: readonly LoggedSession[] = [];

export function useProjects(): Project[] {
  return useSuspenseQuery(projectsQuery(useStore())).data;
}

export function useProject(id: string | null | undefined): Project | undefined {
  return useProjects().find((project) => project.id === id);
}

/** Archived projects are left out, unless one is the current choice. */
export function usePickableProjects(currentId?: string | null): Project[] {
  return useProjects().filter(({ id, status }) => status !== 'archived' || id === currentId);
}

/** Looks up a project's sessions, oldest first. The array keeps its identity until one of them changes. */
export function useSessionLog(): (projectId: string) => readonly LoggedSession[] {
  const { byProject } = useSuspenseQuery(logQuery(useStore())).data;
  return (projectId) => byProject.get(projectId) ?? NO_SESSIONS;
}

/** The open tasks, and those ticked lately. */
export function useTasks(): Task[] {
  return useSuspenseQuery(tasksQuery(useStore())).data;
}

export function useSetting<T>({ key, initial }: Setting<T>): T {
  const select = (settings: Record<string, unknown>) => (key in settings ? (settings[key] as T) : initial);
  return useSuspenseQuery({ ...settingsQuery(useStore()), select }).data;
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
