import { dayCount, dayOfIso, isDayOff, workingDaysIn, type Calendar } from '../calendar';
import { currentDraftOf, draftProgressOf, gainOf, type DraftGoal, type draftsOf } from '../drafts/drafts';
import { PHASES, byPhase } from '../phases';
import type { Project } from '../records';
import type { Manuscript } from '../sessions/manuscript';
import { sessionsOn } from './day-totals';
import { draftDaysOf, isInDraft, type DraftSession } from './draft-days';
import { finishesOf, reachFarEnough, type Finishes } from './forecast';
import { verdictOf, type Verdict } from './verdict';

/** What a project says of its drafts. */
export type Goals = Parameters<typeof draftsOf>[0] & Pick<Project, 'status'>;
export type DraftWork = Manuscript<DraftSession>;

export interface TargetFigures {
  draft: { number: number; goal: DraftGoal; done: number };
  progressPercent: number | null;
  wordsRemaining: number | null;
  daysToDeadline: number | null;
  /** If only days off are left, all of them count. */
  workingDaysLeft: number | null;
  requiredPerDay: number | null;
  todayTarget: number | null;
  gainToday: number;
  /** Leaves out any phase that lost ground today, so that cuts in Editing undo no Writing. */
  dailyGoalProgress: number;
}

export interface GoalStatistics extends TargetFigures, Finishes {
  verdict: Verdict;
}

/** Of the current draft. Only today's sessions are read, so `work` need hold no others. */
export function targetFiguresOf(goals: Goals, work: DraftWork, calendar: Calendar): TargetFigures {
  const { today } = calendar;
  const draft = currentDraftOf(goals);
  const { done, toGo, percent } = draftProgressOf(draft, work);

  const gains = byPhase(() => 0);
  for (const session of sessionsOn(work.sessions, today, calendar)) {
    if (isInDraft(draft, session)) gains[session.phase] += gainOf(draft.goal, session);
  }
  const gainToday = PHASES.reduce((sum, phase) => sum + gains[phase], 0);

  const left =
    draft.deadline === null ? null : { first: today, last: Math.max(today - 1, dayOfIso(draft.deadline)) };
  const daysToDeadline = left && dayCount(left);
  const workingDays = left && workingDaysIn(left, calendar);
  const workingDaysLeft = workingDays || daysToDeadline;
  const eachOf = (days: number | null, doneToday: number) =>
    toGo === null || !days ? null : toGo && Math.ceil((toGo + doneToday) / days);
  const share = goals.status === 'active' ? eachOf(workingDaysLeft, Math.max(0, gainToday)) : null;

  return {
    draft: { number: draft.number, goal: draft.goal, done },
    progressPercent: percent,
    wordsRemaining: toGo,
    daysToDeadline,
    workingDaysLeft,
    requiredPerDay: eachOf(daysToDeadline, 0),
    todayTarget: share && workingDays && isDayOff(today, calendar) ? 0 : share,
    gainToday,
    dailyGoalProgress: PHASES.reduce((sum, phase) => sum + Math.max(0, gains[phase]), 0),
  };
}

export function goalStatisticsOf(goals: Goals, work: DraftWork, calendar: Calendar): GoalStatistics {
  const { today } = calendar;
  const draft = currentDraftOf(goals);
  const target = targetFiguresOf(goals, work, calendar);
  const { gainToday } = target;
  const days = draftDaysOf(draft, work.sessions, calendar, (found) => reachFarEnough(found, today));
  const finishes = finishesOf(days, target.wordsRemaining, gainToday, calendar);
  const count = draft.goal === 'revise' ? work.gained : work.total;
  const verdict = verdictOf({ ...finishes, status: goals.status, draft, count, gainToday, days }, today);
  return { ...target, ...finishes, verdict };
}
