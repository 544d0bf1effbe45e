import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { color, radius } from '@/constants/tokens';
import { clamp, type Point } from '@/domain/charts/shapes';
import { hapticStep } from '@/services/haptics';

/** What a chart needs in order to be read one item at a time. */
export interface Stepping {
  /** Spoken for the chart as a whole. */
  summary: string;
  selected: number;
  /** Spoken for the selected item. */
  reading: string;
  onSelect: (index: number) => void;
}

interface Props extends Stepping {
  count: number;
  indexAt: (point: Point) => number;
  /** For a grid that is filled column by column. A sideways drag is left to the grid's scroll view. */
  rows?: number;
  children: ReactNode;
}

const DRAG_SLOP = 8;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Selects within a chart by tap, drag, screen reader or keyboard. */
export function Scrubber({
  summary,
  selected,
  reading,
  onSelect,
  count,
  indexAt,
  rows = 1,
  children,
}: Props) {
  const isGrid = rows > 1;
  const step = (by: number) => onSelect(clamp(selected + by, 0, count - 1));

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_SLOP)
    .onStart((touch) => onSelect(indexAt(touch)));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(!isGrid)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-2 * DRAG_SLOP, 2 * DRAG_SLOP])
    .onUpdate((touch) => {
      const index = indexAt(touch);
      if (index === selected) return;
      onSelect(index);
      hapticStep();
    });

  const onKeyDown = (event: KeyboardEvent) => {
    const up = isGrid ? -1 : 1;
    const by = { ArrowLeft: -rows, ArrowRight: rows, ArrowUp: up, ArrowDown: -up, Home: -count, End: count }[
      event.key
    ];
    if (by === undefined) return;
    event.preventDefault();
    step(by);
  };

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction={isGrid ? 'manipulation' : 'pan-y'}>
      <View
        accessible
        tabIndex={0}
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuemin={0}
        aria-valuemax={count - 1}
        aria-valuenow={selected}
        aria-valuetext={reading}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
        {...Platform.select<object>({ web: { onKeyDown } })}
        style={styles.chart}
      >
        <View aria-hidden style={styles.drawing}>
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { borderRadius: radius.chip, outlineColor: color.brand },
  drawing: { pointerEvents: 'none' },
});
