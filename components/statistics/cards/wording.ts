import type { Day } from '@/domain/calendar';
import { formatCount, formatDuration } from '@/domain/format';
import { PHASE_NAMES, type PhaseFilter } from '@/domain/phases';
import { formatRange } from '@/domain/statistics/format';
import type { PeriodReport } from '@/domain/statistics/period-report';
import { hasWords, secondsOf, type Totals } from '@/domain/statistics/totals';

export function periodName({ period, range }: PeriodReport, today: Day): string {
  if (period.length === 'all') return 'All time';
  return period.stepsBack === 0 ? `Last ${period.length} days` : formatRange(range, today);
}

export const filterName = (filter: PhaseFilter) =>
  filter === 'all' ? 'All phases' : `${PHASE_NAMES[filter]} only`;

/** "705 words · 1h 12m", leaving the words out of work that had none. */
export function wordsAndTime(totals: Totals): string {
  if (totals.sessions === 0) return 'No sessions';
  const time = formatDuration(secondsOf(totals));
  return hasWords(totals) ? `${formatCount(totals.words, 'word')} · ${time}` : time;
}

export function wordsTimeAndSessions(totals: Totals): string {
  return wordsAndTime(totals) + (totals.sessions > 0 ? ` · ${formatCount(totals.sessions, 'session')}` : '');
}
