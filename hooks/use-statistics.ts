import { useSuspenseQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useCalendar } from '@/contexts/calendar-context';
import { useStore } from '@/contexts/store-context';
import type { DraftedProject } from '@/domain/drafts/drafts';
import type { LoggedSession, Project } from '@/domain/records';
import type { Manuscript } from '@/domain/sessions/manuscript';
import { projectStatisticsOf, type ProjectStatistics } from '@/domain/statistics/project-statistics';
import { keepingTallies, tallyOf, type Tally } from '@/domain/statistics/tally';
import { logQuery } from '@/services/cache/queries';
import { manuscriptOf } from '@/services/database/session-log';

import { useProjects, useSessionLog } from './records';
import { useHeldDays } from './use-timer-days';

/** Apart from the projects' own, one of which begins with the same session. */
const tallyOfAll = keepingTallies();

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
  return (project ? tallyOf : tallyOfAll)(sessions, useCalendar());
}

export function useManuscript(project: DraftedProject): Manuscript<LoggedSession> {
  return manuscriptOf(useSuspenseQuery(logQuery(useStore())).data, project);
}

export function useProjectStatistics(project: DraftedProject): ProjectStatistics {
  const calendar = useCalendar();
  const manuscript = useManuscript(project);
  const tally = tallyOf(manuscript.sessions, calendar);
  const heldDaysOf = useHeldDays();
  return useMemo(
    () =>
      projectStatisticsOf(tally, project, manuscript, calendar, (filter) => heldDaysOf(project.id, filter)),
    [tally, project, manuscript, calendar, heldDaysOf],
  );
}
