import { v5 } from 'uuid';

import type { Draft, RecordInput } from '../records';
import { draftAt, draftsOf } from './drafts';

export type DraftFields = Omit<RecordInput<Draft>, 'id' | 'projectId'>;

/** Changing it would let an updated device and an older one start the same draft twice. */
const NAMESPACE = 'b3c9e7a4-52d1-4f68-8a0e-7d41c6f2953b';

/**
 * A draft is identified by the one that it follows, so two offline devices that both start it write one record.
 * Only live drafts are looked at, since devices purge removed ones at different times: the id of a removed draft
 * is used again, and outranks its deletion as any later change does.
 */
export function newDraft(
  project: Parameters<typeof draftsOf>[0] & { id: string },
  fields: DraftFields,
): RecordInput<Draft> {
  const drafts = draftsOf(project);
  const follows = draftAt(drafts, fields.startedAt).id ?? project.id;
  for (let attempt = 0; ; attempt++) {
    const id = v5(`${follows} ${attempt}`, NAMESPACE);
    if (!drafts.some((draft) => draft.id === id)) return { ...fields, id, projectId: project.id };
  }
}
