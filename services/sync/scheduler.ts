import { MINUTE_MS, SECOND_MS } from '@/domain/time-units';

import type { Backend } from '../backend/backend';
import type { Store } from '../database/store';
import { purgeOldTombstones } from './purge';
import { countQueue } from './queue';
import { syncRound } from './round';
import { trackStatus } from './status';

export const AFTER_EDIT_MS = 500;
export const PULL_EVERY_MS = MINUTE_MS;
const FIRST_RETRY_MS = 2 * SECOND_MS;
const LONGEST_RETRY_MS = 5 * MINUTE_MS;

/** Doubles with each failure, and is shortened at random so that devices do not all return at once. */
export function retryDelay(failures: number): number {
  return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (1 - Math.random() / 2);
}

type Timers = Pick<typeof globalThis, 'setTimeout' | 'clearTimeout'>;
export type SyncScheduler = ReturnType<typeof createSyncScheduler>;

/** Syncs one account in the background. `onSignedOut` is called after a 401 has ended the stored sign-in. */
export function createSyncScheduler(
  store: Store,
  backend: Backend,
  onSignedOut: () => void,
  timers: Timers = globalThis,
) {
  const { getStatus, subscribe, report } = trackStatus();
  const reportProblem = (error: Error) => report({ problem: error.message });
  const recount = () => countQueue(store).then(report, reportProblem);
  let started = false;
  let running = false;
  let requestedWhileRunning = false;
  let unsentEdit = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function attempt(): Promise<void> {
    const outcome = await syncRound(store, backend, () => report({ problem: null, lastSyncedAt: null }));
    if (outcome === 'signed-out') onSignedOut();
    if (outcome === 'done')
      report({ ...(await countQueue(store)), problem: null, lastSyncedAt: store.now() });
  }

  async function run(): Promise<void> {
    timers.clearTimeout(timer);
    requestedWhileRunning = running;
    if (running) return;
    running = true;
    unsentEdit = false;
    try {
      await attempt();
      failures = 0;
    } catch (error) {
      failures++;
      reportProblem(error as Error);
      await recount();
    }
    running = false;
    if (requestedWhileRunning) void run();
    else if (unsentEdit) runAfter(AFTER_EDIT_MS);
    else runAfter(failures > 0 ? retryDelay(failures) : PULL_EVERY_MS);
  }

  function runAfter(delay: number): void {
    timers.clearTimeout(timer);
    if (started) timer = timers.setTimeout(run, delay);
  }

  function syncNow(): void {
    failures = 0;
    if (started) void run();
  }

  return {
    getStatus,
    subscribe,

    /** For opening the account and for coming to the foreground. Syncs at once, then now and again. */
    start(): void {
      started = true;
      void recount();
      purgeOldTombstones(store).catch(reportProblem);
      syncNow();
    },

    /** For going to the background and for leaving the account. An edit made a moment ago is sent first. */
    stop(): void {
      started = false;
      timers.clearTimeout(timer);
      if (unsentEdit) void run();
    },

    /**
     * `now` is for a reconnection or a "Sync now" button. `edit` is for any write to records, preferences or
     * support messages; calling it on every `store.invalidate` is safe.
     */
    requestSync(reason: 'now' | 'edit' = 'now'): void {
      if (reason === 'now') return syncNow();
      unsentEdit = true;
      void recount();
      runAfter(AFTER_EDIT_MS);
    },
  };
}
