import { createContext, use, useEffect, useRef } from 'react';
import type { View } from 'react-native';

/** The fields of the surrounding sheet that show an error. */
export const ErrorAnchors = createContext<Set<View> | null>(null);

/** A ref for a field's outer view, by which its sheet scrolls to it while it has an error. */
export function useErrorAnchor(error: string | undefined) {
  const anchors = use(ErrorAnchors);
  const ref = useRef<View>(null);
  useEffect(() => {
    const view = ref.current;
    if (!anchors || !view || error === undefined) return;
    anchors.add(view);
    return () => void anchors.delete(view);
  }, [anchors, error]);
  return ref;
}
