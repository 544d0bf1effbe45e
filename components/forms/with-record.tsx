import { useState, type ReactNode } from 'react';

import { LoadingCards } from '@/components/common/loading-cards';
import { OrphanedTyping } from '@/components/unsaved/orphaned-typing';
import type { Kind, Records } from '@/domain/records';
import { useRecord } from '@/hooks/records';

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
  if (record === undefined) return <LoadingCards />;
  return record ? children(record) : <OrphanedTyping kind={kind} id={id} />;
}
