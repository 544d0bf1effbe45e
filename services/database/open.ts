import { claimStorage } from './claim-storage';
import { connectDatabase } from './connect';
import { forgetOpening, openStorage } from './open-storage';
import type { Database } from './tables';

/** A reload frees the storage within moments; only a longer wait means another tab. */
const OTHER_TAB_MS = 500;

let connecting: Promise<Database> | undefined;

/** `onWaiting` is called while another browser tab has the database. */
export function openDatabase(onWaiting: () => void): Promise<Database> {
  connecting ??= connect(onWaiting).catch((error: unknown) => {
    connecting = undefined;
    forgetOpening();
    throw error;
  });
  return connecting;
}

async function connect(onWaiting: () => void): Promise<Database> {
  const notice = setTimeout(onWaiting, OTHER_TAB_MS);
  await claimStorage().finally(() => clearTimeout(notice));
  return connectDatabase(await openStorage());
}
