import type { Day } from '../calendar';
import type { DayTotals } from './totals';

export interface DayRecords {
  currentStreak: number;
  longestStreak: number;
  bestDayByWords: DayTotals | null;
  bestDayByTime: DayTotals | null;
}

/** Streaks and best days, from the active days in order. The earliest of equal days is the best. */
export function dayRecordsOf(days: readonly DayTotals[], today: Day): DayRecords {
  let bestDayByWords: DayTotals | null = null;
  let bestDayByTime: DayTotals | null = null;
  let mostWords = -Infinity;
  let mostMs = 0;
  let currentStreak = 0;
  let longestStreak = 0;
  let run = 0;
  let dayAfterRun: Day | null = null;
  for (let index = 0, count = days.length; index < count; index++) {
    const totals = days[index]!;
    const { day, words, ms } = totals;
    run = day === dayAfterRun ? run + 1 : 1;
    dayAfterRun = day + 1;
    if (run > longestStreak) longestStreak = run;
    // Yesterday's run stands until midnight, as today may still get its session.
    if (day === today || dayAfterRun === today) currentStreak = run;
    if (words > mostWords) {
      mostWords = words;
      bestDayByWords = totals;
    }
    if (ms > mostMs) {
      mostMs = ms;
      bestDayByTime = totals;
    }
  }
  return { currentStreak, longestStreak, bestDayByWords, bestDayByTime };
}
