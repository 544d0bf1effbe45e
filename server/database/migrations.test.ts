import { sql, Kysely } from 'kysely';

import { temporaryFolders } from '@/testing/files/folders';
import { FORMAT_1, FORMAT_2, FORMAT_3, sqliteFileFrom } from '@/testing/files/released-formats';
import {
  aSupportRequest,
  createPostgresDatabase,
  ENGINES,
  runOnPostgres,
  startTestServer,
} from '@/testing/server/test-server';

import { openDatabase } from './open';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';

const newFolder = temporaryFolders();

describe.each(ENGINES)('on %s', (engine) => {
  let database;
  afterEach(() => database?.drop());

  /** Returns a maker of connections to a database that holds `dump`. */
  async function restore(dump) {
    if (engine === 'SQLite') {
      const path = sqliteFileFrom(dump, newFolder());
      return () => sqliteDialect(path);
    }
    database = await createPostgresDatabase();
    await runOnPostgres(dump, database.url);
    return () => postgresDialect(database.url);
  }

  test.each([
    [1, FORMAT_1],
    [2, FORMAT_2],
    [3, FORMAT_3],
  ])('a database of format %i opens whole', async (_, format) => {
    const server = await startTestServer('SQLite', { dialect: (await restore(format.serverSql))() });
    try {
      const account = await server.signIn('writer@example.com');
      expect(account.user).toMatchObject({ weekStart: 'sun', entitlementActive: true, trialUsed: true });
      expect(await account.everything()).toEqual({ drafts: [], ...format.fromServer });
      expect((await server.call('POST /support', aSupportRequest(), account.token)).status).toBe(200);
      expect(await server.db.selectFrom('tickets').select('number').execute()).toContainEqual({
        number: 1001,
      });
    } finally {
      await server.close();
    }
  });

  test('a database from a newer version is refused, and not touched', async () => {
    const connect = await restore(
      `${FORMAT_1.serverSql} insert into kysely_migration values ('9999-later', '2030-01-01T00:00:00.000Z');`,
    );
    await expect(openDatabase(connect())).rejects.toThrow('written by a newer version');
    const db = new Kysely({ dialect: connect() });
    const { rows } = await sql`select name from kysely_migration order by name`
      .execute(db)
      .finally(() => db.destroy());
    expect(rows).toEqual([{ name: '0001-first-format' }, { name: '9999-later' }]);
  });
});
