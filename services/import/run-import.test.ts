import fc from 'fast-check';

import { isoOfDay } from '@/domain/calendar';
import { neverPause } from '@/domain/import/pause';
import { openTestStore, updateRecord } from '@/testing/device/store';
import { importCsv, openDownloadedStore, requestFor, RULES } from '@/testing/import/import-csv';
import { aProject, aSession } from '@/testing/records';

import { PROFILE } from '../account/profile';
import { readProjects } from '../database/reads';
import { readSetting, writeSetting } from '../database/settings';
import { deleteRecord, writeRecord } from '../database/write';
import { readExport } from '../export/read-export';
import { readAccount } from './read-account';
import { previewImport } from './run-import';
import { LAST_IMPORT, undoImport } from './undo-import';

const march = (day: number) => `2026-03-${String(day).padStart(2, '0')}`;
const log = (header: string, ...rows: (number | string)[][]) =>
  [`Date,${header}`, ...rows.map(([day, ...cells]) => [march(Number(day)), ...cells].join())].join('\n');
const CHANGES = log('Words written', [1, 700], [2, 300]);
/** From 12,000 to 13,000. */
const TOTALS = log('Words written,Total', [1, 700, 12_700], [2, 300, 13_000]);

async function storeWith(startCount: number, ...sessions: [day: number, fields: object][]) {
  const store = await openDownloadedStore();
  const project = aProject({ startCount });
  await writeRecord(store, 'projects', project);
  for (const [day, fields] of sessions) {
    await writeRecord(
      store,
      'sessions',
      aSession(project, { startAt: Date.parse(`${march(day)}T15:00Z`), ...fields }),
    );
  }
  return { store, project, to: { project: { id: project.id } } };
}

/** Each project's start count, and its sessions' worked-out changes by day. */
async function stateOf(store) {
  const { projects, sessions } = await readAccount(store, RULES);
  return projects.map(({ id, title, startCount }) => {
    const own = sessions
      .get(id)
      .toSorted((a, b) => a.day - b.day || (a.countedAt ?? a.endAt) - (b.countedAt ?? b.endAt));
    const changes = own.map(({ wordsAdded }) => wordsAdded);
    return {
      title,
      startCount,
      changes,
      total: changes.reduce((sum, words) => sum + words, startCount),
      sessions: own,
    };
  });
}

describe('into a project that has words', () => {
  test.each([
    [
      'earlier changes come out of the start count',
      CHANGES,
      5000,
      [[9, { wordsEnd: 5400 }]],
      4000,
      [700, 300, 400],
    ],
    ['so they do with no session yet', CHANGES, 5000, [], 4000, [700, 300]],
    [
      'a first closing count gives up the history in it',
      CHANGES,
      0,
      [[9, { wordsEnd: 1400 }]],
      0,
      [700, 300, 400],
    ],
    ['a closing count never becomes a cut', CHANGES, 0, [[9, { wordsEnd: 400 }]], 0, [700, 300, 400]],
    [
      'totals that end on the start count',
      TOTALS,
      13_000,
      [[9, { wordsEnd: 13_400 }]],
      12_000,
      [700, 300, 400],
    ],
    ['totals that begin on it', TOTALS, 12_000, [[9, { wordsEnd: 13_400 }]], 12_000, [700, 300, 400]],
    ['totals beyond it, with no session yet', TOTALS, 12_500, [], 12_000, [700, 300]],
    ['totals short of it', TOTALS, 20_000, [[9, { wordsEnd: 20_400 }]], 19_000, [700, 300, 400]],
    [
      'totals above the next closing count',
      TOTALS,
      12_500,
      [[9, { wordsEnd: 12_900 }]],
      11_500,
      [700, 300, 400],
    ],
    [
      'later totals below its count',
      log('Net,Total', [5, 70, 170], [6, 30, 200]),
      900,
      [[1, {}]],
      900,
      [600, 70, 30],
    ],
    [
      'totals that leap past the next closing count',
      log('Net,Total', [5, 700, 12_700], [6, 300, 13_000]),
      0,
      [
        [1, { wordsEnd: 1000 }],
        [9, { wordsEnd: 2500 }],
      ],
      0,
      [1000, 700, 300, 500],
    ],
    [
      'the counts of a chapter between two closing counts',
      log('Start count,End count', [5, 0, 300]),
      0,
      [
        [1, { wordsEnd: 1000 }],
        [9, { wordsEnd: 1500 }],
      ],
      0,
      [1000, 300, 200],
    ],
    [
      'a total between two closing counts',
      log('Total,Net', [5, 1300, 1]),
      0,
      [
        [1, { wordsEnd: 1000 }],
        [9, { wordsEnd: 1500 }],
      ],
      0,
      [1000, 300, 200],
    ],
  ])('%s', async (_name, csv, start, sessions, startCount, changes) => {
    const { store, to } = await storeWith(start, ...sessions);
    await importCsv(store, csv, to);
    expect(await stateOf(store)).toMatchObject([{ startCount, changes }]);
  });

  test('days that have sessions are listed and skipped, unless the writer says otherwise', async () => {
    const { store, to } = await storeWith(0, [1, { wordsEnd: 600 }]);
    const plan = await previewImport(store, await requestFor(store, CHANGES, to), neverPause);
    expect(plan.busyDays.map(isoOfDay)).toEqual([march(1)]);
    await importCsv(store, CHANGES, to);
    expect(await stateOf(store)).toMatchObject([{ changes: [600, 300] }]);
    await importCsv(store, CHANGES, { ...to, addToBusyDays: true });
    expect(await stateOf(store)).toMatchObject([{ changes: [600, 700, 300] }]);
  });

  test('the preview is true, no cut is invented, a second import adds nothing, and Undo puts all back', async () => {
    const steps = fc.uniqueArray(
      fc.record({
        day: fc.integer({ min: 1, max: 12 }),
        words: fc.integer({ min: 1, max: 900 }),
        counted: fc.boolean(),
      }),
      { selector: ({ day }) => day, maxLength: 5 },
    );
    const from = (start: number, unsorted) =>
      unsorted.toSorted((a, b) => a.day - b.day).map((step) => ({ ...step, total: (start += step.words) }));
    const count = fc.constantFrom(0, 500, 3000);
    await fc.assert(
      fc.asyncProperty(
        count,
        steps,
        count,
        steps,
        fc.boolean(),
        async (start, own, opening, rows, addToBusyDays) => {
          fc.pre(rows.length > 0);
          const { store, to } = await storeWith(
            start,
            ...from(start, own).map(({ day, words, total, counted }) => [
              day,
              { wordsAdded: words, wordsEnd: counted ? total : null },
            ]),
          );
          const csv = log(
            'Net,Running total',
            ...from(opening, rows).map((row) => [row.day, row.words, row.counted ? row.total : '']),
          );
          const destination = { ...to, addToBusyDays };
          const before = await stateOf(store);
          const plan = await previewImport(store, await requestFor(store, csv, destination), neverPause);

          const receipt = await importCsv(store, csv, destination);
          const [after] = await stateOf(store);
          expect(after.total).toBe(plan.projects[0].total);
          expect(after.changes.filter((words) => words < 0)).toEqual([]);
          expect(await importCsv(store, csv, destination)).toBeNull();
          if (receipt) await undoImport(store, receipt);
          expect(await stateOf(store)).toEqual(before);
        },
      ),
    );
  });
});

test('a row gets the timing, phase, place and project that it has', async () => {
  const { store, to } = await storeWith(0);
  const rows = [
    [1, '09:00', 30, 1, 'Revising', "'Salem's Lot", 'The 8:15', '"=1+1\n📚"'],
    [2, '', 30, 2, 'plotting', 'NOVEL', '', ''],
    [3, '09:00', '', 3, '', '', '', ''],
  ];
  await importCsv(store, log('Start,Minutes,Net,Phase,Project,Place,Notes', ...rows), to);
  expect(await stateOf(store)).toMatchObject([
    { title: "'Salem's Lot", changes: [1] },
    { title: 'Novel', changes: [2, 3] },
  ]);
  expect(await store.db.selectFrom('sessions').selectAll().orderBy('startAt').execute()).toMatchObject([
    {
      timing: 'clock',
      startAt: Date.parse('2026-03-01T09:00Z'),
      phase: 'editing',
      placeName: 'The 8:15',
      notes: '=1+1\n📚',
    },
    {
      timing: 'length',
      startAt: Date.parse('2026-03-02T12:00Z'),
      phase: 'outlining',
      timeZone: RULES.timeZone,
    },
    { timing: 'none', startAt: Date.parse('2026-03-03T12:00Z'), phase: 'writing' },
  ]);
});

test('totals stay closing counts, so a day that is logged later takes its words from the next', async () => {
  const { store, project, to } = await storeWith(0);
  await importCsv(store, log('Total', [1, 1000], [2, 1500], [5, 2500]), to);
  await writeRecord(store, 'sessions', aSession(project, { startAt: Date.parse(march(4)), wordsEnd: 2100 }));
  expect(await stateOf(store)).toMatchObject([{ startCount: 1000, changes: [500, 600, 400] }]);
});

test('a log that has grown, or was saved another way, adds only its new rows', async () => {
  const store = await openDownloadedStore();
  await importCsv(store, CHANGES);
  await importCsv(store, 'DAY;NET;NOTES\n14.03.2026;50;\n02.03.2026;300;Added since\n01.03.2026;700;');
  expect(await stateOf(store)).toMatchObject([{ title: 'Log', changes: [700, 300, 50] }]);
});

test('an edited session is left alone, and a deleted one comes back once, under a new id', async () => {
  const store = await openDownloadedStore();
  await importCsv(store, CHANGES);
  const [first, second] = (await stateOf(store))[0].sessions;
  await updateRecord(store, 'sessions', first.id, { wordsAdded: 750 });
  await deleteRecord(store, 'sessions', second.id);
  await importCsv(store, CHANGES);
  await store.db.deleteFrom('sessions').where('deletedAt', 'is not', null).execute();
  expect(await importCsv(store, CHANGES, { addToBusyDays: true })).toBeNull();

  const [{ changes, sessions }] = await stateOf(store);
  expect(changes).toEqual([750, 300]);
  expect(sessions[1].id).not.toBe(second.id);
});

describe('Undo', () => {
  test('removes a new project, and the file can then be imported again', async () => {
    const store = await openDownloadedStore();
    await importCsv(store, TOTALS);
    expect(await undoImport(store, await readSetting(store, LAST_IMPORT))).toBe(2);
    expect([await stateOf(store), await readSetting(store, LAST_IMPORT)]).toEqual([[], null]);
    await importCsv(store, TOTALS);
    expect(await stateOf(store)).toMatchObject([{ total: 13_000, changes: [700, 300] }]);
  });

  test('keeps what was edited, logged or imported since, and the project that holds it', async () => {
    const store = await openDownloadedStore();
    const receipt = await importCsv(store, CHANGES);
    const [project] = await readProjects(store);
    await updateRecord(store, 'sessions', (await stateOf(store))[0].sessions[0].id, { notes: 'Good' });
    await importCsv(store, log('Net', [5, 50]));
    await writeRecord(store, 'sessions', aSession(project));
    expect(await undoImport(store, receipt)).toBe(1);
    expect(await stateOf(store)).toMatchObject([{ changes: [700, 50, 600] }]);
  });

  test('leaves a start count that the writer has changed since', async () => {
    const { store, project, to } = await storeWith(5000);
    const receipt = await importCsv(store, CHANGES, to);
    await updateRecord(store, 'projects', project.id, { startCount: 4200 });
    await undoImport(store, receipt);
    expect(await stateOf(store)).toMatchObject([{ startCount: 4200, changes: [] }]);
  });
});

test('nothing is stored without a subscription', async () => {
  const store = await openDownloadedStore();
  await writeSetting(store, PROFILE, PROFILE.initial);
  await expect(importCsv(store, CHANGES)).rejects.toThrow('subscription');
  expect(await stateOf(store)).toEqual([]);
});

test('import and export are refused until the first download has ended', async () => {
  const store = await openTestStore();
  await expect(importCsv(store, CHANGES)).rejects.toThrow('not finished downloading');
  await expect(readExport(store, 'UTC')).rejects.toThrow('not finished downloading');
});
