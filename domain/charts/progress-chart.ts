import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

import type { Day } from '../calendar';
import { formatDate } from '../format';
import { totalOn, type RunningTotal } from '../statistics/running-total';
import { labelAt, withoutCollisions, type Label } from './labels';
import { clamp, type Canvas, type Point } from './shapes';
import { valueAxisFor, type ValueAxis } from './value-axis';

export interface ProgressChartData {
  running: RunningTotal;
  startCount: number;
  target: number | null;
  deadline: Day | null;
  likelyFinish: Day | null;
  projectedFinish: Day | null;
  today: Day;
}

/** A straight line to the target. It has no `end` when it leaves the chart first. */
export interface Approach {
  path: string;
  end: Point | null;
}

export interface ProgressChartLayout extends ValueAxis {
  linePath: string;
  areaPath: string;
  evenPace: Approach | null;
  likely: Approach | null;
  projected: Approach | null;
  deadlineX: number | null;
  labels: Label[];
  pointOn: (day: Day) => Point;
  dayAt: (x: number) => Day;
}

interface DayTotal {
  day: Day;
  total: number;
}

/** Keeps the marker on the last point inside the chart. */
const MARKER_ROOM = 7;
const FEWEST_DAYS_AHEAD = 366;

/** The far future is cut off, or a finish decades away would squeeze the work so far into a corner. */
function lastDayShown({
  running: { first, last },
  deadline,
  likelyFinish,
  projectedFinish,
}: ProgressChartData): Day {
  const wanted = Math.max(...[last, deadline, likelyFinish, projectedFinish].map((day) => day ?? last));
  return Math.min(wanted, last + Math.max(FEWEST_DAYS_AHEAD, 4 * (last - first)));
}

/** Evenly spaced days, with both ends: more than one to a pixel would not show. */
function daysDrawn({ first, last }: RunningTotal, width: number): Day[] {
  const steps = Math.min(last - first, Math.floor(width));
  return Array.from(
    { length: steps + 1 },
    (_, step) => first + Math.round((step * (last - first)) / (steps || 1)),
  );
}

export function layOutProgressChart(data: ProgressChartData, canvas: Canvas): ProgressChartLayout {
  const { running, startCount, target, deadline, today } = data;
  const { first, totals } = running;
  const last = lastDayShown(data);
  const on = (day: Day) => ({ day, total: totalOn(day, running) });
  // A point is the end of its day, so the line starts at the end of the day before.
  const start = { day: first - 1, total: startCount };

  const extremes = [totals.reduce((a, b) => Math.min(a, b)), totals.reduce((a, b) => Math.max(a, b))];
  const axis = valueAxisFor([startCount, target ?? 0, ...extremes], canvas);
  const xOf = scaleLinear([start.day, last], [axis.plot.x, canvas.width - MARKER_ROOM]);
  const place = ({ day, total }: DayTotal): Point => ({ x: xOf(day), y: axis.yOf(total) });
  const drawLine = line<Point>(
    ({ x }) => x,
    ({ y }) => y,
  ).digits(1);
  const drawArea = area<Point>(
    ({ x }) => x,
    axis.yOf(0),
    ({ y }) => y,
  ).digits(1);
  const drawn = [start, ...daysDrawn(running, canvas.width).map(on)].map(place);

  const approach = (from: DayTotal, arrival: Day | null): Approach | null => {
    if (target === null || arrival === null || arrival < from.day || target <= from.total) return null;
    const day = Math.min(arrival, last);
    const share = day === arrival ? 1 : (day - from.day) / (arrival - from.day);
    const end = place({ day, total: from.total + (target - from.total) * share });
    return { path: drawLine([place(from), end])!, end: day === arrival ? end : null };
  };
  const dateLabel = (day: Day) => labelAt(day === today ? 'Today' : formatDate(day, today), xOf(day), canvas);

  return {
    ...axis,
    linePath: drawLine(drawn)!,
    areaPath: drawArea(drawn)!,
    evenPace: approach(start, deadline),
    likely: approach(on(running.last), data.likelyFinish),
    projected: approach(on(running.last), data.projectedFinish),
    deadlineX: deadline !== null && deadline >= first && deadline <= last ? xOf(deadline) : null,
    labels: withoutCollisions([last, first, today].map(dateLabel)),
    pointOn: (day) => place(on(day)),
    dayAt: (x) => clamp(Math.round(xOf.invert(x)), first, running.last),
  };
}
