import type { z } from 'zod';

import type { DraftedProject } from '@/domain/drafts/drafts';
import { changesByFact } from '@/domain/facts';
import type { projectForm } from '@/domain/forms/project-form';

import type { RecordWriter } from './database/write';

/** Writes what the form changed in `saved`. The targets go to the draft that was current then. */
export async function updateProject(
  { update }: RecordWriter,
  saved: DraftedProject,
  fields: z.output<ReturnType<typeof projectForm>>,
): Promise<void> {
  const { targetWords, dailyGoalWords, deadline, ...own } = fields;
  const draft = saved.drafts.at(-1);
  await update(
    'projects',
    saved.id,
    changesByFact('projects', saved, { ...saved, ...(draft ? own : fields) }),
  );
  if (!draft) return;
  const changes = changesByFact('drafts', draft, { ...draft, targetWords, dailyGoalWords, deadline });
  if (Object.keys(changes).length > 0) await update('drafts', draft.id, changes);
}
