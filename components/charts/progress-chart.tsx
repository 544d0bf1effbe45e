import Svg, { Circle, Path } from 'react-native-svg';

import { Row } from '@/components/common/row';
import { color } from '@/constants/tokens';
import { layOutProgressChart, nearestPoint, type ProgressChartData } from '@/domain/charts/progress-chart';

import { Axes, levelPath, useLabelSize } from './axes';
import { LineKey, STROKES } from './chart-key';
import { Scrubber, type Stepping } from './scrubber';

interface Props extends Stepping {
  data: ProgressChartData;
  width: number;
  height: number;
}

export function ProgressChart({ data, width, height, ...stepping }: Props) {
  const canvas = { width, height, fontSize: useLabelSize() };
  const layout = layOutProgressChart(data, canvas);
  const marker = layout.points[stepping.selected];
  return (
    <>
      <Scrubber
        {...stepping}
        count={layout.points.length}
        indexAt={({ x }) => nearestPoint(x, layout.points)}
      >
        <Svg width={width} height={height}>
          <Path d={layout.areaPath} fill={color.brandTint} opacity={0.6} />
          <Axes layout={layout} canvas={canvas} />
          {data.target !== null && <Path d={levelPath(layout, layout.yOf(data.target))} {...STROKES.goal} />}
          {layout.pacePath !== null && <Path d={layout.pacePath} {...STROKES.pace} />}
          {layout.projectionPath !== null && <Path d={layout.projectionPath} {...STROKES.projection} />}
          <Path d={layout.linePath} {...STROKES.total} />
          <Circle
            cx={marker?.x}
            cy={marker?.y}
            r={5}
            fill={color.brand}
            stroke={color.card}
            strokeWidth={2}
          />
        </Svg>
      </Scrubber>
      <Row gap="md" wrap>
        <LineKey line="total" label="Total" />
        {layout.projectionPath !== null && <LineKey line="projection" label="Projected" />}
        {layout.pacePath !== null && <LineKey line="pace" label="Even pace" />}
        {data.target !== null && <LineKey line="goal" label="Target" />}
      </Row>
    </>
  );
}
