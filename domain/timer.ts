import type { Phase } from './phases';
import type { Session, RecordInput } from './records';
import { blankSession } from './sessions/blank-session';
import type { Fix } from './sessions/fix';
import { SECOND_MS } from './time-units';

/** What is being worked on. An idle timer keeps the last choice. */
export interface Subject {
  projectId: string | null;
  phase: Phase;
  taskId: string | null;
}

export interface ActiveTimer extends Subject {
  status: 'running' | 'paused';
  projectId: string;
  /** The id that the session will have, so that saving it twice makes one. */
  sessionId: string;
  startedAt: number;
  pausedSeconds: number;
  pauseStartedAt: number | null;
  /** The last transition. A clock that steps back cannot undo the time counted up to here. */
  changedAt: number;
  fix: Fix | null;
  placeName: string;
}

export type TimerState = ActiveTimer | (Subject & { status: 'idle' });

export const IDLE_TIMER: TimerState = { status: 'idle', projectId: null, phase: 'writing', taskId: null };

/** The timer works in whole seconds, so pauses add up with no rounding. */
const wholeSecond = (instant: number) => Math.floor(instant / SECOND_MS) * SECOND_MS;
const timerNow = (timer: ActiveTimer, now: number) => Math.max(wholeSecond(now), timer.changedAt);

/** Counts a pause that is still open. */
export function pausedSeconds(timer: ActiveTimer, now: number): number {
  const openPause = timer.pauseStartedAt === null ? 0 : timerNow(timer, now) - timer.pauseStartedAt;
  return timer.pausedSeconds + openPause / SECOND_MS;
}

export function elapsedSeconds(timer: ActiveTimer, now: number): number {
  return (timerNow(timer, now) - timer.startedAt) / SECOND_MS - pausedSeconds(timer, now);
}

export function start(timer: TimerState, projectId: string, sessionId: string, now: number): TimerState {
  if (timer.status !== 'idle') return timer;
  const startedAt = wholeSecond(now);
  return {
    ...withChoice(timer, { projectId }),
    status: 'running',
    projectId,
    sessionId,
    startedAt,
    pausedSeconds: 0,
    pauseStartedAt: null,
    changedAt: startedAt,
    fix: null,
    placeName: '',
  };
}

export function pause(timer: TimerState, now: number): TimerState {
  if (timer.status !== 'running') return timer;
  const changedAt = timerNow(timer, now);
  return { ...timer, status: 'paused', pauseStartedAt: changedAt, changedAt };
}

export function resume(timer: TimerState, now: number): TimerState {
  if (timer.status !== 'paused') return timer;
  return {
    ...timer,
    status: 'running',
    pausedSeconds: pausedSeconds(timer, now),
    pauseStartedAt: null,
    changedAt: timerNow(timer, now),
  };
}

export function stop({ projectId, phase }: TimerState): TimerState {
  return { status: 'idle', projectId, phase, taskId: null };
}

/** A task belongs to one project, so choosing another lets go of it. */
export function withChoice<T extends Subject>(subject: T, choice: { projectId?: string; phase?: Phase }): T {
  const moved = choice.projectId !== undefined && choice.projectId !== subject.projectId;
  return { ...subject, ...choice, taskId: moved ? null : subject.taskId };
}

export function timedSession(timer: ActiveTimer, now: number, timeZone: string): RecordInput<Session> {
  return {
    ...blankSession(timer.sessionId, timer.projectId, timer.phase, timeZone),
    ...timer.fix,
    taskId: timer.taskId,
    startAt: timer.startedAt,
    endAt: timerNow(timer, now),
    pausedSeconds: pausedSeconds(timer, now),
    placeName: timer.placeName.trim() || null,
    source: 'timer',
  };
}
