import { randomUUID } from 'node:crypto';

import { SqliteDialect } from 'kysely';
import Sqlite from 'libsql';

import { FIRST_PREFERENCES } from '@/domain/account/preferences';
import { encodeSync, syncRequestSchema, syncResponseSchema } from '@/domain/wire/sync';
import { userIdOfToken } from '@/server/accounts/tokens';
import { openDatabase } from '@/server/database/open';
import { NEW_USER_SYNC_COLUMNS } from '@/server/database/tables';
import { Rejection } from '@/server/http/errors';
import { sync } from '@/server/sync/sync';
import { BackendError } from '@/services/backend/failure';
import { connectDatabase } from '@/services/database/connect';

import { NOON } from '../device/store';

// The real sync code of both sides on real SQLite, without what would take most of a schedule's time and has
// tests of its own: HTTP, hashing passwords, migrating databases and preparing statements afresh.

export class Killed extends Error {}

function sqliteKeepingStatements() {
  const file = new Sqlite(':memory:');
  file.exec('pragma foreign_keys = on');
  const statements = new Map();
  function prepare(sql: string) {
    if (!statements.has(sql)) {
      const statement = file.prepare(sql);
      statements.set(sql, {
        reader: statement.columns().length > 0,
        all: (parameters) => statement.all(parameters),
        run: (parameters) => statement.run(parameters),
      });
    }
    return statements.get(sql);
  }
  return { prepare, close: () => file.close() };
}

export async function openServer(dialect = new SqliteDialect({ database: sqliteKeepingStatements() })) {
  const clock = { now: NOON };
  const context = { db: await openDatabase(dialect), now: () => clock.now, storageLimitBytes: 2 ** 30 };
  return { ...context, clock };
}

/** Leaves one new, subscribed account on the server, and returns it. */
export async function resetServer({ db, clock }) {
  clock.now = NOON;
  const user = { id: randomUUID(), email: 'writer@example.com', createdAt: NOON };
  const entitlement = { ...FIRST_PREFERENCES.entitlement, active: true, source: 'purchase' };
  const preferences = { ...FIRST_PREFERENCES, entitlement };
  await db.deleteFrom('users').execute();
  await db
    .insertInto('users')
    .values({ ...user, ...NEW_USER_SYNC_COLUMNS, passwordHash: '', preferences: JSON.stringify(preferences) })
    .execute();
  return { ...user, ...preferences };
}

const overWire = (message) => JSON.parse(JSON.stringify(encodeSync(message)));

export const backendOf = (server) => ({
  async sync(token, request) {
    try {
      const userId = await userIdOfToken(server.db, token);
      return syncResponseSchema.parse(
        overWire(await sync(server, userId, syncRequestSchema.parse(overWire(request)))),
      );
    } catch (error) {
      if (!(error instanceof Rejection)) throw error;
      const { statusCode: status, details, message } = error;
      throw new BackendError(
        status === 401 ? { kind: 'unauthorised' } : { kind: 'refused', status, rows: details.refused },
        message,
      );
    }
  },
});

/** A device's database, which is killed at the query that finds `fuse.queriesLeft` used up. */
export async function openDeviceDatabase() {
  const file = sqliteKeepingStatements();
  const fuse = { queriesLeft: Infinity };
  const db = await connectDatabase(async (sql, parameters) => {
    // Failing a query rolls its transaction back, as SQLite does for a process that was killed.
    if (sql !== 'rollback' && fuse.queriesLeft-- <= 0) throw new Killed();
    const statement = file.prepare(sql);
    if (statement.reader) return statement.all(parameters);
    statement.run(parameters);
    return [];
  });
  const tables = [...(await db.introspection.getTables()).map(({ name }) => name), 'touchedSessions'];
  async function empty() {
    fuse.queriesLeft = Infinity;
    for (const table of tables) await db.deleteFrom(table).execute();
  }
  return { db, fuse, empty };
}
