import { weekOf } from '@/domain/calendar';
import { formatDateWithWeekday, formatMonth, formatNumber, formatYear } from '@/domain/format';
import { PHASE_NAMES } from '@/domain/phases';

import { NO_WORDS, isWordless, missing, readingOf, type FigureSource, type Figures } from './figure';

export function sinceWeekStart({ calendar: { today, weekStart } }: FigureSource): string {
  return `Since ${formatDateWithWeekday(weekOf(today, weekStart).first, today)}`;
}

function totalCaption({ statistics, filter, goals }: FigureSource): string {
  if (filter !== 'all') return `Net, in ${PHASE_NAMES[filter]}`;
  if (goals.startCount === 0) return 'Net of cuts';
  const logged = statistics.all.totalWords - goals.startCount;
  return `${formatNumber(goals.startCount)} at start ${logged < 0 ? '−' : '+'} ${formatNumber(Math.abs(logged))}`;
}

export function wordFigures(source: FigureSource) {
  const { statistics, filter, goals, calendar } = source;
  const { today } = calendar;
  const figures = statistics[filter];
  return {
    totalWords: {
      label: 'Total words',
      icon: 'document-text',
      value: formatNumber(figures.totalWords),
      caption: totalCaption(source),
      explanation:
        filter === 'all'
          ? 'The project’s start count, plus every word added, less every word cut.'
          : 'Words added in this phase, less words cut in it. The start count belongs to no phase.',
    },
    wordsToday: {
      label: 'Words today',
      icon: 'sunny',
      value: formatNumber(figures.wordsToday),
      caption:
        filter === 'all' && goals.dailyGoalWords !== null
          ? `Daily goal ${formatNumber(goals.dailyGoalWords)} net`
          : formatDateWithWeekday(today, today),
      explanation: 'Words added less words cut, in sessions that started today.',
    },
    wordsThisWeek: {
      label: 'This week',
      icon: 'calendar',
      value: formatNumber(figures.wordsThisWeek),
      caption: sinceWeekStart(source),
      explanation:
        'Words added less words cut in this calendar week. Settings has the day that it starts on.',
    },
    wordsThisMonth: {
      label: 'This month',
      icon: 'calendar-number',
      value: formatNumber(figures.wordsThisMonth),
      caption: formatMonth(today),
      explanation: 'Words added less words cut in this calendar month.',
    },
    wordsThisYear: {
      label: 'This year',
      icon: 'planet',
      value: formatNumber(figures.wordsThisYear),
      caption: formatYear(today),
      explanation: 'Words added less words cut in this calendar year.',
    },
    bestDayByWords: {
      label: 'Best day',
      icon: 'trophy',
      ...(isWordless(figures)
        ? missing(NO_WORDS)
        : readingOf(figures.bestDayByWords, ({ words, day }) => ({
            value: formatNumber(words),
            caption: formatDateWithWeekday(day, today),
          }))),
      explanation: 'The day with the most words after cuts. Of equal days, the earliest.',
    },
    wordsGained: {
      label: 'Words added',
      icon: 'add-circle',
      value: formatNumber(figures.wordsGained),
      caption: 'Before any cuts',
      explanation: 'The words of every session that left the draft longer.',
    },
    wordsCut: {
      label: 'Words cut',
      icon: 'cut',
      value: formatNumber(figures.wordsCut),
      caption: figures.wordsCut > 0 ? 'Cutting is work too' : 'Nothing cut',
      explanation: 'The words taken out by every session that left the draft shorter.',
    },
  } satisfies Figures;
}
