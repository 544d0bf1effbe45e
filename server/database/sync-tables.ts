import type { Kind } from '@/domain/records';

export interface UserSyncColumns {
  lastStamp: number;
  purgedThrough: number | null;
  /** See sync/storage.ts. */
  liveBytes: number;
  deletedBytes: number;
}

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

export interface SyncTables {
  records: RecordRow;
  purgedIds: PurgedRow;
  /** See sync/checkpoints.ts. */
  checkpoints: { userId: string; id: string; number: number; stamp: number; createdAt: number };
  /** Projects whose children have yet to be deleted or brought back with them: see sync/cascade.ts. */
  cascades: { userId: string; projectId: string };
}

export const NEW_USER_SYNC_COLUMNS: UserSyncColumns = {
  lastStamp: 0,
  purgedThrough: null,
  liveBytes: 0,
  deletedBytes: 0,
};
