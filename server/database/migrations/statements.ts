import { sql } from 'kysely';

import type { Database } from '../tables';

export const OWNER = '"userId" text not null references users (id) on delete cascade';

/** Takes SQL that SQLite and PostgreSQL both accept. */
export async function runStatements(db: Database, statements: string[]): Promise<void> {
  for (const statement of statements) await sql.raw(statement).execute(db);
}
