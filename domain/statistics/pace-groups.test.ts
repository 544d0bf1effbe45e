import fc from 'fast-check';

import { tallyCase } from '../../scripts/statistics-case';
import { naivePaces } from '@/testing/statistics/naive-statistics';
import { aCase, anyCase, nearly } from '@/testing/statistics/cases';
import { PHASES } from '../phases';
import { paceOf, sessionPaceOf } from './pace';
import { FACTORS, SPLITS, paceKindIn, phasePaceOf } from './pace-groups';
import { sumOf, totalsOfSessions } from './totals';

const paceIn = (phase, sessions, kind) => {
  const withPhase = sessions.map(([start, minutes, words, fields]) => [
    start,
    minutes,
    words,
    { phase, ...fields },
  ]);
  return phasePaceOf(tallyCase(aCase('2027-01-06T18:00Z', {}, withPhase)).tally, phase, kind);
};

test('each phase has its own pace, over sessions of a minute or more', () => {
  const sessions = [
    ['2027-01-04T09:00Z', 30, -100, { wordsCut: 300 }],
    ['2027-01-05T09:00Z', 90, 500],
    ['2027-01-05T11:00Z', 0.5, 9000, { wordsRevised: 9000 }],
    ['2027-01-05T12:00Z', 1 / 60, 9000, { timing: 'none' }],
  ];
  expect(paceIn('writing', sessions)).toMatchObject({ kind: 'netWords', pace: 200, sessions: 2 });
  expect(paceIn('research', sessions)).toMatchObject({
    kind: 'sessionMinutes',
    pace: 60,
    factors: { length: [] },
  });
  expect(paceIn('editing', sessions)).toMatchObject({ kind: 'wordsChanged', pace: 500 });
  expect(paceIn('editing', sessions, 'wordsRevised')).toMatchObject({ pace: null, sessions: 0 });
  sessions.push(['2027-01-06T09:00Z', 20, 0, { wordsRevised: 1000 }]);
  expect(paceIn('editing', sessions)).toMatchObject({ kind: 'wordsRevised', pace: 3000, sessions: 1 });
});

test.each([
  ['04:45', 29, 'night', 'under30'],
  ['04:45', 30, 'morning', '30to60'],
  ['11:30', 60, 'afternoon', '60to90'],
  ['16:15', 90, 'evening', 'over90'],
  ['21:00', 120, 'night', 'over90'],
])('a session from %s for %i minutes is in the %s and %s', (start, minutes, ...expected) => {
  const { timeOfDay, length } = paceIn('writing', [[`2027-01-05T${start}Z`, minutes, 100]]).factors;
  expect([...timeOfDay, ...length].filter(({ sessions }) => sessions > 0)).toMatchObject(
    expected.map((group) => ({ group, thin: true })),
  );
});

test('every group’s pace agrees with the naive statistics', () => {
  fc.assert(
    fc.property(anyCase(), fc.constantFrom(...PHASES), (input, phase) => {
      const { factors } = phasePaceOf(tallyCase(input).tally, phase);
      const expected = naivePaces(input, phase);
      for (const factor of FACTORS) {
        const groups = factors[factor]
          .filter(({ sessions }) => sessions > 0)
          .map(({ group, thin, ...paces }) => [group.toLowerCase(), paces]);
        expect(Object.fromEntries(groups)).toEqual(nearly(expected[factor]));
      }
    }),
    { numRuns: 200 },
  );
});

test('sessions taken one at a time give the tally’s totals, paces and groups', () => {
  fc.assert(
    fc.property(anyCase(), fc.constantFrom(...PHASES), (input, phase) => {
      const { tally } = tallyCase(input);
      const kind = paceKindIn(tally, phase);
      const own = tally.sessions.filter((session) => session.phase === phase);
      expect(sumOf(tally.days)).toEqual(totalsOfSessions(tally.sessions));
      expect(sumOf(tally.phases[phase].days)).toEqual(totalsOfSessions(own));
      const paces = own.map((session) => sessionPaceOf(kind, session));
      expect(paces).toEqual(nearly(own.map((session) => paceOf(kind, totalsOfSessions([session])))));
      for (const factor of FACTORS) {
        const { groups, groupOf } = SPLITS[factor](tally, phase, kind);
        const indexes = own.filter((_, index) => paces[index] !== null).map(groupOf);
        expect(groups.map((_, group) => indexes.filter((index) => index === group).length)).toEqual(
          groups.map(({ sessions }) => sessions),
        );
      }
    }),
  );
});
