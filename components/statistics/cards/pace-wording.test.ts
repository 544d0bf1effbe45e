import { findingsOf } from '@/domain/statistics/findings';
import { HOUR_MS } from '@/domain/time-units';
import { tallyCase } from '@/scripts/statistics-case';
import { aCase, startsUpTo } from '@/testing/statistics/cases';

import { findingWording, groupName, withoutFinding } from './pace-wording';

const findingsFor = (sessions) => findingsOf(tallyCase(aCase('2027-01-06T23:00Z', {}, sessions)).tally).all;
const habit = (days, hour, words, fields = {}, minutes = 60) =>
  startsUpTo('2027-01-05T00:00Z', days).map((midnight) => [
    midnight + hour * HOUR_MS,
    minutes,
    words,
    fields,
  ]);
const onWeekdays = (sessions) => sessions.filter(([start]) => new Date(start).getUTCDay() % 6 > 0);

test.each([
  [
    [...habit(20, 8, 1400), ...habit(20, 19, 1000)],
    'You write 40% faster in the morning',
    '1,400 words an hour against 1,000, over 20 sessions',
  ],
  [
    [...habit(20, 8, 800), ...habit(20, 19, -60)],
    'You cut more than you add in the evening',
    '60 cut an hour against 800 added, over 20 sessions',
  ],
  [
    [
      ...habit(20, 8, -5, { phase: 'editing', wordsRevised: 3000 }),
      ...habit(20, 19, 9, { phase: 'editing', wordsRevised: 2000 }),
    ],
    'You edit 50% faster in the morning',
    '3,000 revised an hour against 2,000, over 20 sessions',
  ],
  [
    [
      ...habit(20, 8, 0, { phase: 'research', placeName: 'night' }, 90),
      ...habit(20, 10, 0, { phase: 'research' }),
    ],
    'Your research sessions are 50% longer at “night”',
    '1h 30m a session against 1h 00m, over 20 sessions',
  ],
])('a finding is worded in its phase’s measure (%#)', (sessions, headline, detail) => {
  expect(findingsFor(sessions).findings.map(findingWording)).toEqual([{ headline, detail }]);
});

test.each([
  [habit(9, 8, 500), '9 of 16 timed sessions', 'You have 9.'],
  [habit(30, 8, 500, { timing: 'none' }), '0 of 16 timed sessions', 'You have none.'],
  [habit(30, 8, 0), 'Needs a word count', '16 timed Writing sessions with a word count'],
  [
    onWeekdays(habit(152, 14, 500, { placeName: 'Office' })),
    'Nothing to compare',
    'From 108 timed Writing sessions. Nothing to compare by time of day: all were in the afternoon. Nothing to compare by day of the week: all were on weekdays. Nothing to compare by place: all were at “Office”.',
  ],
  [
    [...habit(30, 8, 500), ...habit(30, 19, 500)],
    'No clear difference',
    'No clear difference between mornings and evenings. No sessions in the afternoon or at night.',
  ],
  [
    onWeekdays([...habit(40, 14, 500), ...habit(3, 8, 900)]),
    'Too few to compare',
    'Too few sessions to compare by time of day.',
  ],
  [
    [...habit(30, 8, -50), ...habit(30, 19, -90)],
    'No words gained',
    'Too few words gained to compare by time of day.',
  ],
])('with no finding, the card says truly why (%#)', (sessions, note, detail) => {
  expect(withoutFinding(findingsFor(sessions))).toEqual({ note, detail: expect.stringContaining(detail) });
});

test('the group that holds exactly 90 minutes is not called over 90', () => {
  expect(['from60', 'from90'].map((group) => groupName('length', group))).toEqual([
    '60 to 89m',
    '90m or more',
  ]);
});
