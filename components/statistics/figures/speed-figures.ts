import { formatNumber } from '@/domain/format';
import type { PhaseFilter } from '@/domain/phases';

import {
  NO_GAIN,
  NO_WORDS,
  isMostlyCutting,
  isWordless,
  missing,
  rateLabel,
  readingOf,
  whyNoSpeed,
  type FigureSource,
  type Figures,
} from './figure';

/** Hours of research pull the overall speed down, which is no news about the drafting. */
export function writingAlone(
  filter: PhaseFilter,
  speed: number | null,
  writingSpeed: number | null,
): string | undefined {
  const differs = writingSpeed !== null && writingSpeed >= 1 && writingSpeed !== speed;
  return filter === 'all' && differs ? `${formatNumber(writingSpeed)} in Writing alone` : undefined;
}

export function speedFigures({ statistics, filter }: FigureSource) {
  const figures = statistics[filter];
  const { averageWordsPerHour: average, bestWordsPerHour: best, worstWordsPerHour: worst } = figures;
  const rate = (value: number | null, caption?: string) =>
    isWordless(figures)
      ? missing(NO_WORDS)
      : readingOf(
          value,
          (known) => ({ value: formatNumber(Math.abs(known)), caption }),
          whyNoSpeed(figures.sessionCount, figures.totalSeconds),
        );

  return {
    averageWordsPerHour: {
      label: rateLabel(average, 'an hour'),
      ...rate(average, writingAlone(filter, average, statistics.writing.averageWordsPerHour)),
      explanation:
        'The net change in words, divided by the hours that it took. Sessions under a minute, or with no time, are left out.',
    },
    averageWordsPerActiveDay: {
      label: rateLabel(figures.averageWordsPerActiveDay, 'a day'),
      ...rate(figures.averageWordsPerActiveDay, 'On active days'),
      explanation:
        'The net change in words, divided by the days that have a session. The start count is left out.',
    },
    bestWordsPerHour: {
      label: 'Top speed',
      ...(best !== null && best < 0.5 && !isWordless(figures) ? missing(NO_GAIN) : rate(best)),
      explanation: 'The most words an hour in any session of a minute or more.',
    },
    worstWordsPerHour:
      isMostlyCutting(figures) || (worst !== null && worst < 0)
        ? {
            label: 'Fastest cut',
            ...rate(worst),
            explanation: 'The most words cut an hour in any session of a minute or more.',
          }
        : {
            label: 'Lowest speed',
            ...rate(worst),
            explanation: 'The fewest words an hour in any session of a minute or more.',
          },
    revisedPerHour: {
      label: 'Revised an hour',
      ...readingOf(
        figures.revisedPerHour,
        (known) => ({ value: formatNumber(known) }),
        'No timed revision yet',
      ),
      explanation: 'Words revised, divided by the hours of the sessions that give them.',
    },
  } satisfies Figures;
}
