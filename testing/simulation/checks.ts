import { KINDS } from '@/domain/records';
import { discardFailedChange, readFailedChanges } from '@/services/sync/failed-changes';

import { openDevice } from '../synced-device';

const isLive = (record) => record?.deletedAt === null;
const flat = (records) => KINDS.flatMap((kind) => records[kind]);

/** Each write has reached the server, or is in front of the writer as a failed change. */
async function expectNothingDropped({ accepted }, device) {
  const failed = (await readFailedChanges(device.store)).map(({ record }) => record);
  const answered = [...failed, ...accepted.map(({ record }) => record)];
  for (const record of device.owed.values()) {
    expect(answered.filter(({ id }) => id === record.id)).toContainEqual(record);
  }
  expect((await device.queue()).waiting).toBe(0);
}

/** Works from the accepted writes alone, with none of the server's logic. */
function expectLatestWritesStand({ accepted, note }, onServer) {
  const versionsOf = (id) => accepted.map(({ record }) => record).filter((record) => record.id === id);
  const deletedSince = (id, time) =>
    versionsOf(id).some((record) => !isLive(record) && record.updatedAt >= time);

  for (const id of new Set(accepted.map(({ record }) => record.id))) {
    const writes = versionsOf(id).filter(isLive);
    const time = Math.max(...writes.map(({ updatedAt }) => updatedAt));
    const latest = writes.filter(({ updatedAt }) => updatedAt === time);
    const final = onServer.get(id);
    if (isLive(final)) {
      expect(latest).toContainEqual(final);
      if (final.projectId)
        expect([isLive(onServer.get(final.projectId)), deletedSince(id, time + 1)]).toEqual([true, false]);
      else if (deletedSince(id, time + 1)) note('deletions that lost to newer work');
    } else {
      // Once its tombstone has been purged, a child cannot come back with its project.
      const wentWithProject = ({ projectId }) =>
        deletedSince(projectId, time) && !(final && isLive(onServer.get(projectId)));
      expect({ id, deleted: deletedSince(id, time) || latest.some(wentWithProject) }).toEqual({
        id,
        deleted: true,
      });
    }
  }
}

export async function expectConvergence(world) {
  // A pass can revive a project, which requeues another device's work, which a third must then pull.
  for (let pass = 0; pass < 3; pass++) for (const device of world.devices) await device.sync();

  const newcomer = await (await openDevice(world.server)).signIn(world.devices[0].email);
  await newcomer.sync();
  const onServer = flat(await newcomer.records());
  expectLatestWritesStand(world, new Map(onServer.map((record) => [record.id, record])));

  for (const device of world.devices) {
    await expectNothingDropped(world, device);
    for (const { kind, record } of await readFailedChanges(device.store)) {
      await discardFailedChange(device.store, kind, record.id);
    }
    expect(flat(await device.records()).filter(isLive)).toEqual(onServer.filter(isLive));
  }
}
