import { dayOf, type DayRules } from '../calendar';
import { LONGEST_SESSION_SECONDS, type RecordInput, type Session } from '../records';
import { fixOf } from '../sessions/fix';
import { HOUR_MS, SECOND_MS } from '../time-units';
import { countedUntil, timerNow, workedSeconds, type ActiveTimer, type TimerState } from './state';

const UNATTENDED_SECONDS = (3 * HOUR_MS) / SECOND_MS;

/** How long after Finish a run can still be continued. */
const CONTINUE_WITHIN_MS = HOUR_MS;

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

/** After three hours on the clock with no word from the writer, or on their return another day. */
export function mayBeForgotten(timer: ActiveTimer, now: number, rules: DayRules): boolean {
  const { confirmedAt, returnedAt } = timer;
  return (
    workedSeconds(timer, confirmedAt, countedUntil(timer, now)) >= UNATTENDED_SECONDS ||
    dayOf(returnedAt, rules) > dayOf(confirmedAt, rules)
  );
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
export function withFormChanges(run: ActiveTimer, part: RecordInput<Session>): ActiveTimer {
  const { projectId, phase, notes, placeName } = part;
  return {
    ...run,
    projectId,
    phase,
    taskId: projectId === run.projectId ? run.taskId : null,
    notes,
    placeName: placeName ?? '',
    fix: fixOf(part),
  };
}
