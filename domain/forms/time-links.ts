import { fieldReader } from './field-reader';
import { timeContextOf, type SessionContext } from './session-form';
import { minuteTexts, readTimes, type TimeTexts } from './session-times';

/** A session logged by hand opens in the way of giving its time that was last used. */
export function openingTimes({ timeBy }: TimeTexts, { origin, lastTimeWay }: SessionContext) {
  return { timeBy: origin === 'manual' ? lastTimeWay : timeBy };
}

/** The time fields that move when the writer changes one. */
export function linkedTimes(
  before: TimeTexts,
  after: TimeTexts,
  context: SessionContext,
): Partial<TimeTexts> {
  if (after.day !== before.day) return { endDate: null };
  if (before.timeBy !== 'clock' || after.timeBy !== 'minutes') return {};
  const clock = timeContextOf(context);
  const times = readTimes(fieldReader(before), clock);
  return times ? { minutes: minuteTexts(times, clock).minutes } : {};
}
