import type { SessionInput } from '@/domain/forms/session-form';
import { type Fix } from '@/domain/sessions/fix';
import { deviceTimeZone } from '@/domain/time-zones';
import { IDLE_TIMER, stop, timedSession, type Subject, type TimerState } from '@/domain/timer';

import { amendSetting, defineSetting, readSetting, writeSetting } from './database/settings';
import { inTransaction, type Store } from './database/store';
import { addTimerDraft, attachDraftFix, DRAFTS } from './drafts';

export const TIMER = defineSetting<TimerState>('timer', IDLE_TIMER);

async function persist<T>(store: Store, work: (store: Store) => Promise<T>): Promise<T> {
  const result = await inTransaction(store, work);
  await store.invalidate(TIMER, DRAFTS);
  return result;
}

/** Applies a transition to the stored timer, at the time of the tap. */
export function changeTimer(store: Store, change: (timer: TimerState, now: number) => TimerState) {
  const now = store.now();
  return persist(store, (transaction) => amendSetting(transaction, TIMER, (timer) => change(timer, now)));
}

/** A timer that is already counting stays as it is. */
export function presetTimer(store: Store, subject: Partial<Subject>) {
  return changeTimer(store, preset(subject));
}

const preset = (subject: Partial<Subject>) => (timer: TimerState) =>
  timer.status === 'idle' ? { ...timer, taskId: null, ...subject } : timer;

/** Idles the timer and stores its draft in one transaction. Gives nothing if it was already idle. */
export function finishTimer(store: Store): Promise<SessionInput | undefined> {
  const now = store.now();
  return persist(store, async (transaction) => {
    const timer = await readSetting(transaction, TIMER);
    if (timer.status === 'idle') return undefined;
    const session = timedSession(timer, now, deviceTimeZone());
    await addTimerDraft(transaction, session);
    await writeSetting(transaction, TIMER, stop(timer));
    return session;
  });
}

/** The timer may have finished while the fix was on its way. The first fix to arrive stays. */
export function attachFix(store: Store, sessionId: string, fix: Fix) {
  return persist(store, async (transaction) => {
    await amendSetting(transaction, TIMER, (timer) =>
      timer.status !== 'idle' && timer.sessionId === sessionId ? { ...timer, fix: timer.fix ?? fix } : timer,
    );
    await attachDraftFix(transaction, sessionId, fix);
  });
}

/** Presets an idle timer to the project and phase of a session, in the transaction that saves it. */
export async function rememberSubject(transaction: Store, { projectId, phase }: SessionInput): Promise<void> {
  await amendSetting(transaction, TIMER, preset({ projectId, phase }));
}
