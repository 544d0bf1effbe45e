import type { Calendar, Day } from '../calendar';
import type { SessionFacts } from '../records';
import { sessionDay } from '../sessions/days';
import { sessionsOn } from './day-totals';
import { targetFiguresOf, type Goals } from './goal-statistics';
import { projectTotal } from './progress';
import { runUpTo } from './streaks';
import { gainedOf, secondsOf, totalsOfSessions } from './totals';

export interface TodayStatistics<S> {
  sessions: S[];
  /** Net of cuts. */
  words: number;
  added: number;
  cut: number;
  seconds: number;
  streak: number;
  todayTarget: number | null;
}

/**
 * What Today shows of one project, without the tally of its history. `sessions` are in the order of their days,
 * and `heldDays` are those on which a timer that is still running, or a draft not yet saved, began.
 */
export function todayStatisticsOf<S extends SessionFacts>(
  sessions: readonly S[],
  goals: Goals,
  calendar: Calendar,
  heldDays: readonly Day[] = [],
): TodayStatistics<S> {
  const { today } = calendar;
  const todays = sessionsOn(sessions, today, calendar);
  const totals = totalsOfSessions(todays);
  return {
    sessions: todays,
    words: totals.words,
    added: gainedOf(totals),
    cut: totals.cut,
    seconds: secondsOf(totals),
    streak: runUpTo(sessions, (session) => sessionDay(session, calendar), today, heldDays),
    todayTarget: targetFiguresOf(goals, projectTotal(goals, sessions), totals.words, today).todayTarget,
  };
}
