import type { Day } from '../calendar';
import type { Project, RecordInput } from '../records';
import { titleKey, type History } from './history';
import { idOfContent } from './ids';
import type { Clock } from './log-rows';
import type { Backup } from './own-export';
import { forEachWithPauses, type Pause } from './pause';
import { planHistory } from './plan-history';
import type { Notices } from './problems';
import { planProject, type Account, type ProjectPlan } from './project-plan';
import type { Content } from './read-file';

export interface Destination {
  /** For rows that name no project: one that exists, or the title of one to make. */
  project: { id: string } | { title: string };
  addToBusyDays: boolean;
}

/** All that an import would do. */
export interface Plan extends Notices {
  projects: ProjectPlan[];
  /** How many of the file's records the account has. */
  alreadyThere: number;
  /** The file's days on which their project already has sessions. */
  busyDays: Day[];
}

/** The title of a new project for a file that names none. */
export function titleOfFile(name: string): string {
  const stem = name.replace(/\.\w+$/, '').replace(/[_\s]+/g, ' ');
  return [...stem].slice(0, 80).join('').trim() || 'Imported';
}

export function projectTitled(projects: Project[], title: string): Project | undefined {
  const same = projects.filter((project) => titleKey(project.title) === titleKey(title));
  return same.find(({ status }) => status !== 'archived') ?? same[0];
}

function projectFor(
  account: Account,
  wanted: Destination['project'],
  createdAt: number,
): RecordInput<Project> {
  const byId = (id: string) => account.projects.find((project) => project.id === id);
  if ('id' in wanted) {
    const chosen = byId(wanted.id);
    if (!chosen) throw new Error('That project has been deleted. Choose another.');
    return chosen;
  }
  const { title } = wanted;
  const { id } = account.ids.resolve(idOfContent(titleKey(title)));
  const blank = {
    targetWords: null,
    startCount: 0,
    startCountAt: null,
    dailyGoalWords: null,
    deadline: null,
  };
  return (
    projectTitled(account.projects, title) ?? byId(id) ?? { ...blank, id, title, status: 'active', createdAt }
  );
}

/** Rows that name the chosen project and rows that name none are one history of it. */
function joined(a: History, b: History): History {
  const entries = [...a.entries, ...b.entries].sort((x, y) => x.day - y.day || x.number - y.number);
  const unique = entries.map((entry) =>
    entry.projectTitle ? entry : { ...entry, key: `${entry.key} unnamed` },
  );
  const openings = [a.opening, b.opening].filter((count) => count !== null);
  return { title: a.title, opening: openings.length > 0 ? Math.min(...openings) : null, entries: unique };
}

async function planLog(
  plan: Plan,
  histories: History[],
  account: Account,
  to: Destination,
  clock: Clock,
  pause: Pause,
) {
  const byProject = new Map<string, { project: RecordInput<Project>; history: History }>();
  await forEachWithPauses(histories, pause, (history) => {
    const createdAt = Math.min(history.entries[0]?.session.startAt ?? Infinity, clock.now);
    const project = projectFor(account, history.title ? history : to.project, createdAt);
    const other = byProject.get(project.id)?.history;
    byProject.set(project.id, { project, history: other ? joined(other, history) : history });
  });
  const busyDays = new Set<Day>();
  for (const { project, history } of byProject.values()) {
    if (history.entries.length === 0 && !history.opening) continue;
    const own = await planHistory(
      account,
      project,
      history,
      { addToBusyDays: to.addToBusyDays, clock },
      pause,
    );
    plan.projects.push(own.plan);
    plan.alreadyThere += own.alreadyThere;
    for (const day of own.busyDays) busyDays.add(day);
  }
  plan.busyDays = [...busyDays].sort((a, b) => a - b);
}

async function planRestore(plan: Plan, backup: Backup, account: Account, pause: Pause) {
  const drafts = new Map<string, Pick<ProjectPlan, 'project' | 'tasks' | 'sessions'>>();
  const draftFor = (project: RecordInput<Project>) =>
    drafts.get(project.id) ?? drafts.set(project.id, { project, tasks: [], sessions: [] }).get(project.id)!;
  const idOf = (id: string) => account.ids.resolve(id).id;
  const stored = new Map(account.projects.map((project) => [project.id, project]));

  for (const { record } of backup.projects) {
    const id = idOf(record.id);
    if (stored.has(id)) plan.alreadyThere++;
    draftFor(stored.get(id) ?? { ...record, id });
  }
  const inFile = new Set<string>();
  await forEachWithPauses([...backup.tasks, ...backup.sessions], pause, ({ row, record }) => {
    const { id, exists } = account.ids.resolve(record.id);
    inFile.add(id);
    if (exists) return void plan.alreadyThere++;
    const projectId = idOf(record.projectId);
    const project = drafts.get(projectId)?.project ?? stored.get(projectId);
    if (!project) return void plan.skipped.push({ row, reason: 'Its project is not in the file.' });
    if ('dueDate' in record) draftFor(project).tasks.push({ ...record, id, projectId });
    else
      draftFor(project).sessions.push({
        ...record,
        id,
        projectId,
        taskId: record.taskId && idOf(record.taskId),
      });
  });
  for (const draft of drafts.values()) {
    await pause();
    plan.projects.push(planProject(account, draft, (id) => inFile.has(id)));
  }
}

export async function planImport(
  content: Content,
  account: Account,
  to: Destination,
  clock: Clock,
  pause: Pause,
) {
  const { skipped, adjusted } = content;
  const plan: Plan = {
    projects: [],
    alreadyThere: 0,
    busyDays: [],
    skipped: [...skipped],
    adjusted: [...adjusted],
  };
  if ('backup' in content) await planRestore(plan, content.backup, account, pause);
  else await planLog(plan, content.histories, account, to, clock, pause);
  for (const notices of [plan.skipped, plan.adjusted]) notices.sort((a, b) => a.row - b.row);
  return plan;
}

export function changesProject({ project, before, tasks, sessions }: ProjectPlan): boolean {
  return before?.startCount !== project.startCount || tasks.length + sessions.length > 0;
}

export function sessionCount({ projects }: Plan): number {
  return projects.reduce((sum, { sessions }) => sum + sessions.length, 0);
}
