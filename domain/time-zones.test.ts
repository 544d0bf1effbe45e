import { clockIn } from '@/testing/naive-statistics';
import { AWKWARD_TIMES } from '@/testing/statistics-cases';

import { dayOf, isoOfDay } from './calendar';
import { DAY_MS, MINUTE_MS } from './time-units';
import { instantOfWallTime, isKnownZone, wallTime } from './time-zones';

// The process stays in UTC throughout: no answer may come from `Date`'s local time.
const TIMES = [...AWKWARD_TIMES, ['America/Boa_Vista', '2000-10-08T04:00Z']];

test.each(TIMES)('in %s around %s, the day and the clock are those that Intl gives', (timeZone, time) => {
  const read = clockIn(timeZone);
  const centre = Date.parse(time);
  const steps = Array.from({ length: 960 }, (_, index) => centre - 2 * DAY_MS + index * 15 * MINUTE_MS);
  for (const instant of [centre - MINUTE_MS, ...steps]) {
    const { date, time } = read(instant);
    expect(isoOfDay(dayOf(instant, { timeZone, dayEndHour: 0 }))).toBe(date);
    expect(wallTime(instant, timeZone)).toBe(Date.parse(`${date}T${time}Z`));
    expect(instantOfWallTime(wallTime(instant, timeZone), timeZone, instant)).toBe(instant);
  }
});

test('a clock time that is skipped lands after the gap', () => {
  expect(instantOfWallTime(Date.parse('2026-03-29T02:30Z'), 'Europe/Berlin')).toBe(
    Date.parse('2026-03-29T03:30+02:00'),
  );
});

test('before the day’s end it is still the day before', () => {
  const dateAt = (time) => isoOfDay(dayOf(Date.parse(time), { timeZone: 'Europe/Berlin', dayEndHour: 3 }));
  expect(['2027-01-07T02:59+01:00', '2027-01-07T03:00+01:00'].map(dateAt)).toEqual([
    '2027-01-06',
    '2027-01-07',
  ]);
});

test('a name that is no zone is not known', () => {
  expect(['Asia/Tokyo', 'Mars/Olympus', '', null].map(isKnownZone)).toEqual([true, false, false, false]);
});
