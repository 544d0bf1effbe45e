import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'libsql';

const read = (name: string) => readFileSync(join(__dirname, '../fixtures/format-1', name), 'utf8');

export const FORMAT_1 = {
  deviceSql: read('device.sql'),
  serverSql: read('server.sql'),
  ...JSON.parse(read('expected.json')),
};

/** Makes a SQLite file in `folder` from a dump, and returns its path. */
export function sqliteFileFrom(dump: string, folder: string): string {
  const path = join(folder, 'old.sqlite');
  const file = new Sqlite(path);
  file.exec(dump);
  file.close();
  return path;
}
