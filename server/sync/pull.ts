import { sql } from 'kysely';

import { idsOf } from '@/domain/records';
import { bytesOfText, firstPage, PAGE_ROWS } from '@/domain/wire/pages';
import { groupChanges } from '@/domain/wire/sync';

import { continueCascades } from './cascade';
import { changeOfRow } from './record-rows';
import type { RecordStore } from './record-store';

/** The server's copies of the rows that lost. Any beyond a page are stamped anew, to come in later pages. */
async function winnersOf(store: RecordStore, lostIds: string[]) {
  const winners = await store.find(lostIds);
  const page = firstPage(winners, ({ fields }) => bytesOfText(fields));
  await store.write(winners.slice(page.length));
  return page;
}

export async function pull(store: RecordStore, cursor: number | null, lostIds: string[]) {
  const cascadesDone = await continueCascades(store);
  const winners = await winnersOf(store, lostIds);

  // Measured before they are read, as 500 of the longest notes make sixty pages.
  const later = store.records.where('stamp', '>', cursor ?? 0).orderBy('stamp');
  const waiting = await later
    .select(sql<number>`octet_length(fields)`.as('bytes'))
    .limit(PAGE_ROWS + 1)
    .execute();
  const { length } = firstPage(waiting, ({ bytes }) => bytes);
  const page = length > 0 ? await later.selectAll().limit(length).execute() : [];

  const paged = new Set(idsOf(page));
  return {
    changes: groupChanges([...page, ...winners.filter(({ id }) => !paged.has(id))].map(changeOfRow)),
    lastPulledAt: page.at(-1)?.stamp ?? cursor,
    hasMore: waiting.length > length || !cascadesDone,
  };
}
