import { dayOfWallTime, wallStartOfDay, weekdayOf, type Day, type DayRules } from '../calendar';
import { PHASES, byPhase, type Phase, type PhaseFilter } from '../phases';
import type { SessionFacts } from '../records';
import { checkpointsThatHold, nextCheckpoint } from '../sessions/checkpoints';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../time-units';
import { spreadOverHours } from './hours';
import { addToCounts, chooseMeasure, sessionPaceOf, type Measures } from './measure';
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
  addSession,
  msOf,
  noDayTotals,
  noTotals,
  type DayTotals,
  type Totals,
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

function dayIn(days: DayTotals[], day: Day, session: SessionFacts): DayTotals {
  let totals = days[days.length - 1];
  if (totals?.day !== day) days.push((totals = noDayTotals(day, (session.wallStart - session.startAt) | 0)));
  return totals;
}

function widen(range: PaceRange, pace: number | null): void {
  if (pace === null) return;
  if (pace > range.top) range.top = pace;
  if (pace < range.lowest) range.lowest = pace;
}

/** Phones interpret this loop, so it works out each day's facts once, and counts by index. */
function addSessions(sums: Sums, sessions: readonly SessionFacts[], end: number, dayEndHour: number): void {
  const { phases } = sums;
  // The session's day, that day in its phase, and its cell.
  const cells: Totals[] = [];
  let day = 0;
  let dayEnd = -Infinity;
  let midnight = 0;
  let weekday = 0;
  let firstCell = 0;

  for (let index = sums.walked; index < end; index++) {
    const session = sessions[index]!;
    const { wallStart, wordsAdded: words } = session;
    if (wallStart >= dayEnd) {
      day = dayOfWallTime(wallStart, dayEndHour);
      dayEnd = wallStartOfDay(day + 1, dayEndHour);
      midnight = day * DAY_MS;
      weekday = weekdayOf(day);
      firstCell = dayTypeOn(weekday) * CELLS_IN_DAY;
      cells[0] = dayIn(sums.days, day, session);
    }
    const phase = phases[session.phase];
    const ms = msOf(session);
    if (ms > 0) phase.lengths.push(ms);

    let timeOfDay: number = NO_CLOCK;
    if (session.timing === 'clock') {
      const start = (wallStart - midnight) | 0;
      const span = ms + session.pausedSeconds * SECOND_MS;
      spreadOverHours(phase.hours, start, span, words, ms);
      timeOfDay = timeOfDayAt((((start + start + span) / (2 * HOUR_MS)) | 0) % 24);
    }
    const work = phase.weekdays[weekday]!;
    work.words += words;
    work.ms += ms;

    const key = session.placeName ?? mapSquare(session);
    let place = phase.places.get(key);
    if (place === undefined) phase.places.set(key, (place = { cells: [], latest: session }));
    else if (session.startAt > place.latest.startAt) place.latest = session;

    cells[1] = dayIn(phase.days, day, session);
    cells[2] = place.cells[firstCell + timeOfDay] ??= noTotals();
    addSession(cells, session, ms);
    addToCounts(phase.counts, session);

    const { speedWords = words } = session;
    if (ms >= SHORTEST_MS_WITH_PACE && speedWords !== null)
      widen(phase.paces.words, (speedWords * HOUR_MS) / ms);
    if (phase === phases.editing) {
      widen(phase.paces.revised, sessionPaceOf('revised', session));
      widen(phase.paces.changed, sessionPaceOf('changed', session));
    }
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
