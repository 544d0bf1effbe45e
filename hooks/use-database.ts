import { useEffect, useState } from 'react';

import { claimStorage } from '@/services/database/claim-storage';
import { forgetOpening, openDatabase } from '@/services/database/open';
import type { Database } from '@/services/database/tables';

/** A reload frees the storage within moments; only a longer wait means another browser tab. */
const OTHER_TAB_MS = 500;

/** A failure to open goes to the error boundary. */
export function useDatabase(): Database | 'opening' | 'open elsewhere' {
  const [state, setState] = useState<ReturnType<typeof useDatabase> | { error: unknown }>('opening');
  useEffect(() => {
    const notice = setTimeout(() => setState('open elsewhere'), OTHER_TAB_MS);
    claimStorage()
      .finally(() => clearTimeout(notice))
      .then(openDatabase)
      .then(setState, (error: unknown) => {
        forgetOpening();
        setState({ error });
      });
  }, []);
  if (typeof state === 'object' && 'error' in state) throw state.error;
  return state;
}
