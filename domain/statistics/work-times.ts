import { weekdaysFrom, type WeekStart } from '../calendar';
import type { PhaseFilter } from '../phases';
import { phasesOf, type Tally } from './tally';
import { noTotals, sumOf, type Totals } from './totals';

export type RankedBy = 'words' | 'time';

/** A weekday (0 is Sunday) or an hour of the day. An hour has its share of each session, so its sums have fractions. */
export interface Slot {
  value: number;
  words: number;
  ms: number;
  /** @deprecated Read `words` and `ms`. */
  totals: Totals;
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

/** Shares that are equal can differ in their last digits, by the order in which they were added. */
const lead = (one: number, other: number) =>
  Math.abs(one - other) > 1e-12 * (1e3 + Math.abs(one)) ? one - other : 0;

function rankingOf(slots: readonly Slot[], filter: PhaseFilter): RankedBy {
  // Research adds no words and editing takes them away, so time is the fairer measure of both.
  if (filter === 'research' || filter === 'editing') return 'time';
  return Math.round(slots.reduce((sum, { words }) => sum + words, 0)) > 0 ? 'words' : 'time';
}

/** The first of equals wins. */
function bestOf(slots: readonly Slot[], by: RankedBy): Slot | null {
  const best = slots.reduce((leader, slot) => {
    const wordsAhead = by === 'words' ? lead(slot.words, leader.words) : 0;
    return (wordsAhead || lead(slot.ms, leader.ms)) > 0 ? slot : leader;
  });
  return by === 'words' || best.ms > 0 ? best : null;
}

/** When in the week and in the day the work gets done. */
export function workTimesOf(tally: Tally, filter: PhaseFilter, weekStart: WeekStart): WorkTimes {
  const phases = phasesOf(filter).map((phase) => tally.phases[phase]);
  const weekdays = weekdaysFrom(weekStart).map((value) => {
    const totals = sumOf(phases.map((phase) => phase.weekdays[value]!));
    return { value, words: totals.words, ms: totals.ms, totals };
  });
  const hours = Array.from({ length: 24 }, (_, value) => {
    const words = phases.reduce((sum, phase) => sum + phase.hours[value]!.words, 0);
    const ms = phases.reduce((sum, phase) => sum + phase.hours[value]!.ms, 0);
    return { value, words, ms, totals: { ...noTotals(), words, ms, sessions: Math.sign(ms) } };
  });
  const by = rankingOf(weekdays, filter);
  const hoursBy = rankingOf(hours, filter);
  return {
    weekdays,
    hours,
    totals: sumOf(weekdays.map((slot) => slot.totals)),
    by,
    hoursBy,
    bestWeekday: bestOf(weekdays, by),
    bestHour: bestOf(hours, hoursBy),
  };
}
