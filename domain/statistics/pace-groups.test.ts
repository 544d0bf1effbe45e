import fc from 'fast-check';

import { tallyCase } from '../../scripts/statistics-case';
import { naivePaces } from '@/testing/statistics/naive-statistics';
import { aCase, anyCase, nearly } from '@/testing/statistics/cases';
import { PHASES } from '../phases';
import { sessionDay } from '../sessions/days';
import { paceOf, sessionPaceOf } from './measure';
import { SPLITS } from './pace-groups';
import { pacesOver } from './range-paces';
import { itemsWithin, sumOfAmounts, totalsOfSessions } from './totals';

const FACTORS = Object.keys(SPLITS);
const splitOf = (tally, phase, factor) => SPLITS[factor](tally, phase, tally.measures[phase]);

test.each([
  ['04:45', 29, 'night', 'under30'],
  ['04:45', 30, 'morning', 'from30'],
  ['11:30', 60, 'afternoon', 'from60'],
  ['16:15', 90, 'evening', 'from90'],
  ['21:00', 120, 'night', 'from90'],
])('a session from %s for %i minutes is in the %s and %s', (start, minutes, ...expected) => {
  const { tally } = tallyCase(aCase('2027-01-06T18:00Z', {}, [[`2027-01-05T${start}Z`, minutes, 100]]));
  const groups = ['timeOfDay', 'length'].flatMap((factor) => splitOf(tally, 'writing', factor).groups);
  expect(groups.filter(({ worked }) => worked)).toMatchObject(
    expected.map((group) => ({ group, thin: true })),
  );
});

test('every group’s pace agrees with the naive statistics', () => {
  fc.assert(
    fc.property(anyCase(), fc.constantFrom(...PHASES), (input, phase) => {
      const { tally } = tallyCase(input);
      const expected = naivePaces(input, phase);
      for (const factor of FACTORS) {
        const groups = splitOf(tally, phase, factor)
          .groups.filter(({ sessions }) => sessions > 0)
          .map(({ group, thin, worked, ...paces }) => [group.toLowerCase(), paces]);
        expect(Object.fromEntries(groups)).toEqual(nearly(expected[factor]));
      }
    }),
    { numRuns: 200 },
  );
});

test('the paces over ranges that overlap are those of each one’s sessions', () => {
  const spans = fc.array(fc.tuple(fc.nat(40), fc.nat(20)), { maxLength: 8 });
  fc.assert(
    fc.property(anyCase(), fc.constantFrom(...PHASES), spans, (input, phase, offsets) => {
      const { tally, calendar } = tallyCase(input);
      const start = (tally.days[0]?.day ?? 0) - 2;
      const ranges = offsets.map(([from, span]) => ({ first: start + from, last: start + from + span }));
      const own = tally.sessions.filter((session) => session.phase === phase);
      const within = (range) => itemsWithin(own, range, (session) => sessionDay(session, calendar));
      const measure = tally.measures[phase];
      expect(pacesOver(tally, tally.measures, ranges).map((paces) => paces[phase])).toEqual(
        nearly(ranges.map((range) => paceOf(measure, totalsOfSessions(within(range))))),
      );
    }),
  );
});

test('sessions taken one at a time give the tally’s totals, paces and groups', () => {
  fc.assert(
    fc.property(anyCase(), fc.constantFrom(...PHASES), (input, phase) => {
      const { tally, statistics } = tallyCase(input);
      const measure = tally.measures[phase];
      const own = tally.sessions.filter((session) => session.phase === phase);
      expect(totalsOfSessions(tally.sessions)).toMatchObject(sumOfAmounts(tally.days));
      expect(totalsOfSessions(own)).toMatchObject(sumOfAmounts(tally.phases[phase].days));
      expect(tally.phases[phase].totals).toEqual(nearly(totalsOfSessions(own)));
      const paces = own.map((session) => sessionPaceOf(measure, session));
      expect(paces).toEqual(nearly(own.map((session) => paceOf(measure, totalsOfSessions([session])))));
      const known = paces.filter((pace) => pace !== null);
      const { topPace, lowestPace } = statistics[phase];
      expect([topPace, lowestPace]).toEqual(
        nearly(known.length > 0 ? [Math.max(...known), Math.min(...known)] : [null, null]),
      );
      for (const factor of FACTORS) {
        const { groups, groupOf } = SPLITS[factor](tally, phase, measure);
        const indexes = own.filter((_, index) => paces[index] !== null).map(groupOf);
        expect(groups.map((_, group) => indexes.filter((index) => index === group).length)).toEqual(
          groups.map(({ sessions }) => sessions),
        );
      }
    }),
  );
});
