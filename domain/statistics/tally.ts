import { dayOfWallTime, wallStartOfDay, weekdayOf, type Calendar, type DayRules } from '../calendar';
import { PHASES, byPhase, type Phase, type PhaseFilter } from '../phases';
import type { SessionFacts } from '../records';
import { cutOf } from '../sessions/counts';
import { DAY_MS, HOUR_MS } from '../time-units';
import { carryAcrossHours } from './hours';
import { NO_CLOCK, SLOTS_IN_DAY, emptyPhaseSums, phaseTallyOf, type PhaseTally } from './phase-tally';
import { mapSquare } from './places';
import { BIN_BITS } from './session-lengths';
import { SHORTEST_MS_WITH_SPEED, addSession, noDayTotals, noTotals, type DayTotals } from './totals';

/** What one pass over the sessions learns. Every figure and chart is read from this. */
export interface Tally {
  /** In the order of their days. */
  sessions: readonly SessionFacts[];
  dayEndHour: number;
  /** The active days of all phases together, in order. */
  days: DayTotals[];
  phases: Record<Phase, PhaseTally>;
}

const byWallStart = (a: SessionFacts, b: SessionFacts) => a.wallStart - b.wallStart;

/**
 * Takes sessions in any order, and is quickest when they are oldest first. Phones interpret this loop, so it counts
 * by index, makes few calls, and turns times into small integers with `| 0`, which engines add without allocating.
 */
export function tallySessions(sessions: readonly SessionFacts[], rules: DayRules): Tally {
  const { dayEndHour } = rules;
  const phases = byPhase(emptyPhaseSums);
  const days: DayTotals[] = [];
  let wholeDay = noDayTotals(0);
  let day = 0;
  let dayStart = -Infinity;
  let dayEnd = -Infinity;
  let midnight = 0;
  let firstSlot = 0;

  for (let index = 0, count = sessions.length; index < count; index++) {
    const session = sessions[index]!;
    const wallStart = session.wallStart;
    if (wallStart >= dayEnd) {
      day = dayOfWallTime(wallStart, dayEndHour);
      dayStart = wallStartOfDay(day, dayEndHour);
      dayEnd = dayStart + DAY_MS;
      midnight = day * DAY_MS;
      firstSlot = weekdayOf(day) * SLOTS_IN_DAY;
      days.push((wholeDay = noDayTotals(day)));
    } else if (wallStart < dayStart) {
      return tallySessions([...sessions].sort(byWallStart), rules);
    }

    const phase = phases[session.phase];
    let phaseDay = phase.latestDay;
    if (phaseDay === null || phaseDay.day !== day)
      phase.days.push((phaseDay = phase.latestDay = noDayTotals(day)));

    const words = session.wordsAdded;
    const startAt = session.startAt;
    let ms = 0;
    let hour = NO_CLOCK;
    if (session.timing !== 'none') {
      const pausedMs = session.pausedSeconds * 1000;
      ms = (session.endAt - startAt - pausedMs) | 0;
      (phase.lengths[ms >> BIN_BITS] ??= []).push(ms);
      if (session.timing === 'clock')
        hour = carryAcrossHours(phase.carried, (wallStart - midnight) | 0, ms + pausedMs, words, ms);
    }
    const slot = (phase.slots[firstSlot + hour] ??= noTotals());

    const key = session.placeName ?? mapSquare(session);
    let visits = phase.places.get(key);
    if (visits === undefined) phase.places.set(key, (visits = { totals: noTotals(), latest: session }));
    else if (startAt > visits.latest.startAt) visits.latest = session;
    const place = visits.totals;

    if (ms < SHORTEST_MS_WITH_SPEED) {
      for (const totals of [wholeDay, phaseDay, slot, place]) addSession(totals, session);
      continue;
    }

    // What `addSession` does, written out for the usual session, which has a speed.
    wholeDay.words += words;
    wholeDay.ms += ms;
    wholeDay.sessions++;
    phaseDay.words += words;
    phaseDay.ms += ms;
    phaseDay.sessions++;
    slot.words += words;
    slot.ms += ms;
    slot.sessions++;
    place.words += words;
    place.ms += ms;
    place.sessions++;
    const speed = (words * HOUR_MS) / ms;
    if (speed > phase.fastest) phase.fastest = speed;
    if (speed < phase.slowest) phase.slowest = speed;
    if (words < 0 || session.wordsCut !== null) {
      const cut = cutOf(session);
      wholeDay.cut += cut;
      phaseDay.cut += cut;
      slot.cut += cut;
      place.cut += cut;
      const cutSpeed = (cut * HOUR_MS) / ms;
      if (cutSpeed > phase.fastestCut) phase.fastestCut = cutSpeed;
    }
    const revised = session.wordsRevised;
    if (revised !== null) {
      wholeDay.revised += revised;
      wholeDay.revisingMs += ms;
      wholeDay.revisingSessions++;
      phaseDay.revised += revised;
      phaseDay.revisingMs += ms;
      phaseDay.revisingSessions++;
      slot.revised += revised;
      slot.revisingMs += ms;
      slot.revisingSessions++;
      place.revised += revised;
      place.revisingMs += ms;
      place.revisingSessions++;
    }
  }
  return { sessions, dayEndHour, days, phases: byPhase((phase) => phaseTallyOf(phases[phase])) };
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
