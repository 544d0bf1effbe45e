import { formatNumber } from '@/domain/format';
import type { PhaseFilter } from '@/domain/phases';

import {
  NO_SESSIONS,
  NO_WORDS,
  TOO_BRIEF,
  isWordless,
  missing,
  readingOf,
  type FigureSource,
  type Figures,
} from './figure';

/** Hours of research pull the overall speed down, which is no news about the drafting. */
export function speedCaption(filter: PhaseFilter, writingSpeed: number | null): string {
  return filter === 'all' && writingSpeed !== null
    ? `${formatNumber(writingSpeed)} in Writing alone`
    : 'On average';
}

export function speedFigures({ statistics, filter }: FigureSource) {
  const figures = statistics[filter];
  const { averageWordsPerHour: average, bestWordsPerHour: best, worstWordsPerHour: worst } = figures;
  const rate = (value: number | null, caption: string) =>
    isWordless(figures)
      ? missing(NO_WORDS)
      : readingOf(
          value,
          (known) => ({ value: formatNumber(known), caption }),
          figures.sessionCount > 0 ? TOO_BRIEF : NO_SESSIONS,
        );

  const worstIsCut = worst !== null && worst < 0;
  return {
    averageWordsPerHour: {
      label: 'Words / hour',
      icon: 'speedometer',
      ...rate(average, speedCaption(filter, statistics.writing.averageWordsPerHour)),
      explanation:
        'Words after cuts, divided by the hours that they took. Sessions under a minute are left out.',
    },
    averageWordsPerActiveDay: {
      label: 'Words / day',
      icon: 'stats-chart',
      ...rate(figures.averageWordsPerActiveDay, 'Per active day'),
      explanation: 'Words after cuts, divided by the days that have a session. The start count is left out.',
    },
    bestWordsPerHour: {
      label: 'Top speed',
      icon: 'flash',
      ...rate(best, best !== null && best < 0 ? 'Your gentlest cut' : 'Words per hour'),
      explanation: 'The highest words per hour of any session that lasted a minute or more.',
    },
    worstWordsPerHour: {
      label: 'Lowest speed',
      icon: worstIsCut ? 'cut' : 'leaf',
      ...rate(worst, worstIsCut ? 'Your fastest cut' : 'Words per hour'),
      explanation:
        'The lowest words per hour of any session that lasted a minute or more. Below zero, you were cutting.',
    },
  } satisfies Figures;
}
