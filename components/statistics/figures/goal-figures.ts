import { dayOfIso, isDayOff, type Day } from '@/domain/calendar';
import type { DraftGoal } from '@/domain/drafts/drafts';
import { DRAFT_WORDING, draftName, formatGain } from '@/domain/drafts/wording';
import { capitalise, formatCount, formatNearDate, formatNumber, formatProgress } from '@/domain/format';
import { PACE_DAYS, REAL_PACE_DAYS } from '@/domain/statistics/forecast';

import { NO_SESSIONS, readingOf, type Figures, type ProjectSource } from './figure';
import { verdictWording } from './verdict-wording';

const TO_GO: Record<DraftGoal, string> = {
  write: 'The target less the words in the manuscript.',
  revise: 'The words to revise, less those that you have revised in this draft.',
  cut: 'The words in the manuscript less the target.',
};

/** Why the draft has nothing to plan or forecast, if it has not. */
export function whyNoPlan({ statistics: { project }, calendar }: ProjectSource): string | undefined {
  if (project.verdict.kind === 'notActive') return capitalise(project.verdict.status);
  if (project.wordsRemaining === null) return 'No target';
  return project.wordsRemaining === 0 ? verdictWording(project, calendar.today)?.brief : undefined;
}

/** "Draft 2: 55% revised", for where a phase has the top card. */
export function draftSummary({ statistics: { project }, draft }: ProjectSource): string {
  const { progressPercent: percent } = project;
  const done =
    percent === null
      ? formatGain(draft.goal, project.draft.done)
      : `${formatNumber(Math.floor(percent))}% ${draft.goal === 'write' ? 'written' : DRAFT_WORDING[draft.goal].unit}`;
  return `${draftName(draft)}: ${done}`;
}

export function goalFigures(source: ProjectSource): Figures {
  const { statistics, draft, calendar } = source;
  const { project } = statistics;
  const { today } = calendar;
  const { daysToDeadline, workingDaysLeft, todayTarget, dailyGoalProgress } = project;
  const noPlan = whyNoPlan(source);
  const whyNoDailyAmount = noPlan ?? (daysToDeadline === null ? 'No deadline' : 'Deadline passed');
  const words = (count: number | null, reason: string, caption?: string) =>
    readingOf(count, (known) => ({ value: formatNumber(known), caption: noPlan ?? caption }), reason);
  const finish = (day: Day | null, pace: number | null, per: string, whyNone: string) =>
    readingOf(
      day,
      (known) => ({
        value: capitalise(formatNearDate(known, today)),
        caption: `${formatGain(draft.goal, Math.max(1, pace ?? 0))} ${per}`,
      }),
      noPlan ?? whyNone,
    );
  const gain = Math.max(0, project.gainToday);
  const hasDaysOff = calendar.daysOff.length > 0;
  const { recentPace } = project;

  return {
    progressPercent: {
      label: 'Progress',
      ...readingOf(project.progressPercent, (percent) => ({ value: formatProgress(percent) }), 'No target'),
      explanation: 'What is done of this draft, as a share of what is done and what is still to go.',
    },
    todayTarget: {
      label: 'Today’s target',
      met: Boolean(todayTarget && gain >= todayTarget),
      ...(todayTarget === 0 && !noPlan && isDayOff(today, calendar)
        ? { value: 'Day off' }
        : words(todayTarget, whyNoDailyAmount, `${formatNumber(gain)} so far`)),
      explanation:
        'What was left when today began, shared evenly among the working days to the deadline. It holds still as you work.',
    },
    ...(draft.dailyGoalWords !== null &&
      project.verdict.kind !== 'notActive' &&
      !isDayOff(today, calendar) && {
        dailyGoalProgress: {
          label: 'Daily goal',
          met: dailyGoalProgress >= draft.dailyGoalWords,
          value: `${formatNumber(dailyGoalProgress)} of ${formatNumber(draft.dailyGoalWords)}`,
          explanation:
            'Today’s progress against the goal that you set. A loss in one phase undoes no gain in another.',
        },
      }),
    wordsRemaining: {
      label: capitalise(DRAFT_WORDING[draft.goal].toGo),
      ...words(project.wordsRemaining, 'No target'),
      explanation: TO_GO[draft.goal],
    },
    daysToDeadline: {
      label: daysToDeadline === 1 ? 'Day left' : 'Days left',
      ...readingOf(
        draft.deadline,
        (deadline) => ({
          value: formatNumber(daysToDeadline ?? 0),
          caption: `${daysToDeadline ? 'Due' : 'Was due'} ${formatNearDate(dayOfIso(deadline), today)}`,
        }),
        'No deadline',
      ),
      explanation: 'The days until the deadline, counting both today and the day itself.',
    },
    ...(workingDaysLeft &&
      workingDaysLeft !== daysToDeadline && {
        workingDaysLeft: {
          label: workingDaysLeft === 1 ? 'Working day left' : 'Working days left',
          value: formatNumber(workingDaysLeft),
          explanation: 'The days until the deadline, without your days off.',
        },
      }),
    requiredPerDay: {
      label: 'Required per day',
      ...words(
        project.requiredPerDay,
        whyNoDailyAmount,
        `Average over ${formatCount(daysToDeadline ?? 0, 'day')}`,
      ),
      explanation: `What is still to go, divided by all the days left${hasDaysOff ? ', days off included' : ''}. It is an average: today’s target is what to aim for today.`,
    },
    likelyFinish: {
      label: 'Likely finish',
      ...finish(
        project.likelyFinish,
        project.realPace,
        hasDaysOff ? 'a working day' : 'a day',
        verdictWording(project, today)?.brief ?? '',
      ),
      explanation: `When you finish at your pace of the ${REAL_PACE_DAYS} days before today. Days that you missed count, your days off do not, and one outsized day counts for no more than three times the next.`,
    },
    projectedFinish: {
      label: `At your last ${PACE_DAYS} active days`,
      ...finish(
        project.projectedFinish,
        recentPace,
        'every day',
        recentPace === null ? NO_SESSIONS : recentPace > 0 ? 'Over a century away' : 'No progress in them',
      ),
      explanation: `The projected finish, if every day from now matched the average of this draft’s last ${PACE_DAYS} active days, or of as many as it has. The likely finish is the better guide.`,
    },
  };
}
