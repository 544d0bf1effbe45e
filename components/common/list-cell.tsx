import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  ref?: Ref<View>;
  index: number;
}

/**
 * A FlashList's `CellRendererComponent`. A phone reports a row's layout a moment late, and FlashList throws if the
 * list has become too short for the row by then, as it does while a search is typed.
 */
export function ListCell({ index, onLayout, ...props }: Props) {
  const shownIndex = useRef<number | null>(null);
  useLayoutEffect(() => {
    shownIndex.current = index;
    return () => {
      shownIndex.current = null;
    };
  }, [index]);
  return <View {...props} onLayout={(event) => shownIndex.current === index && onLayout?.(event)} />;
}
