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

/**
 * `days` are the active ones, in order. A held day has timed work that is not saved yet: it keeps a run alive, and
 * counts once it is saved.
 */
export function streaksOf(days: readonly ActiveDay[], calendar: Calendar, heldDays: readonly Day[]): Streaks {
  if (days.length === 0) return { currentStreak: 0, longestStreak: 0, weekStreak: 0, activeWeeks: 0 };
  const latest = latestDayOf(days, calendar);
  const held = latest.day > calendar.today ? [...heldDays, calendar.today] : heldDays;
  const current = bisect(days, ({ day }) => day > latest.day) - 1;

  const weeks: Day[] = [];
  let nextWeek = weekOf(days[0]!.day, calendar.weekStart).first;
  let nextDay = days[0]!.day;
  let runStart = 0;
  let currentStart = 0;
  let longestStreak = 0;
  for (let index = 0, count = days.length; index < count; index++) {
    const { day } = days[index]!;
    if (day !== nextDay && !isUnbroken(days[index - 1]!, days[index]!, calendar, held)) {
      if (index - runStart > longestStreak) longestStreak = index - runStart;
      runStart = index;
      if (index <= current) currentStart = index;
    }
    nextDay = day + 1;
    if (day >= nextWeek) {
      const week = day - ((day - nextWeek) % 7);
      weeks.push(week);
      nextWeek = week + 7;
    }
  }

  return {
    currentStreak:
      current >= 0 && isUnbroken(days[current]!, latest, calendar, held) ? current - currentStart + 1 : 0,
    longestStreak: Math.max(longestStreak, days.length - runStart),
    weekStreak: weekStreakOf(weeks, weekOf(latest.day, calendar.weekStart).first, held),
    activeWeeks: weeks.length,
  };
}
