import type { Calendar, Day } from '../calendar';
import { sessionsOn } from './day-totals';
import type { DraftSession } from './draft-days';
import { targetFiguresOf, type Goals } from './goal-statistics';
import type { RecentWork } from './recent-work';
import { streaksOf } from './streaks';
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
 * What Today shows of one project, without the tally of its history. `heldDays` are those on which
 * a timer that is still running, or an unsaved part, began.
 */
export function todayStatisticsOf<S extends DraftSession>(
  work: RecentWork<S>,
  goals: Goals,
  calendar: Calendar,
  heldDays: readonly Day[] = [],
): TodayStatistics<S> {
  const { today } = calendar;
  const todays = sessionsOn(work.sessions, today, calendar);
  const totals = totalsOfSessions(todays);
  return {
    sessions: todays,
    words: totals.words,
    added: gainedOf(totals),
    cut: totals.cut,
    seconds: secondsOf(totals),
    streak: streaksOf(
      work.activeDays.map((day) => ({ day, utcOffset: 0 })),
      calendar,
      heldDays,
    ).currentStreak,
    todayTarget: targetFiguresOf(goals, work, calendar).todayTarget,
  };
}
