import { CompiledQuery, PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';

import { logFailure } from '../log';

/**
 * PostgreSQL drops an instance that freezes inside a transaction, whether it has stopped asking or stopped
 * reading. Those who wait for its locks wait a little longer than that, so they get through.
 */
const TIME_OUTS = CompiledQuery.raw(`
  set idle_in_transaction_session_timeout = '5s';
  set tcp_user_timeout = '5s';
  set lock_timeout = '8s'`);

/** A host that has vanished sends neither an answer nor an error. */
const ANSWER_MS = 30_000;

export function postgresDialect(connectionString: string, answerMs = ANSWER_MS): Dialect {
  // Times are `bigint`, which pg would otherwise hand over as text.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    query_timeout: answerMs,
    // Only in this mode does pg close a connection whose query has timed out, rather than use it again.
    pipeline: true,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  // Unheard, a dropped connection would end the process. The query that was using it fails by itself.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', (error) => logFailure('A PostgreSQL connection', error));
  return new PostgresDialect({
    pool,
    onCreateConnection: async (connection) => void (await connection.executeQuery(TIME_OUTS)),
  });
}
