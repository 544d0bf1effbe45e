import type { LoggedSession } from '../records';
import { bisect } from './bisect';
import { byCountOrder, countAfter, follows, type Counted } from './counts';

/**
 * A project's sessions in the order of counts, indexed so that a form can tell what a save would do without
 * walking them. Slot N is the gap before `sessions[N]`.
 */
export interface CountHistory {
  /** Those with words or a count, except `omitted`. */
  sessions: readonly LoggedSession[];
  /** The session that is being edited or deleted. */
  omitted: LoggedSession | undefined;
  /** The project's total as it stands. */
  total: number;
  /** By slot: the running count. */
  running: ArrayLike<number>;
  /** By slot: the index of the next closing count, or the length if there is none. */
  nextCount: ArrayLike<number>;
  /** By slot: Research and Outlining words since the last closing count. */
  preparation: ArrayLike<number>;
}

export function hasWords({ wordsEnd, wordsAdded }: Pick<Counted, 'wordsEnd' | 'wordsAdded'>): boolean {
  return wordsEnd !== null || wordsAdded !== 0;
}

const latest = new WeakMap<readonly LoggedSession[], { key: string; history: CountHistory }>();

/** `logged` has its changes worked out. The result is kept for as long as the arguments are the same. */
export function countHistory(
  startCount: number,
  logged: readonly LoggedSession[],
  omitId?: string,
): CountHistory {
  const key = `${startCount} ${omitId}`;
  const known = latest.get(logged);
  if (known?.key === key) return known.history;
  const history = indexCounts(startCount, logged, omitId);
  latest.set(logged, { key, history });
  return history;
}

function indexCounts(startCount: number, logged: readonly LoggedSession[], omitId?: string): CountHistory {
  const sessions: LoggedSession[] = [];
  let omitted: LoggedSession | undefined;
  let total = startCount;
  for (const session of logged) {
    total += session.wordsAdded;
    if (session.id === omitId) omitted = session;
    else if (hasWords(session)) sessions.push(session);
  }
  sessions.sort(byCountOrder);

  const slots = sessions.length + 1;
  const running = new Float64Array(slots).fill(startCount, 0, 1);
  const preparation = new Float64Array(slots);
  const nextCount = new Int32Array(slots).fill(sessions.length);
  for (let index = 0, open = 0; index < sessions.length; index++) {
    const session = sessions[index]!;
    running[index + 1] = countAfter(running[index]!, session);
    if (session.wordsEnd === null) {
      const prepares = session.phase === 'research' || session.phase === 'outlining';
      preparation[index + 1] = preparation[index]! + (prepares ? session.wordsAdded : 0);
    } else {
      while (open <= index) nextCount[open++] = index;
    }
  }
  return { sessions, omitted, total, running, nextCount, preparation };
}

export function slotOf({ sessions }: CountHistory, session: Counted): number {
  return bisect(sessions, (other) => byCountOrder(session, other) < 0);
}

/** Whether the running count at `slot` still rests on the start count, with no closing count between. */
export function restsOnStartCount({ nextCount }: CountHistory, slot: number): boolean {
  return nextCount[0]! >= slot;
}

/** A session that follows, and the change that it would have instead. */
export interface KnockOn {
  session: LoggedSession;
  wordsAdded: number;
}

export interface Outcome {
  totalBefore: number;
  total: number;
  knockOns: KnockOn[];
}

/** What it would do to put `added` in place of the omitted session, and to move the start count. */
export function outcomeOf(history: CountHistory, added: readonly Counted[], startShift = 0): Outcome {
  const { sessions, omitted, running, nextCount } = history;
  const slots = [0, ...(omitted ? [omitted, ...added] : added).map((session) => slotOf(history, session))];
  const reached = [...new Set(slots.map((slot) => nextCount[slot]!))].filter((at) => at < sessions.length);
  const steps = [
    ...added.map((session) => ({ session, slot: slotOf(history, session), logged: undefined })),
    ...reached.map((slot) => ({ session: sessions[slot]!, slot, logged: sessions[slot] })),
  ].sort((a, b) => byCountOrder(a.session, b.session));

  const knockOns: KnockOn[] = [];
  let total = history.total + startShift - (omitted?.wordsAdded ?? 0);
  /** How far the running count has moved from the history's. */
  let shift = startShift;
  for (const { session, slot, logged } of steps) {
    const start = running[slot]! + shift;
    const after = countAfter(start, session);
    const wordsAdded = follows(session) ? after - start : session.wordsAdded;
    total += wordsAdded - (logged?.wordsAdded ?? 0);
    shift = logged ? 0 : after - running[slot]!;
    if (logged && wordsAdded !== logged.wordsAdded) knockOns.push({ session: logged, wordsAdded });
  }
  return { totalBefore: history.total, total, knockOns };
}
