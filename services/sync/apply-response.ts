import { CHILD_KINDS, idsOf } from '@/domain/records';
import type { Cursor, SyncResponse } from '@/domain/wire/sync';

import { applyServerProfile, PROFILE } from '../account/profile';
import { defineSetting, readSetting, writeSetting } from '../database/settings';
import type { Scope, Topic } from '../database/store';
import { noteArrivals } from '../import/finish-undo';
import { FIRST_DOWNLOAD_ENDED } from './first-download';
import { RETURNED_PROJECTS } from './project-deletions';
import { requeueChildren } from './queue';
import { markAllUnconfirmed, resendUnconfirmed } from './start-over';
import { takeRecords } from './take-records';

/** `format` is the one that the server last answered with. */
export const CURSOR = defineSetting<Cursor & { format?: number }>('syncCursor', {
  lastPulledAt: null,
  purgedThrough: null,
});

async function moveCursor(
  transaction: Scope,
  { lastPulledAt, purgedThrough, checkpoint, format }: SyncResponse,
) {
  const cursor = { lastPulledAt, purgedThrough, checkpoint, format };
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
  await noteArrivals(
    transaction,
    taken.flatMap(({ stored }) => stored),
  );
  // What was refused for want of its project may now be taken.
  const live = response.changes.projects.filter(({ deletedAt }) => deletedAt === null);
  const requeued = await requeueChildren(transaction, idsOf(live));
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
