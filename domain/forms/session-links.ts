import { sessionFormValues, type SessionContext, type SessionFormValues } from './session-form';
import { readSessionForm } from './session-reading';
import { asChange, asTotals, wordTexts } from './session-words';
import { linkedTimes, openingTimes } from './time-links';

type Changes = Partial<SessionFormValues>;

export function openingValues(context: SessionContext): SessionFormValues {
  const values = sessionFormValues(context);
  return { ...values, ...openingTimes(values, context) };
}

/** The other fields that move when the writer changes one, from `before` to `after`. */
export function linkedChanges(
  before: SessionFormValues,
  after: SessionFormValues,
  context: SessionContext,
): Changes {
  if (after.projectId !== before.projectId) return onOtherProject(before, after.projectId, context);
  if (after.countBy !== before.countBy) {
    const { words, runningCount } = readSessionForm(before, context);
    return after.countBy === 'change' ? asChange(before, words) : asTotals(before, words, runningCount ?? 0);
  }
  return linkedTimes(before, after, context);
}

/** A saved session's counts are those of its own manuscript, so only its change goes with it. */
function onOtherProject(before: SessionFormValues, projectId: string, context: SessionContext): Changes {
  const { origin, original } = context;
  const forgotten = { order: null, startCount: null, leaveWords: false };
  if (origin !== 'saved' || original.wordsEnd === null) return forgotten;
  if (projectId === original.projectId) return { ...forgotten, ...wordTexts(original) };
  const change = before.countBy === 'totals' && asChange(before, readSessionForm(before, context).words);
  return { ...forgotten, ...change, wordsStart: null, wordsEnd: '' };
}
