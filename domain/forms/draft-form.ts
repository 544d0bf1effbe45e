import { z } from 'zod';

import { dayOf, dayOfIso, startOfDay, type Calendar, type Day } from '../calendar';
import { currentDraftOf, draftsOf, type DraftedProject, type DraftGoal } from '../drafts/drafts';
import type { DraftFields } from '../drafts/new-draft';
import { beganOverTarget } from '../drafts/offers';
import { draftName } from '../drafts/wording';
import { formatCount } from '../format';
import { draftFields, type Draft, type LoggedSession } from '../records';
import { countedAtOf } from '../sessions/counts';
import { MINUTE_MS } from '../time-units';
import { textOfCount } from './count-text';
import { optionalDayUpTo, startCountText, TARGET_NEEDED, targetFields, targetTexts } from './target-fields';

export interface DraftContext {
  project: DraftedProject;
  /** The manuscript's, as it stands. */
  total: number;
  sessions: readonly LoggedSession[];
  saved?: Draft;
  calendar: Calendar;
  now(): number;
}

/** After all that has been done, which a quick entry or another device's clock can put just ahead of this clock. */
function startNow({ project, sessions, now }: DraftContext): number {
  const soon = now() + MINUTE_MS;
  const counted = sessions.map(countedAtOf).filter((at) => at < soon);
  return counted.reduce(
    (start, at) => Math.max(start, at + 1),
    Math.max(now(), currentDraftOf(project).startedAt + 1),
  );
}

/** What the draft is and when it starts, which is all that can move a session or the total. */
export function draftStartForm(context: DraftContext) {
  const { project, saved, calendar } = context;
  const startOn = (day: Day | null) =>
    day === null ? (saved?.startedAt ?? startNow(context)) : startOfDay(day, calendar);
  const others = draftsOf(project).filter(({ id }) => id !== saved?.id);
  return z.object({
    goal: draftFields.shape.goal,
    startCount: startCountText,
    startedAt: optionalDayUpTo(calendar.today).transform((day, issues) => {
      const startedAt = startOn(day);
      const other = others.find((draft) => draft.startedAt === startedAt);
      if (other && day !== null) issues.addIssue(`${draftName(other)} starts then. Choose another day.`);
      return startedAt;
    }),
  });
}

export function draftForm(context: DraftContext) {
  const { total, saved, calendar } = context;
  const targetProblem = ({ goal, targetWords, startedAt }: DraftFields) => {
    if (targetWords === null) return TARGET_NEEDED[goal];
    // One that began on an earlier day may have been cut to length since.
    const beginsToday = !saved && dayOf(startedAt, calendar) === calendar.today;
    return goal === 'cut' && beginsToday && targetWords >= total
      ? `The manuscript has ${formatCount(total, 'word')}. Choose a shorter length.`
      : null;
  };
  return draftStartForm(context)
    .extend(targetFields(calendar.today, saved))
    .transform((fields, issues): DraftFields => {
      const message = targetProblem(fields);
      if (message) issues.addIssue({ code: 'custom', path: ['targetWords'], message });
      return fields.goal === 'write' ? fields : { ...fields, startCount: 0 };
    });
}

export type DraftFormValues = z.input<ReturnType<typeof draftForm>> & { projectId: string };

/** The target and the daily goal that a draft with this goal most likely has. */
export function suggestedTargets(goal: DraftGoal, { project, total, saved }: DraftContext) {
  if (goal === saved?.goal) return targetTexts(saved);
  const current = currentDraftOf(project);
  // A revision's target is an amount of work. The others' is the length of the book.
  const length = draftsOf(project).findLast((draft) => draft.goal !== 'revise')!.targetWords;
  const targets = {
    write: length,
    revise: total > 0 ? total : null,
    cut: length !== null && length < total ? length : null,
  };
  return {
    targetWords: textOfCount(targets[goal]),
    dailyGoalWords: textOfCount(goal === current.goal ? current.dailyGoalWords : null),
  };
}

/** A start of null is now, or for a saved draft the moment that it has. */
export function draftFormValues(context: DraftContext, chosen?: DraftGoal): DraftFormValues {
  const { project, saved, calendar } = context;
  const current = currentDraftOf(project);
  const goal = saved?.goal ?? chosen ?? (beganOverTarget(current) ? 'cut' : 'revise');
  const { deadline } = current;
  return {
    projectId: project.id,
    goal,
    startedAt: null,
    startCount: textOfCount(saved?.startCount || null),
    deadline: deadline !== null && dayOfIso(deadline) > calendar.today ? deadline : null,
    ...suggestedTargets(goal, context),
  };
}
