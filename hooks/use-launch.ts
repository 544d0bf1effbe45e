import { useEffect, useState } from 'react';

import { openSignIn, type OpenSignIn } from '@/services/cache/open-cache';
import { claimStorage } from '@/services/database/claim-storage';
import { forgetOpening, openDatabase } from '@/services/database/open';
import type { Database } from '@/services/database/tables';

/** A reload frees the storage within moments; only a longer wait means another browser tab. */
const OTHER_TAB_MS = 500;

export interface Launch {
  db: Database;
  signIn: OpenSignIn | null;
}

/** Opens the database, and the account that is signed in. A failure goes to the error boundary. */
export function useLaunch(): Launch | 'opening' | 'open elsewhere' {
  const [state, setState] = useState<ReturnType<typeof useLaunch> | { error: unknown }>('opening');
  useEffect(() => {
    const notice = setTimeout(() => setState('open elsewhere'), OTHER_TAB_MS);
    claimStorage()
      .finally(() => clearTimeout(notice))
      .then(openDatabase)
      .then(async (db) => ({ db, signIn: await openSignIn(db) }))
      .then(setState, (error: unknown) => {
        forgetOpening();
        setState({ error });
      });
  }, []);
  if (typeof state === 'object' && 'error' in state) throw state.error;
  return state;
}
