import { listChanges } from '@/domain/wire/sync';
import { issueToken } from '@/server/accounts/tokens';
import { applyServerProfile } from '@/services/account/profile';
import { writeSignIn } from '@/services/account/sign-in';
import { discardFailedChange } from '@/services/sync/failed-changes';

import { openDevice } from '../device/synced-device';
import { backendOf, resetServer } from './wiring';

export const isLive = (record) => record?.deletedAt === null;

/** `about` is called only for a broken rule. */
export function check(holds, rule: string, about) {
  if (!holds) throw new Error(`${rule}: ${JSON.stringify(about())}`);
}

export const recordsOn = async (device) => Object.values(await device.records()).flat();

export const purgedOn = ({ db }) => db.selectFrom('purgedIds').select(['id', 'updatedAt']).execute();

async function joinWorld(world, { db, fuse, empty }, skew: number) {
  const { server, user } = world;
  await empty();
  const device = (await openDevice(server, { db, backend: backendOf(server) })).adopt({ userId: user.id });
  await applyServerProfile(device.store, user);
  const signIn = async () =>
    writeSignIn(db, { userId: user.id, token: await issueToken(server.db, user.id, 0) });
  await signIn();

  const syncOnce = device.sync;
  async function sync() {
    if ((await syncOnce()) === 'done') return;
    world.note('sign-ins lost to a restore');
    await signIn();
    await syncOnce();
  }

  /** Returns the function that hands the request to the server, which may be called much later. */
  function post(send, request) {
    const records = listChanges(request.changes).map(({ record }) => record);
    const ids = records.map(({ id }) => id);
    const tombstones = records.filter((record) => !isLive(record));
    const carried = world.edits.filter((edit) => edit.device === device && ids.includes(edit.after.id));
    return async () => {
      const answer = await send().catch((error) => {
        for (const { id } of error.failure?.rows ?? []) world.refusedIds.add(id);
        world.note('refusals');
        throw error;
      });
      // A push that meets a fresh start may not have been applied.
      for (const edit of carried) edit[answer.startOver ? 'perhapsAccepted' : 'accepted'] = true;
      // Edits inside a tombstone that a purged deletion outranks go with it, as they would have had it come in time.
      for (const { id, updatedAt } of tombstones.length > 0 ? await purgedOn(server) : []) {
        if (!tombstones.some((each) => each.id === id && each.updatedAt <= updatedAt)) continue;
        for (const edit of carried) edit.purged ||= edit.after.id === id;
      }
      if (ids.length > 0) world.pushes++;
      if (answer.startOver) world.note('fresh starts');
      if (answer.hasMore) world.note('paged pulls');
      return answer;
    };
  }

  /** A failed change that the writer discards takes with it their edits that the server had not accepted. */
  async function discard({ kind, record: { id } }) {
    await discardFailedChange(device.store, kind, id);
    for (const edit of world.edits) {
      if (edit.device === device && edit.after.id === id && !edit.accepted) edit.discarded = true;
    }
  }

  const deliver = (send, request) => post(send, request)();
  return Object.assign(device, { skew, fuse, signIn, sync, post, deliver, discard, aroundSync: deliver });
}

/** Three devices of one account, and a record of what they wrote and what the server accepted. */
export async function createWorld(server, databases, skews: number[], seen: Record<string, number>) {
  let serial = 0;
  const world = {
    server,
    user: await resetServer(server),
    devices: [],
    /**
     * Each write, as `{ device, kind, before, after }`. A deletion adds the records that its device `knew`. Later it
     * may be marked `accepted` (whether or not its device heard), `perhapsAccepted`, `discarded` or `purged`.
     */
    edits: [],
    pushes: 0,
    refusedIds: new Set(),
    /** Records whose tombstones have been purged anywhere. */
    purgedIds: new Set(),
    /** Requests that their devices gave up on, and that may still reach the server. */
    inTransit: [],
    backups: [],
    exports: [],
    /** The sessions that imports have added. */
    imported: [],
    restored: false,
    note: (event: string) => void (seen[event] = (seen[event] ?? 0) + 1),
    /** Counted, not random, so that a seed always gives the same run. */
    newId: () => `00000000-0000-4000-8000-${String(++serial).padStart(12, '0')}`,
    newcomer: () => joinWorld(world, databases[skews.length], 0),
  };
  for (const [place, skew] of skews.entries())
    world.devices.push(await joinWorld(world, databases[place], skew));
  return world;
}
