import { formatCount, formatDateWithWeekday, formatDuration, formatNumber } from '@/domain/format';
import { secondsOf } from '@/domain/statistics/totals';

import { NO_SESSIONS, readingOf, type FigureSource, type Figures } from './figure';
import { sinceWeekStart } from './word-figures';

const lengthOf = (seconds: number | null, caption: string) =>
  readingOf(seconds, (known) => ({ value: formatDuration(known), caption }));

export function timeFigures(source: FigureSource) {
  const figures = source.statistics[source.filter];
  const { today } = source.calendar;
  return {
    totalSeconds: {
      label: 'Total time',
      icon: 'time',
      value: formatDuration(figures.totalSeconds),
      caption: 'Without pauses',
      explanation: 'The length of every session added up, leaving out the time that it was paused.',
    },
    sessionCount: {
      label: 'Sessions',
      icon: 'albums',
      value: formatNumber(figures.sessionCount),
      caption: figures.activeDays > 0 ? `On ${formatCount(figures.activeDays, 'day')}` : NO_SESSIONS,
      explanation: 'Every session, timed or logged by hand, however short.',
    },
    secondsToday: {
      label: 'Time today',
      icon: 'sunny',
      value: formatDuration(figures.secondsToday),
      caption: formatDateWithWeekday(today, today),
      explanation:
        'The time in sessions that started today. One that runs past midnight counts for the day it began.',
    },
    secondsThisWeek: {
      label: 'This week',
      icon: 'calendar',
      value: formatDuration(figures.secondsThisWeek),
      caption: sinceWeekStart(source),
      explanation: 'The time in sessions that started in this calendar week.',
    },
    averageSessionSeconds: {
      label: 'Average',
      icon: 'hourglass',
      ...lengthOf(figures.averageSessionSeconds, 'Session length'),
      explanation: 'Total time divided by the number of sessions.',
    },
    medianSessionSeconds: {
      label: 'Median',
      icon: 'git-commit',
      ...lengthOf(figures.medianSessionSeconds, 'Your usual session'),
      explanation:
        'Half of your sessions are shorter than this and half are longer, so one marathon does not sway it.',
    },
    longestSessionSeconds: {
      label: 'Longest',
      icon: 'resize',
      ...lengthOf(figures.longestSessionSeconds, 'In one session'),
      explanation: 'Your longest single session, without its pauses.',
    },
    bestDayByTime: {
      label: 'Fullest day',
      icon: 'trophy',
      ...readingOf(figures.bestDayByTime, (best) => ({
        value: formatDuration(secondsOf(best)),
        caption: formatDateWithWeekday(best.day, today),
      })),
      explanation: 'The day with the most time in sessions. Of equal days, the earliest.',
    },
  } satisfies Figures;
}
