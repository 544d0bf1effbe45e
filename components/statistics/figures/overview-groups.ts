import type { IconName } from '@/components/common/icon';
import { NO_VALUE } from '@/domain/format';
import type { PhaseFilter } from '@/domain/phases';
import { MEASURE_NAMES } from '@/domain/statistics/measure-wording';

import { NO_SESSIONS, NO_TIME, isWordless, type FigureSource, type Figures } from './figure';
import { goalFigures, whyNoPlan } from './goal-figures';
import { habitFigures } from './habit-figures';
import { measureFigures, phaseFigures } from './measure-figures';
import { speedFigures } from './speed-figures';
import { timeFigures } from './time-figures';
import { wordFigures } from './word-figures';

export interface FigureLayout {
  figures: Figures;
  /** Keys of `figures`: the one shown large, then those of each line, where one alone is a row. */
  lead?: string;
  lines: string[][];
}

export interface FigureGroup extends FigureLayout {
  id: string;
  title: string;
  icon: IconName;
  /** Why it has nothing to say, if it has not. */
  whyEmpty?: string;
}

interface Overview {
  top: FigureLayout;
  /** Those that follow the filter, led by the phase's measure. */
  groups: FigureGroup[];
  finish: FigureGroup;
}

const CELLS_IN_LINE = 3;
/** These need their captions, so each has a line to itself. */
const ROWS =
  /^(bestDay|mostProductive|mostFrequent|topPace|lowestPace|requiredPerDay|projectedFinish|dailyGoal)/;

/** Every figure that is not `shownAbove`, in order. */
function layOut(figures: Figures, shownAbove: string[], hasLead: boolean): FigureLayout {
  const keys = Object.keys(figures).filter((key) => !shownAbove.includes(key));
  const lead = hasLead ? keys.shift() : undefined;
  const cells = keys.filter((key) => !ROWS.test(key));
  const lines: string[][] = [];
  while (cells.length > 0) lines.push(cells.splice(0, CELLS_IN_LINE));
  return { figures, lead, lines: [...lines, ...keys.filter((key) => ROWS.test(key)).map((key) => [key])] };
}

function draftTop(source: FigureSource, figures: Figures): FigureLayout {
  const known = (...keys: string[]) =>
    keys.find((key) => figures[key] && figures[key].value !== NO_VALUE) ?? [];
  const { verdict, wordsRemaining, daysToDeadline } = source.statistics.project;
  const plan =
    verdict.kind === 'notActive' || wordsRemaining === 0
      ? []
      : [
          known('todayTarget', 'dailyGoalProgress'),
          known('wordsRemaining'),
          daysToDeadline ? known('workingDaysLeft', 'daysToDeadline') : [],
        ].flat();
  return {
    figures,
    lead: wordsRemaining === null ? undefined : 'progressPercent',
    lines: plan.length > 0 ? [plan] : [],
  };
}

function topOf(source: FigureSource, filter: PhaseFilter, goals: Figures): FigureLayout {
  if (filter === 'all') return draftTop(source, goals);
  if (source.statistics[filter].sessionCount === 0) return { figures: {}, lines: [] };
  return layOut(phaseFigures(source, filter), [], true);
}

/** Places each figure once. */
export function overviewOf(source: FigureSource): Overview {
  const { statistics, filter } = source;
  const figures = statistics[filter];
  const goals = goalFigures(source);
  const top = topOf(source, filter, goals);
  const shownAbove = [top.lead ?? '', ...top.lines.flat()];
  const group = (id: string, title: string, icon: IconName, own: Figures, whyEmpty?: string | false) => ({
    id,
    title,
    icon,
    // Under a phase, the top card has the one large figure.
    ...layOut(own, shownAbove, filter === 'all' && !whyEmpty && figures.sessionCount > 0),
    whyEmpty: figures.sessionCount === 0 ? NO_SESSIONS : whyEmpty || undefined,
  });

  const noWords = isWordless(figures) && 'None logged';
  const words = group('words', 'Net words', 'document-text', wordFigures(source), noWords);
  const time = group('time', 'Time', 'time', timeFigures(source), figures.totalSeconds === 0 && NO_TIME);
  const speed = group(
    'speed',
    'Net speed',
    'speedometer',
    speedFigures(source),
    noWords || (figures.averageWordsPerHour === null && NO_TIME),
  );
  const habit = group('habit', 'Habit', 'flame', habitFigures(source));
  const { measure } = figures;
  const own =
    measure === 'revised' || measure === 'changed'
      ? [group('measure', MEASURE_NAMES[measure].amount, 'cut', measureFigures(source))]
      : [];

  const { likelyFinish, projectedFinish, ...plan } = goals;
  const noPlan = whyNoPlan(source);
  return {
    top,
    groups: measure === 'words' ? [words, time, speed, habit] : [...own, time, habit, words, speed],
    finish: {
      id: 'finish',
      title: 'Finish',
      icon: 'flag',
      ...layOut(
        { likelyFinish: likelyFinish!, ...plan, projectedFinish: projectedFinish! },
        shownAbove,
        true,
      ),
      whyEmpty: noPlan,
    },
  };
}
