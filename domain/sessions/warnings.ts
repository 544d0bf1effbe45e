import { formatWallClock } from '../format';
import type { LoggedSession } from '../records';
import { durationSeconds, wordsPerHour, type Timed } from './measures';

const LONG_SESSION_SECONDS = 4 * 3600;
const UNLIKELY_WORDS_PER_HOUR = 5000;

/** Things that are allowed but usually a slip, as questions for the writer. */
export function sessionWarnings(
  times: Timed,
  wordsAdded: number,
  others: readonly LoggedSession[],
): string[] {
  const seconds = durationSeconds(times);
  const overlapped = others.find((other) => other.startAt < times.endAt && times.startAt < other.endAt);
  return [
    seconds > LONG_SESSION_SECONDS && 'Over four hours. Was the timer left running?',
    overlapped &&
      `This overlaps your session from ${formatWallClock(overlapped.wallStart)} to ${formatWallClock(overlapped.wallStart + overlapped.endAt - overlapped.startAt)}.`,
    (wordsPerHour(wordsAdded, seconds) ?? 0) > UNLIKELY_WORDS_PER_HOUR &&
      'Over 5,000 words an hour. Words written elsewhere belong in the project’s start count.',
  ].filter((doubt) => typeof doubt === 'string');
}
