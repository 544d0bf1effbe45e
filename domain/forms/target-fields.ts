import { z } from 'zod';

import { dayOfIso, isoOfDay, type Day } from '../calendar';
import type { DraftGoal } from '../drafts/drafts';
import { calendarDate } from '../field-rules';
import { draftFields, type Draft } from '../records';
import { countText, countTextOrZero, textOfCount } from './count-text';

const rules = draftFields.shape;

type Targets = Pick<Draft, 'targetWords' | 'dailyGoalWords' | 'deadline'>;

export const startCountText = countTextOrZero.pipe(rules.startCount);

/** A browser gives an emptied date as ''. */
const optionalDate = z
  .string()
  .nullable()
  .transform((date) => date || null);

export function optionalDayUpTo(today: Day) {
  return optionalDate
    .pipe(calendarDate('This').nullable())
    .transform((date) => (date === null ? null : dayOfIso(date)))
    .refine((day) => day === null || day <= today, 'Choose today or an earlier day.');
}

/** Null where the target may be left blank. */
export const TARGET_NEEDED: Record<DraftGoal, string | null> = {
  write: null,
  revise: 'Say how many words there are to revise.',
  cut: 'Say what length to cut it down to.',
};

/** What a draft aims at, as the project's form and the draft's both ask it. */
export function targetFields(today: Day, saved?: Targets) {
  return {
    targetWords: countText.pipe(rules.targetWords),
    dailyGoalWords: countText.pipe(rules.dailyGoalWords),
    deadline: optionalDate
      .pipe(rules.deadline)
      .refine(
        (date) => date === null || date === saved?.deadline || date >= isoOfDay(today),
        'The deadline must be today or later.',
      ),
  };
}

export function targetTexts(saved?: Targets) {
  return {
    targetWords: textOfCount(saved?.targetWords ?? null),
    dailyGoalWords: textOfCount(saved?.dailyGoalWords ?? null),
    deadline: saved?.deadline ?? null,
  };
}
