import { fieldReader } from './field-reader';
import { NO_ANSWERS, timeContextOf, type SessionContext, type SessionFormValues } from './session-form';
import { readSessionForm } from './session-reading';
import { minuteTexts, readTimes, type TimeTexts } from './session-times';
import { asChange, asTotals } from './session-words';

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
  if (after.day !== before.day) return { endDate: null };
  if (before.timeBy !== 'clock' || after.timeBy !== 'minutes') return {};
  const clock = timeContextOf(context);
  const times = readTimes(fieldReader<TimeTexts>(before), clock);
  return times ? { minutes: minuteTexts(times, clock).minutes } : {};
}
