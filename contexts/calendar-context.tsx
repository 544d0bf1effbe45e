import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { dayOf, deviceTimeZone, MINUTE_MS, type Calendar, type WeekStart } from '@/domain/calendar';

const CalendarContext = createContext<Calendar | null>(null);

/** A new object only when the day, the week start or the time zone changes. */
export function useCalendar(): Calendar {
  const calendar = use(CalendarContext);
  if (!calendar) throw new Error('useCalendar needs a CalendarProvider above it.');
  return calendar;
}

export function CalendarProvider({ weekStart, children }: { weekStart: WeekStart; children: ReactNode }) {
  const [today, setToday] = useState(() => dayOf(Date.now()));
  const [timeZone, setTimeZone] = useState(deviceTimeZone);

  useEffect(() => {
    let nextLook: ReturnType<typeof setTimeout>;
    // Looking on each minute catches midnight, and also a clock or zone that is changed under us.
    const look = () => {
      clearTimeout(nextLook);
      setToday(dayOf(Date.now()));
      setTimeZone(deviceTimeZone());
      nextLook = setTimeout(look, MINUTE_MS - (Date.now() % MINUTE_MS));
    };
    look();
    const foreground = AppState.addEventListener('change', look);
    return () => {
      clearTimeout(nextLook);
      foreground.remove();
    };
  }, []);

  const calendar = useMemo(() => ({ today, weekStart, timeZone }), [today, weekStart, timeZone]);
  return <CalendarContext value={calendar}>{children}</CalendarContext>;
}
