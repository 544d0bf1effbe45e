import { CHILD_KINDS, KINDS, type Kind, type Project, type Records } from '@/domain/records';
import type { Cursor, SyncResponse } from '@/domain/wire/sync';

import { applyServerProfile, PROFILE } from '../account/profile';
import { putRecords } from '../database/rows';
import { defineSetting, readSetting, writeSetting } from '../database/settings';
import type { Scope, Topic } from '../database/store';
import { FIRST_DOWNLOAD_ENDED } from './first-download';
import { compareWithStored, idsOf, queueOf, updateQueue } from './queue';
import { confirmRecords, markAllUnconfirmed, dropUnconfirmed } from './start-over';

export const CURSOR = defineSetting<Cursor>('syncCursor', { lastPulledAt: null, purgedThrough: null });

/** Takes the server's rows without comparing times; one with an unsent change keeps it. True if any changed. */
async function takeRecords<K extends Kind>(transaction: Scope, kind: K, records: Records[K][]) {
  if (records.length === 0) return false;
  const ids = idsOf(records);
  await confirmRecords(transaction, kind, ids);
  const queued = queueOf(transaction)
    .select('id')
    .where('kind', '=', kind as Kind)
    .where('id', 'in', ids);
  const unsent = new Set(idsOf(await queued.execute()));
  for (const record of records.filter(({ id }) => unsent.has(id))) {
    await updateQueue(transaction, kind)
      .set({ serverCopy: JSON.stringify(record) })
      .where('id', '=', record.id)
      .execute();
  }
  const { different } = await compareWithStored(
    transaction,
    kind,
    records.filter(({ id }) => !unsent.has(id)),
  );
  await putRecords(transaction, kind, different);
  return different.length > 0;
}

/** Tasks and sessions that were refused for want of their project get another try once it is live. */
async function requeueChildren(transaction: Scope, projects: Project[]): Promise<boolean> {
  const live = idsOf(projects.filter(({ deletedAt }) => deletedAt === null));
  if (live.length === 0) return false;
  let requeued = 0;
  for (const kind of CHILD_KINDS) {
    const child = transaction.db.selectFrom(kind).select('id').where('userId', '=', transaction.userId);
    const failed = queueOf(transaction)
      .select('id')
      .where('kind', '=', kind)
      .where('failure', 'is not', null);
    const rows = await updateQueue(transaction, kind)
      .set({ failure: null })
      .where('id', 'in', child.where('id', 'in', failed).where('projectId', 'in', live))
      .returning('id')
      .execute();
    requeued += rows.length;
  }
  return requeued > 0;
}

async function moveCursor(transaction: Scope, { lastPulledAt, purgedThrough }: Cursor): Promise<void> {
  const stored = await readSetting(transaction, CURSOR);
  if (stored.lastPulledAt === lastPulledAt && stored.purgedThrough === purgedThrough) return;
  await writeSetting(transaction, CURSOR, { lastPulledAt, purgedThrough });
}

/** Stores one answer, with the cursor that covers it. Returns what the screens must read again. */
export async function applySyncResponse(transaction: Scope, response: SyncResponse): Promise<Topic[]> {
  if (response.startOver) await markAllUnconfirmed(transaction);
  const changed: boolean[] = [];
  for (const kind of KINDS) changed.push(await takeRecords(transaction, kind, response.changes[kind]));
  changed.push(await requeueChildren(transaction, response.changes.projects));
  if (!response.hasMore) changed.push(await dropUnconfirmed(transaction));
  await moveCursor(transaction, response);

  const topics: Topic[] = changed.includes(true) ? ['records'] : [];
  if (!response.hasMore && !(await readSetting(transaction, FIRST_DOWNLOAD_ENDED))) {
    await writeSetting(transaction, FIRST_DOWNLOAD_ENDED, true);
    topics.push(FIRST_DOWNLOAD_ENDED);
  }
  if (await applyServerProfile(transaction, response.user)) topics.push(PROFILE);
  return topics;
}
