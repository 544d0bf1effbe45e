import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
} from 'kysely';

import { explainStorageFailure } from './storage-failure';

export type SqlValue = string | number | null;
export type RunSql = (sql: string, parameters: SqlValue[]) => Promise<unknown[]>;

/** Kysely over one SQLite connection. Callers take turns, so no query lands in another's transaction. */
export function singleConnectionDialect(runSql: RunSql): Dialect {
  const connection: DatabaseConnection = {
    executeQuery: async <Row>({ sql, parameters }: CompiledQuery) => ({
      rows: (await runSql(sql, parameters as SqlValue[]).catch(explainStorageFailure)) as Row[],
    }),
    streamQuery() {
      throw new Error('The device database does not stream.');
    },
  };
  const run = (sql: string) => async () => void (await connection.executeQuery(CompiledQuery.raw(sql)));

  let lastTurn = Promise.resolve();
  let endTurn = () => {};
  const driver: Driver = {
    init: async () => {},
    destroy: async () => {},
    acquireConnection: () =>
      new Promise((grant) => {
        lastTurn = lastTurn.then(
          () =>
            new Promise((release) => {
              endTurn = release;
              grant(connection);
            }),
        );
      }),
    releaseConnection: async () => endTurn(),
    beginTransaction: run('begin immediate'),
    commitTransaction: run('commit'),
    // On a full disk SQLite has already rolled back, and this error would hide that cause.
    rollbackTransaction: () => run('rollback')().catch(() => {}),
  };

  return {
    createDriver: () => driver,
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
