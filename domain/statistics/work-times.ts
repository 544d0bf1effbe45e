import { weekdaysFrom, type WeekStart } from '../calendar';
import type { PhaseFilter } from '../phases';
import { phasesOf, type Tally } from './tally';
import { sumOf, type Totals } from './totals';

export type RankedBy = 'words' | 'time';

/** A weekday (0 is Sunday) or an hour of the day, with all the work that started in it. */
export interface Slot {
  value: number;
  totals: Totals;
}

export interface WorkTimes {
  /** In the order of the writer's week. */
  weekdays: Slot[];
  hours: Slot[];
  totals: Totals;
  by: RankedBy;
  bestWeekday: Slot | null;
  bestHour: Slot | null;
}

/** The first of equals wins. */
function bestOf(slots: readonly Slot[], by: RankedBy): Slot | null {
  const best = slots.reduce((leader, slot) => {
    const wordsAhead = by === 'words' ? slot.totals.words - leader.totals.words : 0;
    return (wordsAhead || slot.totals.ms - leader.totals.ms) > 0 ? slot : leader;
  });
  return best.totals.sessions > 0 ? best : null;
}

/** When in the week and in the day the work gets done. */
export function workTimesOf(tally: Tally, filter: PhaseFilter, weekStart: WeekStart): WorkTimes {
  const phases = phasesOf(filter).map((phase) => tally.phases[phase].hoursOfWeek);
  const weekdays = weekdaysFrom(weekStart).map((value) => ({
    value,
    totals: sumOf(phases.map((week) => sumOf(week.slice(value * 24, value * 24 + 24)))),
  }));
  const hours = Array.from({ length: 24 }, (_, value) => ({
    value,
    totals: sumOf(phases.map((week) => sumOf(weekdays.map((day) => week[day.value * 24 + value]!)))),
  }));
  const totals = sumOf(weekdays.map((slot) => slot.totals));
  // Research adds no words and editing takes them away, so time is the fairer measure of both.
  const by = totals.words > 0 ? 'words' : 'time';
  return { weekdays, hours, totals, by, bestWeekday: bestOf(weekdays, by), bestHour: bestOf(hours, by) };
}
