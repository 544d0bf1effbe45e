import { aProject, aSession } from '@/testing/records';

import { calendarAt } from '../calendar';
import { durationSeconds, knownSeconds } from '../sessions/measures';
import { fieldReader } from './field-reader';
import { manualSession, timeContextOf } from './session-form';
import { linkedChanges } from './session-links';
import { readTimes, timeTexts } from './session-times';

const at = Date.parse;
const NOW = at('2027-01-06T12:00:00Z');
const project = aProject();
const morning = aSession(project);
const calendar = calendarAt(NOW, { weekStart: 'mon', dayEndHour: 0, timeZone: 'UTC' });

/** The form's time fields, typed in one after another. */
function open(original = morning, dayEndHour = 0) {
  const context = { original, calendar: { ...calendar, dayEndHour }, now: () => NOW };
  const clock = timeContextOf(context);
  const form = {
    values: timeTexts(original, clock),
    type(fields) {
      for (const [name, value] of Object.entries(fields)) {
        const after = { ...form.values, [name]: value };
        form.values = { ...after, ...linkedChanges(form.values, after, context) };
      }
      return form;
    },
    read() {
      const reader = fieldReader(form.values);
      return { times: readTimes(reader, clock), mistakes: reader.mistakes };
    },
  };
  return form;
}
const byHand = (dayEndHour) => open(manualSession(morning.id, project.id, 'writing', calendar), dayEndHour);
const read = (typed, session) => open(session).type(typed).read().times;
const mistakes = (typed, session) => open(session).type(typed).read().mistakes;
const byMinutes = (typed) => ({ timeBy: 'minutes', ...typed });

const overnight = { day: '2027-01-05', endDate: '2027-01-06' };

describe('limits', () => {
  test.each([
    ['end', { end: '09:01' }, { end: '09:00' }, 'End must be after the start.'],
    ['end', { ...overnight, start: '09:30' }, { ...overnight, start: '09:29' }, 'at most 24 hours'],
    [
      'end',
      { ...overnight, start: '09:20', pausedMinutes: '10' },
      { ...overnight, start: '09:20', pausedMinutes: '9' },
      'at most 24 hours',
    ],
    ['end', { start: '', end: '' }, { end: '' }, 'Give the end too'],
    ['start', {}, { start: '' }, 'Give the start too'],
    ['start', {}, { start: 'half-typed' }, 'Enter a full time.'],
    ['endDate', { endDate: '2027-01-06' }, { endDate: '' }, 'must be a date'],
    ['pausedMinutes', { pausedMinutes: '29' }, { pausedMinutes: '30' }, 'shorter than the session'],
    ['pausedMinutes', { pausedMinutes: '' }, { pausedMinutes: '-1' }, 'cannot be negative'],
    ['start', { start: '11:59', end: '12:00' }, { start: '12:01', end: '12:30' }, 'future'],
    ['end', { end: '12:00' }, { end: '12:01' }, 'The end cannot be in the future.'],
    ['end', { day: '2027-01-05', end: '08:00' }, { end: '08:00' }, 'That means the next day'],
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
    expect(durationSeconds(read({ day: '2027-01-05', start: '23:30', end: '00:30' }))).toBe(3600);
  });

  test('saving an untouched form changes nothing, seconds included', () => {
    const timed = aSession(project, {
      startAt: at('2027-01-06T09:00:17Z'),
      endAt: at('2027-01-06T09:32:41Z'),
      pausedSeconds: 95,
    });
    expect(timed).toMatchObject(read({}, timed));
  });

  describe('in Helsinki, where 03:00 to 04:00 came twice on 2022-10-30', () => {
    const timeZone = 'Europe/Helsinki';
    const there = { ...morning, timeZone };

    test.each(['+03:00', '+02:00'])('changing the end leaves a start at 03:05%s alone', (offset) => {
      const session = aSession(project, { timeZone, startAt: at(`2022-10-30T03:05${offset}`) });
      expect(read({ end: '03:50' }, session)).toMatchObject({
        startAt: session.startAt,
        endAt: at(`2022-10-30T03:50${offset}`),
      });
    });

    test('a typed end is the first such time after the start', () => {
      expect(durationSeconds(read({ day: '2022-10-30', start: '02:30', end: '03:15' }, there))).toBe(45 * 60);
      const session = aSession(project, { timeZone, startAt: at('2022-10-30T03:20+03:00') });
      expect(durationSeconds(read({ end: '03:10' }, session))).toBe(50 * 60);
    });

    test('a session typed wholly inside that hour has its plain length', () => {
      expect(durationSeconds(read({ day: '2022-10-30', start: '03:05', end: '03:50' }, there))).toBe(45 * 60);
    });

    test('a time that the clocks skipped is named, not moved', () => {
      expect(mistakes({ day: '2022-03-27', start: '03:30', end: '05:00' }, there).start).toContain('skipped');
    });
  });

  test.each([[{ day: '2027-01-05', start: '23:55' }], [{ start: '23:55', day: '2027-01-05' }]])(
    'for 00:05 to 00:45, a start of 23:55 the day before makes 50 minutes: %j',
    (typed) => {
      const form = open({ ...morning, startAt: at('2027-01-06T00:05Z'), endAt: at('2027-01-06T00:45Z') });
      expect(form.type(typed).read().times).toMatchObject({
        startAt: at('2027-01-05T23:55Z'),
        endAt: at('2027-01-06T00:45Z'),
      });
    },
  );

  test('another day takes both times and the pause along', () => {
    const pauses = [{ from: at('2027-01-06T09:10Z'), until: at('2027-01-06T09:15Z') }];
    expect(read({ day: '2027-01-02' }, { ...morning, pausedSeconds: 300, pauses })).toMatchObject({
      startAt: at('2027-01-02T09:00Z'),
      endAt: at('2027-01-02T09:30Z'),
      pausedSeconds: 300,
    });
  });

  test('a night owl’s small hours are on the date after their day', () => {
    const form = byHand(4);
    form.type({ timeBy: 'clock', day: '2027-01-05', start: '00:30', end: '01:20' });
    expect(form.read().times).toMatchObject({
      startAt: at('2027-01-06T00:30Z'),
      endAt: at('2027-01-06T01:20Z'),
    });
  });

  test('correcting End after a pause overnight takes the pause away with it', () => {
    const times = {
      startAt: at('2027-01-05T22:00Z'),
      endAt: at('2027-01-06T08:00Z'),
      pausedSeconds: 9 * 3600,
    };
    const form = open({ ...morning, ...times }).type({ end: '23:00' });
    expect(durationSeconds(form.read().times)).toBe(3600);
    expect(form.type({ end: '08:00' }).read().times).toMatchObject(times);
  });

  test.each([
    [{ timeBy: 'clock', day: '2027-01-02' }, 'minutes', null],
    [{ day: '2027-01-02' }, 'clock', null],
    [{ day: '2027-01-02', minutes: '45' }, 'clock', 45 * 60],
  ])('after %j, choosing %s keeps the day and makes up no time', (typed, timeBy, seconds) => {
    const form = byHand().type(typed).type({ timeBy });
    expect(form.values).toMatchObject({ day: '2027-01-02', start: '', end: '' });
    const { times } = form.read();
    expect([times.startAt, times.timing === 'clock', knownSeconds(times)]).toEqual([
      at('2027-01-02T12:00Z'),
      false,
      seconds,
    ]);
  });

  test('a look at Minutes shows the length, and loses no seconds', () => {
    const timed = { ...morning, startAt: morning.startAt + 17_000, pausedSeconds: 95 };
    const looked = open(timed).type({ timeBy: 'minutes' });
    expect(looked.values).toMatchObject({ day: '2027-01-06', minutes: '28' });
    expect(timed).toMatchObject(looked.type({ timeBy: 'clock' }).read().times);
  });

  test('a session is read by the clock of the zone that it was logged in', () => {
    expect(open({ ...morning, timeZone: 'Asia/Tokyo' }).values.start).toBe('18:00');
  });
});
