import fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '@/domain/time-units';
import { purgeTombstones } from '@/server/sync/purge';
import { failureOf } from '@/services/backend/failure';
import { readFailedChanges } from '@/services/sync/failed-changes';
import { purgeOldTombstones } from '@/services/sync/purge';

import { backUp } from '../server/backups';
import { choose, edit, EDITS } from './edits';
import { IMPORT_EVENTS } from './imports';
import { Killed } from './wiring';
import { purgedOn, recordsOn } from './world';

/** A sync in which `mishap` takes the place of one call to the server. */
async function syncWith(world, device, callsBefore, mishap) {
  device.aroundSync = (send, request) => {
    const deliver = device.post(send, request);
    return callsBefore-- === 0 ? mishap(deliver) : deliver();
  };
  await device.sync().catch((error) => {
    if (!(error instanceof Killed)) throw error;
    world.note('interrupted syncs');
  });
  device.aroundSync = device.deliver;
  device.fuse.queriesLeft = Infinity;
}

const otherThan = (device, { devices }, pick) =>
  choose(
    devices.filter((other) => other !== device),
    pick,
  );
const kill = () => Promise.reject(new Killed());
const unlessAnswered = (error) => failureOf(error) || Promise.reject(error);

/** Any earlier backup, so that a restore can also go forward, into a history that another had undone. */
async function restore(world, _device, pick) {
  if (world.backups.length === 0) return;
  await choose(world.backups, pick)();
  world.restored = true;
  world.note('restores');
}

const EVENTS = {
  ...IMPORT_EVENTS,
  sync: (_, device) => device.sync(),
  killBetweenPages: (world, device, pick) => syncWith(world, device, 1 + (pick % 2), kill),
  killWhileStoring: (world, device, pick) =>
    syncWith(world, device, pick % 2, (deliver) =>
      deliver().then((answer) => ((device.fuse.queriesLeft = (pick >> 1) % 32), answer)),
    ),
  loseAnswer: (world, device, pick) =>
    syncWith(world, device, pick % 3, (deliver) => deliver().catch(unlessAnswered).then(kill)),
  timeOut: (world, device, pick) =>
    syncWith(world, device, pick % 2, (deliver) => world.inTransit.push(deliver) && kill()),
  arriveLate: (world) => world.inTransit.shift()?.().catch(unlessAnswered),
  async editDuringSync(world, device, pick) {
    // Both times with one `pick`, so that the second edit is often to the very row being sent.
    const name = choose(['editChild', 'editProject', ...Object.keys(EDITS)], pick >> 4);
    await edit(world, device, pick, name);
    await syncWith(world, device, 0, (deliver) => deliver().finally(() => edit(world, device, pick, name)));
  },
  otherSyncsMeanwhile: (world, device, pick) =>
    syncWith(world, device, 0, (deliver) => deliver().finally(otherThan(device, world, pick).sync)),

  /** The other's work reaches the server before the deletion, between its pull and its push, or after it. */
  async deleteWhileOtherWorks(world, device, pick) {
    const other = otherThan(device, world, pick);
    await edit(
      world,
      other,
      pick,
      choose(['addSession', 'addSession', 'editChild', 'editProject'], pick >> 3),
    );
    world.server.clock.now += MINUTE_MS;
    await edit(world, device, pick, 'deleteProject');
    const order = (pick >> 5) % 3;
    if (order === 0) await other.sync();
    await syncWith(world, device, order === 1 ? 0 : -1, (deliver) => deliver().finally(other.sync));
    await other.sync();
    if (pick & 512) await edit(world, other, pick, 'bringProjectBack');
  },
  async bothEdit(world, device, pick) {
    const name = choose(['editChild', 'editChild', 'editProject', 'addDraft'], pick >> 6);
    for (const each of [device, otherThan(device, world, pick)]) {
      await edit(world, each, pick, name);
      world.server.clock.now += pick & 1;
    }
  },
  async workInLongDeletedProject(world, device, pick) {
    const other = otherThan(device, world, pick);
    await edit(world, device, pick, 'deleteProject');
    await device.sync();
    await EVENTS.monthPasses(world, device);
    for (const name of ['addSession', choose(['editProject', 'editChild'], pick >> 3), 'addSession']) {
      await edit(world, other, pick, name);
    }
  },
  async discard(world, device, pick) {
    const change = choose(await readFailedChanges(device.store), pick);
    if (!change) return;
    await device.discard(change);
    world.note('discards');
  },
  async monthPasses({ server, purgedIds, edits }, device) {
    server.clock.now += 31 * DAY_MS;
    await purgeTombstones(server);
    const before = await recordsOn(device);
    await purgeOldTombstones(device.store);
    const kept = new Set((await recordsOn(device)).map(({ id }) => id));
    const onServer = await purgedOn(server);
    for (const { id } of [...before.filter(({ id }) => !kept.has(id)), ...onServer]) purgedIds.add(id);
    for (const edit of edits.filter(({ accepted, perhapsAccepted }) => accepted || perhapsAccepted)) {
      edit.purged ||= onServer.some(({ id }) => id === edit.after.id);
    }
  },

  backUp: async (world) => world.backups.push(await backUp(world.server, world.user.id)),
  restore,
  restoreDuringSync: (world, device, pick) =>
    syncWith(world, device, pick % 2, (deliver) =>
      deliver().finally(() => restore(world, device, pick >> 1)),
    ),
  signInAgain: (_, device) => device.signIn(),
  async serverClockRunsFast(world, device, pick) {
    const lead = choose([DAY_MS, 400 * DAY_MS, 200 * 365 * DAY_MS], pick);
    await edit(world, device, pick, 'addSession');
    world.server.clock.now += lead;
    await device.sync();
    world.server.clock.now -= lead;
  },
};

const WEIGHTS = {
  sync: 4,
  editProject: 3,
  editDuringSync: 2,
  addSession: 3,
  editChild: 4,
  bothEdit: 3,
  addProject: 4,
  deleteChild: 2,
  discard: 2,
  deleteWhileOtherWorks: 3,
  backUp: 2,
  restore: 2,
};

export const stepArbitrary = fc.record({
  name: fc.constantFrom(
    ...Object.keys({ ...EDITS, ...EVENTS }).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name)),
  ),
  device: fc.nat(2),
  pick: fc.nat(1023),
  online: fc.boolean(),
  // No wait at all makes ties.
  wait: fc.constantFrom(0, 0, 1, MINUTE_MS),
});

/** Gives every device the same few records to fight over. */
export const OPENING_STEPS = [
  ...['addProject', 'addProject', 'addTask', 'addDraft', 'addSession', 'addSession'].map((name, pick) => ({
    name,
    device: 0,
    pick,
    wait: 1,
  })),
  ...[0, 1, 2].map((device) => ({ name: 'sync', device, pick: 0, wait: 1 })),
];

export async function takeStep(world, { name, device, pick, wait, online }) {
  world.server.clock.now += wait;
  if (name in EVENTS) return EVENTS[name](world, world.devices[device], pick);
  await edit(world, world.devices[device], pick, name);
  if (online) await world.devices[device].sync();
}
