import { Kysely } from 'kysely';

import { singleConnectionDialect, type RunSql } from './dialect';
import { migrate } from './migrations';
import { trackTouchedSessions } from './session-log';
import type { Database, Tables } from './tables';

export async function connectDatabase(runSql: RunSql): Promise<Database> {
  const db = new Kysely<Tables>({ dialect: singleConnectionDialect(runSql) });
  await migrate(db);
  await trackTouchedSessions(db);
  return db;
}
