import {
  DAY_MS,
  HOUR_MS,
  dayOfWallTime,
  wallTime,
  wallTimeReader,
  weekdayOf,
  type Calendar,
} from '../calendar';
import { PHASES, byPhase, type Phase, type PhaseFilter } from '../phases';
import type { SessionFacts } from '../records';
import { durationMs } from '../sessions/measures';
import { noteVisit, type PlaceLog } from './places';
import {
  SHORTEST_MS_WITH_SPEED,
  addSession,
  noDayTotals,
  noTotals,
  type DayTotals,
  type Totals,
} from './totals';

const HOURS_IN_WEEK = 7 * 24;

export interface PhaseTally {
  /** The active days, in order. */
  days: DayTotals[];
  latestDay: DayTotals | null;
  /** From Sunday 0:00 on, so that it gives both the weekdays and the hours. */
  hoursOfWeek: Totals[];
  durationsMs: number[];
  /** Words per hour; infinite while no session has a speed. */
  fastest: number;
  slowest: number;
  places: PlaceLog;
}

/** What one pass over the sessions learns. Every figure and chart is read from this. */
export interface Tally {
  /** In the order of their days. */
  sessions: readonly SessionFacts[];
  /** The active days of all phases together, in order. */
  days: DayTotals[];
  phases: Record<Phase, PhaseTally>;
}

function emptyPhaseTally(): PhaseTally {
  const hoursOfWeek = Array.from({ length: HOURS_IN_WEEK }, noTotals);
  return {
    days: [],
    latestDay: null,
    hoursOfWeek,
    durationsMs: [],
    fastest: -Infinity,
    slowest: Infinity,
    places: new Map(),
  };
}

/** Sorting by start is not enough: where clocks go back past midnight, a later start has an earlier day. */
function inDayOrder(sessions: readonly SessionFacts[]): SessionFacts[] {
  return sessions
    .map((session) => ({ session, wall: wallTime(session.startAt) }))
    .sort((a, b) => a.wall - b.wall)
    .map(({ session }) => session);
}

/** Takes sessions in any order, and is quickest when they are oldest first. */
export function tallySessions(sessions: readonly SessionFacts[]): Tally {
  const wallTimeOf = wallTimeReader();
  const phases = byPhase(emptyPhaseTally);
  const days: DayTotals[] = [];
  let wholeDay = noDayTotals(0);
  let day = NaN;
  let dayStart = -Infinity;
  let dayEnd = -Infinity;
  let firstHourOfDay = 0;

  // Phones interpret this loop, so it counts by index and keeps what it can in local variables.
  for (let index = 0, count = sessions.length; index < count; index++) {
    const session = sessions[index]!;
    const wall = wallTimeOf(session.startAt);
    if (wall < dayStart) return tallySessions(inDayOrder(sessions));
    if (wall >= dayEnd) {
      day = dayOfWallTime(wall);
      dayStart = day * DAY_MS;
      dayEnd = dayStart + DAY_MS;
      firstHourOfDay = weekdayOf(day) * 24;
      days.push((wholeDay = noDayTotals(day)));
    }

    const phase = phases[session.phase];
    let phaseDay = phase.latestDay;
    if (phaseDay === null || phaseDay.day !== day)
      phase.days.push((phaseDay = phase.latestDay = noDayTotals(day)));

    const words = session.wordsAdded;
    // `| 0` makes small integers, which engines add without allocating. A session lasts a day at most.
    const ms = durationMs(session) | 0;
    const hour = ((wall - dayStart) / HOUR_MS) | 0;
    addSession(words, ms, wholeDay, phaseDay, phase.hoursOfWeek[firstHourOfDay + hour]!);
    phase.durationsMs.push(ms);
    noteVisit(phase.places, session);
    if (ms >= SHORTEST_MS_WITH_SPEED) {
      const speed = (words * HOUR_MS) / ms;
      if (speed > phase.fastest) phase.fastest = speed;
      if (speed < phase.slowest) phase.slowest = speed;
    }
  }
  return { sessions, days, phases };
}

const tallies = new WeakMap<readonly SessionFacts[], { timeZone: string; tally: Tally }>();

/** A list of sessions is never changed in place, so its tally holds until the device changes zone. */
export function tallyOf(sessions: readonly SessionFacts[], { timeZone }: Calendar): Tally {
  const known = tallies.get(sessions);
  if (known?.timeZone === timeZone) return known.tally;
  const tally = tallySessions(sessions);
  tallies.set(sessions, { timeZone, tally });
  return tally;
}

export function phasesOf(filter: PhaseFilter): readonly Phase[] {
  return filter === 'all' ? PHASES : [filter];
}

export function activeDaysOf(tally: Tally, filter: PhaseFilter): readonly DayTotals[] {
  return filter === 'all' ? tally.days : tally.phases[filter].days;
}
