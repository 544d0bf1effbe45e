import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';

import { logFailure } from '../log';

export function postgresDialect(connectionString: string): Dialect {
  // Times are `bigint`, which pg would otherwise hand over as text.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // Unheard, a dropped connection would end the process. The query that was using it fails by itself.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', (error) => logFailure('A PostgreSQL connection', error));
  return new PostgresDialect({ pool });
}
