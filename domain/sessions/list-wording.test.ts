import { logged } from '@/testing/calendar';
import { aProject, aSession } from '@/testing/records';

import { describeDay, rowWording } from './list-wording';

const sessionWith = (fields) => ({
  ...logged([aSession(aProject(), { timing: 'length' })], 'UTC')[0],
  ...fields,
});

test.each([
  ['words', {}, '+600 words', '30m · 1,200 words an hour'],
  ['words', { timing: 'none', placeName: 'Shed' }, '+600 words', 'Shed'],
  ['words', { wordsAdded: -200 }, '−200 words', '30m · 400 cut an hour'],
  ['words', { wordsAdded: 0 }, '30m', 'No words logged'],
  ['words', { wordsAdded: 0, wordsCut: 300 }, '0 words', '30m · 300 added · 300 cut'],
  [
    'words',
    { wordsAdded: 0, wordsEnd: 21_000, changeUnknown: true, speedWords: null },
    'Count: 21,000',
    '30m',
  ],
  [
    'revised',
    { wordsAdded: -207, wordsRevised: 2600 },
    '2,600 revised',
    '30m · 5,200 revised an hour · −207 words',
  ],
  ['revised', { wordsAdded: -207 }, '−207 words', '30m · 414 cut an hour'],
  [
    'changed',
    { wordsAdded: 100, wordsCut: 200 },
    '500 added or cut',
    '30m · 1,000 added or cut an hour · 300 added · 200 cut',
  ],
  ['time', {}, '30m', '+600 words'],
  ['time', { wordsAdded: 0 }, '30m', ''],
])('measured in %s, the row of %j leads with %s', (measure, fields, lead, details) => {
  expect(rowWording(sessionWith(fields), measure)).toEqual({ lead, details });
});

test('a day’s heading is in its phase’s measure', () => {
  const sessions = [sessionWith({ wordsAdded: -207, wordsRevised: 2600 }), sessionWith({ wordsAdded: 0 })];
  expect([undefined, 'revised', 'time'].map((measure) => describeDay(sessions, measure))).toEqual([
    '−207 words · 2,600 revised · 1h 00m',
    '2,600 revised · 1h 00m',
    '1h 00m',
  ]);
});
