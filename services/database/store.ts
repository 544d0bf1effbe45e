import type { Database } from './tables';

/** A part of the database. */
export interface Scope {
  db: Database;
  userId: string;
}

/** `timer` is for the settings that never leave the device, so that changing them starts no sync. */
export type Topic = 'records' | 'settings' | 'timer';

/** One account's part of the device database, with what writing to it needs. */
export interface Store extends Scope {
  now(): number;
  newId(): string;
  /** Tells the screens what has changed. Resolves once they have read it again. */
  invalidate(...topics: Topic[]): Promise<void>;
}

/** Runs `work` with a store whose queries share one transaction. */
export function inTransaction<S extends Scope, T>(scope: S, work: (scope: S) => Promise<T>): Promise<T> {
  return scope.db.transaction().execute((db) => work({ ...scope, db }));
}
