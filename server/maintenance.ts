import { HOUR_MS } from '@/domain/time-units';

import { forgetEndedAttempts } from './accounts/attempts';
import { finishErasing } from './accounts/deletion';
import type { Context } from './context';
import { logFailure } from './log';
import { mailOverdueTickets } from './support/tickets';
import { purgeTombstones } from './sync/purge';

export async function runMaintenance(context: Context): Promise<void> {
  await finishErasing(context).catch((error) => logFailure('Erasing deleted accounts', error));
  await forgetEndedAttempts(context).catch((error) => logFailure('Forgetting attempts', error));
  await purgeTombstones(context).catch((error) => logFailure('Purging tombstones', error));
  await mailOverdueTickets(context).catch((error) => logFailure('Mailing tickets', error));
}

/** Runs now and every hour. Returns the function that stops it. */
export function scheduleMaintenance(context: Context): () => void {
  void runMaintenance(context);
  const timer = setInterval(() => runMaintenance(context), HOUR_MS);
  return () => clearInterval(timer);
}
