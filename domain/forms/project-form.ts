import { z } from 'zod';

import { dayOf, isoOfDay, type Calendar } from '../calendar';
import { currentDraftOf, type DraftedProject } from '../drafts/drafts';
import { projectSchema } from '../records';
import { BEFORE_EVERYTHING, startCountOn } from '../sessions/start-count';
import { textOfCount } from './count-text';
import { optionalDayUpTo, startCountText, TARGET_NEEDED, targetFields, targetTexts } from './target-fields';

const rules = projectSchema.shape;

export interface ProjectContext {
  saved?: DraftedProject;
  calendar: Calendar;
  now(): number;
}

const startCountDayOf = ({ saved, calendar }: ProjectContext) =>
  saved?.startCountAt ? dayOf(saved.startCountAt, calendar) : null;

/** The start count and when it was true. The form shows only the day, so an untouched day keeps its moment. */
export function startCountForm(context: ProjectContext) {
  const { saved, calendar, now } = context;
  const savedDay = startCountDayOf(context);
  return z.object({
    startCount: startCountText,
    startCountAt: optionalDayUpTo(Math.max(calendar.today, savedDay ?? 0)).transform((day) => {
      if (day === savedDay) return saved?.startCountAt ?? null;
      return day === null ? BEFORE_EVERYTHING : startCountOn(day, calendar, now());
    }),
  });
}

/** Its target, daily goal and deadline are the current draft's. */
export function projectForm(context: ProjectContext) {
  const draft = context.saved && currentDraftOf(context.saved);
  const targets = targetFields(context.calendar.today, draft);
  const needed = TARGET_NEEDED[draft?.goal ?? 'write'];
  return startCountForm(context).extend({
    title: rules.title,
    status: rules.status,
    ...targets,
    targetWords: targets.targetWords.refine((target) => target !== null || !needed, {
      error: needed ?? undefined,
    }),
  });
}

export function projectFormValues(context: ProjectContext): z.input<ReturnType<typeof projectForm>> {
  const { saved } = context;
  const day = startCountDayOf(context);
  return {
    title: saved?.title ?? '',
    startCount: textOfCount(saved?.startCount ?? null),
    startCountAt: day === null ? null : isoOfDay(day),
    status: saved?.status ?? 'active',
    ...targetTexts(saved && currentDraftOf(saved)),
  };
}
