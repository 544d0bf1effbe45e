import Svg, { Circle, Path } from 'react-native-svg';

import { Row } from '@/components/common/row';
import { color } from '@/constants/tokens';
import { layOutRoad, nearestPoint, type RoadData } from '@/domain/charts/road';

import { Axes, levelPath, useLabelSize } from './axes';
import { LineKey, STROKES } from './chart-key';
import { Scrubber, type Stepping } from './scrubber';

interface Props extends Stepping {
  data: RoadData;
  width: number;
  height: number;
}

export function RoadChart({ data, width, height, ...stepping }: Props) {
  const canvas = { width, height, fontSize: useLabelSize() };
  const road = layOutRoad(data, canvas);
  const marker = road.points[stepping.selected];
  return (
    <>
      <Scrubber {...stepping} count={road.points.length} indexAt={({ x }) => nearestPoint(x, road.points)}>
        <Svg width={width} height={height}>
          <Path d={road.areaPath} fill={color.brandTint} opacity={0.6} />
          <Axes layout={road} canvas={canvas} />
          {data.target !== null && <Path d={levelPath(road, road.yOf(data.target))} {...STROKES.goal} />}
          {road.pacePath !== null && <Path d={road.pacePath} {...STROKES.pace} />}
          {road.projectionPath !== null && <Path d={road.projectionPath} {...STROKES.projection} />}
          <Path d={road.linePath} {...STROKES.total} />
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
        {road.projectionPath !== null && <LineKey line="projection" label="Projected" />}
        {road.pacePath !== null && <LineKey line="pace" label="Even pace" />}
        {data.target !== null && <LineKey line="goal" label="Target" />}
      </Row>
    </>
  );
}
