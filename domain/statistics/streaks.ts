import { isDayOff, wallStartOfDay, weekOf, type Calendar, type Day } from '../calendar';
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

/**
 * `days` are the active ones, in order. A held day has timed work that is not saved yet: it keeps a run alive, and
 * counts once it is saved.
 */
export function streaksOf(days: readonly ActiveDay[], calendar: Calendar, heldDays: readonly Day[]): Streaks {
  const latest = latestDayOf(days, calendar);
  const held = latest.day > calendar.today ? [...heldDays, calendar.today] : heldDays;
  const thisWeek = weekOf(latest.day, calendar.weekStart).first;
  const weeksAgo = (day: Day) => Math.ceil((thisWeek - day) / 7);

  const activeWeeks = new Set<number>();
  let nextWeek = -Infinity;
  let run = 0;
  let longestStreak = 0;
  let currentStreak = 0;
  let currentEnd: ActiveDay | undefined;
  for (let index = 0, count = days.length, lastDay = -Infinity; index < count; index++) {
    const active = days[index]!;
    const { day } = active;
    run =
      day === lastDay + 1 || (index > 0 && isUnbroken(days[index - 1]!, active, calendar, held))
        ? run + 1
        : 1;
    lastDay = day;
    if (run > longestStreak) longestStreak = run;
    if (day <= latest.day) {
      currentStreak = run;
      currentEnd = active;
    }
    if (day >= nextWeek) {
      const ago = weeksAgo(day);
      activeWeeks.add(ago);
      nextWeek = thisWeek - 7 * ago + 7;
    }
  }
  if (currentEnd && !isUnbroken(currentEnd, latest, calendar, held)) currentStreak = 0;

  // This week may still be empty.
  const openWeeks = [0, ...held.map(weeksAgo)];
  let weekStreak = 0;
  for (let ago = 0; activeWeeks.has(ago) || openWeeks.includes(ago); ago++) {
    if (activeWeeks.has(ago)) weekStreak++;
  }
  return { currentStreak, longestStreak, weekStreak, activeWeeks: activeWeeks.size };
}
