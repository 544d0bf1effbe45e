import { formatCount, formatDate, formatNumber, formatWeekday } from '@/domain/format';
import { formatHour } from '@/domain/statistics/format';
import type { BestSlot, PhaseStatistics } from '@/domain/statistics/phase-statistics';

import { NO_SESSIONS, readingOf, type FigureSource, type Figures } from './figure';

function streakCaption({ currentStreak, secondsToday }: PhaseStatistics): string {
  if (currentStreak === 0) return 'Start one today';
  return secondsToday > 0 ? 'Including today' : 'Keep it going today';
}

function longestStreakCaption({ currentStreak, longestStreak }: PhaseStatistics): string {
  if (longestStreak === 0) return NO_SESSIONS;
  return longestStreak === currentStreak ? 'The one you are on' : 'Your record';
}

const slotReading = (slot: BestSlot | null, format: (value: number) => string) =>
  readingOf(slot, ({ value, by }) => ({ value: format(value), caption: `By ${by}` }));

const BY_TIME_INSTEAD =
  'Where words do not add up to a gain, as in most research and editing, it goes by time.';

export function habitFigures({ statistics, filter, calendar }: FigureSource) {
  const figures = statistics[filter];
  const [firstDay] = figures.days;
  return {
    currentStreak: {
      label: 'Current streak',
      icon: 'flame',
      value: formatCount(figures.currentStreak, 'day'),
      caption: streakCaption(figures),
      explanation: 'Days in a row with a session, up to today. Yesterday’s streak stands until midnight.',
    },
    longestStreak: {
      label: 'Longest streak',
      icon: 'ribbon',
      value: formatCount(figures.longestStreak, 'day'),
      caption: longestStreakCaption(figures),
      explanation: 'The most days in a row that each had a session.',
    },
    mostProductiveWeekday: {
      label: 'Best weekday',
      icon: 'today',
      ...slotReading(figures.mostProductiveWeekday, formatWeekday),
      explanation: `The weekday with the most words in all. ${BY_TIME_INSTEAD}`,
    },
    mostProductiveHour: {
      label: 'Best hour',
      icon: 'alarm',
      ...slotReading(figures.mostProductiveHour, formatHour),
      explanation: `The starting hour whose sessions have the most words in all. ${BY_TIME_INSTEAD}`,
    },
    activeDays: {
      label: 'Active days',
      icon: 'checkmark-done',
      value: formatNumber(figures.activeDays),
      caption: firstDay ? `Since ${formatDate(firstDay.day, calendar.today)}` : NO_SESSIONS,
      explanation: 'Days with at least one session, whether or not it added words.',
    },
    mostFrequentPlace: {
      label: 'Top place',
      icon: 'location',
      ...readingOf(
        figures.mostFrequentPlace,
        ({ place, sessions }) => ({ value: place, caption: formatCount(sessions, 'session') }),
        figures.sessionCount > 0 ? 'No place logged' : NO_SESSIONS,
      ),
      explanation: 'The place with the most sessions. Of equal places, the one you used last.',
    },
  } satisfies Figures;
}
