import { clockIn } from '../testing/naive-statistics';
import { AWKWARD_TIMES } from '../testing/statistics-cases';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  dayOf,
  instantOfWallTime,
  isoOfDay,
  wallTime,
  wallTimeReader,
} from './calendar';

const instantsFrom = (first, last, step) =>
  Array.from({ length: Math.floor((last - first) / step) }, (_, index) => first + index * step);

test.each(AWKWARD_TIMES)('in %s around %s, the day and the clock are those that Intl gives', (zone, time) => {
  setTimeZone(zone);
  const read = clockIn(zone);
  const wallTimeOf = wallTimeReader();
  const centre = Date.parse(time);
  for (const instant of instantsFrom(centre - 2 * DAY_MS, centre + 8 * DAY_MS, 15 * MINUTE_MS)) {
    const { date, time } = read(instant);
    expect(isoOfDay(dayOf(instant))).toBe(date);
    expect(wallTimeOf(instant)).toBe(Date.parse(`${date}T${time}Z`));
    expect(instantOfWallTime(wallTime(instant), instant)).toBe(instant);
  }
});

// Compared with `Date`, not with Intl: on Node 26, `Date` itself can overlook a summer time this short.
test('a summer time of under a week is noticed wherever the reader starts', () => {
  setTimeZone('America/Boa_Vista');
  const change = Date.parse('2000-10-08T04:00Z');
  for (const start of instantsFrom(change - 8 * DAY_MS, change, HOUR_MS / 2)) {
    const instants = instantsFrom(start, change + 9 * DAY_MS, DAY_MS / 2);
    expect(instants.map(wallTimeReader())).toEqual(instants.map(wallTime));
  }
});

test('the reader is right for instants out of order', () => {
  setTimeZone('Europe/London');
  const instants = ['2026-10-26', '2026-10-24', '2026-01-01', '2026-07-01'].map(Date.parse);
  expect(instants.map(wallTimeReader())).toEqual(instants.map(wallTime));
});

test('a clock time that is skipped lands after the gap', () => {
  setTimeZone('Europe/Berlin');
  expect(instantOfWallTime(Date.parse('2026-03-29T02:30Z'), 0)).toBe(Date.parse('2026-03-29T03:30+02:00'));
});
