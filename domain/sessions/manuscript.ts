import { gainOf } from '../drafts/drafts';
import type { Draft, Project, Session, WorkedOutFacts } from '../records';
import { checkpointsThatHold, nextCheckpoint } from './checkpoints';
import { byCountOrder, countedAtOf, countSession, type Counted, type RunningCount } from './counts';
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

/** Where the walk stood once it had passed the first `walked` sessions as given, and no others. */
interface Checkpoint extends RunningCount {
  walked: number;
  /** The latest place among them in the order of counts. */
  countedAt: number;
  /** How many stated counts it had passed. */
  passed: number;
  gained: number;
  /** The indexes of the uncounted sessions since the last count. */
  uncounted: readonly number[];
}

const START: Checkpoint = {
  walked: 0,
  countedAt: -Infinity,
  passed: 0,
  running: null,
  total: 0,
  gained: 0,
  uncounted: [],
};

export interface WorkedOutManuscript<S> extends Manuscript<S> {
  given: readonly S[];
  checkpoints: readonly Checkpoint[];
}

/** A session can be counted before others that start earlier, and then their checkpoint is no longer one. */
function checkpointsFor<S extends CountedSession>(sessions: readonly S[], before: WorkedOutManuscript<S>) {
  const checkpoints = checkpointsThatHold(before.checkpoints, before.given, sessions);
  const isPassed = ({ walked, countedAt }: Checkpoint) =>
    sessions.slice(walked).every((session) => countedAtOf(session) > countedAt);
  return checkpoints.slice(0, checkpoints.findLastIndex(isPassed) + 1);
}

/**
 * Works out one project's live sessions and its total. This happens on reading, because rewriting a session's
 * neighbours would race with other devices. A session is copied only where it differs from what is stored. With the
 * result from `before` a save, on the same basis, older history is not walked again and keeps its copies.
 */
export function workOutManuscript<S extends CountedSession>(
  basis: CountBasis,
  sessions: readonly S[],
  before?: WorkedOutManuscript<S>,
): WorkedOutManuscript<S> {
  const stated = statedCountsOf(basis);
  const { goal, startedAt } = basis.drafts.at(-1) ?? { goal: 'write', startedAt: -Infinity };
  const checkpoints = before ? checkpointsFor(sessions, before) : [];
  const start = checkpoints.at(-1) ?? START;
  const count: RunningCount = { running: start.running, total: start.total };
  let { walked, passed, gained } = start;
  let uncounted = [...start.uncounted];

  const rest = sessions.slice(walked);
  const workedOut: (S & WorkedOutFacts)[] = (before?.sessions.slice(0, walked) ?? []).concat(rest);
  const amend = (index: number, facts: WorkedOutFacts & { wordsAdded?: number }) =>
    (workedOut[index] = { ...workedOut[index]!, ...facts });
  // The count that gave them a share may have gone.
  for (const index of uncounted)
    if (workedOut[index]!.speedWords !== null) amend(index, { speedWords: null });

  const countedAts = rest.map(countedAtOf);
  const order = Array.from(rest.keys()).sort(
    (a, b) => countedAts[a]! - countedAts[b]! || byCountOrder(rest[a]!, rest[b]!),
  );
  let nextStated = stated[passed]?.from ?? Infinity;
  let due = nextCheckpoint(walked, sessions.length);
  let reached = walked;
  for (const offset of order) {
    const index = start.walked + offset;
    const session = rest[offset]!;
    const countedAt = countedAts[offset]!;
    while (nextStated <= countedAt) {
      count.running = count.total = stated[passed++]!.count;
      nextStated = stated[passed]?.from ?? Infinity;
      uncounted = [];
    }

    const totalBefore = count.total;
    const change = countSession(count, session);
    if (change === null) amend(index, { wordsAdded: 0, changeUnknown: true, speedWords: null });
    else if (change !== session.wordsAdded) amend(index, { wordsAdded: change });
    if (session.countJumped) amend(index, { uncredited: count.total - totalBefore - (change ?? 0) });
    if (countedAt >= startedAt) gained += gainOf(goal, workedOut[index]!);

    if (session.wordsEnd === null) {
      if (isUncounted(session)) {
        amend(index, { speedWords: null });
        uncounted.push(index);
      }
    } else if (uncounted.length > 0) {
      if (change !== null && session.wordsStart === null) {
        const sharers = [...uncounted, index];
        const shares = sharesOf(
          change,
          sharers.map((sharer) => sessions[sharer]!),
        );
        sharers.forEach((sharer, at) => amend(sharer, { speedWords: shares?.[at] ?? null }));
      }
      uncounted = [];
    }

    if (index >= reached) reached = index + 1;
    if (++walked >= due && walked === reached && walked < sessions.length) {
      checkpoints.push({ ...count, walked, countedAt, passed, gained, uncounted: [...uncounted] });
      due = nextCheckpoint(walked, sessions.length);
    }
  }

  const total = passed < stated.length ? stated.at(-1)!.count : count.total;
  return { sessions: workedOut, total, gained, given: sessions, checkpoints };
}

/** A change divided by time among the sessions that made it, or null if it cannot be. */
function sharesOf(change: number, sharers: CountedSession[]): number[] | null {
  if (sharers.some(({ phase, timing }) => phase !== 'writing' || timing === 'none')) return null;
  const seconds = sharers.map((session) => knownSeconds(session)!);
  const together = seconds.reduce((sum, each) => sum + each);
  return seconds.map((each) => (change * each) / together);
}
