import { PREFERENCE_NAMES, updatedAtOf } from '../account/preferences';
import { byDraftOrder, NO_TARGETS, type DraftedProject } from '../drafts/drafts';
import { importedFactTimes, isImported } from '../imported-versions';
import { PROJECT_DEFAULTS, type Draft, type Project, type Session, type Task } from '../records';
import type { Version } from '../versions';
import { titleKey, type History } from './history';
import { idOfContent } from './ids';
import type { Clock } from './log-rows';
import type { Backup } from './own-export';
import { forEachWithPauses, type Pause } from './pause';
import { planProject, type Account, type Choices, type Plan } from './plan';
import { planHistory, type Planning } from './plan-history';
import type { Content } from './read-file';

export function projectTitled<P extends Project>(projects: P[], title: string): P | undefined {
  const same = projects.filter((project) => titleKey(project.title) === titleKey(title));
  return same.find(({ status }) => status !== 'archived') ?? same[0];
}

/** Null for a project that the file names and the writer has deleted. */
function projectFor({ plan, account, choices, clock }: Planning, history: History): DraftedProject | null {
  const byId = (id: string) => account.projects.find((project) => project.id === id);
  const wanted = history.title ? history : choices.project;
  if ('id' in wanted) {
    if (!byId(wanted.id)) throw new Error('That project has been deleted. Choose another.');
    return byId(wanted.id)!;
  }
  const { title } = wanted;
  const { id, status, updatedAt } = account.resolve(idOfContent(titleKey(title)));
  const stored = projectTitled(account.projects, title) ?? byId(id);
  if (stored) return stored;
  if (status === 'deleted' && history.title) {
    plan.deleted += history.entries.length;
    if (!choices.bringBack) return null;
  }
  const createdAt = Math.min(history.entries[0]?.session.startAt ?? Infinity, clock.now);
  const times = { createdAt, updatedAt, deletedAt: null };
  return { ...NO_TARGETS, ...PROJECT_DEFAULTS, ...times, id, title, status: 'active', drafts: [] };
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

async function planLog(planning: Planning, histories: History[]) {
  const byProject = new Map<string, [DraftedProject, History]>();
  await forEachWithPauses(histories, planning.pause, (history) => {
    const project = (history.entries.length > 0 || history.opening) && projectFor(planning, history);
    if (!project) return;
    const other = byProject.get(project.id)?.[1];
    byProject.set(project.id, [project, other ? joined(other, history) : history]);
  });
  for (const each of byProject.values()) planning.plan.projects.push(await planHistory(planning, ...each));
}

/** An export's rows are their project's own, so they come in as they are. */
async function planRestore({ plan, account, choices, pause }: Planning, { records, preferences }: Backup) {
  const resolved = new Map<string, ReturnType<Account['resolve']>>();
  await forEachWithPauses(records, pause, ({ record }) =>
    resolved.set(record.id, account.resolve(record.id, record.updatedAt)),
  );
  const idOf = (id: string) => (resolved.get(id) ?? account.resolve(id)).id;
  const blank = (project: DraftedProject & Version<'projects'>) => ({
    project,
    drafts: [] as Draft[],
    tasks: [] as Task[],
    sessions: [] as Session[],
  });
  const added = new Map(account.projects.map((project) => [project.id, blank(project)]));

  const parentsFirst = records
    .slice()
    .sort((a, b) => Number(a.kind !== 'projects') - Number(b.kind !== 'projects'));
  await forEachWithPauses(parentsFirst, pause, ({ row, kind, record }) => {
    const { id, status, updatedAt } = resolved.get(record.id)!;
    if (status === 'there') return void plan.alreadyThere++;
    const isDeleted =
      status === 'deleted' || ('projectId' in record && resolved.get(record.projectId)?.status === 'deleted');
    if (isDeleted) plan.deleted++;
    if (isDeleted && !choices.bringBack) return;
    const factTimes = importedFactTimes(record, updatedAt);
    if (!('projectId' in record))
      return void added.set(id, blank({ ...record, id, updatedAt, factTimes, drafts: [] }));
    const projectId = idOf(record.projectId);
    const siblings: object[] | undefined = added.get(projectId)?.[kind as 'tasks'];
    if (!siblings) return void plan.skipped.push({ row, reason: 'Its project is not in the file.' });
    siblings.push({
      ...record,
      id,
      projectId,
      updatedAt,
      factTimes,
      ...('taskId' in record && record.taskId && { taskId: idOf(record.taskId) }),
    });
  });
  for (const { project, ...children } of added.values()) {
    await pause();
    const drafts = [...project.drafts, ...children.drafts].sort(byDraftOrder);
    plan.projects.push(planProject(account, { ...children, project: { ...project, drafts } }));
  }

  for (const name of PREFERENCE_NAMES) {
    const differs = name in preferences && String(preferences[name]) !== String(account.preferences[name]);
    if (differs && isImported(account.preferences[updatedAtOf(name)]))
      Object.assign(plan.preferences, { [name]: preferences[name] });
  }
}

export async function planImport(
  content: Content,
  account: Account,
  choices: Choices,
  clock: Clock,
  pause: Pause,
): Promise<Plan> {
  const { doubtful, skipped, adjusted } = content;
  const plan: Plan = {
    doubtful,
    adjusted,
    skipped: [...skipped],
    projects: [],
    preferences: {},
    alreadyThere: 0,
    deleted: 0,
    busyDays: [],
    differingDays: [],
  };
  const planning = { plan, account, choices, clock, pause };
  await ('backup' in content ? planRestore(planning, content.backup) : planLog(planning, content.histories));
  for (const notices of [plan.doubtful, plan.skipped, plan.adjusted]) notices.sort((a, b) => a.row - b.row);
  const inOrder = (days: number[]) => [...new Set(days)].sort((a, b) => a - b);
  return { ...plan, busyDays: inOrder(plan.busyDays), differingDays: inOrder(plan.differingDays) };
}
