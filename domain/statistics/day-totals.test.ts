import { aCalendar, logged } from '@/testing/calendar';

import { dayOfIso } from '../calendar';
import { totalsByDay } from './day-totals';
import { projectTotal } from './progress';

const at = (time, phase, wordsAdded) => {
  const startAt = Date.parse(time);
  const place = { placeName: null, latitude: null, longitude: null };
  return { phase, startAt, endAt: startAt + 600_000, pausedSeconds: 0, wordsAdded, ...place };
};
const sessions = [at('2027-01-06T02:00Z', 'writing', 600), at('2027-01-06T14:00Z', 'editing', -200)];
const totalsOn = (date, filter = 'all') =>
  totalsByDay(logged(sessions), filter, aCalendar(sessions[1].endAt)).get(dayOfIso(date));

test('a day’s totals follow the filter, and a day without sessions has none', () => {
  expect(totalsOn('2027-01-06')).toEqual({ words: 400, seconds: 1200, sessions: 2 });
  expect(totalsOn('2027-01-06', 'editing')).toEqual({ words: -200, seconds: 600, sessions: 1 });
  expect(totalsOn('2027-01-05')).toBeUndefined();
});

test('the same sessions are counted again after the device changes zone', () => {
  expect(totalsOn('2027-01-06').words).toBe(400);
  setTimeZone('America/New_York');
  expect([totalsOn('2027-01-05').words, totalsOn('2027-01-06').words]).toEqual([600, -200]);
});

test('the total as of a session’s start leaves that session out', () => {
  expect(projectTotal({ startCount: 1000 }, sessions)).toBe(1400);
  expect(projectTotal({ startCount: 1000 }, sessions, sessions[1].startAt)).toBe(1600);
});
