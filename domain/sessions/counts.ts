import type { Session } from '../records';

export type Counted = Pick<
  Session,
  'id' | 'endAt' | 'countedAt' | 'wordsStart' | 'wordsEnd' | 'wordsAdded' | 'countJumped'
>;

/** Whether the session's start is the running count before it, whatever that comes to be. */
export function follows({ wordsStart, wordsEnd }: Pick<Session, 'wordsStart' | 'wordsEnd'>): boolean {
  return wordsEnd !== null && wordsStart === null;
}

export function changesCount({ wordsEnd, wordsAdded }: Pick<Counted, 'wordsEnd' | 'wordsAdded'>): boolean {
  return wordsEnd !== null || wordsAdded !== 0;
}

export type Place = Pick<Session, 'id' | 'endAt' | 'countedAt'>;

/** The session's place in the order of counts. */
export function countedAtOf({ countedAt, endAt }: Pick<Session, 'countedAt' | 'endAt'>): number {
  return countedAt ?? endAt;
}

export function byCountOrder(a: Place, b: Place): number {
  return (a.countedAt ?? a.endAt) - (b.countedAt ?? b.endAt) || (a.id < b.id ? -1 : 1);
}

/** The count at the start, typed or not, of a session whose change has been worked out. */
export function wordsStartOf({ wordsStart, wordsEnd, wordsAdded }: Counted): number | null {
  return wordsStart ?? (wordsEnd === null ? null : wordsEnd - wordsAdded);
}

/** Where a project stands at some point in the order of counts. */
export interface RunningCount {
  /** The manuscript's count, or null before any is known. */
  running: number | null;
  total: number;
}

/** Moves `count` past one session, and gives the session's change, or null if that is unknown. */
export function countSession(count: RunningCount, session: Counted): number | null {
  const { wordsEnd, wordsAdded, countJumped } = session;
  const { running } = count;
  if (wordsEnd === null) {
    count.total += wordsAdded;
    if (running !== null) count.running = running + wordsAdded;
    return wordsAdded;
  }
  const step = running === null ? null : wordsEnd - running;
  const change = session.wordsStart !== null ? wordsAdded : countJumped ? null : step;
  count.total += (countJumped ? (step ?? change) : change) ?? 0;
  count.running = wordsEnd;
  return change;
}

type Changed = Pick<Session, 'wordsAdded' | 'wordsCut'>;

/** A manuscript that shrank was cut by at least that much, whatever was typed. */
export function cutOf({ wordsAdded, wordsCut }: Changed): number {
  const shrank = wordsAdded < 0 ? -wordsAdded : 0;
  return wordsCut !== null && wordsCut > shrank ? wordsCut : shrank;
}

/** The words added before any cut. */
export function addedOf(session: Changed): number {
  return session.wordsAdded + cutOf(session);
}
