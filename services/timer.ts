import { deviceTimeZone } from '@/domain/calendar';
import type { Draft, SessionInput } from '@/domain/forms/session-form';
import { type Fix } from '@/domain/sessions/fix';
import { IDLE_TIMER, stop, timedSession, type Subject, type TimerState } from '@/domain/timer';

import { amendSetting, defineSetting, readSetting, writeSetting } from './database/settings';
import { inTransaction, type Store } from './database/store';
import { writeRecord } from './database/write';

export const TIMER = defineSetting<TimerState>('timer', IDLE_TIMER);

/** A list, so that finishing a second timer cannot replace the first one's draft. */
export const DRAFTS = defineSetting<Draft[]>('drafts', []);

async function persist<T>(store: Store, work: (store: Store) => Promise<T>): Promise<T> {
  const result = await inTransaction(store, work);
  await store.invalidate('timer');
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
    await amendSetting(transaction, DRAFTS, (drafts) => [...drafts, { session, typed: {} }]);
    await writeSetting(transaction, TIMER, stop(timer));
    return session;
  });
}

const amendDraft = (store: Store, id: string, change: (draft: Draft) => Draft) =>
  amendSetting(store, DRAFTS, (drafts) =>
    drafts.map((draft) => (draft.session.id === id ? change(draft) : draft)),
  );

const dropDraft = (store: Store, id: string) =>
  amendSetting(store, DRAFTS, (drafts) => drafts.filter(({ session }) => session.id !== id));

/** The timer may have finished while the fix was on its way. The first fix to arrive stays. */
export function attachFix(store: Store, sessionId: string, fix: Fix) {
  return persist(store, async (transaction) => {
    await amendSetting(transaction, TIMER, (timer) =>
      timer.status !== 'idle' && timer.sessionId === sessionId ? { ...timer, fix: timer.fix ?? fix } : timer,
    );
    await amendDraft(transaction, sessionId, (draft) =>
      draft.session.latitude === null ? { ...draft, session: { ...draft.session, ...fix } } : draft,
    );
  });
}

export function keepTyping(store: Store, id: string, typed: Draft['typed']) {
  return persist(store, (transaction) => amendDraft(transaction, id, (draft) => ({ ...draft, typed })));
}

export function discardDraft(store: Store, id: string) {
  return persist(store, (transaction) => dropDraft(transaction, id));
}

/** The draft goes in the transaction that stores the session, and the next session starts like this one. */
export function saveNewSession(store: Store, session: SessionInput): Promise<void> {
  return writeRecord(store, 'sessions', session, async (transaction) => {
    await dropDraft(transaction, session.id);
    await amendSetting(transaction, TIMER, preset({ projectId: session.projectId, phase: session.phase }));
  });
}
