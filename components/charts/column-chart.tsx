import { useMemo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { color, phaseLook } from '@/constants/tokens';
import { columnAt, layOutColumns, pathsByPhase, type ColumnData } from '@/domain/charts/columns';
import type { PhaseFilter } from '@/domain/phases';

import { Axes, ChartText, levelPath, useLabelSize } from './axes';
import { FADED, STROKES } from './chart-key';
import { Scrubber, type Stepping } from './scrubber';

interface Props extends Stepping {
  data: ColumnData;
  width: number;
  height: number;
  /** Written across the chart when it has no bars. */
  whenEmpty?: string;
  /** False until a column is picked, where the chart has nothing to say of one at first. */
  highlighted?: boolean;
  /** The other phases are drawn paler. It is no part of `data`, so a change lays nothing out again. */
  standsOut?: PhaseFilter;
  trendColor?: string;
}

const NARROWEST_HIGHLIGHT = 5;

export function ColumnChart({
  data,
  width,
  height,
  whenEmpty,
  highlighted = true,
  standsOut = 'all',
  trendColor,
  ...stepping
}: Props) {
  const fontSize = useLabelSize();
  const canvas = useMemo(() => ({ width, height, fontSize }), [width, height, fontSize]);
  const layout = useMemo(() => layOutColumns(data, canvas), [data, canvas]);
  const { plot, slotWidth } = layout;
  const paths = useMemo(() => pathsByPhase(layout.boxes), [layout]);
  const bars = paths.map(({ phase, faded = standsOut !== 'all' && standsOut !== phase, path }, index) => (
    <Path key={index} d={path} fill={phaseLook[phase].chart} fillOpacity={faded ? FADED : 1} />
  ));
  const highlight = Math.max(slotWidth, NARROWEST_HIGHLIGHT);
  return (
    <Scrubber {...stepping} count={data.columns.length} indexAt={({ x }) => columnAt(x, layout)}>
      <Svg width={width} height={height}>
        <Rect
          x={Math.min(plot.x + (stepping.selected + 0.5) * slotWidth - highlight / 2, width - highlight)}
          y={plot.y - 4}
          width={highlight}
          height={plot.height + 8}
          rx={Math.min(6, highlight / 3)}
          fill={color.border}
          opacity={highlighted && bars.length > 0 ? 0.7 : 0}
        />
        <Axes layout={layout} canvas={canvas} />
        {bars}
        {data.guide ? <Path d={levelPath(layout, layout.yOf(data.guide))} {...STROKES.goal} /> : null}
        {layout.dividersPath !== '' && <Path d={layout.dividersPath} {...STROKES.divider} />}
        {layout.sectionLabels.map(({ text, x }) => (
          <ChartText key={text} x={x} y={fontSize * 0.8} fontSize={fontSize}>
            {text}
          </ChartText>
        ))}
        {layout.trendPath !== '' && <Path d={layout.trendPath} stroke={trendColor} {...STROKES.trend} />}
        {bars.length === 0 && (
          <ChartText
            x={plot.x + plot.width / 2}
            y={plot.y + plot.height * 0.4}
            fontSize={canvas.fontSize + 2}
          >
            {whenEmpty}
          </ChartText>
        )}
      </Svg>
    </Scrubber>
  );
}
