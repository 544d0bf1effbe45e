import { formatClockTime } from '@/domain/format';
import type { RecordInput, Session } from '@/domain/records';
import type { Fix } from '@/domain/sessions/fix';
import { deviceTimeZone } from '@/domain/time-zones';
import {
  confirmed,
  runToContinue,
  startProblem,
  stopProblem,
  withFormChanges,
} from '@/domain/timer/corrections';
import {
  elapsedSeconds,
  IDLE_TIMER,
  resume,
  start,
  stop,
  stoppedAt,
  timedSession,
  upgradeTimer,
  withClockReading,
  type ActiveTimer,
  type IdleTimer,
  type TimerState,
} from '@/domain/timer/state';
import { followingTask, nextPart, relabelled, withChoice, type Choice } from '@/domain/timer/subject';

import { readLiveRecord } from '../database/reads';
import { defineSetting, readSetting, writeSetting } from '../database/settings';
import { inTransaction, type Store, type Topic } from '../database/store';
import { WRITE_INTERVAL_MS } from '../unsaved/typing-keeper';
import {
  addUnsavedPart,
  attachPartFix,
  UNSAVED,
  readUnsavedParts,
  removeUnsavedPart,
} from '../unsaved/unsaved-forms';
import { shownSoFar } from './shown-time';
import { holdText, textSoFar, type TimerText } from './typing';

export const TIMER = defineSetting<TimerState>('timer', IDLE_TIMER, { parse: upgradeTimer });

type TimedSession = RecordInput<Session>;
type Transition<T> = (timer: T, now: number, transaction: Store) => TimerState | Promise<TimerState>;

/** Applies a transition to the stored timer, at the time of the tap, and tells no screen. */
export async function storeTransition(store: Store, change: Transition<TimerState>): Promise<TimerState> {
  // Both are taken before the wait for the database, or a later reading would pass for a clock set back.
  const now = store.now();
  const withShownTime = shownSoFar(store);
  const text = textSoFar(store);
  const result = await inTransaction(store, async (transaction) => {
    const stored = await readSetting(transaction, TIMER);
    const timer =
      stored.status === 'idle' ? stored : withClockReading(withShownTime(text.apply(stored)), now);
    const changed = await change(timer, now, transaction);
    await writeSetting(transaction, TIMER, changed);
    return changed;
  });
  text.release();
  return result;
}

export async function changeTimer(store: Store, change: Transition<TimerState>, ...alsoChanged: Topic[]) {
  const timer = await storeTransition(store, change);
  await store.invalidate(TIMER, ...alsoChanged);
  return timer;
}

/** Does nothing to an idle timer, which is what a second tap finds. */
export function changeActiveTimer(store: Store, change: Transition<ActiveTimer>, ...alsoChanged: Topic[]) {
  return changeTimer(
    store,
    (timer, ...rest) => (timer.status === 'idle' ? timer : change(timer, ...rest)),
    ...alsoChanged,
  );
}

const writeDue = new WeakSet<Store>();

/** Stores notes and place a few times a second at most. Any other change of the timer stores them at once. */
export async function typeOnTimer(store: Store, text: TimerText): Promise<void> {
  holdText(store, text);
  if (writeDue.has(store)) return;
  writeDue.add(store);
  await new Promise((waited) => setTimeout(waited, WRITE_INTERVAL_MS));
  writeDue.delete(store);
  await changeActiveTimer(store, (timer) => timer);
}

async function withTaskAsItIs(transaction: Store, timer: IdleTimer): Promise<IdleTimer> {
  const { taskId } = timer;
  return followingTask(timer, taskId === null ? null : await readLiveRecord(transaction, 'tasks', taskId));
}

/**
 * Starts on the stored choice, which may be newer than the screen. The project that is shown stands in for one
 * that is gone or archived, or was never chosen.
 */
export function startTimer(store: Store, shownProjectId: string, sessionId: string) {
  return changeTimer(store, async (stored, now, transaction) => {
    if (stored.status !== 'idle') return stored;
    const timer = await withTaskAsItIs(transaction, stored);
    const project = await readLiveRecord(transaction, 'projects', timer.projectId ?? shownProjectId);
    return project && (project.status !== 'archived' || timer.taskId !== null)
      ? start(timer, project.id, sessionId, now)
      : start({ ...timer, taskId: null }, shownProjectId, sessionId, now);
  });
}

/**
 * On a timer that has counted for a minute, the choice waits as a proposal. With `afresh`, an idle timer lets go
 * of the task that it had.
 */
export function chooseSubject(store: Store, choice: Choice, { afresh = false } = {}) {
  return changeTimer(store, async (timer, now, transaction) => {
    if (timer.status === 'idle') {
      return withChoice(
        await withTaskAsItIs(transaction, timer),
        afresh ? { taskId: null, ...choice } : choice,
        now,
      );
    }
    const changed = withChoice(timer, choice, now);
    // Time cannot be left with a project that is gone.
    const homeless = (await readLiveRecord(transaction, 'projects', timer.projectId)) === null;
    return homeless && changed.status !== 'idle' ? relabelled(changed) : changed;
  });
}

/** Keeps the time so far as an unsaved part, and runs on with the proposed subject. */
export function switchFromNow(store: Store) {
  const split: Transition<ActiveTimer> = async (timer, now, transaction) => {
    if (!timer.proposed) return timer;
    await addUnsavedPart(transaction, timedSession(timer, now));
    return nextPart(timer, timer.proposed, store.newId(), now);
  };
  return changeActiveTimer(store, split, UNSAVED);
}

export function moveStart(store: Store, startedAt: number) {
  return changeActiveTimer(store, async (timer, now, transaction) => {
    const problem = startProblem(timer, startedAt, now);
    if (problem) throw new Error(problem);
    const before = (await readUnsavedParts(transaction)).find(({ id }) => id === timer.earlierParts.at(-1));
    if (before && startedAt < Math.min(before.endAt, timer.startedAt)) {
      const end = formatClockTime(before.endAt, deviceTimeZone());
      throw new Error(`The part before this one ends at ${end}. Save that first, with its true end.`);
    }
    return { ...confirmed(timer, now), startedAt };
  });
}

/**
 * Idles the timer and stores its unsaved part in one transaction. Gives the run's unsaved parts in order, and none
 * if it was already idle.
 */
export async function finishTimer(store: Store, stopAt?: number) {
  let parts: TimedSession[] = [];
  const finish: Transition<ActiveTimer> = async (timer, now, transaction) => {
    const problem = stopAt !== undefined && stopProblem(timer, stopAt, now);
    if (problem) throw new Error(problem);
    const finished = stoppedAt(timer, stopAt ?? timer.seenAt);
    const unused = timer.earlierParts.length > 0 && timer.notes === '' && elapsedSeconds(finished, now) === 0;
    if (!unused) await addUnsavedPart(transaction, timedSession(finished, now));
    const ids = [...timer.earlierParts, timer.sessionId];
    parts = (await readUnsavedParts(transaction)).filter(({ id }) => ids.includes(id));
    return { ...stop(timer), finished };
  };
  await changeActiveTimer(store, finish, UNSAVED);
  return parts;
}

/** Undoes Finish, from the form of any part of the run. The time since then is a pause. */
export function continueTiming(store: Store, shown: TimedSession) {
  const undoFinish: Transition<TimerState> = async (timer, now, transaction) => {
    const run = runToContinue(timer, shown.id, now);
    if (!run) return timer;
    const part = [shown, ...(await readUnsavedParts(transaction))].find(({ id }) => id === run.sessionId);
    await removeUnsavedPart(transaction, run.sessionId);
    const restored = withClockReading(part ? withFormChanges(run, part) : run, now);
    return resume(confirmed(restored, now), now);
  };
  return changeTimer(store, undoFinish, UNSAVED);
}

/** The timer may have finished while the fix was on its way. The first fix to arrive stays. */
export function attachFix(store: Store, sessionId: string, fix: Fix) {
  const attach: Transition<TimerState> = async (timer, _, transaction) => {
    await attachPartFix(transaction, sessionId, fix);
    return timer.status !== 'idle' && timer.sessionId === sessionId
      ? { ...timer, fix: timer.fix ?? fix }
      : timer;
  };
  return changeTimer(store, attach, UNSAVED);
}

/**
 * Presets an idle timer to the project and phase of a session, in the transaction that saves it. A task that is
 * waiting to be timed stays.
 */
export async function rememberSubject(transaction: Store, { id, projectId, phase }: TimedSession) {
  const stored = await readSetting(transaction, TIMER);
  if (stored.status !== 'idle') return;
  const timer = await withTaskAsItIs(transaction, stored);
  const finished = timer.finished?.sessionId === id ? undefined : timer.finished;
  await writeSetting(transaction, TIMER, {
    ...timer,
    finished,
    ...(timer.taskId === null && { projectId, phase }),
  });
}
