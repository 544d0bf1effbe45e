import { calendarAt } from '@/domain/calendar';
import { findNewForm } from '@/domain/forms/unsaved';
import { describeUnsaved } from '@/domain/forms/unsaved-wording';
import { NOON, openTestDatabase, openTestStore } from '@/testing/device/store';
import { temporaryFolders } from '@/testing/files/folders';
import { FORMAT_1, sqliteFileFrom } from '@/testing/files/released-formats';
import { aProject, aSession } from '@/testing/records';
import { openSessionForm } from '@/testing/forms/session-form';

import { readSignIn } from '../account/sign-in';
import { WRITE_INTERVAL_MS } from '../throttle';
import { typingKeeper } from './typing-keeper';
import { addUnsavedPart, readUnsavedForms, removeUnsaved } from './unsaved-forms';

const newFolder = temporaryFolders();
const KEY = { form: 'projects', id: 'new' };

describe('typing', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
  afterEach(() => jest.useRealTimers());

  async function openKeeper(key = KEY, timed = false) {
    const invalidate = jest.fn(async () => {});
    const store = await openTestStore({ invalidate });
    const writes = [];
    const shown = [];
    const show = (change) => shown.splice(0, Infinity, ...change(shown));
    const keeper = typingKeeper(store, key, { timed, show, report: (write) => writes.push(write) });
    const stored = async () => (
      await Promise.all(writes),
      (await readUnsavedForms(store)).map(({ typed }) => typed)
    );
    return { store, keeper, writes, stored, shown, invalidate };
  }

  test('is written at once, then once in each interval and on leaving, and only leaving reads anything again', async () => {
    const { keeper, writes, stored, shown, invalidate } = await openKeeper();
    for (const title of ['N', 'No', 'Nov']) keeper.keep({ title });
    expect(await stored()).toEqual([{ title: 'N' }]);
    jest.advanceTimersByTime(WRITE_INTERVAL_MS);
    expect(await stored()).toEqual([{ title: 'Nov' }]);
    expect([writes.length, invalidate.mock.calls]).toEqual([2, []]);
    keeper.keep({ title: 'Novel' });
    keeper.close();
    expect(shown).toEqual([{ ...KEY, session: null, typed: { title: 'Novel' } }]);
    expect(await stored()).toEqual([{ title: 'Novel' }]);
    expect(invalidate.mock.calls).toEqual([['unsaved']]);
  });

  test('outlasts a failed save, and does not come back after one that works', async () => {
    const { keeper, stored } = await openKeeper();
    for (const title of ['N', 'No']) keeper.keep({ title });
    await expect(keeper.save(({ put }) => put('projects', [aProject({ title: '' })]))).rejects.toThrow(
      'required',
    );
    expect(await stored()).toEqual([{ title: 'No' }]);
    keeper.keep({ title: 'Novel' });
    await keeper.save(({ put }) => put('projects', [aProject()]));
    keeper.close();
    expect(await stored()).toEqual([]);
  });

  test('does not bring back an unsaved form that the timer has continued', async () => {
    const session = aSession(aProject());
    const { store, keeper, stored } = await openKeeper({ form: 'sessions', id: session.id }, true);
    await addUnsavedPart(store, session);
    await removeUnsaved(store, { form: 'sessions', id: session.id });
    keeper.keep({ notes: 'Late' });
    expect(await stored()).toEqual([]);
  });
});

test('the banner follows a changed phase and a corrected end', () => {
  const calendar = calendarAt(NOON, { weekStart: 'mon', dayEndHour: 0, timeZone: 'UTC' });
  const unsaved = { session: aSession(aProject()), typed: { phase: 'editing', end: '09:20' } };
  expect(describeUnsaved(unsaved, calendar, 'Novel')).toMatch(
    /^20m of editing in “Novel”, from today at 0?9:00/,
  );
});

test('a new form is found again only in its own project', () => {
  const [novel, essay, task] = [
    { form: 'sessions', id: 'new', typed: { projectId: 'novel' } },
    { form: 'sessions', id: 'new 2', typed: { projectId: 'essay' } },
    { form: 'tasks', id: 'new 3', typed: { projectId: '' } },
  ];
  const forms = [{ form: 'sessions', id: 'edited', typed: { projectId: 'poems' } }, novel, essay, task];
  const found = ['novel', 'essay', 'poems'].map((projectId) => findNewForm(forms, 'sessions', projectId));
  expect(found).toEqual([novel, essay, undefined]);
  expect(findNewForm(forms, 'tasks', 'novel')).toBe(task);
});

test.each([
  [{ startAt: '2027-01-05T23:50' }, { startAt: Date.parse('2027-01-05T23:50Z'), timing: 'clock' }],
  [
    { wordsStart: '900', wordsEnd: '1,500' },
    { wordsStart: 900, wordsEnd: 1500, wordsAdded: 600 },
  ],
  [{ countBy: 'change', change: '250' }, { wordsAdded: 250 }],
  [
    { countBy: 'change', direction: 'cut', change: '200', wordsEnd: '7' },
    { wordsEnd: null, wordsAdded: -200 },
  ],
  [
    { phase: 'editing', notes: 'Kept', placeName: 'Train', fix: { latitude: 1, longitude: 2 } },
    { phase: 'editing', notes: 'Kept', placeName: 'Train', latitude: 1, longitude: 2 },
  ],
  [
    { startAt: '2027-01-06T11:50', endAt: '2027-01-06T12:20', pausedMinutes: '5' },
    { timing: 'clock', startAt: NOON - 600_000, endAt: NOON + 1_200_000, pausedSeconds: 300 },
  ],
])('an unsaved form of format 1 with %j typed is saved as it was left', async (typed, saved) => {
  const dump = FORMAT_1.deviceSql.replace('"typed":{}', `"typed":${JSON.stringify(typed)}`);
  const db = await openTestDatabase(sqliteFileFrom(dump, newFolder()));
  const store = await openTestStore({
    db,
    userId: (await readSignIn(db)).userId,
    now: () => NOON + 3_600_000,
  });
  const [{ id }] = await readUnsavedForms(store);
  expect(await (await openSessionForm(store, { unsaved: id })).save()).toMatchObject({
    id,
    source: 'timer',
    ...saved,
  });
});
