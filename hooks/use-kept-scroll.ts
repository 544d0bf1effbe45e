import { useLayoutEffect, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import { useKeptValue } from '@/contexts/kept-state';

/** Props for a scroll view that opens where it was left. */
export function useKeptScroll(key: string) {
  const ref = useRef<ScrollView>(null);
  const [y, keep] = useKeptValue(key, () => 0);
  // Phones start from `contentOffset`, which the web does not have.
  useLayoutEffect(() => {
    if (y > 0) ref.current?.scrollTo({ y, animated: false });
  }, [y]);
  const props: ScrollViewProps = {
    contentOffset: { x: 0, y },
    // On the web one more event, of 0, comes after the view is gone.
    onScroll: ({ nativeEvent }) => ref.current && keep(nativeEvent.contentOffset.y),
    scrollEventThrottle: 16,
  };
  return { ref, ...props };
}
