import { dayOf, type Calendar, type Day, type DayRange } from '../calendar';
import { currentDraftOf } from '../drafts/drafts';
import { draftDaysOf } from './draft-days';
import type { DraftWork, Goals } from './goal-statistics';

/**
 * Where the current draft stood at the end of every day, from its start to today or to a later session: the words
 * revised in a revision, and otherwise the manuscript's total.
 */
export interface RunningTotal extends DayRange {
  /** Before the first day. */
  start: number;
  totals: number[];
}

/** Counts back from where the draft stands now, so that the line ends on the figure that the screens show. */
export function runningTotalOf(goals: Goals, work: DraftWork, calendar: Calendar): RunningTotal {
  const { today } = calendar;
  const draft = currentDraftOf(goals);
  const isRevision = draft.goal === 'revise';
  const days = draftDaysOf(draft, work.sessions, calendar);
  const began = draft.id === null ? today : dayOf(draft.startedAt, calendar);
  const first = Math.min(days.at(-1)?.day ?? today, began, today);
  const last = Math.max(days[0]?.day ?? today, today);
  const totals: number[] = [];
  let total = isRevision ? work.gained : work.total;
  for (let day = last, next = 0; day >= first; day--) {
    totals.push(total);
    if (days[next]?.day === day) total -= days[next++]![isRevision ? 'gain' : 'totalMove'];
  }
  return { first, last, start: total, totals: totals.reverse() };
}

export const totalOn = (day: Day, { first, totals }: RunningTotal) => totals[day - first]!;
