import { weekdayOf, dayOfWallTime } from '../calendar';
import type { Phase } from '../phases';
import type { SessionFacts } from '../records';
import { HOUR_MS, MINUTE_MS } from '../time-units';
import { paceOfSums, paceSumsOf, paceSumsWithout, type Measure } from './measure';
import { DAY_TYPES, TIMES_OF_DAY, dayTypeOn, timeOfDayAt } from './phase-tally';
import { mapSquare, nameOf, placesOf } from './places';
import type { Tally } from './tally';
import { addSession, msOf, noTotals, sumOf, type Totals } from './totals';

export type Factor = 'timeOfDay' | 'dayType' | 'place' | 'length';

const LENGTHS = ['under30', 'from30', 'from60', 'from90'] as const;

/** With fewer sessions, a group's pace says little. */
export const FEWEST_SESSIONS = 8;

export interface PaceGroup {
  /** A time of day, a type of day, a length, or a place's name. */
  group: string;
  pace: number | null;
  /** Those that have a pace. */
  sessions: number;
  thin: boolean;
  /** False if it has no session at all, even one with no pace. */
  worked: boolean;
  restPace: number | null;
  restSessions: number;
}

type GroupOf = (session: SessionFacts) => number | null;

/** How one factor divides a phase's sessions. */
export interface Split {
  /** Places come most used first; the other factors have all their groups, in order. */
  groups: PaceGroup[];
  /** The index of a session's group: -1 if it is only ever among the rest, and null if the factor leaves it out. */
  groupOf: GroupOf;
  /** Where a session's length can change its group: the grouping of the `latest` sessions at their usual lengths. */
  atUsualLength?: (latest: number) => GroupOf;
}

function groupsOf(
  measure: Measure,
  whole: Totals,
  names: readonly string[],
  parts: readonly Totals[],
): PaceGroup[] {
  const all = paceSumsOf(measure, whole);
  return parts.map((part, index) => {
    const own = paceSumsOf(measure, part);
    const rest = paceSumsWithout(all, own);
    return {
      group: names[index]!,
      pace: paceOfSums(own),
      sessions: own.sessions,
      thin: own.sessions < FEWEST_SESSIONS,
      worked: part.sessions > 0,
      restPace: paceOfSums(rest),
      restSessions: rest.sessions,
    };
  });
}

const clockHourAt = (wall: number) => (((wall / HOUR_MS) % 24) + 24) % 24;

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

/** A period's tally is split in the measure of the whole history, so that is given apart. */
export const SPLITS: Record<Factor, (tally: Tally, phase: Phase, measure: Measure) => Split> = {
  timeOfDay(tally, phase, measure) {
    const { timesOfDay } = tally.phases[phase];
    const groupOf = ({ timing, wallStart }: SessionFacts, span: number) =>
      timing === 'clock' ? timeOfDayAt(clockHourAt(wallStart + span / 2)) : null;
    return {
      groups: groupsOf(measure, sumOf(timesOfDay), TIMES_OF_DAY, timesOfDay),
      groupOf: (session) => groupOf(session, session.endAt - session.startAt),
      atUsualLength(latest) {
        const usualSpanOf = usualSpansOf(tally.sessions.slice(-latest), phase);
        return (session) => groupOf(session, usualSpanOf(session));
      },
    };
  },

  dayType(tally, phase, measure) {
    const { totals, dayTypes } = tally.phases[phase];
    return {
      groups: groupsOf(measure, totals, DAY_TYPES, dayTypes),
      groupOf: ({ wallStart }) => dayTypeOn(weekdayOf(dayOfWallTime(wallStart, tally.dayEndHour))),
    };
  },

  place(tally, phase, measure) {
    const { totals, places: log } = tally.phases[phase];
    const places = placesOf([log])
      .map((place) => ({ ...place, paced: paceSumsOf(measure, place.totals).sessions }))
      .filter(({ paced }) => paced > 0)
      .sort((a, b) => b.paced - a.paced);
    const indexes = new Map(places.flatMap(({ keys }, index) => keys.map((key) => [key, index] as const)));
    return {
      groups: groupsOf(
        measure,
        totals,
        places.map(nameOf),
        places.map((place) => place.totals),
      ),
      groupOf: (session) => indexes.get(session.placeName ?? mapSquare(session)) ?? -1,
    };
  },

  /** No finding needs the lengths, so the tally leaves them to be added up here. */
  length(tally, phase, measure) {
    const groupOf = (session: SessionFacts) => Math.min(3, Math.floor(msOf(session) / (30 * MINUTE_MS)));
    const parts = LENGTHS.map(noTotals);
    for (const session of tally.sessions) {
      if (session.phase === phase && session.timing !== 'none') addSession(parts[groupOf(session)]!, session);
    }
    return { groups: groupsOf(measure, tally.phases[phase].totals, LENGTHS, parts), groupOf };
  },
};
