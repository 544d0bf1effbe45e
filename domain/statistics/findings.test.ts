import { answerCase, tallyCase } from '../../scripts/statistics-case';
import { WRITERS, falseRate, foundRate } from '@/testing/statistics/simulated-writers';
import { aCase, startsUpTo } from '@/testing/statistics/cases';
import { HOUR_MS } from '../time-units';
import { FINDING_FACTORS, findingsOf } from './findings';

const caseOf = (sessions) => aCase('2027-01-06T23:00Z', {}, sessions);
const findingsFor = (sessions) => findingsOf(tallyCase(caseOf(sessions)).tally);
const outcomesOf = ({ factors }) => FINDING_FACTORS.map((factor) => factors[factor].outcome);

/** An hour each day at that hour, with words that swing evenly by up to a tenth. */
const habit = (days, hour, words, fields, last = '2027-01-05T00:00Z') =>
  startsUpTo(last, days).map((midnight, back) => [
    midnight + hour * HOUR_MS,
    60,
    Math.round(words * (0.9 + 0.05 * ((back + hour) % 5))),
    fields,
  ]);

test('a finding gives both paces and the sessions, and the command prints its ratio', () => {
  const sessions = [...habit(20, 8, 1400), ...habit(40, 19, 1000)];
  const { writing, editing } = findingsFor(sessions);
  const brief = { factor: 'timeOfDay', group: 'morning', ratio: 1.4 };
  expect(writing.findings).toEqual([
    {
      ...brief,
      phase: 'writing',
      measure: 'words',
      pace: 1400,
      sessions: 20,
      restPace: 1000,
      restSessions: 40,
    },
  ]);
  expect(outcomesOf(writing)).toEqual(['found', 'noClearDifference', 'nothingToCompare']);
  expect(outcomesOf(editing)).toEqual(['tooLittle', 'tooLittle', 'tooLittle']);
  expect(answerCase(caseOf(sessions)).writing.findings).toEqual([brief]);
});

test.each([
  ['15% is enough', [...habit(100, 8, 2300), ...habit(100, 19, 2000)], ['morning']],
  ['14% is not, however sure', [...habit(100, 8, 2280), ...habit(100, 19, 2000)], []],
  ['eight sessions are enough', [...habit(8, 8, 2000), ...habit(40, 19, 1000)], ['morning']],
  ['seven are not', [...habit(7, 8, 2000), ...habit(40, 19, 1000)], []],
  [
    'a faster group comes before a slower that is further out',
    [...habit(60, 8, 1000), ...habit(60, 14, 950), ...habit(60, 19, 400)],
    ['morning'],
  ],
  [
    'a slower group is named when none is faster',
    [...habit(60, 8, 1000), ...habit(60, 14, 1000), ...habit(15, 19, 600)],
    ['evening'],
  ],
  [
    'one pasted chapter makes no finding',
    [...habit(10, 8, 1000), ['2026-10-01T08:00Z', 5, 40_000], ...habit(200, 19, 1000)],
    [],
  ],
  [
    'sessions with no clock have no time of day',
    [...habit(40, 12, 2000, { timing: 'length' }), ...habit(40, 19, 1000)],
    [],
  ],
  [
    'spellings of a place are one, against all else',
    [
      ...habit(5, 6, 2000, { placeName: 'attic' }),
      ...habit(5, 7, 2000, { placeName: 'Attic ' }),
      ...habit(60, 9, 1000),
    ],
    ['Attic'],
  ],
  [
    'a habit of long ago is found in a long history',
    [...habit(30, 9, 1500, { placeName: 'Paris' }, '2022-01-01T00:00Z'), ...habit(700, 9, 1000)],
    ['Paris'],
  ],
  ['so is a habit of every day', [...habit(700, 8, 1300), ...habit(700, 19, 1000)], ['morning']],
])('%s', (_, sessions, groups) => {
  expect(findingsFor(sessions).writing.findings.map(({ group }) => group)).toEqual(groups);
});

test('600 an hour always, with one morning’s count in three left blank, is no finding', () => {
  const sessions = startsUpTo('2027-01-05T08:00Z', 60).flatMap((start, back) => [
    [start, 60, 0, { wordsEnd: back % 3 ? 1200 * (60 - back) - 600 : null }],
    [start + 11 * HOUR_MS, 60, 0, { wordsEnd: 1200 * (60 - back) }],
  ]);
  const { findings, factors } = findingsFor(sessions).writing;
  expect(findings).toEqual([]);
  expect(factors.timeOfDay.groups.map(({ pace }) => pace)).toEqual([600, null, 600, null]);
});

test('words revised given once, after 60 Editing sessions, leave the finding as it was', () => {
  const sessions = [
    ...habit(30, 8, -400, { phase: 'editing' }),
    ...habit(30, 19, -200, { phase: 'editing' }),
  ];
  const once = ['2027-01-06T14:00Z', 60, -200, { phase: 'editing', wordsRevised: 2000 }];
  expect(findingsFor([...sessions, once]).editing.findings).toMatchObject([
    { measure: 'changed', group: 'morning', ratio: 2 },
  ]);
});

test('one good day in many sittings is not a finding about its place', () => {
  const days = startsUpTo('2027-01-05T05:00Z', 20).flatMap((start, back) =>
    Array.from({ length: 10 }, (_, sitting) => [
      start + (sitting * HOUR_MS) / 2,
      25,
      [500, 300, 400, 350, 450][back % 5] + sitting,
      { placeName: back === 0 ? 'Hotel' : 'Home' },
    ]),
  );
  expect(findingsFor(days).writing.factors.place.outcome).toBe('noClearDifference');
});

test.each([60, 900])(
  'in %i days of starting at 21:30, running late does not make the night slow or long',
  (days) => {
    const sessions = startsUpTo('2027-01-05T21:30Z', days).flatMap((start, back) =>
      ['writing', 'research'].map((phase) => [start, 30 + (back % 5) * 15, 500, { phase }]),
    );
    expect(findingsFor(sessions).all).toMatchObject({
      findings: [],
      factors: { timeOfDay: { outcome: 'noClearDifference' } },
    });
  },
);

test('long sessions that start before noon are the afternoon’s', () => {
  const long = startsUpTo('2027-01-05T11:00Z', 20).map((start) => [start, 180, 4500]);
  expect(findingsFor([...long, ...habit(80, 7, 1000)]).writing.findings).toMatchObject([
    { group: 'afternoon', ratio: 1.5 },
  ]);
});

test('All has the strongest finding of each phase, each by its own pace', () => {
  const { all, writing } = findingsFor([
    ...habit(60, 8, 1600, { placeName: 'Home' }),
    ...habit(60, 19, 1000, { placeName: 'Home' }),
    ...habit(20, 20, 700, { placeName: 'Train' }),
    ...habit(10, 14, -400, { phase: 'editing', placeName: 'Library' }),
    ...habit(10, 15, -200, { phase: 'editing', placeName: 'Home' }),
  ]);
  expect(writing.findings).toHaveLength(2);
  expect(all.findings).toMatchObject([
    { phase: 'writing', group: 'morning' },
    { phase: 'editing', group: 'Library', measure: 'changed', ratio: 2 },
  ]);
});

describe('simulated writers of every kind together', () => {
  const overKinds = (rateOf) =>
    Object.keys(WRITERS)
      .map(rateOf)
      .reduce((sum, rate, _, rates) => sum + rate / rates.length, 0);

  test.each([20, 60, 200, 600])('are seldom misled by %i sessions', (count) => {
    expect(overKinds((kind) => falseRate(kind, count, 40))).toBeLessThanOrEqual(0.05);
  });

  test.each(FINDING_FACTORS)('are mostly told of a real difference by %s', (factor) => {
    expect(overKinds((kind) => foundRate(kind, factor, 20))).toBeGreaterThanOrEqual(0.8);
  });
});
