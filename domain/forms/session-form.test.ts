import { mistakesIn } from '@/testing/forms';
import { aProject, aSession } from '@/testing/records';

import { durationSeconds } from '../sessions/measures';
import { sessionForm, sessionFormValues } from './session-form';
import { suggestedEnd } from './session-times';

const at = Date.parse;
const NOW = at('2027-01-06T12:00:00Z');
const project = aProject();
const morning = aSession(project, { wordsAdded: 0 });

const read = (typed, session = morning) =>
  sessionForm(session, () => NOW).parse({ ...sessionFormValues(session), ...typed });
const mistakes = (typed, session = morning) =>
  mistakesIn(
    sessionForm(session, () => NOW),
    { ...sessionFormValues(session), ...typed },
  );
const change = (direction, text) => ({ countBy: 'change', direction, change: text });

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
      { startAt: '2027-01-06T12:00', endAt: '2027-01-06T12:30' },
      { startAt: '2027-01-06T12:01', endAt: '2027-01-06T12:30' },
      'future',
    ],
    ['change', change('added', '100,000'), change('added', '100,001'), 'between −100,000 and 100,000'],
    ['change', change('cut', '100,000'), change('cut', '100,001'), 'between −100,000 and 100,000'],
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
      'Added or cut',
    ],
    [
      'wordsEnd',
      { wordsStart: '1000', wordsEnd: '0' },
      { wordsStart: '1000', wordsEnd: '−200' },
      'Added or cut',
    ],
    ['wordsStart', { wordsStart: '0', wordsEnd: '5' }, { wordsStart: '', wordsEnd: '5' }, 'at the start too'],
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
    beforeEach(() => setTimeZone('Europe/Helsinki'));

    test.each(['+03:00', '+02:00'])('changing the end leaves a start at 03:05%s alone', (offset) => {
      const session = aSession(project, { startAt: at(`2022-10-30T03:05${offset}`) });
      expect(read({ endAt: '2022-10-30T03:50' }, session)).toMatchObject({
        startAt: session.startAt,
        endAt: at(`2022-10-30T03:50${offset}`),
      });
    });

    test('a typed end is the first such time after the start', () => {
      expect(durationSeconds(read({ startAt: '2022-10-30T02:30', endAt: '2022-10-30T03:15' }))).toBe(45 * 60);
      const session = aSession(project, { startAt: at('2022-10-30T03:20+03:00') });
      expect(durationSeconds(read({ endAt: '2022-10-30T03:10' }, session))).toBe(50 * 60);
    });

    test('a session typed wholly inside that hour has its plain length', () => {
      expect(durationSeconds(read({ startAt: '2022-10-30T03:05', endAt: '2022-10-30T03:50' }))).toBe(45 * 60);
    });

    test('a time that the clocks skipped is named, not moved', () => {
      expect(mistakes({ startAt: '2022-03-27T03:30', endAt: '2022-03-27T05:00' }).startAt).toContain(
        'skipped',
      );
    });
  });

  test('the end of a back-filled session follows its start, but not that of one just finished', () => {
    expect(suggestedEnd('2026-12-29T19:00', NOW)).toBe('2026-12-29T19:30');
    expect(suggestedEnd('2027-01-06T09:00', NOW)).toBe('2027-01-06T12:00');
    expect(suggestedEnd('', NOW)).toBe('2027-01-06T12:00');
  });
});

test('turning the location off clears it, and moving to another project drops the task', () => {
  const session = aSession(project, { latitude: 51.5, longitude: -0.1, taskId: project.id });
  expect(read({ fix: null, projectId: aProject().id }, session)).toMatchObject({
    latitude: null,
    longitude: null,
    taskId: null,
  });
});
