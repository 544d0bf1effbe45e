import { idsOf, KINDS, type Kind } from '@/domain/records';
import { PAGE_ROWS } from '@/domain/wire/pages';

import { findVersions, putRecords } from '../database/rows';
import { readSetting } from '../database/settings';
import type { Scope } from '../database/store';
import { CURSOR } from './apply-response';
import { FIRST_DOWNLOAD_ENDED } from './first-download';
import { noteUnseenWork, projectGaining, RETURNED_PROJECTS, WITH_UNSEEN_WORK } from './project-deletions';
import { forgetRecords } from './queue';
import { markAllUnconfirmed, resendUnconfirmed } from './start-over';
import { mergeOwn } from './take-records';

const SYNC_SETTINGS = [CURSOR, FIRST_DOWNLOAD_ENDED, WITH_UNSEEN_WORK, RETURNED_PROJECTS];

/**
 * Leaves each record that both accounts have under one of them: under the former, merged, if that adds to it.
 * Returns the projects in which the account has work that the former one lacks.
 */
async function mergeShared(transaction: Scope, former: Scope, kind: Kind): Promise<string[]> {
  const { db, userId } = transaction;
  const ids = idsOf(await db.selectFrom(kind).select('id').where('userId', '=', userId).execute());
  const gaining = [];
  while (ids.length > 0) {
    const page = ids.splice(0, PAGE_ROWS);
    const formerVersions = await findVersions(former, kind, page);
    const merged = [];
    for (const held of (await findVersions(transaction, kind, page)).values()) {
      const own = formerVersions.get(held.id);
      gaining.push(...projectGaining(kind, held, own));
      merged.push((own && mergeOwn(kind, held, own)) ?? []);
    }
    const added = idsOf(merged.flat());
    await forgetRecords(
      former,
      kind,
      page.filter((id) => !added.includes(id)),
    );
    await forgetRecords(transaction, kind, added);
    await putRecords(former, kind, merged.flat());
  }
  return gaining;
}

/** Moves a former account's records into this one and queues them, as after a restore. Nothing of sync is left. */
export async function adoptRecords(transaction: Scope, fromUserId: string): Promise<void> {
  const { db, userId } = transaction;
  const former = { db, userId: fromUserId };
  await markAllUnconfirmed(former);
  await resendUnconfirmed(former);
  let gaining = await readSetting(former, WITH_UNSEEN_WORK);
  for (const kind of KINDS) {
    gaining = gaining.concat(await mergeShared(transaction, former, kind));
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
