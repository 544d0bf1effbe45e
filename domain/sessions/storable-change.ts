import { MOST_SESSION_WORDS } from '../records';

/** A worked-out change may be beyond the limit. What is stored may not, and is worked out again on reading. */
export function storableChange(change: number): number {
  return Math.max(-MOST_SESSION_WORDS, Math.min(MOST_SESSION_WORDS, change));
}

export function storable<S extends { wordsAdded: number }>(session: S): S {
  const wordsAdded = storableChange(session.wordsAdded);
  return wordsAdded === session.wordsAdded ? session : { ...session, wordsAdded };
}
