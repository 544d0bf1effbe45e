import { groupChanges, type Change, type SyncAnswer } from '@/domain/wire/sync';

import { readProfile } from '../account/profile';
import { whileSignedIn } from '../account/sign-in';
import type { Backend } from '../backend/backend';
import { failureOf } from '../backend/failure';
import { readSetting } from '../database/settings';
import type { Store } from '../database/store';
import { absorbAnswer, CURSOR } from './absorb';
import { markAccepted, markRefused, nextPage, queueOf } from './queue';

/** Sends one page and stores the answer. Returns whether there is more to do. */
async function exchangePage(store: Store, backend: Backend, token: string): Promise<boolean> {
  const outgoing = await whileSignedIn(store, token, async (transaction) => ({
    sent: await nextPage(transaction),
    cursor: await readSetting(transaction, CURSOR),
    profile: await readProfile(transaction),
  }));
  if (!outgoing) return false;
  const { sent, cursor, profile } = outgoing;
  const { weekStart, weekStartUpdatedAt, entitlement } = profile;

  let answer: SyncAnswer;
  try {
    const user = { weekStart, weekStartUpdatedAt, entitlement };
    answer = await backend.sync(token, { ...cursor, changes: groupChanges(sent), user });
  } catch (error) {
    await setRefusedAside(store, token, sent, error);
    return true;
  }

  const topics = await whileSignedIn(store, token, async (transaction) => {
    await markAccepted(transaction, sent);
    return absorbAnswer(transaction, answer);
  });
  if (topics?.length) await store.announce(...topics);
  const waiting = queueOf(store).select('id').where('failure', 'is', null).limit(1);
  return answer.hasMore || (await waiting.executeTakeFirst()) !== undefined;
}

/** Rethrows any failure that blames none of the rows sent, as sending the rest at once would only repeat it. */
async function setRefusedAside(store: Store, token: string, sent: Change[], error: unknown): Promise<void> {
  const failure = failureOf(error);
  const refusals = failure?.kind === 'refused' ? failure.rows : [];
  if (!refusals.some(({ id }) => sent.some(({ record }) => record.id === id))) throw error;
  await whileSignedIn(store, token, (transaction) => markRefused(transaction, sent, refusals));
  await store.announce('records');
}

/** By token: an earlier sign-in's sync need not be waited for, because its answers are dropped. */
const lastSyncs = new Map<string, Promise<unknown>>();

/** Pushes and pulls until nothing is left, after any sync that is already under way. */
export function syncRecords(store: Store, backend: Backend, token: string): Promise<void> {
  const sync = Promise.resolve(lastSyncs.get(token)).then(async () => {
    while (await exchangePage(store, backend, token));
  });
  lastSyncs.set(
    token,
    sync.catch(() => {}),
  );
  return sync;
}
