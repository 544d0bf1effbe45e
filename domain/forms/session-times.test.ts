import { logged } from '@/testing/calendar';
import { aProject, aSession } from '@/testing/records';
import { formOn } from '@/testing/forms/session-form';

import { calendarAt } from '../calendar';
import { durationSeconds } from '../sessions/measures';
import { manualSession } from './session-form';

const at = Date.parse;
const NOW = at('2027-01-06T12:00:00Z');
const project = aProject({ startCount: 12_300, createdAt: 0 });
const essay = aProject();
const morning = aSession(project, { wordsAdded: 0 });
const calendar = calendarAt(NOW, { weekStart: 'mon', dayEndHour: 0, timeZone: 'UTC' });

function open(original = morning, { typed = {}, others = [], ...context } = {}) {
  const sessions = logged(others);
  const sessionsOf = (id) => (id === project.id ? sessions : []);
  const base = {
    origin: 'saved',
    projects: [project, essay],
    lastTimeWay: 'minutes',
    calendar,
    now: () => NOW,
  };
  return formOn({ ...base, original, sessionsOf, ...context }, typed);
}
const byHand = (context) =>
  open(manualSession(morning.id, project.id, 'writing', context?.calendar ?? calendar), {
    origin: 'manual',
    ...context,
  });
const read = (typed, session = morning) => open(session, { typed }).read().save.session;
const mistakes = (typed, session = morning) => open(session, { typed }).read().mistakes;
const byMinutes = (typed) => ({ timeBy: 'minutes', ...typed });

describe('limits', () => {
  test.each([
    ['endAt', { endAt: '2027-01-06T09:01' }, { endAt: '2027-01-06T09:00' }, 'End must be after the start.'],
    ['endAt', { startAt: '2027-01-05T09:30' }, { startAt: '2027-01-05T09:29' }, 'at most 24 hours'],
    [
      'endAt',
      { startAt: '2027-01-05T09:20', pausedMinutes: '10' },
      { startAt: '2027-01-05T09:20', pausedMinutes: '9' },
      'at most 24 hours',
    ],
    ['endAt', {}, { endAt: '' }, 'Enter a full date and time.'],
    ['pausedMinutes', { pausedMinutes: '29' }, { pausedMinutes: '30' }, 'shorter than the session'],
    ['pausedMinutes', { pausedMinutes: '' }, { pausedMinutes: '-1' }, 'cannot be negative'],
    [
      'startAt',
      { startAt: '2027-01-06T11:59', endAt: '2027-01-06T12:00' },
      { startAt: '2027-01-06T12:01', endAt: '2027-01-06T12:30' },
      'future',
    ],
    [
      'endAt',
      { endAt: '2027-01-06T12:00' },
      { endAt: '2027-01-06T12:01' },
      'The end cannot be in the future.',
    ],
    ['day', byMinutes({ day: '2027-01-06' }), byMinutes({ day: '2027-01-07' }), 'future'],
    ['day', byMinutes({ day: '1970-01-01' }), byMinutes({ day: '' }), 'must be a date'],
    ['minutes', byMinutes({ minutes: '1,440' }), byMinutes({ minutes: '1441' }), 'between 1 and 1,440'],
  ])('%s, case %#', (field, inside, outside, message) => {
    expect(mistakes(inside)).toEqual({});
    expect(mistakes(outside)).toEqual({ [field]: expect.stringContaining(message) });
  });
});

describe('times', () => {
  test('23:30 to 00:30 is 60 minutes', () => {
    expect(durationSeconds(read({ startAt: '2027-01-05T23:30', endAt: '2027-01-06T00:30' }))).toBe(3600);
  });

  test('saving an untouched form changes nothing, seconds included', () => {
    const timed = aSession(project, {
      startAt: at('2027-01-06T09:00:17Z'),
      endAt: at('2027-01-06T09:32:41Z'),
      pausedSeconds: 95,
      wordsAdded: -200,
      latitude: 51.5,
      longitude: 0,
    });
    expect(read({}, timed)).toEqual(timed);
  });

  describe('in Helsinki, where 03:00 to 04:00 came twice on 2022-10-30', () => {
    const timeZone = 'Europe/Helsinki';
    const there = { ...morning, timeZone };

    test.each(['+03:00', '+02:00'])('changing the end leaves a start at 03:05%s alone', (offset) => {
      const session = aSession(project, { timeZone, startAt: at(`2022-10-30T03:05${offset}`) });
      expect(read({ endAt: '2022-10-30T03:50' }, session)).toMatchObject({
        startAt: session.startAt,
        endAt: at(`2022-10-30T03:50${offset}`),
      });
    });

    test('a typed end is the first such time after the start', () => {
      expect(durationSeconds(read({ startAt: '2022-10-30T02:30', endAt: '2022-10-30T03:15' }, there))).toBe(
        45 * 60,
      );
      const session = aSession(project, { timeZone, startAt: at('2022-10-30T03:20+03:00') });
      expect(durationSeconds(read({ endAt: '2022-10-30T03:10' }, session))).toBe(50 * 60);
    });

    test('a session typed wholly inside that hour has its plain length', () => {
      expect(durationSeconds(read({ startAt: '2022-10-30T03:05', endAt: '2022-10-30T03:50' }, there))).toBe(
        45 * 60,
      );
    });

    test('a time that the clocks skipped is named, not moved', () => {
      expect(mistakes({ startAt: '2022-03-27T03:30', endAt: '2022-03-27T05:00' }, there).startAt).toContain(
        'skipped',
      );
    });
  });

  test.each([
    [['2027-01-05T09:00'], '2027-01-05T09:30'],
    [['2027-01-06T11:00'], '2027-01-06T11:30'],
    [['2027-01-06T08:00'], '2027-01-06T09:30'],
    [['', '0002-01-05T09:00', '2026-01-05T09:00'], '2026-01-05T09:30'],
  ])('Start moved to %j leaves End at %s', (starts, endAt) => {
    const form = open();
    for (const startAt of starts) form.type({ startAt });
    expect(form.values.endAt).toBe(endAt);
  });

  test('correcting End after a pause overnight takes the pause away with it', () => {
    const times = {
      startAt: at('2027-01-05T22:00Z'),
      endAt: at('2027-01-06T08:00Z'),
      pausedSeconds: 9 * 3600,
    };
    const form = open({ ...morning, ...times }, { origin: 'timer' }).type({ endAt: '2027-01-05T23:00' });
    expect(durationSeconds(form.read().save.session)).toBe(3600);
    expect(form.type({ endAt: '2027-01-06T08:00' }).read().times).toMatchObject(times);
  });

  test('switching carries the day and the length over, and a look at Minutes loses no seconds', () => {
    const form = byHand().type({ day: '2027-01-05', minutes: '45', timeBy: 'clock' });
    expect(form.values).toMatchObject({ startAt: '2027-01-05T11:15', endAt: '2027-01-05T12:00' });
    const timed = { ...morning, startAt: morning.startAt + 17_000, pausedSeconds: 95 };
    const looked = open(timed).type({ timeBy: 'minutes' });
    expect(looked.values).toMatchObject({ day: '2027-01-06', minutes: '28' });
    expect(looked.type({ timeBy: 'clock' }).read().save.session).toEqual(timed);
  });

  test('a session is read by the clock of the zone that it was logged in', () => {
    expect(open({ ...morning, timeZone: 'Asia/Tokyo' }).values.startAt).toBe('2027-01-06T18:00');
  });
});
