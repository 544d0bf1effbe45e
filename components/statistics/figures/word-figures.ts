import { formatDate, formatNumber } from '@/domain/format';

import {
  NO_SESSIONS,
  NO_WORDS,
  isWordless,
  missing,
  readingOf,
  type FigureSource,
  type Figures,
} from './figure';

const NET = 'Words added less words cut';

export function wordFigures({ statistics, filter, calendar }: FigureSource): Figures {
  const figures = statistics[filter];
  const { bestDayByWords: best } = figures;
  const count = (label: string, words: number, explanation: string) => ({
    label,
    value: formatNumber(words),
    explanation,
  });
  const whyNone = figures.sessionCount === 0 ? NO_SESSIONS : NO_WORDS;
  const changes = {
    wordsGained: count('Added', figures.wordsGained, 'Every word that your sessions added, before any cuts.'),
    wordsCut: count('Cut', figures.wordsCut, 'Every word that your sessions took out. Cutting is work too.'),
  };
  return {
    totalWords:
      filter === 'all'
        ? count(
            'In the manuscript',
            figures.totalWords,
            'The length of the current manuscript, start count included.',
          )
        : count('In all', figures.totalWords, `${NET} in this phase, over every draft.`),
    // Under a phase the total is not shown large, and shares its line with these.
    ...(filter !== 'all' && changes),
    wordsToday: count('Today', figures.wordsToday, `${NET}, in sessions that started today.`),
    wordsThisWeek: count('This week', figures.wordsThisWeek, `${NET} in this calendar week.`),
    wordsThisMonth: count('This month', figures.wordsThisMonth, `${NET} in this calendar month.`),
    wordsThisYear: count('This year', figures.wordsThisYear, `${NET} in this calendar year.`),
    ...changes,
    ...(figures.wordsRevised > 0 &&
      figures.measure !== 'revised' && {
        wordsRevised: count(
          'Revised',
          figures.wordsRevised,
          'The words that you worked through. They do not change the total.',
        ),
      }),
    averageWordsPerActiveDay: {
      label: 'Per active day',
      ...readingOf(
        isWordless(figures) ? null : figures.averageWordsPerActiveDay,
        (words) => ({ value: formatNumber(words) }),
        whyNone,
      ),
      explanation: `${NET}, divided by the days that have a session.`,
    },
    bestDayByWords: {
      label: 'Best day',
      ...(best && best.words > 0
        ? { value: formatNumber(best.words), caption: formatDate(best.day, calendar.today) }
        : missing(isWordless(figures) ? whyNone : 'None with a net gain')),
      explanation: 'The day with the most words after cuts. Of equal days, the earliest.',
    },
  };
}
