import { postgresDialect } from '@/server/database/postgres';
import { createPostgresDatabase, ENGINES } from '@/testing/server';
import { simulate } from '@/testing/simulation/simulate';

jest.mock('@/domain/wire/pages', () => jest.requireActual('@/testing/simulation/small-pages'));

test.each(ENGINES)(
  'three devices and a server on %s converge, and no write vanishes except to a later write or a deletion that knew it',
  async (engine) => {
    const database = engine === 'PostgreSQL' ? await createPostgresDatabase() : undefined;
    const seen = await simulate(
      { numRuns: database ? 20 : 100 },
      database && postgresDialect(database.url),
    ).finally(database?.drop);

    // The schedules must reach the hard cases, or passing would mean little.
    expect(Object.keys(seen).sort()).toEqual([
      'deletions that lost to unseen work',
      'discards',
      'fresh starts',
      'interrupted syncs',
      'paged pulls',
      'refusals',
      'restores',
      'schedules',
      'sign-ins lost to a restore',
    ]);
  },
  600_000,
);
