import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { DRAG_SLOP, type TouchAreaProps } from './touch-props';

export function TouchArea({ onTap, onDrag, children }: TouchAreaProps) {
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_SLOP).onStart(onTap);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(onDrag !== undefined)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-2 * DRAG_SLOP, 2 * DRAG_SLOP])
    .onUpdate((touch) => onDrag?.(touch));
  return <GestureDetector gesture={Gesture.Race(drag, tap)}>{children}</GestureDetector>;
}
