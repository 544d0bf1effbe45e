import { dayOfWallTime, wallStartOfDay, weekdayOf, type DayRules } from '../calendar';
import { PHASES, byPhase, type Phase, type PhaseFilter } from '../phases';
import type { SessionFacts } from '../records';
import { checkpointsThatHold, nextCheckpoint } from '../sessions/checkpoints';
import { cutOf } from '../sessions/counts';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../time-units';
import { copyDayLog, noDayLog, turnDay, type DayLog } from './day-log';
import { spreadOverHours } from './hours';
import { chooseMeasure, type Measures } from './measure';
import {
  CELLS_IN_DAY,
  NO_CLOCK,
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
import { SHORTEST_MS_WITH_PACE, addBasics, addDetails, addEdits, noDayTotals, noTotals } from './totals';

/** The sums of the first `walked` sessions, which end with a day. */
interface Sums {
  walked: number;
  log: DayLog;
  phases: Record<Phase, PhaseSums>;
}

/** What one pass over the sessions learns. Every figure and chart is read from this. Its own days are of all phases. */
export interface Tally extends DayLog {
  /** In the order of their days. */
  sessions: readonly SessionFacts[];
  dayEndHour: number;
  phases: Record<Phase, PhaseTally>;
  measures: Measures;
  checkpoints: readonly Sums[];
}

function widen(range: PaceRange, pace: number): void {
  if (pace > range.top) range.top = pace;
  if (pace < range.lowest) range.lowest = pace;
}

const TIME_OF_DAY_BY_HOUR = Array.from({ length: 24 }, (_, hour) => timeOfDayAt(hour));

/**
 * Goes on from `before` up to the day of the session at `until`, and for one day at least. It adds each session to its
 * day, to that day in its phase, and to one cell of its place. Phones interpret this loop, so it works out a day's
 * facts once, and turns times into small integers with `| 0`, which add without allocating.
 */
function sumsUpTo(until: number, before: Sums, sessions: readonly SessionFacts[], dayEndHour: number): Sums {
  const phases = byPhase((phase) => copyPhaseSums(before.phases[phase]));
  const log = copyDayLog(before.log);
  const stop = sessions[until]?.wallStart ?? Infinity;
  let wholeDay = noDayTotals(0);
  let day = 0;
  let dayEnd = -Infinity;
  let midnight = 0;
  let weekday = 0;
  let firstCell = 0;

  let { walked } = before;
  for (const end = sessions.length; walked < end; walked++) {
    const session = sessions[walked]!;
    const { wallStart, startAt, timing, wordsAdded: words, wordsRevised: revised, speedWords } = session;
    if (wallStart >= dayEnd) {
      day = dayOfWallTime(wallStart, dayEndHour);
      midnight = day * DAY_MS;
      dayEnd = wallStartOfDay(day + 1, dayEndHour);
      if (dayEnd > stop && walked > before.walked) break;
      weekday = weekdayOf(day);
      firstCell = dayTypeOn(weekday) * CELLS_IN_DAY;
      turnDay(log, (wholeDay = noDayTotals(day, (wallStart - startAt) | 0)));
    }
    const phase = phases[session.phase];
    let phaseDay = phase.log.open;
    if (phaseDay?.day !== day) turnDay(phase.log, (phaseDay = noDayTotals(day, wholeDay.utcOffset)));

    let ms = 0;
    let timeOfDay: number = NO_CLOCK;
    if (timing !== 'none') {
      const pausedMs = session.pausedSeconds * SECOND_MS;
      phase.newLengths.push((ms = (session.endAt - startAt - pausedMs) | 0));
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
    const isBrief = ms < SHORTEST_MS_WITH_PACE;
    let cut = 0;
    if (revised !== null || words <= 0 || session.wordsCut !== null || isBrief || speedWords !== undefined) {
      cut = cutOf(session);
      addEdits(wholeDay, cut, revised);
      addEdits(phaseDay, cut, revised);
      addDetails(cell, session, ms, cut);
      if (isBrief) continue;
      if (revised !== null) widen(phase.paces.revised, (revised * HOUR_MS) / ms);
      if (speedWords === null) continue;
    }
    widen(phase.paces.words, ((speedWords ?? words) * HOUR_MS) / ms);
    if (phase === phases.editing) widen(phase.paces.changed, ((words + 2 * cut) * HOUR_MS) / ms);
  }

  turnDay(log, null);
  for (const phase of Object.values(phases)) {
    turnDay(phase.log, null);
    // A typed array sorts with no call back into JavaScript for each comparison.
    phase.lengths = [...phase.lengths, new Uint32Array(phase.newLengths.splice(0)).sort()];
  }
  return { walked, log, phases };
}

/** `sessions` are in the order of their days. With the tally from before a save, older history is not read again. */
export function tallySessions(
  sessions: readonly SessionFacts[],
  { dayEndHour }: DayRules,
  before?: Tally,
): Tally {
  // A session that is new just after a checkpoint may belong to its last day.
  const endsItsDay = ({ walked, log }: Sums) =>
    dayOfWallTime(sessions[walked]?.wallStart ?? Infinity, dayEndHour) > log.days.at(-1)!.day;
  const checkpoints =
    before?.dayEndHour === dayEndHour
      ? checkpointsThatHold(before.checkpoints, before.sessions, sessions).filter(endsItsDay)
      : [];
  let sums = checkpoints.at(-1) ?? { walked: 0, log: noDayLog(), phases: byPhase(noPhaseSums) };
  while (sums.walked < sessions.length) {
    sums = sumsUpTo(nextCheckpoint(sums.walked, sessions.length), sums, sessions, dayEndHour);
    if (sums.walked < sessions.length) checkpoints.push(sums);
  }
  const phases = byPhase((phase) => phaseTallyOf(sums.phases[phase]));
  const measures = byPhase((phase) => chooseMeasure(phase, phases[phase].totals));
  return { sessions, dayEndHour, ...sums.log, phases, measures, checkpoints };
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

export function dayLogOf(tally: Tally, filter: PhaseFilter): DayLog {
  return filter === 'all' ? tally : tally.phases[filter];
}
