import { dayOf } from '../calendar';
import { byDraftOrder, type DraftedProject } from '../drafts/drafts';
import type { Draft, LoggedSession, Project, RecordInput, WorkedOutFacts } from '../records';
import {
  countHistory,
  countsAround,
  outcomeOf,
  runningCountAt,
  slotOf,
  type CountHistory,
  type CountOutcome,
} from '../sessions/count-history';
import { placeInOrder, type OrderQuestion } from '../sessions/count-order';
import { byCountOrder, changesCount, countedAtOf } from '../sessions/counts';
import { workOutManuscript } from '../sessions/manuscript';
import { following, isSpentJump, jumpEndedAfter, markPassedOn, nextInFile } from '../sessions/marks';
import { changesFact, draftBegunBy, startCountWith } from './session-answers';
import {
  timeContextOf,
  type SessionContext,
  type SessionFormValues,
  type SessionInput,
} from './session-form';

export type WorkedOutInput = SessionInput & WorkedOutFacts;

/** A session among its project's counts, and all that saving it would change there. */
export interface Counting {
  /** As it would be afterwards. */
  project: Omit<DraftedProject, 'drafts'> & { drafts: readonly RecordInput<Draft>[] };
  /** The other sessions, under that project. */
  history: CountHistory;
  session: WorkedOutInput;
  /** The count that it follows from, or null if none is known before it. */
  running: number | null;
  questions: OrderQuestion[];
  outcome: CountOutcome;
  marked: LoggedSession[];
  start?: Pick<Project, 'startCount' | 'startCountAt'>;
  /** The draft that begins with it. */
  draft?: RecordInput<Draft>;
  /** Nothing is to be stored before the writer has said whether the words are in this start count. */
  askAbout?: number;
}

export function countInProject(
  saved: DraftedProject,
  typed: SessionInput,
  values: SessionFormValues,
  context: SessionContext,
): Counting {
  const before = countHistory(saved, context.sessionsOf(saved.id), typed.id);
  const { countedAt, questions } = place(before, typed, values, context);
  const placed = { ...typed, countedAt };
  const { start, askAbout } = startCountWith(saved, before, placed, questions, values, context);
  const draft = draftBegunBy(saved, before, placed, values, context);
  const drafts = draft
    ? [...saved.drafts.filter(({ id }) => id !== draft.id), draft].sort(byDraftOrder)
    : saved.drafts;

  const project = { ...saved, ...start, drafts };
  const history = { ...before, basis: project };
  const running = runningCountAt(history, placed);
  const { session, marked } = settleMarks(
    before,
    history,
    followIfSame(placed, running, draft ? undefined : before.omitted),
    values,
    context,
  );
  return {
    ...{ project, history, running, questions, marked, start, draft, askAbout },
    session: workedOut(history, session, running),
    outcome: outcomeOf(before, [session, ...marked], project),
  };
}

function place(
  history: CountHistory,
  session: SessionInput,
  { order }: SessionFormValues,
  context: SessionContext,
) {
  const { origin, original } = context;
  const clock = timeContextOf(context);
  const day = dayOf(session.startAt, clock);
  const sameEnd = original.timing === 'clock' && session.endAt === original.endAt;
  const unmoved = session.timing === 'clock' ? sameEnd : day === dayOf(original.startAt, clock);
  // The place of a session with no words was never asked about.
  const settled =
    origin === 'saved'
      ? session.projectId === original.projectId && changesCount(original) === changesCount(session)
      : origin === 'timer' && session.timing !== 'clock';
  const placing = {
    ...session,
    day,
    placedAt: settled && unmoved ? countedAtOf(original) : undefined,
    measured: origin === 'timer' && session.timing === 'clock' && sameEnd,
    answer: order,
  };
  return placeInOrder(history, placing, clock, clock.now);
}

/** A start that only repeats the running count was not meant as another, unless it was stored so. */
function followIfSame(session: SessionInput, running: number | null, stored?: LoggedSession): SessionInput {
  const repeats = session.wordsEnd !== null && session.wordsStart === running && !session.countJumped;
  return repeats && stored?.wordsStart !== running ? { ...session, wordsStart: null } : session;
}

/** The session, and the counts after its old place and its new one, with their marks where they now belong. */
function settleMarks(
  before: CountHistory,
  history: CountHistory,
  session: SessionInput,
  { begins }: SessionFormValues,
  context: SessionContext,
) {
  const { omitted } = before;
  const sameWords = omitted && !changesFact(context.original, session, 'words');
  if (sameWords && countedAtOf(session) === countedAtOf(omitted) && begins === null)
    return { session, marked: [] };

  const passed = sameWords ? markPassedOn(before) : undefined;
  const handsOver = passed && byCountOrder(passed, session) < 0;
  const spent = isSpentJump(context, session, runningCountAt(history, session));
  const settled = spent || (handsOver && !session.countJumped) ? following(session) : session;
  const inFile = begins !== null && nextInFile(history, session);
  const marked = [
    omitted && (handsOver ? passed : jumpEndedAfter(history, omitted, [settled], context)),
    inFile
      ? following(inFile)
      : changesCount(session) && jumpEndedAfter(history, session, [settled], context),
  ].filter((other) => other !== undefined && other !== false);
  return { session: settled, marked };
}

/** With its change, and its share of that if sessions before it were left uncounted. */
function workedOut(history: CountHistory, session: SessionInput, running: number | null): WorkedOutInput {
  const uncounted = { sessions: history.uncounted };
  const from = slotOf(uncounted, countsAround(history, session).since);
  const sharers = session.wordsEnd === null ? [] : uncounted.sessions.slice(from, slotOf(uncounted, session));
  const basis = { startCount: running ?? 0, startCountAt: running === null ? Infinity : null, drafts: [] };
  const { sessions } = workOutManuscript<LoggedSession | SessionInput>(basis, [...sharers, session]);
  return sessions.at(-1) as WorkedOutInput;
}
