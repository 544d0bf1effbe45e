import { KINDS } from '@/domain/records';
import { TOMBSTONE_MS } from '@/domain/versions';

import type { Store } from '../database/store';
import { queueOf } from './queue';

/** An unsent tombstone stays however old it is, or the record would live on everywhere else. */
export async function purgeOldTombstones(store: Store): Promise<void> {
  for (const kind of KINDS) {
    await store.db
      .deleteFrom(kind)
      .where('userId', '=', store.userId)
      .where('deletedAt', '<', store.now() - TOMBSTONE_MS)
      .where('id', 'not in', queueOf(store).select('id').where('kind', '=', kind))
      .execute();
  }
}
