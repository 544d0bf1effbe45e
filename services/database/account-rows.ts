import { sql } from 'kysely';

import type { Scope } from './store';
import type { Database } from './tables';

/** Asked of SQLite, so that a table added later cannot be missed. */
async function accountTables(db: Database, schema: 'main' | 'temp'): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select tables.name from ${sql.table(`${schema}.sqlite_master`)} as tables, pragma_table_info(tables.name) as columns
    where tables.type = 'table' and columns.name = 'userId'`.execute(db);
  return rows.map(({ name }) => name);
}

/** Every account of which the device holds anything. */
export async function readUserIds(db: Database): Promise<string[]> {
  const ofEach = (await accountTables(db, 'main')).map(
    (table) => sql`select distinct userId from ${sql.table(table)}`,
  );
  const { rows } = await sql<{ userId: string }>`${sql.join(ofEach, sql` union `)}`.execute(db);
  // The device's own settings have an empty id.
  return rows.map(({ userId }) => userId).filter(Boolean);
}

export async function deleteAccountRows({ db, userId }: Scope): Promise<void> {
  // The temporary tables go last, as deleting from the others adds to them.
  for (const table of [...(await accountTables(db, 'main')), ...(await accountTables(db, 'temp'))]) {
    await sql`delete from ${sql.table(table)} where userId = ${userId}`.execute(db);
  }
}

/** Where both accounts have a row of the same key, `to` keeps its own. */
export async function moveAccountRows(fromUserId: string, to: Scope): Promise<void> {
  for (const table of await accountTables(to.db, 'main')) {
    await sql`update or ignore ${sql.table(table)} set userId = ${to.userId} where userId = ${fromUserId}`.execute(
      to.db,
    );
  }
  await deleteAccountRows({ db: to.db, userId: fromUserId });
}
