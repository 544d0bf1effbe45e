import { tallyCase } from '../../scripts/statistics-case';
import { aCase, startsUpTo } from '@/testing/statistics/cases';
import { dayOfIso } from '../calendar';

const figuresOf = (sessions, rules) => tallyCase(aCase('2027-01-06T18:00Z', {}, sessions, rules)).statistics;

const editing = { phase: 'editing' };

test('2,600 words revised in two hours, cutting 207, are shown in words revised alone', () => {
  const figures = figuresOf([
    ['2027-01-05T08:00Z', 30, 14, { ...editing, wordsRevised: 1000 }],
    ['2027-01-06T08:00Z', 120, -207, { ...editing, wordsRevised: 2600 }],
  ]);
  expect(figures.editing).toMatchObject({
    measure: 'revised',
    amount: 3600,
    amountToday: 2600,
    pace: 1440,
    topPace: 2000,
    lowestPace: 1300,
    bestDayByAmount: { day: dayOfIso('2027-01-06') },
    worstWordsPerHour: -103.5,
  });
});

test.each([
  ['editing', { measure: 'changed', amount: 1050, pace: 500, topPace: 1000, lowestPace: 1000 / 3 }],
  ['outlining', { measure: 'words', amount: 450, pace: 200, topPace: 1000 / 3, lowestPace: -200 }],
  ['research', { measure: 'time', amount: 7230, pace: 60, topPace: 90, lowestPace: 30 }],
])('%s has its own amount, and paces over sessions of a minute or more', (phase, expected) => {
  const figures = figuresOf([
    ['2027-01-04T09:00Z', 30, -100, { phase, wordsCut: 300 }],
    ['2027-01-05T09:00Z', 90, 500, { phase }],
    ['2027-01-05T11:00Z', 0.5, 50, { phase }],
  ]);
  expect(figures[phase]).toMatchObject(expected);
});

test('61 hours of editing that net 62 words go by time under All too', () => {
  const hours = startsUpTo('2027-01-05T19:00Z', 60).map((start) => [start, 60, 0, editing]);
  const { all } = figuresOf([...hours, ['2026-12-31T08:00Z', 60, 62, editing]]);
  expect([all.mostProductiveWeekday.by, all.mostProductiveHour.by]).toEqual(['time', 'time']);
});

test('eight hours of Tuesday cuts outrank five minutes of adding on Saturday', () => {
  const tuesdays = startsUpTo('2027-01-05T19:00Z', 4, 7).map((start) => [start, 120, -150, editing]);
  const figures = figuresOf([...tuesdays, ['2027-01-02T10:00Z', 5, 601, editing]]);
  expect(figures.editing.mostProductiveWeekday).toEqual({ value: 2, by: 'time' });
  expect(figures.editing.mostProductiveHour).toEqual({ value: 19, by: 'time' });
});

test.each([
  ['mostly in the hour from 9', [['2027-01-05T08:55Z', 95, 950]], 9],
  ['evenly in three hours', [['2027-01-05T08:00Z', 180, 1000]], 8],
  ['evenly either side of midnight', [['2027-01-05T23:30Z', 60, 700]], 0],
  ['with a pause that is spread like the rest', [['2027-01-05T08:40Z', 60, 100, { pausedSeconds: 3000 }]], 9],
])('the best hour of a session %s', (_, sessions, value) => {
  expect(figuresOf(sessions).all.mostProductiveHour).toEqual({ value, by: 'words' });
});

test('the hours go by time when only the sessions with no clock made a gain', () => {
  const { all } = figuresOf([
    ['2027-01-04T12:00Z', 30, 900, { timing: 'length' }],
    ['2027-01-05T07:00Z', 30, -10],
  ]);
  expect(all.mostProductiveWeekday).toEqual({ value: 1, by: 'words' });
  expect(all.mostProductiveHour).toEqual({ value: 7, by: 'time' });
});

test('before the day’s end, a session has the weekday before and its own hour', () => {
  const { all } = figuresOf([['2027-01-05T02:00Z', 30, 100]], { dayEndHour: 3 });
  expect([all.mostProductiveWeekday.value, all.mostProductiveHour.value]).toEqual([1, 2]);
});
