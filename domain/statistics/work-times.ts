import { weekdaysFrom, type WeekStart } from '../calendar';
import type { PhaseFilter } from '../phases';
import type { Work } from './hours';
import type { PhaseTally } from './phase-tally';
import { phasesOf, type Tally } from './tally';
import { sumOf, type Totals } from './totals';

export type RankedBy = 'words' | 'time';

/** A weekday (0 is Sunday) or an hour of the day. An hour has its share of each session, so its sums have fractions. */
export interface Slot extends Work {
  value: number;
}

export interface WorkTimes {
  /** In the order of the writer's week. */
  weekdays: Slot[];
  hours: Slot[];
  totals: Totals;
  /** How the weekdays are ranked. The hours leave out sessions with no clock, so theirs can differ. */
  by: RankedBy;
  hoursBy: RankedBy;
  bestWeekday: Slot | null;
  bestHour: Slot | null;
}

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

function slotsOf(
  values: readonly number[],
  phases: readonly PhaseTally[],
  key: 'weekdays' | 'hours',
): Slot[] {
  return values.map((value) => {
    const slot = { value, words: 0, ms: 0 };
    for (const phase of phases) {
      slot.words += phase[key][value]!.words;
      slot.ms += phase[key][value]!.ms;
    }
    return slot;
  });
}

/** Shares that are equal can differ in their last digits, by the order in which they were added. */
function lead(one: number, other: number): number {
  return Math.abs(one - other) > 1e-9 + 1e-12 * Math.abs(one) ? one - other : 0;
}

/** Words rank the times only where they are what the work is for, and only if there was a gain. */
function rankingOf(slots: readonly Slot[], isForWords: boolean): RankedBy {
  return isForWords && Math.round(slots.reduce((sum, { words }) => sum + words, 0)) > 0 ? 'words' : 'time';
}

/** The first of equals wins. */
function bestOf(slots: readonly Slot[], by: RankedBy): Slot | null {
  const best = slots.reduce((leader, slot) => {
    const wordsAhead = by === 'words' ? lead(slot.words, leader.words) : 0;
    return (wordsAhead || lead(slot.ms, leader.ms)) > 0 ? slot : leader;
  });
  return by === 'words' || best.ms > 0 ? best : null;
}

/** When in the week and in the day the work gets done. A period's tally takes the whole history's `measures`. */
export function workTimesOf(
  tally: Tally,
  filter: PhaseFilter,
  weekStart: WeekStart,
  measures = tally.measures,
): WorkTimes {
  const phases = phasesOf(filter).map((phase) => tally.phases[phase]);
  const totals = sumOf(phases.map((phase) => phase.totals));
  const weekdays = slotsOf(weekdaysFrom(weekStart), phases, 'weekdays');
  const hours = slotsOf(HOURS, phases, 'hours');
  const isForWords =
    filter === 'all'
      ? 4 * tally.phases.writing.totals.sessions >= totals.sessions
      : measures[filter] === 'words';
  const by = rankingOf(weekdays, isForWords);
  const hoursBy = rankingOf(hours, isForWords);
  return {
    weekdays,
    hours,
    totals,
    by,
    hoursBy,
    bestWeekday: bestOf(weekdays, by),
    bestHour: bestOf(hours, hoursBy),
  };
}
