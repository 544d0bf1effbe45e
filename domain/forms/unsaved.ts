import type { DayRules } from '../calendar';
import type { Kind } from '../records';
import { zoneOf } from '../sessions/days';
import { DAY_MS } from '../time-units';
import type { TimedPart } from '../timer/state';
import { fieldReader } from './field-reader';
import { chosenFix, type SessionFormValues } from './session-form';
import { readTimes, timeTexts } from './session-times';

/** The forms that keep their typing. None of them has a password. */
export type FormName = Kind | 'support';

/** Begins the id of an unsaved form whose record does not exist yet. */
export const NEW_RECORD = 'new';
export const isForNewRecord = ({ id }: FormKey) => id.startsWith(NEW_RECORD);

export interface FormKey {
  form: FormName;
  id: string;
}

/** Work that is not saved yet. */
export interface UnsavedForm extends FormKey {
  /** The form's fields as text: all of them for a new record, and otherwise those that were changed. */
  typed: Record<string, unknown>;
  /** What the timer measured, if this unsaved form came from it. */
  session: TimedPart | null;
}

/** A timed part as its form would show it, but for its words. Times that cannot be read stay as measured. */
export function partAsTyped(part: TimedPart, typed: Partial<SessionFormValues>, rules: DayRules): TimedPart {
  const { projectId, phase, notes, placeName, fix = 'kept' } = { ...part, ...typed };
  const context = {
    ...rules,
    timeZone: zoneOf(part, rules.timeZone),
    original: part,
    now: part.endAt + DAY_MS,
  };
  const times = readTimes(fieldReader({ ...timeTexts(part, context), ...typed }), context);
  const location = chosenFix(fix, part) ?? { latitude: null, longitude: null };
  return { ...part, ...times, ...location, projectId, phase, notes, placeName };
}

/** Each project keeps its own new session, task and draft. */
export function findNewForm(forms: readonly UnsavedForm[], name: FormName, projectId: unknown) {
  return forms.find(
    (unsaved) =>
      unsaved.form === name &&
      isForNewRecord(unsaved) &&
      (unsaved.typed.projectId || projectId) === projectId,
  );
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
