import fc from 'fast-check';

import { answerCase, tallyCase } from '../../scripts/statistics-case';
import { aCase, anyCase, startsUpTo } from '@/testing/statistics/cases';
import { dayOfIso, weekOf } from '../calendar';
import { projectStatisticsOf } from './project-statistics';
import { recentWorkOf } from './recent-work';
import { dayStreakOf, weekStreakOf } from './streaks';
import { todayStatisticsOf } from './today-statistics';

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

test('a timer started at 23:51 on Sunday holds both streaks at 00:21', () => {
  const streaksOf = (last, held) => {
    const input = aCase(
      '2027-01-04T00:21Z',
      {},
      startsUpTo(last, 5).map((start) => [start, 30, 100]),
    );
    const { tally, calendar } = tallyCase(input);
    const { all } = projectStatisticsOf(tally, input.project, calendar, () => held);
    const { streak } = todayStatisticsOf(
      recentWorkOf({ sessions: tally.sessions, total: 0, gained: 0 }, calendar),
      input.project,
      calendar,
      held,
    );
    return [all.currentStreak, streak, all.weekStreak];
  };
  const sunday = [dayOfIso('2027-01-03')];
  expect(streaksOf('2027-01-02T09:00Z', [])).toEqual([0, 0, 1]);
  expect(streaksOf('2027-01-02T09:00Z', sunday)).toEqual([5, 5, 1]);
  expect(streaksOf('2026-12-27T09:00Z', [])).toEqual([0, 0, 0]);
  expect(streaksOf('2026-12-27T09:00Z', sunday)).toEqual([0, 0, 1]);
});

test('long runs, with days held, agree with counting back one at a time', () => {
  const today = 20_000;
  const gaps = fc.array(
    fc.oneof(
      { weight: 12, arbitrary: fc.constant(1) },
      { weight: 1, arbitrary: fc.integer({ min: 2, max: 15 }) },
    ),
    { maxLength: 120, size: 'max' },
  );
  fc.assert(
    fc.property(
      gaps,
      fc.nat(9),
      fc.array(fc.integer({ min: today - 12, max: today })),
      (steps, ahead, held) => {
        let day = today + ahead;
        const active = steps.map((gap) => (day -= gap)).reverse();
        const countBack = (first, length) => {
          const has = (days, start) => days.some((each) => each >= start && each < start + length);
          let run = 0;
          for (
            let start = first;
            start === first || has(active, start) || has(held, start);
            start -= length
          ) {
            if (has(active, start)) run++;
          }
          return run;
        };
        expect(dayStreakOf(active, (each) => each, today, held)).toBe(countBack(today, 1));
        expect(
          weekStreakOf(
            active.map((each) => ({ day: each })),
            today,
            'sun',
            held,
          ),
        ).toBe(countBack(weekOf(today, 'sun').first, 7));
      },
    ),
    { numRuns: 500 },
  );
});

test('Today’s figures, which need no tally, are those of Overview', () => {
  fc.assert(
    fc.property(anyCase(9), (input) => {
      const { tally, calendar } = tallyCase(input);
      const { all, project } = answerCase(input);
      const today = todayStatisticsOf(
        recentWorkOf({ sessions: tally.sessions, total: all.totalWords, gained: 0 }, calendar),
        input.project,
        calendar,
      );
      expect(today).toMatchObject({
        words: all.wordsToday,
        cut: tally.days.find(({ day }) => day === calendar.today)?.cut ?? 0,
        added: today.words + today.cut,
        seconds: all.secondsToday,
        streak: all.currentStreak,
        todayTarget: project.todayTarget,
      });
    }),
  );
});
