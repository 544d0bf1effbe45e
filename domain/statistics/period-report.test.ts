import fc from 'fast-check';

import { aCalendar, logged } from '@/testing/calendar';

import { clockIn } from '../../testing/naive-statistics';
import { anyCase } from '../../testing/statistics-cases';
import { dayOfIso, isoOfDay } from '../calendar';
import { PHASE_FILTERS } from '../phases';
import { periodReportOf } from './period-report';
import { PERIOD_LENGTHS, barUnitFor, openingPeriod, rangeOf, readPeriod, splitRange } from './periods';
import { runningTotalOf } from './running-total';
import { tallySessions } from './tally';
import { noDayTotals, sumOf } from './totals';

const TODAY = dayOfIso('2027-01-06');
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
        const read = clockIn(timeZone);
        const dated = sessions.map((session) => ({ ...session, day: dayOfIso(read(session.startAt).date) }));
        const tally = tallySessions(logged(sessions), aCalendar(now));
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
            expect(report.totalsBefore[filter]).toMatchObject(naive(2 * first - last - 1, first - 1));
            expect(sumOf(report.bars.map(({ totals }) => totals[filter]))).toEqual(headline);
            expect(sumOf(report.workTimes[filter].hours.map(({ totals }) => totals))).toEqual(headline);
          }
        }
      }),
      { numRuns: 30 },
    );
    expect(unitsSeen).toContain(unit);
  },
);

test('a period ends today, and each step back is the whole period before', () => {
  const dates = (period) => Object.values(rangeOf(period, [], TODAY)).map(isoOfDay);
  expect(dates({ length: '30', stepsBack: 0 })).toEqual(['2026-12-08', '2027-01-06']);
  expect(dates({ length: '7', stepsBack: 1 })).toEqual(['2026-12-24', '2026-12-30']);
});

test('bars are days up to 90 days, weeks up to a year, then months', () => {
  const units = [90, 91, 365, 366, 3653].map((last) => barUnitFor({ first: 1, last }));
  expect(units).toEqual(['day', 'week', 'week', 'month', 'month']);
});

test('weekly bars start on the writer’s first weekday and stop at the period’s ends', () => {
  const range = { first: dayOfIso('2026-12-24'), last: TODAY };
  const starts = (weekStart) => splitRange(range, 'week', weekStart).map(({ first }) => isoOfDay(first));
  expect(starts('mon')).toEqual(['2026-12-24', '2026-12-28', '2027-01-04']);
  expect(starts('sun')).toEqual(['2026-12-24', '2026-12-27', '2027-01-03']);
});

test('statistics open on 30 days, or on all time when the work is older', () => {
  expect(openingPeriod(activeOn(TODAY - 29), TODAY).length).toBe('30');
  expect(openingPeriod(activeOn(TODAY - 30), TODAY).length).toBe('all');
  expect(openingPeriod([], TODAY).length).toBe('30');
});

test('the running total starts from the start count and keeps its ends when thinned out', () => {
  expect(runningTotalOf(activeOn(TODAY - 2, TODAY), 1000, TODAY).map(({ total }) => total)).toEqual([
    1100, 1100, 1200,
  ]);
  const decade = runningTotalOf(activeOn(TODAY - 3650, TODAY - 1), 0, TODAY);
  expect(decade).toHaveLength(120);
  expect([decade[0], decade.at(-1)]).toEqual([
    { day: TODAY - 3650, total: 100 },
    { day: TODAY, total: 200 },
  ]);
});

test('a period from an address is read with care', () => {
  expect(readPeriod('90', '2')).toEqual({ length: '90', stepsBack: 2 });
  expect(readPeriod('all', '2')).toEqual({ length: 'all', stepsBack: 0 });
  for (const steps of ['-1', '1.5', 'soon', '9'.repeat(20)]) expect(readPeriod('7', steps).stepsBack).toBe(0);
  expect(readPeriod('8')).toBeUndefined();
});
