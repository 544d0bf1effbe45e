import { elapsedSeconds, timerNow, type ActiveTimer } from '@/domain/timer/state';

import type { Store } from '../database/store';

/** The latest reading that an account's timer has shown. It is newer than the stored one, and kept in memory. */
const shown = new WeakMap<Store, Pick<ActiveTimer, 'sessionId' | 'startedAt' | 'seenAt'>>();

/** Gives a way to apply the reading as it is at this moment, however much is shown afterwards. */
export function shownSoFar(store: Store) {
  const last = shown.get(store);
  return (timer: ActiveTimer): ActiveTimer => {
    // A timer that has moved back with the clock has another start, and the old reading no longer applies.
    const applies = last?.sessionId === timer.sessionId && last.startedAt === timer.startedAt;
    return applies && last.seenAt > timer.seenAt ? { ...timer, seenAt: last.seenAt } : timer;
  };
}

/** The seconds to put on the clock. They never go back, whatever the device's clock does. */
export function showElapsed(store: Store, timer: ActiveTimer): number {
  const seenAt = timerNow(shownSoFar(store)(timer), store.now());
  shown.set(store, { sessionId: timer.sessionId, startedAt: timer.startedAt, seenAt });
  return elapsedSeconds(timer, seenAt);
}
