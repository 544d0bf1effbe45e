import { formatClockTime } from '@/domain/format';
import type { SessionFormValues, SessionInput } from '@/domain/forms/session-form';
import { partAsTyped } from '@/domain/forms/unsaved';
import type { Fix } from '@/domain/sessions/fix';
import { deviceTimeZone } from '@/domain/time-zones';
import {
  confirmed,
  isPausedOvernight,
  runToContinue,
  startProblem,
  stopProblem,
  withFormChanges,
} from '@/domain/timer/corrections';
import {
  elapsedSeconds,
  IDLE_TIMER,
  newTimer,
  resume,
  stop,
  stoppedAt,
  timedPart,
  upgradeTimer,
  withClockReading,
  type ActiveTimer,
  type IdleTimer,
  type TimerState,
} from '@/domain/timer/state';
import {
  followingTask,
  nextPart,
  onProject,
  relabelled,
  switched,
  withChoice,
  type Choice,
  type LastPhase,
} from '@/domain/timer/subject';

import { readProfile } from '../account/profile';
import { readLiveRecord } from '../database/reads';
import { defineSetting, readSetting, writeSetting } from '../database/settings';
import { inTransaction, type Store, type Topic } from '../database/store';
import { throttle } from '../throttle';
import {
  addUnsavedPart,
  attachPartFix,
  readUnsavedForms,
  removeUnsaved,
  UNSAVED,
} from '../unsaved/unsaved-forms';
import { shownSoFar } from './shown-time';

export const TIMER = defineSetting<TimerState>('timer', IDLE_TIMER, { parse: upgradeTimer });

type Transition<T> = (timer: T, now: number, transaction: Store) => TimerState | Promise<TimerState>;
export type TimerText = Pick<ActiveTimer, 'sessionId' | 'notes' | 'placeName'>;

const typing = new WeakMap<Store, ReturnType<typeof throttle<TimerText>>>();

/** Applies a transition to the stored timer, at the time of the tap, and tells no screen. */
export function storeTransition(store: Store, change: Transition<TimerState>): Promise<TimerState> {
  // What was typed before the tap is written before it.
  typing.get(store)?.flush();
  // Both are taken before the wait for the database, or a later reading would pass for a clock set back.
  const now = store.now();
  const withShownTime = shownSoFar(store);
  return inTransaction(store, async (transaction) => {
    const stored = await readSetting(transaction, TIMER);
    const timer = stored.status === 'idle' ? stored : withClockReading(withShownTime(stored), now);
    const changed = await change(timer, now, transaction);
    await writeSetting(transaction, TIMER, changed);
    return changed;
  });
}

async function changeTimer(store: Store, change: Transition<TimerState>, ...alsoChanged: Topic[]) {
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

export function typeOnTimer(store: Store, text: TimerText, report: (write: Promise<unknown>) => void): void {
  const write = (latest: TimerText) =>
    report(
      changeActiveTimer(store, (timer) =>
        timer.sessionId === latest.sessionId ? { ...timer, ...latest } : timer,
      ),
    );
  if (!typing.has(store)) typing.set(store, throttle(write));
  typing.get(store)!.keep(text);
}

async function withTaskAsItIs(transaction: Store, timer: IdleTimer): Promise<IdleTimer> {
  const { taskId } = timer;
  return followingTask(timer, taskId === null ? null : await readLiveRecord(transaction, 'tasks', taskId));
}

/**
 * Starts on the stored choice, which may be newer than the screen. The project that is shown stands in for one
 * that is gone or archived, or was never chosen.
 */
export function startTimer(store: Store, shownProjectId: string, lastPhaseOf: LastPhase) {
  return changeTimer(store, async (stored, now, transaction) => {
    if (stored.status !== 'idle') return stored;
    const timer = await withTaskAsItIs(transaction, stored);
    const project = await readLiveRecord(transaction, 'projects', timer.projectId ?? shownProjectId);
    const subject =
      project && (project.status !== 'archived' || timer.taskId !== null)
        ? onProject(timer, project.id, lastPhaseOf)
        : onProject({ ...timer, taskId: null }, shownProjectId, lastPhaseOf);
    return newTimer(subject, store.newId(), now);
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

const wasLeftOvernight = async (timer: ActiveTimer, now: number, transaction: Store) =>
  isPausedOvernight(timer, now, (await readProfile(transaction)).dayEndHour);

/** By morning the writer may be somewhere else. */
const NO_PLACE = { fix: null, placeName: '' };

/** Keeps the time so far as an unsaved part, and runs on with the proposed subject. */
export function switchFromNow(store: Store) {
  const split: Transition<ActiveTimer> = async (timer, now, transaction) => {
    if (!timer.proposed) return timer;
    await addUnsavedPart(transaction, { ...timedPart(timer, now), endedBy: 'switch' });
    const next = switched(timer, timer.proposed, store.newId(), now);
    return (await wasLeftOvernight(timer, now, transaction)) ? { ...next, ...NO_PLACE } : next;
  };
  return changeActiveTimer(store, split, UNSAVED);
}

/** After a night's pause the time so far becomes an unsaved part. */
const resumed: Transition<ActiveTimer> = async (timer, now, transaction) => {
  if (!(await wasLeftOvernight(timer, now, transaction))) return resume(timer, now);
  if (elapsedSeconds(timer, now) === 0) return resume({ ...timer, ...NO_PLACE }, now);
  await addUnsavedPart(transaction, { ...timedPart(timer, now), endedBy: 'pause' });
  return { ...nextPart(timer, timer, transaction.newId(), now), ...NO_PLACE };
};

export const resumeTimer = (store: Store) => changeActiveTimer(store, resumed, UNSAVED);

/** Answers "Still at it?" with yes. */
export const keepGoing = (store: Store) =>
  changeActiveTimer(
    store,
    (timer, now, transaction) => resumed(confirmed(timer, now), now, transaction),
    UNSAVED,
  );

export function moveStart(store: Store, startedAt: number) {
  return changeActiveTimer(store, async (timer, now, transaction) => {
    const problem = startProblem(timer, startedAt, now);
    if (problem) throw new Error(problem);
    const before = await readPart(transaction, timer.earlierParts.at(-1));
    if (before && startedAt < Math.min(before.endAt, timer.startedAt)) {
      const end = formatClockTime(before.endAt, deviceTimeZone());
      throw new Error(`The part before this one ends at ${end}. Save that first, with its true end.`);
    }
    return { ...confirmed(timer, now), startedAt };
  });
}

/** An unsaved part as its form would show it. `shown` is the typing of a form that is open. */
async function readPart(transaction: Store, id: string | undefined, shown?: Partial<SessionFormValues>) {
  const stored = (await readUnsavedForms(transaction)).find((form) => form.id === id);
  if (!stored?.session) return undefined;
  const { dayEndHour } = await readProfile(transaction);
  const typed = shown ?? stored.typed;
  const part = partAsTyped(stored.session, typed, { dayEndHour, timeZone: deviceTimeZone() });
  return { ...part, locationOff: typed.fix === null };
}

/**
 * Idles the timer and stores its unsaved part in one transaction. Gives the run and its first unsaved part, and
 * nothing if it was already idle.
 */
export async function finishTimer(store: Store, stopAt?: number) {
  let result: { run: ActiveTimer; firstPartId?: string } | undefined;
  const finish: Transition<ActiveTimer> = async (timer, now, transaction) => {
    const problem = stopAt !== undefined && stopProblem(timer, stopAt, now);
    if (problem) throw new Error(problem);
    const finished = stoppedAt(timer, stopAt ?? timer.seenAt);
    const unused = timer.earlierParts.length > 0 && timer.notes === '' && elapsedSeconds(finished, now) === 0;
    if (!unused) await addUnsavedPart(transaction, timedPart(finished, now));
    const ids = [...timer.earlierParts, timer.sessionId];
    const first = (await readUnsavedForms(transaction)).find(
      ({ id, session }) => session && ids.includes(id),
    );
    result = { run: finished, firstPartId: first?.id };
    return { ...stop(timer), finished };
  };
  await changeActiveTimer(store, finish, UNSAVED);
  return result;
}

/** Undoes Finish, from the form of any part of the run. The time since then is a pause. */
export function continueTiming(store: Store, shownId: string, shown?: Partial<SessionFormValues>) {
  const undoFinish: Transition<TimerState> = async (timer, now, transaction) => {
    const run = runToContinue(timer, shownId, now);
    if (!run || !(await readPart(transaction, shownId))) return timer;
    const part = await readPart(transaction, run.sessionId, run.sessionId === shownId ? shown : undefined);
    // The last part has been saved or discarded, so its time is not counted again.
    if (!part) return nextPart(withClockReading(run, now), run, store.newId(), now);
    await removeUnsaved(transaction, { form: 'sessions', id: run.sessionId });
    const restored = withClockReading(withFormChanges(run, part, part.locationOff), now);
    return resumed(confirmed(restored, now), now, transaction);
  };
  return changeTimer(store, undoFinish, UNSAVED);
}

/** The timer may have finished while the fix was on its way. The first fix to arrive stays. */
export function attachFix(store: Store, sessionId: string, fix: Fix) {
  const attach: Transition<TimerState> = async (timer, _, transaction) => {
    await attachPartFix(transaction, sessionId, fix);
    return timer.status !== 'idle' && timer.sessionId === sessionId && !timer.locationOff
      ? { ...timer, fix: timer.fix ?? fix }
      : timer;
  };
  return changeTimer(store, attach, UNSAVED);
}

/**
 * Presets an idle timer to the project and phase of a session, in the transaction that saves it. A task that is
 * waiting to be timed stays.
 */
export async function rememberSubject(transaction: Store, { projectId, phase }: SessionInput) {
  const stored = await readSetting(transaction, TIMER);
  if (stored.status !== 'idle') return;
  const timer = await withTaskAsItIs(transaction, stored);
  if (timer.taskId === null)
    await writeSetting(transaction, TIMER, { ...timer, projectId, phase, ownPhase: false });
}
