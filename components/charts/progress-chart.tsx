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
  const { plot, evenPace, likely, projected, deadlineX } = layout;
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
          {evenPace && <Path d={evenPace.path} {...STROKES.evenPace} />}
          {deadlineX !== null && <Path d={`M${deadlineX} 0v${plot.y + plot.height}`} {...STROKES.deadline} />}
          {projected && <Path d={projected.path} {...STROKES.projected} />}
          {likely && <Path d={likely.path} {...STROKES.likely} />}
          <Path d={layout.linePath} {...STROKES.total} />
          {projected?.end && (
            <Circle
              cx={projected.end.x}
              cy={projected.end.y}
              r={3.5}
              fill={color.card}
              stroke={color.brand}
              strokeWidth={1.5}
            />
          )}
          {likely?.end && <Circle cx={likely.end.x} cy={likely.end.y} r={4} fill={color.brand} />}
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
        {likely && <LineKey line="likely" label={dated('At your real pace', data.likelyFinish)} />}
        {projected && (
          <LineKey line="projected" label={dated('If you write every day', data.projectedFinish)} />
        )}
        {deadlineX !== null && <LineKey line="deadline" label={dated('Deadline', data.deadline)} />}
        {evenPace && <LineKey line="evenPace" label="Even pace" />}
        {target !== null && <LineKey line="goal" label="Target" />}
      </Row>
    </>
  );
}
