import { setTimeout as sleep } from 'node:timers/promises';

const REST_PER_WORK = 9;

/**
 * For costly work that anyone can ask for: it takes at most a tenth of the time. Callers share the next run,
 * which always starts after their call.
 */
export function paced(work: () => Promise<void>): () => Promise<void> {
  let rested: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | undefined;

  function run(): Promise<void> {
    next = undefined;
    const startedAt = performance.now();
    const result = work();
    rested = Promise.allSettled([result]).then(() =>
      sleep((performance.now() - startedAt) * REST_PER_WORK, undefined, { ref: false }),
    );
    return result;
  }
  return () => (next ??= rested.then(run));
}
