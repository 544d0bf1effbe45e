import { dayCount, monthOf, weekOf, type Calendar, type Day, type DayRange } from '../calendar';
import { formatShortMonth } from '../format';
import { daysWithin, type DayTotals } from '../statistics/totals';
import { labelAt, textWidth, withoutCollisions, type Label } from './labels';
import { boxPath, clamp, type Box, type Point } from './shapes';

const HEAT_LEVELS = 4;
export const CELL_PITCH = 24;
const CELL_GAP = 4;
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

const cellsPath = (days: readonly Day[], frame: Frame) =>
  days.map((day) => boxPath(cellOf(day, frame), 5)).join('');

export function layOutHeatGrid({ today, weekStart }: Calendar, fontSize: number): HeatGrid {
  const range = { first: weekOf(today, weekStart).first - (WEEKS - 1) * 7, last: today };
  const frame = { range, top: Math.ceil(fontSize * 1.6) };
  const width = WEEKS * CELL_PITCH;
  const months: Label[] = [];
  for (let day = monthOf(today).first; day >= range.first; day = monthOf(day - 1).first) {
    const name = formatShortMonth(day);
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

/** The active days in quarters by time, lightest first. Ranks keep one marathon from bleaching the rest. */
export function heatLevelsOf(days: readonly DayTotals[], range: DayRange): Day[][] {
  const ranked = daysWithin(days, range).sort((a, b) => b.ms - a.ms);
  const levels = Array.from({ length: HEAT_LEVELS }, (): Day[] => []);
  const lastRanks = new Map(ranked.map(({ ms }, rank) => [ms, rank]));
  let level = 0;
  ranked.forEach(({ day, ms }, rank) => {
    // Equal days all take the rank in the middle of theirs.
    if (ms !== ranked[rank - 1]?.ms) {
      const middle = (rank + lastRanks.get(ms)!) / 2;
      level = HEAT_LEVELS - 1 - Math.floor((middle * HEAT_LEVELS) / ranked.length);
    }
    levels[level]!.push(day);
  });
  return levels;
}

export function heatPathsOf(days: readonly DayTotals[], grid: HeatGrid): string[] {
  return heatLevelsOf(days, grid.range).map((level) => cellsPath(level, grid));
}
