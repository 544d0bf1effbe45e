import { queryOptions } from '@tanstack/react-query';

import type { Store } from '@/services/database/store';
import { DRAFTS, readDrafts } from '@/services/drafts/drafts';

export const draftsQuery = (store: Store) =>
  queryOptions({ queryKey: [DRAFTS], queryFn: () => readDrafts(store), gcTime: Infinity });
