import { createContext, use, useMemo, type ReactNode } from 'react';

import { calendarAt, MINUTE_MS, type Calendar, type WeekStart } from '@/domain/calendar';

import { useNow } from './use-now';

const CalendarContext = createContext<Calendar | null>(null);

/** A new object only when the day, the week start or the time zone changes. */
export function useCalendar(): Calendar {
  const calendar = use(CalendarContext);
  if (!calendar) throw new Error('useCalendar needs a CalendarProvider above it.');
  return calendar;
}

export function CalendarProvider({ weekStart, children }: { weekStart: WeekStart; children: ReactNode }) {
  // Looking on each minute catches midnight, and also a clock or zone that is changed under us.
  const { today, timeZone } = calendarAt(useNow(MINUTE_MS), weekStart);
  const calendar = useMemo(() => ({ today, weekStart, timeZone }), [today, weekStart, timeZone]);
  return <CalendarContext value={calendar}>{children}</CalendarContext>;
}
