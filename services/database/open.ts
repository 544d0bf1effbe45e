import { DEMO_PORT } from '../demo';
import { claimStorage } from './claim-storage';
import { connectDatabase } from './connect';
import { openFile } from './open-file';
import { explainStorageFailure } from './storage-failure';
import type { Database } from './tables';

const FILE_NAME = DEMO_PORT ? 'demo.db' : 'writing.db';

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
  return connectDatabase(await openFile(FILE_NAME).catch(explainStorageFailure));
}
