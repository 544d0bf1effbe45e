import { dayOfWallTime, weekdayOf } from '../calendar';
import type { Phase } from '../phases';
import type { SessionFacts } from '../records';
import { durationMs } from '../sessions/measures';
import { HOUR_MS, MINUTE_MS } from '../time-units';
import { paceKindOf, paceOf, type PaceKind } from './pace';
import { labelOf } from './places';
import type { Tally } from './tally';
import { SHORTEST_MS_WITH_SPEED, sumOf, totalsOfSessions } from './totals';

export const FACTORS = ['timeOfDay', 'dayType', 'place', 'length'] as const;
export type Factor = (typeof FACTORS)[number];

export const TIMES_OF_DAY = ['morning', 'afternoon', 'evening', 'night'] as const;
export const DAY_TYPES = ['weekday', 'weekend'] as const;
export const LENGTHS = ['under30', '30to60', '60to90', 'over90'] as const;

/** With fewer sessions, a group's pace says little. */
export const FEWEST_SESSIONS = 8;

export interface PaceGroup {
  /** One of the names above, or a place's. */
  group: string;
  pace: number | null;
  sessions: number;
  thin: boolean;
  restPace: number | null;
  restSessions: number;
}

export interface PhasePace {
  kind: PaceKind;
  pace: number | null;
  /** Those that have a pace of this kind. */
  sessions: number;
  /** Places come most used first; the others have all their groups, in order. Research has no lengths. */
  factors: Record<Factor, PaceGroup[]>;
}

export function paceKindIn(tally: Tally, phase: Phase): PaceKind {
  return paceKindOf(phase, sumOf(tally.phases[phase].weekdays));
}

export function phasePaceOf(tally: Tally, phase: Phase, kind = paceKindIn(tally, phase)): PhasePace {
  const own = tally.phases[phase];
  const paced = own.sessions.filter(
    (session) =>
      session.timing !== 'none' &&
      durationMs(session) >= SHORTEST_MS_WITH_SPEED &&
      (kind !== 'wordsRevised' || session.wordsRevised !== null),
  );
  const split = (
    names: readonly string[],
    nameOf: (session: SessionFacts) => string | undefined,
    among = paced,
  ) => {
    const named = among.map(nameOf);
    return names.map((group) => {
      const inside = among.filter((_, index) => named[index] === group);
      const rest = among.filter((_, index) => named[index] !== group);
      return {
        group,
        pace: paceOf(kind, totalsOfSessions(inside)),
        sessions: inside.length,
        thin: inside.length < FEWEST_SESSIONS,
        restPace: paceOf(kind, totalsOfSessions(rest)),
        restSessions: rest.length,
      };
    });
  };
  const timeOf = ({ wallStart, startAt, endAt }: SessionFacts) => {
    const hour = ((wallStart + (endAt - startAt) / 2) / HOUR_MS) % 24;
    return TIMES_OF_DAY[hour < 5 || hour >= 22 ? 3 : hour < 12 ? 0 : hour < 17 ? 1 : 2];
  };
  const placeOf = (session: SessionFacts) =>
    (session.placeName ?? session.latitude) === null ? undefined : labelOf(session);
  return {
    kind,
    pace: paceOf(kind, totalsOfSessions(paced)),
    sessions: paced.length,
    factors: {
      timeOfDay: split(
        TIMES_OF_DAY,
        timeOf,
        paced.filter(({ timing }) => timing === 'clock'),
      ),
      dayType: split(
        DAY_TYPES,
        ({ wallStart }) => DAY_TYPES[weekdayOf(dayOfWallTime(wallStart, tally.dayEndHour)) % 6 ? 0 : 1],
      ),
      place: split([...new Set(paced.flatMap((session) => placeOf(session) ?? []))], placeOf).sort(
        (a, b) => b.sessions - a.sessions,
      ),
      length:
        phase === 'research'
          ? []
          : split(
              LENGTHS,
              (session) => LENGTHS[Math.min(3, Math.floor(durationMs(session) / (30 * MINUTE_MS)))],
            ),
    },
  };
}
