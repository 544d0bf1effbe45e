import { sql } from 'kysely';

import { searchTextOf } from '@/domain/sessions/search';

import type { Scope } from '../database/store';

/**
 * What a search looks through, by session id. The table is read straight through, which is quicker than finding
 * each row, and crosses as one JSON text.
 */
export async function readSearchTexts({ db, userId }: Scope, projectId: string) {
  const { rows } = await sql<{ packed: string }>`
    select json_group_array(json_array(id, notes, placeName)) as packed from sessions not indexed
    where projectId = ${projectId} and userId = ${userId} and (notes <> '' or placeName is not null)`.execute(
    db,
  );
  const texts: [id: string, notes: string, placeName: string | null][] = JSON.parse(rows[0]!.packed);
  return new Map(texts.map(([id, notes, placeName]) => [id, searchTextOf(notes, placeName)]));
}
