import { LARGEST_WORD_COUNT } from '@/domain/records';

import type { Database } from '../tables';

export async function migrateSync(db: Database): Promise<void> {
  await keepStoredChanges(db);
}

/** A closing count with no start would begin to follow, and its change could move. Devices do the same. */
async function keepStoredChanges(db: Database): Promise<void> {
  const rows = await db
    .selectFrom('records')
    .select(['userId', 'id', 'fields'])
    .where('fields', 'like', '%"wordsStart":null%')
    .where('fields', 'not like', '%"wordsEnd":null%')
    .execute();
  for (const { userId, id, fields } of rows) {
    const session = JSON.parse(fields);
    const wordsStart = session.wordsEnd - session.wordsAdded;
    const counts = wordsStart >= 0 && wordsStart <= LARGEST_WORD_COUNT ? { wordsStart } : { wordsEnd: null };
    await db
      .updateTable('records')
      .set({ fields: JSON.stringify({ ...session, ...counts }) })
      .where('userId', '=', userId)
      .where('id', '=', id)
      .execute();
  }
}
