import type { Calendar } from '../calendar';
import type { DraftedProject } from '../drafts/drafts';
import type { Phase } from '../phases';
import type { LoggedSession, RecordInput, Session } from '../records';
import { blankSession } from '../sessions/blank-session';
import type { OrderAnswer } from '../sessions/count-order';
import { timesWithoutClock, zoneOf } from '../sessions/days';
import { fixOf, type Fix } from '../sessions/fix';
import { textOfCount } from './count-text';
import { timeTexts, type TimeContext, type TimeTexts } from './session-times';
import { wordTexts, type WordTexts } from './session-words';

export type SessionInput = RecordInput<Session>;
export type SessionOrigin = 'timer' | 'manual' | 'saved';

export interface SessionFormValues extends TimeTexts, WordTexts {
  projectId: string;
  phase: Phase;
  wordsRevised: string;
  notes: string;
  placeName: string;
  /** `kept` is the session's own fix, which for a timed session may still be on its way. */
  fix: Fix | null | 'kept';
  order: OrderAnswer | null;
  /** What its count begins: a new draft, the draft that started after it until now, or another file. */
  begins: 'newDraft' | 'nextDraft' | 'file' | null;
  /** A new start count for the project, from "This is my start count". */
  startCount: number | null;
  /** Whether its words are in the start count already, or the day on which that was the count. */
  inStartCount: boolean | string | null;
  /** On a move to another project, whether the old one keeps the words as an entry with no time. */
  leaveWords: boolean;
}

/** All that the form is read against. */
export interface SessionContext {
  origin: SessionOrigin;
  /** The session as the form opened on it. */
  original: SessionInput;
  projects: readonly DraftedProject[];
  sessionsOf(projectId: string): readonly LoggedSession[];
  /** How the time was given when a session was last logged by hand. */
  lastTimeWay: TimeTexts['timeBy'];
  calendar: Calendar;
  now(): number;
}

/** What "Log a session" starts from: today, with no time. */
export function manualSession(
  id: string,
  projectId: string,
  phase: Phase,
  { today, timeZone }: Calendar,
): SessionInput {
  return {
    ...blankSession(id, projectId, phase, timeZone),
    ...timesWithoutClock(today, null, timeZone),
    source: 'manual',
  };
}

export function timeContextOf({ original, calendar, now }: SessionContext): TimeContext {
  return {
    original,
    now: now(),
    dayEndHour: calendar.dayEndHour,
    timeZone: zoneOf(original, calendar.timeZone),
  };
}

/** What the writer says about a session's neighbours holds for one project. */
export const NO_ANSWERS = {
  order: null,
  begins: null,
  startCount: null,
  inStartCount: null,
  leaveWords: false,
};

export function sessionFormValues(context: SessionContext): SessionFormValues {
  const { origin, original, lastTimeWay } = context;
  return {
    ...timeTexts(original, timeContextOf(context)),
    ...(origin === 'manual' && { timeBy: lastTimeWay }),
    ...wordTexts(original),
    projectId: original.projectId,
    phase: original.phase,
    wordsRevised: textOfCount(original.wordsRevised),
    notes: original.notes,
    placeName: original.placeName ?? '',
    fix: 'kept',
    ...NO_ANSWERS,
  };
}

export function chosenFix(fix: SessionFormValues['fix'], session: SessionInput): Fix | null {
  return fix === 'kept' ? fixOf(session) : fix;
}
