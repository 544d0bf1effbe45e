import { phaseLook } from '@/constants/tokens';
import { dayOfIso } from '@/domain/calendar';
import {
  capitalise,
  formatCount,
  formatDuration,
  formatNearDate,
  formatNumber,
  formatProgress,
} from '@/domain/format';
import { PHASES, PHASE_NAMES } from '@/domain/phases';
import { PACE_DAYS, type GoalStatistics } from '@/domain/statistics/goal-statistics';
import { wholePercents } from '@/domain/statistics/time-share';

import { NO_SESSIONS, missing, readingOf, type ProjectSource, type Figures } from './figure';

const NO_TARGET = 'Set a target';
const NO_DEADLINE = 'Set a deadline';
const DEADLINE_PASSED = 'Deadline passed';
const REACHED = 'Target reached';

export function whyNoProjection({ wordsRemaining, recentPace }: GoalStatistics): string {
  if (wordsRemaining === null) return NO_TARGET;
  if (wordsRemaining === 0) return REACHED;
  if (recentPace === null) return NO_SESSIONS;
  return recentPace > 0 ? 'Over a century away' : 'No net gain lately';
}

function whyNothingRequired({ wordsRemaining, daysToDeadline }: GoalStatistics): string {
  if (wordsRemaining === null) return NO_TARGET;
  return daysToDeadline === null ? NO_DEADLINE : DEADLINE_PASSED;
}

export function goalFigures({ statistics: { project }, goals, calendar: { today } }: ProjectSource) {
  const reached = project.wordsRemaining === 0;
  return {
    progressPercent: {
      label: 'Progress',
      icon: 'pie-chart',
      ...readingOf(
        project.progressPercent,
        (percent) => ({
          value: formatProgress(percent),
          caption: `Of ${formatCount(goals.targetWords ?? 0, 'word')}`,
        }),
        NO_TARGET,
      ),
      explanation: 'Total words, start count included, as a share of the target. It stops at 100%.',
    },
    wordsRemaining: {
      label: 'Words to go',
      icon: 'trail-sign',
      ...readingOf(
        project.wordsRemaining,
        (words) => ({ value: formatNumber(words), caption: reached ? REACHED : 'To the target' }),
        NO_TARGET,
      ),
      explanation: 'The target less the total words so far.',
    },
    daysToDeadline: {
      label: 'Days left',
      icon: 'calendar-clear',
      ...readingOf(
        goals.deadline,
        (deadline) => ({
          value: formatNumber(project.daysToDeadline ?? 0),
          caption: project.daysToDeadline
            ? `Due ${formatNearDate(dayOfIso(deadline), today)}`
            : DEADLINE_PASSED,
        }),
        NO_DEADLINE,
      ),
      explanation: 'The days until the deadline, counting both today and the day itself.',
    },
    requiredPerDay: {
      label: 'Needed per day',
      icon: 'footsteps',
      ...readingOf(
        project.requiredPerDay,
        (words) => ({ value: formatNumber(words), caption: reached ? REACHED : 'To finish on time' }),
        whyNothingRequired(project),
      ),
      explanation: 'The words to go divided by the days left, rounded up.',
    },
    projectedFinish: {
      label: 'Projected finish',
      icon: 'flag',
      ...readingOf(
        project.projectedFinish,
        (day) => ({
          value: capitalise(formatNearDate(day, today)),
          caption: `If you write daily, at ${formatCount(Math.max(1, project.recentPace ?? 0), 'word')} a day`,
        }),
        whyNoProjection(project),
      ),
      explanation: `When you reach the target if every day from now matches the average of your last ${PACE_DAYS} active days. Days of research and of cutting count in that average.`,
    },
  } satisfies Figures;
}

/** A phase that took some time is never said to have taken none. */
export const formatShare = (percent: number, seconds: number) =>
  percent === 0 && seconds > 0 ? '<1%' : `${formatNumber(percent)}%`;

export function shareFigures({ statistics }: ProjectSource): Figures {
  const { timeShare } = statistics.project;
  const percents = timeShare && wholePercents(timeShare);
  return Object.fromEntries(
    PHASES.map((phase) => {
      const seconds = statistics[phase].totalSeconds;
      const figure = {
        label: PHASE_NAMES[phase],
        icon: phaseLook[phase].icon,
        phase,
        ...(percents
          ? { value: formatShare(percents[phase], seconds), caption: formatDuration(seconds) }
          : missing(NO_SESSIONS)),
        explanation: `The share of all the project’s time that went to ${PHASE_NAMES[phase]}, rounded so that the four make 100%.`,
      };
      return [`timeShare-${phase}`, figure];
    }),
  );
}
