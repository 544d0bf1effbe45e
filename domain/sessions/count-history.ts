import { gainOf } from '../drafts/drafts';
import type { LoggedSession, Session } from '../records';
import { bisect } from './bisect';
import { NO_WORDS } from './blank-session';
import {
  byCountOrder,
  countedAtOf,
  countSession,
  type Counted,
  type Place,
  type RunningCount,
} from './counts';
import { isUncounted, statedCountsOf, type CountBasis } from './manuscript';

/**
 * A project's sessions in the order of counts, indexed so that a form can tell what a save would do without
 * walking them. Slot N is the gap before `sessions[N]`.
 */
export interface CountHistory {
  basis: CountBasis;
  /** All but `omitted`. */
  sessions: readonly LoggedSession[];
  /** Those of them whose words were left blank. */
  uncounted: readonly LoggedSession[];
  /** The session that is being edited or deleted. */
  omitted: LoggedSession | undefined;
  /** By slot: the index of the next closing count, or the length if there is none. */
  nextCount: ArrayLike<number>;
  /** By slot: the index of the last closing count, or −1. */
  lastCount: ArrayLike<number>;
  /** By slot, taking no count that `basis` states into account. So only their differences mean anything. */
  sums: Record<'running' | 'total' | 'changes' | 'revised' | 'preparation', ArrayLike<number>>;
}

type Index = Omit<CountHistory, 'basis'>;
const latest = new WeakMap<readonly LoggedSession[], { omitId?: string; index: Index }>();

/** `logged` has its changes worked out. It is indexed once, for as long as it and `omitId` are the same. */
export function countHistory(
  basis: CountBasis,
  logged: readonly LoggedSession[],
  omitId?: string,
): CountHistory {
  const known = latest.get(logged);
  const index = known && known.omitId === omitId ? known.index : indexCounts(logged, omitId);
  latest.set(logged, { omitId, index });
  return { ...index, basis };
}

function indexCounts(logged: readonly LoggedSession[], omitId?: string): Index {
  const sessions = logged.slice().sort(byCountOrder);
  const omittedAt = omitId === undefined ? -1 : sessions.findLastIndex(({ id }) => id === omitId);
  const [omitted] = omittedAt < 0 ? [] : sessions.splice(omittedAt, 1);
  const uncounted: LoggedSession[] = [];
  const slots = sessions.length + 1;
  const column = () => new Float64Array(slots);
  const [running, total, changes, revised, preparation] = [column(), column(), column(), column(), column()];
  const nextCount = new Int32Array(slots).fill(sessions.length);
  const lastCount = new Int32Array(slots).fill(-1);
  const count = { running: 0, total: 0 };
  for (let index = 0, open = 0; index < sessions.length; index++) {
    const session = sessions[index]!;
    const prepares = session.phase === 'research' || session.phase === 'outlining';
    changes[index + 1] = changes[index]! + (countSession(count, session) ?? 0);
    running[index + 1] = count.running;
    total[index + 1] = count.total;
    revised[index + 1] = revised[index]! + (session.wordsRevised ?? 0);
    preparation[index + 1] = preparation[index]! + (prepares ? session.wordsAdded : 0);
    if (session.wordsEnd !== null) while (open <= index) nextCount[open++] = index;
    lastCount[index + 1] = open - 1;
    if (isUncounted(session)) uncounted.push(session);
  }
  const sums = { running, total, changes, revised, preparation };
  return { sessions, uncounted, omitted, nextCount, lastCount, sums };
}

/** The place before every session that is counted at `instant` or later. */
export const placeAt = (instant: number): Place => ({ id: '', endAt: instant, countedAt: null });

export function slotOf({ sessions }: Pick<CountHistory, 'sessions'>, place: Place): number {
  return bisect(sessions, (other) => other.id === place.id || byCountOrder(place, other) < 0);
}

/** The closing counts on either side of a place, unless the start count or a rewrite comes between. */
export function countsAround(history: CountHistory, place: Place) {
  const { basis, sessions, lastCount, nextCount } = history;
  const slot = slotOf(history, place);
  const stated = statedCountsOf(basis);
  const statedBy = (other: Place) => stated.findLast(({ from }) => from <= countedAtOf(other));
  const unbroken = (other?: LoggedSession) =>
    other && statedBy(other) === statedBy(place) ? other : undefined;
  const last = unbroken(sessions[lastCount[slot]!]);
  return {
    last,
    next: unbroken(sessions[nextCount[slot]!]),
    /** Where the running count was last stated, by a session or otherwise. */
    since: last ?? placeAt(statedBy(place)?.from ?? -Infinity),
  };
}

type Placed = Counted & Partial<Pick<Session, 'wordsRevised'>>;

/**
 * Works the project out with `added` put in. It visits only them, the counts that the basis states, the start of
 * the current draft, and the closing count after each of those and of `watched`. The rest comes from the sums.
 */
function walk(history: CountHistory, added: readonly Placed[], watched: Place[] = []) {
  const { basis, sessions, nextCount, sums } = history;
  const current = basis.drafts.at(-1) ?? { goal: 'write', startedAt: -Infinity };
  const edges = [
    ...statedCountsOf(basis).map(({ from, count }) => ({ ...placeAt(from), stated: count })),
    { ...placeAt(current.startedAt), stated: null },
  ];
  const reached = [placeAt(-Infinity), ...edges, ...added, ...watched].flatMap(
    (place) => sessions[nextCount[slotOf(history, place)]!] ?? [],
  );
  const visited = new Map<string, Placed>([...reached, ...added].map((session) => [session.id, session]));

  const count: RunningCount = { running: null, total: 0 };
  let draft = { wordsAdded: 0, wordsRevised: 0 };
  let slot = 0;
  const skipTo = (end: number) => {
    const rise = (name: keyof typeof sums) => sums[name][end]! - sums[name][slot]!;
    if (count.running !== null) count.running += rise('running');
    count.total += rise('total');
    draft.wordsAdded += rise('changes');
    draft.wordsRevised += rise('revised');
    slot = end;
  };

  const steps = new Map<string, { running: number | null; change: number | null }>();
  for (const stop of [...edges, ...visited.values()].sort(byCountOrder)) {
    skipTo(slotOf(history, stop));
    if (!('stated' in stop)) {
      const step = { running: count.running, change: countSession(count, stop) };
      steps.set(stop.id, step);
      draft.wordsAdded += step.change ?? 0;
      draft.wordsRevised += stop.wordsRevised ?? 0;
      if (sessions[slot]?.id === stop.id) slot++;
    } else if (stop.stated === null) draft = { wordsAdded: 0, wordsRevised: 0 };
    else count.running = count.total = stop.stated;
  }
  skipTo(sessions.length);
  return { total: count.total, gained: gainOf(current.goal, draft), steps, reached: [...new Set(reached)] };
}

/** The count that a session there would follow from, with `added` put in, or null if none is known by then. */
export function runningCountAt(history: CountHistory, place: Place, added: readonly Counted[] = []) {
  const probe = { ...NO_WORDS, id: place.id || ' ', endAt: countedAtOf(place), countedAt: null };
  return walk(history, [...added, probe]).steps.get(probe.id)!.running;
}

/** A saved session, and the change that it would have instead: null if unknown. */
export interface KnockOn {
  session: LoggedSession;
  change: number | null;
}

export interface CountOutcome {
  totalBefore: number;
  total: number;
  /** The sum of the gains of the current draft's sessions. */
  gained: number;
  knockOns: KnockOn[];
}

const knownChangeOf = ({ changeUnknown, wordsAdded }: LoggedSession) => (changeUnknown ? null : wordsAdded);

/**
 * What it would do to put `added` in place of the omitted session, and `basis` in place of the project's start
 * count and drafts. One of `added` may be a closing count of the history with other words, at the same place.
 */
export function outcomeOf(
  history: CountHistory,
  added: readonly Placed[],
  basis = history.basis,
): CountOutcome {
  const omitted = history.omitted ? [history.omitted] : [];
  const watched = [...omitted, ...statedCountsOf(history.basis).map(({ from }) => placeAt(from))];
  const { total, gained, steps, reached } = walk({ ...history, basis }, added, watched);
  const knockOns = reached
    .sort(byCountOrder)
    .map((session) => ({ session, change: steps.get(session.id)!.change }))
    .filter(({ session, change }) => change !== knownChangeOf(session));
  return { totalBefore: walk(history, omitted).total, total, gained, knockOns };
}
