import type { Calendar } from '@/domain/calendar';
import { NO_VALUE } from '@/domain/format';
import type { Phase, PhaseFilter } from '@/domain/phases';
import type { Goals } from '@/domain/statistics/goal-statistics';
import type { PhaseStatistics } from '@/domain/statistics/phase-statistics';
import type { ProjectStatistics } from '@/domain/statistics/project-statistics';

export interface Reading {
  value: string;
  caption?: string;
}

/** A statistic in words, ready to show. */
export interface Figure extends Reading {
  label: string;
  explanation: string;
  /** Marks the figure as this phase's, whatever the filter. */
  phase?: Phase;
  /** A target that has been met. */
  met?: boolean;
}

/** By the statistic's key, in the order shown. */
export type Figures = Record<string, Figure>;

export interface ProjectSource {
  statistics: ProjectStatistics;
  goals: Goals;
  calendar: Calendar;
}

export interface FigureSource extends ProjectSource {
  filter: PhaseFilter;
}

export const NO_SESSIONS = 'No sessions yet';
export const NO_WORDS = 'No words logged';
export const NO_TIME = 'No time logged';
export const NO_GAIN = 'No net gain yet';

export const missing = (reason: string): Reading => ({ value: NO_VALUE, caption: reason });

export function readingOf<T>(value: T | null, read: (value: T) => Reading, reason = NO_SESSIONS): Reading {
  return value === null ? missing(reason) : read(value);
}

export function whyNoSpeed(sessions: number, time: number): string {
  if (sessions === 0) return NO_SESSIONS;
  return time === 0 ? NO_TIME : 'Needs a full minute';
}

/** A rate below zero is told as a cut: a writer is never said to have a negative speed. */
export function rateLabel(rate: number | null, per: 'an hour' | 'a day'): string {
  return `${rate !== null && Math.round(rate) < 0 ? 'Net cut' : 'Words'} ${per}`;
}

/** There are sessions, but none added or cut a word, as in most research. */
export const isWordless = (figures: PhaseStatistics) =>
  figures.sessionCount > 0 && figures.wordsGained === 0 && figures.wordsCut === 0;

export const isMostlyCutting = (figures: PhaseStatistics) => figures.wordsCut > figures.wordsGained;
