import { sql } from 'kysely';

import { toFormat1 } from './migrations/format-1';
import { migrateUnsavedForms } from './migrations/format-2-unsaved';
import { migrateSessions } from './migrations/format-2-sessions';
import { migrateSync } from './migrations/format-2-sync';
import { migrateCounts } from './migrations/format-3-counts';
import { migrateImports } from './migrations/format-3-imports';
import { migrateSyncToFormat3 } from './migrations/format-3-sync';
import { indexTasksByDueDate } from './migrations/format-3-tasks';
import { renameUnsavedForms } from './migrations/format-3-unsaved';
import { pullAgain } from './migrations/pull-again';
import type { Database } from './tables';

/** Entry N holds the steps that turn format N − 1 into format N. Released ones never change; add to the end. */
const MIGRATIONS: ((transaction: Database) => Promise<void>)[][] = [
  [toFormat1],
  [migrateSessions, migrateUnsavedForms, migrateSync, pullAgain],
  [renameUnsavedForms, migrateCounts, migrateImports, migrateSyncToFormat3, indexTasksByDueDate],
];

export async function migrate(db: Database): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`select * from pragma_user_version`.execute(db);
  const format = rows[0]?.user_version ?? 0;
  if (format > MIGRATIONS.length) {
    throw new Error('Your data was saved by a newer version of this app. Update the app to open it.');
  }
  if (format === MIGRATIONS.length) return;
  await db.transaction().execute(async (transaction) => {
    for (const step of MIGRATIONS.slice(format).flat()) await step(transaction);
    await sql.raw(`pragma user_version = ${MIGRATIONS.length}`).execute(transaction);
  });
}
