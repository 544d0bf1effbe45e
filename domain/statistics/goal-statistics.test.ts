import fc from 'fast-check';

import { answerCase, tallyCase } from '../../scripts/statistics-case';
import { aCase, startsUpTo } from '@/testing/statistics/cases';
import { dayOfIso, isoOfDay } from '../calendar';
import { goalStatisticsOf } from './goal-statistics';
import { projectStatisticsOf } from './project-statistics';
import { noDayTotals } from './totals';

const NOW = '2027-01-06T18:00Z';

function goalsOf(project, sessions) {
  const input = aCase(NOW, project, sessions);
  const { tally, calendar } = tallyCase(input);
  return projectStatisticsOf(tally, input.project, calendar).project;
}

const daily = (days, words) => startsUpTo('2027-01-05T19:00Z', days).map((start) => [start, 60, words]);

test('2,000 words each Sunday is three months late, though it would be early if written daily', () => {
  const sundays = startsUpTo('2027-01-03T10:00Z', 14, 7).map((start) => [start, 60, 2000]);
  const { verdict, projectedFinish, realPace } = goalsOf(
    { targetWords: 80_000, deadline: '2027-03-31' },
    sundays,
  );
  expect(verdict).toEqual({ kind: 'late', finish: dayOfIso('2027-07-06'), daysFromDeadline: 97 });
  expect(realPace).toBeCloseTo(2000 / 7);
  expect(isoOfDay(projectedFinish)).toBe('2027-01-31');
});

test('a writer who is exactly on schedule stays so all through the day', () => {
  const project = { targetWords: 30_000, deadline: '2027-01-16' };
  const finish = dayOfIso(project.deadline);
  const research = ['2027-01-06T08:00Z', 5, 0, { phase: 'research' }];
  for (const today of [
    [],
    [research],
    [research, ['2027-01-06T09:00Z', 30, 400]],
    [['2027-01-06T09:00Z', 60, 1000]],
  ]) {
    expect(goalsOf(project, [...daily(19, 1000), ...today])).toMatchObject({
      todayTarget: 1000,
      projectedFinish: finish,
      verdict: { kind: 'onTrack', finish, daysFromDeadline: 0 },
    });
  }
});

test('400 of 1,000 words, due tomorrow, is short of today’s target and gets no verdict yet', () => {
  expect(
    goalsOf({ targetWords: 1000, deadline: '2027-01-07' }, [['2027-01-06T09:00Z', 30, 400]]),
  ).toMatchObject({
    todayTarget: 500,
    recentPace: 400,
    requiredPerDay: 300,
    projectedFinish: dayOfIso('2027-01-08'),
    verdict: { kind: 'tooSoon', daysToWait: 7 },
  });
});

test.each([
  ['no target', { deadline: '2027-02-01' }, daily(9, 100), { kind: 'noTarget' }],
  [
    'reached, with the deadline since passed',
    { targetWords: 800, deadline: '2027-01-05' },
    daily(9, 100),
    { kind: 'reached', wordsOver: 100 },
  ],
  ['reached exactly', { targetWords: 900 }, daily(9, 100), { kind: 'reached', wordsOver: 0 }],
  [
    'a missed deadline',
    { targetWords: 1000, deadline: '2027-01-05' },
    daily(9, 100),
    { kind: 'deadlinePassed', finish: dayOfIso('2027-01-06') },
  ],
  ['six days of history', { targetWords: 1000 }, daily(6, 100), { kind: 'tooSoon', daysToWait: 1 }],
  [
    'seven days of history',
    { targetWords: 1000 },
    daily(7, 100),
    { kind: 'noDeadline', finish: dayOfIso('2027-01-08') },
  ],
  ['only cuts', { targetWords: 1000 }, daily(9, -10), { kind: 'noGain' }],
  ['29 days of rest', { targetWords: 1000 }, [['2026-12-08T09:00Z', 30, 500]], { kind: 'noGain' }],
  ['a word a day', { targetWords: 50_000 }, daily(9, 1), { kind: 'overACentury' }],
  [
    'six days to spare',
    { targetWords: 1000, deadline: '2027-01-12' },
    daily(9, 100),
    { kind: 'onTrack', daysFromDeadline: 6 },
  ],
  [
    'a week to spare',
    { targetWords: 1000, deadline: '2027-01-13' },
    daily(9, 100),
    { kind: 'early', daysFromDeadline: 7 },
  ],
  [
    'one word too many',
    { targetWords: 1001, deadline: '2027-01-06' },
    daily(9, 100),
    { kind: 'late', daysFromDeadline: 1 },
  ],
])('the verdict on %s', (_, project, sessions, verdict) => {
  expect(goalsOf(project, sessions).verdict).toMatchObject(verdict);
});

test('a finish may be 36,500 days after today, and no more', () => {
  const finishFor = (targetWords) =>
    answerCase(aCase(NOW, { targetWords }, daily(7, 1))).project.likelyFinish;
  expect(finishFor(7 + 36_501)).toBe(isoOfDay(dayOfIso('2027-01-06') + 36_500));
  expect(finishFor(7 + 36_502)).toBeNull();
});

test('a pace at or above today’s target never projects a late finish', () => {
  const today = 20_000;
  const wordsByDay = fc.array(fc.option(fc.integer({ min: -300, max: 1500 })), {
    minLength: 1,
    maxLength: 40,
    size: 'max',
  });
  let met = 0;
  fc.assert(
    fc.property(wordsByDay, fc.nat(60), fc.integer({ min: -30, max: 30 }), (history, daysAfter, slack) => {
      const days = history
        .flatMap((words, back) =>
          words === null ? [] : { ...noDayTotals(today - back), words, sessions: 1 },
        )
        .reverse();
      const deadline = today + daysAfter;
      const withRemaining = (targetWords) =>
        goalStatisticsOf(
          { startCount: 0, dailyGoalWords: null, targetWords, deadline: isoOfDay(deadline) },
          0,
          days,
          today,
        );
      for (const [pace, finish] of [
        ['recentPace', 'projectedFinish'],
        ['realPace', 'likelyFinish'],
      ]) {
        // A target that the pace only just meets or misses.
        const reach = withRemaining(1)[pace] * (daysAfter + 1) - Math.max(0, history[0]);
        const figures = withRemaining(Math.max(1, Math.round(reach) + slack));
        if (!(figures[pace] >= figures.todayTarget)) continue;
        met++;
        expect(figures[finish] ?? Infinity).toBeLessThanOrEqual(deadline);
      }
    }),
    { numRuns: 2000 },
  );
  expect(met).toBeGreaterThan(500);
});
