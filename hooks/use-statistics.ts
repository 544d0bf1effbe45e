import { useMemo } from 'react';

import { useCalendar } from '@/contexts/calendar-context';
import type { Project } from '@/domain/records';
import { measuresOf, type Measures } from '@/domain/statistics/measure';
import { projectStatisticsOf, type ProjectStatistics } from '@/domain/statistics/project-statistics';
import { tallyOf, type Tally } from '@/domain/statistics/tally';

import { useProjects, useSessionLog } from './records';
import { useHeldDays } from './use-timer-days';

/** With null, of all projects together, archived ones too. */
export function useTally(project: Project | null): Tally {
  const projects = useProjects();
  const sessionsOf = useSessionLog();
  const sessions = useMemo(
    () =>
      project
        ? sessionsOf(project.id)
        : projects.flatMap(({ id }) => sessionsOf(id)).sort((a, b) => a.wallStart - b.wallStart),
    [project, projects, sessionsOf],
  );
  return tallyOf(sessions, useCalendar());
}

export function useProjectStatistics(project: Project): ProjectStatistics {
  const calendar = useCalendar();
  const tally = useTally(project);
  const heldDaysOf = useHeldDays();
  return useMemo(
    () => projectStatisticsOf(tally, project, calendar, (filter) => heldDaysOf(project.id, filter)),
    [tally, project, calendar, heldDaysOf],
  );
}

/** Each phase's measure in one project, or with null in all of them. It waits for the session log. */
export function useMeasures(projectId: string | null): Measures {
  const projects = useProjects();
  const sessionsOf = useSessionLog();
  return useMemo(
    () =>
      measuresOf(projectId === null ? projects.flatMap(({ id }) => sessionsOf(id)) : sessionsOf(projectId)),
    [projectId, projects, sessionsOf],
  );
}
