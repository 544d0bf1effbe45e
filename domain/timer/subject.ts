import type { Phase } from '../phases';
import type { Task } from '../records';
import {
  elapsedSeconds,
  newTimer,
  pause,
  timerNow,
  type ActiveTimer,
  type ChosenSubject,
  type IdleTimer,
  type Subject,
  type TimerState,
} from './state';

/** Within this time another choice is a correction, and nothing is asked. */
const CORRECTION_SECONDS = 60;

export type Choice = Partial<ChosenSubject>;

/** A task belongs to one project, so choosing another lets go of it. */
function chosen<S extends Subject>(current: S, choice: Choice) {
  const { projectId = current.projectId as S['projectId'], phase = current.phase } = choice;
  const { taskId = projectId === current.projectId ? current.taskId : null } = choice;
  return { projectId, phase, taskId };
}

/** An idle timer's subject, by its task as that is now. One that is ticked or deleted is let go. */
export function followingTask(timer: IdleTimer, task: Task | null | undefined): IdleTimer {
  if (!task || task.done) return { ...timer, taskId: null };
  return { ...timer, projectId: task.projectId, phase: timer.ownPhase ? timer.phase : task.phase };
}

/** The phase of the latest session in a project, if it has one. */
export type LastPhase = (projectId: string) => Phase | undefined;

/** An idle timer with no task starts on the phase last worked in its project, unless another was chosen. */
export function onProject(timer: IdleTimer, projectId: string, lastPhaseOf: LastPhase) {
  const follows = timer.taskId === null && !timer.ownPhase;
  return { ...timer, projectId, phase: (follows && lastPhaseOf(projectId)) || timer.phase };
}

export function withChoice(timer: TimerState, choice: Choice, now: number): TimerState {
  if (timer.status === 'idle') {
    const ownPhase = !choice.taskId && (choice.phase !== undefined || choice.projectId === undefined);
    return { ...timer, ...chosen(timer, choice), ownPhase };
  }
  const proposed = chosen(timer, choice);
  const { projectId, phase, taskId } = timer;
  if (proposed.projectId === projectId && proposed.phase === phase && proposed.taskId === taskId)
    return timer;
  const asked = { ...timer, proposed };
  return elapsedSeconds(timer, now) < CORRECTION_SECONDS ? relabelled(asked) : asked;
}

/** All the time so far goes to the proposed subject. */
export function relabelled(timer: ActiveTimer): ActiveTimer {
  return { ...timer, ...timer.proposed, proposed: null };
}

/** The timer that takes over from this one, in the same place. The notes stay with the time so far. */
export function nextPart(
  timer: ActiveTimer,
  subject: ChosenSubject,
  sessionId: string,
  now: number,
): ActiveTimer {
  const { fix, locationOff, placeName } = timer;
  const earlierParts = [...timer.earlierParts, timer.sessionId];
  return { ...newTimer(subject, sessionId, timerNow(timer, now)), earlierParts, fix, locationOff, placeName };
}

/** A task that was not chosen again stays with the time so far. */
export function switched(timer: ActiveTimer, subject: ChosenSubject, sessionId: string, now: number) {
  const taskId = subject.taskId === timer.taskId ? null : subject.taskId;
  const next = nextPart(timer, { ...subject, taskId }, sessionId, now);
  return timer.status === 'paused' ? pause(next, now) : next;
}
