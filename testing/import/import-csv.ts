import { neverPause } from '@/domain/import/pause';
import { openFile, readFile } from '@/domain/import/read-file';
import { byCountOrder } from '@/domain/sessions/counts';
import { readProjects } from '@/services/database/reads';
import { manuscriptOf, readSessionLog } from '@/services/database/session-log';
import { writeSetting } from '@/services/database/settings';
import type { Store } from '@/services/database/store';
import { previewImport, runImport, type ImportRequest } from '@/services/import/run-import';
import { FIRST_DOWNLOAD_ENDED } from '@/services/sync/first-download';

import { openTestStore } from '../device/store';

export const RULES = { timeZone: 'Europe/London', dayEndHour: 0 };

/** A store that holds the whole of its account. */
export async function openDownloadedStore(overrides?: Partial<Store>): Promise<Store> {
  const store = await openTestStore(overrides);
  await writeSetting(store, FIRST_DOWNLOAD_ENDED, true);
  return store;
}

export async function requestFor(store: Store, csv: string | Buffer, choices = {}): Promise<ImportRequest> {
  const file = await openFile('log.csv', Buffer.from(csv), neverPause);
  const { content } = await readFile(file, { roles: {} }, { ...RULES, now: store.now() }, neverPause);
  return {
    fileName: file.name,
    content: content!,
    choices: { project: { title: 'Log' }, ...choices },
    rules: RULES,
  };
}

export const importCsv = async (store: Store, csv: string | Buffer, choices?: object) =>
  runImport(store, await requestFor(store, csv, choices), neverPause);

export const previewCsv = async (store: Store, csv: string | Buffer, choices?: object) =>
  previewImport(store, await requestFor(store, csv, choices), neverPause);

/** Each project as the screens show it: its total, and its sessions with their changes, in the order of counts. */
export async function manuscriptsOf(store: Store) {
  const log = await readSessionLog(store, RULES.timeZone);
  return (await readProjects(store)).map((project) => {
    const { total, sessions: byStart } = manuscriptOf(log, project);
    const sessions = byStart.toSorted(byCountOrder);
    const changes = sessions.map(({ wordsAdded, changeUnknown }) => (changeUnknown ? null : wordsAdded));
    const { id, title, startCount, startCountAt } = project;
    return { id, title, startCount, startCountAt, total, changes, sessions };
  });
}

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
