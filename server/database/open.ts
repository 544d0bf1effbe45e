import { Kysely, Migrator, type Dialect } from 'kysely';

import { toFormat1 } from './migrations/format-1';
import { toFormat2 } from './migrations/format-2';
import { toFormat3 } from './migrations/format-3';
import type { Database, Tables } from './tables';

/** Add a migration; never edit one that has been released. */
const MIGRATIONS = {
  '0001-first-format': { up: toFormat1 },
  '0002-second-format': { up: toFormat2 },
  '0003-third-format': { up: toFormat3 },
};

export async function openDatabase(dialect: Dialect): Promise<Database> {
  const db = new Kysely<Tables>({ dialect });
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return db;
  await db.destroy();
  if (error instanceof Error && /executed migration .* is missing/.test(error.message)) {
    throw new Error('This database was written by a newer version of the server. Update the server.');
  }
  throw error;
}
