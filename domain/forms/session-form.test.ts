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
const change = (field, text) => ({ countBy: 'change', [field]: text });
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
    [
      'wordsRevised',
      { phase: 'editing', wordsRevised: '1,000,000' },
      { phase: 'editing', wordsRevised: '1000001' },
      'between 1 and 1,000,000',
    ],
    ['added', change('added', '100,000'), change('added', '100,001'), 'between −100,000 and 100,000'],
    ['cut', change('cut', '100,000'), change('cut', '100,001'), 'between 0 and 100,000'],
    [
      'wordsEnd',
      { wordsStart: '0', wordsEnd: '100000' },
      { wordsStart: '0', wordsEnd: '100001' },
      'between −100,000 and 100,000',
    ],
    [
      'wordsEnd',
      { wordsStart: '100000', wordsEnd: '0' },
      { wordsStart: '100001', wordsEnd: '0' },
      'between −100,000 and 100,000',
    ],
    [
      'wordsEnd',
      { wordsStart: '1000', wordsEnd: '500' },
      { wordsStart: '1000', wordsEnd: '+500' },
      'Added and cut',
    ],
    [
      'wordsEnd',
      { wordsStart: '1000', wordsEnd: '0' },
      { wordsStart: '1000', wordsEnd: '−200' },
      'Added and cut',
    ],
    ['wordsStart', { wordsStart: '0', wordsEnd: '5' }, { wordsStart: '1k', wordsEnd: '5' }, 'whole number'],
    ['notes', { notes: 'n'.repeat(5000) }, { notes: 'n'.repeat(5001) }, 'at most 5,000 characters'],
    ['placeName', { placeName: 'p'.repeat(120) }, { placeName: 'p'.repeat(121) }, 'at most 120 characters'],
  ])('%s, case %#', (field, inside, outside, message) => {
    expect(mistakes(inside)).toEqual({});
    expect(mistakes(outside)).toEqual({ [field]: expect.stringContaining(message) });
  });

  test('every mistake shows at once', () => {
    const typed = { endAt: '2027-01-06T08:00', wordsEnd: '12k', notes: 'n'.repeat(5001) };
    expect(Object.keys(mistakes(typed)).sort()).toEqual(['endAt', 'notes', 'wordsEnd']);
  });
});

describe('words', () => {
  test.each([
    [{ wordsStart: '1,000', wordsEnd: '1,600' }, 600],
    [{ wordsStart: '1000', wordsEnd: '' }, 0],
    [change('added', '+500'), 500],
    [change('added', '-200'), -200],
    [change('cut', '200'), -200],
    [change('cut', '−200'), -200],
    [change('cut', ''), 0],
    [{ ...change('added', '7'), wordsEnd: 'left over from the other way' }, 7],
  ])('%j adds %p', (typed, words) => {
    expect(read(typed).wordsAdded).toBe(words);
  });

  test('added and cut are both kept, and words revised only for Editing', () => {
    const typed = { countBy: 'change', added: '700', cut: '500', wordsRevised: '3,200' };
    expect(read({ ...typed, phase: 'editing' })).toMatchObject({
      wordsAdded: 200,
      wordsCut: 500,
      wordsRevised: 3200,
    });
    expect(read(typed).wordsRevised).toBeNull();
  });

  test.each([
    [{ wordsEnd: '12,800', countBy: 'change' }, { added: '500', cut: '' }, 500],
    [{ wordsEnd: '12,100', countBy: 'change' }, { added: '', cut: '200' }, -200],
    [{ wordsEnd: '+500', countBy: 'change' }, { added: '500' }, 500],
    [{ wordsEnd: '12k', countBy: 'change' }, { added: '12k' }, undefined],
  ])('switching carries the number over, and back: %j', (typed, shown, words) => {
    const form = byHand().type(typed);
    expect(form.values).toMatchObject(shown);
    expect(form.read().words?.wordsAdded).toBe(words);
    expect(form.type({ countBy: 'totals' }).read().words?.wordsAdded).toBe(words);
  });

  test('a look at the other way keeps both added and cut', () => {
    const form = byHand().type({ countBy: 'change', added: '700', cut: '500' }).type({ countBy: 'totals' });
    expect(form.values.wordsEnd).toBe('12,500');
    expect(form.type({ countBy: 'change' }).values).toMatchObject({ added: '700', cut: '500' });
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

  test('after a flight over the date line, a count comes after one that is dated a day later', () => {
    const now = at('2027-01-07T06:00Z');
    const inTokyo = {
      timeZone: 'Asia/Tokyo',
      startAt: at('2027-01-06T22:00Z'),
      wordsEnd: 12_500,
      wordsAdded: 200,
    };
    const form = byHand({
      others: [aSession(project, inTokyo)],
      calendar: calendarAt(now, { ...calendar, timeZone: 'Pacific/Honolulu' }),
      now: () => now,
    });
    expect(form.values.day).toBe('2027-01-06');
    expect(form.type({ wordsEnd: '13,000' }).read()).toMatchObject({
      questions: [{ after: true }],
      outcome: { total: 13_000 },
    });
  });

  test('before the day’s end, Today is still the day before', () => {
    const now = at('2027-01-06T01:30Z');
    const form = byHand({ calendar: calendarAt(now, { ...calendar, dayEndHour: 4 }), now: () => now });
    expect(form.values.day).toBe('2027-01-05');
    expect(form.type({ wordsEnd: '12,400' }).read().save.session.countedAt).toBe(now);
  });
});

test('turning the location off clears it, and moving to another project drops the task', () => {
  const session = aSession(project, { latitude: 51.5, longitude: -0.1, taskId: project.id });
  expect(read({ fix: null, projectId: essay.id }, session)).toMatchObject({
    latitude: null,
    longitude: null,
    taskId: null,
  });
});

describe('cautions', () => {
  const usual = [1, 2, 3, 4, 5].map((day) =>
    aSession(project, { startAt: at(`2027-01-0${day}T09:00Z`), wordsAdded: 300 }),
  );
  const earlier = [aSession(project, { startAt: at('2027-01-06T08:00Z'), wordsAdded: 0 })];

  test.each([
    ['four hours', [], { startAt: '2027-01-06T05:30' }, { startAt: '2027-01-06T05:29' }],
    ['overlaps', earlier, { startAt: '2027-01-06T08:30' }, { startAt: '2027-01-06T08:29' }],
    ['very fast', [], change('added', '2500'), change('added', '2501')],
    ['three times your usual 600 for Writing', usual, change('added', '900'), change('added', '901')],
    ['very fast for that time', [], change('cut', '5000'), change('cut', '5001')],
    [
      'over half',
      [],
      byMinutes({ minutes: '', wordsEnd: '6150' }),
      byMinutes({ minutes: '', wordsEnd: '6149' }),
    ],
  ])('"%s" is queried only past its edge, and never blocks', (caution, others, inside, outside) => {
    expect(open(morning, { others, typed: inside }).messages()).toEqual([]);
    const form = open(morning, { others, typed: outside });
    expect(form.messages()).toEqual([expect.stringContaining(caution)]);
    expect(form.read().save).toBeDefined();
  });

  test('500 typed as the count of a longer manuscript is put right in one tap', () => {
    const form = byHand().type({ wordsEnd: '500' });
    expect(form.messages()).toEqual([expect.stringContaining('11,800')]);
    expect(form.tap('I added 500 words').read().outcome.total).toBe(12_800);
    expect(form.messages()).toEqual([]);
  });

  test('a speed that cannot be right can be logged without a time', () => {
    const form = open().type(change('added', '2,900')).tap('Log it without a time');
    expect(form.read().save.session).toMatchObject({ timing: 'none', wordsAdded: 2900 });
  });
});
