import type { Phase } from '../phases';
import type { LoggedSession } from '../records';
import { DAY_MS, MINUTE_MS } from '../time-units';
import { bisect } from './bisect';
import { speedOf, type Timed } from './measures';

/** Each project's sessions in order of start. These look at a few of them, however many there are. */
type Logs = readonly (readonly LoggedSession[])[];

/** Typed times have no seconds, so less than a minute in common is not an overlap. */
export function findOverlap(logs: Logs, { startAt, endAt }: Timed, ownId: string): LoggedSession | undefined {
  const slotAt = (sessions: Logs[number], wall: number) =>
    bisect(sessions, (other) => other.wallStart > wall);
  return logs
    .flatMap((sessions) =>
      sessions.slice(slotAt(sessions, startAt - 2 * DAY_MS), slotAt(sessions, endAt + DAY_MS)),
    )
    .find(
      (other) =>
        other.timing === 'clock' &&
        other.id !== ownId &&
        Math.min(endAt, other.endAt) - Math.max(startAt, other.startAt) >= MINUTE_MS,
    );
}

const SESSIONS_TO_SCAN = 200;
const MOST_SPEEDS = 30;
const FEWEST_SPEEDS = 5;

/** The median speed of the phase's latest sessions that added words, or null with too few to tell. */
export function usualSpeed(logs: Logs, phase: Phase, ownId: string): number | null {
  const speeds = logs
    .flatMap((sessions) => sessions.slice(-SESSIONS_TO_SCAN))
    .filter((other) => other.phase === phase && other.id !== ownId && (speedOf(other) ?? 0) > 0)
    .sort((a, b) => b.startAt - a.startAt)
    .slice(0, MOST_SPEEDS)
    .map((other) => speedOf(other)!)
    .sort((a, b) => a - b);
  return speeds.length < FEWEST_SPEEDS ? null : speeds[speeds.length >> 1]!;
}
