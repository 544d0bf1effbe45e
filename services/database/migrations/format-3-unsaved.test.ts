import { sql } from 'kysely';

import { openTestDatabase } from '@/testing/device/store';

import { readUnsavedForms } from '../../unsaved/unsaved-forms';
import { renameUnsavedForms } from './format-3-unsaved';

const NOON = '2027-01-06T12:00';

test.each([
  [{ notes: 'Only notes' }, { notes: 'Only notes' }],
  [{ endAt: '2027-01-05T23:00' }, { end: '23:00', endDate: '2027-01-05' }],
  [
    {
      timeBy: 'clock',
      day: '2027-01-06',
      startAt: '2027-01-04T01:30',
      endAt: '2027-01-04T02:00',
      lastStart: null,
    },
    { timeBy: 'clock', day: '2027-01-03', start: '01:30', end: '02:00' },
  ],
  [
    { timeBy: 'clock', day: '2027-01-02', startAt: NOON, endAt: NOON, unsetAt: NOON },
    { timeBy: 'clock', day: '2027-01-06', start: '', end: '' },
  ],
  [
    { timeBy: 'minutes', day: '2027-01-02', minutes: '45', startAt: '', endAt: '', unsetAt: null },
    { timeBy: 'minutes', day: '2027-01-02', minutes: '45', start: '', end: '' },
  ],
])('format 2’s typed times %j are kept, for a writer whose day ends at 4', async (before, after) => {
  const db = await openTestDatabase();
  await sql`drop table drafts`.execute(db);
  await sql`alter table unsavedForms rename to drafts`.execute(db);
  await sql`insert into drafts values ('owl', 'sessions', 'new', ${JSON.stringify(before)}, null)`.execute(
    db,
  );
  await db
    .insertInto('settings')
    .values({ userId: 'owl', key: 'profile', value: '{"dayEndHour":4}' })
    .execute();
  await renameUnsavedForms(db);
  expect((await readUnsavedForms({ db, userId: 'owl' }))[0].typed).toEqual(after);
});
