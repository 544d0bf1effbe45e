/** Repeatable random choices, for sample records and simulated writers. */
export function seededChance(seed: number) {
  let state = Math.imul(seed, 0x9e3779b1);
  // Mulberry32, whose streams are unrelated even for seeds that follow one another.
  const next = () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
  const between = (low: number, high: number) => low + Math.floor(next() * (high - low + 1));
  const hex = (digits: number) => Array.from({ length: digits }, () => between(0, 15).toString(16)).join('');
  return {
    between,
    happens: (likelihood: number) => next() < likelihood,
    pick: <T>(choices: readonly T[]) => choices[between(0, choices.length - 1)]!,
    /** With a mean of 0 and a standard deviation of 1. */
    normal: () => Math.sqrt(-2 * Math.log(1 - next())) * Math.cos(2 * Math.PI * next()),
    id: () => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(12)}`,
  };
}

export type Chance = ReturnType<typeof seededChance>;
