import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { color, radius } from '@/constants/tokens';
import { clamp, type Point } from '@/domain/charts/shapes';
import { hapticStep } from '@/services/haptics';

import { TouchArea } from './touch-area';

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

  const onDrag = (point: Point) => {
    const index = indexAt(point);
    if (index === selected) return;
    onSelect(index);
    hapticStep();
  };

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
    <TouchArea onTap={(point) => onSelect(indexAt(point))} onDrag={isGrid ? undefined : onDrag}>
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
    </TouchArea>
  );
}

const styles = StyleSheet.create({
  chart: { borderRadius: radius.chip, outlineColor: color.brand },
  drawing: { pointerEvents: 'none' },
});
