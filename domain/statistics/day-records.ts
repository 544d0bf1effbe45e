import type { Day } from '../calendar';
import { dayStreakOf } from './streaks';
import type { DayTotals } from './totals';

export interface DayRecords {
  currentStreak: number;
  longestStreak: number;
  bestDayByWords: DayTotals | null;
  bestDayByTime: DayTotals | null;
  /** The day with the most words cut, or null if nothing ever was. */
  biggestCut: DayTotals | null;
}

/** Streaks and best days, from the active days in order. The earliest of equal days is the best. */
export function dayRecordsOf(
  days: readonly DayTotals[],
  today: Day,
  heldDays: readonly Day[] = [],
): DayRecords {
  const currentStreak = dayStreakOf(days, ({ day }) => day, today, heldDays);
  let bestDayByWords: DayTotals | null = null;
  let bestDayByTime: DayTotals | null = null;
  let biggestCut: DayTotals | null = null;
  let mostWords = -Infinity;
  let mostMs = 0;
  let mostCut = 0;
  let longestStreak = currentStreak;
  let run = 0;
  let dayAfterRun: Day | null = null;
  for (let index = 0, count = days.length; index < count; index++) {
    const totals = days[index]!;
    const { day, words, ms, cut } = totals;
    run = day === dayAfterRun ? run + 1 : 1;
    dayAfterRun = day + 1;
    if (run > longestStreak) longestStreak = run;
    if (words > mostWords) {
      mostWords = words;
      bestDayByWords = totals;
    }
    if (ms > mostMs) {
      mostMs = ms;
      bestDayByTime = totals;
    }
    if (cut > mostCut) {
      mostCut = cut;
      biggestCut = totals;
    }
  }
  return { currentStreak, longestStreak, bestDayByWords, bestDayByTime, biggestCut };
}
