import fc from 'fast-check';
import { parse } from 'papaparse';

import { timesWithoutClock } from '@/domain/sessions/days';
import { deviceTimeZone } from '@/domain/time-zones';
import { seededChance } from '@/scripts/sample-chance';
import { NOON, openTestStore } from '@/testing/device/store';
import { aProject, aSession, aTask } from '@/testing/records';

import { putRecords } from '../database/rows';
import { writeSetting } from '../database/settings';
import { writeRecord } from '../database/write';
import { FIRST_DOWNLOAD_ENDED } from '../sync/first-download';
import { readExport } from './read-export';

/** Without the last row, which holds the settings. */
const rowsOf = async (store) =>
  parse(await readExport(store, deviceTimeZone()), { header: true }).data.slice(0, -1);

async function storeWith(project, sessions = [], tasks = []) {
  const store = await openTestStore();
  await writeSetting(store, FIRST_DOWNLOAD_ENDED, true);
  await putRecords(store, 'projects', [project]);
  await putRecords(store, 'sessions', sessions);
  await putRecords(store, 'tasks', tasks);
  return store;
}

test('every field of every record is there, and a session keeps the offset of its own zone', async () => {
  setTimeZone('America/St_Johns');
  const project = aProject({ deadline: '2027-02-28', dailyGoalWords: 750, startCountAt: 0 });
  const task = aTask(project, {
    done: true,
    doneAt: NOON + 250,
    targetWords: 800,
    targetMinutes: 45,
    createdAt: NOON,
  });
  const session = aSession(project, {
    countedAt: 5000,
    wordsCut: 300,
    wordsRevised: 900,
    taskId: task.id,
    pausedSeconds: 600,
    wordsStart: 1600,
    wordsEnd: 1400,
    wordsAdded: -200,
    latitude: 47.56,
    longitude: -52.71,
    placeName: 'Café',
    timeZone: 'Europe/London',
  });
  const store = await storeWith(project, [session], [task]);
  const rows = await rowsOf(store);

  [project, task, session].forEach(({ deletedAt: _live, ...record }, index) => {
    expect(rows[index].projectTitle).toBe('Novel');
    for (const [field, value] of Object.entries(record)) {
      const cell = rows[index][field];
      expect([field, field.endsWith('At') ? Date.parse(cell) : cell]).toEqual([
        field,
        field.endsWith('At') ? value : String(value),
      ]);
    }
  });
  expect(rows.map(({ type }) => type)).toEqual(['project', 'task', 'session']);
  expect(rows[0].createdAt).toBe('2027-01-06T05:30:00-03:30');
  expect(rows[2]).toMatchObject({
    startAt: '2027-01-06T09:00:00+00:00',
    follows: 'false',
    durationSeconds: '1200',
    wordsPerHour: '-600',
  });
  expect(await readExport(store, deviceTimeZone())).toMatch(/^\uFEFF"type",.*,-200,/s);
});

test('a closing count shows its worked-out start and change, and no time gives no speed', async () => {
  const project = aProject({ startCount: 10_000 });
  const stale = aSession(project, { startAt: NOON, wordsEnd: 11_700, wordsAdded: 1700 });
  const untimed = aSession(project, { ...timesWithoutClock(20_000, null, 'UTC'), wordsAdded: 2000 });
  expect((await rowsOf(await storeWith(project, [stale, untimed]))).slice(1)).toMatchObject([
    { timing: 'none', wordsStart: '', durationSeconds: '', wordsPerHour: '', follows: 'false' },
    { wordsStart: '12000', wordsEnd: '11700', wordsAdded: '-300', wordsPerHour: '-600', follows: 'true' },
  ]);
});

test('a count whose change is unknown shows none', async () => {
  const project = aProject();
  const rows = await rowsOf(
    await storeWith(project, [aSession(project, { wordsEnd: 9000, countJumped: true })]),
  );
  expect(rows[1]).toMatchObject({
    wordsStart: '',
    wordsEnd: '9000',
    wordsAdded: '',
    wordsPerHour: '',
    countJumped: 'true',
  });
});

// LibreOffice, splitting at commas, semicolons and tabs, reads these bytes as one cell for each text.
test('all text is quoted, and numbers are not', async () => {
  setTimeZone('UTC');
  const project = aProject({ id: 'p', title: 'Salt;Road' });
  const session = aSession(project, { id: 's', notes: 'a;=3+3;b\tc', placeName: '=1+1', wordsAdded: -5 });
  const [, , row] = (await readExport(await storeWith(project, [session]), 'UTC')).split('\r\n');
  expect(row).toBe(
    '"session","Salt;Road",,"writing","2027-01-06T09:00:00+00:00","2027-01-06T09:30:00+00:00",0,1800,,,-5,-10,' +
      `"a;=3+3;b\tc","'=1+1",,,,"manual",,,,,,,,,,,"2027-01-06T09:00:00+00:00","s","p",,"clock",,,,false,,,,false,,,,,`,
  );
});

test('any note comes back whole, and none can run as a formula', async () => {
  const unit = fc.constantFrom('=1+1', '+', '-', '@', "'", '"', ',', ';', '\n', '\r\n', '\t', ' ', '📚', 'é');
  await fc.assert(
    fc.asyncProperty(fc.string({ unit, maxLength: 6 }), async (notes) => {
      const project = aProject();
      const [, row] = await rowsOf(await storeWith(project, [aSession(project, { notes })]));
      expect(row.notes).not.toMatch(/^\s*[=+\-@]/);
      expect(row.notes.replace(/^'(?='*(\s*[=+\-@]|[\t\r]))/, '')).toBe(notes);
    }),
  );
});

test('deleted work and other accounts stay out, and unsent work whose project is gone stays in', async () => {
  const project = aProject();
  const unsent = aSession(project);
  const store = await storeWith(project, [aSession(project), aSession(project, { deletedAt: NOON })]);
  await putRecords({ ...store, userId: 'other' }, 'sessions', [aSession(project)]);
  await writeRecord(store, 'sessions', unsent);
  expect(await rowsOf(store)).toHaveLength(3);

  await putRecords(store, 'projects', [{ ...project, deletedAt: NOON }]);
  expect(await rowsOf(store)).toMatchObject([{ id: unsent.id }]);
});

test('coordinates keep every digit, and sessions come in the order of their starts', async () => {
  const chance = seededChance(1);
  const project = aProject();
  const sessions = Array.from({ length: 300 }, (_, index) =>
    aSession(project, {
      startAt: NOON - index * 1000,
      latitude: chance.between(-1e6, 1e6) / 11_117,
      longitude: chance.between(-180, 180) / 7 ** (index % 20),
    }),
  );
  const rows = (await rowsOf(await storeWith(project, sessions))).slice(1);
  const placeOf = ({ latitude, longitude }) => `${latitude} ${longitude}`;
  expect(rows.map(placeOf)).toEqual(sessions.map(placeOf).reverse());
});
