import { KINDS } from '@/domain/records';
import { listChanges } from '@/domain/wire/sync';
import { changePreferences } from '@/services/account/profile';
import { queueOf } from '@/services/sync/queue';

import { NOON, openTestDatabase } from '../device';
import { newEmail } from '../server';
import { openDevice } from '../synced-device';

export class Killed extends Error {}

/** Three devices of one account, and a record of what they wrote and what the server accepted. */
export async function createWorld(server, skews: number[], seen: Record<string, number>) {
  server.clock.now = NOON;
  const email = newEmail();
  let serial = 0;
  const world = {
    server,
    devices: [],
    /** Every row of every push that got a 200, whether or not its device heard. */
    accepted: [],
    /** Requests that their devices gave up on, and that may still reach the server. */
    inTransit: [],
    note: (event: string) => void (seen[event] = (seen[event] ?? 0) + 1),
    /** Counted, not random, so that a seed always gives the same run. */
    newId: () => `00000000-0000-4000-8000-${String(++serial).padStart(12, '0')}`,
  };

  for (const skew of skews) {
    const fuse = { queriesLeft: Infinity };
    // Failing a query rolls its transaction back, as SQLite does for a process that was killed.
    const db = (await openTestDatabase()).withPlugin({
      transformQuery({ node }) {
        if (fuse.queriesLeft-- <= 0) throw new Killed();
        return node;
      },
      transformResult: async ({ result }) => result,
    });
    const device = await openDevice(server, { db });
    await (world.devices.length === 0 ? device.signUp(email) : device.signIn(email));
    await changePreferences(device.store, ({ entitlement }) => ({
      entitlement: { ...entitlement, active: true, source: 'purchase' },
    }));

    /** This device's newest unsent version of each record: it owes the writer an answer for each. */
    const owed = new Map();
    async function noteUnsent() {
      const queued = new Set((await queueOf(device.store).select('id').execute()).map(({ id }) => id));
      const records = await device.records();
      for (const record of KINDS.flatMap((kind) => records[kind]))
        if (queued.has(record.id)) owed.set(record.id, record);
    }

    async function deliver(send, request) {
      const answer = await send().catch((error) => {
        world.note('refusals');
        throw error;
      });
      world.accepted.push(...listChanges(request.changes));
      if (answer.startOver) world.note('fresh starts');
      if (answer.hasMore) world.note('paged pulls');
      return answer;
    }
    world.devices.push(Object.assign(device, { skew, fuse, owed, noteUnsent, deliver, aroundSync: deliver }));
  }
  return world;
}
