import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { dayOfIso, isoOfDay } from '@/domain/calendar';
import { DAY_MS } from '@/domain/time-units';
import { NOON, openTestDatabase, openTestStore, updateRecord } from '@/testing/device/store';
import { temporaryFolders } from '@/testing/files/folders';
import { FORMAT_2, sqliteFileFrom } from '@/testing/files/released-formats';
import {
  importCsv,
  manuscriptsOf as stateOf,
  openDownloadedStore,
  previewCsv,
  RULES,
} from '@/testing/import/import-csv';
import { aDraft, aProject, aSession } from '@/testing/records';

import { PROFILE } from '../account/profile';
import { readProjects } from '../database/reads';
import { readSetting, writeSetting } from '../database/settings';
import { deleteRecord, writeRecord } from '../database/write';
import { readExport } from '../export/read-export';
import { purgeOldTombstones } from '../sync/purge';
import { LAST_IMPORT, undoImport } from './undo-import';

const newFolder = temporaryFolders();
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
  const to = { project: { id: project.id } };
  const answering = (answers: object) => ({ ...to, byProject: { [project.id]: answers } });
  return { store, project, to, answering };
}

const YES = { inStartCount: true };
const NO = { inStartCount: false };
const added = (wordsAdded: number) => ({ wordsAdded });
const count = (wordsEnd: number) => ({ wordsEnd });

describe('into a project that has words', () => {
  test.each([
    [
      'earlier words that the start count holds',
      CHANGES,
      5000,
      [[9, count(5400)]],
      YES,
      5400,
      [700, 300, 400],
    ],
    ['more of them than it could', log('Net', [1, 90_000]), 12_000, [], YES, 12_000, [90_000]],
    ['earlier words that it does not hold', CHANGES, 5000, [], NO, 6000, [700, 300]],
    [
      'words on both sides of its day',
      CHANGES,
      5000,
      [],
      { inStartCount: dayOfIso(march(1)) },
      5300,
      [700, 300],
    ],
    ['a first count gives up the history in it', CHANGES, 0, [[9, count(1400)]], {}, 1400, [700, 300, 400]],
    ['and so it does with totals', TOTALS, 0, [[9, count(13_400)]], {}, 13_400, [700, 300, 400]],
    ['a count never becomes a cut', CHANGES, 0, [[9, count(400)]], {}, 400, [700, 300, 400]],
    [
      'totals that end on the start count',
      TOTALS,
      13_000,
      [[9, count(13_400)]],
      YES,
      13_400,
      [700, 300, 400],
    ],
    ['totals that begin on it', TOTALS, 12_000, [[9, count(13_400)]], NO, 13_400, [700, 300, 400]],
    ['totals short of it', TOTALS, 20_000, [[9, count(20_400)]], YES, 20_400, [700, 300, 400]],
    ['totals beyond it, and right', TOTALS, 12_500, [], { ...YES, rightTotal: 'file' }, 13_000, [700, 300]],
    [
      'totals beyond it, and wrong',
      TOTALS,
      12_500,
      [],
      { ...YES, rightTotal: 'project' },
      12_500,
      [700, 300],
    ],
    [
      'later totals of another text',
      log('Net,Total', [5, 70, 170], [6, 30, 200]),
      900,
      [[1, added(600)]],
      { rightTotal: 'project' },
      1600,
      [600, 70, 30],
    ],
    [
      'a total between two counts',
      log('Total,Net', [5, 1300, 300]),
      0,
      [
        [1, count(1000)],
        [9, count(1500)],
      ],
      {},
      1500,
      [1000, 300, 200],
    ],
    [
      'a chapter’s count between two counts',
      log('Start count,End count', [5, 0, 300]),
      0,
      [
        [1, count(1000)],
        [9, count(1500)],
      ],
      {},
      1500,
      [1000, 300, 500],
    ],
    [
      'a first total that gives no change',
      log('Total,Minutes', [5, 9000, 30], [6, 9200, 30]),
      0,
      [[1, added(600)]],
      { rightTotal: 'file' },
      9200,
      [600, null, 200],
    ],
  ])('%s', async (_name, csv, startCount, sessions, answers, total, changes) => {
    const { store, answering } = await storeWith(startCount, ...sessions);
    await importCsv(store, csv, answering(answers));
    expect(await stateOf(store)).toMatchObject([{ startCount, total, changes }]);
  });

  const week = [11, 12, 13, 14, 15, 16, 17];
  const loggedWeek = week.map((day) => [day, added(500)]);
  const weekTotals = week.map((day) => [day, 43_210 + (day - 10) * 500]);

  test('nothing is stored until the start count is asked about', async () => {
    const { store, to } = await storeWith(12_000);
    expect((await previewCsv(store, CHANGES, to)).projects).toMatchObject([{ asksStartCount: true }]);
    await expect(importCsv(store, CHANGES, to)).rejects.toThrow('Answer the questions');
  });

  test.each([null, 0])(
    'the file’s last total is offered, though its day is skipped (asked before: %s)',
    async (startCountAt) => {
      const { store, project, answering } = await storeWith(43_000, ...loggedWeek);
      await updateRecord(store, 'projects', project.id, { startCountAt });
      const csv = log('Total', [8, 42_000], [9, 42_600], [10, 43_210], ...weekTotals);
      const [{ asksTotal }] = (await previewCsv(store, csv, answering(YES))).projects;
      expect(asksTotal).toMatchObject({ lastTotal: 46_710, file: 46_710, own: 46_500 });
      await expect(importCsv(store, csv, answering(YES))).rejects.toThrow('Answer the questions');

      await importCsv(store, csv, answering({ ...YES, rightTotal: 'file' }));
      expect(await stateOf(store)).toMatchObject([
        { startCount: 43_000, total: 46_710, changes: [600, 610, ...week.map(() => 500), null] },
      ]);
      expect((await previewCsv(store, csv, answering({}))).differingDays).toEqual([]);
      expect(await importCsv(store, csv, answering({}))).toBeNull();
    },
  );

  test('a total after skipped days is credited with its own change', async () => {
    const { store, answering } = await storeWith(0, ...loggedWeek);
    await importCsv(store, log('Total', ...weekTotals, [18, 47_060]), answering({ rightTotal: 'file' }));
    expect(await stateOf(store)).toMatchObject([{ total: 47_060, changes: [...week.map(() => 500), 350] }]);
  });

  test('the totals of an earlier draft leave the current one alone', async () => {
    const { store, project, to } = await storeWith(0, [9, count(400)]);
    await writeRecord(
      store,
      'drafts',
      aDraft(project, { goal: 'write', startCount: 0, startedAt: Date.parse(march(8)) }),
    );
    await importCsv(store, TOTALS, to);
    expect(await stateOf(store)).toMatchObject([{ total: 400, changes: [700, 300, 400] }]);
  });

  test('days that have sessions are listed and skipped, unless the writer says otherwise', async () => {
    const { store, to } = await storeWith(0, [1, count(600)]);
    expect((await previewCsv(store, CHANGES, to)).busyDays.map(isoOfDay)).toEqual([march(1)]);
    await importCsv(store, CHANGES, to);
    expect(await stateOf(store)).toMatchObject([{ changes: [600, 300] }]);
    await importCsv(store, CHANGES, { ...to, addToBusyDays: true });
    expect(await stateOf(store)).toMatchObject([{ changes: [600, 700, 300] }]);
  });

  test('the preview is true, no change is invented, a second import adds nothing, and Undo puts all back', async () => {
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
    const start = fc.constantFrom(0, 500, 30_000);
    const anyAnswers = fc.record({
      inStartCount: fc.constantFrom(true, false, dayOfIso(march(6))),
      rightTotal: fc.constantFrom('file', 'project'),
    });
    await fc.assert(
      fc.asyncProperty(
        start,
        steps,
        start,
        steps,
        fc.boolean(),
        anyAnswers,
        async (startCount, own, opening, rows, addToBusyDays, answers) => {
          fc.pre(rows.length > 0);
          const { store, answering } = await storeWith(
            startCount,
            ...from(startCount, own).map(({ day, words, total, counted }) => [
              day,
              { wordsAdded: words, wordsEnd: counted ? total : null },
            ]),
          );
          const csv = log(
            'Net,Running total',
            ...from(opening, rows).map((row) => [row.day, row.words, row.counted ? row.total : '']),
          );
          const choices = { ...answering(answers), addToBusyDays };
          const before = await stateOf(store);
          const [plan] = (await previewCsv(store, csv, choices)).projects;

          const receipt = await importCsv(store, csv, choices);
          const [after] = await stateOf(store);
          expect(after.total).toBe(plan.total);
          expect(after.changes.filter((words) => words < 0 || words > 900)).toEqual([]);
          const changeOf = new Map(after.sessions.map(({ id, wordsAdded }) => [id, wordsAdded]));
          expect(plan.sessions.map(({ id }) => changeOf.get(id))).toEqual(
            plan.sessions.map(({ wordsAdded }) => wordsAdded),
          );
          expect(await importCsv(store, csv, choices)).toBeNull();
          if (receipt) await undoImport(store, receipt);
          expect(await stateOf(store)).toEqual(before);
        },
      ),
    );
  });
});

test('projects can be left out', async () => {
  const store = await openDownloadedStore();
  const csv = log('Project,Minutes', [1, 'Memoir', 60], [1, 'Rowing', 45], [2, 'Baking', 90]);
  const others = (await previewCsv(store, csv)).projects.filter(({ project }) => project.title !== 'Memoir');
  await importCsv(store, csv, {
    byProject: Object.fromEntries(others.map(({ project }) => [project.id, { leftOut: true }])),
  });
  expect(await stateOf(store)).toMatchObject([{ title: 'Memoir', changes: [0] }]);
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

test('a second session on the last day of a log is new', async () => {
  const store = await openDownloadedStore();
  await importCsv(store, CHANGES);
  await importCsv(store, `${CHANGES}\n${march(2)},40`);
  expect(await stateOf(store)).toMatchObject([{ changes: [700, 300, 40] }]);
});

test.each([0, 40])(
  'a row that was deleted %i days ago stays out until it is asked for, and an edit stands',
  async (days) => {
    let now = NOON;
    const store = await openDownloadedStore({ now: () => now });
    await importCsv(store, CHANGES);
    const [first, second] = (await stateOf(store))[0].sessions;
    await updateRecord(store, 'sessions', first.id, { wordsAdded: 750 });
    await deleteRecord(store, 'sessions', second.id);
    await store.db.deleteFrom('pendingChanges').execute();
    now += days * DAY_MS;
    await purgeOldTombstones(store);

    const grown = `${CHANGES}\n${march(3)},50`;
    expect(await previewCsv(store, grown)).toMatchObject({ alreadyThere: 1, deleted: 1, differingDays: [] });
    await importCsv(store, grown);
    expect(await stateOf(store)).toMatchObject([{ changes: [750, 50] }]);
    await importCsv(store, grown, { bringBack: true });
    expect(await stateOf(store)).toMatchObject([{ changes: [750, 300, 50] }]);
    expect(await importCsv(store, grown, { bringBack: true })).toBeNull();
  },
);

test('a deleted project that the file names stays out, and comes back with only the file’s rows', async () => {
  const store = await openDownloadedStore();
  const csv = log('Net,Project', [1, 700, 'Saga']);
  await importCsv(store, csv);
  const [project] = await readProjects(store);
  await writeRecord(store, 'sessions', aSession(project));
  await deleteRecord(store, 'projects', project.id);
  expect(await importCsv(store, csv)).toBeNull();
  await importCsv(store, csv, { bringBack: true });
  expect(await stateOf(store)).toMatchObject([{ title: 'Saga', changes: [700] }]);
});

test.each([
  ['words', log('Net', [1, 70], [2, 300]), '2026-03-01'],
  ['date', CHANGES.replace('2026', '2015'), '2015-03-01'],
])(
  'after a typo in the %s is corrected, the rows are said to differ, and Undo clears the way',
  async (_name, typo, day) => {
    const store = await openDownloadedStore();
    const receipt = await importCsv(store, typo);
    expect((await previewCsv(store, CHANGES)).differingDays.map(isoOfDay)).toEqual([day]);
    await undoImport(store, receipt);
    await importCsv(store, CHANGES);
    expect(await stateOf(store)).toMatchObject([{ changes: [700, 300] }]);
  },
);

describe('Undo', () => {
  test('removes a new project, and the file can then be imported again', async () => {
    const store = await openDownloadedStore();
    await importCsv(store, TOTALS);
    expect(await undoImport(store, await readSetting(store, LAST_IMPORT))).toBe(2);
    expect([await stateOf(store), await readSetting(store, LAST_IMPORT)]).toEqual([[], null]);
    await importCsv(store, TOTALS);
    expect(await stateOf(store)).toMatchObject([{ total: 13_000, changes: [700, 300] }]);
  });

  test('keeps what was edited, logged or imported before, and the project that holds it', async () => {
    const store = await openDownloadedStore();
    await importCsv(store, log('Net', [5, 50]));
    const receipt = await importCsv(store, CHANGES);
    const [project] = await readProjects(store);
    await updateRecord(store, 'sessions', (await stateOf(store))[0].sessions[0].id, { notes: 'Good' });
    await writeRecord(store, 'sessions', aSession(project));
    expect(await undoImport(store, receipt)).toBe(1);
    expect(await stateOf(store)).toMatchObject([{ changes: [700, 50, 600] }]);
    await expect(undoImport(store, receipt)).rejects.toThrow('only once');
  });

  test.each([0, 20_000])('leaves a later count its change, after totals from %i', async (opening) => {
    const { store, project, to } = await storeWith(0);
    const receipt = await importCsv(store, log('Total', [1, opening], [2, 49_000], [3, 50_000]), to);
    await writeRecord(store, 'sessions', aSession(project, count(50_400)));
    await undoImport(store, receipt);
    expect(await stateOf(store)).toMatchObject([{ startCount: 0, total: 50_400, changes: [400] }]);
  });

  test('keeps an edited row inside the start count', async () => {
    const { store, answering } = await storeWith(20_000);
    const receipt = await importCsv(store, log('Net', [1, 500], [2, 300]), answering(YES));
    await updateRecord(store, 'sessions', (await stateOf(store))[0].sessions[0].id, { notes: 'Good' });
    await undoImport(store, receipt);
    expect(await stateOf(store)).toMatchObject([{ total: 20_000, changes: [500] }]);
  });

  test('leaves a start count that the writer has changed since', async () => {
    const { store, project, to } = await storeWith(0);
    const receipt = await importCsv(store, TOTALS, to);
    await updateRecord(store, 'projects', project.id, { startCount: 4200 });
    await undoImport(store, receipt);
    expect(await stateOf(store)).toMatchObject([{ startCount: 4200, changes: [] }]);
  });

  test('knows the rows of an import that format 2 made, and takes it back', async () => {
    const made = readFileSync(join(__dirname, '../../fixtures/import/receipt-1.1.0.sql'), 'utf8');
    const store = await openDownloadedStore({
      db: await openTestDatabase(sqliteFileFrom(FORMAT_2.deviceSql + made, newFolder())),
    });
    expect(await previewCsv(store, log('Net,Project', [3, 50, 'Essays']))).toMatchObject({ alreadyThere: 1 });
    expect(await undoImport(store, await readSetting(store, LAST_IMPORT))).toBe(3);
    expect(await stateOf(store)).toMatchObject([
      { title: 'Novel', startCount: 500, total: 900, sessions: [{ wordsStart: null, wordsAdded: 400 }] },
    ]);
  });
});

test('nothing is stored without a subscription', async () => {
  const store = await openDownloadedStore();
  const entitlement = { ...PROFILE.initial.entitlement, active: true, expiresAt: NOON - 1 };
  await writeSetting(store, PROFILE, { ...PROFILE.initial, entitlement });
  await expect(importCsv(store, CHANGES)).rejects.toThrow('subscription');
  expect(await stateOf(store)).toEqual([]);
});

test('import and export are refused until the first download has ended', async () => {
  const store = await openTestStore();
  await expect(importCsv(store, CHANGES)).rejects.toThrow('not finished downloading');
  await expect(readExport(store, 'UTC')).rejects.toThrow('not finished downloading');
});
