import type { Kysely } from 'kysely';

import type { Kind } from '@/domain/records';
import type { SupportCategory } from '@/domain/support';

export interface UserRow {
  id: string;
  email: string;
  passwordHash: string;
  createdAt: number;
  /** `Preferences`, as JSON. */
  preferences: string;
  lastStamp: number;
  purgedThrough: number | null;
  /** See sync/storage.ts. */
  liveBytes: number;
  deletedBytes: number;
}

export const NEW_USER_SYNC_COLUMNS = { lastStamp: 0, purgedThrough: null, liveBytes: 0, deletedBytes: 0 };

/** A record of any kind. They share a table so that one index pages through them all. */
export interface RecordRow {
  userId: string;
  id: string;
  kind: Kind;
  projectId: string | null;
  stamp: number;
  updatedAt: number;
  deletedAt: number | null;
  /** 1 when it was deleted along with its project, so that it comes back with it too. */
  deletedWithProject: 0 | 1;
  /** The record's other fields and the times of its facts, as JSON. */
  fields: string;
}

/** What is left of a tombstone after 30 days. */
export interface PurgedRow {
  userId: string;
  id: string;
  updatedAt: number;
  /** The project that it was deleted along with, if it was. */
  withProjectId: string | null;
}

export interface TicketRow {
  userId: string;
  id: string;
  number: number;
  category: SupportCategory;
  body: string;
  diagnostics: string | null;
  createdAt: number;
  mailedAt: number | null;
}

export interface Tables {
  users: UserRow;
  tokens: { hash: string; userId: string; createdAt: number };
  resetCodes: { userId: string; hash: string; expiresAt: number; tries: number; knownDeviceTries: number };
  knownDevices: { userId: string; hash: string };
  /** By address, whether or not it has an account. */
  attempts: { emailHash: string; kind: string; byKnownDevice: 0 | 1; count: number; endsAt: number };
  /** Accounts that the server lost, and whose history a device has brought into this one. */
  formerAccounts: { userId: string; hash: string };
  /** `erased` is 0 until the account's bytes have left the database's files. `wasLost` marks a former account. */
  deletedAccounts: { hash: string; erased: 0 | 1; wasLost: 0 | 1 };
  healthCheck: { filler: string };
  tickets: TicketRow;
  records: RecordRow;
  purgedIds: PurgedRow;
  /** See sync/checkpoints.ts. */
  checkpoints: { userId: string; id: string; number: number; stamp: number; createdAt: number };
  /** Projects whose children have yet to be deleted or brought back with them: see sync/cascade.ts. */
  cascades: { userId: string; projectId: string };
}

export type Database = Kysely<Tables>;
