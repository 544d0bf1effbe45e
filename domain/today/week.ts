import { weekOf, type Calendar, type Day, type DayRange } from '../calendar';
import { byPhase, type Phase } from '../phases';
import type { SessionFacts } from '../records';
import { sessionDay } from '../sessions/days';
import type { RecentWork } from '../statistics/recent-work';
import { itemsWithin, secondsOf, totalsOfSessions, totalsWithin } from '../statistics/totals';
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
  const firstDay = Math.min(...works.map(({ runs }) => runs[0]?.first ?? Infinity));
  const secondsWithin = (range: DayRange) =>
    works.reduce((sum, work) => sum + secondsOf(totalsWithin(work.days, range)), 0);
  return {
    days,
    seconds: secondsWithin(week),
    usualSeconds: usualWeekSecondsOf(secondsWithin, firstDay, calendar),
  };
}
