import { parsePreferences } from '@/domain/account/preferences';
import { groupChanges, type Change } from '@/domain/wire/sync';

import { readProfile } from '../account/profile';
import { whileSignedIn } from '../account/sign-in';
import type { Backend } from '../backend/backend';
import { failureOf } from '../backend/failure';
import { readSetting } from '../database/settings';
import type { Store } from '../database/store';
import { applySyncResponse, CURSOR } from './apply-response';
import { markAccepted, markRefused, nextPage } from './queue';

async function readOutgoing(transaction: Store) {
  const sent = await nextPage(transaction);
  const user = parsePreferences(await readProfile(transaction));
  return {
    sent,
    request: { ...(await readSetting(transaction, CURSOR)), changes: groupChanges(sent), user },
  };
}

async function exchangePages(store: Store, backend: Backend, token: string): Promise<void> {
  for (let pulledAll = false; ;) {
    const outgoing = await whileSignedIn(store, token, readOutgoing);
    if (!outgoing || (pulledAll && outgoing.sent.length === 0)) return;
    const { sent, request } = outgoing;

    const response = await backend
      .sync(token, request)
      .catch((error) => setRefusedAside(store, token, sent, error));
    pulledAll = response?.hasMore === false;
    if (!response) continue;

    const topics = await whileSignedIn(store, token, async (transaction) => {
      await markAccepted(transaction, sent);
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
export function syncRecords(store: Store, backend: Backend, token: string): Promise<void> {
  const sync = Promise.resolve(lastSyncs.get(token)).then(() => exchangePages(store, backend, token));
  lastSyncs.set(
    token,
    sync.catch(() => {}),
  );
  return sync;
}
