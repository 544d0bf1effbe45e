import { Path, Text, type TextProps } from 'react-native-svg';

import { color, font, typeScale } from '@/constants/tokens';
import type { Label } from '@/domain/charts/labels';
import type { Canvas } from '@/domain/charts/shapes';
import { AXIS_GAP, type ValueAxis } from '@/domain/charts/value-axis';
import { useTextScale } from '@/hooks/use-text-scale';

/** Labels grow less than other text, or they would leave no room for the data. The read-outs grow in full. */
export function useLabelSize(): number {
  return typeScale.tag.fontSize * Math.min(useTextScale(), 1.35);
}

/** Centred on `y` by hand, as the three platforms disagree about baselines. */
export function ChartText({ y, fontSize, ...props }: TextProps & { y: number; fontSize: number }) {
  return (
    <Text
      y={y + fontSize * 0.36}
      fontSize={fontSize}
      fontFamily={font.medium}
      fill={color.secondary}
      textAnchor="middle"
      {...props}
    />
  );
}

export const levelPath = ({ plot }: ValueAxis, y: number) => `M${plot.x} ${y}h${plot.width}`;

export function Axes({ layout, canvas }: { layout: ValueAxis & { labels: Label[] }; canvas: Canvas }) {
  const { fontSize, height } = canvas;
  const { plot, ticks, labels, baseline } = layout;
  return (
    <>
      <Path d={ticks.map(({ y }) => levelPath(layout, y)).join('')} stroke={color.greyFill} />
      <Path d={levelPath(layout, baseline)} stroke={color.outline} />
      {ticks.map(({ text, y }, index) => (
        <ChartText key={index} x={plot.x - AXIS_GAP} y={y} fontSize={fontSize} textAnchor="end">
          {text}
        </ChartText>
      ))}
      {labels.map(({ text, x }, index) => (
        <ChartText key={index} x={x} y={height - fontSize * 0.7} fontSize={fontSize}>
          {text}
        </ChartText>
      ))}
    </>
  );
}
