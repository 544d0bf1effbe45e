import { useEffect, useState } from 'react';

import { openDatabase } from '@/services/database/open';
import type { Database } from '@/services/database/tables';

/** A failure to open goes to the error boundary. */
export function useDatabase(): Database | 'opening' | 'open elsewhere' {
  const [state, setState] = useState<ReturnType<typeof useDatabase> | { error: unknown }>('opening');
  useEffect(() => {
    openDatabase(() => setState('open elsewhere')).then(setState, (error: unknown) => setState({ error }));
  }, []);
  if (typeof state === 'object' && 'error' in state) throw state.error;
  return state;
}
