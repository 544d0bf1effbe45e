import { dayOfWallTime, wallStartOfDay, type Day } from '../calendar';
import type { SessionFacts } from '../records';
import { bisect } from './bisect';
import { wordsPerHour } from './measures';

const LEAP_WORDS = 3000;
const LEAP_TIMES_BEST = 3;
const DAYS_COMPARED = 30;
const UNLIKELY_WORDS_PER_HOUR = 5000;
const UNLIKELY_CUT_PER_HOUR = 10_000;
/** A paragraph or a page can go in a moment. */
const SMALL_CUT = 500;

/** A writer's sessions, in one list or several, each in order of start and with its changes worked out. */
export type ChangeLogs = readonly (readonly Pick<SessionFacts, 'wallStart' | 'wordsAdded'>[])[];

/** Whether a change on `day` is large, and far beyond any of the writer's latest active days before it. */
export function isLeap(change: number, day: Day, logs: ChangeLogs, dayEndHour: number): boolean {
  if (Math.abs(change) <= LEAP_WORDS) return false;
  const days = new Map<Day, number>();
  for (const sessions of logs) {
    const seen = new Set<Day>();
    const end = bisect(sessions, ({ wallStart }) => wallStart >= wallStartOfDay(day, dayEndHour));
    for (let index = end - 1; index >= 0 && seen.size <= DAYS_COMPARED; index--) {
      const { wallStart, wordsAdded } = sessions[index]!;
      const itsDay = dayOfWallTime(wallStart, dayEndHour);
      seen.add(itsDay);
      days.set(itsDay, (days.get(itsDay) ?? 0) + wordsAdded);
    }
  }
  const latest = [...days].sort(([a], [b]) => b - a).slice(0, DAYS_COMPARED);
  // A cut is compared with cuts.
  return latest.every(([, words]) => Math.abs(change) > LEAP_TIMES_BEST * Math.sign(change) * words);
}

/** A count so far below the one before that it is likelier a new file, or a day's words, than a cut. */
export function isUnderHalf(count: number, running: number): boolean {
  return count < running / 2;
}

/** Whether that many words, added or (below zero) cut, are more than fit into the time. */
export function isTooFast(words: number, seconds: number): boolean {
  const speed = wordsPerHour(Math.abs(words), seconds) ?? 0;
  return words > 0 ? speed > UNLIKELY_WORDS_PER_HOUR : -words > SMALL_CUT && speed > UNLIKELY_CUT_PER_HOUR;
}
