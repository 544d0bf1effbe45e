import type { Kind } from '@/domain/records';

interface RecordKey {
  userId: string;
  kind: Kind;
  id: string;
}

export interface SyncTables {
  /** The records that the server has yet to accept. `serverCopy` is its last known version, as JSON. */
  pendingChanges: RecordKey & { failure: string | null; serverCopy: string | null };
  /** Empty except while sync is starting over: see sync/start-over.ts. */
  unconfirmedRecords: RecordKey;
}
