import type { Kind } from '@/domain/records';

export interface UserSyncColumns {
  lastStamp: number;
  purgedThrough: number | null;
  /** See sync/storage.ts. */
  liveBytes: number;
  deletedBytes: number;
}

/** A project, task or session. They share a table so that one index pages through all three. */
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
  /** The record's other fields, as JSON. */
  fields: string;
}

export interface SyncTables {
  records: RecordRow;
  purgedIds: { userId: string; id: string; updatedAt: number };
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
