import fc from 'fast-check';

import { DAY_MS, HOUR_MS } from '@/domain/time-units';
import { ENGINES, serverForSuite } from '@/testing/server';
import { expectConvergence } from '@/testing/simulation/checks';
import { OPENING_STEPS, stepArbitrary, takeStep } from '@/testing/simulation/steps';
import { createWorld } from '@/testing/simulation/world';

const RUNS = Number(process.env.SIMULATION_RUNS ?? 20);
const skew = fc.constantFrom(0, 0, 1, -HOUR_MS, HOUR_MS, -40 * DAY_MS, 400 * DAY_MS);
const schedule = fc.noBias(fc.array(stepArbitrary, { minLength: 1, maxLength: 80, size: 'max' }));

describe.each(ENGINES)('three devices and a server on %s', (engine) => {
  const server = serverForSuite(engine);

  test(
    'always converge, and no write vanishes except to a later write or deletion',
    async () => {
      const seen = {};
      const converges = fc.asyncProperty(fc.tuple(skew, skew, skew), schedule, async (skews, steps) => {
        await server.db.deleteFrom('users').execute();
        const world = await createWorld(server, skews, seen);
        for (const step of [...OPENING_STEPS, ...steps]) await takeStep(world, step);
        await expectConvergence(world);
      });
      await fc.assert(converges, { numRuns: RUNS });

      if (process.env.SIMULATION_RUNS) console.log(seen);
      // The schedules must reach the hard cases, or passing would mean little.
      expect(Object.keys(seen).sort()).toEqual([
        'deletions that lost to newer work',
        'discards',
        'fresh starts',
        'interrupted syncs',
        'paged pulls',
        'refusals',
      ]);
    },
    RUNS * 10_000,
  );
});
