import type { Day } from '../calendar';
import type { Project, RecordInput, Session, Task } from '../records';
import { byCountOrder, countAfter, follows, type Counted } from '../sessions/counts';
import { storableChange } from '../sessions/storable-change';
import type { UsedIds } from './ids';

export type NewSession = RecordInput<Session>;
export type KnownSession = Counted & { day: Day };

/** What an import needs to know of the account. */
export interface Account {
  projects: Project[];
  /** By project, with their changes worked out. */
  sessions: ReadonlyMap<string, readonly KnownSession[]>;
  ids: UsedIds;
}

/** What an import does to one project. */
export interface ProjectPlan {
  /** As it will be. Of one that exists, only the start count can change. */
  project: RecordInput<Project>;
  /** Null for a new project. */
  before: { startCount: number; total: number } | null;
  tasks: RecordInput<Task>[];
  /** With their changes worked out. */
  sessions: NewSession[];
  /** Sessions already there that get their start typed in, so that they keep their change. */
  fixedStarts: { id: string; wordsStart: number; wordsAdded: number }[];
  total: number;
}

export function withoutCounts(session: NewSession): NewSession {
  const fits = session.wordsAdded === storableChange(session.wordsAdded);
  return fits ? { ...session, wordsStart: null, wordsEnd: null } : session;
}

export const sumOfChanges = (sessions: readonly Counted[]) =>
  sessions.reduce((sum, { wordsAdded }) => sum + wordsAdded, 0);

/** The closing count that comes next among the sessions already there, for each place in the order. */
function nextKnownCounts(ordered: (KnownSession | NewSession)[]): number[] {
  let next = Infinity;
  return ordered
    .toReversed()
    .map((session) => (next = ('day' in session ? session.wordsEnd : null) ?? next))
    .reverse();
}

/** Counts that start below the project's, or leap past its next, are those of some other text. */
function countsOtherText(session: NewSession, running: number, nextKnown: number): boolean {
  const { wordsStart, wordsEnd, wordsAdded } = session;
  if (wordsEnd === null) return false;
  return (wordsStart ?? running) < running || (wordsEnd > nextKnown && wordsEnd - running > wordsAdded);
}

/**
 * Works out every change with the new sessions among those that are there. Where a closing count would become
 * a cut that it was not, the session keeps its change, unless `mayShrink` says that the cut is true.
 */
export function planProject(
  account: Account,
  { project, tasks, sessions }: Pick<ProjectPlan, 'project' | 'tasks' | 'sessions'>,
  mayShrink: (id: string) => boolean,
): ProjectPlan {
  const stored = account.projects.find(({ id }) => id === project.id);
  const known = account.sessions.get(project.id) ?? [];
  const before = stored && { startCount: stored.startCount, total: stored.startCount + sumOfChanges(known) };
  const plan: ProjectPlan = {
    project,
    before: before ?? null,
    tasks,
    sessions: [],
    fixedStarts: [],
    total: project.startCount,
  };

  let running = project.startCount;
  const ordered = [...known, ...sessions].sort(byCountOrder);
  const nextKnown = nextKnownCounts(ordered);
  for (let [place, session] of ordered.entries()) {
    if (!('day' in session) && !mayShrink(session.id) && countsOtherText(session, running, nextKnown[place]!))
      session = withoutCounts(session);
    if (follows(session)) {
      const { id, wordsAdded } = session;
      const change = session.wordsEnd! - running;
      if (change >= Math.min(0, wordsAdded) || mayShrink(id) || wordsAdded !== storableChange(wordsAdded)) {
        if (change !== wordsAdded) session = { ...session, wordsAdded: change };
      } else if ('day' in session) {
        plan.fixedStarts.push({ id, wordsStart: session.wordsEnd! - wordsAdded, wordsAdded });
      } else {
        session = withoutCounts(session);
      }
    }
    if (!('day' in session)) plan.sessions.push(session);
    running = countAfter(running, session);
    plan.total += session.wordsAdded;
  }
  return plan;
}
