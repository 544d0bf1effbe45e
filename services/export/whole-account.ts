import { readSetting } from '../database/settings';
import type { Scope } from '../database/store';
import { FIRST_DOWNLOAD_ENDED } from '../sync/first-download';

export const STILL_DOWNLOADING =
  'This device has not finished downloading your account. Go online, and try again when Settings says Synced.';

/** With part of the account, an export would lack records and an import would repeat them. */
export async function requireWholeAccount(scope: Scope): Promise<void> {
  if (!(await readSetting(scope, FIRST_DOWNLOAD_ENDED))) throw new Error(STILL_DOWNLOADING);
}
