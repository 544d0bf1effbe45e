import type { Kind } from '@/domain/records';

export interface UserSyncColumns {
  lastStamp: number;
  purgedThrough: number | null;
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
  /** 1 when the server deleted it along with its project, so that it comes back with it too. */
  deletedWithProject: 0 | 1;
  /** The record's other fields, as JSON. */
  fields: string;
}

export interface SyncTables {
  records: RecordRow;
  purgedIds: { userId: string; id: string };
}

export const NEW_USER_SYNC_COLUMNS: UserSyncColumns = { lastStamp: 0, purgedThrough: null };
