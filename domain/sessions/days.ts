import { dayOfWallTime, wallStartOfDay, type Day, type DayRules } from '../calendar';
import type { Session, SessionFacts } from '../records';
import { SECOND_MS } from '../time-units';
import { instantOfWallTime, isKnownZone, wallTime } from '../time-zones';

type Started = Pick<Session, 'startAt' | 'timeZone'>;

/** The zone whose clock a session is read by: the one it was logged in, so that travel rewrites nothing. */
export function zoneOf({ timeZone }: Pick<Session, 'timeZone'>, deviceZone: string): string {
  return isKnownZone(timeZone) ? timeZone : deviceZone;
}

function wallStartOf(session: Started, deviceZone: string): number {
  return wallTime(session.startAt, zoneOf(session, deviceZone));
}

export function withWallStart<S extends Started>(session: S, deviceZone: string): S & { wallStart: number } {
  return { ...session, wallStart: wallStartOf(session, deviceZone) };
}

/** A session belongs whole to the day of its start. */
export function sessionDay(session: Pick<SessionFacts, 'wallStart'> | Started, rules: DayRules): Day {
  const wall = 'wallStart' in session ? session.wallStart : wallStartOf(session, rules.timeZone);
  return dayOfWallTime(wall, rules.dayEndHour);
}

/** A session with no clock starts at noon, so that no day end moves it. With no length it lasts a second. */
export function timesWithoutClock(day: Day, seconds: number | null, timeZone: string) {
  const startAt = instantOfWallTime(wallStartOfDay(day, 12), timeZone);
  return {
    timing: seconds === null ? ('none' as const) : ('length' as const),
    startAt,
    endAt: startAt + (seconds ?? 1) * SECOND_MS,
    pausedSeconds: 0,
  };
}
