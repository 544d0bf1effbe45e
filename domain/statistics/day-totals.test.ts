import { aCalendar, logged } from '@/testing/calendar';

import { dayOfIso } from '../calendar';
import { totalsByDay } from './day-totals';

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

test('sessions with no zone of their own follow the device’s', () => {
  expect(totalsOn('2027-01-06').words).toBe(400);
  setTimeZone('America/New_York');
  expect([totalsOn('2027-01-05').words, totalsOn('2027-01-06').words]).toEqual([600, -200]);
});
