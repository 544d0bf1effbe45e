import { openDatabaseAsync } from 'expo-sqlite';

import { claimStorage } from './claim-storage';
import { connectDatabase } from './connect';
import type { Database } from './tables';

// The demo names its own, to stay apart from real work.
const FILE_NAME = process.env.EXPO_PUBLIC_DATABASE_NAME ?? 'writing.db';

let opening: Promise<Database> | undefined;

/** `onWaiting` is called while another browser tab has the database. */
export function openDatabase(onWaiting: () => void): Promise<Database> {
  opening ??= open(onWaiting).catch((error: unknown) => {
    opening = undefined;
    throw error;
  });
  return opening;
}

async function open(onWaiting: () => void): Promise<Database> {
  await claimStorage(onWaiting);
  const file = await openDatabaseAsync(FILE_NAME);
  return connectDatabase((sql, parameters) => file.getAllAsync(sql, parameters));
}
