import { z } from 'zod';

import { dayOf } from '../calendar';
import type { DraftedProject } from '../drafts/drafts';
import { sessionFields, type LoggedSession, type Project } from '../records';
import {
  countHistory,
  changesCount,
  outcomeOf,
  runningCountAt,
  slotOf,
  type CountHistory,
  type CountOutcome,
} from '../sessions/count-history';
import { placeInOrder, type OrderQuestion } from '../sessions/count-order';
import { countedAtOf, follows } from '../sessions/counts';
import { wordsLeftBy } from '../sessions/untimed-entry';
import { countText } from './count-text';
import { fieldReader, type FieldReader } from './field-reader';
import {
  chosenFix,
  timeContextOf,
  type SessionContext,
  type SessionFormValues,
  type SessionInput,
} from './session-form';
import { readTimes, type TimeContext, type Times } from './session-times';
import { checkChange, readWords, wordsUntouched, type Words } from './session-words';

const rules = sessionFields.shape;

/** All that Save stores. */
export interface SessionSave {
  session: SessionInput;
  /** Entries with no time that go with it. They have no ids yet. */
  entries: SessionInput[];
  /** The project's new start count. */
  startCount?: number;
  /** The way for the next form to open in, if that has changed. */
  timeBy?: SessionFormValues['timeBy'];
}

/** The form as it stands. A part is missing while its fields cannot be read. */
export interface SessionReading {
  mistakes: Partial<Record<keyof SessionFormValues, string>>;
  times?: Times;
  /** With the change worked out. */
  words?: Words;
  project?: Project;
  /** The count that the session would follow from. */
  runningCount?: number;
  /** No closing count comes before it. */
  first?: boolean;
  /** Research and Outlining words within the running count. */
  preparation?: number;
  questions: OrderQuestion[];
  outcome?: CountOutcome;
  /** It is being moved out of this project. */
  source?: { project: Project; session: LoggedSession; outcome: CountOutcome };
  save?: SessionSave;
}

/** Quick enough for every keystroke: it looks only at the sessions around this one. */
export function readSessionForm(values: SessionFormValues, context: SessionContext): SessionReading {
  const { origin, original } = context;
  const reader = fieldReader(values);
  const { mistakes } = reader;
  const clock = timeContextOf(context);
  const details = readDetails(reader, original);
  const times = readTimes(reader, clock);
  const staysPut = origin === 'saved' && values.projectId === original.projectId;
  const untouched = staysPut && wordsUntouched(values, original);
  const typed = untouched ? wordsOf(original) : readWords(reader, original);
  const project = context.projects.find(({ id }) => id === values.projectId);
  if (!project) {
    reader.refuse(
      'projectId',
      values.projectId ? 'That project has been deleted. Choose another.' : 'Choose a project.',
    );
    return { mistakes, times, words: typed, questions: [] };
  }

  const history = historyOf(project, context);
  const unplaced = { ...original, ...details, ...times, ...(typed ?? NO_WORDS) };
  const { countedAt, questions } = place(history, unplaced, values, context, clock);
  const placed = { ...unplaced, countedAt };
  const slot = slotOf(history, placed);
  const first = history.nextCount[0]! >= slot;

  const startShift = (values.startCount ?? project.startCount) - project.startCount;
  const runningCount = (runningCountAt(history, placed) ?? 0) + (first ? startShift : 0);
  const source = staysPut ? undefined : sourceOf(context, values.leaveWords);
  const around = { mistakes, times, project, runningCount, first, questions, source };
  if (!typed) return around;

  // A start that only repeats the running count was not meant as another, unless it was stored so.
  const repeats =
    typed.wordsStart === runningCount && !(staysPut && typed.wordsStart === original.wordsStart);
  const words =
    follows(typed) || (repeats && typed.wordsEnd !== null)
      ? { ...typed, wordsStart: null, wordsAdded: typed.wordsEnd! - runningCount }
      : typed;
  if (!untouched) checkChange(reader, words);
  const session = { ...placed, ...(untouched ? typed : words) };
  const save = {
    session,
    entries: source && values.leaveWords ? [wordsLeftBy(source.session, clock)] : [],
    startCount: startShift === 0 ? undefined : project.startCount + startShift,
    timeBy: origin === 'manual' && values.timeBy !== context.lastTimeWay ? values.timeBy : undefined,
  };
  return {
    ...around,
    words,
    preparation: 0,
    outcome: outcomeOf(history, [session], { ...project, startCount: project.startCount + startShift }),
    save: Object.keys(mistakes).length === 0 ? save : undefined,
  };
}

export function sessionForm(context: SessionContext) {
  return z.custom<SessionFormValues>().transform((values, issues) => {
    const { save, mistakes } = readSessionForm(values, context);
    for (const [field, message] of Object.entries(mistakes))
      issues.addIssue({ code: 'custom', path: [field], message });
    return save ?? z.NEVER;
  });
}

const NO_WORDS: Words = { wordsStart: null, wordsEnd: null, wordsAdded: 0, wordsCut: null };
const wordsOf = ({ wordsStart, wordsEnd, wordsAdded, wordsCut }: Words) => ({
  wordsStart,
  wordsEnd,
  wordsAdded,
  wordsCut,
});

const historyOf = (project: DraftedProject, { sessionsOf, original }: SessionContext) =>
  countHistory(project, sessionsOf(project.id), original.id);

const placeRule = z
  .string()
  .transform((name) => name.trim() || null)
  .pipe(rules.placeName);
const revisedRule = countText
  .transform((count) => (count === 0 ? null : count))
  .pipe(rules.wordsRevised.unwrap());

function readDetails({ values, read }: FieldReader<SessionFormValues>, original: SessionInput) {
  const { projectId, phase } = values;
  const hiddenRevised = phase === original.phase ? original.wordsRevised : null;
  return {
    projectId,
    phase,
    taskId: projectId === original.projectId ? original.taskId : null,
    wordsRevised: phase === 'editing' ? (read('wordsRevised', revisedRule) ?? null) : hiddenRevised,
    notes: read('notes', rules.notes) ?? '',
    placeName: read('placeName', placeRule) ?? null,
    ...(chosenFix(values.fix, original) ?? { latitude: null, longitude: null }),
  };
}

function place(
  history: CountHistory,
  session: SessionInput,
  { order }: SessionFormValues,
  { origin, original }: SessionContext,
  clock: TimeContext,
) {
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

function sourceOf(context: SessionContext, leaveWords: boolean): SessionReading['source'] {
  const project = context.projects.find(({ id }) => id === context.original.projectId);
  if (context.origin !== 'saved' || !project) return undefined;
  const history = historyOf(project, context);
  const session = history.omitted;
  if (!session) return undefined;
  return { project, session, outcome: outcomeOf(history, leaveWords ? [session] : []) };
}
