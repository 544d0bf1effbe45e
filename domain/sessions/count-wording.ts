import { weekdayOf, type Calendar } from '../calendar';
import {
  capitalise,
  formatDate,
  formatNumber,
  formatSigned,
  formatWallClock,
  formatWeekday,
  nearDayName,
} from '../format';
import type { LoggedSession } from '../records';
import type { KnockOn, CountOutcome } from './count-history';
import type { Neighbour } from './count-order';
import { sessionDay } from './days';
import { describeChange } from './list-wording';

export function nameSession(session: LoggedSession, calendar: Calendar): string {
  const day = sessionDay(session, calendar);
  const near = nearDayName(day, calendar.today);
  if (near) return `${capitalise(near)}’s session`;
  const withinWeek = day < calendar.today && day > calendar.today - 7;
  return withinWeek
    ? `${formatWeekday(weekdayOf(day))}’s session`
    : `The session of ${formatDate(day, calendar.today)}`;
}

export function describeKnockOn({ session, change }: KnockOn, calendar: Calendar): string {
  const name = nameSession(session, calendar);
  if (change === null)
    return `${name} keeps its count of ${formatNumber(session.wordsEnd!)}, with no change.`;
  const before = session.changeUnknown ? '' : ` instead of ${formatSigned(session.wordsAdded)}`;
  return `${name} becomes ${formatSigned(change)}${before}.`;
}

/** For a form's foot. */
export function formatTotals({ totalBefore, total }: CountOutcome): string {
  return total === totalBefore
    ? `${formatNumber(total)}, as before`
    : `${formatNumber(totalBefore)} → ${formatNumber(total)}`;
}

export function describeTotals({ totalBefore, total }: CountOutcome): string {
  return total === totalBefore
    ? `The total stays at ${formatNumber(total)}.`
    : `The total goes from ${formatNumber(totalBefore)} to ${formatNumber(total)}.`;
}

/** What else moves, and what the total will be. */
export function describeOutcome(outcome: CountOutcome, calendar: Calendar): string {
  const moves = outcome.knockOns.map((knockOn) => describeKnockOn(knockOn, calendar));
  return [...moves, describeTotals(outcome)].join(' ');
}

/** For the question whether a session came before or after it. */
export function describeNeighbour(other: Neighbour): string {
  if ('startCount' in other) return `your start count of ${formatNumber(other.startCount)}`;
  if ('draftNumber' in other) return `the start of draft ${other.draftNumber}`;
  const name = other.timing === 'clock' ? `the ${formatWallClock(other.wallStart)} session` : 'the session';
  return other.wordsEnd === null
    ? `${name} with ${describeChange(other.wordsAdded)}`
    : `${name} that ends on ${formatNumber(other.wordsEnd)}`;
}
