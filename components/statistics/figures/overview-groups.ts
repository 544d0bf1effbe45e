import type { IconName } from '@/components/common/icon';

import { isMostlyCutting, isWordless, type FigureSource, type Figures, type ProjectSource } from './figure';
import { goalFigures } from './goal-figures';
import { habitFigures } from './habit-figures';
import { speedFigures } from './speed-figures';
import { timeFigures } from './time-figures';
import { wordFigures } from './word-figures';

export interface FigureGroup {
  title: string;
  icon: IconName;
  figures: Figures;
  /** Keys of `figures`: the one shown large, then those of each line. */
  lead: string;
  lines: string[][];
}

/** The groups that follow the filter, led by whatever that phase's work is best measured in. */
export function phaseGroups(source: FigureSource): FigureGroup[] {
  const figures = source.statistics[source.filter];
  const revises = source.filter === 'editing' && figures.wordsRevised > 0;
  const wordsLead = revises ? 'wordsRevised' : isMostlyCutting(figures) ? 'wordsCut' : undefined;
  const wordLines = [
    ['wordsThisWeek'],
    ['wordsThisMonth'],
    ['wordsThisYear'],
    ['totalWords'],
    ['bestDayByWords'],
  ];
  const changes = ['wordsGained', 'wordsCut', 'wordsRevised'];
  const [speedLead, otherSpeed] =
    revises && figures.revisedPerHour !== null
      ? ['revisedPerHour', 'averageWordsPerHour']
      : ['averageWordsPerHour', 'revisedPerHour'];

  const words: FigureGroup = {
    title: 'Words',
    icon: 'document-text',
    figures: wordFigures(source),
    lead: wordsLead ?? 'wordsToday',
    lines: wordsLead
      ? [changes.filter((key) => key !== wordsLead), ['wordsToday'], ...wordLines]
      : [...wordLines, changes],
  };
  const time: FigureGroup = {
    title: 'Time',
    icon: 'time',
    figures: timeFigures(source),
    lead: 'totalSeconds',
    lines: [
      ['secondsToday', 'secondsThisWeek', 'sessionCount'],
      ['averageSessionSeconds', 'medianSessionSeconds', 'longestSessionSeconds'],
      ['bestDayByTime'],
    ],
  };
  const speed: FigureGroup = {
    title: 'Speed',
    icon: 'speedometer',
    figures: speedFigures(source),
    lead: speedLead,
    lines: [['bestWordsPerHour', 'worstWordsPerHour', otherSpeed], ['averageWordsPerActiveDay']],
  };
  const habit: FigureGroup = {
    title: 'Habit',
    icon: 'flame',
    figures: habitFigures(source),
    lead: 'currentStreak',
    lines: [
      ['longestStreak', 'weekStreak', 'activeDays'],
      ['mostProductiveWeekday'],
      ['mostProductiveHour'],
      ['mostFrequentPlace'],
    ],
  };
  return isWordless(figures) && !revises ? [time, habit, words, speed] : [words, time, speed, habit];
}

/** Beside the verdict, once there is a deadline to spread the words over. */
export const DEADLINE_KEYS = ['todayTarget', 'wordsRemaining', 'daysToDeadline'];

export const hasDeadlinePlan = ({ goals }: ProjectSource) =>
  goals.targetWords !== null && goals.deadline !== null;

/** It also takes the figures that are left out at the top, where they would only be dashes. */
export function finishGroup(source: ProjectSource): FigureGroup {
  return {
    title: 'Finish',
    icon: 'flag',
    figures: goalFigures(source),
    lead: 'likelyFinish',
    lines: [
      ['projectedFinish'],
      ['requiredPerDay'],
      ...(hasDeadlinePlan(source) ? [] : [DEADLINE_KEYS]),
      ...(source.goals.targetWords === null ? [['progressPercent']] : []),
    ],
  };
}
