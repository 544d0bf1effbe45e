import { BYTES_OF_ROW, PURGED_ID_BYTES, totalBytes } from '@/server/sync/storage';
import { readSetting } from '@/services/database/settings';
import { discardFailedChange, readFailedChanges } from '@/services/sync/failed-changes';
import { RETURNED_PROJECTS } from '@/services/sync/project-deletions';

import { isLive, recordsOn } from './world';

// These work from what the writers did and what the server accepted, with none of the protocol's logic.

function check(holds, rule: string, about) {
  if (!holds) throw new Error(`${rule}: ${JSON.stringify(about, null, 1)}`);
}

const isSame = (record, other) => Object.keys(record).every((name) => record[name] === other?.[name]);
const isVersionOf = (record, other) => isSame({ ...record, deletedAt: null }, { ...other, deletedAt: null });
const withId = (records, id) => records.filter((record) => record.id === id);
const deletionsOf = ({ edits }, id) => edits.filter(({ after }) => after.id === id && !isLive(after));
const knew = (deletion, child) =>
  withId(deletion.knew, child.id).some(({ updatedAt }) => updatedAt >= child.updatedAt);

/** Each write has reached the server, or is in front of the writer as a failed change. */
async function checkNothingDropped(world, device, onServer) {
  const failed = await readFailedChanges(device.store);
  const answered = [...failed.map(({ record }) => record), ...world.accepted];
  for (const record of device.owed.values()) {
    check(
      withId(answered, record.id).some((other) => isVersionOf(record, other)),
      'A write was never sent',
      record,
    );
  }
  for (const change of failed) {
    const { reason, record } = change;
    const waitsForProject = reason.startsWith('Its project') && isLive(onServer.get(record.projectId));
    check(!waitsForProject, 'A change stayed failed though its project is back', change);
  }
  check((await device.queue()).waiting === 0, 'Changes are still waiting', device.skew);
}

/** A restore can undo what no device holds any more: a purged tombstone, or a version that gave way to another. */
function mayBeUndone(world, { id, projectId }) {
  const { restored, refusedIds, purgedIds } = world;
  if (!restored) return false;
  const wasPurged = purgedIds.has(id) || purgedIds.has(projectId);
  return refusedIds.has(id) || wasPurged || (!projectId && deletionsOf(world, id).length > 0);
}

function checkLatestWriteStands(world, id, onServer) {
  const final = onServer.get(id);
  const versions = withId(world.accepted, id);
  const time = Math.max(...versions.filter(isLive).map(({ updatedAt }) => updatedAt));
  const standing = [...versions, ...withId(world.perhapsAccepted, id)].filter(
    ({ updatedAt }) => updatedAt >= time,
  );
  const latest = standing.filter(isLive);
  const about = { final, standing };

  if (!isLive(final)) {
    const wentWithProject = (child) =>
      deletionsOf(world, child.projectId).some((deletion) => knew(deletion, child)) &&
      // Once its tombstone has been purged, a child cannot come back with its project.
      (!isLive(onServer.get(child.projectId)) || world.purgedIds.has(id));
    const failedInstead = world.restored && world.refusedIds.has(id);
    check(
      latest.length < standing.length || latest.some(wentWithProject) || failedInstead,
      'Work vanished',
      about,
    );
    return;
  }
  if (final.projectId) check(isLive(onServer.get(final.projectId)), 'A child outlived its project', about);
  if (mayBeUndone(world, versions[0])) return;
  check(
    latest.some((record) => isSame(record, final)),
    'The latest write does not stand',
    about,
  );
  const overwritten = world.edits.some(
    ({ before, after }) =>
      before &&
      isSame(before, final) &&
      !isVersionOf(before, after) &&
      isLive(after) &&
      versions.some((record) => isSame(record, after)),
  );
  check(!overwritten, 'An edit lost to the version that it was made to', about);

  const deleted = versions.some((record) => !isLive(record) && record.updatedAt > final.updatedAt);
  if (!deleted) return;
  const unseen = (deletion) =>
    [...world.accepted, ...world.perhapsAccepted].some(
      (child) =>
        child.projectId === id &&
        !withId(deletion.knew, child.id).some(
          (own) => own.updatedAt > child.updatedAt || isVersionOf(own, child),
        ),
    );
  // A project that came back brings its children anew, and a deletion already on its way has not seen that.
  const cameBack = deletionsOf(world, id).length > 1;
  check(
    !final.projectId && (deletionsOf(world, id).some(unseen) || cameBack),
    'A deletion had no effect',
    about,
  );
  world.note('deletions that lost to unseen work');
}

/** Of the projects that are live, though this device's writer last deleted them. */
async function checkDeleterIsTold(world, device, onServer) {
  const told = await readSetting(device.store, RETURNED_PROJECTS);
  for (const record of device.owed.values()) {
    const isBack = !record.projectId && !isLive(record) && isLive(onServer.get(record.id));
    if (isBack && !world.purgedIds.has(record.id))
      check(told.includes(record.id), 'The deleter was not told', record);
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
  check(isSame(actual, counted), 'Storage is miscounted', { actual, counted });
}

export async function checkConvergence(world) {
  // One device's push can bring back a project, which requeues another's work, which a third must then pull.
  for (let turn = 0, quiet = 0; quiet < world.devices.length; turn++) {
    check(turn < 20, 'The devices never come to rest', turn);
    const pushed = world.accepted.length;
    await world.devices[turn % world.devices.length].sync();
    quiet = world.accepted.length === pushed ? quiet + 1 : 1;
  }

  const newcomer = await world.newcomer();
  await newcomer.sync();
  const onServer = new Map((await recordsOn(newcomer)).map((record) => [record.id, record]));
  for (const id of new Set(world.accepted.map(({ id }) => id))) checkLatestWriteStands(world, id, onServer);
  await checkStorageIsCounted(world);

  for (const device of world.devices) {
    await checkNothingDropped(world, device, onServer);
    await checkDeleterIsTold(world, device, onServer);
    for (const { kind, record } of await readFailedChanges(device.store)) {
      await discardFailedChange(device.store, kind, record.id);
    }
    const own = new Map((await recordsOn(device)).map((record) => [record.id, record]));
    for (const { id } of [...own.values(), ...onServer.values()].filter(isLive)) {
      const about = { device: world.devices.indexOf(device), own: own.get(id), server: onServer.get(id) };
      check(about.own && isSame(about.own, about.server), 'A device disagrees with the server', about);
    }
  }
}
