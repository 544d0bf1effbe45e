import { SqliteAdapter, SqliteDialect, type Dialect } from 'kysely';
import Sqlite from 'libsql';

/** SQLite can roll a migration back, though Kysely assumes not. A crash then leaves no half-made schema. */
class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

class ServerSqliteDialect extends SqliteDialect {
  override createAdapter() {
    return new AtomicMigrationAdapter();
  }
}

export function sqliteDialect(file: string): Dialect {
  const database = new Sqlite(file);
  // `synchronous = full` puts a commit on disk before it is acknowledged, and `temp_store = file` keeps
  // `vacuum` from copying the whole database into memory.
  database.exec(`
    pragma busy_timeout = 5000;
    pragma journal_mode = wal;
    pragma synchronous = full;
    pragma foreign_keys = on;
    pragma secure_delete = on;
    pragma temp_store = file;
  `);
  return new ServerSqliteDialect({ database });
}
