import { scaleLinear } from 'd3-scale';

import { formatAxisNumber } from '../statistics/format';
import { textWidth } from './labels';
import type { Box, Canvas } from './shapes';

export interface Tick {
  text: string;
  y: number;
}

export interface ValueAxis {
  /** Where the data goes: right of the ticks and above the labels. */
  plot: Box;
  ticks: Tick[];
  yOf: (value: number) => number;
  /** Where zero is, or the foot of an axis that starts above it. */
  baseline: number;
}

export const AXIS_GAP = 8;
const EMPTY_AXIS_TOP = 100;

/** Rounds an end out to its tick, unless that would leave most of a step empty. */
function roundOut(size: number, step: number): number {
  const unit = size % step < step / 2 ? step / 4 : step;
  return Math.ceil(size / unit) * unit;
}

export interface AxisOptions {
  hasTicks?: boolean;
  /** The values are minutes. Past two hours, the ticks are in hours. */
  isTime?: boolean;
  /** Kept free above the plot. */
  headroom?: number;
  /** Bars need zero, or their lengths would mislead. A line that only moves a little does not. */
  hasZero?: boolean;
}

export const MOST_MINUTES_ON_AXIS = 120;

export function valueAxisFor(
  values: readonly number[],
  canvas: Canvas,
  { hasTicks = true, isTime, headroom = 0, hasZero = true }: AxisOptions = {},
): ValueAxis {
  const top = AXIS_GAP + headroom;
  const bottom = canvas.height - AXIS_GAP - canvas.fontSize * 1.3;
  const low = Math.min(hasZero ? 0 : Infinity, ...values);
  const high = Math.max(0, ...values) || (low < 0 ? 0 : EMPTY_AXIS_TOP);
  const [unit, suffix] = !isTime ? [1, ''] : high > MOST_MINUTES_ON_AXIS ? [60, 'h'] : [1, 'm'];
  const scale = scaleLinear([low / unit, high / unit], [bottom, top]);

  const ticks: Tick[] = [];
  if (hasTicks) {
    const count = Math.max(
      bottom - top < 8 * canvas.fontSize ? 2 : 3,
      Math.floor((bottom - top) / (canvas.fontSize * 3.2)),
    );
    const step = Math.max(1, scaleLinear([0, (high - low) / unit], [0, 1]).ticks(count)[1] ?? 1);
    const [floor, ceiling] = [-roundOut(-low / unit, step), roundOut(high / unit, step)];
    scale.domain([floor, ceiling]);
    for (let value = Math.ceil(floor / step) * step; value <= ceiling; value += step) {
      const text = formatAxisNumber(value, Math.max(-floor, ceiling)) + (value === 0 ? '' : suffix);
      ticks.push({ text, y: scale(value) });
    }
  }
  const x = Math.max(0, ...ticks.map(({ text }) => textWidth(text, canvas.fontSize) + AXIS_GAP));
  return {
    plot: { x, y: top, width: canvas.width - x, height: bottom - top },
    ticks,
    yOf: (value) => scale(value / unit),
    baseline: Math.min(scale(0), bottom),
  };
}
