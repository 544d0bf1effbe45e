import type { Calendar } from '@/domain/calendar';
import type { NumberedDraft } from '@/domain/drafts/drafts';
import { NO_VALUE } from '@/domain/format';
import type { Phase, PhaseFilter } from '@/domain/phases';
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

/** By the statistic's key. */
export type Figures = Record<string, Figure>;

export interface ProjectSource {
  statistics: ProjectStatistics;
  /** The current one. */
  draft: NumberedDraft;
  calendar: Calendar;
}

export interface FigureSource extends ProjectSource {
  filter: PhaseFilter;
}

export const NO_SESSIONS = 'No sessions yet';
export const NO_WORDS = 'No words logged';
export const NO_TIME = 'No time logged';
export const NO_PACE = 'Needs words and a time';

export const missing = (reason: string): Reading => ({ value: NO_VALUE, caption: reason });

export function readingOf<T>(value: T | null, read: (value: T) => Reading, reason = NO_SESSIONS): Reading {
  return value === null ? missing(reason) : read(value);
}

/** Nothing was added or cut, as in most research. */
export const isWordless = ({ wordsGained, wordsCut }: ProjectStatistics['all']) =>
  wordsGained + wordsCut === 0;
