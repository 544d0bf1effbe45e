import { useCallback, useEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { AppText } from '@/components/common/app-text';
import { Row } from '@/components/common/row';
import { color, space } from '@/constants/tokens';
import { dayCount, weekdaysFrom, type Day, type DayRange, type WeekStart } from '@/domain/calendar';
import {
  CELL_PITCH,
  CELL_RADIUS,
  cellOf,
  dayAt,
  heatPathsOf,
  layOutHeatGrid,
} from '@/domain/charts/heat-grid';
import { textWidth } from '@/domain/charts/labels';
import { clamp } from '@/domain/charts/shapes';
import { formatShortWeekday } from '@/domain/format';
import type { DayTotals } from '@/domain/statistics/totals';

import { ChartText, useLabelSize } from './axes';
import { Scrubber, type Stepping } from './scrubber';

/** `selected` and `onSelect` deal in days. */
interface Props extends Stepping {
  days: readonly DayTotals[];
  /** The days that can be stepped to, and the year of them that is drawn. */
  bounds: DayRange;
  year: DayRange;
  weekStart: WeekStart;
  fill: string;
  width: number;
}

const SHADES = [0.25, 0.48, 0.73, 1];

export function HeatMap({
  days,
  bounds,
  year: { first, last },
  weekStart,
  fill,
  width,
  selected,
  onSelect,
  ...spoken
}: Props) {
  const fontSize = useLabelSize();
  // The compiler cannot tell that these are only read, and would work them out on every tap.
  const grid = useMemo(() => layOutHeatGrid({ first, last }, fontSize), [first, last, fontSize]);
  const paths = useMemo(() => heatPathsOf(days, grid), [days, grid]);
  const weekdays = weekdaysFrom(weekStart).map(formatShortWeekday);
  const namesWidth = Math.max(...weekdays.map((name) => textWidth(name, fontSize))) + space.xs;
  // Whole weeks only, so that no column starts out cut in half.
  const viewWidth = Math.floor((width - namesWidth) / CELL_PITCH) * CELL_PITCH;
  const cell = cellOf(selected, grid);
  const indexOf = (day: Day) => day - bounds.first;

  const scroller = useRef<ScrollView>(null);
  const scrolledTo = useRef(grid.width);
  const revealSelection = useCallback(() => {
    const x = clamp(scrolledTo.current, cell.x + CELL_PITCH - viewWidth, cell.x - 2);
    scroller.current?.scrollTo({ x, animated: false });
  }, [cell.x, viewWidth]);
  useEffect(revealSelection, [revealSelection]);

  return (
    <View style={styles.map}>
      <Svg width={width - viewWidth} height={grid.height} aria-hidden style={styles.weekdays}>
        {weekdays.map((name, row) => (
          <ChartText
            key={row}
            x={0}
            y={grid.top + (row + 0.5) * CELL_PITCH}
            fontSize={fontSize}
            textAnchor="start"
          >
            {name}
          </ChartText>
        ))}
      </Svg>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={revealSelection}
        onScroll={({ nativeEvent }) => (scrolledTo.current = nativeEvent.contentOffset.x)}
        scrollEventThrottle={100}
      >
        <Scrubber
          {...spoken}
          rows={7}
          count={dayCount(bounds)}
          selected={indexOf(selected)}
          indexAt={(point) => indexOf(dayAt(point, grid))}
          onSelect={(index) => onSelect(bounds.first + index)}
        >
          <Svg width={grid.width} height={grid.height}>
            <G>
              {grid.months.map(({ text, x }) => (
                <ChartText key={x} x={x} y={fontSize * 0.7} fontSize={fontSize}>
                  {text}
                </ChartText>
              ))}
            </G>
            <Path d={grid.blankPath} fill={color.greyFill} />
            <G fill={fill}>
              {paths.map((path, level) => (
                <Path key={level} d={path} fillOpacity={SHADES[level]} />
              ))}
            </G>
            <Rect {...cell} rx={CELL_RADIUS} fill="none" stroke={color.text} strokeWidth={2} />
          </Svg>
        </Scrubber>
      </ScrollView>
    </View>
  );
}

export function HeatKey({ fill }: { fill: string }) {
  return (
    <Row gap="xs" aria-hidden>
      <AppText variant="caption">Less</AppText>
      {SHADES.map((opacity) => (
        <View key={opacity} style={[styles.swatch, { backgroundColor: fill, opacity }]} />
      ))}
      <AppText variant="caption">More</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  map: { flexDirection: 'row' },
  weekdays: { flexShrink: 0 },
  swatch: { width: space.md, height: space.md, borderRadius: space.xs },
});
