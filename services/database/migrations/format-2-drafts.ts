import { sql } from 'kysely';

import type { Database } from '../tables';

const NEW_FIELDS = { timing: 'clock', countedAt: null, wordsCut: null, wordsRevised: null };

export async function migrateDrafts(db: Database): Promise<void> {
  const rows = await db.selectFrom('settings').selectAll().where('key', '=', 'drafts').execute();
  for (const { userId, value } of rows) {
    const drafts = (JSON.parse(value) as { session: object }[]).map((draft) => ({
      ...draft,
      session: { ...NEW_FIELDS, ...draft.session },
    }));
    await sql`update settings set value = ${JSON.stringify(drafts)} where userId = ${userId} and key = 'drafts'`.execute(
      db,
    );
  }
}
