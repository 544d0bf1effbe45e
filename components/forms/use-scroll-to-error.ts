import { useEffect, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';

import { space } from '@/constants/tokens';

const topWithin = (content: View, view: View) =>
  new Promise<number>((resolve) => view.measureLayout(content, (_, top) => resolve(top)));

/** Brings the topmost field with an error into view after each refused save. */
export function useScrollToError(refusals = 0) {
  const [anchors] = useState(() => new Set<View>());
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  useEffect(() => {
    if (refusals === 0) return;
    // The fields show their errors in the render after this one.
    const frame = requestAnimationFrame(async () => {
      const tops = await Promise.all([...anchors].map((view) => topWithin(content.current!, view)));
      if (tops.length > 0) scroller.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - space.lg) });
    });
    return () => cancelAnimationFrame(frame);
  }, [anchors, refusals]);

  return { anchors, scroller, content };
}
