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

export const isDraftOf = (key: DraftKey) => (draft: Draft) => draft.form === key.form && draft.id === key.id;

/** `drafts` with one form's typing replaced. A draft with no typing goes, unless it holds timed work. */
export function withTyping(drafts: readonly Draft[], key: DraftKey, typed: Draft['typed'] | null): Draft[] {
  const own = drafts.find(isDraftOf(key));
  if (!typed && !own?.session) return drafts.filter((draft) => draft !== own);
  const updated = { session: null, ...own, ...key, typed: typed ?? {} };
  return own ? drafts.map((draft) => (draft === own ? updated : draft)) : [...drafts, updated];
}
