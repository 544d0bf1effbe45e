import { formatCount, formatDate, formatNumber, formatWeekday } from '@/domain/format';
import { formatHour } from '@/domain/statistics/format';
import type { BestSlot, PhaseStatistics } from '@/domain/statistics/phase-statistics';

import { NO_SESSIONS, NO_TIME, readingOf, type Figures, type FigureSource } from './figure';

function streakCaption({ currentStreak, sessionsToday }: PhaseStatistics): string {
  if (currentStreak === 0) return 'Start one today';
  return sessionsToday > 0 ? 'Including today' : 'Keep it going today';
}

const BY_TIME_INSTEAD =
  'It goes by time for Research and Editing, and wherever the words do not add up to a gain.';

export function habitFigures({ statistics, filter, calendar }: FigureSource) {
  const figures = statistics[filter];
  const [firstDay] = figures.days;
  const slotReading = (slot: BestSlot | null, format: (value: number) => string) =>
    readingOf(
      slot,
      ({ value, by }) => ({ value: format(value), caption: `By ${by}` }),
      firstDay ? NO_TIME : NO_SESSIONS,
    );
  return {
    currentStreak: {
      label: 'In a row',
      value: formatCount(figures.currentStreak, 'day'),
      caption: streakCaption(figures),
      explanation:
        'Your current streak: days in a row with a session. Yesterday’s stands until today ends, and a running timer holds it.',
    },
    longestStreak: {
      label: 'Longest streak',
      value: formatCount(figures.longestStreak, 'day'),
      explanation: 'The most days in a row that each had a session.',
    },
    weekStreak: {
      label: figures.weekStreak === 1 ? 'Week in a row' : 'Weeks in a row',
      value: formatNumber(figures.weekStreak),
      explanation: 'Calendar weeks in a row with a session. Last week’s streak stands until this week ends.',
    },
    mostProductiveWeekday: {
      label: 'Top weekday',
      ...slotReading(figures.mostProductiveWeekday, formatWeekday),
      explanation: `The weekday with the most words in all. ${BY_TIME_INSTEAD}`,
    },
    mostProductiveHour: {
      label: 'Top hour',
      ...slotReading(figures.mostProductiveHour, formatHour),
      explanation: `The hour with the most words in all, each session being spread evenly from its start to its end. ${BY_TIME_INSTEAD}`,
    },
    activeDays: {
      label: figures.activeDays === 1 ? 'Active day' : 'Active days',
      value: formatNumber(figures.activeDays),
      caption: firstDay ? `Since ${formatDate(firstDay.day, calendar.today)}` : NO_SESSIONS,
      explanation: 'Days with at least one session, whether or not it added words.',
    },
    mostFrequentPlace: {
      label: 'Top place',
      ...readingOf(
        figures.mostFrequentPlace,
        ({ place, sessions }) => ({ value: place, caption: formatCount(sessions, 'session') }),
        figures.sessionCount > 0 ? 'No place logged' : NO_SESSIONS,
      ),
      explanation: 'The place with the most sessions. Of equal places, the one you used last.',
    },
  } satisfies Figures;
}
