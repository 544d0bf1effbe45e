import { statfs } from 'node:fs/promises';

import { sql } from 'kysely';

import { paced } from '../paced';
import type { Database } from './tables';

/** The files under the database. */
export interface Storage {
  /** Resolves once no byte of a deleted row is left in them. */
  eraseDeletedRows(): Promise<void>;
  hasRoom(): Promise<boolean>;
}

/** PostgreSQL looks after its own files, and a database in memory has none. */
export const STORAGE_ELSEWHERE: Storage = { eraseDeletedRows: async () => {}, hasRoom: async () => true };

const LEAST_FREE_BYTES = 4 * 1024 * 1024;

async function emptyWriteAheadLog(db: Database): Promise<void> {
  const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
  if (rows[0]?.busy) throw new Error('Another program is reading the database.');
}

export function sqliteStorage(db: Database, folder: string): Storage {
  return {
    // `secure_delete` misses the copies that a row leaves behind when it moves between pages.
    eraseDeletedRows: paced(async () => {
      try {
        await sql`vacuum`.execute(db);
      } finally {
        await emptyWriteAheadLog(db);
      }
    }),
    async hasRoom() {
      const { bavail, bsize } = await statfs(folder);
      return bavail * bsize >= LEAST_FREE_BYTES;
    },
  };
}
