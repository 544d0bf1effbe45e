import { SECOND_MS } from '@/domain/time-units';
import type { ActiveTimer } from '@/domain/timer/state';

import type { Store } from '../database/store';
import { shownSoFar } from './shown-time';
import { changeActiveTimer, storeTransition } from './timer';

/** The most that is lost if the app dies in the foreground and the clock is set back before it opens again. */
const STORE_READING_EVERY_MS = 10 * SECOND_MS;

/** Gives the look at the clock to take each second. Screens hear of it only if the clock has stepped back. */
export function watchClock(store: Store, timer: ActiveTimer) {
  let storedAt = timer.seenAt;
  let wasInFront = true;
  return async (inFront: boolean) => {
    const now = store.now();
    const justLeft = wasInFront && !inFront;
    wasInFront = inFront;
    if (now < shownSoFar(store)(timer).seenAt) {
      await changeActiveTimer(store, (current) => current);
    } else if (justLeft || now - storedAt >= STORE_READING_EVERY_MS) {
      storedAt = now;
      await storeTransition(store, (current) => current);
    }
  };
}
