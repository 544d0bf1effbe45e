import type { Pause } from '@/domain/import/pause';

/** A phone runs timers once a frame, so resting more often would double the time that the work takes. */
const LONGEST_WORK_MS = 40;

/** Rests whenever the work has kept the screen waiting, and ends it once `signal` is aborted. */
export function screenPause(signal?: AbortSignal): Pause {
  let rested = performance.now();
  return async () => {
    if (performance.now() - rested < LONGEST_WORK_MS) return;
    await new Promise((resume) => setTimeout(resume, 0));
    if (signal?.aborted) throw new Error('The import was cancelled.');
    rested = performance.now();
  };
}
