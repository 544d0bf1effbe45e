import { sql } from 'kysely';

import type { Database } from '../tables';

export async function runStatements(db: Database, statements: string[]): Promise<void> {
  for (const statement of statements) await sql.raw(statement).execute(db);
}
