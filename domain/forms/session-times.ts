import { z } from 'zod';

import {
  dateOf,
  dateOfWallTime,
  dayOf,
  dayOfIso,
  dayOfWallTime,
  isoOfDay,
  type Day,
  type DayRules,
} from '../calendar';
import { calendarDate, wholeNumberBetween } from '../field-rules';
import { LONGEST_SESSION_SECONDS, sessionFields, timingProblem, type Session } from '../records';
import { timesWithoutClock } from '../sessions/days';
import { knownSeconds, type Timed } from '../sessions/measures';
import { pausedMs, type PausedSpan } from '../sessions/pauses';
import { DAY_MS, SECOND_MS } from '../time-units';
import { instantOfWallTime, wallTime } from '../time-zones';
import { countText, countTextOrZero, textOfCount } from './count-text';
import type { FieldReader } from './field-reader';
import { instantOfText, textOfInstant, textOfWallTime, wallTimeOfText } from './wall-text';

const rules = sessionFields.shape;

export type Times = Timed & Pick<Session, 'timing'>;

export interface TimeTexts {
  /** The two ways to give the time on a day: perhaps its minutes, or a start and an end. */
  timeBy: 'minutes' | 'clock';
  day: string;
  minutes: string;
  /** Times of day, blank until they are given. */
  start: string;
  end: string;
  /** These two are null until they are typed in, while their fields show what follows from the rest. */
  endDate: string | null;
  pausedMinutes: string | null;
}

/** What the time fields are read by. `timeZone` is the session's own. */
export interface TimeContext extends DayRules {
  /** The timer also knows when it was paused. */
  original: Times & { pauses?: PausedSpan[] };
  now: number;
}

export function minuteTexts(times: Times, dayRules: DayRules) {
  const seconds = knownSeconds(times);
  return {
    day: isoOfDay(dayOf(times.startAt, dayRules)),
    minutes: textOfCount(seconds && Math.max(1, Math.round(seconds / 60))),
  };
}

export function timeTexts(times: Times, dayRules: DayRules): TimeTexts {
  const clock = (instant: number) =>
    times.timing === 'clock' ? textOfInstant(instant, dayRules.timeZone, 'time') : '';
  return {
    timeBy: times.timing === 'clock' ? 'clock' : 'minutes',
    ...minuteTexts(times, dayRules),
    start: clock(times.startAt),
    end: clock(times.endAt),
    endDate: null,
    pausedMinutes: null,
  };
}

/** With neither a start nor an end, the day and any minutes stand. */
export const givesClock = ({ timeBy, start, end }: TimeTexts) => timeBy === 'clock' && start + end !== '';

export function readTimes(reader: FieldReader<TimeTexts>, context: TimeContext): Times | undefined {
  return givesClock(reader.values) ? readClock(reader, context) : readMinutes(reader, context);
}

const dayRule = calendarDate('Day').transform(dayOfIso);
const minutesRule = countText.pipe(wholeNumberBetween('Minutes', 1, LONGEST_SESSION_SECONDS / 60).nullable());

function readMinutes({ values, read, refuse }: FieldReader<TimeTexts>, context: TimeContext) {
  const { original, now, timeZone } = context;
  const before = minuteTexts(original, context);
  const sameDay = values.day === before.day;
  const sameLength = values.minutes === before.minutes;
  if (sameDay && sameLength && original.timing !== 'clock') return timesOf(original);
  const day = read('day', dayRule);
  const minutes = read('minutes', minutesRule);
  if (day === undefined) return undefined;
  if (!sameDay && day > dayOf(now, context)) return refuse('day', 'The day cannot be in the future.');
  if (minutes === undefined) return undefined;
  const times = timesWithoutClock(
    day,
    sameLength ? knownSeconds(original) : minutes && minutes * 60,
    timeZone,
  );
  return read('day', rules.startAt, times.startAt) === undefined ? undefined : times;
}

function timesOf({ timing, startAt, endAt, pausedSeconds }: Times): Times {
  return { timing, startAt, endAt, pausedSeconds };
}

const endDateRule = calendarDate('End date').nullable();
const pauseRule = countTextOrZero.pipe(z.number().min(0, 'Paused minutes cannot be negative.'));

/** The dates of the start and the end, NaN where they cannot be told. A night owl's day runs past midnight. */
export function clockDates({ day, start, end, endDate }: TimeTexts, context: Omit<TimeContext, 'now'>) {
  const startWall = wallTimeOfText(day) + wallTimeOfText(start);
  const date = dateOfWallTime(startWall);
  const startDate = dayOfWallTime(startWall, context.dayEndHour) < date ? date + 1 : date;
  if (endDate !== null) return { startDate, endDate: dateOfWallTime(wallTimeOfText(endDate)) };
  const own = timeTexts(context.original, context);
  const untouched = day === own.day && end === own.end;
  const ownDate = untouched ? dateOf(context.original.endAt, context.timeZone) : startDate;
  return { startDate, endDate: Math.max(startDate, ownDate) };
}

function readInstant(
  reader: FieldReader<TimeTexts>,
  field: 'start' | 'end',
  date: Day,
  context: TimeContext,
) {
  const { original, timeZone } = context;
  const text = textOfWallTime(date * DAY_MS + wallTimeOfText(reader.values[field]), 'datetime');
  const instant = instantOfText(
    text,
    original[original.timing === 'clock' ? (`${field}At` as const) : 'startAt'],
    timeZone,
  );
  if (reader.read(field, rules[`${field}At`], instant) === undefined) return undefined;
  if (textOfInstant(instant, timeZone) === text) return instant;
  return reader.refuse(field, 'That time was skipped when the clocks went forward.');
}

/** An end before the start, on the same date, means the next day. */
function readSpan(reader: FieldReader<TimeTexts>, context: TimeContext) {
  const { values, read, refuse } = reader;
  const isWhole = (field: 'start' | 'end') =>
    !Number.isNaN(wallTimeOfText(values[field])) ||
    refuse(field, values[field] === '' ? `Give the ${field} too, or use Minutes.` : 'Enter a full time.');
  const checks = [read('day', dayRule), isWhole('start'), isWhole('end'), read('endDate', endDateRule)];
  if (checks.includes(undefined)) return undefined;

  const { startDate, endDate } = clockDates(values, context);
  const startAt = readInstant(reader, 'start', startDate, context);
  if (startAt === undefined) return undefined;
  const endOn = (date: Day) => {
    const typed = readInstant(reader, 'end', date, context);
    return typed === undefined || typed === context.original.endAt
      ? typed
      : endAfter(startAt, typed, context);
  };
  let endAt = endOn(endDate);
  if (endAt !== undefined && endAt < startAt && endDate === startDate && values.end < values.start)
    endAt = endOn(endDate + 1);
  return endAt === undefined ? undefined : { startAt, endAt };
}

function readClock(reader: FieldReader<TimeTexts>, context: TimeContext) {
  const { values, read, refuse } = reader;
  const { original, now } = context;
  const span = readSpan(reader, context);
  const pausedMinutes = values.pausedMinutes === null ? null : read('pausedMinutes', pauseRule);
  if (!span || pausedMinutes === undefined) return undefined;

  // A time that is already stored stands, even if the device's clock has since been set back.
  const isFuture = (field: keyof typeof span) =>
    span[field] > now && !(original.timing === 'clock' && span[field] === original[field]);
  if (isFuture('startAt')) return refuse('start', 'The start cannot be in the future.');
  if (isFuture('endAt')) {
    const overnight = values.end < values.start ? 'That means the next day. ' : '';
    return refuse('end', `${overnight}The end cannot be in the future.`);
  }
  const ownPause = pauseWithin(span.startAt, span.endAt, original);
  const samePause = pausedMinutes === null || pausedMinutes === Math.round(ownPause / 60);
  const times = {
    timing: 'clock' as const,
    ...span,
    pausedSeconds: samePause ? ownPause : pausedMinutes * 60,
  };
  const problem = timingProblem(times);
  return problem
    ? refuse(problem.field === 'pausedSeconds' ? 'pausedMinutes' : 'end', problem.message)
    : times;
}

/**
 * The session's own pause, between corrected times. Where only its length is known, one that no longer fits
 * must have been in the part that was cut off, as with one left on overnight.
 */
function pauseWithin(startAt: number, endAt: number, original: TimeContext['original']): number {
  const { pauses, pausedSeconds } = original;
  const overlaps = startAt < original.endAt && endAt > original.startAt;
  if (pauses && overlaps) return pausedMs(pauses, startAt, endAt) / SECOND_MS;
  if (pausedSeconds * SECOND_MS < endAt - startAt) return pausedSeconds;
  const cutOffMs = original.endAt - original.startAt - (endAt - startAt);
  return Math.max(0, Math.floor(pausedSeconds - cutOffMs / SECOND_MS));
}

/** In the hour that comes twice when clocks go back, takes the reading that follows the start. */
function endAfter(startAt: number, endAt: number, { original, timeZone }: TimeContext): number {
  const wall = wallTime(endAt, timeZone);
  const nearOriginal =
    original.timing === 'clock' && dateOf(endAt, timeZone) === dateOf(original.endAt, timeZone);
  const likeliest = nearOriginal ? endAt : instantOfWallTime(wall, timeZone, startAt);
  return likeliest > startAt ? likeliest : instantOfWallTime(wall, timeZone, startAt + DAY_MS);
}
