import { dayCount, monthOf, weekOf, yearOf, type Calendar, type Day, type DayRange } from '../calendar';
import { formatShortMonth, formatYear } from '../format';
import { daysWithin, type DayTotals } from '../statistics/totals';
import { labelAt, textWidth, withoutCollisions, type Label } from './labels';
import { boxOutline, clamp, type Box, type Point } from './shapes';

const HEAT_LEVELS = 4;
export const CELL_PITCH = 24;
const CELL_GAP = 4;
export const CELL_RADIUS = 5;
const WEEKS = 53;

/** A year of days, a column to each week. */
export interface HeatGrid {
  range: DayRange;
  width: number;
  height: number;
  /** Where the first row starts, below the months. */
  top: number;
  months: Label[];
  /** Every day's cell, for the active ones to be drawn over. */
  blankPath: string;
}

type Frame = Pick<HeatGrid, 'range' | 'top'>;

export function cellOf(day: Day, { range, top }: Frame): Box {
  const index = day - range.first;
  const size = CELL_PITCH - CELL_GAP;
  return {
    x: Math.floor(index / 7) * CELL_PITCH + CELL_GAP / 2,
    y: top + (index % 7) * CELL_PITCH + CELL_GAP / 2,
    width: size,
    height: size,
  };
}

export function dayAt({ x, y }: Point, { range, top }: Frame): Day {
  const row = clamp(Math.floor((y - top) / CELL_PITCH), 0, 6);
  const column = clamp(Math.floor(x / CELL_PITCH), 0, WEEKS - 1);
  return Math.min(range.first + column * 7 + row, range.last);
}

/** Every cell has the same outline, so only its first corner is worked out. */
const CELL_OUTLINE = boxOutline(CELL_PITCH - CELL_GAP, CELL_PITCH - CELL_GAP, CELL_RADIUS);

function cellsPath(days: readonly Day[], frame: Frame): string {
  return days
    .map((day) => {
      const { x, y } = cellOf(day, frame);
      return `M${x + CELL_RADIUS} ${y}${CELL_OUTLINE}`;
    })
    .join('');
}

/** All the days that can be reached: back to the first session's week, and a year at least. */
export function heatBoundsOf(days: readonly DayTotals[], { today, weekStart }: Calendar): DayRange {
  const first = Math.min(days[0]?.day ?? today, today - (WEEKS - 1) * 7);
  return { first: weekOf(first, weekStart).first, last: today };
}

/** The year of whole weeks that is drawn to show `day`. Ten years at once would be too wide for Android to draw. */
export function heatYearAround(day: Day, bounds: DayRange): DayRange {
  const span = WEEKS * 7;
  const end = bounds.last + 6 - ((bounds.last - bounds.first) % 7);
  const first = Math.max(bounds.first, end + 1 - span * (Math.floor((end - day) / span) + 1));
  return { first, last: Math.min(first + span - 1, bounds.last) };
}

export function layOutHeatGrid(range: DayRange, fontSize: number): HeatGrid {
  const frame = { range, top: Math.ceil(fontSize * 1.6) };
  const width = WEEKS * CELL_PITCH;
  const months: Label[] = [];
  for (let day = monthOf(range.last).first; day >= range.first; day = monthOf(day - 1).first) {
    const name = day === yearOf(day).first ? formatYear(day) : formatShortMonth(day);
    months.push(labelAt(name, cellOf(day, frame).x + textWidth(name, fontSize) / 2, { width, fontSize }));
  }
  const everyDay = Array.from({ length: dayCount(range) }, (_, index) => range.first + index);
  return {
    ...frame,
    width,
    height: frame.top + 7 * CELL_PITCH,
    months: withoutCollisions(months),
    blankPath: cellsPath(everyDay, frame),
  };
}

/**
 * The active days in quarters, lightest first. Ranks keep one marathon from bleaching the rest. Days go by time,
 * and those that have none go by words, among themselves.
 */
export function heatLevelsOf(days: readonly DayTotals[], range: DayRange): Day[][] {
  const levels = Array.from({ length: HEAT_LEVELS }, (): Day[] => []);
  const shade = (some: DayTotals[], sizeOf: (day: DayTotals) => number) => {
    const sizes = some.map(sizeOf).sort((a, b) => b - a);
    const lastRanks = new Map(sizes.map((size, rank) => [size, rank]));
    const firstRanks = new Map(sizes.map((size, rank) => [size, rank] as const).reverse());
    for (const totals of some) {
      // Equal days all take the rank in the middle of theirs.
      const middle = (firstRanks.get(sizeOf(totals))! + lastRanks.get(sizeOf(totals))!) / 2;
      levels[HEAT_LEVELS - 1 - Math.floor((middle * HEAT_LEVELS) / some.length)]!.push(totals.day);
    }
  };
  const active = daysWithin(days, range);
  shade(
    active.filter(({ ms }) => ms > 0),
    ({ ms }) => ms,
  );
  shade(
    active.filter(({ ms }) => ms === 0),
    ({ words }) => Math.abs(words),
  );
  return levels;
}

export function heatPathsOf(days: readonly DayTotals[], grid: HeatGrid): string[] {
  return heatLevelsOf(days, grid.range).map((level) => cellsPath(level, grid));
}
