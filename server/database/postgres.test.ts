import { connect, createServer } from 'node:net';

import { eventually } from '@/testing/server/build';
import { createPostgresDatabase, ENGINES } from '@/testing/server/test-server';

import { openDatabase } from './open';
import { postgresDialect } from './postgres';

/** Passes connections on to the test's own database, until `vanish` silences those that are open. */
async function relayTo(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port) };
  const sockets = [];
  const relay = createServer((near) => {
    const far = connect(target);
    near.pipe(far).pipe(near);
    sockets.push(...[near, far].map((socket) => socket.on('error', () => {})));
  });
  await new Promise((listening) => relay.listen(0, '127.0.0.1', listening));
  url.host = `127.0.0.1:${relay.address().port}`;
  return {
    url: url.href,
    vanish: () => sockets.forEach((socket) => socket.unpipe()),
    close: () => relay.close() && sockets.forEach((socket) => socket.destroy()),
  };
}

(ENGINES.includes('PostgreSQL') ? test : test.skip)(
  'a connection to a host that has vanished fails in time, and is not used again',
  async () => {
    const database = await createPostgresDatabase();
    await (await openDatabase(postgresDialect(database.url))).destroy();
    const relay = await relayTo(database.url);
    const db = await openDatabase(postgresDialect(relay.url, 1500));
    const read = () =>
      db.transaction().execute((transaction) => transaction.selectFrom('users').selectAll().execute());
    try {
      relay.vanish();
      await expect(read()).rejects.toThrow();
      expect(await eventually(read)).toEqual([]);
    } finally {
      await db.destroy();
      relay.close();
      await database.drop();
    }
  },
);
