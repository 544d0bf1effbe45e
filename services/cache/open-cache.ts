import { notifyManager, QueryClient } from '@tanstack/react-query';

import { readSignIn, type SignIn } from '../account/sign-in';
import { readSetting } from '../database/settings';
import type { Scope, Topic } from '../database/store';
import type { Database } from '../database/tables';

import { openingSettingsQuery, projectsQuery, settingKey, tasksQuery, unsavedQuery } from './queries';

export type AccountCache = Awaited<ReturnType<typeof openCache>>;
export type OpenSignIn = SignIn & { opened: AccountCache };

/** Screens hear of a sign-in only once its account is open, so they are drawn in one go. */
export async function openSignIn(db: Database): Promise<OpenSignIn | null> {
  const signIn = await readSignIn(db);
  return signIn && { ...signIn, opened: await openCache({ db, userId: signIn.userId }) };
}

/** Reads what every screen needs of one account, so that none of them waits, and gives the way to read part again. */
async function openCache(scope: Scope) {
  let refreshing: Promise<unknown> = Promise.resolve();
  // Screens hear of a change once all of it has been read, so they are drawn once and never from half of it.
  // The library has one scheduler, and one account is open at a time.
  notifyManager.setScheduler((notify) => void refreshing.then(() => setTimeout(notify)));

  // The database is local: it needs no network, and nothing changes without invalidating its topic.
  const cache = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, throwOnError: true },
    },
  });
  cache.setQueryDefaults(['setting'], { gcTime: Infinity });

  const readAgain = async (topic: Topic) =>
    typeof topic === 'string'
      ? cache.invalidateQueries({ queryKey: [topic], refetchType: 'all' })
      : cache.setQueryData(settingKey(topic), await readSetting(scope, topic));

  async function refresh(...topics: Topic[]): Promise<void> {
    const reading = Promise.all(topics.map(readAgain));
    refreshing = Promise.allSettled([refreshing, reading]).then(() => {});
    await reading;
  }

  await Promise.all([
    cache.prefetchQuery(openingSettingsQuery(scope)),
    cache.prefetchQuery(projectsQuery(scope)),
    cache.prefetchQuery(tasksQuery(scope)),
    cache.prefetchQuery(unsavedQuery(scope)),
  ]);
  return { scope, cache, refresh };
}
