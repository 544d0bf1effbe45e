import { DAY_MS } from '@/domain/time-units';
import { postgresDialect } from '@/server/database/postgres';
import { createPostgresDatabase, ENGINES } from '@/testing/server/test-server';
import { simulate } from '@/testing/simulation/simulate';

jest.mock('@/domain/wire/pages', () => jest.requireActual('@/testing/simulation/small-pages'));
jest.setTimeout(600_000);

test('three devices converge, and no changed field is lost except to a later change of that fact or a deletion that knew it', async () => {
  const seen = await simulate({ numRuns: 64 });
  // The schedules must reach the hard cases, or passing would mean little.
  expect(Object.keys(seen).sort()).toEqual([
    'deletions that lost to unseen work',
    'discards',
    'fields that outlived a later edit',
    'fresh starts',
    'imports',
    'imports undone',
    'interrupted syncs',
    'paged pulls',
    'refusals',
    'restores',
    'schedules',
    'sign-ins lost to a restore',
  ]);
});

test.each([
  [
    'an edit is not owed if its own device deleted the record, and both came after a purge',
    -40 * DAY_MS,
    [
      ['workInLongDeletedProject', 1],
      ['editProject', 0],
      ['deleteWhileOtherWorks', 0],
      ['editProject', 2],
    ],
  ],
  [
    'a deleter who imports the project again needs no notice that it is back',
    0,
    [
      ['deleteWhileOtherWorks', 1, 640],
      ['importExport', 0],
      ['importExport', 1],
    ],
  ],
  [
    'an export’s row outranks no earlier edit of another fact',
    0,
    [
      ['addProject', 0],
      ['bothEdit', 2, 902],
      ['deleteWhileOtherWorks', 1, 642],
      ['importExport', 0],
      ['importExport', 1],
      ['addProject', 0],
    ],
  ],
])('%s', async (_name, skew, schedule) => {
  const steps = schedule.map(([name, device, pick = 0]) => ({ name, device, pick, online: false, wait: 0 }));
  const seen = await simulate({ numRuns: 1, endOnFailure: true, examples: [[[skew, 0, 0], steps]] });
  expect(seen).toMatchObject({ schedules: 1 });
});

(ENGINES.includes('PostgreSQL') ? test : test.skip)('so they do with the server on PostgreSQL', async () => {
  const database = await createPostgresDatabase();
  const seen = await simulate({ numRuns: 12 }, postgresDialect(database.url)).finally(database.drop);
  expect(seen).toMatchObject({ schedules: 12, restores: expect.any(Number) });
});
