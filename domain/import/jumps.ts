import type { Session, WorkedOutFacts } from '../records';
import { byCountOrder, countedAtOf, countSession, type Counted, type RunningCount } from '../sessions/counts';
import { statedCountsOf, type CountBasis } from '../sessions/manuscript';
import { storableChange } from '../sessions/storable-change';

type WorkedOut = Counted & WorkedOutFacts;
export type Mark = Pick<Session, 'id' | 'wordsStart' | 'wordsAdded' | 'countJumped'>;

/** Makes a closing count a jump, which keeps its change whatever comes before it. */
export function jumpOf({
  id,
  wordsEnd,
  wordsAdded,
  countJumped,
  wordsStart,
  changeUnknown,
}: WorkedOut): Mark {
  const start = wordsEnd! - wordsAdded;
  const hasChange = !changeUnknown && (!countJumped || wordsStart !== null);
  const isKnown = hasChange && start >= 0 && wordsAdded === storableChange(wordsAdded);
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

/** The sessions whose change has moved. Both lists are worked out, and `after` begins with those of `before`. */
export function knockOnsBetween<S extends WorkedOut>(before: readonly S[], after: readonly WorkedOut[]) {
  return before.flatMap((session, index) => {
    const { wordsAdded, changeUnknown } = after[index]!;
    const moves = wordsAdded !== session.wordsAdded || changeUnknown !== session.changeUnknown;
    return moves ? { session, change: changeUnknown ? null : wordsAdded } : [];
  });
}
