import { isDayOff, workingDaysIn, type Calendar, type Day } from '../calendar';
import type { DraftDay } from './draft-days';

/** The active days behind the projected finish. */
export const PACE_DAYS = 14;
/** The calendar days behind the likely finish, at most and at least. */
export const REAL_PACE_DAYS = 28;
export const FEWEST_REAL_PACE_DAYS = 7;
/** Among at least this many days with a gain, the largest counts for at most so many times the next. */
const FEWEST_DAYS_TO_LIMIT = 7;
const LARGEST_DAY_RATIO = 3;
const MOST_PROJECTED_DAYS = 36_500;

export interface Finishes {
  /** If every day from now is like the recent active days, which gained `recentPace` each. */
  projectedFinish: Day | null;
  recentPace: number | null;
  /** At `realPace` a working day, which is that of the `realPaceDays` calendar days before today. */
  likelyFinish: Day | null;
  realPace: number | null;
  realPaceDays: number;
  /** At the best and at the worst of those four weeks. */
  earliestFinish: Day | null;
  latestFinish: Day | null;
}

/** Kept as a fraction: dividing last stops an exact number of days from being rounded up to one more. */
interface DailyPace {
  gain: number;
  days: number;
}

type Gain = Pick<DraftDay, 'day' | 'gain'>;

/** Weeks of research or outlining do not slow a draft that has not begun. */
export const isUnderWay = ({ gain, hasWriting }: DraftDay) => hasWriting || gain !== 0;

/** Whether these days, latest first, reach as far back as any finish looks. */
export function reachFarEnough(days: readonly DraftDay[], today: Day): boolean {
  const earliest = days.at(-1)!;
  return (
    (days.at(-PACE_DAYS)?.day ?? today) < today &&
    earliest.day <= today - REAL_PACE_DAYS &&
    isUnderWay(earliest)
  );
}

export const daysBefore = <T extends Gain>(today: Day, count: number, days: readonly T[]) =>
  days.filter(({ day }) => day < today && day >= today - count);

export const gainIn = (days: readonly Gain[]) => days.reduce((sum, { gain }) => sum + gain, 0);

/** A pasted chapter brings the finish nearer by its words, and says little about the pace. */
function withLargestLimited(days: readonly Gain[]): Gain[] {
  const bySize = days.filter(({ gain }) => gain !== 0).sort((a, b) => Math.abs(b.gain) - Math.abs(a.gain));
  const limit =
    bySize.length < FEWEST_DAYS_TO_LIMIT ? Infinity : LARGEST_DAY_RATIO * Math.abs(bySize[1]!.gain);
  return bySize.map(({ day, gain }) => ({ day, gain: Math.max(-limit, Math.min(limit, gain)) }));
}

/** Today is first brought up to the pace, if it is a working day. */
function finishAt(
  pace: DailyPace | null,
  toGo: number | null,
  gainToday: number,
  calendar: Pick<Calendar, 'today' | 'daysOff'>,
): Day | null {
  if (!toGo || !pace || pace.gain <= 0) return null;
  const { today, daysOff } = calendar;
  const stillToday = isDayOff(today, calendar)
    ? 0
    : Math.max(0, pace.gain - Math.max(0, gainToday) * pace.days);
  const workingDays = Math.max(0, Math.ceil((toGo * pace.days - stillToday) / pace.gain));
  if (workingDays > MOST_PROJECTED_DAYS) return null;
  const inAWeek = 7 - daysOff.length;
  const weeks = Math.max(0, Math.ceil(workingDays / inAWeek) - 1);
  let finish = today + 7 * weeks;
  for (let left = workingDays - weeks * inAWeek; left > 0;) if (!isDayOff(++finish, calendar)) left--;
  return finish - today > MOST_PROJECTED_DAYS ? null : finish;
}

/** `days` are the current draft's, latest first. */
export function finishesOf(
  days: readonly DraftDay[],
  toGo: number | null,
  gainToday: number,
  calendar: Calendar,
): Finishes {
  const { today } = calendar;
  const before = days.filter(({ day }) => day < today).slice(0, PACE_DAYS);
  const active = before.length > 0 ? before : days.filter(({ day }) => day === today);
  const recent = active.length > 0 ? { gain: gainIn(active), days: active.length } : null;

  const realPaceDays = Math.max(
    0,
    Math.min(REAL_PACE_DAYS, today - (days.findLast(isUnderWay)?.day ?? today)),
  );
  const gains = withLargestLimited(daysBefore(today, realPaceDays, days));
  const paceBefore = (end: Day, count: number) => ({
    gain: gainIn(daysBefore(end, count, gains)),
    days: workingDaysIn({ first: end - count, last: end - 1 }, calendar),
  });
  const real = realPaceDays < FEWEST_REAL_PACE_DAYS ? null : paceBefore(today, realPaceDays);
  const likelyFinish = finishAt(real, toGo, gainToday, calendar);
  const weeks =
    realPaceDays === REAL_PACE_DAYS && likelyFinish !== null
      ? [0, 7, 14, 21].map((back) => paceBefore(today - back, 7)).sort((a, b) => b.gain - a.gain)
      : [];
  return {
    projectedFinish: finishAt(recent, toGo, gainToday, { today, daysOff: [] }),
    recentPace: recent && recent.gain / recent.days,
    likelyFinish,
    realPace: real && real.gain / real.days,
    realPaceDays,
    earliestFinish: finishAt(weeks[0] ?? null, toGo, gainToday, calendar),
    latestFinish: finishAt(weeks.at(-1) ?? null, toGo, gainToday, calendar),
  };
}
