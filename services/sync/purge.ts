import { sql } from 'kysely';

import { FIRST_REAL_VERSION, importedVersion } from '@/domain/imported-versions';
import { KINDS } from '@/domain/records';
import { TOMBSTONE_MS } from '@/domain/versions';

import { inTransaction, type Store } from '../database/store';
import { queuedIds } from './queue';

/**
 * Keeps only the id and version of each old tombstone, by which an import knows what was deleted. An unsent one
 * stays however old it is, or the record would live on everywhere else.
 */
export function purgeOldTombstones(store: Store): Promise<void> {
  const cutoff = store.now() - TOMBSTONE_MS;
  return inTransaction(store, async (transaction) => {
    for (const kind of KINDS) {
      const queued = queuedIds(transaction, kind);
      // An Undo is dated like its import, in seconds.
      const old = sql`${sql.table(kind)} where userId = ${store.userId} and deletedAt < ${cutoff}
        and deletedAt not between ${importedVersion(cutoff)} and ${FIRST_REAL_VERSION} and id not in ${queued}`;
      await sql`replace into purgedIds select userId, id, max(updatedAt, deletedAt) from ${old}`.execute(
        transaction.db,
      );
      await sql`delete from ${old}`.execute(transaction.db);
    }
  });
}
