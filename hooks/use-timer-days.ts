import { useMemo } from 'react';

import { useCalendar } from '@/contexts/calendar-context';
import type { Day } from '@/domain/calendar';
import type { Phase, PhaseFilter } from '@/domain/phases';
import { sessionDay } from '@/domain/sessions/days';
import { TIMER } from '@/services/timer/timer';

import { useSetting } from './records';
import { useUnsavedParts } from './use-unsaved';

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
  const day =
    timer.status === 'idle'
      ? null
      : sessionDay({ startAt: timer.startedAt, timeZone: timer.timeZone }, calendar);
  return useMemo(
    () => (projectId === null || day === null ? null : { projectId, phase, day }),
    [projectId, phase, day],
  );
}

/** Looks up the days of timed work that is not saved yet, which hold a streak. Null stands for any project. */
export function useHeldDays(): (projectId: string | null, filter?: PhaseFilter) => Day[] {
  const calendar = useCalendar();
  const running = useRunningTimer();
  const finished = useUnsavedParts().map((part) => ({ ...part, day: sessionDay(part, calendar) }));
  const unsaved: TimedWork[] = running ? [...finished, running] : finished;
  return (projectId, filter = 'all') =>
    unsaved
      .filter((work) => projectId === null || work.projectId === projectId)
      .filter(({ phase }) => filter === 'all' || phase === filter)
      .map(({ day }) => day);
}
