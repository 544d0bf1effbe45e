import { HOUR_MS } from '../time-units';
import type { Totals } from './totals';

export type Work = Pick<Totals, 'words' | 'ms'>;

export const noWork = (length: number): Work[] => Array.from({ length }, () => ({ words: 0, ms: 0 }));

/** Spreads a session's words and time evenly from its start, which is measured from a midnight, to its end. */
export function spreadOverHours(hours: Work[], start: number, span: number, words: number, ms: number): void {
  const end = start + span;
  for (let hour = (start / HOUR_MS) | 0, from = start; from < end; hour++) {
    const turn = (hour + 1) * HOUR_MS;
    const share = ((turn < end ? turn : end) - from) / span;
    const work = hours[hour % 24]!;
    work.words += words * share;
    work.ms += ms * share;
    from = turn;
  }
}
