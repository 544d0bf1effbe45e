import { sql } from 'kysely';

import { openTestStore } from '@/testing/device/store';
import { aProject, aSession } from '@/testing/records';

import { writeRecord } from './write';

test('a full disk is named in plain words, and the same save works once there is room', async () => {
  const store = await openTestStore();
  const project = aProject();
  await writeRecord(store, 'projects', project);
  const save = () => writeRecord(store, 'sessions', aSession(project, { notes: '語'.repeat(5000) }));

  await sql`pragma max_page_count = 1`.execute(store.db);
  await expect(save()).rejects.toThrow('The storage on this device is full');
  await sql`pragma max_page_count = 1000000`.execute(store.db);
  await expect(save()).resolves.toBeUndefined();
});
