import { Kysely, type Dialect } from 'kysely';

import { migrate } from './migrations';
import type { Database, Tables } from './tables';

export async function openDatabase(dialect: Dialect): Promise<Database> {
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
