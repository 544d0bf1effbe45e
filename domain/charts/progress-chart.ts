import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

import type { Day } from '../calendar';
import { formatDate } from '../format';
import type { ProgressPoint } from '../statistics/running-total';
import { labelAt, withoutCollisions, type Label } from './labels';
import type { Canvas, Point } from './shapes';
import { valueAxisFor, type ValueAxis } from './value-axis';

export interface ProgressChartData {
  /** At least one. */
  totals: readonly ProgressPoint[];
  startCount: number;
  target: number | null;
  deadline: Day | null;
  projectedFinish: Day | null;
  today: Day;
}

export interface ProgressChartLayout extends ValueAxis {
  points: Point[];
  linePath: string;
  areaPath: string;
  pacePath: string | null;
  projectionPath: string | null;
  labels: Label[];
}

/** Keeps the marker on the last point inside the chart. */
const MARKER_ROOM = 7;
const FEWEST_DAYS_AHEAD = 366;

/** The far future is cut off, or a finish decades away would squeeze the work so far into a corner. */
function lastDayShown(
  { deadline, projectedFinish, target }: ProgressChartData,
  first: Day,
  latest: Day,
): Day {
  const wanted = Math.max(latest, projectedFinish ?? latest, target === null ? latest : (deadline ?? latest));
  return Math.min(wanted, latest + Math.max(FEWEST_DAYS_AHEAD, 4 * (latest - first)));
}

export function layOutProgressChart(data: ProgressChartData, canvas: Canvas): ProgressChartLayout {
  const { totals, startCount, target, deadline, projectedFinish, today } = data;
  const first = totals[0]!.day;
  const latest = totals.at(-1)!;
  const last = lastDayShown(data, first, latest.day);
  // A point is the end of its day, so the line starts at the end of the day before.
  const start = { day: first - 1, total: startCount };

  const axis = valueAxisFor([startCount, target ?? 0, ...totals.map(({ total }) => total)], canvas);
  const xOf = scaleLinear([start.day, last], [axis.plot.x, canvas.width - MARKER_ROOM]);
  const place = ({ day, total }: ProgressPoint): [number, number] => [xOf(day), axis.yOf(total)];
  const drawn = [start, ...totals].map(place);

  const towardsTarget = (from: ProgressPoint, arrival: Day | null) => {
    if (target === null || arrival === null || arrival < from.day || target <= from.total) return null;
    const day = Math.min(arrival, last);
    const share = day === arrival ? 1 : (day - from.day) / (arrival - from.day);
    return line()([place(from), place({ day, total: from.total + (target - from.total) * share })]);
  };
  const dateLabel = (day: Day, x: number) =>
    labelAt(day === today ? 'Today' : formatDate(day, today), x, canvas);

  return {
    ...axis,
    points: drawn.slice(1).map(([x, y]) => ({ x, y })),
    linePath: line().digits(1)(drawn) ?? '',
    areaPath:
      area()
        .digits(1)
        .y0(axis.yOf(0))
        .y1(([, y]) => y)(drawn) ?? '',
    pacePath: towardsTarget(start, deadline),
    projectionPath: towardsTarget(latest, projectedFinish),
    labels: withoutCollisions([
      dateLabel(last, xOf(last)),
      ...(first === today ? [] : [dateLabel(first, xOf(first))]),
      dateLabel(today, xOf(today)),
    ]),
  };
}

export function nearestPoint(x: number, points: readonly Point[]): number {
  const distances = points.map((point) => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}
