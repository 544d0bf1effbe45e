import { dayOf } from '../calendar';
import { EARLIEST_DATE, LATEST_DATE } from '../field-rules';
import { knownSeconds } from '../sessions/measures';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time-units';
import { instantOfWallTime } from '../time-zones';
import { changedFields } from './changed-fields';
import { fieldReader } from './field-reader';
import {
  sessionFormValues,
  timeContextOf,
  type SessionContext,
  type SessionFormValues,
} from './session-form';
import { readSessionForm } from './session-reading';
import { minuteTexts, readTimes, type TimeContext, type TimeTexts } from './session-times';
import { asChange, asTotals, wordTexts } from './session-words';
import { textOfInstant, wallTimeOfText } from './wall-text';

type Changes = Partial<SessionFormValues>;

/** A session logged by hand opens in the way of giving its time that was last used. */
export function openingValues(context: SessionContext): SessionFormValues {
  const values = sessionFormValues(context);
  if (context.origin !== 'manual' || context.lastTimeWay === values.timeBy) return values;
  return { ...values, ...onOtherWay(values, timeContextOf(context)), timeBy: context.lastTimeWay };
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
  if (after.timeBy !== before.timeBy) return onOtherWay(before, timeContextOf(context));
  if (after.startAt !== before.startAt) return onStartMoved(before, after.startAt, timeContextOf(context));
  return {};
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

function onStartMoved(before: TimeTexts, startAt: string, { timeZone }: TimeContext): Changes {
  const from = isWhole(before.startAt) ? before.startAt : before.lastStart;
  if (!isWhole(startAt)) return { lastStart: from };
  if (from === null || !isWhole(before.endAt) || before.endAt < from) return {};
  if (dateIn(startAt) === dateIn(from) && startAt < before.endAt) return {};
  const instantOf = (text: string) => instantOfWallTime(wallTimeOfText(text), timeZone);
  return { endAt: textOfInstant(instantOf(startAt) + instantOf(before.endAt) - instantOf(from), timeZone) };
}
