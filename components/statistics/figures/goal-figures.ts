import { dayOfIso, type Day } from '@/domain/calendar';
import { capitalise, formatCount, formatNearDate, formatNumber, formatProgress } from '@/domain/format';
import { FEWEST_REAL_PACE_DAYS, PACE_DAYS, REAL_PACE_DAYS } from '@/domain/statistics/forecast';

import { NO_SESSIONS, readingOf, type Figures, type ProjectSource } from './figure';

const NO_TARGET = 'Set a target';
const NO_DEADLINE = 'Set a deadline';
const DEADLINE_PASSED = 'Deadline passed';
const REACHED = 'Target reached';

export function goalFigures({ statistics: { project, all }, goals, calendar: { today } }: ProjectSource) {
  const { wordsRemaining, daysToDeadline, todayTarget } = project;
  const reached = wordsRemaining === 0 ? REACHED : undefined;
  const nothingToPlan = wordsRemaining === null ? NO_TARGET : reached;
  const whyNoDailyAmount = nothingToPlan ?? (daysToDeadline === null ? NO_DEADLINE : DEADLINE_PASSED);
  const words = (count: number | null, reason: string, caption?: string) =>
    readingOf(count, (known) => ({ value: formatNumber(known), caption: reached ?? caption }), reason);
  const finish = (day: Day | null, pace: number | null, whyNoPace: string) =>
    readingOf(
      day,
      (known) => ({
        value: capitalise(formatNearDate(known, today)),
        caption: `At ${formatCount(Math.max(1, pace ?? 0), 'word')} a day`,
      }),
      nothingToPlan ?? (pace === null ? whyNoPace : pace > 0 ? 'Over a century away' : 'No net gain lately'),
    );
  const gain = Math.max(0, all.wordsToday);

  return {
    progressPercent: {
      label: 'Progress',
      ...readingOf(project.progressPercent, (percent) => ({ value: formatProgress(percent) }), NO_TARGET),
      explanation: 'Total words, start count included, as a share of the target. It stops at 100%.',
    },
    todayTarget: {
      label: 'Today’s target',
      met: Boolean(todayTarget && gain >= todayTarget),
      ...words(todayTarget, whyNoDailyAmount, `${formatNumber(gain)} so far`),
      explanation:
        'Today’s even share of what was left to write when the day began. It holds still as you add words.',
    },
    wordsRemaining: {
      label: 'To go',
      ...words(wordsRemaining, NO_TARGET),
      explanation: 'The target less the total words so far.',
    },
    daysToDeadline: {
      label: daysToDeadline === 1 ? 'Day left' : 'Days left',
      ...readingOf(
        goals.deadline,
        (deadline) => ({
          value: formatNumber(daysToDeadline ?? 0),
          caption: daysToDeadline
            ? `Due ${formatNearDate(dayOfIso(deadline), today)}`
            : (reached ?? DEADLINE_PASSED),
        }),
        NO_DEADLINE,
      ),
      explanation: 'The days until the deadline, counting both today and the day itself.',
    },
    requiredPerDay: {
      label: 'Needed',
      ...words(project.requiredPerDay, whyNoDailyAmount, 'More today, and on each day after'),
      explanation:
        'The words to go divided by the days left, rounded up. What you have already written today is not part of it.',
    },
    likelyFinish: {
      label: 'Likely finish',
      ...finish(project.likelyFinish, project.realPace, `Needs ${FEWEST_REAL_PACE_DAYS} days of history`),
      explanation: `When you reach the target at your real pace: the average of the ${REAL_PACE_DAYS} days before today, days off included. “On track”, “early” and “late” come from this.`,
    },
    projectedFinish: {
      label: 'If you write every day',
      ...finish(project.projectedFinish, project.recentPace, NO_SESSIONS),
      explanation: `The projected finish, if every day from now matches the average of your last ${PACE_DAYS} active days before today. Days of research and of cutting count in that average.`,
    },
  } satisfies Figures;
}
