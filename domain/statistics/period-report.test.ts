import fc from 'fast-check';

import { aCalendar, logged } from '@/testing/calendar';

import { clockIn } from '@/testing/statistics/naive-statistics';
import { anyCase } from '@/testing/statistics/cases';
import { dayOfIso, isoOfDay } from '../calendar';
import { PHASE_FILTERS } from '../phases';
import { periodReportOf } from './period-report';
import {
  barUnitFor,
  CALENDAR_UNITS,
  openingPeriod,
  PERIOD_LENGTHS,
  periodAround,
  periodParams,
  rangeOf,
  rangeToCompare,
  readPeriod,
  splitRange,
  stepPeriod,
} from './periods';
import { tallySessions } from './tally';
import { noDayTotals, sumOfAmounts } from './totals';

const TODAY = dayOfIso('2027-01-06');
const CALENDAR = { today: TODAY, weekStart: 'mon' };
const dates = (range) => range && Object.values(range).map(isoOfDay).join(' ');
const activeOn = (...days) => days.map((day) => ({ ...noDayTotals(day), sessions: 1, words: 100 }));

test.each([
  [20, 'day'],
  [150, 'week'],
  [1500, 'month'],
  [9000, 'year'],
])(
  'over %i days either way, bars add up to the headline and to the sessions (up to a %s each)',
  (span, unit) => {
    const unitsSeen = new Set();
    fc.assert(
      fc.property(anyCase(span), fc.nat(2), ({ timeZone, now, weekStart, sessions }, stepsBack) => {
        setTimeZone(timeZone);
        const dated = sessions.map((session) => ({
          ...session,
          day: dayOfIso(clockIn(session.timeZone ?? timeZone)(session.startAt).date),
        }));
        const tally = tallySessions(
          logged(sessions).sort((a, b) => a.wallStart - b.wallStart),
          aCalendar(now),
        );
        for (const length of PERIOD_LENGTHS) {
          const report = periodReportOf(tally, { length, stepsBack }, aCalendar(now, { weekStart }));
          const { first, last } = report.range;
          if (length === 'all') unitsSeen.add(report.barUnit);
          for (const filter of PHASE_FILTERS) {
            const naive = (from, to) => {
              const inside = dated.filter(
                ({ day, phase }) => day >= from && day <= to && [phase, 'all'].includes(filter),
              );
              return {
                sessions: inside.length,
                words: inside.reduce((sum, { wordsAdded }) => sum + wordsAdded, 0),
              };
            };
            const headline = report.totals[filter];
            expect(headline).toMatchObject(
              length === 'all' ? naive(-Infinity, Infinity) : naive(first, last),
            );
            if (Number(length) > 0) {
              const before = 2 * first - last - 1;
              const spanned = dated.some(({ day }) => day <= before);
              expect(report.totalsBefore?.[filter] ?? null).toEqual(
                spanned ? expect.objectContaining(naive(before, first - 1)) : null,
              );
            }
            expect(headline).toMatchObject(sumOfAmounts(report.bars.map(({ totals }) => totals[filter])));
          }
        }
      }),
      { numRuns: 30 },
    );
    expect(unitsSeen).toContain(unit);
  },
);

test.each([
  ['30', 0, '2026-12-08 2027-01-06'],
  ['7', 1, '2026-12-24 2026-12-30'],
  ['week', 0, '2027-01-04 2027-01-10'],
  ['week', 1, '2026-12-28 2027-01-03'],
  ['month', 11, '2026-02-01 2026-02-28'],
  ['year', 3, '2024-01-01 2024-12-31'],
])('%s, %i back, is %s', (length, stepsBack, expected) => {
  expect(dates(rangeOf({ length, stepsBack }, [], CALENDAR))).toBe(expected);
});

test('any past day has its week, month and year, and a step of any period leaves no gap', () => {
  fc.assert(
    fc.property(fc.nat(4000), fc.constantFrom(...CALENDAR_UNITS), fc.nat(400), (ago, unit, days) => {
      const around = periodAround(TODAY - ago, unit, CALENDAR);
      const { first, last } = rangeOf(around, [], CALENDAR);
      expect(first <= TODAY - ago && TODAY - ago <= last).toBe(true);
      for (const period of [around, { length: 'range', range: { first, last: first + days } }]) {
        expect(rangeOf(stepPeriod(period, -1), [], CALENDAR).last).toBe(first - 1);
        expect(stepPeriod(stepPeriod(period, -1), 1)).toEqual(period);
        expect(readPeriod(...Object.values(periodParams(period)))).toEqual(period);
      }
    }),
  );
});

test('a period is compared with as much of the one before as has passed, if the project spanned that', () => {
  const compared = (length, stepsBack, began) =>
    dates(rangeToCompare({ length, stepsBack }, activeOn(dayOfIso(began)), CALENDAR));
  expect(compared('month', 0, '2026-12-01')).toBe('2026-12-01 2026-12-06');
  expect(compared('month', 1, '2026-11-01')).toBe('2026-11-01 2026-11-30');
  expect(compared('month', 1, '2026-11-02')).toBeNull();
  expect(compared('all', 0, '2020-01-01')).toBeNull();
});

test('bars are days up to a quarter, weeks up to a leap year, then months', () => {
  const units = [92, 93, 366, 367, 3653].map((last) => barUnitFor({ first: 1, last }));
  expect(units).toEqual(['day', 'week', 'week', 'month', 'month']);
});

test('weekly bars start on the writer’s first weekday and stop at the period’s ends', () => {
  const range = { first: dayOfIso('2026-12-24'), last: TODAY };
  const starts = (weekStart) => splitRange(range, 'week', weekStart).map(({ first }) => isoOfDay(first));
  expect(starts('mon')).toEqual(['2026-12-24', '2026-12-28', '2027-01-04']);
  expect(starts('sun')).toEqual(['2026-12-24', '2026-12-27', '2027-01-03']);
});

test('statistics open on 30 days, or on all time when the work is older', () => {
  expect(openingPeriod(activeOn(TODAY - 29), CALENDAR).length).toBe('30');
  expect(openingPeriod(activeOn(TODAY - 30), CALENDAR).length).toBe('all');
  expect(openingPeriod([], CALENDAR).length).toBe('30');
});

test('a period from an address is read with care', () => {
  expect(readPeriod('90', '2')).toEqual({ length: '90', stepsBack: 2 });
  expect(readPeriod('all', '2')).toEqual({ length: 'all', stepsBack: 0 });
  for (const steps of ['-1', '1.5', 'soon', '9'.repeat(20)]) expect(readPeriod('7', steps).stepsBack).toBe(0);
  expect(dates(readPeriod('2027-01-05_2026-12-01').range)).toBe('2026-12-01 2027-01-05');
  for (const text of ['8', '2026-02-30_2026-03-01', '0001-01-01_9999-01-01', '_'])
    expect(readPeriod(text)).toBeUndefined();
});
