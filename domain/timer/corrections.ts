import { dayOf } from '../calendar';
import { LONGEST_SESSION_SECONDS } from '../records';
import { fixOf } from '../sessions/fix';
import { durationMs } from '../sessions/measures';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time-units';
import {
  countedUntil,
  timerNow,
  workedSeconds,
  type ActiveTimer,
  type TimedPart,
  type TimerState,
} from './state';

const UNATTENDED_SECONDS = (3 * HOUR_MS) / SECOND_MS;

/** How long after Finish a run can still be continued. */
const CONTINUE_WITHIN_MS = HOUR_MS;

/** A shorter pause is a break within one sitting, even across midnight. */
const OVERNIGHT_PAUSE_MS = HOUR_MS;

/** After this long the writer may be somewhere else. */
const STILL_THERE_MS = 10 * MINUTE_MS;

const NOT_A_TIME = 'Enter a date and a time.';
const OVER_A_DAY = 'A session can last at most 24 hours.';

export function startProblem(timer: ActiveTimer, startedAt: number, now: number): string | undefined {
  const until = countedUntil(timer, now);
  if (Number.isNaN(startedAt)) return NOT_A_TIME;
  if (startedAt > timerNow(timer, now)) return 'The start cannot be in the future.';
  if (startedAt > until) return 'The start must be before the timer was paused.';
  return workedSeconds(timer, startedAt, until) > LONGEST_SESSION_SECONDS ? OVER_A_DAY : undefined;
}

export function stopProblem(timer: ActiveTimer, stopAt: number, now: number): string | undefined {
  if (Number.isNaN(stopAt)) return NOT_A_TIME;
  if (stopAt > timerNow(timer, now)) return 'That is in the future.';
  const seconds = workedSeconds(timer, timer.startedAt, Math.min(stopAt, countedUntil(timer, now)));
  if (seconds === 0) return 'That is not after the start.';
  return seconds > LONGEST_SESSION_SECONDS ? OVER_A_DAY : undefined;
}

export function confirmed(timer: ActiveTimer, now: number): ActiveTimer {
  return { ...timer, confirmedAt: timerNow(timer, now) };
}

/** A session belongs to the day of its start, so work after such a pause needs a session of its own. */
export function isPausedOvernight(timer: ActiveTimer, now: number, dayEndHour: number): boolean {
  const rules = { timeZone: timer.timeZone, dayEndHour };
  return (
    now - countedUntil(timer, now) >= OVERNIGHT_PAUSE_MS && dayOf(now, rules) > dayOf(timer.startedAt, rules)
  );
}

const isUnattended = (timer: ActiveTimer, now: number) =>
  workedSeconds(timer, timer.confirmedAt, countedUntil(timer, now)) >= UNATTENDED_SECONDS;

export function mayBeForgotten(timer: ActiveTimer, now: number, dayEndHour: number): boolean {
  return isUnattended(timer, now) || isPausedOvernight(timer, now, dayEndHour);
}

/** Whether the timer has no fix, and one taken now would say where its work is done. */
export function wantsFix(timer: ActiveTimer, now: number): boolean {
  const stillThere = now - countedUntil(timer, now) <= STILL_THERE_MS && !isUnattended(timer, now);
  return timer.fix === null && !timer.locationOff && stillThere;
}

/** Where the question starts: the pause, or else an hour after the last sign of work. */
export function likelyStop(timer: ActiveTimer, now: number): number {
  const lastSign = Math.max(timer.confirmedAt, timer.pauses.at(-1)?.until ?? 0);
  return timer.pauseStartedAt ?? Math.min(lastSign + HOUR_MS, timerNow(timer, now));
}

/** The run just finished, if `sessionId` is one of its parts. */
export function runToContinue(timer: TimerState, sessionId: string, now: number): ActiveTimer | undefined {
  const run = timer.status === 'idle' ? timer.finished : undefined;
  if (!run || now - run.seenAt > CONTINUE_WITHIN_MS) return undefined;
  return [...run.earlierParts, run.sessionId].includes(sessionId) ? run : undefined;
}

/** Takes in what was changed on the run's unsaved part since Finish. */
export function withFormChanges(run: ActiveTimer, part: TimedPart, locationOff: boolean): ActiveTimer {
  const { projectId, phase, notes, placeName } = part;
  return {
    ...run,
    ...timesOfPart(run, part),
    projectId,
    phase,
    taskId: projectId === run.projectId ? run.taskId : null,
    notes,
    placeName: placeName ?? '',
    fix: fixOf(part),
    locationOff: locationOff || (run.locationOff && fixOf(part) === null),
  };
}

function timesOfPart(run: ActiveTimer, part: TimedPart): Partial<ActiveTimer> {
  if (part.timing === 'none') return {};
  const { startAt, endAt, pausedSeconds } = part;
  // Minutes alone are counted back from where the timer stopped.
  if (part.timing === 'length') return { startedAt: run.pauseStartedAt! - durationMs(part), pauses: [] };
  const pausedAsTimed = workedSeconds(run, startAt, endAt) * SECOND_MS === durationMs(part);
  const pauses = pausedAsTimed
    ? run.pauses
        .filter(({ from }) => from < endAt)
        .map(({ from, until }) => ({ from, until: Math.min(until, endAt) }))
    : [{ from: endAt - pausedSeconds * SECOND_MS, until: endAt }];
  return { startedAt: startAt, pauseStartedAt: endAt, pauses };
}
