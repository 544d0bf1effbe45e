export interface PausedSpan {
  from: number;
  until: number;
}

/** How much of the pauses lies between two instants. */
export function pausedMs(pauses: readonly PausedSpan[], from: number, until: number): number {
  return pauses.reduce(
    (sum, pause) => sum + Math.max(0, Math.min(pause.until, until) - Math.max(pause.from, from)),
    0,
  );
}
