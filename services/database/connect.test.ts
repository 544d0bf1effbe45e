import { join } from 'node:path';

import { nodeSqlite, openTestDatabase, openTestStore } from '@/testing/device/store';
import { temporaryFolders } from '@/testing/files/folders';
import { aProject, aSession } from '@/testing/records';

import { connectDatabase } from './connect';
import { LOG_SUMMARY } from './log-summary';
import { putRecords } from './rows';
import { readSetting, writeSetting } from './settings';

const newFolder = temporaryFolders();

test('opening only selects, yet the very first write erases securely and removes the summary', async () => {
  const path = join(newFolder(), 'device.db');
  const earlier = await openTestStore({ db: await openTestDatabase(path) });
  await putRecords(earlier, 'sessions', [aSession(aProject())]);
  await writeSetting(earlier, LOG_SUMMARY, { projects: {} });

  const runSql = nodeSqlite(path);
  const verbs = new Set();
  const db = await connectDatabase((statement, parameters) => {
    verbs.add(statement.split(' ')[0]);
    return runSql(statement, parameters);
  });
  const store = { ...earlier, db };
  expect(await readSetting(store, LOG_SUMMARY)).toEqual({ projects: {} });
  expect([...verbs]).toEqual(['select']);

  await db.deleteFrom('sessions').execute();
  expect(await readSetting(store, LOG_SUMMARY)).toBeNull();
  expect(await runSql('pragma secure_delete', [])).toEqual([{ secure_delete: 1 }]);
});
