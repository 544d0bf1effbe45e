import { SECOND_MS } from './time-units';
import type { FactTimes, Version } from './versions';

// An import and its Undo are dated below every real edit or deletion, so that they outrank none on any device.

/** No clock in seconds reaches this, and every clock in milliseconds has passed it. */
export const FIRST_REAL_VERSION = 1e10;

/** Room for importing an export's row and undoing that, time after time. */
const BELOW_OWN_VERSION = 100;

/** Whether this `updatedAt` was given by the import of a log, or by its Undo, and so holds no work of the writer's. */
export const isImported = (updatedAt: number) => updatedAt < FIRST_REAL_VERSION;

/**
 * A log's row goes by the clock in seconds. An export's row goes just below its `own` version, so that it
 * outranks the record's earlier versions, and the record itself outranks both the row and its Undo.
 */
export function importedVersion(now: number, own = 0): number {
  return own > BELOW_OWN_VERSION ? own - BELOW_OWN_VERSION : Math.floor(now / SECOND_MS);
}

/** An export's facts go as far below their own times as the row, at `updatedAt`, is below its own version. */
export function importedFactTimes(own: Version, updatedAt: number): FactTimes {
  if (isImported(updatedAt)) return {};
  const times = Object.entries(own.factTimes ?? {});
  const below = own.updatedAt - updatedAt;
  return Object.fromEntries(times.map(([name, time]) => [name, Math.max(time! - below, 0)]));
}
