import { useEffect, useState, type ReactNode } from 'react';

import { LoadingCards } from '@/components/common/loading-cards';
import { NotFoundScreen } from '@/components/common/not-found-screen';
import { useStore } from '@/contexts/store-context';
import { RECORD_NOUNS, type Kind, type Records } from '@/domain/records';
import { reportFailure } from '@/hooks/failures';
import { useRecord } from '@/hooks/records';
import { discardDraft } from '@/services/drafts/drafts';

interface Props<K extends Kind> {
  kind: K;
  id: string;
  children: (record: Records[K]) => ReactNode;
}

/** Reads a record once for its form, so that a change from another device cannot take the form away. */
export function WithRecord<K extends Kind>({ kind, id, children }: Props<K>) {
  const stored = useRecord(kind, id);
  const [record, setRecord] = useState(stored);
  if (record === undefined && stored !== undefined) setRecord(stored);
  const store = useStore();
  useEffect(() => {
    // Changes to a record that is gone would be offered for ever.
    if (record === null) reportFailure(discardDraft(store, { form: kind, id }));
  }, [id, kind, record, store]);
  if (record === undefined) return <LoadingCards />;
  return record ? children(record) : <NotFoundScreen what={RECORD_NOUNS[kind]} />;
}
