import type { Day } from '@/domain/calendar';
import { formatCount, formatDuration, formatNumber, NO_VALUE } from '@/domain/format';
import { PHASE_NAMES, type PhaseFilter } from '@/domain/phases';
import { formatRange, formatShortDuration } from '@/domain/statistics/format';
import type { PeriodReport } from '@/domain/statistics/period-report';
import { isCalendarUnit } from '@/domain/statistics/periods';
import { changesWords, secondsOf, type Totals } from '@/domain/statistics/totals';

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
  { words, ms }: Pick<Totals, 'words' | 'ms'>,
  showWords = Math.round(words) !== 0,
): string {
  const parts = [showWords && formatCount(words, 'word'), ms > 0 && formatDuration(secondsOf({ ms }))];
  return parts.filter(Boolean).join(' · ');
}

export function workDone(totals: Totals): string {
  if (totals.sessions === 0) return 'No sessions';
  const revised = totals.revised > 0 && `${formatNumber(totals.revised)} revised`;
  return (
    [wordsAndTime(totals, changesWords(totals)), revised].filter(Boolean).join(' · ') ||
    'No words or time logged'
  );
}

/** For a table or a legend, where no time is a dash. */
export const shortTimeOf = ({ ms }: Totals) => (ms > 0 ? formatShortDuration(secondsOf({ ms })) : NO_VALUE);

export function workAndSessions(totals: Totals): string {
  return workDone(totals) + (totals.sessions > 0 ? ` · ${formatCount(totals.sessions, 'session')}` : '');
}
