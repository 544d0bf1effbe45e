import type { Kind } from '../records';
import type { SessionFormValues, SessionInput } from './session-form';

/** The forms that keep their typing. None of them has a password. */
export type FormName = Kind | 'support';

/** Stands for the id of a record that does not exist yet, so each form has one such unsaved form. */
export const NEW_RECORD = 'new';

export interface FormKey {
  form: FormName;
  id: string;
}

/** Work that is not saved yet. */
export interface UnsavedForm extends FormKey {
  /** The form's fields as text: all of them for a new record, and otherwise those that were changed. */
  typed: Record<string, unknown>;
  /** What the timer measured, if this unsaved form came from it. */
  session: SessionInput | null;
}

/** The timed sessions among `forms`, with the project, phase and notes typed since. */
export function timedSessionsOf(forms: readonly UnsavedForm[]): SessionInput[] {
  return forms.flatMap(({ session, typed }) => {
    if (!session) return [];
    const { projectId, phase, notes } = { ...session, ...(typed as Partial<SessionFormValues>) };
    return { ...session, projectId, phase, notes };
  });
}

export const hasKey = (key: FormKey) => (unsaved: UnsavedForm) =>
  unsaved.form === key.form && unsaved.id === key.id;

/** `forms` with one form's typing replaced. An unsaved form with no typing goes, unless it holds timed work. */
export function withTyping(
  forms: readonly UnsavedForm[],
  key: FormKey,
  typed: UnsavedForm['typed'] | null,
): UnsavedForm[] {
  const own = forms.find(hasKey(key));
  if (!typed && !own?.session) return forms.filter((unsaved) => unsaved !== own);
  const updated = { session: null, ...own, ...key, typed: typed ?? {} };
  return own ? forms.map((unsaved) => (unsaved === own ? updated : unsaved)) : [...forms, updated];
}
