import { DAY_MS } from '@/domain/time-units';
import { aCalendar } from '@/testing/calendar';
import { NOON, openTestStore } from '@/testing/device/store';
import { aProject, aSession } from '@/testing/records';

import { writeSignIn } from '../account/sign-in';
import { LOG_SUMMARY, storeLogSummary, summariseLog, summaryHolds } from './log-summary';
import { putRecords } from './rows';
import { readSessionLog } from './session-log';
import { readSetting } from './settings';

const project = { ...aProject({ startCount: 1000 }), drafts: [] };
const calendar = aCalendar(NOON);
const daysAgo = (days, fields = {}) => aSession(project, { startAt: NOON - days * DAY_MS, ...fields });

async function summarised() {
  const store = await openTestStore();
  await writeSignIn(store.db, { userId: store.userId, token: 'token' });
  await putRecords(store, 'sessions', [daysAgo(90), daysAgo(2), daysAgo(2), daysAgo(1, { wordsEnd: 3000 })]);
  const log = await readSessionLog(store, 'UTC');
  return { store, log, summary: summariseLog(log, [project], calendar) };
}

test('it holds the total, the active days and the latest sessions, with their changes worked out', async () => {
  const { store, log, summary } = await summarised();
  await storeLogSummary(store, log, summary);
  expect((await readSetting(store, LOG_SUMMARY)).projects[project.id]).toMatchObject({
    total: 3000,
    runs: [
      { first: calendar.today - 90, last: calendar.today - 90 },
      { first: calendar.today - 2, last: calendar.today - 1 },
    ],
    days: [{ words: 1200 }, { words: 200 }],
    sessions: [{ wordsAdded: 600 }, { wordsAdded: 600 }, { wordsAdded: 200 }],
  });
});

test('a project left for months keeps its latest session, which orders the projects list', async () => {
  const { log } = await summarised();
  const { projects } = summariseLog(log, [project], { ...calendar, today: calendar.today + 100 });
  expect(projects[project.id]).toMatchObject({ days: [], sessions: [{ wordsEnd: 3000 }] });
});

test('a change to a session removes it, and one made from an older log is not stored', async () => {
  const { store, log, summary } = await summarised();
  await storeLogSummary(store, log, summary);
  await putRecords(store, 'sessions', [daysAgo(0)]);
  expect(await readSetting(store, LOG_SUMMARY)).toBeNull();
  await storeLogSummary(store, log, summary);
  expect(await readSetting(store, LOG_SUMMARY)).toBeNull();
});

test('it is not stored for an account that has left', async () => {
  const { store, log, summary } = await summarised();
  await writeSignIn(store.db, null);
  await storeLogSummary(store, log, summary);
  expect(await readSetting(store, LOG_SUMMARY)).toBeNull();
});

test.each([
  ['on a later day', [project], { today: calendar.today + 40 }, true],
  ['on an earlier day', [project], { today: calendar.today - 1 }, false],
  ['with another day end', [project], { dayEndHour: 3 }, false],
  ['in another zone', [project], { timeZone: 'Asia/Tokyo' }, false],
  ['with another start count', [{ ...project, startCount: 5 }], {}, false],
  ['with a new project', [project, { ...project, id: 'new' }], {}, false],
])('whether it holds %s', async (_, projects, change, holds) => {
  const { summary } = await summarised();
  expect(summaryHolds(summary, projects, { ...calendar, ...change })).toBe(holds);
});
