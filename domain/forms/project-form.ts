import { z } from 'zod';

import { isoOfDay, type Day } from '../calendar';
import { projectSchema, type Project } from '../records';
import { countText, countTextOrZero, textOfCount } from './count-text';

const rules = projectSchema.shape;

export const startCountText = countTextOrZero.pipe(rules.startCount);

export function projectForm(today: Day, saved?: Project) {
  return z.object({
    title: rules.title,
    targetWords: countText.pipe(rules.targetWords),
    startCount: startCountText,
    dailyGoalWords: countText.pipe(rules.dailyGoalWords),
    deadline: z
      .string()
      .nullable()
      .transform((date) => date || null)
      .pipe(rules.deadline)
      .refine(
        (date) => date === null || date === saved?.deadline || date >= isoOfDay(today),
        'The deadline must be today or later.',
      ),
    status: rules.status,
  });
}

export function projectFormValues(saved?: Project): z.input<ReturnType<typeof projectForm>> {
  return {
    title: saved?.title ?? '',
    targetWords: textOfCount(saved?.targetWords ?? null),
    startCount: textOfCount(saved?.startCount ?? null),
    dailyGoalWords: textOfCount(saved?.dailyGoalWords ?? null),
    deadline: saved?.deadline ?? null,
    status: saved?.status ?? 'active',
  };
}
