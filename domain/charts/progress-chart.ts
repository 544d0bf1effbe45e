import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

import type { Day } from '../calendar';
import { formatDate } from '../format';
import type { Forecast } from '../statistics/verdict';
import { totalOn, type RunningTotal } from '../statistics/running-total';
import { labelAt, withoutCollisions, type Label } from './labels';
import { clamp, type Canvas, type Point } from './shapes';
import { valueAxisFor, type ValueAxis } from './value-axis';

export interface ProgressChartData {
  running: RunningTotal;
  target: number | null;
  /** The line is meant to fall to its target. */
  falls: boolean;
  deadline: Day | null;
  forecast: Forecast | null;
  today: Day;
}

export interface ProgressChartLayout extends ValueAxis {
  linePath: string;
  areaPath: string;
  evenPacePath: string | null;
  likelyPath: string | null;
  /** Between the best and the worst recent week. */
  rangePath: string | null;
  /** Null where the likely finish lies beyond the chart. */
  finish: Point | null;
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
function lastDayShown({ running: { first, last }, deadline, forecast }: ProgressChartData): Day {
  const wanted = Math.max(last, deadline ?? last, forecast?.range?.latest ?? forecast?.finish ?? last);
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
  const { running, target, falls, deadline, forecast, today } = data;
  const { first, totals } = running;
  const last = lastDayShown(data);
  const on = (day: Day) => ({ day, total: totalOn(day, running) });
  // A point is the end of its day, so the line starts at the end of the day before.
  const start = { day: first - 1, total: running.start };

  const extremes = [totals.reduce((a, b) => Math.min(a, b)), totals.reduce((a, b) => Math.max(a, b))];
  const axis = valueAxisFor([start.total, target ?? 0, ...extremes], canvas, { hasZero: !falls });
  const xOf = scaleLinear([start.day, last], [axis.plot.x, canvas.width - MARKER_ROOM]);
  const place = ({ day, total }: DayTotal): Point => ({ x: xOf(day), y: axis.yOf(total) });
  const drawLine = line<Point>(
    ({ x }) => x,
    ({ y }) => y,
  ).digits(1);
  const drawArea = area<Point>(
    ({ x }) => x,
    axis.baseline,
    ({ y }) => y,
  ).digits(1);
  const drawn = [start, ...daysDrawn(running, canvas.width).map(on)].map(place);

  /** Where a straight line that reaches the target on `arrival` ends, or leaves the chart. */
  const endOf = (from: DayTotal, arrival: Day) => {
    const day = Math.min(arrival, last);
    const share = day === arrival ? 1 : (day - from.day) / (arrival - from.day);
    return place({ day, total: from.total + (target! - from.total) * share });
  };
  const now = on(running.last);
  const likely = forecast && endOf(now, forecast.finish);
  const [best, worst] = forecast?.range
    ? [endOf(now, forecast.range.earliest), endOf(now, forecast.range.latest ?? Infinity)]
    : [];
  const hadWayToGo = target !== null && (falls ? target < start.total : target > start.total);
  const dateLabel = (day: Day) => labelAt(day === today ? 'Today' : formatDate(day, today), xOf(day), canvas);

  return {
    ...axis,
    linePath: drawLine(drawn)!,
    areaPath: drawArea(drawn)!,
    evenPacePath:
      hadWayToGo && deadline !== null && deadline >= first
        ? drawLine([place(start), endOf(start, deadline)])
        : null,
    likelyPath: likely && drawLine([place(now), likely]),
    rangePath: best && worst ? `${drawLine([place(now), best, { x: worst.x, y: best.y }, worst])}Z` : null,
    finish: forecast && forecast.finish <= last ? likely : null,
    deadlineX: deadline !== null && deadline >= first && deadline <= last ? xOf(deadline) : null,
    labels: withoutCollisions([last, first, today].map(dateLabel)),
    pointOn: (day) => place(on(day)),
    dayAt: (x) => clamp(Math.round(xOf.invert(x)), first, running.last),
  };
}
