import { statfs } from 'node:fs/promises';
import { tmpdir } from 'node:os';

import { sql } from 'kysely';

import { aProject, aSession } from '@/testing/records';
import { serverForSuite } from '@/testing/server/test-server';

import { sqliteStorage } from '../database/storage';

jest.mock('node:fs/promises', () => ({ ...jest.requireActual('node:fs/promises'), statfs: jest.fn() }));

const storage = sqliteStorage(undefined, tmpdir());
const server = serverForSuite('SQLite', { storage });
const health = async () => (await server.call('GET /health')).status;
const leaveFree = (bytes) => statfs.mockResolvedValue({ bsize: 4096, bavail: bytes / 4096 });

beforeEach(() => {
  leaveFree(2 ** 30);
  jest.spyOn(console, 'error').mockImplementation();
});

test('a full disk is reported before any write has failed, and no longer than it lasts', async () => {
  leaveFree(0);
  expect(await health()).toBe(503);
  leaveFree(2 ** 30);
  expect(await health()).toBe(200);
});

test('a database with room for a small write but not for a sync is not healthy', async () => {
  const account = await server.signUp();
  const project = aProject();
  const sessions = Array.from({ length: 40 }, () => aSession(project, { notes: 'x'.repeat(5000) }));
  const push = async () => (await account.sync({ projects: [project], sessions })).status;

  // SQLite takes this as "no more pages than there are now".
  await sql`pragma max_page_count = 1`.execute(server.db);
  expect([await push(), await health(), await health()]).toEqual([500, 503, 503]);
  await sql`pragma max_page_count = 1000000`.execute(server.db);
  expect([await health(), await push()]).toEqual([200, 200]);
});
