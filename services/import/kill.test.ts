import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { openTestDatabase } from '@/testing/device/store';
import { temporaryFolders } from '@/testing/files/folders';
import { importCsv, longLog, openDownloadedStore } from '@/testing/import/import-csv';

const newFolder = temporaryFolders();
const ROWS = 1000;

test.each([
  ['half way', 'into "sessions"', 1, 0],
  ['after its last row', 'into "settings"', 1, 0],
  ['just after the commit', '^commit', 1, ROWS],
])('a process killed %s leaves all of the import or none', async (_when, statement, times, expected) => {
  const path = join(newFolder(), 'device.sqlite');
  const script = join(__dirname, '../../testing/import/process.ts');
  const child = spawn(process.execPath, ['--import', 'tsx', script, path, `${ROWS}`, statement, `${times}`], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await once(child.stdout, 'data');
  child.kill('SIGKILL');
  await once(child, 'exit');

  const store = await openDownloadedStore({ db: await openTestDatabase(path) });
  const count = async (table) => (await store.db.selectFrom(table).select('id').execute()).length;
  const projects = expected > 0 ? 1 : 0;
  expect([await count('projects'), await count('sessions'), await count('pendingChanges')]).toEqual([
    projects,
    expected,
    projects + expected,
  ]);
  await importCsv(store, longLog(ROWS));
  expect(await count('sessions')).toBe(ROWS);
});
