import { z } from 'zod';

import { dateOf } from '../calendar';
import { sessionFields, timingProblem } from '../records';
import type { Timed } from '../sessions/measures';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time-units';
import { deviceTimeZone, instantOfWallTime, wallTime } from '../time-zones';
import { countTextOrZero } from './count-text';
import { instantOfText, textOfInstant } from './wall-text';

const rules = sessionFields.shape;

export interface TimeTexts {
  startAt: string;
  endAt: string;
  pausedMinutes: string;
}

export function timeTexts({ startAt, endAt, pausedSeconds }: Timed): TimeTexts {
  const pausedMinutes = String(Math.round(pausedSeconds / 60));
  return {
    startAt: textOfInstant(startAt, deviceTimeZone()),
    endAt: textOfInstant(endAt, deviceTimeZone()),
    pausedMinutes,
  };
}

function instantText(original: number, rule: z.ZodType<number, number>) {
  return z
    .string()
    .transform((text, context) => {
      const instant = instantOfText(text, original, deviceTimeZone());
      if (Number.isNaN(instant)) context.addIssue('Enter a full date and time.');
      else if (textOfInstant(instant, deviceTimeZone()) !== text)
        context.addIssue('That time was skipped when the clocks went forward.');
      return instant;
    })
    .pipe(rule);
}

export function sessionTimes(original: Timed, now: () => number) {
  return z
    .object({
      startAt: instantText(original.startAt, rules.startAt).refine(
        (startAt) => startAt === original.startAt || startAt <= now(),
        'The start cannot be in the future.',
      ),
      endAt: instantText(original.endAt, rules.endAt),
      pausedMinutes: countTextOrZero.pipe(z.number().min(0, 'Paused minutes cannot be negative.')),
    })
    .transform(({ startAt, endAt, pausedMinutes }, context): Timed => {
      const samePause = pausedMinutes === Math.round(original.pausedSeconds / 60);
      const times = {
        startAt,
        endAt: endAt === original.endAt ? endAt : typedEnd(endAt, startAt, original.endAt),
        pausedSeconds: samePause ? original.pausedSeconds : pausedMinutes * 60,
      };
      const problem = timingProblem(times);
      if (problem) {
        const field = problem.field === 'pausedSeconds' ? 'pausedMinutes' : problem.field;
        context.addIssue({ code: 'custom', path: [field], message: problem.message });
      }
      return times;
    });
}

/** In the hour that comes twice when clocks go back, takes the reading that follows the start. */
function typedEnd(endAt: number, startAt: number, originalEnd: number): number {
  const wall = wallTime(endAt, deviceTimeZone());
  const likeliest =
    dateOf(endAt, deviceTimeZone()) === dateOf(originalEnd, deviceTimeZone())
      ? endAt
      : instantOfWallTime(wall, deviceTimeZone(), startAt);
  return likeliest > startAt ? likeliest : instantOfWallTime(wall, deviceTimeZone(), startAt + DAY_MS);
}

const MANUAL_SESSION_MS = 30 * MINUTE_MS;

export function lastHalfHour(now: number): Pick<Timed, 'startAt' | 'endAt'> {
  const endAt = Math.floor(now / MINUTE_MS) * MINUTE_MS;
  return { startAt: endAt - MANUAL_SESSION_MS, endAt };
}

/** A session logged by hand ends now, unless its start is moved so far back that it must be another sitting. */
export function suggestedEnd(startText: string, originalEnd: number): string {
  const startAt = instantOfText(startText, originalEnd, deviceTimeZone());
  return textOfInstant(
    originalEnd - startAt > 12 * HOUR_MS ? startAt + MANUAL_SESSION_MS : originalEnd,
    deviceTimeZone(),
  );
}
