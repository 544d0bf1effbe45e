import { NEWER_SESSION_DEFAULTS, type Kind, type Records, type Session } from './records';
import { DAY_MS } from './time-units';

export const TOMBSTONE_DAYS = 30;
export const TOMBSTONE_MS = TOMBSTONE_DAYS * DAY_MS;

/** A change must outrank the version it was made to, even on a clock that is behind. */
export function nextUpdatedAt(now: number, previous = 0): number {
  return Math.max(now, previous + 1);
}

type Version = Pick<Records[Kind], 'updatedAt' | 'deletedAt'>;

/**
 * A task or session that goes with its project keeps its `updatedAt`, so that it can come back unchanged.
 * It is told from one that was deleted by itself by its two times, which must therefore differ.
 */
export const wentWithProject = ({ updatedAt, deletedAt }: Version) =>
  deletedAt !== null && deletedAt !== updatedAt;

const NEWER_FIELDS: Partial<Session> = NEWER_SESSION_DEFAULTS;

function hasNewerFields(record: object): boolean {
  const fields: Record<string, unknown> = { ...NEWER_FIELDS, ...record };
  return Object.entries(NEWER_FIELDS).some(([name, unset]) => fields[name] !== unset);
}

/** Last write wins. Of two copies of one version, the one that has not lost its newer fields wins. */
export function outranks(version: Version, other: Version): boolean {
  if (version.updatedAt !== other.updatedAt) return version.updatedAt > other.updatedAt;
  return (
    version.deletedAt === null &&
    other.deletedAt === null &&
    hasNewerFields(version) &&
    !hasNewerFields(other)
  );
}

const SESSION_TIMES = ['startAt', 'endAt', 'pausedSeconds'];

/** A field that an edit leaves out keeps its value, so that an app which does not know it cannot erase it. */
export function withFieldsLeftOut(edit: object, stored: Record<string, unknown>): Record<string, unknown> {
  const merged: Record<string, unknown> = { ...stored, ...edit };
  // Such an app edits only clock times.
  const retimed = !('timing' in edit) && SESSION_TIMES.some((name) => merged[name] !== stored[name]);
  return retimed ? { ...merged, timing: 'clock' } : merged;
}

/** Gives a session that came through an older app the newer fields of `stored`, except those set on it since. */
export function withNewerFields(session: Session, stored: Session): Session {
  const known = Object.entries(session).filter(
    ([name, value]) => NEWER_FIELDS[name as keyof Session] !== value,
  );
  return withFieldsLeftOut(Object.fromEntries(known), stored) as Session;
}
