import { aCalendar, logged } from '@/testing/calendar';
import { aDraft, aProject, aSession } from '@/testing/records';

import { workOutManuscript } from '../sessions/manuscript';
import { describeRemoval, previewDraft } from './draft-change';
import { currentDraftOf, draftProgressOf } from './drafts';
import { draftOffersOf } from './offers';
import { describeProgress } from './wording';

const at = (date: string) => Date.parse(`${date}Z`);
const calendar = aCalendar(at('2027-01-06T12:00'), { timeZone: 'UTC' });
const on = (date: string, fields) => ({
  startAt: at(`${date}T09:00`),
  endAt: at(`${date}T15:00`),
  ...fields,
});
const from = (date: string, fields = {}) => aDraft({ id: '' }, { startedAt: at(`${date}T00:00`), ...fields });

function bookOf(fields, drafts, sessions) {
  const project = { ...aProject({ startCount: 0, ...fields }), drafts };
  const stored = logged(
    sessions.map((session) => aSession(project, session)),
    'UTC',
  );
  return { project, calendar, ...workOutManuscript(project, stored) };
}

describe('progress and offers', () => {
  const edit = (fields) => [on('2027-01-05', { phase: 'editing', ...fields })];
  const revision = [from('2027-01-04', { goal: 'revise', targetWords: 92_000 })];
  const cut = [from('2027-01-04', { goal: 'cut', targetWords: 84_000 })];
  const brought = { startCount: 92_000, targetWords: null };
  const written = (wordsAdded) => [on('2027-01-05', { wordsAdded })];

  test.each([
    ['a blank project', {}, [], [], '0 of 80,000 words', ''],
    ['a new project with a start count', brought, [], [], '92,000 words', 'next'],
    ['the same, only edited', brought, [], edit({ wordsAdded: -200 }), '91,800 words', 'next'],
    ['the same, written on', brought, [], written(500), '92,500 words', ''],
    ['a target reached', {}, [], written(80_000), '80,000 of 80,000 words', 'next'],
    [
      'a target under the start count',
      { ...brought, targetWords: 84_000 },
      [],
      [],
      '92,000 of 84,000 words',
      'next cut',
    ],
    ['a complete project', { status: 'complete' }, [], written(81_000), '81,000 of 80,000 words', ''],
    ['half a revision', brought, revision, edit({ wordsRevised: 46_000 }), '46,000 of 92,000 revised', ''],
    ['a whole one', brought, revision, edit({ wordsRevised: 92_000 }), '92,000 of 92,000 revised', 'next'],
    ['a cut under way', brought, cut, edit({ wordsAdded: -2000 }), '2,000 of 8,000 cut', ''],
    ['a cut that grew', brought, cut, edit({ wordsAdded: 200 }), '0 of 8,200 cut', ''],
    ['a cut made', brought, cut, edit({ wordsAdded: -8100 }), '8,100 words cut', 'next'],
  ])('%s', (_, fields, drafts, sessions, line, offered) => {
    const book = bookOf(fields, drafts, sessions);
    const draft = currentDraftOf(book.project);
    const { figure, rest } = describeProgress(draft, draftProgressOf(draft, book));
    const offers = Object.entries(draftOffersOf(book.project, book)).flatMap(([name, on]) =>
      on ? name : [],
    );
    expect([`${figure} ${rest}`, offers.join(' ')]).toEqual([line, offered]);
  });
});

describe('what else would move', () => {
  const sessions = [
    on('2026-10-01', { wordsEnd: 30_000 }),
    on('2026-12-31', { wordsEnd: 60_000 }),
    on('2027-01-04', { wordsEnd: 1200 }),
    on('2027-01-05', { wordsEnd: 2500 }),
  ];
  const rewrite = from('2027-01-04');

  test('a rewrite from an earlier day takes the counts of the new file', () => {
    expect(previewDraft(bookOf({}, [], sessions), rewrite)).toEqual({
      number: 2,
      lastDraft: 'Draft 1 took 12 hours over 13 weeks. Its sessions stay in your statistics.',
      moves: ['2 sessions will belong to draft 2.', 'Monday’s session becomes +1,200 instead of −58,800.'],
    });
  });

  test('one from now restarts the total, and a revision moves nothing', () => {
    const book = bookOf({}, [rewrite], sessions);
    expect(previewDraft(book, from('2027-01-06')).moves).toEqual(['The total goes from 2,500 to 0.']);
    expect(previewDraft(book, from('2027-01-06', { goal: 'revise' }))).toMatchObject({
      number: 3,
      moves: [],
    });
  });

  test('a forgotten draft takes its place among the others', () => {
    expect(previewDraft(bookOf({}, [rewrite], sessions), from('2026-12-01', { goal: 'revise' }))).toEqual({
      number: 2,
      lastDraft: 'Draft 1 took 6h 00m over 1 day. Its sessions stay in your statistics.',
      moves: ['1 session will belong to draft 2.', 'Draft 2 becomes draft 3.'],
    });
  });

  test('moving or removing one gives its sessions to the draft before', () => {
    const book = bookOf({}, [rewrite], sessions);
    expect(previewDraft(book, from('2027-01-05'), rewrite.id).moves[0]).toBe(
      '1 session will belong to draft 1.',
    );
    expect(describeRemoval(book, rewrite.id)).toBe(
      'No session is deleted. 2 sessions will belong to draft 1. Monday’s session becomes −58,800 instead of +1,200.',
    );
  });
});
