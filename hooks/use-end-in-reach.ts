import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

/**
 * Whether the end of a long page could come into view, and so has to be mounted: the page has been scrolled, or the
 * rest of it does not fill the window. As in a virtualised list, what nobody scrolls toward is never drawn.
 */
export function useEndInReach(opensScrolled: boolean) {
  const [inReach, setInReach] = useState(opensScrolled);
  const { height } = useWindowDimensions();
  const contentHeight = useRef(0);
  const onLayout = () => {
    // A screen that is out of sight measures zero.
    if (contentHeight.current > 0 && contentHeight.current < height) setInReach(true);
  };
  const onContentSizeChange = (_: number, measured: number) => {
    contentHeight.current = measured;
    onLayout();
  };
  return { inReach, onScroll: () => setInReach(true), onLayout, onContentSizeChange };
}
