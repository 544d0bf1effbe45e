import { mergePreferences } from '@/domain/account/preferences';
import type { Cursor, ReceivedSync, SyncResponse } from '@/domain/wire/sync';

import { preferencesOf, profileOf } from '../accounts/users';
import type { Context } from '../context';
import { hasCheckpoint, newestCheckpoint } from './checkpoints';
import { pull } from './pull';
import { applyPush } from './push';
import { withRecordStore } from './record-store';

/** Whether a tombstone was purged that the device has neither pulled nor already made up for. */
function missedPurge({ lastPulledAt, purgedThrough }: Cursor, newestPurged: number | null): boolean {
  return lastPulledAt !== null && (newestPurged ?? 0) > Math.max(lastPulledAt, purgedThrough ?? 0);
}

export function sync(
  context: Context,
  userId: string,
  request: ReceivedSync,
): Promise<Omit<SyncResponse, 'format'>> {
  return withRecordStore(context, userId, async (store) => {
    const { user } = store;
    // Such a device's changes may build on records that are no longer here, so they wait until it has compared.
    const restored = request.checkpoint !== undefined && !(await hasCheckpoint(store, request.checkpoint));
    const lostIds = restored ? [] : await applyPush(store, request);

    const stored = preferencesOf(user);
    user.preferences = JSON.stringify(mergePreferences(stored, request.user ?? stored));

    const startOver = restored || missedPurge(request, user.purgedThrough);
    const page = await pull(store, startOver ? null : request.lastPulledAt, lostIds);
    return {
      ...page,
      purgedThrough: user.purgedThrough,
      checkpoint: await newestCheckpoint(store),
      startOver,
      user: profileOf(user),
    };
  });
}
