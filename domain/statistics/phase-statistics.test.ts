import { tallyCase } from '../../scripts/statistics-case';
import { aCase, startsUpTo } from '@/testing/statistics/cases';
import { dayOfIso } from '../calendar';
import { projectStatisticsOf } from './project-statistics';

function figuresOf(sessions, rules) {
  const input = aCase('2027-01-06T18:00Z', {}, sessions, rules);
  const { tally, calendar } = tallyCase(input);
  return projectStatisticsOf(tally, input.project, calendar);
}

const editing = { phase: 'editing' };

test('a month of cuts has a biggest cut and a fastest cut, as positive numbers', () => {
  const { all, writing } = figuresOf([
    ...startsUpTo('2027-01-02T20:00Z', 28).map((start) => [start, 60, -200, editing]),
    ['2027-01-03T20:00Z', 120, -900, editing],
    ['2027-01-04T20:00Z', 15, -100, { ...editing, wordsCut: 250 }],
    ['2027-01-05T20:00Z', 60, 0, editing],
    ['2027-01-05T22:00Z', 0.5, -50, editing],
  ]);
  expect(all.biggestCut).toMatchObject({ day: dayOfIso('2027-01-03'), cut: 900 });
  expect(all.fastestCutPerHour).toBe(1000);
  expect(writing).toMatchObject({ biggestCut: null, fastestCutPerHour: null });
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
