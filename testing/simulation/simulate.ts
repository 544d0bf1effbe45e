import { setImmediate as nextTurn } from 'node:timers/promises';

import fc from 'fast-check';

import { DAY_MS, HOUR_MS } from '@/domain/time-units';

import { checkConvergence } from './checks';
import { OPENING_STEPS, stepArbitrary, takeStep } from './steps';
import { openDeviceDatabase, openServer } from './wiring';
import { createWorld } from './world';

const skew = fc.constantFrom(0, 0, 1, -HOUR_MS, HOUR_MS, -40 * DAY_MS, 400 * DAY_MS);

/** Rejects with the shortest schedule that breaks a rule. Otherwise gives how often each hard case came up. */
export async function simulate({ mostSteps = 60, ...parameters }, dialect?) {
  const schedule = fc.noBias(fc.array(stepArbitrary, { minLength: 1, maxLength: mostSteps, size: 'max' }));
  const server = await openServer(dialect);
  const databases = await Promise.all(Array.from({ length: 4 }, openDeviceDatabase));
  const seen: Record<string, number> = {};
  const converges = fc.asyncProperty(fc.tuple(skew, skew, skew), schedule, async (skews, steps) => {
    const world = await createWorld(server, databases, skews, seen);
    for (const step of [...OPENING_STEPS, ...steps]) await takeStep(world, step);
    await checkConvergence(world);
    world.note('schedules');
    // SQLite's results are only freed between turns of the event loop.
    await nextTurn();
  });
  await fc.assert(converges, parameters).finally(() => server.db.destroy());
  return seen;
}
