import { weekOf } from '@/domain/calendar';
import { formatDate, formatDuration, formatNumber } from '@/domain/format';
import { secondsOf, totalsWithin } from '@/domain/statistics/totals';

import { NO_SESSIONS, NO_TIME, missing, readingOf, type FigureSource, type Figures } from './figure';

export function timeFigures({ statistics, filter, calendar: { today, weekStart } }: FigureSource) {
  const figures = statistics[filter];
  const whyNone = figures.sessionCount > 0 ? NO_TIME : NO_SESSIONS;
  const lengthOf = (seconds: number | null) =>
    readingOf(seconds, (known) => ({ value: formatDuration(known) }), whyNone);
  const neverTimed = figures.sessionCount > 0 && figures.totalSeconds === 0;
  // Work that was logged without a time did not take none.
  const sumOf = (seconds: number, sessions: number) =>
    seconds === 0 && (sessions > 0 || neverTimed) ? missing(NO_TIME) : { value: formatDuration(seconds) };
  return {
    totalSeconds: {
      label: 'In all',
      ...sumOf(figures.totalSeconds, figures.sessionCount),
      explanation: 'The length of every session added up, leaving out the time that it was paused.',
    },
    secondsToday: {
      label: 'Today',
      ...sumOf(figures.secondsToday, figures.sessionsToday),
      explanation:
        'The time in sessions that started today. One that runs into the next day counts for the day it began.',
    },
    secondsThisWeek: {
      label: 'This week',
      ...sumOf(figures.secondsThisWeek, totalsWithin(figures.days, weekOf(today, weekStart)).sessions),
      explanation: 'The time in sessions that started in this calendar week.',
    },
    sessionCount: {
      label: figures.sessionCount === 1 ? 'Session' : 'Sessions',
      value: formatNumber(figures.sessionCount),
      explanation: 'Every session, however short, and with or without a time.',
    },
    averageSessionSeconds: {
      label: 'Average',
      ...lengthOf(figures.averageSessionSeconds),
      explanation: 'Total time divided by the number of sessions that have a time.',
    },
    medianSessionSeconds: {
      label: 'Median',
      ...lengthOf(figures.medianSessionSeconds),
      explanation:
        'Half of your sessions are shorter than this and half are longer, so one marathon does not sway it.',
    },
    longestSessionSeconds: {
      label: 'Longest',
      ...lengthOf(figures.longestSessionSeconds),
      explanation: 'Your longest single session, without its pauses.',
    },
    bestDayByTime: {
      label: 'Most in a day',
      ...readingOf(
        figures.bestDayByTime,
        (best) => ({ value: formatDuration(secondsOf(best)), caption: formatDate(best.day, today) }),
        whyNone,
      ),
      explanation: 'The day with the most time in sessions. Of equal days, the earliest.',
    },
  } satisfies Figures;
}
