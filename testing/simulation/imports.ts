import { readSetting } from '@/services/database/settings';
import { readExport } from '@/services/export/read-export';
import { LAST_IMPORT, undoImport } from '@/services/import/undo-import';
import { FIRST_DOWNLOAD_ENDED } from '@/services/sync/first-download';

import { importCsv, previewCsv } from '../import/import-csv';
import { choose, edit } from './edits';
import { check, isLive, recordsOn } from './world';

// Nothing here is added to the world's edits, so the rule about lost work allows it to outrank none of them.

/** A log that grows, up to more than a page. */
const logOf = (rows: number) =>
  [
    'Date,Words written,Project',
    ...Array.from({ length: rows }, (_, row) => `2025-03-1${row},${row + 1},Log`),
  ].join('\n');

async function importFile(world, device, csv: string, bringBack: boolean) {
  if (!(await readSetting(device.store, FIRST_DOWNLOAD_ENDED))) return;
  const choices = { bringBack, addToBusyDays: true };
  const { projects } = await previewCsv(device.store, csv, choices);
  // An answer would be an edit of the project.
  if (projects.some(({ asksStartCount }) => asksStartCount)) return;
  if (!(await importCsv(device.store, csv, choices))) return;
  for (const { id, projectId } of projects.flatMap(({ sessions }) => sessions))
    world.imported.push({ id, projectId });
  for (const edit of world.edits.filter((each) => each.device === device))
    edit.importedSince ||= projects.some(({ project, before }) => !before && project.id === edit.after.id);
  world.broughtBack ||= bringBack;
  world.note('imports');
}

async function undo(world, device) {
  const receipt = await readSetting(device.store, LAST_IMPORT);
  if (!receipt) return;
  await undoImport(device.store, receipt);
  world.undone = true;
  world.note('imports undone');
}

const importLog = (world, device, pick) =>
  importFile(world, device, logOf(choose([1, 2, 3, 7], pick)), pick % 7 === 0);

export const IMPORT_EVENTS = {
  importLog,
  undoImport: undo,
  /** Another device imports the same file, and either may sync, edit or undo before the other. */
  async bothImport(world, device, pick) {
    const other = world.devices[(world.devices.indexOf(device) + 1) % world.devices.length];
    await importLog(world, device, pick);
    if (pick & 4) for (const each of [device, other]) await each.sync();
    await edit(
      world,
      pick & 8 ? device : other,
      pick >> 2,
      choose(['editChild', 'editChild', 'deleteChild', 'deleteProject'], pick >> 4),
    );
    world.server.clock.now += 2000;
    await importLog(world, other, pick >> 1);
    if (pick & 64) await undo(world, pick & 128 ? device : other);
  },
  /** One that any device made at any earlier step. */
  async importExport(world, device, pick) {
    if (await readSetting(device.store, FIRST_DOWNLOAD_ENDED))
      world.exports.push(await readExport(device.store, 'UTC'));
    if (world.exports.length > 0)
      await importFile(world, device, choose(world.exports, pick), pick % 5 === 0);
  },
};

/** No row of the log is there twice, and none is gone unless something took it. */
export async function checkImports(world, newcomer) {
  const records = await recordsOn(newcomer);
  const edited = new Set(world.edits.map(({ after }) => after.id));
  const rows = records.filter(
    (record) => isLive(record) && record.timing === 'none' && !edited.has(record.id),
  );
  const keys = rows.map(({ projectId, startAt }) => `${projectId} ${startAt}`);
  check(world.broughtBack || new Set(keys).size === keys.length, 'A row was imported twice', () => rows);

  const live = new Set(records.filter(isLive).map(({ id }) => id));
  for (const { id, projectId } of world.undone ? [] : world.imported) {
    const mayBeGone = [id, projectId].some((each) => edited.has(each) || world.refusedIds.has(each));
    check(live.has(id) || mayBeGone, 'An imported row vanished', () => ({ id, projectId }));
  }
}
