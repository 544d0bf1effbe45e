import fc from 'fast-check';

import { answerCase, tallyCase } from '../../scripts/statistics-case';
import { aCase, anyBook, startsUpTo } from '@/testing/statistics/cases';
import { dayOfIso, isDayOff, isoOfDay } from '../calendar';
import { goalStatisticsOf } from './goal-statistics';
import { runningTotalOf } from './running-total';

const NOW = '2027-01-06T18:00Z';
const TODAY = dayOfIso('2027-01-06');
const goalsOf = (...given) => tallyCase(aCase(NOW, ...given)).statistics.project;

const daily = (days, words, last = '2027-01-05T19:00Z', fields = {}) =>
  startsUpTo(last, days).map((start) => [start, 60, words, fields]);

test('2,000 words each Sunday is three months late, though it would be early if written daily', () => {
  const sundays = startsUpTo('2027-01-03T10:00Z', 14, 7).map((start) => [start, 60, 2000]);
  const { verdict, projectedFinish, realPace } = goalsOf(
    { targetWords: 80_000, deadline: '2027-03-31' },
    sundays,
  );
  expect(verdict).toMatchObject({ kind: 'late', forecast: { finish: dayOfIso('2027-07-06') }, daysLate: 97 });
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
      verdict: { kind: 'onTrack', forecast: { finish, range: null }, slowWeekIsLate: false },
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

const target = { targetWords: 1000 };
const longAgo = ['2026-12-01T09:00Z', 30, 500];
const today = (words) => ['2027-01-06T09:00Z', 60, words];
const noFinish = (reason) => ({ kind: 'noFinish', reason });

test.each([
  ['no target', { deadline: '2027-02-01' }, daily(9, 100), { kind: 'noTarget' }],
  [
    'a target reached before its deadline passed',
    { targetWords: 800, deadline: '2027-01-05' },
    daily(9, 100),
    { kind: 'reached', words: 100 },
  ],
  ['a target reached exactly', { targetWords: 900 }, daily(9, 100), { kind: 'reached', words: 0 }],
  [
    'a start count over the target',
    { startCount: 92_000, targetWords: 84_000 },
    [],
    { kind: 'overTarget', words: 8000 },
  ],
  [
    'a missed deadline',
    { ...target, deadline: '2027-01-05' },
    daily(9, 100),
    { kind: 'deadlinePassed', forecast: { finish: TODAY } },
  ],
  [
    'a draft not begun',
    target,
    daily(20, 0, undefined, { phase: 'outlining' }),
    { kind: 'tooSoon', daysToWait: null },
  ],
  ['six days of history', target, daily(6, 100), { kind: 'tooSoon', daysToWait: 1 }],
  ['seven days of history', target, daily(7, 100), { kind: 'noDeadline', forecast: { finish: TODAY + 2 } }],
  [
    '1,500 words after five weeks away',
    { targetWords: 9000 },
    [longAgo, today(1500)],
    { kind: 'tooSoon', daysToWait: null },
  ],
  ['five weeks away', target, [longAgo], noFinish('noSessions')],
  ['only cuts', target, daily(9, -10), noFinish('noGain')],
  [
    'cuts and one paste',
    { targetWords: 90_000 },
    [longAgo, ...daily(9, -100), ['2026-12-20T09:00Z', 5, 20_000]],
    noFinish('oneLargeDay'),
  ],
  ['a word a day', { targetWords: 50_000 }, daily(9, 1), noFinish('overACentury')],
  [
    'one word too many',
    { targetWords: 1001, deadline: '2027-01-06' },
    daily(9, 100),
    { kind: 'late', daysLate: 1 },
  ],
])('the verdict on %s', (_, project, sessions, verdict) => {
  expect(goalsOf(project, sessions).verdict).toMatchObject(verdict);
});

test.each(['paused', 'complete', 'archived'])(
  'a %s project has no verdict and no target for today',
  (status) => {
    expect(goalsOf({ status, targetWords: 5000, deadline: '2027-02-01' }, daily(9, 100))).toMatchObject({
      verdict: { kind: 'notActive', status },
      todayTarget: null,
      wordsRemaining: 4100,
    });
  },
);

test('weeks of outlining without words, then a week on schedule, are on track', () => {
  const outlining = daily(30, 0, '2026-12-29T19:00Z', { phase: 'outlining' });
  const { verdict } = goalsOf({ targetWords: 37_000, deadline: '2027-02-04' }, [
    ...outlining,
    ...daily(7, 1000),
  ]);
  expect(verdict).toMatchObject({ kind: 'onTrack', forecast: { finish: dayOfIso('2027-02-04') } });
});

test.each([
  [500, { earliest: TODAY + 14, latest: TODAY + 29 }],
  [100, { earliest: TODAY + 20, latest: null }],
])('two weeks at 1,000 a day and two at %i are on track, though not at the slower pace', (slower, range) => {
  const sessions = [...daily(14, 1000, '2026-12-22T19:00Z'), ...daily(14, slower)];
  const { verdict } = goalsOf(
    { targetWords: 36_000, deadline: slower === 500 ? '2027-01-27' : '2027-03-01' },
    sessions,
  );
  expect(verdict).toMatchObject({ kind: 'onTrack', slowWeekIsLate: true, forecast: { range } });
});

test('20,000 words pasted among days of 400 move the finish by those words, and the pace hardly', () => {
  const figures = goalsOf({ targetWords: 90_000 }, [...daily(30, 400), ['2026-12-20T09:00Z', 5, 20_000]]);
  expect(figures).toMatchObject({ wordsRemaining: 58_000, realPace: (27 * 400 + 1200) / 28 });
});

test.each([
  ['a working day divides by working days', ['sat', 'sun'], '2027-01-12', 1000],
  ['a day off asks for nothing', ['wed'], '2027-01-12', 0],
  ['days off count when only they are left', ['wed', 'thu'], '2027-01-07', 2500],
])('today’s target: %s', (_, daysOff, deadline, todayTarget) => {
  expect(goalsOf({ targetWords: 5000, deadline }, [], { daysOff })).toMatchObject({ todayTarget });
});

test('2,600 words revised, cutting 207, are a gain of 2,600 in a revision', () => {
  const drafts = [
    { goal: 'revise', startedAt: '2027-01-06T00:00Z', targetWords: 26_000, deadline: '2027-01-15' },
  ];
  const revising = ['2027-01-06T08:00Z', 120, -207, { phase: 'editing', wordsRevised: 2600 }];
  expect(goalsOf({ startCount: 26_000 }, [revising], { drafts })).toMatchObject({
    draft: { number: 2, goal: 'revise', done: 2600 },
    todayTarget: 2600,
    gainToday: 2600,
    dailyGoalProgress: 2600,
  });
});

test.each([
  ['draft 1', [], { first: TODAY - 3, start: 1000, totals: [1100, 1100, 9000, 8950] }],
  ['a cut', [{ goal: 'cut' }], { first: TODAY - 2, start: 1100, totals: [1100, 9000, 8950] }],
  ['a rewrite', [{ goal: 'write' }], { first: TODAY - 2, start: 0, totals: [0, 9000, 8950] }],
  ['a revision', [{ goal: 'revise' }], { first: TODAY - 2, start: 0, totals: [0, 0, 700] }],
])('the running total of %s has every day, and follows a jump', (_, later, expected) => {
  const sessions = [
    ['2027-01-03T09:00Z', 60, 100],
    ['2027-01-05T09:00Z', 60, 0, { wordsEnd: 9000, countJumped: true }],
    ['2027-01-06T09:00Z', 60, -50, { wordsRevised: 700 }],
  ];
  const drafts = later.map((draft) => ({ ...draft, startedAt: '2027-01-04T00:00Z', targetWords: 500 }));
  const { project, manuscript, calendar } = tallyCase(aCase(NOW, { startCount: 1000 }, sessions, { drafts }));
  expect(runningTotalOf(project, manuscript, calendar)).toEqual({ ...expected, last: TODAY });
});

test('a finish may be 36,500 days after today, and no more', () => {
  const finishFor = (targetWords) =>
    answerCase(aCase(NOW, { targetWords }, daily(7, 1))).project.likelyFinish;
  expect(finishFor(7 + 36_501)).toBe(isoOfDay(dayOfIso('2027-01-06') + 36_500));
  expect(finishFor(7 + 36_502)).toBeNull();
});

test('on a working day, in every kind of draft, a real pace at or above today’s target is never late', () => {
  const met = { write: 0, revise: 0, cut: 0 };
  fc.assert(
    fc.property(anyBook(), fc.nat(60), fc.integer({ min: -30, max: 30 }), (input, daysAfter, slack) => {
      const { project, manuscript, calendar } = tallyCase(input);
      const deadline = isoOfDay(calendar.today + daysAfter);
      const withToGo = (toGo) => {
        const { total, gained } = manuscript;
        const last = project.drafts.at(-1);
        const targetWords = { write: total + toGo, revise: gained + toGo, cut: total - toGo }[
          last?.goal ?? 'write'
        ];
        const drafts = project.drafts.map((draft) => ({ ...draft, targetWords, deadline }));
        return goalStatisticsOf({ ...project, targetWords, deadline, drafts }, manuscript, calendar);
      };
      // A target that the pace only just meets or misses.
      const { realPace, workingDaysLeft, gainToday } = withToGo(1);
      const figures = withToGo(
        Math.max(1, Math.round(realPace * workingDaysLeft - Math.max(0, gainToday)) + slack),
      );
      if (isDayOff(calendar.today, calendar) || realPace === null || realPace < figures.todayTarget) return;
      met[figures.draft.goal]++;
      expect(figures.verdict.kind).toBe('onTrack');
    }),
    { numRuns: 700 },
  );
  expect(Math.min(...Object.values(met))).toBeGreaterThan(3);
});
