/** Imports a long log into the SQLite file it is given, and stops for good at a statement that matches. */
import { connectDatabase } from '@/services/database/connect';

import { nodeSqlite } from '../device/store';
import { importCsv, longLog, openDownloadedStore } from './import-csv';

const [path, rows, pattern, times] = process.argv.slice(2);

async function main() {
  const run = nodeSqlite(path);
  let left = Infinity;
  const db = await connectDatabase(async (sql, parameters) => {
    // With so small a cache, half-done work reaches the file.
    const result = await run(sql.replace(/(?<=cache_size = ).*/, '10'), parameters);
    if (new RegExp(pattern).test(sql) && --left === 0) {
      console.log('there');
      await new Promise(() => setInterval(() => {}, 1000));
    }
    return result;
  });
  const store = await openDownloadedStore({ db });
  left = Number(times);
  await importCsv(store, longLog(Number(rows)));
}

void main();
