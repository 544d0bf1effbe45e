import { dayOf, wallStartOfDay, type Day, type DayRules } from '../calendar';
import type { Project } from '../records';
import { hasWords, restsOnStartCount, slotOf, type CountHistory } from '../sessions/count-history';
import { countedAtOf, type Counted } from '../sessions/counts';
import { sessionDay } from '../sessions/days';
import { untimedEntry } from '../sessions/untimed-entry';
import { instantOfWallTime } from '../time-zones';
import type { SessionContext, SessionInput } from './session-form';

export interface TakeOut {
  /** How far the start count falls. A correction can also raise it. */
  words: number;
  /** Closes on the old start count, which an earlier closing count would otherwise replace. */
  entry?: SessionInput;
}

export interface StartCountFacts {
  project: Project;
  history: CountHistory;
  rules: DayRules;
  answers: SessionContext['startCountAnswers'];
}

function predates({ project, history, rules }: StartCountFacts, session: Counted, day: Day): boolean {
  return day < dayOf(project.createdAt, rules) && restsOnStartCount(history, slotOf(history, session));
}

/** The session that is being edited or deleted, if it has words from before the project was created. */
function predatedOriginal(facts: StartCountFacts) {
  const { omitted } = facts.history;
  const isOne = omitted && hasWords(omitted) && predates(facts, omitted, sessionDay(omitted, facts.rules));
  return isOne ? omitted : undefined;
}

/** What the start count gets back when the session that is being edited or deleted leaves the project. */
export function wordsToReturn(facts: StartCountFacts): number {
  const original = predatedOriginal(facts);
  if (original?.wordsEnd !== null || !facts.answers[original.id]) return 0;
  return Math.max(original.wordsAdded, -facts.project.startCount);
}

/** For words dated before the project was created: how to take them out of its start count, if it can hold them. */
export function takeOutOfStartCount(
  facts: StartCountFacts,
  session: SessionInput,
  day: Day,
): TakeOut | undefined {
  const original = predatedOriginal(facts);
  const predated = predates(facts, session, day);
  const { startCount } = facts.project;
  let takeOut: TakeOut | undefined;
  if (original?.wordsEnd === null) {
    const kept = predated ? session.wordsAdded : 0;
    if (facts.answers[original.id] && session.wordsEnd === null)
      takeOut = { words: kept - wordsToReturn(facts) };
  } else if (predated && session.wordsEnd !== null) {
    // A start that the writer has already settled is left alone when only the end is corrected.
    const settled =
      original &&
      (session.wordsStart === null ? original.wordsAdded > 0 : session.wordsStart === original.wordsStart);
    if (!settled) takeOut = takeOutCount(facts, { ...session, wordsEnd: session.wordsEnd });
  } else if (predated && !original && startCount > 0) {
    takeOut = { words: session.wordsAdded };
  }
  return takeOut && takeOut.words !== 0 && takeOut.words <= startCount ? takeOut : undefined;
}

/** The start count moves to where the earliest closing count starts. */
function takeOutCount(
  { project, history, rules, answers }: StartCountFacts,
  session: SessionInput & { wordsEnd: number },
): TakeOut | undefined {
  const { wordsStart, wordsEnd } = session;
  const createdOn = dayOf(project.createdAt, rules);
  const slot = slotOf(history, session);
  const running = history.running[slot]!;
  const words = running - (wordsStart ?? wordsEnd);
  const nextCount = history.sessions[history.nextCount[slot]!];
  const closedLater = nextCount !== undefined && sessionDay(nextCount, rules) < createdOn;
  // Otherwise a count above the start count is just words written since.
  const mayRise =
    answers[project.id] && closedLater && (wordsStart !== null || history.omitted?.wordsAdded === 0);
  if (words < 0 && !mayRise) return undefined;
  if (closedLater || wordsEnd >= running) return { words };

  const creationDayStart = instantOfWallTime(wallStartOfDay(createdOn, rules.dayEndHour), rules.timeZone);
  const countedAt = Math.max(creationDayStart - 1, countedAtOf(session) + 1);
  const closing = history.running[slotOf(history, { ...session, countedAt })]!;
  const counts = { ...session, wordsStart: null, wordsEnd: closing, wordsAdded: running - wordsEnd };
  const entry = untimedEntry(counts, createdOn - 1, countedAt, rules.timeZone);
  return { words, entry: { ...entry, notes: 'The count when this project was created.' } };
}
