import { isDayOff, wallStartOfDay, weekOf, type Calendar, type Day } from '../calendar';
import { bisect } from '../sessions/bisect';
import { HOUR_MS } from '../time-units';
import { zoneOffsetMs } from '../time-zones';
import type { DayTotals } from './totals';

export type ActiveDay = Pick<DayTotals, 'day' | 'utcOffset'>;

export interface Streaks {
  currentStreak: number;
  longestStreak: number;
  weekStreak: number;
  activeWeeks: number;
}

/** Clocks that are further apart than this lie on either side of the date line. */
const DATE_LINE_MS = 12 * HOUR_MS;
const isOverDateLine = (from: ActiveDay, to: ActiveDay) => to.utcOffset - from.utcOffset > DATE_LINE_MS;

/** Today, or tomorrow for a writer who has worked on it already and then flown back over the date line. */
function latestDayOf(days: readonly ActiveDay[], { today, timeZone }: Calendar): ActiveDay {
  const here = { day: today, utcOffset: zoneOffsetMs(wallStartOfDay(today, 12), timeZone) };
  const next = days.findLast(({ day }) => day <= today + 1);
  return next && next.day > today && isOverDateLine(here, next) ? next : here;
}

/** Whether every day between the two was a day off, was held, or was the one that a flight skipped. */
function isUnbroken(from: ActiveDay, to: ActiveDay, calendar: Calendar, heldDays: readonly Day[]): boolean {
  let skipped = isOverDateLine(from, to) ? 1 : 0;
  for (let day = from.day + 1; day < to.day; day++) {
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

function runEndsOf(days: readonly ActiveDay[]): number[] {
  const ends: number[] = [];
  for (let end = 1; end < days.length; end++) if (days[end]!.day > days[end - 1]!.day + 1) ends.push(end);
  return [...ends, days.length];
}

/**
 * `days` are the active ones, in order. A held day has timed work that is not saved yet: it keeps a run alive, and
 * counts once it is saved. A tally has its `runEnds` at hand.
 */
export function streaksOf(
  days: readonly ActiveDay[],
  calendar: Calendar,
  heldDays: readonly Day[],
  runEnds: readonly number[] = runEndsOf(days),
): Streaks {
  if (days.length === 0) return { currentStreak: 0, longestStreak: 0, weekStreak: 0, activeWeeks: 0 };
  const latest = latestDayOf(days, calendar);
  const held = latest.day > calendar.today ? [...heldDays, calendar.today] : heldDays;
  const current = bisect(days, ({ day }) => day > latest.day) - 1;

  const weeks: Day[] = [];
  let nextWeek = weekOf(days[0]!.day, calendar.weekStart).first;
  let streakStart = 0;
  let currentStart = 0;
  let longestStreak = 0;
  for (let run = 0, runs = runEnds.length, start = 0; run < runs; run++) {
    const first = days[start]!;
    if (start > 0 && !isUnbroken(days[start - 1]!, first, calendar, held)) streakStart = start;
    if (start <= current) currentStart = streakStart;
    start = runEnds[run]!;
    if (start - streakStart > longestStreak) longestStreak = start - streakStart;
    for (const last = days[start - 1]!.day; nextWeek <= last; nextWeek += 7)
      if (nextWeek + 7 > first.day) weeks.push(nextWeek);
  }

  return {
    currentStreak:
      current >= 0 && isUnbroken(days[current]!, latest, calendar, held) ? current - currentStart + 1 : 0,
    longestStreak,
    weekStreak: weekStreakOf(weeks, weekOf(latest.day, calendar.weekStart).first, held),
    activeWeeks: weeks.length,
  };
}
