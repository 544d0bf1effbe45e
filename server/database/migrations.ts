import { Migrator, type Migration } from 'kysely';

import { toFormat1 } from './migrations/format-1';
import { migrateAccounts } from './migrations/format-2-accounts';
import { migrateSync } from './migrations/format-2-sync';
import { migrateAccountsToFormat3 } from './migrations/format-3-accounts';
import { migrateSyncToFormat3 } from './migrations/format-3-sync';
import type { Database } from './tables';

/** Add a migration; never edit one that has been released. */
const migrations: Record<string, Migration> = {
  '0001-first-format': { up: toFormat1 },
  '0002-second-format': {
    async up(db) {
      await migrateAccounts(db);
      await migrateSync(db);
    },
  },
  '0003-third-format': {
    async up(db) {
      await migrateAccountsToFormat3(db);
      await migrateSyncToFormat3(db);
    },
  },
};

export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error && /executed migration .* is missing/.test(error.message)) {
    throw new Error('This database was written by a newer version of the server. Update the server.');
  }
  if (error) throw error;
}
