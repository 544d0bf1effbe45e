import { BYTES_OF_ROW, PURGED_ID_BYTES, totalBytes } from '@/server/sync/storage';
import { readSetting } from '@/services/database/settings';
import { readFailedChanges } from '@/services/sync/failed-changes';
import { RETURNED_PROJECTS } from '@/services/sync/project-deletions';

import { checkImports } from './imports';
import { checkNoWorkIsLost } from './lost-work';
import { check, isLive, recordsOn } from './world';

const isSame = (record, other) => Object.keys(record).every((name) => record[name] === other?.[name]);
const byId = async (device) => new Map((await recordsOn(device)).map((record) => [record.id, record]));

async function checkQueueIsSettled(world, device, onServer) {
  for (const change of await readFailedChanges(device.store)) {
    const { reason, record } = change;
    const waitsForProject = reason.startsWith('Its project') && isLive(onServer.get(record.projectId));
    // A restore can bring a project back before the device has heard that it was deleted.
    check(
      !waitsForProject || world.restored,
      'A change stayed failed though its project is back',
      () => change,
    );
  }
  check((await device.queue()).waiting === 0, 'Changes are still waiting', () => device.skew);
}

/** Of the projects that are live, though this device's writer last deleted them, and has not imported them since. */
async function checkDeleterIsTold(world, device, onServer) {
  const told = await readSetting(device.store, RETURNED_PROJECTS);
  const own = world.edits.filter((edit) => edit.device === device && edit.kind === 'projects');
  for (const { after: record, importedSince } of new Map(own.map((edit) => [edit.after.id, edit])).values()) {
    const isBack = !isLive(record) && isLive(onServer.get(record.id)) && !world.purgedIds.has(record.id);
    check(!isBack || importedSince || told.includes(record.id), 'The deleter was not told', () => record);
  }
}

async function checkStorageIsCounted({ server: { db } }) {
  const rows = await db
    .selectFrom('records')
    .select(['deletedAt', BYTES_OF_ROW.as('bytes')])
    .execute();
  const purged = await db.selectFrom('purgedIds').select('id').execute();
  const liveBytes = totalBytes(rows.filter(isLive));
  const actual = { liveBytes, deletedBytes: totalBytes(rows) - liveBytes + purged.length * PURGED_ID_BYTES };
  const counted = await db.selectFrom('users').select(['liveBytes', 'deletedBytes']).executeTakeFirst();
  check(isSame(actual, counted), 'Storage is miscounted', () => ({ actual, counted }));
}

export async function checkConvergence(world) {
  // One device's push can bring back a project, which requeues another's work, which a third must then pull.
  for (let turn = 0, quiet = 0; quiet < world.devices.length; turn++) {
    check(turn < 20, 'The devices never come to rest', () => turn);
    const { pushes } = world;
    await world.devices[turn % world.devices.length].sync();
    quiet = world.pushes === pushes ? quiet + 1 : 1;
  }

  const newcomer = await world.newcomer();
  await newcomer.sync();
  const onServer = await byId(newcomer);
  for (const child of [...onServer.values()].filter((record) => record.projectId && isLive(record))) {
    check(isLive(onServer.get(child.projectId)), 'A child outlived its project', () => child);
  }
  await checkStorageIsCounted(world);

  for (const device of world.devices) {
    await checkQueueIsSettled(world, device, onServer);
    await checkDeleterIsTold(world, device, onServer);
    // Children first, as discarding a project has its children tried again.
    const failed = await readFailedChanges(device.store);
    for (const change of failed.reverse()) await device.discard(change);
    const own = await byId(device);
    for (const { id } of [...own.values(), ...onServer.values()].filter(isLive)) {
      const about = { device: world.devices.indexOf(device), own: own.get(id), server: onServer.get(id) };
      check(about.own && isSame(about.own, about.server), 'A device disagrees with the server', () => about);
    }
  }
  checkNoWorkIsLost(world, onServer);
  await checkImports(world, newcomer);
}
