import { HOUR_MS } from '../time-units';
import type { Totals } from './totals';

export type Work = Pick<Totals, 'words' | 'ms'>;

export const noWork = (length: number): Work[] => Array.from({ length }, () => ({ words: 0, ms: 0 }));

/**
 * A session's words and time are spread evenly from its start to its end. It is counted whole under the hour of its
 * start, so all that is left to note is how much of it is carried past each turn of the hour.
 */
export const noHourSums = () => ({ started: noWork(24), carried: noWork(24) });
type HourSums = ReturnType<typeof noHourSums>;

/** `start` is measured from a midnight. */
export function addToHours(sums: HourSums, start: number, span: number, words: number, ms: number): void {
  const end = start + span;
  let hour = (start / HOUR_MS) | 0;
  const whole = sums.started[hour % 24]!;
  whole.words += words;
  whole.ms += ms;
  for (let turn = ++hour * HOUR_MS; turn < end; turn += HOUR_MS) {
    const share = (end - turn) / span;
    const part = sums.carried[hour++ % 24]!;
    part.words += words * share;
    part.ms += ms * share;
  }
}

export function workByHour({ started, carried }: HourSums): Work[] {
  return started.map((whole, hour) => {
    const [into, outOf] = [carried[hour]!, carried[(hour + 1) % 24]!];
    return { words: whole.words + into.words - outOf.words, ms: whole.ms + into.ms - outOf.ms };
  });
}
