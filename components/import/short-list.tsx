import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/button';
import { formatNumber } from '@/domain/format';

const MORE_AT_ONCE = 50;

interface Props<T> {
  items: readonly T[];
  first: number;
  children: (shown: T[]) => ReactNode;
}

/** The first few of what may be thousands, and a button for more. */
export function ShortList<T>({ items, first, children }: Props<T>) {
  const [count, setCount] = useState(first);
  const more = Math.min(items.length - count, MORE_AT_ONCE);
  return (
    <>
      {children(items.slice(0, count))}
      {more > 0 && (
        <Button
          label={`Show ${formatNumber(more)} more`}
          tone="plain"
          onPress={() => setCount(count + more)}
        />
      )}
    </>
  );
}
