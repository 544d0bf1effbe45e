import { formatCount, formatDuration } from '@/domain/format';
import { PHASE_NAMES, type PhaseFilter } from '@/domain/phases';
import { hasWords, secondsOf, type Totals } from '@/domain/statistics/totals';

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
