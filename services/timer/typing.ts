import type { ActiveTimer } from '@/domain/timer/state';

import type { Store } from '../database/store';

export type TimerText = Pick<ActiveTimer, 'sessionId' | 'notes' | 'placeName'>;

/** Typed and not stored yet. A write for each keystroke would queue up ahead of Pause and Finish. */
const unstored = new WeakMap<Store, TimerText>();

export function holdText(store: Store, text: TimerText): void {
  unstored.set(store, text);
}

/** The text as it is at this moment, for the next change of the timer to take along. */
export function textSoFar(store: Store) {
  const text = unstored.get(store);
  return {
    apply: (timer: ActiveTimer) => (text?.sessionId === timer.sessionId ? { ...timer, ...text } : timer),
    release: () => unstored.get(store) === text && unstored.delete(store),
  };
}
