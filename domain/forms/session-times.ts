import { z } from 'zod';

import { dateOf, dayOf, dayOfIso, isoOfDay, type DayRules } from '../calendar';
import { calendarDate, wholeNumberBetween } from '../field-rules';
import { LONGEST_SESSION_SECONDS, sessionFields, timingProblem, type Session } from '../records';
import { timesWithoutClock } from '../sessions/days';
import { knownSeconds, type Timed } from '../sessions/measures';
import { DAY_MS, SECOND_MS } from '../time-units';
import { instantOfWallTime, wallTime } from '../time-zones';
import { countText, countTextOrZero, textOfCount } from './count-text';
import type { FieldReader } from './field-reader';
import { instantOfText, textOfInstant } from './wall-text';

const rules = sessionFields.shape;

export type Times = Timed & Pick<Session, 'timing'>;

export interface TimeTexts {
  /** The two ways to give the time: a day and perhaps its minutes, or a start and an end. */
  timeBy: 'minutes' | 'clock';
  day: string;
  minutes: string;
  startAt: string;
  endAt: string;
  /** Null until it is typed in, while the field shows the session's own pause. */
  pausedMinutes: string | null;
  /** A date picker cannot be blank, so Start and End both at this reading mean that no time was given. */
  unsetAt: string | null;
  /** Where Start was before it was half typed. */
  lastStart: string | null;
}

/** What the time fields are read by. `timeZone` is the session's own. */
export interface TimeContext extends DayRules {
  original: Times;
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
    times.timing === 'clock' ? textOfInstant(instant, dayRules.timeZone) : '';
  return {
    timeBy: times.timing === 'clock' ? 'clock' : 'minutes',
    ...minuteTexts(times, dayRules),
    startAt: clock(times.startAt),
    endAt: clock(times.endAt),
    pausedMinutes: null,
    unsetAt: null,
    lastStart: null,
  };
}

export function readTimes(reader: FieldReader<TimeTexts>, context: TimeContext): Times | undefined {
  return reader.values.timeBy === 'clock' ? readClock(reader, context) : readMinutes(reader, context);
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

const pauseRule = countTextOrZero.pipe(z.number().min(0, 'Paused minutes cannot be negative.'));

export function isClockUnset({ startAt, endAt, unsetAt }: TimeTexts): boolean {
  return startAt === unsetAt && endAt === unsetAt;
}

function readClock({ values, read, refuse }: FieldReader<TimeTexts>, context: TimeContext) {
  const { original, now, timeZone } = context;
  const known = original.timing === 'clock' ? original : undefined;
  const readInstant = (field: 'startAt' | 'endAt') => {
    const instant = instantOfText(values[field], known?.[field] ?? original.startAt, timeZone);
    if (Number.isNaN(instant)) return refuse(field, 'Enter a full date and time.');
    if (read(field, rules[field], instant) === undefined) return undefined;
    if (textOfInstant(instant, timeZone) === values[field]) return instant;
    return refuse(field, 'That time was skipped when the clocks went forward.');
  };
  const startAt = readInstant('startAt');
  const typedEnd = readInstant('endAt');
  const pausedMinutes = values.pausedMinutes === null ? null : read('pausedMinutes', pauseRule);
  if (startAt === undefined || typedEnd === undefined || pausedMinutes === undefined) return undefined;
  if (isClockUnset(values)) return timesWithoutClock(dayOf(startAt, context), null, timeZone);

  // A time that is already stored stands, even if the device's clock has since been set back.
  if (startAt > now && startAt !== known?.startAt)
    return refuse('startAt', 'The start cannot be in the future.');
  const endAt = typedEnd === known?.endAt ? typedEnd : endAfter(startAt, typedEnd, context);
  if (endAt > now && endAt !== known?.endAt) return refuse('endAt', 'The end cannot be in the future.');
  const ownPause = pauseWithin(endAt - startAt, original);
  const samePause = pausedMinutes === null || pausedMinutes === Math.round(ownPause / 60);
  const times = {
    timing: 'clock' as const,
    startAt,
    endAt,
    pausedSeconds: samePause ? ownPause : pausedMinutes * 60,
  };
  const problem = timingProblem(times);
  return problem
    ? refuse(problem.field === 'pausedSeconds' ? 'pausedMinutes' : problem.field, problem.message)
    : times;
}

/** A pause that no longer fits must have been in the part that was cut off, as with one left on overnight. */
function pauseWithin(spanMs: number, { startAt, endAt, pausedSeconds }: Timed): number {
  if (pausedSeconds * SECOND_MS < spanMs) return pausedSeconds;
  return Math.max(0, Math.floor(pausedSeconds - (endAt - startAt - spanMs) / SECOND_MS));
}

/** In the hour that comes twice when clocks go back, takes the reading that follows the start. */
function endAfter(startAt: number, endAt: number, { original, timeZone }: TimeContext): number {
  const wall = wallTime(endAt, timeZone);
  const nearOriginal =
    original.timing === 'clock' && dateOf(endAt, timeZone) === dateOf(original.endAt, timeZone);
  const likeliest = nearOriginal ? endAt : instantOfWallTime(wall, timeZone, startAt);
  return likeliest > startAt ? likeliest : instantOfWallTime(wall, timeZone, startAt + DAY_MS);
}
