/** The lengths of timed sessions in milliseconds, as sorted runs, so that a save sorts none but the latest. */
export type Lengths = readonly Uint32Array[];

/** Not by `bisect`, whose calls would be most of what a median costs. */
function countBelow(ms: number, run: Uint32Array): number {
  let low = 0;
  for (let high = run.length; low < high;) {
    const middle = (low + high) >> 1;
    if (run[middle]! < ms) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Like the next two, it is infinite where there is none. */
export const longestOf = (runs: Lengths) => Math.max(...runs.map((run) => run.at(-1) ?? -Infinity));

export const shortestFrom = (ms: number, runs: Lengths) =>
  Math.min(...runs.map((run) => run[countBelow(ms, run)] ?? Infinity));

/** Finds the lower middle length one bit at a time, which is much quicker than merging the runs. */
export function medianLengthOf(runs: Lengths): number {
  const below = (ms: number) => runs.reduce((sum, run) => sum + countBelow(ms, run), 0);
  const half = below(Infinity) / 2;
  let lower = 0;
  for (let bit = 2 ** (31 - Math.clz32(longestOf(runs))); bit >= 1; bit /= 2)
    if (below(lower + bit) < half) lower += bit;
  return below(lower + 1) > half ? lower : (lower + shortestFrom(lower + 1, runs)) / 2;
}
