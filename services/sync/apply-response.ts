import { CHILD_KINDS, type Project } from '@/domain/records';
import type { Cursor, SyncResponse } from '@/domain/wire/sync';

import { applyServerProfile, PROFILE } from '../account/profile';
import { defineSetting, readSetting, writeSetting } from '../database/settings';
import type { Scope, Topic } from '../database/store';
import { FIRST_DOWNLOAD_ENDED } from './first-download';
import { RETURNED_PROJECTS } from './project-deletions';
import { idsOf, queueOf, updateQueue } from './queue';
import { markAllUnconfirmed, resendUnconfirmed } from './start-over';
import { takeRecords } from './take-records';

export const CURSOR = defineSetting<Cursor>('syncCursor', { lastPulledAt: null, purgedThrough: null });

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

async function moveCursor(
  transaction: Scope,
  { lastPulledAt, purgedThrough, checkpoint }: Cursor,
): Promise<void> {
  const cursor = { lastPulledAt, purgedThrough, checkpoint };
  const stored = await readSetting(transaction, CURSOR);
  if (JSON.stringify(stored) !== JSON.stringify(cursor)) await writeSetting(transaction, CURSOR, cursor);
}

/** Stores one answer, with the cursor that covers it. Returns what the screens must read again. */
export async function applySyncResponse(transaction: Scope, response: SyncResponse): Promise<Topic[]> {
  if (response.startOver) await markAllUnconfirmed(transaction);
  const taken = [];
  // Children first: only a deletion that was here before them can have missed them.
  for (const kind of [...CHILD_KINDS, 'projects'] as const) {
    taken.push(await takeRecords(transaction, kind, response.changes[kind]));
  }
  const requeued = await requeueChildren(transaction, response.changes.projects);
  if (!response.hasMore) await resendUnconfirmed(transaction);
  await moveCursor(transaction, response);

  const topics: Topic[] = requeued || taken.some(({ changed }) => changed) ? ['records'] : [];
  if (taken.some(({ returned }) => returned)) topics.push(RETURNED_PROJECTS);
  if (!response.hasMore && !(await readSetting(transaction, FIRST_DOWNLOAD_ENDED))) {
    await writeSetting(transaction, FIRST_DOWNLOAD_ENDED, true);
    topics.push(FIRST_DOWNLOAD_ENDED);
  }
  if (await applyServerProfile(transaction, response.user)) topics.push(PROFILE);
  return topics;
}
