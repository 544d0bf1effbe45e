import fc from 'fast-check';

import { NOON, openTestStore } from '@/testing/device/store';
import { aProject, aSession } from '@/testing/records';

import { putRecords } from './rows';
import { readSessionLog } from './session-log';

const projects = [aProject(), aProject()];
const ids = Array.from({ length: 5 }, () => aSession(projects[0]).id);
const contents = (log) => projects.map(({ id }) => log.byProject.get(id) ?? []);

test('a patched log equals one read afresh, whatever wrote to the table', async () => {
  const step = fc.record({
    id: fc.constantFrom(...ids),
    project: fc.constantFrom(...projects),
    hour: fc.nat(3),
    action: fc.constantFrom('put', 'put', 'tombstone', 'purge'),
    read: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 20, size: 'max' }), async (steps) => {
      const store = await openTestStore();
      let log = await readSessionLog(store, 'UTC');
      for (const { id, project, hour, action, read } of steps) {
        const deletedAt = action === 'tombstone' ? NOON : null;
        await putRecords(store, 'sessions', [
          aSession(project, { id, startAt: NOON + hour * 3_600_000, deletedAt }),
        ]);
        if (action === 'purge') await store.db.deleteFrom('sessions').where('id', '=', id).execute();
        if (read) log = await readSessionLog(store, 'UTC', log);
      }
      expect(contents(await readSessionLog(store, 'UTC', log))).toEqual(
        contents(await readSessionLog(store, 'UTC')),
      );
    }),
    { numRuns: 40 },
  );
});

test('it holds the start of each note, and leaves other projects and accounts alone', async () => {
  const store = await openTestStore();
  await putRecords(store, 'sessions', [aSession(projects[0])]);
  const before = await readSessionLog(store, 'UTC');
  await putRecords(store, 'sessions', [
    aSession(projects[1], { notes: 'n'.repeat(5000), latitude: 51.52991 }),
  ]);
  await putRecords({ ...store, userId: 'other' }, 'sessions', [aSession(projects[0])]);

  const after = await readSessionLog(store, 'UTC', before);
  expect(contents(after)[0]).toBe(contents(before)[0]);
  expect(contents(after)[1]).toMatchObject([
    { noteStart: 'n'.repeat(100), latitude: 51.52991, wordsAdded: 600 },
  ]);
});
