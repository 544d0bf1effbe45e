import type { Phase } from '../phases';
import type { RecordInput, Session } from '../records';
import { blankSession } from '../sessions/blank-session';
import type { Fix } from '../sessions/fix';
import { pausedMs, type PausedSpan } from '../sessions/pauses';
import { SECOND_MS } from '../time-units';
import { deviceTimeZone } from '../time-zones';

/** What is being worked on. */
export interface Subject {
  projectId: string | null;
  phase: Phase;
  taskId: string | null;
}

export type ChosenSubject = Subject & { projectId: string };

/** What the timer measured of one session, until that is saved. */
export interface TimedPart extends RecordInput<Session> {
  /** Left out by format 2 and earlier. */
  pauses?: PausedSpan[];
  /** Why the run went on in another part. */
  endedBy?: 'switch' | 'pause';
}

export interface ActiveTimer extends ChosenSubject {
  status: 'running' | 'paused';
  /** The id that the session will have, so that saving it twice makes one. */
  sessionId: string;
  startedAt: number;
  timeZone: string;
  /** Those that are over. Each keeps its times, so that a corrected start or end leaves out the right ones. */
  pauses: PausedSpan[];
  pauseStartedAt: number | null;
  /** The clock's last reading. A clock that steps back cannot undo the time counted up to here. */
  seenAt: number;
  /** When the writer last said that they were at work. */
  confirmedAt: number;
  /** The parts that have been split from this run, oldest first. */
  earlierParts: string[];
  /** Chosen after the first minute, and waiting for the writer to say from when. */
  proposed: ChosenSubject | null;
  /** The task whose target minutes have been signalled. */
  cuedTaskId: string | null;
  fix: Fix | null;
  /** The writer turned the location off, so no fix is taken. */
  locationOff?: boolean;
  placeName: string;
  notes: string;
}

/** It keeps the last choice. */
export interface IdleTimer extends Subject {
  status: 'idle';
  /** The phase was chosen, so it follows neither the task nor the project's last session. */
  ownPhase?: boolean;
  /** The run that was just finished, paused at its end, in case that was a mistake. */
  finished?: ActiveTimer;
}

export type TimerState = ActiveTimer | IdleTimer;

export const IDLE_TIMER: TimerState = { status: 'idle', projectId: null, phase: 'writing', taskId: null };

/** The timer works in whole seconds, so pauses add up with no rounding. */
const wholeSecond = (instant: number) => Math.floor(instant / SECOND_MS) * SECOND_MS;
export const timerNow = (timer: ActiveTimer, now: number) => Math.max(wholeSecond(now), timer.seenAt);

/** Where the counted time ends: now, or where the open pause began. */
export const countedUntil = (timer: ActiveTimer, now: number) => timer.pauseStartedAt ?? timerNow(timer, now);

export function workedSeconds(timer: ActiveTimer, from: number, until: number): number {
  return Math.max(0, until - from - pausedMs(timer.pauses, from, until)) / SECOND_MS;
}

export function elapsedSeconds(timer: ActiveTimer, now: number): number {
  return workedSeconds(timer, timer.startedAt, countedUntil(timer, now));
}

/** Of the pauses that are over. */
export function pausedSeconds(timer: ActiveTimer): number {
  return pausedMs(timer.pauses, timer.startedAt, timer.pauseStartedAt ?? Infinity) / SECOND_MS;
}

export function newTimer(
  { projectId, phase, taskId }: ChosenSubject,
  sessionId: string,
  now: number,
): ActiveTimer {
  const startedAt = wholeSecond(now);
  return {
    status: 'running',
    projectId,
    phase,
    taskId,
    sessionId,
    startedAt,
    timeZone: deviceTimeZone(),
    pauses: [],
    pauseStartedAt: null,
    seenAt: startedAt,
    confirmedAt: startedAt,
    earlierParts: [],
    proposed: null,
    cuedTaskId: null,
    fix: null,
    placeName: '',
    notes: '',
  };
}

export function pause(timer: TimerState, now: number): TimerState {
  if (timer.status !== 'running') return timer;
  return { ...timer, status: 'paused', pauseStartedAt: timerNow(timer, now) };
}

export function resume(timer: TimerState, now: number): TimerState {
  if (timer.status === 'idle' || timer.pauseStartedAt === null) return timer;
  const { pauseStartedAt: from, pauses } = timer;
  const until = timerNow(timer, now);
  const running = { ...timer, status: 'running' as const, pauseStartedAt: null };
  // With nothing counted yet, the session begins here.
  if (from === timer.startedAt) return { ...running, startedAt: until, confirmedAt: until };
  return { ...running, pauses: [...pauses, { from, until }] };
}

export function stop({ projectId, phase }: TimerState): IdleTimer {
  return { status: 'idle', projectId, phase, taskId: null, ownPhase: true };
}

/** Paused at `instant`, or where the pause that holds it began. Later pauses are dropped. */
export function stoppedAt(timer: ActiveTimer, instant: number): ActiveTimer {
  const latest = Math.min(instant, timer.pauseStartedAt ?? instant);
  const end = timer.pauses.reduceRight(
    (sofar, { from, until }) => (from < sofar && sofar <= until ? from : sofar),
    latest,
  );
  return {
    ...timer,
    status: 'paused',
    pauseStartedAt: Math.max(end, timer.startedAt),
    pauses: timer.pauses.filter(({ until }) => until < end),
    proposed: null,
  };
}

export function timedPart(timer: ActiveTimer, now: number): TimedPart {
  return {
    ...blankSession(timer.sessionId, timer.projectId, timer.phase, timer.timeZone),
    ...timer.fix,
    taskId: timer.taskId,
    startAt: timer.startedAt,
    endAt: countedUntil(timer, now),
    pausedSeconds: pausedSeconds(timer),
    placeName: timer.placeName.trim() || null,
    notes: timer.notes,
    source: 'timer',
    pauses: timer.pauses,
  };
}

/**
 * Takes a reading of the clock. If it has stepped back, every time moves back with it, so that the count goes
 * on from what was shown and the session does not end in the future.
 */
export function withClockReading(timer: ActiveTimer, now: number): ActiveTimer {
  const seenAt = wholeSecond(now);
  const step = Math.min(0, seenAt - timer.seenAt);
  return {
    ...timer,
    seenAt,
    startedAt: timer.startedAt + step,
    pauses: timer.pauses.map(({ from, until }) => ({ from: from + step, until: until + step })),
    pauseStartedAt: timer.pauseStartedAt === null ? null : timer.pauseStartedAt + step,
    confirmedAt: timer.confirmedAt + step,
  };
}

type Format1Timer = ActiveTimer & { pausedSeconds: number; changedAt: number };

/** Format 1 kept only the sum of the pauses, which becomes one pause midway to the last transition. */
export function upgradeTimer(stored: TimerState): TimerState {
  if (!('changedAt' in stored)) return stored;
  const { pausedSeconds: paused, changedAt, ...kept } = stored as Format1Timer;
  const from = wholeSecond((kept.startedAt + changedAt - paused * SECOND_MS) / 2);
  return {
    ...newTimer(kept, kept.sessionId, kept.startedAt),
    ...kept,
    pauses: paused > 0 ? [{ from, until: from + paused * SECOND_MS }] : [],
    seenAt: changedAt,
  };
}
