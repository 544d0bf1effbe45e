import { mergePreferences } from '@/domain/account/preferences';
import { firstPage, PAGE_ROWS } from '@/domain/wire/pages';
import { groupChanges, type Cursor, type ReceivedSync } from '@/domain/wire/sync';

import { preferencesOf, profileOf, withUserLocked } from '../accounts/users';
import type { Context } from '../context';
import { Rejection } from '../http/errors';
import { applyPush } from './push';
import { changeOfRow } from './record-rows';
import { openRecordStore, type RecordStore } from './record-store';

/** Whether a tombstone was purged that the device has neither pulled nor already made up for. */
function missedPurge({ lastPulledAt, purgedThrough }: Cursor, newestPurged: number | null): boolean {
  return lastPulledAt !== null && (newestPurged ?? 0) > Math.max(lastPulledAt, purgedThrough ?? 0);
}

async function pull(store: RecordStore, cursor: number | null, lostIds: string[]) {
  const waiting = await store.after(cursor ?? 0, PAGE_ROWS + 1);
  const page = firstPage(waiting, ({ fields }) => fields);
  const paged = new Set(page.map(({ id }) => id));
  const winners = await store.find(lostIds.filter((id) => !paged.has(id)));
  return {
    changes: groupChanges([...page, ...winners].map(changeOfRow)),
    lastPulledAt: page.at(-1)?.stamp ?? cursor,
    hasMore: waiting.length > page.length,
  };
}

export function sync({ db, now }: Context, userId: string, request: ReceivedSync) {
  return withUserLocked(db, userId, async (transaction, user) => {
    const store = openRecordStore(transaction, user, now());
    const { lostIds, refused } = await applyPush(store, request.changes);
    if (refused.length > 0)
      throw new Rejection(422, 'Some changes were refused, so none was saved.', { refused });

    const stored = preferencesOf(user);
    const preferences = JSON.stringify(mergePreferences(stored, request.user ?? stored));
    const lastStamp = store.lastStamp();
    if (lastStamp !== user.lastStamp || preferences !== user.preferences) {
      await transaction
        .updateTable('users')
        .set({ lastStamp, preferences })
        .where('id', '=', userId)
        .execute();
    }

    const startOver = missedPurge(request, user.purgedThrough);
    return {
      ...(await pull(store, startOver ? null : request.lastPulledAt, lostIds)),
      purgedThrough: user.purgedThrough,
      startOver,
      user: profileOf({ ...user, preferences }),
    };
  });
}
