import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { bundleServer } from '@/scripts/bundle-server';

import { temporaryFolders } from '../files/folders';
import { callerOf, createPostgresDatabase } from './test-server';
import { spawnServer } from './process';

/** Call it at the top of a test file. Bundles the server as it is shipped; each test's processes end with it. */
export function builtServerForSuite() {
  // Inside the checkout, where the bundle finds its libraries.
  const bundle = { path: join(__dirname, `../../.scratch/server-${randomUUID()}.js`), metafile: undefined };
  const newFolder = temporaryFolders();
  const cleanUps = [];
  const afterTest = (cleanUp) => void cleanUps.push(cleanUp);

  beforeAll(async () => (bundle.metafile = (await bundleServer(bundle.path)).metafile));
  afterAll(() => rmSync(bundle.path));
  afterEach(async () => {
    while (cleanUps.length > 0) await cleanUps.pop()();
  });

  return {
    bundle,
    afterTest,
    async start(settings = {}, nodeOptions: string[] = []) {
      const server = await spawnServer([...nodeOptions, bundle.path], { DATA_DIR: newFolder(), ...settings });
      afterTest(server.kill);
      return { ...server, ...callerOf(server.url) };
    },
    async storageOn(engine: string) {
      const database = engine === 'PostgreSQL' ? await createPostgresDatabase() : undefined;
      if (database) afterTest(database.drop);
      return { DATA_DIR: newFolder(), DATABASE_URL: database?.url ?? '' };
    },
  };
}

export async function eventually(read) {
  for (let tries = 0; tries < 400; tries++) {
    const value = await Promise.resolve()
      .then(read)
      .catch(() => undefined);
    if (value) return value;
    await sleep(25);
  }
  throw new Error(`Never came true: ${read}`);
}
