import { dayOfWallTime, weekdayOf, type Calendar, type DayRules } from '../calendar';
import { PHASES, byPhase, type Phase, type PhaseFilter } from '../phases';
import type { SessionFacts } from '../records';
import { cutOf } from '../sessions/counts';
import { durationMs } from '../sessions/measures';
import { HOUR_MS } from '../time-units';
import { noteVisit, type PlaceLog } from './places';
import {
  SHORTEST_MS_WITH_SPEED,
  addSession,
  noDayTotals,
  noTotals,
  type DayTotals,
  type Totals,
} from './totals';

export interface PhaseTally {
  sessions: SessionFacts[];
  /** The active days, in order. */
  days: DayTotals[];
  /** From Sunday on. */
  weekdays: Totals[];
  hourWords: Float64Array;
  hourMs: Float64Array;
  durationsMs: number[];
  /** Words per hour; infinite while no session has a speed. */
  fastest: number;
  slowest: number;
  fastestCut: number;
  places: PlaceLog;
}

/** What one pass over the sessions learns. Every figure and chart is read from this. */
export interface Tally {
  /** In the order of their days. */
  sessions: readonly SessionFacts[];
  dayEndHour: number;
  /** The active days of all phases together, in order. */
  days: DayTotals[];
  phases: Record<Phase, PhaseTally>;
}

function emptyPhaseTally(): PhaseTally {
  return {
    sessions: [],
    days: [],
    weekdays: Array.from({ length: 7 }, noTotals),
    hourWords: new Float64Array(24),
    hourMs: new Float64Array(24),
    durationsMs: [],
    fastest: -Infinity,
    slowest: Infinity,
    fastestCut: 0,
    places: new Map(),
  };
}

/** Takes sessions in any order, and is quickest when they are oldest first. */
export function tallySessions(given: readonly SessionFacts[], { dayEndHour }: DayRules): Tally {
  const sessions = [...given].sort((a, b) => a.wallStart - b.wallStart);
  const phases = byPhase(emptyPhaseTally);
  const days: DayTotals[] = [];
  for (const session of sessions) {
    const { wallStart, wordsAdded } = session;
    const day = dayOfWallTime(wallStart, dayEndHour);
    const phase = phases[session.phase];
    for (const list of [days, phase.days]) {
      if (list.at(-1)?.day !== day) list.push(noDayTotals(day));
      addSession(list.at(-1)!, session);
    }
    addSession(phase.weekdays[weekdayOf(day)]!, session);
    phase.sessions.push(session);
    noteVisit(phase.places, session);
    if (session.timing === 'none') continue;
    const ms = durationMs(session);
    phase.durationsMs.push(ms);
    if (ms >= SHORTEST_MS_WITH_SPEED) {
      phase.fastest = Math.max(phase.fastest, (wordsAdded * HOUR_MS) / ms);
      phase.slowest = Math.min(phase.slowest, (wordsAdded * HOUR_MS) / ms);
      phase.fastestCut = Math.max(phase.fastestCut, (cutOf(session) * HOUR_MS) / ms);
    }
    if (session.timing === 'length') continue;
    const span = session.endAt - session.startAt;
    for (let hour = Math.floor(wallStart / HOUR_MS); hour * HOUR_MS < wallStart + span; hour++) {
      const part = Math.min(wallStart + span, (hour + 1) * HOUR_MS) - Math.max(wallStart, hour * HOUR_MS);
      phase.hourWords[hour % 24]! += (wordsAdded * part) / span;
      phase.hourMs[hour % 24]! += (ms * part) / span;
    }
  }
  return { sessions, dayEndHour, days, phases };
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
