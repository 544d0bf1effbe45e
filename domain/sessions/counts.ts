import type { Session } from '../records';

export type Counted = Pick<Session, 'id' | 'endAt' | 'countedAt' | 'wordsStart' | 'wordsEnd' | 'wordsAdded'>;

/** Whether the session's start is the running count before it, whatever that comes to be. */
export function follows({ wordsStart, wordsEnd }: Pick<Session, 'wordsStart' | 'wordsEnd'>): boolean {
  return wordsEnd !== null && wordsStart === null;
}

/** The session's place in the order of counts. */
export function countedAtOf({ countedAt, endAt }: Pick<Session, 'countedAt' | 'endAt'>): number {
  return countedAt ?? endAt;
}

export function byCountOrder(a: Counted, b: Counted): number {
  return (a.countedAt ?? a.endAt) - (b.countedAt ?? b.endAt) || (a.id < b.id ? -1 : 1);
}

/** With more moves than this for each session, a real sort is quicker. */
const MOST_MOVES_EACH = 16;

/** Sessions come in the order of their starts, which is nearly that of their counts, so few have to move. */
function inCountOrder<S extends Counted>(sessions: readonly S[]): S[] {
  const ordered = sessions.slice();
  let movesLeft = sessions.length * MOST_MOVES_EACH;
  let latest = -Infinity;
  for (let index = 0, count = sessions.length; index < count; index++) {
    const session = sessions[index]!;
    const countedAt = session.countedAt ?? session.endAt;
    if (countedAt > latest) {
      latest = countedAt;
      continue;
    }
    let place = index;
    for (; place > 0 && byCountOrder(session, ordered[place - 1]!) < 0; place--)
      ordered[place] = ordered[place - 1]!;
    ordered[place] = session;
    movesLeft -= index - place;
    if (movesLeft < 0) return ordered.sort(byCountOrder);
  }
  return ordered;
}

/** A copy, with the right change, of each session whose stored change is out of date. */
function correctionsOf<S extends Counted>(startCount: number, ordered: readonly S[]): Map<S, S> {
  const corrections = new Map<S, S>();
  let running = startCount;
  for (let index = 0, count = ordered.length; index < count; index++) {
    const session = ordered[index]!;
    const { wordsEnd, wordsAdded } = session;
    if (wordsEnd !== null && wordsEnd - running !== wordsAdded && follows(session)) {
      corrections.set(session, { ...session, wordsAdded: wordsEnd - running });
    }
    running = wordsEnd ?? running + wordsAdded;
  }
  return corrections;
}

/**
 * One project's live sessions, in the order given, with the change of each that follows worked out. This
 * happens on reading, because rewriting a session's neighbours would race with other devices.
 */
export function withWorkedOutChanges<S extends Counted>(
  startCount: number,
  sessions: readonly S[],
): readonly S[] {
  const corrections = correctionsOf(startCount, inCountOrder(sessions));
  return corrections.size === 0 ? sessions : sessions.map((session) => corrections.get(session) ?? session);
}

/** The count at the start, typed or not, of a session whose change has been worked out. */
export function wordsStartOf({ wordsStart, wordsEnd, wordsAdded }: Counted): number | null {
  return wordsStart ?? (wordsEnd === null ? null : wordsEnd - wordsAdded);
}

/** The manuscript's count after the session, given the count before it. */
export function countAfter(running: number, { wordsEnd, wordsAdded }: Counted): number {
  return wordsEnd ?? running + wordsAdded;
}

type Changed = Pick<Session, 'wordsAdded' | 'wordsCut'>;

/** A manuscript that shrank was cut by at least that much, whatever was typed. */
export function cutOf({ wordsAdded, wordsCut }: Changed): number {
  const shrank = wordsAdded < 0 ? -wordsAdded : 0;
  return wordsCut !== null && wordsCut > shrank ? wordsCut : shrank;
}

/** The words added before any cut. */
export function gainOf(session: Changed): number {
  return session.wordsAdded + cutOf(session);
}
