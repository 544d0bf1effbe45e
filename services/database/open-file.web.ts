/// <reference lib="dom.asynciterable" />
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { claimStorage } from './claim-storage';
import type { RunSql } from './dialect';

const POOL_FOLDER = 'expo-sqlite';
const POOL_FILES = 6;

/**
 * expo-sqlite keeps a database and its journal in a pool of files, which it makes one by one and only when there
 * are none. A first start that is interrupted would leave too few for good. Only a new page takes new files.
 */
async function completePool(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(POOL_FOLDER, { create: true });
  const names = [];
  for await (const name of folder.keys()) names.push(name);
  if (names.length >= POOL_FILES) return;
  for (let made = names.length; made < POOL_FILES; made++)
    await folder.getFileHandle(randomUUID(), { create: true });
  location.reload();
}

let tried = false;

export async function openFile(name: string): Promise<RunSql> {
  // expo-sqlite's worker stays broken once it has failed to start, so a second try needs a new page.
  if (tried) return new Promise(() => location.reload());
  tried = true;
  await claimStorage();
  const file = await openDatabaseAsync(name);
  void completePool();

  return async (sql, parameters) => {
    const statement = await file.prepareAsync(sql);
    try {
      return await (await statement.executeAsync(parameters)).getAllAsync();
    } finally {
      // After a failure this fails too, and its "Error finalizing statement" would hide the cause.
      // The worker takes its messages in order, so nothing need wait for it.
      statement.finalizeAsync().catch(() => {});
    }
  };
}
