import { dayOfWallTime, wallStartOfDay, weekdayOf, type Calendar, type DayRules } from '../calendar';
import { PHASES, byPhase, type Phase, type PhaseFilter } from '../phases';
import type { SessionFacts } from '../records';
import { durationMs } from '../sessions/measures';
import { DAY_MS, HOUR_MS } from '../time-units';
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

/** Takes sessions in any order, and is quickest when they are oldest first. */
export function tallySessions(sessions: readonly SessionFacts[], rules: DayRules): Tally {
  const { dayEndHour } = rules;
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
    const wall = session.wallStart;
    if (wall < dayStart)
      return tallySessions(
        [...sessions].sort((a, b) => a.wallStart - b.wallStart),
        rules,
      );
    if (wall >= dayEnd) {
      day = dayOfWallTime(wall, dayEndHour);
      dayStart = wallStartOfDay(day, dayEndHour);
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
    const hour = ((((wall - dayStart) / HOUR_MS) | 0) + dayEndHour) % 24;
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

const tallies = new WeakMap<readonly SessionFacts[], { dayEndHour: number; tally: Tally }>();

/** A list of sessions is never changed in place, so its tally holds until the day's end is moved. */
export function tallyOf(sessions: readonly SessionFacts[], calendar: Calendar): Tally {
  const known = tallies.get(sessions);
  if (known?.dayEndHour === calendar.dayEndHour) return known.tally;
  const tally = tallySessions(sessions, calendar);
  tallies.set(sessions, { dayEndHour: calendar.dayEndHour, tally });
  return tally;
}

export function phasesOf(filter: PhaseFilter): readonly Phase[] {
  return filter === 'all' ? PHASES : [filter];
}

export function activeDaysOf(tally: Tally, filter: PhaseFilter): readonly DayTotals[] {
  return filter === 'all' ? tally.days : tally.phases[filter].days;
}
