import type { Setting } from './settings';
import type { Database } from './tables';

/** A part of the database. */
export interface Scope {
  db: Database;
  userId: string;
}

/** What can be read again by itself: the projects, tasks and sessions, the unsaved forms, or one setting. */
export type Topic = 'records' | 'unsaved' | Setting<unknown>;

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
