import { queryOptions } from '@tanstack/react-query';

import type { Store } from '@/services/database/store';
import { UNSAVED, readUnsavedForms } from '@/services/unsaved/unsaved-forms';

export const unsavedQuery = (store: Store) =>
  queryOptions({ queryKey: [UNSAVED], queryFn: () => readUnsavedForms(store), gcTime: Infinity });
