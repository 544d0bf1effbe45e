import { weekOf, type Calendar, type Day, type DayRange } from '../calendar';
import { byPhase, type Phase } from '../phases';
import type { SessionFacts } from '../records';
import { sessionDay } from '../sessions/days';
import type { RecentWork } from '../statistics/recent-work';
import { itemsWithin, secondsOf, totalsOfSessions } from '../statistics/totals';
import { usualWeekSecondsOf } from '../statistics/usual-week';

export interface Week {
  days: { day: Day; seconds: number; byPhase: Record<Phase, number> }[];
  seconds: number;
  /** By today's weekday. */
  usualSeconds: number | null;
}

/** This week's time, in all projects together. */
export function thisWeekOf(works: readonly RecentWork<SessionFacts>[], calendar: Calendar): Week {
  const within = (range: DayRange) =>
    works.flatMap(({ sessions }) => itemsWithin(sessions, range, (session) => sessionDay(session, calendar)));
  const timeOf = (sessions: SessionFacts[]) => secondsOf(totalsOfSessions(sessions));
  const week = weekOf(calendar.today, calendar.weekStart);
  const days = Array.from({ length: 7 }, (_, index) => {
    const day = week.first + index;
    const sessions = within({ first: day, last: day });
    const secondsIn = (phase: Phase) => timeOf(sessions.filter((session) => session.phase === phase));
    return { day, seconds: timeOf(sessions), byPhase: byPhase(secondsIn) };
  });
  const firstDay = Math.min(...works.map(({ activeDays }) => activeDays[0]?.day ?? Infinity));
  return {
    days,
    seconds: timeOf(within(week)),
    usualSeconds: usualWeekSecondsOf((range) => timeOf(within(range)), firstDay, calendar),
  };
}
