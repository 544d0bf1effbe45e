import { parsePreferences } from '@/domain/account/preferences';
import { idsOf } from '@/domain/records';
import { wentWithProject } from '@/domain/versions';
import {
  groupChanges,
  OUTDATED_SERVER,
  SYNC_FORMAT,
  type Change,
  type SyncRequest,
} from '@/domain/wire/sync';

import { readProfile } from '../account/profile';
import { whileSignedIn } from '../account/sign-in';
import type { Backend } from '../backend/backend';
import { failureOf } from '../backend/failure';
import { amendSetting, readSetting } from '../database/settings';
import type { Store } from '../database/store';
import { finishUndo } from '../import/finish-undo';
import { applySyncResponse, CURSOR } from './apply-response';
import { WITH_UNSEEN_WORK } from './project-deletions';
import { hasWaitingChanges, markAccepted, markRefused, nextPage } from './queue';
import { isStartingOver } from './start-over';

/** Undefined when nothing is left to push or pull. */
async function readOutgoing(transaction: Store, pulledAll: boolean) {
  // Most syncs have nothing to send, and one query tells that.
  const waiting = await hasWaitingChanges(transaction);
  if (pulledAll && !waiting) return undefined;
  const { format, ...cursor } = await readSetting(transaction, CURSOR);
  // Nothing goes to a server that has yet to answer with this format.
  if (format !== SYNC_FORMAT)
    return { sent: [], request: { ...cursor, changes: groupChanges([]) } as SyncRequest };
  // Nor does a change go before what the server has lost can go too.
  const mayPush = waiting && !(await isStartingOver(transaction));
  const sent = mayPush ? await nextPage(transaction, pulledAll) : [];
  if (pulledAll && sent.length === 0) return undefined;

  const changes = groupChanges(sent);
  const withUnseenWork = changes.projects.length > 0 ? await readSetting(transaction, WITH_UNSEEN_WORK) : [];
  const request: SyncRequest = {
    ...cursor,
    changes,
    deletedWithProject: idsOf(
      [...changes.drafts, ...changes.tasks, ...changes.sessions].filter(wentWithProject),
    ),
    deletedWithUnseenWork: idsOf(changes.projects).filter((id) => withUnseenWork.includes(id)),
    user: parsePreferences(await readProfile(transaction)),
  };
  return { sent, request };
}

/** Called when an answer shows that the device is more than one call away from agreeing with the server. */
export type OnBehind = () => void;

async function exchangePages(
  store: Store,
  backend: Backend,
  token: string,
  onBehind?: OnBehind,
): Promise<void> {
  for (let pulledAll = false; ;) {
    const outgoing = await whileSignedIn(store, token, (transaction) => readOutgoing(transaction, pulledAll));
    if (!outgoing && pulledAll && (await finishUndo(store))) continue;
    if (!outgoing) return;
    const { sent, request } = outgoing;

    const response = await backend
      .sync(token, request)
      .catch((error) => setRefusedAside(store, token, sent, error));
    // The preferences go with the second call if the first only asked for the format.
    pulledAll = response?.hasMore === false && request.user !== undefined;
    if (!response) continue;
    if (!response.format) {
      await whileSignedIn(store, token, (transaction) =>
        amendSetting(transaction, CURSOR, (cursor) => ({ ...cursor, format: undefined })),
      );
      throw new Error(OUTDATED_SERVER);
    }
    if (response.startOver || response.hasMore) onBehind?.();

    const topics = await whileSignedIn(store, token, async (transaction) => {
      // A restored server takes no push, and to send one twice does no harm.
      if (!response.startOver) await markAccepted(transaction, sent);
      return applySyncResponse(transaction, response);
    });
    if (topics?.length) await store.invalidate(...topics);
  }
}

/** Rethrows any failure that blames none of the rows sent, as sending the rest at once would only repeat it. */
async function setRefusedAside(
  store: Store,
  token: string,
  sent: Change[],
  error: unknown,
): Promise<undefined> {
  const failure = failureOf(error);
  const refusals = failure?.kind === 'refused' ? failure.rows : [];
  if (!refusals.some(({ id }) => sent.some(({ record }) => record.id === id))) throw error;
  await whileSignedIn(store, token, (transaction) => markRefused(transaction, sent, refusals));
  await store.invalidate('records');
}

/** By token: an earlier sign-in's sync need not be waited for, because its answers are dropped. */
const lastSyncs = new Map<string, Promise<unknown>>();

/** Pushes and pulls until nothing is left, after any sync that is already under way. */
export function syncRecords(
  store: Store,
  backend: Backend,
  token: string,
  onBehind?: OnBehind,
): Promise<void> {
  const sync = Promise.resolve(lastSyncs.get(token)).then(() =>
    exchangePages(store, backend, token, onBehind),
  );
  lastSyncs.set(
    token,
    sync.catch(() => {}),
  );
  return sync;
}
