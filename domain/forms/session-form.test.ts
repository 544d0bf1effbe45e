import { logged } from '@/testing/calendar';
import { aDraft, aProject, aSession } from '@/testing/records';
import { formOn } from '@/testing/forms/session-form';

import { calendarAt } from '../calendar';
import { footFigures, leadingField } from './session-foot';
import { manualSession } from './session-form';

const at = Date.parse;
const NOW = at('2027-01-06T12:00:00Z');
const project = { ...aProject({ startCount: 12_300, createdAt: 0 }), drafts: [] };
const essay = { ...aProject(), drafts: [] };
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
      'added and cut',
    ],
    [
      'wordsEnd',
      { wordsStart: '1000', wordsEnd: '0' },
      { wordsStart: '1000', wordsEnd: '−200' },
      'added and cut',
    ],
    ['wordsStart', { wordsStart: '0', wordsEnd: '5' }, { wordsStart: '1k', wordsEnd: '5' }, 'whole number'],
    ['notes', { notes: 'n'.repeat(5000) }, { notes: 'n'.repeat(5001) }, 'at most 5,000 characters'],
    ['placeName', { placeName: 'p'.repeat(120) }, { placeName: 'p'.repeat(121) }, 'at most 120 characters'],
  ])('%s, case %#', (field, inside, outside, message) => {
    expect(mistakes(inside)).toEqual({});
    expect(mistakes(outside)).toEqual({ [field]: expect.stringContaining(message) });
  });

  test('every mistake shows at once', () => {
    const typed = { end: '', wordsEnd: '12k', notes: 'n'.repeat(5001) };
    expect(Object.keys(mistakes(typed)).sort()).toEqual(['end', 'notes', 'wordsEnd']);
  });
});

describe('words', () => {
  test.each([
    [{ wordsStart: '1,000', wordsEnd: '1,600' }, 600],
    [change('added', '+500'), 500],
    [change('added', '-200'), -200],
    [change('cut', '200'), -200],
    [change('cut', '−200'), -200],
    [change('cut', ''), 0],
    [{ ...change('added', '7'), wordsEnd: 'left over from the other way' }, 7],
  ])('%j adds %p', (typed, words) => {
    expect(read(typed).wordsAdded).toBe(words);
  });

  test.each([
    [change('added', '0'), 0],
    [change('cut', '0'), 0],
    [change('added', ''), null],
    [change('added', '500'), null],
  ])('a typed 0 is a count, and a blank is not: %j', (typed, wordsCut) => {
    const session = read(typed);
    expect(session.wordsCut).toBe(wordsCut);
    expect(read({ notes: 'Later' }, session).wordsCut).toBe(wordsCut);
  });

  test('an untouched form, or a start with no end, gets a message', () => {
    expect(byHand().read().mistakes).toEqual({ wordsEnd: 'Give the words, the time or a note.' });
    expect(byHand().type({ wordsStart: '500', minutes: '30' }).read().mistakes).toEqual({
      wordsEnd: 'Give the count at the end, or clear the start.',
    });
    for (const typed of [{ minutes: '30' }, { notes: 'Thought' }, change('added', '0')])
      expect(byHand().type(typed).read().mistakes).toEqual({});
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
    expect(form.read().save?.session.wordsAdded).toBe(words);
    expect(form.type({ countBy: 'totals' }).read().save?.session.wordsAdded).toBe(words);
  });

  test('a look at the other way keeps both added and cut', () => {
    const form = byHand().type({ countBy: 'change', added: '700', cut: '500' }).type({ countBy: 'totals' });
    expect(form.values.wordsEnd).toBe('12,500');
    expect(form.type({ countBy: 'change' }).values).toMatchObject({ added: '700', cut: '500' });
  });
});

describe('order', () => {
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
    expect(form.type({ wordsEnd: '13,000' }).read().counting).toMatchObject({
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
  const bigDay = [aSession(project, { startAt: at('2027-01-02T09:00Z'), wordsAdded: 2000 })];
  const untimed = (wordsEnd) => byMinutes({ minutes: '', wordsEnd });
  const earlier = [aSession(project, { startAt: at('2027-01-06T08:00Z'), wordsAdded: 0 })];

  test.each([
    ['four hours', [], { start: '05:30' }, { start: '05:29' }],
    ['session in “Novel”', earlier, { start: '08:30' }, { start: '08:29' }],
    ['very fast', [], change('added', '2500'), change('added', '2501')],
    ['three times your usual 600 for Writing', usual, change('added', '900'), change('added', '901')],
    [
      'very fast for that time',
      [],
      { ...change('cut', '2500'), end: '09:15' },
      { ...change('cut', '2501'), end: '09:15' },
    ],
    ['above your last count, 12,300', [], untimed('15,300'), untimed('15,301')],
    ['above your last count', bigDay, untimed('20,300'), untimed('20,301')],
    ['below your last count', bigDay, untimed('11,300'), untimed('11,299')],
    [
      'under half',
      [],
      byMinutes({ minutes: '', wordsEnd: '6150' }),
      byMinutes({ minutes: '', wordsEnd: '6149' }),
    ],
  ])('"%s" is queried only past its edge, and never blocks', (caution, others, inside, outside) => {
    expect(open(morning, { others, typed: inside }).caution()?.message ?? '').not.toContain(caution);
    const form = open(morning, { others, typed: outside });
    expect(form.caution().message).toContain(caution);
    expect(form.read().save).toBeDefined();
  });

  test('500 typed as the count of a longer manuscript is put right in one tap', () => {
    const form = byHand().type({ wordsEnd: '500' });
    expect(form.caution().message).toBe('This is under half of your last count, 12,300.');
    expect(form.tap('I added 500 words').read().counting.outcome.total).toBe(12_800);
    expect(form.caution()).toBeUndefined();
  });

  test('a speed that cannot be right can be logged without a time', () => {
    const form = open().type(change('added', '2,900')).tap('Log it without a time');
    expect(form.read().save.session).toMatchObject({ timing: 'none', wordsAdded: 2900 });
  });
});

describe('the phase leads', () => {
  const revising = {
    ...project,
    drafts: [aDraft(project, { goal: 'revise', startedAt: 1, targetWords: 10_000 })],
  };
  const foot = (form, measure) =>
    footFigures(form.values, form.read(), measure).map(({ value, label }) => `${value} ${label}`);

  test.each([
    ['writing', 'words', project, 'wordsEnd'],
    ['editing', 'changed', project, 'wordsEnd'],
    ['editing', 'revised', project, 'wordsRevised'],
    ['editing', 'time', revising, 'wordsRevised'],
    ['research', 'time', project, 'notes'],
    ['outlining', 'time', project, 'notes'],
    ['outlining', 'words', project, 'wordsEnd'],
  ])('%s in %s, case %#', (phase, measure, own, field) => {
    const form = open(morning, { projects: [own], typed: { phase } });
    expect(leadingField(form.values, form.read(), measure)).toBe(field);
  });

  test('the foot gives its amount and pace, and the draft’s progress', () => {
    expect(foot(open().type({ wordsEnd: '12,800' }), 'words')).toEqual([
      '+500 words',
      '1,000 an hour',
      '12,300 → 12,800 16% of target',
    ]);
    const editing = open(morning, { projects: [revising] }).type({ phase: 'editing', wordsRevised: '2,500' });
    expect(foot(editing, 'time')).toEqual([
      '2,500 revised',
      '5,000 an hour',
      '25% of draft 2 2,500 of 10,000',
    ]);
    expect(editing.type({ wordsEnd: '12,200' }).knockOns()).toEqual([
      'The total goes from 12,300 to 12,200.',
    ]);
    expect(foot(open().type({ phase: 'research' }), 'time')[0]).toBe('30m of research');
  });

  test('a count shares its speed with the sessions before it that were left uncounted', () => {
    const others = [aSession(project, { startAt: at('2027-01-05T09:00Z'), wordsAdded: 0 })];
    expect(foot(open(morning, { others }).type({ wordsEnd: '13,300' }), 'words').slice(0, 2)).toEqual([
      '+1,000 words',
      '1,000 an hour',
    ]);
  });
});
