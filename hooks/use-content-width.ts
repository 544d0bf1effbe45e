import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { size, space } from '@/constants/tokens';

/**
 * The width of a page's column. It starts from the window's, so that the first frame is already drawn
 * right; `onLayout` corrects it for a notch or a scroll bar, and follows a turn of the device.
 */
export function useContentWidth(): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
  const expected = Math.min(useWindowDimensions().width, size.content) - 2 * space.lg;
  const [width, setWidth] = useState(expected);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that is out of sight measures zero.
    if (layout.width > 0) setWidth(Math.round(layout.width));
  };
  return [width, onLayout];
}
