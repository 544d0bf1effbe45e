/**
 * A jump, a typed start and the start of a rewrite each mark a step between two neighbouring counts. These keep
 * a mark on its step when a session comes or goes beside it.
 */
import type { DayRules } from '../calendar';
import type { Draft, LoggedSession, RecordInput, Session } from '../records';
import { SECOND_MS } from '../time-units';
import {
  countsAround,
  outcomeOf,
  placeAt,
  runningCountAt,
  slotOf,
  type CountHistory,
  type CountOutcome,
} from './count-history';
import { byCountOrder, changesCount, countedAtOf, follows, type Counted, type Place } from './counts';
import { sessionDay } from './days';
import { isLeap, isUnderHalf } from './plausibility';
import { storableChange } from './storable-change';

/** Whether a count reads better as following `from` than as following `other`. */
function continues(count: number, from: number, other: number): boolean {
  return Math.abs(count - from) < Math.abs(count - other) || (from <= count && count < other);
}

/** What the sessions between two places added, if none of them gives a count. */
function changeBetween(history: CountHistory, from: Place, to: Place): number {
  const { changes } = history.sums;
  return changes[slotOf(history, to)]! - changes[slotOf(history, from)]!;
}

export const following = <S extends Counted>(session: S): S => ({
  ...session,
  wordsStart: null,
  countJumped: false,
});

/** The next count with the mark of the omitted session, if it has one and that count continues from it. */
export function markPassedOn(history: CountHistory): LoggedSession | undefined {
  const { omitted } = history;
  if (!omitted || omitted.wordsEnd === null) return undefined;
  const { next } = countsAround(history, omitted);
  const running = runningCountAt(history, omitted);
  if (!next || running === null) return undefined;

  const between = changeBetween(history, omitted, next);
  const nextStart = omitted.wordsEnd + between;
  const marked = omitted.countJumped || (omitted.wordsStart ?? running) !== running;
  const ownFile = !next.countJumped && (next.wordsStart ?? nextStart) !== nextStart;
  if (!marked || ownFile || (omitted.countJumped && next.countJumped)) return undefined;
  if (!next.countJumped && !continues(next.wordsEnd!, nextStart, running + between)) return undefined;

  // After a jump the next count keeps its own change. In another file it takes the words, as any next count does.
  const wordsStart = omitted.countJumped ? nextStart : omitted.wordsStart! + between;
  const wordsAdded = next.wordsEnd! - wordsStart;
  // The same count again is a double entry, whose change is as unknown as the first one's.
  const double = omitted.changeUnknown && wordsAdded === 0;
  if (double || wordsStart < 0 || wordsAdded !== storableChange(wordsAdded))
    return { ...following(next), countJumped: true };
  return { ...next, wordsStart, wordsAdded, countJumped: omitted.countJumped };
}

/** What else is stored when a session comes or goes. */
export interface SideEffects {
  /** Other sessions, which gain or lose a mark. */
  marked: LoggedSession[];
  /** Keeps its words where it was. It has no id yet. */
  entry?: RecordInput<Session>;
}

/** All that the writer has logged, which says what is a leap for them. */
export interface WriterLog {
  projects: readonly { id: string }[];
  sessionsOf(projectId: string): readonly LoggedSession[];
  calendar: DayRules;
}

type Dated = Counted & Parameters<typeof sessionDay>[0];

export const logsOf = ({ projects, sessionsOf }: WriterLog) => projects.map(({ id }) => sessionsOf(id));

export function isLeapFor(writer: WriterLog, session: Dated, change: number): boolean {
  return isLeap(change, sessionDay(session, writer.calendar), logsOf(writer), writer.calendar.dayEndHour);
}

/** A jump with no typed start stands only while the step up to it is a leap. */
export function isSpentJump(writer: WriterLog, session: Dated, running: number | null): boolean {
  const jumps = session.countJumped && follows(session) && running !== null;
  return jumps && !isLeapFor(writer, session, session.wordsEnd! - running);
}

/** The count after a place, without its jump, if with `added` put in that is spent. */
export function jumpEndedAfter(history: CountHistory, place: Place, added: Counted[], writer: WriterLog) {
  const { next } = countsAround(history, place);
  return next?.countJumped && isSpentJump(writer, next, runningCountAt(history, next, added))
    ? following(next)
    : undefined;
}

/** What it would do to take the omitted session away. */
export function removalOf(history: CountHistory, writer: WriterLog): SideEffects & { outcome: CountOutcome } {
  const next = markPassedOn(history) ?? jumpEndedAfter(history, history.omitted!, [], writer);
  const marked = next ? [next] : [];
  return { marked, outcome: outcomeOf(history, marked) };
}

/** The next count, if it starts a file of its own that could as well have begun with this session. */
export function nextInFile(history: CountHistory, session: Counted): LoggedSession | undefined {
  const { next } = countsAround(history, session);
  const startsFile = next?.wordsStart === 0 && !next.countJumped;
  return startsFile && !isUnderHalf(next.wordsEnd!, session.wordsEnd ?? 0) ? next : undefined;
}

type Rewrite = Pick<Draft, 'goal' | 'startedAt' | 'startCount'>;

/** The rewrite that starts next after a place, unless another draft or a closing count comes first. */
export function rewriteAhead<D extends Rewrite>(history: CountHistory, drafts: readonly D[], place: Place) {
  const draft = drafts.find(({ startedAt }) => startedAt > countedAtOf(place));
  return draft?.goal === 'write' && !countsAround(history, place).next ? draft : undefined;
}

/** The rewrite that began with the omitted session, if it has to go with that session to its new place. */
export function rewriteCarried<D extends Rewrite>(
  history: CountHistory,
  drafts: readonly D[],
  session: Counted,
) {
  const { omitted, sessions } = history;
  const index = omitted ? drafts.findLastIndex(({ startedAt }) => startedAt <= countedAtOf(omitted)) : -1;
  const draft = drafts[index];
  if (!omitted || draft?.goal !== 'write') return undefined;
  const start = placeAt(draft.startedAt);
  const before = sessions.slice(slotOf(history, start), slotOf(history, omitted));
  const at = countedAtOf(session);
  const passesDraft =
    at <= (drafts[index - 1]?.startedAt ?? -1) || at >= (drafts[index + 1]?.startedAt ?? Infinity);
  if (passesDraft || before.some(changesCount)) return undefined;

  const isOfOldDraft = (count: number | null, place: Place) =>
    count !== null && !continues(count, draft.startCount, runningCountAt(history, place) ?? 0);
  if (at < draft.startedAt) return isOfOldDraft(session.wordsEnd, session) ? undefined : draft;
  // It was dated too early, so the draft took in counts of the one before.
  const { next } = countsAround(history, omitted);
  const tookIn =
    next && byCountOrder(next, session) < 0 && isOfOldDraft(next.wordsEnd, placeAt(draft.startedAt - 1));
  return tookIn ? draft : undefined;
}

/** Where a draft starts if it begins with this session. It leaves room for one that is logged later. */
export function justBefore(
  history: CountHistory,
  session: Place & Pick<Session, 'timing' | 'startAt'>,
): number {
  const at = countedAtOf(session);
  const previous = history.sessions[slotOf(history, session) - 1];
  const low = previous ? countedAtOf(previous) : -Infinity;
  const wish = Math.min(at - SECOND_MS, session.timing === 'clock' ? session.startAt : Infinity);
  return wish > low ? wish : Math.ceil((low + at) / 2);
}
