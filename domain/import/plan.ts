import type { Preferences } from '../account/preferences';
import type { Day } from '../calendar';
import type { DraftedProject } from '../drafts/drafts';
import type { Draft, LoggedSession, Project, Session, Task } from '../records';
import type { KnockOn } from '../sessions/count-history';
import { workOutManuscript } from '../sessions/manuscript';
import type { Resolved } from './ids';
import { knockOnsBetween, type Mark } from './jumps';
import type { Notices } from './problems';

/** What an import needs to know of the account. */
export interface Account {
  projects: DraftedProject[];
  /** By project, as they are stored. */
  sessions: ReadonlyMap<string, readonly LoggedSession[]>;
  preferences: Preferences;
  resolve(id: string, ownVersion?: number): Resolved;
}

export interface ProjectChoices {
  leftOut?: boolean;
  /** Whether the earlier rows are in the start count, or else the day on which that was the count. */
  inStartCount?: boolean | Day;
  rightTotal?: 'file' | 'project';
}

/** What the writer has said about where the rows go. */
export interface Choices {
  /** For rows that name no project: one that exists, or the title of one to make. */
  project: { id: string } | { title: string };
  addToBusyDays?: boolean;
  bringBack?: boolean;
  byProject?: Record<string, ProjectChoices>;
}

/** What an import does to one project. */
export interface ProjectPlan {
  /** As it will be. Of one that exists, only the start count and its moment can change. */
  project: DraftedProject;
  /** Null for a new project. */
  before: (Pick<Project, 'startCount' | 'startCountAt'> & { total: number }) | null;
  drafts: Draft[];
  tasks: Task[];
  sessions: readonly Session[];
  total: number;
  /** Sessions already there whose change moves, and those that are marked so that it does not. */
  knockOns: KnockOn[];
  marks: Mark[];
  /** Asked if the earliest rows may be in the start count. */
  asksStartCount?: boolean;
  /** Asked if the file's last total would give the project another total than its words do. */
  asksTotal?: { lastTotal: number; day: Day; file: number; own: number };
}

/** All that an import would do. */
export interface Plan extends Notices {
  /** With those that are left out. */
  projects: ProjectPlan[];
  preferences: Partial<Preferences>;
  /** How many of the file's records the account has, and how many the writer has deleted. */
  alreadyThere: number;
  deleted: number;
  /** The file's days on which their project has other sessions. */
  busyDays: Day[];
  /** The days of sessions from an earlier import that the file now tells otherwise. */
  differingDays: Day[];
}

/** Works out the project's counts with the new records among those that are there. */
export function planProject(
  account: Account,
  added: Pick<ProjectPlan, 'project' | 'drafts' | 'tasks' | 'sessions'>,
): ProjectPlan {
  const stored = account.projects.find(({ id }) => id === added.project.id);
  const known = account.sessions.get(added.project.id) ?? [];
  const before = stored && workOutManuscript(stored, known);
  const after = workOutManuscript(added.project, [...known, ...added.sessions]);
  return {
    ...added,
    before: before ? { ...stored, total: before.total } : null,
    total: after.total,
    knockOns: knockOnsBetween(before?.sessions ?? [], after.sessions),
    marks: [],
  };
}

function changesProject({ project, before, drafts, tasks, sessions }: ProjectPlan): boolean {
  return before?.startCount !== project.startCount || drafts.length + tasks.length + sessions.length > 0;
}

/** The projects that the file has news of, and so the writer can leave out. */
export const projectsOffered = ({ projects }: Plan) =>
  projects.filter((each) => changesProject(each) || each.asksTotal);

/** What the writer's choices make of the plan. */
export function agreedOf(plan: Plan, { byProject = {} }: Choices) {
  const chosen = plan.projects.filter(({ project }) => !byProject[project.id]?.leftOut);
  const projects = chosen.filter(changesProject);
  return {
    projects,
    sessions: projects.reduce((sum, { sessions }) => sum + sessions.length, 0),
    isEmpty: projects.length + Object.keys(plan.preferences).length === 0,
    isUnanswered: chosen.some(({ project, asksStartCount, asksTotal }) => {
      const { inStartCount, rightTotal } = byProject[project.id] ?? {};
      return (asksStartCount && inStartCount === undefined) || (asksTotal && !rightTotal);
    }),
  };
}
