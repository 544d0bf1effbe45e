import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';
import { parse, unparse } from 'papaparse';

import { KINDS } from '@/domain/records';
import { follows } from '@/domain/sessions/counts';
import { timesWithoutClock } from '@/domain/sessions/days';
import { NOON } from '@/testing/device/store';
import { importCsv, manuscriptsOf, openDownloadedStore, previewCsv } from '@/testing/import/import-csv';
import { aDraft, aProject, aSession, aTask } from '@/testing/records';

import { readProfile, setPreference } from '../account/profile';
import { recordOfRow } from '../database/rows';
import { changeRecords, deleteRecord } from '../database/write';
import { readExport } from '../export/read-export';
import { undoImport } from './undo-import';

const frozen = (release: string) =>
  readFileSync(join(__dirname, `../../fixtures/import/export-${release}.csv`), 'utf8');
const FORMAT_1_EXPORT = frozen('1.0.0');

/** Every live record, with its change worked out and without the time it was written. */
async function recordsOf(store) {
  const workedOut = (await manuscriptsOf(store)).flatMap(({ sessions }) => sessions);
  const all = {};
  for (const kind of KINDS) {
    const rows = await store.db
      .selectFrom(kind)
      .selectAll()
      .where('deletedAt', 'is', null)
      .orderBy('id')
      .execute();
    all[kind] = rows.map(recordOfRow).map(({ updatedAt: _written, ...record }) => {
      const session = workedOut.find(({ id }) => id === record.id);
      return session
        ? { ...record, wordsAdded: session.wordsAdded, changeUnknown: session.changeUnknown }
        : record;
    });
  }
  return all;
}

const text = (minLength: number) =>
  fc.string({
    unit: fc.constantFrom('=1+1', '-', '@', "'", '"', ',', ';', '\n', '\r\n', '\t', ' ', '📚', 'n/a', '７'),
    minLength,
    maxLength: 5,
  });
const name = text(1).filter((typed) => typed.trim() !== '');
const maybe = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const anySession = fc
  .record({
    day: fc.integer({ min: 20_000, max: 20_004 }),
    timing: fc.constantFrom('clock', 'length', 'none'),
    counts: fc.oneof(
      fc.record({ wordsAdded: fc.integer({ min: -900, max: 900 }) }),
      fc.constant({ wordsAdded: 0 }),
      fc.record({ wordsEnd: fc.nat(300_000), countJumped: fc.boolean() }),
      fc.boolean().map((countJumped) => ({ wordsStart: 50, wordsEnd: 20, wordsAdded: -30, countJumped })),
    ),
    fix: fc.constantFrom({}, { latitude: -33.868819, longitude: 1e-7 }),
    rest: fc.record({
      notes: text(0),
      placeName: maybe(name),
      wordsCut: maybe(fc.nat(900)),
      wordsRevised: maybe(fc.integer({ min: 1, max: 9000 })),
      countedAt: maybe(fc.integer({ min: NOON - 1e11, max: NOON })),
      timeZone: fc.constantFrom(null, 'Asia/Kathmandu', 'America/St_Johns', 'Mars/Olympus'),
      source: fc.constantFrom('timer', 'manual'),
    }),
  })
  .map(({ day, timing, counts, fix, rest }) => ({
    ...(timing === 'clock'
      ? { startAt: day * 86_400_000 + 123, pausedSeconds: 7 }
      : timesWithoutClock(day, timing === 'length' ? 600 : null, 'UTC')),
    ...counts,
    ...fix,
    ...rest,
  }));

test('an export comes back whole in a new account, and changes nothing there or where it was made', async () => {
  await fc.assert(
    fc.asyncProperty(
      name,
      name,
      fc.array(anySession, { maxLength: 6 }),
      fc.constantFrom(null, 0, 20_002 * 86_400_000),
      async (title, taskTitle, sessions, startCountAt) => {
        const [original, copy] = [await openDownloadedStore(), await openDownloadedStore()];
        const project = aProject({ title, deadline: '2026-02-03', startCountAt });
        const task = aTask(project, { title: taskTitle, done: true, doneAt: NOON - 1, createdAt: NOON - 5 });
        await changeRecords(original, async ({ put }) => {
          await put('projects', [project, aProject({ title, status: 'archived' })]);
          await put('drafts', [aDraft(project, { goal: 'write', startedAt: 20_004 * 86_400_000 })]);
          await put('tasks', [task]);
          await put(
            'sessions',
            sessions.map((fields) => aSession(project, { ...fields, taskId: task.id })),
          );
        });
        const csv = await readExport(original, 'Pacific/Chatham');

        await importCsv(copy, csv);
        expect(await recordsOf(copy)).toEqual(await recordsOf(original));
        expect([await importCsv(copy, csv), await importCsv(original, csv)]).toEqual([null, null]);
      },
    ),
    { numRuns: 60 },
  );
});

test('an export of 1.0.0 comes in whole, and none of its sessions follows', async () => {
  const store = await openDownloadedStore();
  await importCsv(store, FORMAT_1_EXPORT);
  const { projects, tasks, sessions } = await recordsOf(store);
  expect(projects).toMatchObject([
    { title: '=Essays, "old"', status: 'archived', targetWords: null },
    { title: 'The Salt Road', startCount: 10_000, dailyGoalWords: 750, deadline: '2027-06-30' },
  ]);
  expect(tasks).toMatchObject([
    { title: '- tighten; trim', done: false },
    { done: true, doneAt: Date.parse('2026-10-05T09:30:00.250Z'), targetMinutes: 45 },
  ]);
  expect(sessions.toSorted((a, b) => a.startAt - b.startAt)).toMatchObject([
    {
      notes: 'It\'s "done" 🖋\nGood day; cut the prologue',
      placeName: 'Corner Café',
      longitude: -0.1187,
      pausedSeconds: 120,
      taskId: tasks[1].id,
      timing: 'clock',
    },
    { wordsAdded: -200, notes: '=1+1', timeZone: 'America/New_York' },
    { wordsStart: 10_000, wordsAdded: 1700 },
    { wordsStart: 11_750, wordsEnd: 12_000, wordsAdded: 250 },
    { phase: 'research', projectId: projects[0].id },
  ]);
  expect(sessions.filter(follows)).toEqual([]);
});

test('a deleted project comes back under new ids, with its sessions still on their task', async () => {
  const store = await openDownloadedStore();
  await importCsv(store, FORMAT_1_EXPORT);
  const before = await recordsOf(store);
  await deleteRecord(store, 'projects', before.projects[1].id);
  expect(await importCsv(store, FORMAT_1_EXPORT)).toBeNull();
  expect(await importCsv(store, FORMAT_1_EXPORT, { bringBack: true })).toMatchObject({ sessions: 4 });
  expect(await importCsv(store, FORMAT_1_EXPORT, { bringBack: true })).toBeNull();

  const { id, sessions } = (await manuscriptsOf(store)).find(({ title }) => title === 'The Salt Road');
  expect(id).not.toBe(before.projects[1].id);
  expect(sessions).toHaveLength(4);
  const after = await recordsOf(store);
  const task = after.tasks.find(({ projectId, done }) => projectId === id && done);
  expect(after.sessions.filter(({ taskId }) => taskId === task.id)).toMatchObject([{ projectId: id }]);
});

test('rows whose project was cut from the file are listed', async () => {
  const store = await openDownloadedStore();
  const csv = FORMAT_1_EXPORT.replace(/^project,"'=Essays.*/m, '');
  const { skipped } = await previewCsv(store, csv);
  expect(skipped).toEqual([{ row: 10, reason: 'Its project is not in the file.' }]);
});

const FORMAT_2_FIGURES = [
  { title: 'The Salt Road', total: 13_993, changes: [800, 500, 400, 0, -207, 1200, 1300] },
  { title: '=Essays, "old"', total: 150, changes: [150] },
];

test('an export of 1.1.0 comes in with every total and change, and again after an Undo', async () => {
  const store = await openDownloadedStore();
  await undoImport(store, await importCsv(store, frozen('1.1.0')));
  expect(await manuscriptsOf(store)).toEqual([]);
  await importCsv(store, frozen('1.1.0'));
  expect(await manuscriptsOf(store)).toMatchObject(FORMAT_2_FIGURES);
});

test('saved again in a German spreadsheet, it loses only the location that was spoiled', async () => {
  const store = await openDownloadedStore();
  const german = {
    true: 'WAHR',
    false: 'FALSCH',
    '48.137': '48137',
    '11.575': '11575',
    '2027-06-30': '30.06.2027',
  };
  const rows = parse(frozen('1.1.0')).data.map((cells) => cells.map((cell) => german[cell] ?? cell));
  const csv = unparse(rows, { delimiter: ';' });
  expect(await previewCsv(store, csv)).toMatchObject({
    skipped: [],
    adjusted: [{ row: 5, reason: '“48137” cannot be its latitude, so it comes in without that.' }],
  });
  await importCsv(store, csv);
  expect(await manuscriptsOf(store)).toMatchObject(FORMAT_2_FIGURES);
});

test('settings come with an export, unless the writer has chosen their own, and go with Undo', async () => {
  const [original, copy] = [await openDownloadedStore(), await openDownloadedStore()];
  const settings = { dayEndHour: 4, weekStart: 'sun', daysOff: [0, 6], weeklyGoalHours: 10 };
  for (const [name, value] of Object.entries(settings)) await setPreference(original, name, value);
  await setPreference(copy, 'weeklyGoalHours', 5);
  const receipt = await importCsv(copy, await readExport(original, 'UTC'));
  expect(await readProfile(copy)).toMatchObject({ ...settings, weeklyGoalHours: 5 });

  await setPreference(copy, 'weekStart', 'sun');
  await undoImport(copy, receipt);
  expect(await readProfile(copy)).toMatchObject({
    dayEndHour: 0,
    weekStart: 'sun',
    daysOff: [],
    weeklyGoalHours: 5,
  });
});

test.each(['1.2.0', '1.2.0-fact-times'])(
  'the export %s comes in with its drafts, jumps and settings',
  async (release) => {
    const store = await openDownloadedStore();
    await importCsv(store, frozen(release));
    expect(await manuscriptsOf(store)).toMatchObject([
      { total: 1000, changes: [500, null, 0, 400, 1200, -200] },
    ]);
    expect(await recordsOf(store)).toMatchObject({
      drafts: [{}, {}],
      tasks: [{ createdAt: Date.UTC(2026, 9, 2) }],
    });
    expect(await readProfile(store)).toMatchObject({ dayEndHour: 4, daysOff: [0, 6], weeklyGoalHours: 10 });
  },
);
