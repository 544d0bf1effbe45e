import { z } from 'zod';

import type { Phase } from '../phases';
import { sessionFields, type Session, type RecordInput } from '../records';
import { fixOf, type Fix } from '../sessions/fix';
import { sessionTimes, timeTexts, type TimeTexts } from './session-times';
import { sessionWords, wordTexts, type WordTexts } from './session-words';

const rules = sessionFields.shape;

export type SessionInput = RecordInput<Session>;

export interface SessionFormValues extends TimeTexts, WordTexts {
  projectId: string;
  phase: Phase;
  notes: string;
  placeName: string;
  /** `kept` is the session's own fix, which for a timed session may still be on its way. */
  fix: Fix | null | 'kept';
}

export function sessionFormValues(session: SessionInput): SessionFormValues {
  const { projectId, phase, notes } = session;
  const placeName = session.placeName ?? '';
  return { ...timeTexts(session), ...wordTexts(session), projectId, phase, notes, placeName, fix: 'kept' };
}

export function chosenFix(fix: SessionFormValues['fix'], session: SessionInput): Fix | null {
  return fix === 'kept' ? fixOf(session) : fix;
}

/** The three parts are read apart, so that every mistake shows at once. */
export function sessionForm(original: SessionInput, now: () => number) {
  const details = z
    .object({
      projectId: rules.projectId,
      phase: rules.phase,
      notes: rules.notes,
      placeName: z
        .string()
        .transform((name) => name.trim() || null)
        .pipe(rules.placeName),
      fix: z.custom<SessionFormValues['fix']>(),
    })
    .transform(({ fix, ...fields }) => ({
      ...fields,
      ...(chosenFix(fix, original) ?? { latitude: null, longitude: null }),
      taskId: fields.projectId === original.projectId ? original.taskId : null,
    }));
  const parts = z.object({ details, times: sessionTimes(original, now), words: sessionWords });

  return z.custom<SessionFormValues>().transform((values, context): SessionInput => {
    const read = parts.safeParse({ details: values, times: values, words: values });
    if (read.success) return { ...original, ...read.data.details, ...read.data.times, ...read.data.words };
    for (const { path, message } of read.error.issues) {
      context.addIssue({ code: 'custom', path: path.slice(1), message });
    }
    return z.NEVER;
  });
}
