import { aProject, aSession } from '@/testing/records';

import { openingCount } from './opening-count';
import { lastHalfHour, timeTexts } from './session-times';

const NOW = Date.parse('2027-01-06T12:00:40Z');
const novel = aProject({ startCount: 1000 });
const entry = aSession(novel, lastHalfHour(NOW));
const logged = (time, wordsAdded = 600) =>
  aSession(novel, { startAt: Date.parse(`2027-01-06T${time}Z`), wordsAdded });

test.each([
  ['an earlier session', logged('09:00'), {}, 1600],
  ['one logged for the same half hour', logged('11:30'), {}, 1600],
  ['one timed seconds ago', logged('12:00:10'), {}, 1600],
  ['a later session', logged('10:00'), { startAt: '2027-01-06T09:00', endAt: '2027-01-06T10:00' }, 1000],
  ['the session itself', entry, {}, 1000],
  ['a cut below zero', logged('09:00', -1200), {}, 0],
  ['a half-typed time', logged('09:00'), { endAt: '' }, undefined],
])('with %s', (_, other, typed, expected) => {
  expect(openingCount(novel, [other], entry, { ...timeTexts(entry), ...typed })).toBe(expected);
});
