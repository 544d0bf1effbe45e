import type { Session, WorkedOutFacts } from '../records';
import { byCountOrder, countedAtOf, countSession, type Counted, type RunningCount } from '../sessions/counts';
import { statedCountsOf, type CountBasis } from '../sessions/manuscript';
import { storableChange } from '../sessions/storable-change';

export type Mark = Pick<Session, 'id' | 'wordsStart' | 'wordsAdded' | 'countJumped'>;

/** Makes a closing count a jump, which keeps its change whatever comes before it. */
export function jumpOf({ id, wordsEnd, wordsAdded, countJumped, wordsStart }: Counted): Mark {
  const start = wordsEnd! - wordsAdded;
  const isKnown =
    (!countJumped || wordsStart !== null) && start >= 0 && wordsAdded === storableChange(wordsAdded);
  return { id, countJumped: true, wordsStart: isKnown ? start : null, wordsAdded: isKnown ? wordsAdded : 0 };
}

/**
 * Gives `unjoined` each new session whose total does not go on from the project's count before it, and takes
 * what that makes of it. Its change is the one that the file gives.
 */
export function joinTotals(
  basis: CountBasis,
  known: readonly Counted[],
  sessions: readonly Session[],
  unjoined: (session: Session, running: number | null) => Session,
): Session[] {
  const stated = statedCountsOf(basis);
  const inOrder = known.slice().sort(byCountOrder);
  const count: RunningCount = { running: null, total: 0 };
  let next = 0;
  const reach = (session: Counted) => {
    while (stated[0] && stated[0].from <= countedAtOf(session)) count.running = stated.shift()!.count;
  };
  return sessions.map((session) => {
    for (; next < inOrder.length && byCountOrder(inOrder[next]!, session) < 0; next++) {
      reach(inOrder[next]!);
      countSession(count, inOrder[next]!);
    }
    reach(session);
    const joins = session.wordsEnd === null || session.wordsEnd - session.wordsAdded === count.running;
    const fitted = joins ? session : unjoined(session, count.running);
    countSession(count, fitted);
    return fitted;
  });
}

/** The marks that keep each remaining session's change as it was before. Both lists are worked out. */
export function jumpsKeepingChanges(
  before: readonly (Counted & WorkedOutFacts)[],
  remaining: readonly (Counted & WorkedOutFacts)[],
): Mark[] {
  const now = new Map(remaining.map((session) => [session.id, session]));
  return before.flatMap((session) => {
    const { wordsAdded, changeUnknown } = now.get(session.id) ?? session;
    const isSame = wordsAdded === session.wordsAdded && changeUnknown === session.changeUnknown;
    return isSame ? [] : jumpOf({ ...session, countJumped: session.changeUnknown ?? false });
  });
}
