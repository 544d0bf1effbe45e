import { createContext, use, useMemo, useState, type ReactNode } from 'react';

import { dayOf, type Calendar } from '@/domain/calendar';
import { MINUTE_MS } from '@/domain/time-units';
import { deviceTimeZone } from '@/domain/time-zones';

import { useNow } from '@/hooks/use-now';

const CalendarContext = createContext<Calendar | null>(null);

/** A new object only when the day, a preference or the time zone changes. */
export function useCalendar(): Calendar {
  const calendar = use(CalendarContext);
  if (!calendar) throw new Error('useCalendar needs a CalendarProvider above it.');
  return calendar;
}

export function CalendarProvider({
  weekStart,
  daysOff,
  dayEndHour,
  children,
}: Pick<Calendar, 'weekStart' | 'daysOff' | 'dayEndHour'> & { children: ReactNode }) {
  // Looking on each minute catches the end of the day, and also a clock or zone that is changed under us.
  const now = useNow(MINUTE_MS);
  const timeZone = useTimeZoneAt(now);
  const today = dayOf(now, { timeZone, dayEndHour });
  const calendar = useMemo(
    () => ({ today, weekStart, daysOff, dayEndHour, timeZone }),
    [today, weekStart, daysOff, dayEndHour, timeZone],
  );
  return <CalendarContext value={calendar}>{children}</CalendarContext>;
}

/** Looks again whenever `now` moves. */
function useTimeZoneAt(now: number): string {
  const [seen, setSeen] = useState(() => ({ now, timeZone: deviceTimeZone() }));
  if (seen.now !== now) setSeen({ now, timeZone: deviceTimeZone() });
  return seen.timeZone;
}
