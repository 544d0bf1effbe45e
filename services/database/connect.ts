import { Kysely, sql } from 'kysely';

import { singleConnectionDialect, type RunSql } from './dialect';
import { migrate } from './migrations';
import { trackTouchedSessions } from './session-log';
import type { Database, Tables } from './tables';

export async function connectDatabase(runSql: RunSql): Promise<Database> {
  const db = new Kysely<Tables>({ dialect: singleConnectionDialect(runSql) });
  // Overwrites what is deleted, in place of only marking it free.
  await sql`pragma secure_delete = on`.execute(db);
  await migrate(db);
  await trackTouchedSessions(db);
  return db;
}
