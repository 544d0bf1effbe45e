/** Lets a walk over a history start again from just before the first session that has changed. */

/** A save mostly touches the latest sessions, so this many are walked again rather than given a checkpoint. */
const RECENT_SESSIONS = 200;

/**
 * Each checkpoint leaves a quarter of what the one before left. So there are few of them, and a change costs at most
 * four times the sessions that come after it.
 */
export function nextCheckpoint(walked: number, length: number): number {
  return length - walked > RECENT_SESSIONS ? length - ((length - walked) >> 2) : length;
}

/** The checkpoints made on `before` that still hold for `after`. A session is never changed in place. */
export function checkpointsThatHold<Checkpoint extends { walked: number }>(
  checkpoints: readonly Checkpoint[],
  before: readonly object[],
  after: readonly object[],
): Checkpoint[] {
  const last = checkpoints.at(-1)?.walked ?? 0;
  let same = 0;
  while (same < last && before[same] === after[same]) same++;
  return checkpoints.filter(({ walked }) => walked <= same);
}
