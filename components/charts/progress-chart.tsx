import { useMemo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { Row } from '@/components/common/row';
import { color } from '@/constants/tokens';
import { dayCount, type Day } from '@/domain/calendar';
import { layOutProgressChart, type ProgressChartData } from '@/domain/charts/progress-chart';
import { formatNearDate } from '@/domain/format';

import { Axes, levelPath, useLabelSize } from './axes';
import { LineKey, STROKES } from './chart-key';
import { Scrubber, type Stepping } from './scrubber';

/** `selected` and `onSelect` deal in days. */
interface Props extends Stepping {
  data: ProgressChartData;
  width: number;
  height: number;
}

export function ProgressChart({ data, width, height, selected, onSelect, ...spoken }: Props) {
  const fontSize = useLabelSize();
  const canvas = useMemo(() => ({ width, height, fontSize }), [width, height, fontSize]);
  const layout = useMemo(() => layOutProgressChart(data, canvas), [data, canvas]);
  const { plot, evenPacePath, likelyPath, rangePath, finish, deadlineX } = layout;
  const { running, target, today } = data;
  const marker = layout.pointOn(selected);
  const dated = (name: string, day: Day | null) => `${name}: ${formatNearDate(day ?? today, today)}`;
  return (
    <>
      <Scrubber
        {...spoken}
        count={dayCount(running)}
        selected={selected - running.first}
        indexAt={({ x }) => layout.dayAt(x) - running.first}
        onSelect={(index) => onSelect(running.first + index)}
      >
        <Svg width={width} height={height}>
          <Path d={layout.areaPath} fill={color.brandTint} opacity={0.6} />
          <Axes layout={layout} canvas={canvas} />
          {target !== null && <Path d={levelPath(layout, layout.yOf(target))} {...STROKES.goal} />}
          {rangePath && <Path d={rangePath} {...STROKES.range} />}
          {evenPacePath && <Path d={evenPacePath} {...STROKES.evenPace} />}
          {deadlineX !== null && <Path d={`M${deadlineX} 0v${plot.y + plot.height}`} {...STROKES.deadline} />}
          {likelyPath && <Path d={likelyPath} {...STROKES.likely} />}
          <Path d={layout.linePath} {...STROKES.total} />
          {finish && <Circle cx={finish.x} cy={finish.y} r={4} fill={color.brand} />}
          <Circle
            cx={marker.x}
            cy={marker.y}
            r={5}
            fill={color.textStrong}
            stroke={color.card}
            strokeWidth={2}
          />
        </Svg>
      </Scrubber>
      <Row gap="md" wrap>
        {data.forecast && <LineKey line="likely" label={dated('Likely finish', data.forecast.finish)} />}
        {rangePath && <LineKey line="range" label="Best to worst week" />}
        {deadlineX !== null && <LineKey line="deadline" label={dated('Deadline', data.deadline)} />}
        {evenPacePath && <LineKey line="evenPace" label="Even pace" />}
        {target !== null && <LineKey line="goal" label="Target" />}
      </Row>
    </>
  );
}
