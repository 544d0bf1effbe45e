import { dayOfIso, isDayOff, type Calendar, type Day } from '../calendar';
import { currentDraftOf, type DraftedProject, type DraftGoal } from '../drafts/drafts';
import { DRAFT_WORDING, formatGain } from '../drafts/wording';
import { formatCount, formatDuration, formatNearDate, formatNumber } from '../format';
import { PHASES, type Phase } from '../phases';
import type { LoggedSession } from '../records';
import { joinDetails } from '../sessions/list-wording';
import { sessionsOn } from '../statistics/day-totals';
import { targetFiguresOf, type TargetFigures } from '../statistics/goal-statistics';
import { amountOf, type Measures } from '../statistics/measure';
import { formatAmount } from '../statistics/measure-wording';
import type { RecentWork } from '../statistics/recent-work';
import { secondsOf, totalsOfSessions } from '../statistics/totals';

export interface ProjectDay {
  headline: string;
  details: string;
  /** Of the daily goal, or else of today's target. */
  percent: number | null;
}

const LATELY_DAYS = 7;

/**
 * Null for a project with no work today and nothing to aim at, unless it was worked on lately and has no task to
 * start from. One that is not active aims at nothing.
 */
export function projectDayOf(
  project: DraftedProject,
  work: RecentWork<LoggedSession>,
  calendar: Calendar,
  hasTasks = false,
): ProjectDay | null {
  const { goal, dailyGoalWords, deadline } = currentDraftOf(project);
  const sessions = sessionsOn(work.sessions, calendar.today, calendar);
  const figures = targetFiguresOf(project, work, calendar);
  const active = project.status === 'active';
  const unfinished = active && figures.wordsRemaining !== 0;
  const due = unfinished ? deadline : null;
  // Writing can go on past its target, but a revision or a cut has an end.
  const dailyGoal = unfinished || (active && goal === 'write') ? dailyGoalWords : null;
  const workedLately = active && !hasTasks && (work.runs.at(-1)?.last ?? 0) >= calendar.today - LATELY_DAYS;
  if (sessions.length === 0 && due === null && dailyGoal === null && !workedLately) return null;

  const dayOff = isDayOff(calendar.today, calendar);
  const { aim, done } = aimOf(dayOff ? null : dailyGoal, figures);
  const towardsAim = aim === null ? null : `${formatNumber(done)} of ${formatGain(goal, aim)}`;
  const otherPhases = PHASES.filter((phase) => done === 0 || phase !== DRAFT_WORDING[goal].phase);
  const otherWork = [
    ...otherPhases.map((phase) => describePhase(phase, sessions, work.measures)),
    describeTrim(goal, sessions),
  ];
  // What was done leads, so that a day of other work is not headed by a zero.
  const lines =
    done === 0 ? [...otherWork, towardsAim] : [towardsAim ?? formatGain(goal, done), ...otherWork];
  const [headline, ...rest] = lines.filter((line) => line !== null);
  const idle = dayOff ? 'Day off' : 'Nothing yet today';
  return {
    headline: headline ?? (sessions.length > 0 ? formatCount(sessions.length, 'session') : idle),
    details: joinDetails(...rest, due && describeDeadline(dayOfIso(due), calendar.today)),
    percent: aim === null ? null : Math.min(100, (done * 100) / aim),
  };
}

/** The writer's own goal comes before the one that the deadline sets. */
function aimOf(dailyGoal: number | null, { todayTarget, gainToday, dailyGoalProgress }: TargetFigures) {
  return dailyGoal === null && todayTarget
    ? { aim: todayTarget, done: Math.max(0, gainToday) }
    : { aim: dailyGoal, done: dailyGoalProgress };
}

/** In the phase's measure, or as its time where that has nothing to show. */
function describePhase(phase: Phase, sessions: LoggedSession[], measures: Measures): string | null {
  const totals = totalsOfSessions(sessions.filter((session) => session.phase === phase));
  const measure = phase === 'editing' && totals.revised > 0 ? 'revised' : measures[phase];
  const amount = amountOf(measure, totals);
  if (measure !== 'time' && amount !== 0) return formatAmount(measure, amount);
  return totals.ms > 0 ? `${formatDuration(secondsOf(totals))} of ${phase}` : null;
}

/** What revising did to the length, which words revised do not say. */
function describeTrim(goal: DraftGoal, sessions: LoggedSession[]): string | null {
  const { words } = totalsOfSessions(sessions.filter(({ wordsRevised }) => wordsRevised !== null));
  if (words === 0 || goal === (words < 0 ? 'cut' : 'write')) return null;
  return `${formatCount(Math.abs(words), 'word')} ${words < 0 ? 'cut' : 'added'}`;
}

function describeDeadline(deadline: Day, today: Day): string {
  const date = formatNearDate(deadline, today);
  if (deadline < today) return `draft was due ${date}`;
  const days = deadline - today;
  return `draft due ${days > 1 && days <= 60 ? `in ${formatCount(days, 'day')}` : date}`;
}

/** Nearest deadline first. A project that is not active has none, and those with none keep their order. */
export function byNearestDeadline(a: DraftedProject, b: DraftedProject): number {
  const dueOn = (project: DraftedProject) =>
    dayOfIso((project.status === 'active' && currentDraftOf(project).deadline) || '9999-12-31');
  return dueOn(a) - dueOn(b);
}
