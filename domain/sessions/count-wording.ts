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
import { sessionDay } from './days';
import { describeChange } from './list-wording';

function nameSession(session: LoggedSession, calendar: Calendar): string {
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

/** What else moves, and what the total will be. */
export function describeOutcome({ totalBefore, total, knockOns }: CountOutcome, calendar: Calendar): string {
  const totals =
    total === totalBefore
      ? `stays at ${formatNumber(total)}`
      : `goes from ${formatNumber(totalBefore)} to ${formatNumber(total)}`;
  const moves = knockOns.map((knockOn) => describeKnockOn(knockOn, calendar));
  return [...moves, `The project’s total ${totals}.`].join(' ');
}

/** Names a session of the same day, for the question whether another came before or after it. */
export function describeNeighbour({ timing, wallStart, wordsEnd, wordsAdded }: LoggedSession): string {
  const name = timing === 'clock' ? `the ${formatWallClock(wallStart)} session` : 'the session';
  return wordsEnd === null
    ? `${name} with ${describeChange(wordsAdded)}`
    : `${name} that ends on ${formatNumber(wordsEnd)}`;
}
