import { SECOND_MS } from '../time-units';

/** Lengths in milliseconds, in bins of about a minute, so that a median needs only one bin sorted. */
export type LengthBins = (number[] | undefined)[];
export const BIN_BITS = 16;

export interface SessionLengths {
  medianSessionSeconds: number | null;
  longestSessionSeconds: number | null;
}

export function sessionLengthsOf(phases: readonly LengthBins[]): SessionLengths {
  const counts = new Array<number>(Math.max(...phases.map((bins) => bins.length))).fill(0);
  let count = 0;
  for (const bins of phases) {
    bins.forEach((lengths, bin) => {
      counts[bin]! += lengths!.length;
      count += lengths!.length;
    });
  }
  if (count === 0) return { medianSessionSeconds: null, longestSessionSeconds: null };

  const msAt = (rank: number) => {
    let bin = 0;
    while (rank >= counts[bin]!) rank -= counts[bin++]!;
    const lengths = ([] as number[]).concat(...phases.map((bins) => bins[bin] ?? []));
    // A typed array sorts natively, without a call back into JavaScript for each comparison.
    return new Uint32Array(lengths).sort()[rank]!;
  };
  return {
    medianSessionSeconds: (msAt((count - 1) >> 1) + msAt(count >> 1)) / 2 / SECOND_MS,
    longestSessionSeconds: msAt(count - 1) / SECOND_MS,
  };
}
