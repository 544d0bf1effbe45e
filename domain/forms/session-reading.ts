import { z } from 'zod';

import { sessionFields, type LoggedSession, type Project } from '../records';
import { NO_WORDS, type Words } from '../sessions/blank-session';
import { countHistory, type CountOutcome } from '../sessions/count-history';
import { removalOf, type SideEffects } from '../sessions/marks';
import { wordsLeftBy } from '../sessions/untimed-entry';
import { countText } from './count-text';
import { fieldReader, type FieldReader } from './field-reader';
import { countInProject, type Counting } from './session-counting';
import {
  chosenFix,
  timeContextOf,
  type SessionContext,
  type SessionFormValues,
  type SessionInput,
} from './session-form';
import { readTimes, type Times } from './session-times';
import { readWordFields, wordsField, wordsOf, wordsUntouched } from './session-words';

const rules = sessionFields.shape;

/** All that Save stores. */
export interface SessionSave extends SideEffects, Pick<Counting, 'session' | 'start' | 'draft' | 'askAbout'> {
  /** The way for the next form to open in, if that has changed. */
  timeBy?: SessionFormValues['timeBy'];
}

/** The form as it stands. A part is missing while its fields cannot be read. */
export interface SessionReading {
  mistakes: Partial<Record<keyof SessionFormValues, string>>;
  times?: Times;
  /** As typed. */
  words?: Words;
  /** While the words cannot be read, it is as if they were blank. */
  counting?: Counting;
  /** It is being moved out of this project. */
  source?: { project: Project; session: LoggedSession; outcome: CountOutcome } & SideEffects;
  save?: SessionSave;
}

/** Quick enough for every keystroke: it looks only at the sessions around this one. */
export function readSessionForm(values: SessionFormValues, context: SessionContext): SessionReading {
  const { origin, original } = context;
  const reader = fieldReader(values);
  const { mistakes } = reader;
  const project = readProject(reader, context);
  const details = readDetails(reader, original);
  const times = readTimes(reader, timeContextOf(context));
  const sameWords = origin === 'saved' && wordsUntouched(values, original);
  const words = sameWords ? wordsOf(original) : readWordFields(reader, original);
  if (!project) return { mistakes, times, words };

  const typed = { ...original, ...details, ...times, ...(words ?? NO_WORDS) };
  const counting = countInProject(project, typed, values, context);
  if (!sameWords) reader.read(wordsField(values), rules.wordsAdded, counting.session.wordsAdded);
  if (origin === 'manual' && Object.keys(mistakes).length === 0 && isEmpty(typed))
    reader.refuse(wordsField(values), 'Give the words, the time or a note.');

  const reading = { mistakes, times, words, counting, source: sourceOf(values, context) };
  return Object.keys(mistakes).length > 0 ? reading : { ...reading, save: saveOf(reading, values, context) };
}

export function sessionForm(context: SessionContext) {
  return z.custom<SessionFormValues>().transform((values, issues) => {
    const { save, mistakes } = readSessionForm(values, context);
    for (const [field, message] of Object.entries(mistakes))
      issues.addIssue({ code: 'custom', path: [field], message });
    return save ?? z.NEVER;
  });
}

function readProject({ values, refuse }: FieldReader<SessionFormValues>, { projects }: SessionContext) {
  const missing = values.projectId ? 'That project has been deleted. Choose another.' : 'Choose a project.';
  return projects.find(({ id }) => id === values.projectId) ?? refuse('projectId', missing);
}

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

function isEmpty({ timing, wordsEnd, wordsAdded, wordsCut, wordsRevised, notes }: SessionInput): boolean {
  return timing === 'none' && (wordsEnd ?? wordsCut ?? wordsRevised) === null && !wordsAdded && !notes.trim();
}

function sourceOf({ projectId }: SessionFormValues, context: SessionContext) {
  const { origin, original, projects, sessionsOf } = context;
  const project = projects.find(({ id }) => id === original.projectId);
  if (origin !== 'saved' || !project || project.id === projectId) return undefined;
  const history = countHistory(project, sessionsOf(project.id), original.id);
  return history.omitted && { project, session: history.omitted, ...removalOf(history, context) };
}

function saveOf(
  { counting, source }: Pick<SessionReading, 'source'> & { counting: Counting },
  { leaveWords, timeBy }: SessionFormValues,
  { origin, lastTimeWay, calendar }: SessionContext,
): SessionSave {
  const { session, marked, start, draft, askAbout } = counting;
  const left = source && leaveWords ? wordsLeftBy(source.session, calendar) : source;
  return {
    session,
    marked: [...marked, ...(left?.marked ?? [])],
    entry: left?.entry,
    start,
    draft,
    timeBy: origin === 'manual' && timeBy !== lastTimeWay ? timeBy : undefined,
    askAbout,
  };
}
