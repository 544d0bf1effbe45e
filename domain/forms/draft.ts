import type { Kind } from '../records';
import type { SessionFormValues, SessionInput } from './session-form';

/** The forms that keep their typing. None of them has a password. */
export type FormName = Kind | 'support';

/** Stands for the id of a record that does not exist yet, so each form has one such draft. */
export const NEW_RECORD = 'new';

export interface DraftKey {
  form: FormName;
  id: string;
}

/** Work that is not saved yet. */
export interface Draft extends DraftKey {
  /** The form's fields as text: all of them for a new record, and otherwise those that were changed. */
  typed: Record<string, unknown>;
  /** What the timer measured, if this draft came from it. */
  session: SessionInput | null;
}

/** The timed sessions among `drafts`, with the project, phase and notes typed since. */
export function timedSessionsOf(drafts: readonly Draft[]): SessionInput[] {
  return drafts.flatMap(({ session, typed }) => {
    if (!session) return [];
    const { projectId, phase, notes } = { ...session, ...(typed as Partial<SessionFormValues>) };
    return { ...session, projectId, phase, notes };
  });
}
