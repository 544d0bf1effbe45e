import { z } from 'zod';

import { calendarDate, instant, limitedText, requiredText, wholeNumberBetween } from './field-rules';
import { PHASES } from './phases';
import { durationSeconds, type Timed } from './sessions/measures';

export const PROJECT_STATUSES = ['active', 'paused', 'complete', 'archived'] as const;
export const LONGEST_SESSION_SECONDS = 24 * 3600;
const MOST_NOTE_CHARACTERS = 5000;
export const MOST_SESSION_WORDS = 100_000;
const MOST_REVISED_WORDS = 1_000_000;
export const LARGEST_WORD_COUNT = 1_000_000_000;

const id = z.guid('The id must be a UUID.');
const projectId = z.guid('Choose a project.');
const phase = z.enum(PHASES, 'Choose a phase.');
const changeTimes = {
  updatedAt: instant('The time of the change'),
  deletedAt: instant('The time of deletion').nullable(),
};

/** What each draft has of its own. A project's are those of draft 1. */
const draftTargets = {
  targetWords: wholeNumberBetween('Target word count', 1, 10_000_000).nullable(),
  startCount: wholeNumberBetween('Start count', 0, LARGEST_WORD_COUNT),
  dailyGoalWords: wholeNumberBetween('Daily word goal', 1, MOST_SESSION_WORDS).nullable(),
  deadline: calendarDate('Deadline').nullable(),
};

/** A record stored before one of these existed takes its default. */
const projectFieldsWithDefaults = {
  /** When the start count was true. Null is before everything and not yet asked; 0 is the same, but answered. */
  startCountAt: instant('The time of the start count').nullable().default(null),
};
export const PROJECT_DEFAULTS = z.object(projectFieldsWithDefaults).parse({});

export const projectSchema = z.object({
  id,
  title: requiredText('Title', 80),
  ...draftTargets,
  ...projectFieldsWithDefaults,
  status: z.enum(PROJECT_STATUSES, 'Choose a status.'),
  createdAt: instant('The time of creation'),
  ...changeTimes,
});

export const DRAFT_GOALS = ['write', 'revise', 'cut'] as const;

export const draftFields = z.object({
  id,
  projectId,
  goal: z.enum(DRAFT_GOALS, 'Choose what this draft is for.'),
  startedAt: instant('The start of the draft'),
  ...draftTargets,
  ...changeTimes,
});

export function checkDraft(draft: { goal: string; targetWords: number | null }, context: z.RefinementCtx) {
  if (draft.goal !== 'write' && draft.targetWords === null)
    context.addIssue({
      code: 'custom',
      path: ['targetWords'],
      message: 'A revision or a cut needs a target.',
    });
}

/** A draft after the first. */
const draftSchema = draftFields.superRefine(checkDraft);

export const taskSchema = z.object({
  id,
  projectId,
  title: requiredText('Title', 200),
  phase,
  dueDate: calendarDate('Due date'),
  targetWords: wholeNumberBetween('Target words', 1, MOST_SESSION_WORDS).nullable(),
  targetMinutes: wholeNumberBetween('Target minutes', 1, LONGEST_SESSION_SECONDS / 60).nullable(),
  done: z.boolean('Done must be true or false.'),
  doneAt: instant('The time of completion').nullable(),
  /** Null for a task from before format 3. */
  createdAt: instant('The time of creation').nullable().default(null),
  ...changeTimes,
});

/** What is known of a session's time: its start and end, only its day and length, or only its day. */
const TIMINGS = ['clock', 'length', 'none'] as const;
export type Timing = (typeof TIMINGS)[number];

const sessionFieldsWithDefaults = {
  wordsCut: wholeNumberBetween('Words cut', 0, MOST_SESSION_WORDS).nullable().default(null),
  wordsRevised: wholeNumberBetween('Words revised', 1, MOST_REVISED_WORDS).nullable().default(null),
  timing: z.enum(TIMINGS, 'The timing must be clock, length or none.').default('clock'),
  /** Its place in the order of closing counts, where its end does not say. */
  countedAt: instant('The time of the count').nullable().default(null),
  /** The closing count is true, but not all of the step up to it was written in this session. */
  countJumped: z.boolean('Count jumped must be true or false.').default(false),
};
export const SESSION_DEFAULTS = z.object(sessionFieldsWithDefaults).parse({});

export const sessionFields = z.object({
  id,
  projectId,
  taskId: id.nullable(),
  phase,
  startAt: instant('Start'),
  endAt: instant('End'),
  pausedSeconds: z.int('Paused time must be whole seconds.').min(0, 'Paused time cannot be negative.'),
  wordsStart: wholeNumberBetween('Words at start', 0, LARGEST_WORD_COUNT).nullable(),
  wordsEnd: wholeNumberBetween('Words at end', 0, LARGEST_WORD_COUNT).nullable(),
  /** Of a session that follows, only what it was when saved: see sessions/manuscript.ts. */
  wordsAdded: wholeNumberBetween('The change in words', -MOST_SESSION_WORDS, MOST_SESSION_WORDS),
  ...sessionFieldsWithDefaults,
  notes: limitedText('Notes', MOST_NOTE_CHARACTERS),
  latitude: z.number().min(-90).max(90).nullable(),
  longitude: z.number().min(-180).max(180).nullable(),
  placeName: requiredText('Place name', 120).nullable(),
  timeZone: limitedText('Time zone', 64).nullable().default(null),
  source: z.enum(['timer', 'manual']),
  ...changeTimes,
});

export function timingProblem(times: Timed): { field: keyof Timed; message: string } | null {
  const seconds = durationSeconds(times);
  if (times.endAt <= times.startAt) return { field: 'endAt', message: 'End must be after the start.' };
  if (seconds <= 0) return { field: 'pausedSeconds', message: 'The pause must be shorter than the session.' };
  if (seconds > LONGEST_SESSION_SECONDS) {
    return {
      field: 'endAt',
      message: 'A session can last at most 24 hours. Set the time you really stopped.',
    };
  }
  return null;
}

type TiedField = 'wordsStart' | 'wordsEnd' | 'wordsAdded' | 'countJumped' | 'latitude' | 'longitude';

/** The rules that span fields. */
export function checkSession(session: Timed & Pick<Session, TiedField>, context: z.RefinementCtx) {
  const complain = (field: string, message: string) =>
    context.addIssue({ code: 'custom', path: [field], message });
  const timing = timingProblem(session);
  if (timing) complain(timing.field, timing.message);
  const { wordsStart, wordsEnd, wordsAdded } = session;
  if (wordsStart !== null && wordsEnd !== null && wordsEnd - wordsStart !== wordsAdded) {
    complain('wordsAdded', 'Words added must equal words at end minus words at start.');
  }
  if (session.countJumped && wordsEnd === null) complain('countJumped', 'A jump needs words at end.');
  if ((session.latitude === null) !== (session.longitude === null)) {
    complain('latitude', 'A location needs both a latitude and a longitude.');
  }
}

export const sessionSchema = sessionFields.superRefine(checkSession);

export type Project = z.output<typeof projectSchema>;
export type Draft = z.output<typeof draftSchema>;
export type Task = z.output<typeof taskSchema>;
export type Session = z.output<typeof sessionSchema>;

export interface Records {
  projects: Project;
  drafts: Draft;
  tasks: Task;
  sessions: Session;
}
export type Kind = keyof Records;

/** Parents first. */
export const KINDS = ['projects', 'drafts', 'tasks', 'sessions'] as const;
export const CHILD_KINDS = ['drafts', 'tasks', 'sessions'] as const;

export const byKind = <T>(make: (kind: Kind) => T) =>
  Object.fromEntries(KINDS.map((kind) => [kind, make(kind)])) as Record<Kind, T>;

export const RECORD_NOUNS = {
  projects: 'project',
  drafts: 'draft',
  tasks: 'task',
  sessions: 'session',
} as const;

export const RECORD_FIELDS = {
  projects: projectSchema.shape,
  drafts: draftFields.shape,
  tasks: taskSchema.shape,
  sessions: sessionFields.shape,
};

export const RECORD_SCHEMAS: { [K in Kind]: z.ZodType<Records[K]> } = {
  projects: projectSchema,
  drafts: draftSchema,
  tasks: taskSchema,
  sessions: sessionSchema,
};

export const idsOf = (rows: readonly { id: string }[]) => rows.map(({ id }) => id);

/** A record as the writer states it; the write path adds the times of change. */
export type RecordInput<R> = Omit<R, 'updatedAt' | 'deletedAt'>;

/** What a session's neighbours add to it on reading: see sessions/manuscript.ts. */
export interface WorkedOutFacts {
  /** It gives a closing count, and nothing says where it started. Its change is taken as 0. */
  changeUnknown?: true;
  /** The words that its speed rests on, where they are not its change. Null if it has no speed. */
  speedWords?: number | null;
  /** Of a jump: how far it moved the total beyond its own change. */
  uncredited?: number;
}

/** What statistics need of a session that is not deleted. */
export interface SessionFacts
  extends
    WorkedOutFacts,
    Pick<
      Session,
      | 'phase'
      | 'timing'
      | 'startAt'
      | 'endAt'
      | 'pausedSeconds'
      | 'wordsAdded'
      | 'wordsCut'
      | 'wordsRevised'
      | 'placeName'
      | 'latitude'
      | 'longitude'
    > {
  /** What the clock read at its start, in its own zone. */
  wallStart: number;
}

/** A session as lists show it. */
export interface LoggedSession
  extends
    SessionFacts,
    Pick<Session, 'id' | 'projectId' | 'wordsStart' | 'wordsEnd' | 'countedAt' | 'countJumped'> {
  noteStart: string;
}
