import { SECOND_MS } from '../time-units';

export interface SessionLengths {
  medianSessionSeconds: number | null;
  longestSessionSeconds: number | null;
}

export function sessionLengthsOf(durationsByPhase: readonly number[][]): SessionLengths {
  // A typed array sorts natively, without a call back into JavaScript for each comparison.
  const sorted = new Uint32Array(([] as number[]).concat(...durationsByPhase)).sort();
  const count = sorted.length;
  if (count === 0) return { medianSessionSeconds: null, longestSessionSeconds: null };
  return {
    medianSessionSeconds: (sorted[(count - 1) >> 1]! + sorted[count >> 1]!) / 2 / SECOND_MS,
    longestSessionSeconds: sorted[count - 1]! / SECOND_MS,
  };
}
