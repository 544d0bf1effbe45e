import { dayOf } from '../calendar';
import { EARLIEST_DATE, LATEST_DATE } from '../field-rules';
import { knownSeconds } from '../sessions/measures';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time-units';
import { instantOfWallTime } from '../time-zones';
import { changedFields } from './changed-fields';
import { fieldReader } from './field-reader';
import { timeContextOf, type SessionContext } from './session-form';
import { minuteTexts, readTimes, type TimeContext, type TimeTexts } from './session-times';
import { textOfInstant, wallTimeOfText } from './wall-text';

/** A session logged by hand opens in the way of giving its time that was last used. */
export function openingTimes(values: TimeTexts, context: SessionContext): Partial<TimeTexts> {
  if (context.origin !== 'manual' || context.lastTimeWay === values.timeBy) return {};
  return { ...onOtherWay(values, timeContextOf(context)), timeBy: context.lastTimeWay };
}

/** The time fields that move when the writer changes one. */
export function linkedTimes(
  before: TimeTexts,
  after: TimeTexts,
  context: SessionContext,
): Partial<TimeTexts> {
  if (after.timeBy !== before.timeBy) return onOtherWay(before, timeContextOf(context));
  if (after.startAt !== before.startAt) return onStartMoved(before, after.startAt, timeContextOf(context));
  return {};
}

/** Carries the day and the length over to the other way of giving the time. */
function onOtherWay(before: TimeTexts, context: TimeContext): Partial<TimeTexts> {
  const times = readTimes(fieldReader(before), context);
  if (before.timeBy === 'clock') return times ? minuteTexts(times, context) : {};

  const carried = minuteTexts(times ?? context.original, context);
  const clockBefore = readTimes(fieldReader<TimeTexts>({ ...before, timeBy: 'clock' }), context);
  const differences = clockBefore && changedFields(minuteTexts(clockBefore, context), carried);
  if (differences && !differences.day && !differences.minutes) return {};
  if (!times && before.startAt !== '') return {};

  const { now, timeZone } = context;
  const day = dayOf((times ?? context.original).startAt, context);
  const length = times ? (knownSeconds(times) ?? 0) * SECOND_MS : 0;
  // It ends at this time of day, unless that would start it on another day.
  const ending = now - (dayOf(now, context) - day) * DAY_MS;
  const start =
    dayOf(ending - length, context) === day ? ending - length : (times ?? context.original).startAt;
  const startAt = textOfInstant(start, timeZone);
  return {
    startAt,
    endAt: textOfInstant(start + Math.round(length / MINUTE_MS) * MINUTE_MS, timeZone),
    pausedMinutes: '0',
    unsetAt: length === 0 ? startAt : null,
  };
}

const dateIn = (text: string) => text.slice(0, EARLIEST_DATE.length);

/** A year is typed digit by digit in a browser. */
const isWhole = (text: string) =>
  !Number.isNaN(wallTimeOfText(text)) && dateIn(text) >= EARLIEST_DATE && dateIn(text) <= LATEST_DATE;

function onStartMoved(before: TimeTexts, startAt: string, { timeZone }: TimeContext): Partial<TimeTexts> {
  const from = isWhole(before.startAt) ? before.startAt : before.lastStart;
  if (!isWhole(startAt)) return { lastStart: from };
  if (from === null || !isWhole(before.endAt) || before.endAt < from) return {};
  if (dateIn(startAt) === dateIn(from) && startAt < before.endAt) return {};
  const instantOf = (text: string) => instantOfWallTime(wallTimeOfText(text), timeZone);
  return { endAt: textOfInstant(instantOf(startAt) + instantOf(before.endAt) - instantOf(from), timeZone) };
}
