import { PHASE_NAMES } from '@/domain/phases';

import { isMostlyCutting, isWordless, type FigureSource, type Figures, type ProjectSource } from './figure';
import { habitFigures } from './habit-figures';
import { goalFigures, shareFigures } from './project-figures';
import { speedFigures } from './speed-figures';
import { timeFigures } from './time-figures';
import { wordFigures } from './word-figures';

export interface FigureGroup {
  title: string;
  /** Which sessions the figures cover. */
  scope: string;
  figures: Figures;
}

/** The groups that follow the filter, led by whatever that phase's work is best measured in. */
export function phaseGroups(source: FigureSource): FigureGroup[] {
  const { statistics, filter } = source;
  const scope = `${filter === 'all' ? 'All phases' : PHASE_NAMES[filter]} · all time`;
  const group = (title: string, figures: Figures) => ({ title, scope, figures });
  const words = wordFigures(source);
  const time = timeFigures(source);
  const speed = group('Speed', speedFigures(source));
  const habit = group('Habit', habitFigures(source));

  if (isWordless(statistics[filter])) return [group('Time', time), habit, group('Words', words), speed];
  if (!isMostlyCutting(statistics[filter])) return [group('Words', words), group('Time', time), speed, habit];
  const { wordsCut, totalWords, ...otherWords } = words;
  const { totalSeconds, sessionCount, ...otherTime } = time;
  return [
    group('Cutting', { wordsCut, totalSeconds, totalWords, sessionCount }),
    group('Words', otherWords),
    group('Time', otherTime),
    speed,
    habit,
  ];
}

export function wholeProjectGroups(source: ProjectSource): FigureGroup[] {
  return [
    { title: 'Whole project', scope: 'All time, whatever the filter', figures: goalFigures(source) },
    { title: 'Time by phase', scope: 'Whole project · all time', figures: shareFigures(source) },
  ];
}
