import { DAY_MS } from './time-units';

export const TOMBSTONE_DAYS = 30;
export const TOMBSTONE_MS = TOMBSTONE_DAYS * DAY_MS;

/** A change must outrank the version it was made to, even on a clock that is behind. */
export function nextUpdatedAt(now: number, previous = 0): number {
  return Math.max(now, previous + 1);
}
