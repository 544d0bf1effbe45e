export interface SyncStatus {
  state: 'synced' | 'waiting' | 'failed';
  /** Changes that the server has yet to take. */
  waiting: number;
  /** Changes that it refused: see `readFailedChanges`. */
  failed: number;
  /** Why the last attempt did not finish, fit to show. */
  problem: string | null;
  /** Null until a sync has finished since the app was opened, and while a long one is under way. */
  lastSyncedAt: number | null;
}
type SyncFacts = Omit<SyncStatus, 'state'>;

function stateOf({ waiting, failed, problem, lastSyncedAt }: SyncFacts): SyncStatus['state'] {
  if (failed > 0) return 'failed';
  return waiting > 0 || problem !== null || lastSyncedAt === null ? 'waiting' : 'synced';
}

/** `getStatus` and `subscribe` fit React's `useSyncExternalStore`. */
export function trackStatus() {
  let status: SyncStatus = { state: 'waiting', waiting: 0, failed: 0, problem: null, lastSyncedAt: null };
  const listeners = new Set<() => void>();
  return {
    getStatus: () => status,
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    report(facts: Partial<SyncFacts>): void {
      const known = { ...status, ...facts };
      const next = { ...known, state: stateOf(known) };
      if (JSON.stringify(next) === JSON.stringify(status)) return;
      status = next;
      for (const listener of listeners) listener();
    },
  };
}
