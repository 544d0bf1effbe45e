import { dayOfIso } from '../calendar';
import { draftAt, draftsOf, NO_TARGETS, type DraftedProject } from '../drafts/drafts';
import { newDraft } from '../drafts/new-draft';
import { changedFacts } from '../facts';
import type { Draft, RecordInput } from '../records';
import type { CountHistory } from '../sessions/count-history';
import type { OrderQuestion } from '../sessions/count-order';
import { byCountOrder, changesCount, countedAtOf } from '../sessions/counts';
import { sessionDay } from '../sessions/days';
import { justBefore, rewriteAhead, rewriteCarried } from '../sessions/marks';
import {
  BEFORE_EVERYTHING,
  changesManuscript,
  mayBeInStartCount,
  startCountHolding,
  startCountOn,
} from '../sessions/start-count';
import type { Counting } from './session-counting';
import type { SessionContext, SessionFormValues, SessionInput } from './session-form';

export function changesFact(original: SessionInput, session: SessionInput, fact: 'words' | 'time'): boolean {
  return changedFacts('sessions', original, session).some(({ name }) => name === fact);
}

/** Whether no session that changes the manuscript comes before it. */
export function isFirstWords({ sessions }: CountHistory, session: SessionInput): boolean {
  const first = sessions.find(changesManuscript);
  return !first || byCountOrder(session, first) < 0;
}

/** Whether the project's start count was taken from the session that is being edited. */
export function gaveStartCount({ basis, omitted }: CountHistory): boolean {
  return omitted?.wordsEnd === basis.startCount && countedAtOf(omitted) === basis.startCountAt;
}

/** What the writer has said of the project's start count, or has still to be asked. */
export function startCountWith(
  project: DraftedProject,
  history: CountHistory,
  session: SessionInput,
  questions: OrderQuestion[],
  { startCount, inStartCount }: SessionFormValues,
  context: SessionContext,
): Pick<Counting, 'start' | 'askAbout'> {
  const at = countedAtOf(session);
  const trueAt = (startCountAt: number | null, count = project.startCount) =>
    startCountAt === project.startCountAt && count === project.startCount
      ? {}
      : { start: { startCount: count, startCountAt } };
  if (startCount !== null)
    return trueAt(startCount === session.wordsEnd ? at : project.startCountAt, startCount);
  if (gaveStartCount(history)) return trueAt(at);
  // There is no room before a start count that was set at a session.
  if (questions.some(({ other, after }) => 'startCount' in other && !after))
    return trueAt(Math.max(at, project.startCountAt!));

  if (!needsAsking(project, history, session, context)) return {};
  const held = () => trueAt(startCountHolding(project, at, history.sessions));
  // Until Save has asked, a count that could be within the start count is not shown as a cut from it.
  const couldBeHeld = session.wordsEnd !== null && session.wordsEnd <= project.startCount;
  if (inStartCount === null) return { askAbout: project.startCount, ...(couldBeHeld && held()) };
  if (inStartCount === false) return trueAt(BEFORE_EVERYTHING);
  if (inStartCount === true) return held();
  return trueAt(startCountOn(dayOfIso(inStartCount), context.calendar, Math.max(at, context.now())));
}

function needsAsking(
  project: DraftedProject,
  history: CountHistory,
  session: SessionInput,
  { original, calendar }: SessionContext,
): boolean {
  const restated = changesFact(original, session, 'words') || changesFact(original, session, 'time');
  return (
    (restated || !history.omitted) &&
    changesManuscript(session) &&
    mayBeInStartCount(project, { ...session, day: sessionDay(session, calendar) }, calendar) &&
    isFirstWords(history, session)
  );
}

/** The draft that is added, or moved, so as to start with the session. */
export function draftBegunBy(
  project: DraftedProject,
  history: CountHistory,
  session: SessionInput,
  { begins }: SessionFormValues,
  { original }: SessionContext,
): RecordInput<Draft> | undefined {
  const startedAt = justBefore(history, session);
  if (begins === 'newDraft') {
    const { targetWords, dailyGoalWords } = draftAt(draftsOf(project), startedAt);
    return newDraft(project, { ...NO_TARGETS, goal: 'write', startedAt, targetWords, dailyGoalWords });
  }
  const redated = changesCount(session) && session.endAt !== original.endAt;
  const moved =
    begins === 'nextDraft'
      ? rewriteAhead(history, project.drafts, session)
      : redated && rewriteCarried(history, project.drafts, session);
  return moved ? { ...moved, startedAt } : undefined;
}
