import { NO_ANSWERS, sessionFormValues, type SessionContext, type SessionFormValues } from './session-form';
import { readSessionForm } from './session-reading';
import { asChange, asTotals } from './session-words';
import { linkedTimes, openingTimes } from './time-links';

export function openingValues(context: SessionContext): SessionFormValues {
  const values = sessionFormValues(context);
  return { ...values, ...openingTimes(values, context) };
}

/** The other fields that move when the writer changes one, from `before` to `after`. */
export function linkedChanges(
  before: SessionFormValues,
  after: SessionFormValues,
  context: SessionContext,
): Partial<SessionFormValues> {
  const { original } = context;
  if (after.projectId !== before.projectId)
    return { ...NO_ANSWERS, countJumped: after.projectId === original.projectId && original.countJumped };
  if (after.countBy !== before.countBy) {
    const { words, counting } = readSessionForm(before, context);
    if (after.countBy === 'totals') return asTotals(before, words, counting?.running ?? null);
    const begins = after.begins === 'file' ? null : after.begins;
    return { ...asChange(before, words && (counting?.session ?? words)), begins, startCount: null };
  }
  if (after.wordsEnd !== before.wordsEnd) return { startCount: null };
  if (after.wordsStart !== before.wordsStart && after.begins === 'file') return { begins: null };
  return linkedTimes(before, after, context);
}
