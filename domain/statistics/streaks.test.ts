import fc from 'fast-check';

import { answerCase, tallyCase } from '../../scripts/statistics-case';
import { aCase, startsUpTo } from '@/testing/statistics/cases';
import { dayOfIso, weekOf, weekdayOf } from '../calendar';
import { noDayLog, turnDay } from './day-log';
import { streaksOf } from './streaks';
import { noDayTotals } from './totals';

test('a 20-day streak made in New York is still 20 in London', () => {
  // At 08:00 and at 21:00 by turns, so that London's dates would pair them up.
  const sessions = startsUpTo('2027-01-05T13:00Z', 20).map((start, back) => [
    start + (back % 2) * 13 * 3_600_000,
    30,
    100,
    { timeZone: 'America/New_York' },
  ]);
  const { all } = answerCase(aCase('2027-01-06T09:00Z', {}, sessions, { timeZone: 'Europe/London' }));
  expect(all).toMatchObject({ currentStreak: 20, longestStreak: 20 });
});

const daily = (last, count, fields) => startsUpTo(last, count).map((start) => [start, 30, 100, fields]);
const [SYDNEY, LOS_ANGELES] = [{ timeZone: 'Australia/Sydney' }, { timeZone: 'America/Los_Angeles' }];

test('40 weekdays running, with weekends off, are a streak of 40 on Monday', () => {
  const weekdays = daily('2027-01-03T09:00Z', 56).filter(([start]) => new Date(start).getUTCDay() % 6 > 0);
  const { all } = answerCase(aCase('2027-01-04T08:00Z', {}, weekdays, { daysOff: ['sat', 'sun'] }));
  expect(all).toMatchObject({ currentStreak: 40, longestStreak: 40 });
});

test('flying east over the date line, back into yesterday, lowers no streak', () => {
  // Up to Monday morning in Sydney, which is Sunday in Los Angeles.
  const sessions = daily('2027-01-03T20:00Z', 10, SYDNEY);
  const streaksIn = (zone) => answerCase(aCase('2027-01-04T07:00Z', {}, sessions, zone)).all;
  for (const zone of [SYDNEY, LOS_ANGELES])
    expect(streaksIn(zone)).toMatchObject({ currentStreak: 10, weekStreak: 3 });
});

test('flying west over the date line skips one day, and no more, without breaking a streak', () => {
  // Up to Monday evening in Los Angeles. The flight lands on Wednesday.
  const before = daily('2027-01-05T02:00Z', 10, LOS_ANGELES);
  const streakAt = (now, after = []) =>
    answerCase(aCase(now, {}, [...before, ...after], SYDNEY)).all.currentStreak;
  expect(streakAt('2027-01-06T00:00Z')).toBe(10);
  expect(streakAt('2027-01-07T09:00Z', daily('2027-01-07T03:00Z', 2, SYDNEY))).toBe(12);
  expect(streakAt('2027-01-07T09:00Z', daily('2027-01-07T03:00Z', 1, SYDNEY))).toBe(1);
});

test('a timer started at 23:51 on Sunday holds both streaks at 00:21', () => {
  const streaksAfter = (last, held) => {
    const { tally, calendar } = tallyCase(aCase('2027-01-04T00:21Z', {}, daily(last, 5)));
    const { currentStreak, weekStreak } = streaksOf(tally.runs, calendar, held);
    return [currentStreak, weekStreak];
  };
  const sunday = [dayOfIso('2027-01-03')];
  expect(streaksAfter('2027-01-02T09:00Z', [])).toEqual([0, 1]);
  expect(streaksAfter('2027-01-02T09:00Z', sunday)).toEqual([5, 1]);
  expect(streaksAfter('2026-12-27T09:00Z', [])).toEqual([0, 0]);
  expect(streaksAfter('2026-12-27T09:00Z', sunday)).toEqual([0, 1]);
});

test('long runs, with days off and days held, agree with counting back one at a time', () => {
  const today = 20_000;
  const gap = fc.oneof({ weight: 12, arbitrary: fc.constant(1) }, fc.integer({ min: 2, max: 15 }));
  fc.assert(
    fc.property(
      fc.array(gap, { maxLength: 120, size: 'max' }),
      fc.nat(9),
      fc.array(fc.integer({ min: today - 12, max: today })),
      fc.subarray([0, 3, 6]),
      (gaps, ahead, held, daysOff) => {
        let day = today + ahead;
        const active = gaps.map((each) => (day -= each)).reverse();
        const countBack = (first, length) => {
          const has = (days, start) => days.some((each) => each >= start && each < start + length);
          const isSpared = (start) =>
            start === first || has(held, start) || (length === 1 && daysOff.includes(weekdayOf(start)));
          let run = 0;
          for (let start = first; has(active, start) || isSpared(start); start -= length)
            if (has(active, start)) run++;
          return run;
        };
        const log = noDayLog();
        for (const each of [...active.map((each) => noDayTotals(each)), null]) turnDay(log, each);
        expect(
          streaksOf(log.runs, { today, daysOff, weekStart: 'sun', timeZone: 'UTC' }, held),
        ).toMatchObject({
          currentStreak: countBack(today, 1),
          weekStreak: countBack(weekOf(today, 'sun').first, 7),
        });
      },
    ),
    { numRuns: 500 },
  );
});
