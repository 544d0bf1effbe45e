/** Parents first. The other tables go with `users`, and sync does not read them. */
const TABLES = ['users', 'tokens', 'records', 'purgedIds', 'checkpoints', 'cascades'];

/** Copies one account's rows, on either engine. Returns the function that puts the copy back. */
export async function backUp({ db }, userId: string) {
  const rowsOf = (table) =>
    db
      .selectFrom(table)
      .selectAll()
      .where(table === 'users' ? 'id' : 'userId', '=', userId);
  const copy = await Promise.all(TABLES.map(async (table) => [table, await rowsOf(table).execute()]));
  return () =>
    db.transaction().execute(async (transaction) => {
      await transaction.deleteFrom('users').where('id', '=', userId).execute();
      for (const [table, rows] of copy)
        if (rows.length > 0) await transaction.insertInto(table).values(rows).execute();
    });
}
