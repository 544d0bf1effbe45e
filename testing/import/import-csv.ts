import { neverPause } from '@/domain/import/pause';
import { openFile, readFile } from '@/domain/import/read-file';
import { writeSetting } from '@/services/database/settings';
import type { Store } from '@/services/database/store';
import { runImport, type ImportRequest } from '@/services/import/run-import';
import { FIRST_DOWNLOAD_ENDED } from '@/services/sync/first-download';

import { openTestStore } from '../device/store';

export const RULES = { timeZone: 'Europe/London', dayEndHour: 0 };

/** A store that holds the whole of its account. */
export async function openDownloadedStore(overrides?: Partial<Store>): Promise<Store> {
  const store = await openTestStore(overrides);
  await writeSetting(store, FIRST_DOWNLOAD_ENDED, true);
  return store;
}

export async function requestFor(
  store: Store,
  csv: string | Buffer,
  destination = {},
): Promise<ImportRequest> {
  const file = await openFile('log.csv', Buffer.from(csv), neverPause);
  const { content } = await readFile(file, { roles: {} }, { ...RULES, now: store.now() }, neverPause);
  return {
    fileName: file.name,
    content: content!,
    destination: { project: { title: 'Log' }, addToBusyDays: false, ...destination },
    rules: RULES,
  };
}

export const importCsv = async (store: Store, csv: string | Buffer, destination?: object) =>
  runImport(store, await requestFor(store, csv, destination), neverPause);

/** A spreadsheet of timed sessions with a running total, 20 to a day, that ends in 2026. */
export function longLog(rows: number): string {
  const lines = ['Date,Start,Minutes,Words written,Total,Phase,Notes'];
  let total = 0;
  for (let row = 0; row < rows; row++) {
    const start = new Date(
      Date.UTC(2026, 0, Math.floor(row / 20) - Math.ceil(rows / 20), 8, (row % 20) * 30),
    );
    const [date, time] = start.toISOString().split(/T|:00\./);
    const words = ((row * 7919) % 500) + 1;
    const phase = row % 5 === 0 ? 'Editing' : 'Writing';
    lines.push(
      `${date},${time},${10 + (row % 15)},${words},${(total += words)},${phase},"Scene ${row}, again"`,
    );
  }
  return lines.join('\n');
}
