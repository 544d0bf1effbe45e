import { weekdayOf, dayOfWallTime } from '../calendar';
import type { Phase } from '../phases';
import type { SessionFacts } from '../records';
import { durationMs } from '../sessions/measures';
import { HOUR_MS, MINUTE_MS } from '../time-units';
import { paceKindOf, paceOf, sessionsWithPace, type PaceKind } from './pace';
import { mapSquare, nameOf, placesOf } from './places';
import type { Tally } from './tally';
import { addSession, noTotals, sumOf, without, type Totals } from './totals';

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

type GroupOf = (session: SessionFacts) => number | null;

/** How one factor divides a phase's sessions. */
export interface Split {
  groups: PaceGroup[];
  /** The index of a session's group: -1 if it is only ever among the rest, and null if the factor leaves it out. */
  groupOf: GroupOf;
  /** Where a session's length can change its group: the grouping of the `latest` sessions at their usual lengths. */
  atUsualLength?: (latest: number) => GroupOf;
}

function groupsOf(
  kind: PaceKind,
  whole: Totals,
  names: readonly string[],
  parts: readonly Totals[],
): PaceGroup[] {
  return parts.map((part, index) => {
    const rest = without(whole, part);
    const sessions = sessionsWithPace(kind, part);
    return {
      group: names[index]!,
      pace: paceOf(kind, part),
      sessions,
      thin: sessions < FEWEST_SESSIONS,
      restPace: paceOf(kind, rest),
      restSessions: sessionsWithPace(kind, rest),
    };
  });
}

function gather(
  names: readonly string[],
  parts: readonly Totals[],
  groupAt: (index: number) => number,
): Totals[] {
  return names.map((_, group) => sumOf(parts.filter((_part, index) => groupAt(index) === group)));
}

const clockHourAt = (wall: number) => (((wall / HOUR_MS) % 24) + 24) % 24;
const timeOfDayAt = (hour: number) => (hour < 5 || hour >= 22 ? 3 : hour < 12 ? 0 : hour < 17 ? 1 : 2);
const dayTypeOn = (weekday: number) => (weekday === 0 || weekday === 6 ? 1 : 0);

/** The mean time from start to end of the phase's sessions that start in the same hour of the day. */
function usualSpansOf(sessions: readonly SessionFacts[], phase: Phase): (session: SessionFacts) => number {
  const hours = Array.from({ length: 24 }, () => ({ span: 0, count: 0 }));
  const hourOf = ({ wallStart }: SessionFacts) => hours[Math.floor(clockHourAt(wallStart))]!;
  for (const session of sessions) {
    if (session.phase !== phase || session.timing !== 'clock') continue;
    const hour = hourOf(session);
    hour.span += session.endAt - session.startAt;
    hour.count++;
  }
  return (session) => {
    const { span, count } = hourOf(session);
    return span / count;
  };
}

export const SPLITS: Record<Factor, (tally: Tally, phase: Phase, kind: PaceKind) => Split> = {
  timeOfDay(tally, phase, kind) {
    const parts = gather(TIMES_OF_DAY, tally.phases[phase].middleHours, timeOfDayAt);
    const groupOf = ({ timing, wallStart }: SessionFacts, span: number) =>
      timing === 'clock' ? timeOfDayAt(clockHourAt(wallStart + span / 2)) : null;
    return {
      groups: groupsOf(kind, sumOf(parts), TIMES_OF_DAY, parts),
      groupOf: (session) => groupOf(session, session.endAt - session.startAt),
      atUsualLength(latest) {
        const usualSpanOf = usualSpansOf(tally.sessions.slice(-latest), phase);
        return (session) => groupOf(session, usualSpanOf(session));
      },
    };
  },

  dayType(tally, phase, kind) {
    const { totals, weekdays } = tally.phases[phase];
    return {
      groups: groupsOf(kind, totals, DAY_TYPES, gather(DAY_TYPES, weekdays, dayTypeOn)),
      groupOf: ({ wallStart }) => dayTypeOn(weekdayOf(dayOfWallTime(wallStart, tally.dayEndHour))),
    };
  },

  place(tally, phase, kind) {
    const { totals, places: log } = tally.phases[phase];
    const places = placesOf([log])
      .filter((place) => sessionsWithPace(kind, place.totals) > 0)
      .sort((a, b) => sessionsWithPace(kind, b.totals) - sessionsWithPace(kind, a.totals));
    const indexes = new Map(places.flatMap(({ keys }, index) => keys.map((key) => [key, index] as const)));
    return {
      groups: groupsOf(
        kind,
        totals,
        places.map(nameOf),
        places.map((place) => place.totals),
      ),
      groupOf: (session) => indexes.get(session.placeName ?? mapSquare(session)) ?? -1,
    };
  },

  /** No finding needs the lengths, so the tally leaves them to be added up here. */
  length(tally, phase, kind) {
    const groupOf = (session: SessionFacts) =>
      Math.min(3, Math.floor(durationMs(session) / (30 * MINUTE_MS)));
    if (kind === 'sessionMinutes') return { groups: [], groupOf: () => null };
    const parts = LENGTHS.map(noTotals);
    for (const session of tally.sessions) {
      if (session.phase === phase) addSession(parts[groupOf(session)]!, session);
    }
    return { groups: groupsOf(kind, tally.phases[phase].totals, LENGTHS, parts), groupOf };
  },
};

export interface PhasePace {
  kind: PaceKind;
  pace: number | null;
  /** Those that have a pace of this kind. */
  sessions: number;
  /** Places come most used first; the others have all their groups, in order. Research has no lengths. */
  factors: Record<Factor, PaceGroup[]>;
}

export function paceKindIn(tally: Tally, phase: Phase): PaceKind {
  return paceKindOf(phase, tally.phases[phase].totals);
}

export function phasePaceOf(tally: Tally, phase: Phase, kind = paceKindIn(tally, phase)): PhasePace {
  const { totals } = tally.phases[phase];
  const by = (factor: Factor) => SPLITS[factor](tally, phase, kind).groups;
  return {
    kind,
    pace: paceOf(kind, totals),
    sessions: sessionsWithPace(kind, totals),
    factors: { timeOfDay: by('timeOfDay'), dayType: by('dayType'), place: by('place'), length: by('length') },
  };
}
