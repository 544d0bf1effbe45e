import type { Kysely } from 'kysely';

import type { FormKey } from '@/domain/forms/unsaved';
import type { Draft, Project, Session, Task } from '@/domain/records';

import type { ImportTables } from './import-tables';
import type { SyncTables } from './sync-tables';

interface Owned {
  userId: string;
}

interface Synced extends Owned {
  /** JSON: see domain/versions.ts. */
  factTimes: string;
}

export interface Tables extends SyncTables, ImportTables {
  projects: Project & Synced;
  drafts: Draft & Synced;
  tasks: Omit<Task, 'done'> & Synced & { done: 0 | 1 };
  /** `utcOffset` is that of the session's zone at its start, kept so that reading looks nothing up. */
  sessions: Omit<Session, 'countJumped'> & Synced & { countJumped: 0 | 1; utcOffset: number | null };
  /** `typed` and `session` are JSON: see domain/forms/unsaved.ts. */
  unsavedForms: Owned & FormKey & { typed: string; session: string | null };
  settings: Owned & { key: string; value: string };
  /** Temporary, and filled by triggers: see session-log.ts. */
  touchedSessions: Owned & { serial: number; id: string };
}

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;
