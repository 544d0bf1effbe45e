import type { Generated } from 'kysely';

import type { Kind } from '@/domain/records';

interface RecordKey {
  userId: string;
  kind: Kind;
  id: string;
}

export interface SyncTables {
  /** The records that the server has yet to accept. */
  pendingChanges: RecordKey & {
    failure: string | null;
    /** The server's last known version, as JSON. */
    serverCopy: string | null;
    /** 1 if it is no change of the writer's, but a version that the server once had and now lacks. */
    resent: Generated<0 | 1>;
  };
  /** Empty except while sync is starting over: see sync/start-over.ts. */
  unconfirmedRecords: RecordKey;
}
