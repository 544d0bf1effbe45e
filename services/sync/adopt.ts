import { CHILD_KINDS, KINDS, type Kind } from '@/domain/records';

import { readSetting } from '../database/settings';
import type { Scope } from '../database/store';
import { CURSOR } from './apply-response';
import { FIRST_DOWNLOAD_ENDED } from './first-download';
import { noteUnseenWork, RETURNED_PROJECTS, WITH_UNSEEN_WORK } from './project-deletions';
import { forgetRecords, idsOf } from './queue';
import { markAllUnconfirmed, resendUnconfirmed } from './start-over';

const SYNC_SETTINGS = [CURSOR, FIRST_DOWNLOAD_ENDED, WITH_UNSEEN_WORK, RETURNED_PROJECTS];

/** The ids of the records of which `other` holds the same version or a later one. */
const matchedBy = ({ db, userId }: Scope, other: string, kind: Kind) =>
  db
    .selectFrom(`${kind as 'tasks'} as own`)
    .innerJoin(`${kind as 'tasks'} as other`, 'other.id', 'own.id')
    .select('own.id')
    .where('own.userId', '=', userId)
    .where('other.userId', '=', other)
    .whereRef('other.updatedAt', '>=', 'own.updatedAt');

/** The projects in which the account has live work that the former one lacks. */
async function projectsAhead(transaction: Scope, fromUserId: string): Promise<string[]> {
  const ids = [];
  for (const kind of CHILD_KINDS) {
    const ahead = transaction.db
      .selectFrom(kind)
      .select('projectId as id')
      .distinct()
      .where('userId', '=', transaction.userId)
      .where('deletedAt', 'is', null)
      .where('id', 'not in', matchedBy(transaction, fromUserId, kind));
    ids.push(...idsOf(await ahead.execute()));
  }
  return ids;
}

/**
 * Moves a former account's records into this one and queues them, as after a restore: where both have a record,
 * the later version stays. Nothing of sync is left under `fromUserId`.
 */
export async function adoptRecords(transaction: Scope, fromUserId: string): Promise<void> {
  const { db, userId } = transaction;
  const former = { db, userId: fromUserId };
  await markAllUnconfirmed(former);
  await resendUnconfirmed(former);
  const gaining = [
    ...(await readSetting(former, WITH_UNSEEN_WORK)),
    ...(await projectsAhead(transaction, fromUserId)),
  ];

  for (const kind of KINDS) {
    await forgetRecords(former, kind, matchedBy(former, userId, kind));
    await forgetRecords(transaction, kind, db.selectFrom(kind).select('id').where('userId', '=', fromUserId));
    await db.updateTable(kind).set({ userId }).where('userId', '=', fromUserId).execute();
  }
  await db
    .updateTable('pendingChanges')
    .set({ userId, failure: null, serverCopy: null })
    .where('userId', '=', fromUserId)
    .execute();
  await noteUnseenWork(transaction, gaining);
  const keys = SYNC_SETTINGS.map(({ key }) => key);
  await db.deleteFrom('settings').where('userId', '=', fromUserId).where('key', 'in', keys).execute();
}
