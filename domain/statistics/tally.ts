import { dayOfWallTime, wallStartOfDay, weekdayOf, type DayRules } from '../calendar';
import { PHASES, byPhase, type Phase, type PhaseFilter } from '../phases';
import type { SessionFacts } from '../records';
import { checkpointsThatHold, nextCheckpoint } from '../sessions/checkpoints';
import { cutOf } from '../sessions/counts';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../time-units';
import { spreadOverHours } from './hours';
import { addToCounts, chooseMeasure, type Measures } from './measure';
import {
  CELLS_IN_DAY,
  NO_CLOCK,
  copyDays,
  copyPhaseSums,
  dayTypeOn,
  noPhaseSums,
  phaseTallyOf,
  timeOfDayAt,
  type PaceRange,
  type PhaseSums,
  type PhaseTally,
} from './phase-tally';
import { mapSquare } from './places';
import {
  SHORTEST_MS_WITH_PACE,
  addBasics,
  addDetails,
  noDayTotals,
  noTotals,
  type DayTotals,
} from './totals';

/** The sums of the first `walked` sessions. */
interface Sums {
  walked: number;
  days: DayTotals[];
  phases: Record<Phase, PhaseSums>;
}

/** What one pass over the sessions learns. Every figure and chart is read from this. */
export interface Tally {
  /** In the order of their days. */
  sessions: readonly SessionFacts[];
  dayEndHour: number;
  /** The active days of all phases together, in order. */
  days: DayTotals[];
  phases: Record<Phase, PhaseTally>;
  measures: Measures;
  checkpoints: readonly Sums[];
}

const copySums = ({ walked, days, phases }: Sums): Sums => ({
  walked,
  days: copyDays(days),
  phases: byPhase((phase) => copyPhaseSums(phases[phase])),
});

function widen(range: PaceRange, pace: number): void {
  if (pace > range.top) range.top = pace;
  if (pace < range.lowest) range.lowest = pace;
}

const TIME_OF_DAY_BY_HOUR = Array.from({ length: 24 }, (_, hour) => timeOfDayAt(hour));

/**
 * Adds each session to its day, to that day in its phase, and to one cell of its place. Phones interpret this loop,
 * so it works out a day's facts once, and turns times into small integers with `| 0`, which add without allocating.
 */
function addSessions(sums: Sums, sessions: readonly SessionFacts[], end: number, dayEndHour: number): void {
  const { days, phases } = sums;
  let wholeDay = days.at(-1)!;
  let day = 0;
  let dayEnd = -Infinity;
  let midnight = 0;
  let weekday = 0;
  let firstCell = 0;

  for (let index = sums.walked; index < end; index++) {
    const session = sessions[index]!;
    const { wallStart, startAt, timing, wordsAdded: words, speedWords } = session;
    if (wallStart >= dayEnd) {
      day = dayOfWallTime(wallStart, dayEndHour);
      midnight = day * DAY_MS;
      dayEnd = wallStartOfDay(day + 1, dayEndHour);
      weekday = weekdayOf(day);
      firstCell = dayTypeOn(weekday) * CELLS_IN_DAY;
      if (days.length === 0 || wholeDay.day !== day)
        days.push((wholeDay = noDayTotals(day, (wallStart - startAt) | 0)));
    }
    const phase = phases[session.phase];
    let phaseDay = phase.days[phase.days.length - 1];
    if (phaseDay?.day !== day) phase.days.push((phaseDay = noDayTotals(day, wholeDay.utcOffset)));

    let ms = 0;
    let timeOfDay: number = NO_CLOCK;
    if (timing !== 'none') {
      const pausedMs = session.pausedSeconds * SECOND_MS;
      phase.lengths.push((ms = (session.endAt - startAt - pausedMs) | 0));
      if (timing === 'clock') {
        const start = (wallStart - midnight) | 0;
        const span = ms + pausedMs;
        spreadOverHours(phase.hours, start, span, words, ms);
        timeOfDay = TIME_OF_DAY_BY_HOUR[(((start + start + span) / (2 * HOUR_MS)) | 0) % 24]!;
      }
    }
    const work = phase.weekdays[weekday]!;
    work.words += words;
    work.ms += ms;

    const key = session.placeName ?? mapSquare(session);
    let place = phase.places.get(key);
    if (place === undefined) phase.places.set(key, (place = { cells: [], latest: session }));
    else if (startAt > place.latest.startAt) place.latest = session;
    const cell = (place.cells[firstCell + timeOfDay] ??= noTotals());

    addBasics(wholeDay, words, ms);
    addBasics(phaseDay, words, ms);
    addBasics(cell, words, ms);
    addToCounts(phase.counts, session);
    const isBrief = ms < SHORTEST_MS_WITH_PACE;
    const revised = session.wordsRevised;
    const cut = words < 0 || session.wordsCut !== null ? cutOf(session) : 0;
    if (isBrief || cut !== 0 || revised !== null || speedWords !== undefined) {
      addDetails(wholeDay, session, ms, cut);
      addDetails(phaseDay, session, ms, cut);
      addDetails(cell, session, ms, cut);
    }

    if (isBrief) continue;
    if (revised !== null) widen(phase.paces.revised, (revised * HOUR_MS) / ms);
    if (speedWords === null) continue;
    widen(phase.paces.words, ((speedWords ?? words) * HOUR_MS) / ms);
    if (phase === phases.editing) widen(phase.paces.changed, ((words + 2 * cut) * HOUR_MS) / ms);
  }
  sums.walked = end;
}

/** `sessions` are in the order of their days. With the tally from before a save, older history is not read again. */
export function tallySessions(
  sessions: readonly SessionFacts[],
  { dayEndHour }: DayRules,
  before?: Tally,
): Tally {
  const checkpoints =
    before?.dayEndHour === dayEndHour
      ? checkpointsThatHold(before.checkpoints, before.sessions, sessions)
      : [];
  const last = checkpoints.at(-1);
  const sums = last ? copySums(last) : { walked: 0, days: [], phases: byPhase(noPhaseSums) };
  while (sums.walked < sessions.length) {
    addSessions(sums, sessions, nextCheckpoint(sums.walked, sessions.length), dayEndHour);
    if (sums.walked < sessions.length) checkpoints.push(copySums(sums));
  }
  const phases = byPhase((phase) => phaseTallyOf(sums.phases[phase]));
  const measures = byPhase((phase) => chooseMeasure(phase, phases[phase].counts));
  return { sessions, dayEndHour, days: sums.days, phases, measures, checkpoints };
}

/** Makes a `tallySessions` that keeps each history's latest tally. It knows a history by its first session. */
export function keepingTallies(): (sessions: readonly SessionFacts[], rules: DayRules) => Tally {
  const latest = new WeakMap<object, Tally>();
  return (sessions, rules) => {
    const key = sessions[0] ?? sessions;
    const before = latest.get(key);
    if (before?.sessions === sessions && before.dayEndHour === rules.dayEndHour) return before;
    const tally = tallySessions(sessions, rules, before);
    latest.set(key, tally);
    return tally;
  };
}

/** Of one project's sessions. */
export const tallyOf = keepingTallies();

export function phasesOf(filter: PhaseFilter): readonly Phase[] {
  return filter === 'all' ? PHASES : [filter];
}

export function activeDaysOf(tally: Tally, filter: PhaseFilter): readonly DayTotals[] {
  return filter === 'all' ? tally.days : tally.phases[filter].days;
}
