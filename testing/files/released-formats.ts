import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'libsql';

function readFormat(format: number) {
  const read = (name: string) =>
    readFileSync(join(__dirname, `../../fixtures/format-${format}`, name), 'utf8');
  return {
    deviceSql: read('device.sql'),
    serverSql: read('server.sql'),
    /** Each live project's total, and its sessions' changes, as the release of this format showed them. */
    counts: JSON.parse(read('counts.json')),
    ...JSON.parse(read('expected.json')),
  };
}

export const FORMAT_1 = readFormat(1);
export const FORMAT_2 = readFormat(2);
export const FORMAT_3 = readFormat(3);

/** Makes a SQLite file in `folder` from a dump, and returns its path. */
export function sqliteFileFrom(dump: string, folder: string): string {
  const path = join(folder, 'old.sqlite');
  const file = new Sqlite(path);
  file.exec(dump);
  file.close();
  return path;
}
