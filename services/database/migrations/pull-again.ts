import type { Database } from '../tables';
import { runStatements } from './statements';

/** An older app dropped the fields that it did not know, so sync starts over and fetches them. */
export const pullAgain = (db: Database) =>
  runStatements(db, [
    ...['projects', 'tasks', 'sessions'].map(
      (kind) =>
        `replace into unconfirmedRecords (userId, kind, id, fromOlderApp) select userId, '${kind}', id, 1 from ${kind}`,
    ),
    `delete from settings where key = 'syncCursor'`,
  ]);
