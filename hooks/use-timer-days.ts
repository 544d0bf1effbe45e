import { useCalendar } from '@/contexts/calendar-context';
import { dayOf, type Day } from '@/domain/calendar';
import type { Phase, PhaseFilter } from '@/domain/phases';
import { TIMER } from '@/services/timer';

import { useSetting } from './records';

interface TimedWork {
  projectId: string;
  phase: Phase;
  /** The day that its session will belong to. */
  day: Day;
}

/** The timer while it is running or paused. It does not change with each second. */
export function useRunningTimer(): TimedWork | null {
  const timer = useSetting(TIMER);
  const calendar = useCalendar();
  const { projectId, phase } = timer;
  const day = timer.status === 'idle' ? null : dayOf(timer.startedAt, calendar);
  return projectId === null || day === null ? null : { projectId, phase, day };
}

/** Looks up the days of timed work that is not saved yet, which hold a streak. Null stands for any project. */
export function useHeldDays(): (projectId: string | null, filter?: PhaseFilter) => Day[] {
  const running = useRunningTimer();
  const unsaved = running ? [running] : [];
  return (projectId, filter = 'all') =>
    unsaved
      .filter((work) => (projectId ?? work.projectId) === work.projectId)
      .filter(({ phase }) => filter === 'all' || phase === filter)
      .map(({ day }) => day);
}
