import { weekOf, type Day } from '@/domain/calendar';
import { formatDate, formatDateWithWeekday, formatMonth, formatNumber, formatYear } from '@/domain/format';
import { PHASE_NAMES } from '@/domain/phases';
import type { PhaseStatistics } from '@/domain/statistics/phase-statistics';

import {
  NO_GAIN,
  NO_SESSIONS,
  NO_WORDS,
  isMostlyCutting,
  isWordless,
  missing,
  type Figure,
  type FigureSource,
  type Figures,
} from './figure';

function totalCaption({ statistics, filter, goals }: FigureSource): string | undefined {
  if (filter !== 'all') return `Net, in ${PHASE_NAMES[filter]}`;
  if (goals.startCount === 0) return undefined;
  const logged = statistics.all.totalWords - goals.startCount;
  return `${formatNumber(goals.startCount)} at start ${logged < 0 ? '−' : '+'} ${formatNumber(Math.abs(logged))}`;
}

function recordDay(figures: PhaseStatistics, today: Day): Figure {
  const { bestDayByWords: best } = figures;
  const on = (day: Day, words: number) => ({ value: formatNumber(words), caption: formatDate(day, today) });
  const whyNone = best === null ? NO_SESSIONS : isWordless(figures) ? NO_WORDS : NO_GAIN;
  return {
    label: 'Best day',
    ...(best && best.words > 0 ? on(best.day, best.words) : missing(whyNone)),
    explanation: 'The day with the most words after cuts. Of equal days, the earliest.',
  };
}

export function wordFigures(source: FigureSource) {
  const { statistics, filter, goals, calendar } = source;
  const { today, weekStart } = calendar;
  const figures = statistics[filter];
  return {
    totalWords: {
      label: 'Total',
      value: formatNumber(figures.totalWords),
      caption: totalCaption(source),
      explanation:
        filter === 'all'
          ? 'The project’s start count, plus every word added, less every word cut.'
          : 'Words added in this phase, less words cut in it. The start count belongs to no phase.',
    },
    wordsToday: {
      label: 'Today',
      value: formatNumber(figures.wordsToday),
      caption:
        filter === 'all' && goals.dailyGoalWords !== null
          ? `Daily goal ${formatNumber(goals.dailyGoalWords)} net`
          : undefined,
      explanation: 'Words added less words cut, in sessions that started today.',
    },
    wordsThisWeek: {
      label: 'This week',
      value: formatNumber(figures.wordsThisWeek),
      caption: `Since ${formatDateWithWeekday(weekOf(today, weekStart).first, today)}`,
      explanation:
        'Words added less words cut in this calendar week. Settings has the day that it starts on.',
    },
    wordsThisMonth: {
      label: 'This month',
      value: formatNumber(figures.wordsThisMonth),
      caption: formatMonth(today),
      explanation: 'Words added less words cut in this calendar month.',
    },
    wordsThisYear: {
      label: 'This year',
      value: formatNumber(figures.wordsThisYear),
      caption: formatYear(today),
      explanation: 'Words added less words cut in this calendar year.',
    },
    bestDayByWords: recordDay(figures, today),
    wordsGained: {
      label: 'Added',
      value: formatNumber(figures.wordsGained),
      explanation: 'Every word that your sessions added, before any cuts.',
    },
    wordsCut: {
      label: 'Cut',
      value: formatNumber(figures.wordsCut),
      explanation: 'Every word that your sessions took out. Cutting is work too.',
    },
    wordsRevised: {
      label: 'Revised',
      value: formatNumber(figures.wordsRevised),
      explanation:
        'The words that you worked through, as entered in Editing sessions. They do not change the total.',
    },
  } satisfies Figures;
}
