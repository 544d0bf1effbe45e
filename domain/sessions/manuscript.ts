import { gainOf } from '../drafts/drafts';
import type { Draft, Project, Session, WorkedOutFacts } from '../records';
import { byCountOrder, countedAtOf, follows, type Counted } from './counts';
import { knownSeconds } from './measures';

/** What a project says about its counts. `drafts` are its later ones, in order. */
export interface CountBasis extends Pick<Project, 'startCount' | 'startCountAt'> {
  drafts: readonly Pick<Draft, 'goal' | 'startedAt' | 'startCount'>[];
}

export type CountedSession = Counted &
  Pick<Session, 'phase' | 'timing' | 'startAt' | 'pausedSeconds' | 'wordsCut' | 'wordsRevised'>;

export interface Manuscript<S> {
  /** In the order given, with their changes and speeds worked out. */
  sessions: readonly (S & WorkedOutFacts)[];
  /** The current manuscript's length. */
  total: number;
  /** The sum of the gains of the current draft's sessions. */
  gained: number;
}

/** A count that the project or a draft states. It sets the total and the running count. */
export interface StatedCount {
  /** Sessions counted at this instant or later come after it. */
  from: number;
  count: number;
}

/** The start count, then the start of each draft that is written again. */
export function statedCountsOf({ startCount, startCountAt, drafts }: CountBasis): StatedCount[] {
  const rewrites = drafts
    .filter(({ goal }) => goal === 'write')
    .map(({ startedAt, startCount: count }) => ({ from: startedAt, count }));
  // The start count is draft 1's, so it cannot come after a rewrite has begun.
  const from = startCountAt ? Math.min(startCountAt + 1, rewrites[0]?.from ?? Infinity) : -Infinity;
  return [{ from, count: startCount }, ...rewrites];
}

/** A Writing session whose words were left blank, so they are not known to be zero. */
export function isUncounted(session: Pick<Session, 'phase' | 'wordsEnd' | 'wordsAdded' | 'wordsCut'>) {
  const { phase, wordsEnd, wordsAdded, wordsCut } = session;
  return wordsEnd === null && wordsAdded === 0 && wordsCut === null && phase === 'writing';
}

/**
 * Works out one project's live sessions and its total. This happens on reading, because rewriting a session's
 * neighbours would race with other devices. A session is copied only where it differs from what is stored.
 */
export function workOutManuscript<S extends CountedSession>(
  basis: CountBasis,
  sessions: readonly S[],
): Manuscript<S> {
  const stated = statedCountsOf(basis);
  const current = basis.drafts.at(-1) ?? { goal: 'write', startedAt: -Infinity };
  const copies = new Map<S, S & WorkedOutFacts>();
  const amend = (session: S, facts: WorkedOutFacts & { wordsAdded?: number }) =>
    copies.set(session, { ...(copies.get(session) ?? session), ...facts });

  let running: number | null = null;
  let total = 0;
  let gained = 0;
  let uncounted: S[] = [];
  for (const session of sessions.slice().sort(byCountOrder)) {
    const countedAt = countedAtOf(session);
    while (stated[0] && stated[0].from <= countedAt) {
      running = total = stated.shift()!.count;
      uncounted = [];
    }

    const { wordsEnd, countJumped } = session;
    let { wordsAdded } = session;
    if (follows(session)) {
      const known = running !== null && !countJumped;
      wordsAdded = known ? wordsEnd! - running! : 0;
      if (!known) amend(session, { wordsAdded, changeUnknown: true, speedWords: null });
      else if (wordsAdded !== session.wordsAdded) amend(session, { wordsAdded });
      if (known && uncounted.length > 0) {
        const sharers = [...uncounted, session];
        const shares = sharesOf(wordsAdded, sharers);
        sharers.forEach((sharer, index) => amend(sharer, { speedWords: shares?.[index] ?? null }));
      }
    } else if (isUncounted(session)) {
      amend(session, { speedWords: null });
      uncounted.push(session);
    }

    total += countJumped && running !== null ? wordsEnd! - running : wordsAdded;
    if (countedAt >= current.startedAt) gained += gainOf(current.goal, copies.get(session) ?? session);
    if (wordsEnd !== null) {
      running = wordsEnd;
      if (uncounted.length > 0) uncounted = [];
    } else if (running !== null) running += wordsAdded;
  }

  return {
    sessions: copies.size === 0 ? sessions : sessions.map((session) => copies.get(session) ?? session),
    total: stated.at(-1)?.count ?? total,
    gained,
  };
}

/** A change divided by time among the sessions that made it, or null if it cannot be. */
function sharesOf(change: number, sharers: CountedSession[]): number[] | null {
  if (sharers.some(({ phase, timing }) => phase !== 'writing' || timing === 'none')) return null;
  const seconds = sharers.map((session) => knownSeconds(session)!);
  const together = seconds.reduce((sum, each) => sum + each);
  return seconds.map((each) => (change * each) / together);
}
