import { formatNumber } from '@/domain/format';

import {
  NO_PACE,
  NO_SESSIONS,
  NO_WORDS,
  isWordless,
  missing,
  readingOf,
  type FigureSource,
  type Figures,
} from './figure';

const WHICH = 'Sessions under a minute are left out, and so are those whose words or time are not known.';

/** The only speeds on Overview that can be negative, and so they are named as net. */
export function speedFigures({ statistics, filter }: FigureSource): Figures {
  const figures = statistics[filter];
  const speed = (value: number | null, caption?: string) =>
    isWordless(figures)
      ? missing(figures.sessionCount > 0 ? NO_WORDS : NO_SESSIONS)
      : readingOf(value, (known) => ({ value: formatNumber(known), caption }), NO_PACE);
  // Hours of research pull the overall speed down, which is no news about the drafting.
  const writing = statistics.writing.averageWordsPerHour;
  const differs = filter === 'all' && writing !== null && writing !== figures.averageWordsPerHour;

  return {
    averageWordsPerHour: {
      label: 'Words an hour',
      ...speed(
        figures.averageWordsPerHour,
        differs ? `${formatNumber(writing)} in Writing alone` : undefined,
      ),
      explanation: `Words added less words cut, divided by the hours that they took. ${WHICH}`,
    },
    bestWordsPerHour: {
      label: 'Highest',
      ...speed(figures.bestWordsPerHour),
      explanation: `The most net words an hour in one session. ${WHICH}`,
    },
    worstWordsPerHour: {
      label: 'Lowest',
      ...speed(figures.worstWordsPerHour),
      explanation: `The fewest net words an hour in one session: below zero if it cut more than it added. ${WHICH}`,
    },
  };
}
