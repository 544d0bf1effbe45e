import { listChanges } from '@/domain/wire/sync';
import { issueToken } from '@/server/accounts/tokens';
import { applyServerProfile } from '@/services/account/profile';
import { writeSignIn } from '@/services/account/sign-in';

import { openDevice } from '../device/synced-device';
import { backendOf, resetServer } from './wiring';

export const isLive = (record) => record?.deletedAt === null;
export const recordsOn = async (device) => Object.values(await device.records()).flat();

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

  async function deliver(send, request) {
    const answer = await send().catch((error) => {
      for (const { id } of error.failure?.rows ?? []) world.refusedIds.add(id);
      world.note('refusals');
      throw error;
    });
    // A push that meets a fresh start may not have been applied.
    const pushes = answer.startOver ? world.perhapsAccepted : world.accepted;
    for (const { record } of listChanges(request.changes)) {
      pushes.push(request.deletedWithProject.includes(record.id) ? { ...record, deletedAt: null } : record);
    }
    if (answer.startOver) world.note('fresh starts');
    if (answer.hasMore) world.note('paged pulls');
    return answer;
  }

  /** This device's newest unsent change to each record: it owes the writer an answer for each. */
  const owed = new Map();
  return Object.assign(device, { skew, fuse, owed, signIn, sync, deliver, aroundSync: deliver });
}

/** Three devices of one account, and a record of what they wrote and what the server accepted. */
export async function createWorld(server, databases, skews: number[], seen: Record<string, number>) {
  let serial = 0;
  const world = {
    server,
    user: await resetServer(server),
    devices: [],
    /** Each edit, as `{ device, before, after }`. A project's deletion adds the children that its device `knew`. */
    edits: [],
    /** Every row of every push that got a 200, whether or not its device heard. */
    accepted: [],
    perhapsAccepted: [],
    refusedIds: new Set(),
    /** Records whose tombstones have been purged anywhere. */
    purgedIds: new Set(),
    /** Requests that their devices gave up on, and that may still reach the server. */
    inTransit: [],
    backups: [],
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
