import { isDayOff, wallStartOfDay, weekOf, type Calendar, type Day } from '../calendar';
import { bisect } from '../sessions/bisect';
import { HOUR_MS } from '../time-units';
import { zoneOffsetMs } from '../time-zones';
import type { Run } from './day-log';

export interface Streaks {
  currentStreak: number;
  longestStreak: number;
  weekStreak: number;
  activeWeeks: number;
}

/** Clocks that are further apart than this lie on either side of the date line. */
const DATE_LINE_MS = 12 * HOUR_MS;
const isOverDateLine = (from: Run, to: Run) => to.utcOffset - from.utcOffset > DATE_LINE_MS;

/** Today, or tomorrow for a writer who has worked on it already and then flown back over the date line. */
function latestDayOf(runs: readonly Run[], { today, timeZone }: Calendar): Run {
  const here = { first: today, last: today, utcOffset: zoneOffsetMs(wallStartOfDay(today, 12), timeZone) };
  const run = runs.findLast(({ first }) => first <= today + 1);
  return run && run.last > today && isOverDateLine(here, run)
    ? { ...run, first: today + 1, last: today + 1 }
    : here;
}

/** Whether every day between the two was a day off, was held, or was the one that a flight skipped. */
function isUnbroken(from: Run, to: Run, calendar: Calendar, heldDays: readonly Day[]): boolean {
  let skipped = isOverDateLine(from, to) ? 1 : 0;
  for (let day = from.last + 1; day < to.first; day++) {
    if (!isDayOff(day, calendar) && !heldDays.includes(day) && skipped-- === 0) return false;
  }
  return true;
}

/** `weeks` are the first days of the active ones, in order. This week may still be empty. */
function weekStreakOf(weeks: readonly Day[], thisWeek: Day, heldDays: readonly Day[]): number {
  const latest = bisect(weeks, (week) => week > thisWeek) - 1;
  for (let streak = 0, week = thisWeek; ; week -= 7) {
    if (weeks[latest - streak] === week) streak++;
    else if (week < thisWeek && !heldDays.some((day) => day >= week && day < week + 7)) return streak;
  }
}

/** `runs` are in order. A held day has timed work that is not saved yet: it keeps a streak alive, and counts once saved. */
export function streaksOf(runs: readonly Run[], calendar: Calendar, heldDays: readonly Day[]): Streaks {
  const now = latestDayOf(runs, calendar);
  const today = now.first;
  const held = today > calendar.today ? [...heldDays, calendar.today] : heldDays;

  const weeks: Day[] = [];
  let nextWeek = weekOf(runs[0]?.first ?? today, calendar.weekStart).first;
  let streak = 0;
  let longestStreak = 0;
  let before: Run | undefined;
  // A wrong clock can leave days ahead, which are no part of the current streak.
  let current: Run | undefined;
  let currentStreak = 0;
  for (let index = 0, count = runs.length; index < count; index++) {
    const run = runs[index]!;
    const { first, last } = run;
    if (before && !isUnbroken(before, run, calendar, held)) streak = 0;
    streak += last - first + 1;
    if (streak > longestStreak) longestStreak = streak;
    if (first <= today) {
      current = run;
      currentStreak = last > today ? streak - (last - today) : streak;
    }
    for (; nextWeek <= last; nextWeek += 7) if (nextWeek + 7 > first) weeks.push(nextWeek);
    before = run;
  }

  return {
    currentStreak: current && isUnbroken(current, now, calendar, held) ? currentStreak : 0,
    longestStreak,
    weekStreak: weekStreakOf(weeks, weekOf(today, calendar.weekStart).first, held),
    activeWeeks: weeks.length,
  };
}
