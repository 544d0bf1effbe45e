import { isDayOff, type Calendar } from '@/domain/calendar';
import { formatCount, formatDate, formatNumber, formatWeekday } from '@/domain/format';
import { formatHour } from '@/domain/statistics/format';
import type { BestSlot, PhaseStatistics } from '@/domain/statistics/phase-statistics';

import { NO_SESSIONS, NO_TIME, readingOf, type Figures, type FigureSource } from './figure';

function streakCaption({ currentStreak, sessionsToday }: PhaseStatistics, calendar: Calendar): string {
  if (sessionsToday > 0) return 'Including today';
  if (isDayOff(calendar.today, calendar)) return 'Today is a day off';
  return currentStreak === 0 ? 'Start one today' : 'Keep it going today';
}

const BY_TIME_INSTEAD = 'It goes by time where the work is not mostly counted in words added.';

export function habitFigures({ statistics, filter, calendar }: FigureSource) {
  const figures = statistics[filter];
  const [firstDay] = figures.days;
  const slotReading = (slot: BestSlot | null, format: (value: number) => string, whyNone: string) =>
    readingOf(
      slot,
      ({ value, by }) => ({ value: format(value), caption: `By ${by}` }),
      firstDay ? whyNone : NO_SESSIONS,
    );
  return {
    currentStreak: {
      label: 'In a row',
      value: formatCount(figures.currentStreak, 'day'),
      caption: streakCaption(figures, calendar),
      explanation:
        'Your current streak: days in a row with a session. Your days off do not break it, yesterday’s stands until today ends, and a running timer holds it.',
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
      ...slotReading(figures.mostProductiveWeekday, formatWeekday, NO_TIME),
      explanation: `The weekday with the most words in all. ${BY_TIME_INSTEAD}`,
    },
    mostProductiveHour: {
      label: 'Top hour',
      ...slotReading(figures.mostProductiveHour, formatHour, 'Needs a start and an end'),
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
