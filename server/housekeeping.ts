import { HOUR_MS } from '@/domain/calendar';

import type { Context } from './context';
import { logFailure } from './log';
import { mailOverdueTickets } from './support/tickets';
import { purgeTombstones } from './sync/purge';

export async function keepHouse(context: Context): Promise<void> {
  await purgeTombstones(context).catch((error) => logFailure('Purging tombstones', error));
  await mailOverdueTickets(context).catch((error) => logFailure('Mailing tickets', error));
}

/** Runs now and every hour. Returns the function that stops it. */
export function scheduleHousekeeping(context: Context): () => void {
  void keepHouse(context);
  const timer = setInterval(() => keepHouse(context), HOUR_MS);
  return () => clearInterval(timer);
}
