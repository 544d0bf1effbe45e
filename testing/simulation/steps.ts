import fc from 'fast-check';

import { CHILD_KINDS } from '@/domain/records';
import { DAY_MS, MINUTE_MS } from '@/domain/time-units';
import { failureOf } from '@/services/backend/failure';
import { discardFailedChange, readFailedChanges } from '@/services/sync/failed-changes';
import { purgeOldTombstones } from '@/services/sync/purge';

import { aProject, aSession, aTask } from '../records';
import { Killed } from './world';

/** Twelve of these fill a page. */
const LONG_NOTE = '📚'.repeat(4900);
const choose = (list, pick) => list[pick % list.length];
const isLive = ({ deletedAt }) => deletedAt === null;

async function onScreen(device, pick) {
  const records = await device.records();
  const projects = records.projects.filter(isLive);
  const children = CHILD_KINDS.flatMap((kind) => records[kind].map((record) => ({ kind, record }))).filter(
    ({ record }) => isLive(record) && projects.some(({ id }) => id === record.projectId),
  );
  return { project: choose(projects, pick), child: choose(children, pick >> 2) };
}

const reworded = ({ kind, record }, text) => ({ ...record, [kind === 'tasks' ? 'title' : 'notes']: text });

/** Each gets what the device shows, and does nothing when what it needs is not there. */
const EDITS = {
  addProject: (device, { id }) => device.save('projects', aProject({ id })),
  addTask: (device, { id, project }) => project && device.save('tasks', aTask(project, { id })),
  addSession: (device, { id, project }) => project && device.save('sessions', aSession(project, { id })),
  async addLongSessions(device, { project, newId }) {
    for (let made = 0; project && made < 14; made++) {
      await device.save('sessions', aSession(project, { id: newId(), notes: LONG_NOTE }));
    }
  },
  editProject: (device, { id, project }) => project && device.save('projects', { ...project, title: id }),
  editChild: (device, { id, child }) => child && device.save(child.kind, reworded(child, id)),
  moveChild: (device, { project, child }) =>
    child && device.save(child.kind, { ...child.record, projectId: project.id }),
  deleteChild: (device, { child }) => child && device.remove(child.kind, child.record),
  deleteProject: (device, { project }) => project && device.remove('projects', project),
};

async function edit({ newId }, device, pick, name) {
  await EDITS[name](device, { ...(await onScreen(device, pick)), id: newId(), newId });
  await device.noteUnsent();
}

/** A sync in which `mishap` takes the place of one call to the server. */
async function syncWith(world, device, callsBefore, mishap) {
  device.aroundSync = (send, request) => {
    const deliver = () => device.deliver(send, request);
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
const unlessRefused = (error) => failureOf(error)?.kind === 'refused' || Promise.reject(error);

const EVENTS = {
  sync: (_, device) => device.sync(),
  killBetweenPages: (world, device) => syncWith(world, device, 1, kill),
  killWhileStoring: (world, device, pick) =>
    syncWith(world, device, pick % 2, (deliver) =>
      deliver().finally(() => (device.fuse.queriesLeft = (pick >> 1) % 24)),
    ),
  loseAnswer: (world, device, pick) =>
    syncWith(world, device, pick % 2, (deliver) => deliver().catch(unlessRefused).then(kill)),
  timeOut: (world, device) =>
    syncWith(world, device, 0, (deliver) => world.inTransit.push(deliver) && kill()),
  arriveLate: (world) => world.inTransit.shift()?.().catch(unlessRefused),
  async editDuringSync(world, device, pick) {
    // Both times with one `pick`, so that the second edit is often to the very row being sent.
    const name = choose(['editChild', 'editProject', ...Object.keys(EDITS)], pick >> 4);
    await edit(world, device, pick, name);
    await syncWith(world, device, 0, (deliver) => deliver().finally(() => edit(world, device, pick, name)));
  },
  otherSyncsMeanwhile: (world, device, pick) =>
    syncWith(world, device, 0, (deliver) => deliver().finally(otherThan(device, world, pick).sync)),
  async deleteWhileOtherWorks(world, device, pick) {
    const other = otherThan(device, world, pick);
    await edit(world, device, pick, 'deleteProject');
    world.server.clock.now += MINUTE_MS;
    await edit(world, other, pick, choose(['addSession', 'editProject'], pick >> 4));
    for (const each of pick & 32 ? [device, other] : [other, device]) await each.sync();
  },
  async discard(world, device, pick) {
    const change = choose(await readFailedChanges(device.store), pick);
    if (!change) return;
    await discardFailedChange(device.store, change.kind, change.record.id);
    device.owed.delete(change.record.id);
    world.note('discards');
  },
  async monthPasses({ server }, device) {
    server.clock.now += 31 * DAY_MS;
    await server.runMaintenance();
    await purgeOldTombstones(device.store);
  },
};

const WEIGHTS = {
  sync: 3,
  editProject: 3,
  editDuringSync: 2,
  addSession: 2,
  editChild: 3,
  addProject: 3,
  deleteChild: 2,
  discard: 3,
  deleteWhileOtherWorks: 2,
  monthPasses: 2,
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
  ...['addProject', 'addProject', 'addTask', 'addSession', 'addSession'].map((name, pick) => ({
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
