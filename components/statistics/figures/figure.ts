import type { IconName } from '@/components/common/icon';
import type { Calendar } from '@/domain/calendar';
import { NO_VALUE } from '@/domain/format';
import type { Phase, PhaseFilter } from '@/domain/phases';
import type { Goals } from '@/domain/statistics/goal-statistics';
import type { PhaseStatistics } from '@/domain/statistics/phase-statistics';
import type { ProjectStatistics } from '@/domain/statistics/project-statistics';

export interface Reading {
  value: string;
  caption: string;
}

/** A statistic in words, ready for a tile. */
export interface Figure extends Reading {
  label: string;
  icon: IconName;
  explanation: string;
  /** Against the period before. */
  change?: string;
  /** Gives the tile this phase's colours, whatever the filter. */
  phase?: Phase;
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
export const TOO_BRIEF = 'Needs a full minute';

export const missing = (reason: string): Reading => ({ value: NO_VALUE, caption: reason });

export function readingOf<T>(value: T | null, read: (value: T) => Reading, reason = NO_SESSIONS): Reading {
  return value === null ? missing(reason) : read(value);
}

/** There are sessions, but none added or cut a word, as in most research. */
export const isWordless = (figures: PhaseStatistics) =>
  figures.sessionCount > 0 && figures.wordsGained === 0 && figures.wordsCut === 0;

export const isMostlyCutting = (figures: PhaseStatistics) => figures.wordsCut > figures.wordsGained;
