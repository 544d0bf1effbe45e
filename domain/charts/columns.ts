import { curveMonotoneX, line } from 'd3-shape';

import type { PhaseFilter } from '../phases';
import { evenLabels, labelAt, textWidth, withoutCollisions, type Label, type Labelling } from './labels';
import { boxPath, clamp, tenths, type Box, type Canvas } from './shapes';
import { AXIS_GAP, valueAxisFor, type AxisOptions, type ValueAxis } from './value-axis';

/** Part of a column. Gains stack up from zero and losses down; a zero is drawn as a sliver. */
export interface Segment {
  phase: PhaseFilter;
  /** Drawn paler, to let the others stand out. */
  faded?: boolean;
  value: number;
}

export interface ColumnData extends AxisOptions {
  columns: readonly (readonly Segment[])[];
  labelling: Labelling;
  /** A value to mark with a line, such as a goal. */
  guide?: number | null;
  /** Named stretches, such as drafts. Each runs from its place, counted in columns, to the next. */
  sections?: readonly { name: string; from: number }[];
  /** For each column, a value on a line over them all, which passes over a null. */
  trend?: readonly (number | null)[];
}

export interface ColumnLayout extends ValueAxis {
  boxes: (Box & Omit<Segment, 'value'>)[];
  labels: Label[];
  slotWidth: number;
  sectionLabels: Label[];
  dividersPath: string;
  trendPath: string;
}

/** Beside one huge day, an ordinary one must still show. */
const THINNEST = 2;
const WIDEST = 56;
const SEAM = 1;
const SECTION_INDENT = 3;

function reach(column: readonly Segment[], sign: 1 | -1): number {
  return column.reduce((sum, { value }) => (value * sign > 0 ? sum + value : sum), 0);
}

export function layOutColumns(
  { columns, labelling, guide, sections = [], trend = [], ...options }: ColumnData,
  canvas: Canvas,
): ColumnLayout {
  const extremes = columns.flatMap((column) => [reach(column, 1), reach(column, -1)]);
  const axis = valueAxisFor([...extremes, ...[guide, ...trend].map((value) => value ?? 0)], canvas, {
    hasTicks: Boolean(guide) || columns.some((column) => column.length > 0),
    headroom: sections.length > 0 ? 1.5 * canvas.fontSize : 0,
    ...options,
  });
  const slotWidth = axis.plot.width / columns.length;
  // Gaps finer than a pixel would only shimmer.
  const hasGaps = slotWidth >= 3;
  const width = Math.min(WIDEST, slotWidth - (hasGaps ? Math.min(6, slotWidth * 0.24) : 0));
  const centres = columns.map((_, index) => axis.plot.x + (index + 0.5) * slotWidth);
  const zero = axis.yOf(0);

  const boxes = columns.flatMap((column, index) => {
    const x = centres[index]! - width / 2;
    let top = zero;
    let bottom = zero;
    return column.map(({ value, ...look }) => {
      const length = Math.max(THINNEST, Math.abs(axis.yOf(value) - zero));
      // A seam parts a segment from the one before it, for eyes that cannot tell their colours apart.
      const seam = hasGaps && (value < 0 ? bottom : top) !== zero ? SEAM : 0;
      const y = value < 0 ? bottom + seam : top - length;
      if (value < 0) bottom += length;
      else top -= length;
      return { ...look, x, y, width, height: length - seam };
    });
  });
  const starts = sections.map(({ from }) => axis.plot.x + from * slotWidth);
  const names = sections.map(({ name }, index) =>
    labelAt(name, starts[index]! + SECTION_INDENT + textWidth(name, canvas.fontSize) / 2, canvas),
  );
  const trendPoints = trend.flatMap((value, index): [number, number][] =>
    value === null ? [] : [[centres[index]!, axis.yOf(value)]],
  );
  const drawTrend = line().curve(curveMonotoneX).digits(1);
  return {
    ...axis,
    boxes,
    slotWidth,
    // Where two would touch, the later is kept.
    sectionLabels: withoutCollisions(names.reverse()),
    dividersPath: starts
      .slice(1)
      .map((x) => `M${tenths(x)} ${AXIS_GAP / 2}V${tenths(zero)}`)
      .join(''),
    trendPath: drawTrend(trendPoints) ?? '',
    labels: evenLabels(centres, labelling, canvas),
  };
}

/** One path for each phase and shade, however many boxes there are. */
export function pathsByPhase(boxes: ColumnLayout['boxes']): (Omit<Segment, 'value'> & { path: string })[] {
  const paths = new Map<string, ReturnType<typeof pathsByPhase>[number]>();
  for (const box of boxes) {
    const { phase, faded } = box;
    const key = faded ? `faded ${phase}` : phase;
    const shape = boxPath(box, box.width < 3 ? 0 : Math.min(4, box.width / 7));
    paths.set(key, { phase, faded, path: (paths.get(key)?.path ?? '') + shape });
  }
  return [...paths.values()];
}

export function columnAt(x: number, { plot, slotWidth }: ColumnLayout): number {
  return Math.floor(clamp(x - plot.x, 0, plot.width - slotWidth / 2) / slotWidth);
}
