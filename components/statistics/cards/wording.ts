import { weekdayOf, type Day } from '@/domain/calendar';
import {
  formatCount,
  formatDayMonth,
  formatDuration,
  formatNearDate,
  formatNumber,
  formatWeekday,
} from '@/domain/format';
import { PHASE_NAMES, type PhaseFilter } from '@/domain/phases';
import { formatRange } from '@/domain/statistics/format';
import { amountOf, type Measure } from '@/domain/statistics/measure';
import { formatAmount } from '@/domain/statistics/measure-wording';
import type { PeriodReport } from '@/domain/statistics/period-report';
import { isCalendarUnit } from '@/domain/statistics/periods';
import { changesWords, secondsOf, type Amounts } from '@/domain/statistics/totals';

export function periodName({ period, range }: PeriodReport, today: Day): string {
  if (period.length === 'all') return 'all time';
  if (period.length === 'range' || period.stepsBack > 0) return formatRange(range, today);
  return isCalendarUnit(period.length) ? `this ${period.length}` : `last ${period.length} days`;
}

/** "Writing · last 30 days". */
export const scopeOf = (filter: PhaseFilter, period: string) =>
  `${filter === 'all' ? 'All phases' : PHASE_NAMES[filter]} · ${period}`;

/** "705 words · 1h 12m", leaving out whichever the work did not have. */
export function wordsAndTime(
  { words, ms }: Pick<Amounts, 'words' | 'ms'>,
  showWords = Math.round(words) !== 0,
): string {
  const parts = [showWords && formatCount(words, 'word'), ms > 0 && formatDuration(secondsOf({ ms }))];
  return parts.filter(Boolean).join(' · ');
}

/** Each stays whole when the line wraps. */
export const joinFacts = (...facts: (string | false)[]) =>
  facts.flatMap((fact) => (fact ? fact.replaceAll(' ', '\u00a0') : [])).join(' · ');

/** "2,600 revised · 2h 00m": in a phase's measure if one is given, and otherwise all that there is. */
export function workDone(totals: Amounts, measure?: Measure): string {
  if (totals.sessions === 0) return 'No sessions';
  const { words, cut, revised, ms } = totals;
  const netWords = cut > 0 ? `${formatNumber(words)} net words` : formatCount(words, 'word');
  const facts = [
    revised > 0 && measure !== 'words' && formatAmount('revised', revised),
    changesWords(totals) &&
      !(measure === 'revised' && revised > 0) &&
      (measure === 'changed' ? formatAmount(measure, amountOf(measure, totals)) : netWords),
    ms > 0 && formatDuration(secondsOf(totals)),
  ];
  return facts.filter(Boolean).join(' · ') || 'No words or time logged';
}

export function workAndSessions(totals: Amounts, measure?: Measure): string {
  return (
    workDone(totals, measure) + (totals.sessions > 0 ? ` · ${formatCount(totals.sessions, 'session')}` : '')
  );
}

const MOST_DAYS_WITHOUT_YEAR = 300;

/** "today", "Monday" within the last week, and otherwise the date. */
export function formatLastWorked(day: Day, today: Day): string {
  const ago = today - day;
  if (ago <= 1 || ago > MOST_DAYS_WITHOUT_YEAR) return formatNearDate(day, today);
  return ago < 7 ? formatWeekday(weekdayOf(day)) : formatDayMonth(day);
}
