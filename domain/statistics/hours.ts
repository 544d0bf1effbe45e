import { HOUR_MS } from '../time-units';
import type { Totals } from './totals';

export type Work = Pick<Totals, 'words' | 'ms'>;

// A session's words and time are spread evenly from its start to its end. The tally counts it whole under the hour
// of its middle, so all that is left to note is how much of it lies across each turn of the hour.

export const noWorkByHour = (): Work[] => Array.from({ length: 24 }, () => ({ words: 0, ms: 0 }));

/** `start` is measured from a midnight. `carried[h]` is the work moved into hour h from the hour before it. */
export function carryAcrossHours(
  carried: Work[],
  start: number,
  span: number,
  words: number,
  ms: number,
): number {
  const end = start + span;
  const middle = ((start + end) / (2 * HOUR_MS)) | 0;
  for (let hour = ((start / HOUR_MS) | 0) + 1, turn = hour * HOUR_MS; turn < end; hour++, turn += HOUR_MS) {
    const share = ((hour > middle ? end : start) - turn) / span;
    const work = carried[hour % 24]!;
    work.words += words * share;
    work.ms += ms * share;
  }
  return middle % 24;
}

export function workByHour(byMiddleHour: readonly Work[], carried: readonly Work[]): Work[] {
  return carried.map((into, hour) => {
    const whole = byMiddleHour[hour]!;
    const outOf = carried[(hour + 1) % 24]!;
    return { words: whole.words + into.words - outOf.words, ms: whole.ms + into.ms - outOf.ms };
  });
}
