import { isLost } from '@/domain/account/credentials';
import { isEntitled, NO_ENTITLEMENT } from '@/domain/account/entitlement';
import { mergePreferences } from '@/domain/account/preferences';
import { timedPart } from '@/domain/timer/state';

import type { Backend } from '../backend/backend';
import { moveAccountRows } from '../database/account-rows';
import { readProjects } from '../database/reads';
import { amendSetting, readSetting, writeSetting } from '../database/settings';
import type { Store } from '../database/store';
import { addUnsavedPart } from '../unsaved/unsaved-forms';
import { SUPPORT_MESSAGES } from '../support/messages';
import { adoptRecords } from '../sync/adopt';
import { TIMER } from '../timer/timer';
import type { KeptAccount } from './kept-accounts';
import { PROFILE, readProfile } from './profile';
import { tokenOf, whileSignedIn } from './sign-in';

/** What the device holds of an earlier account with this one's address, which the server has lost. */
export interface LostHistory {
  userId: string;
  projects: number;
  subscribed: boolean;
}

export async function findLostHistories(store: Store, kept: KeptAccount[]): Promise<LostHistory[]> {
  const own = await readProfile(store);
  const histories = [];
  for (const { userId } of kept.filter(({ state }) => state === 'unknown')) {
    const lost = { db: store.db, userId };
    // Read anew, as one that has been brought along or discarded since has no profile.
    const { email, entitlement } = await readProfile(lost);
    if (email !== own.email) continue;
    const projects = (await readProjects(lost)).length;
    histories.push({ userId, projects, subscribed: isEntitled(entitlement, store.now()) });
  }
  return histories;
}

/** An account has one timer, so beside one that is running the other becomes a session to save. */
async function bringTimer(transaction: Store, lostId: string): Promise<void> {
  const timer = await readSetting({ db: transaction.db, userId: lostId }, TIMER);
  if (timer.status === 'idle') return;
  if ((await readSetting(transaction, TIMER)).status === 'idle')
    await writeSetting(transaction, TIMER, timer);
  else await addUnsavedPart(transaction, timedPart(timer, transaction.now()));
}

/** Moves it all into the signed-in account, to be synced. Needs no subscription. Every screen must then read anew. */
export async function bringHistoryAlong(store: Store, backend: Backend, lostId: string): Promise<void> {
  const token = await tokenOf(store);
  if (!token) throw new Error('Sign in to bring your work along.');
  if (!isLost(await backend.claimLostAccount(token, lostId))) {
    throw new Error('That account is no longer lost: it has been restored or deleted.');
  }
  await whileSignedIn(store, token, async (transaction) => {
    const lost = { db: transaction.db, userId: lostId };
    const profile = await readProfile(lost);
    // A subscription that has ended must not end a new trial.
    const entitlement = isEntitled(profile.entitlement, store.now()) ? profile.entitlement : NO_ENTITLEMENT;
    await amendSetting(transaction, PROFILE, (own) => ({
      ...own,
      ...mergePreferences(own, { ...profile, entitlement }),
    }));
    const messages = await readSetting(lost, SUPPORT_MESSAGES);
    await amendSetting(transaction, SUPPORT_MESSAGES, (own) => [...messages, ...own]);
    await bringTimer(transaction, lostId);
    await adoptRecords(transaction, lostId);
    await moveAccountRows(lostId, transaction);
  });
}
