import { byDraftOrder } from '@/domain/drafts/drafts';
import { newDraft } from '@/domain/drafts/new-draft';
import { CHILD_KINDS } from '@/domain/records';
import { readFailedChanges } from '@/services/sync/failed-changes';

import { aProject, aSession, aTask } from '../records';
import { PAGE_ROWS } from './small-pages';
import { isLive } from './world';

export const choose = (list, pick) => list[pick % list.length];

/** Saves and deletes through the device's write path, and keeps the world's record of it. */
function writerOn(world, device, records) {
  const children = CHILD_KINDS.flatMap((kind) => records[kind]);
  const write = (how) => async (kind, record) => {
    await how(kind, record);
    const before = records[kind].find(({ id }) => id === record.id);
    const after = await device.find(kind, record);
    const knew = isLive(after) ? undefined : kind === 'projects' ? children : [after];
    world.edits.push({ device, kind, before, after, knew });
  };
  return { save: write(device.save), remove: write(device.remove) };
}

/** Each changes one fact, or half of it. `n` is never used twice; a flip goes back to an earlier value. */
const CHANGES = {
  projects: [
    (n) => ({ title: `Title ${n}` }),
    (n) => ({ targetWords: n }),
    (_, { dailyGoalWords }) => ({ dailyGoalWords: dailyGoalWords ? null : 500 }),
    (n) => ({ startCount: n }),
    (n) => ({ startCountAt: n }),
  ],
  drafts: [
    (n) => ({ dailyGoalWords: n }),
    (n) => ({ startCount: n }),
    (n, { targetWords }) => ({ goal: 'revise', targetWords: targetWords ?? n }),
    () => ({ goal: 'write', targetWords: null }),
  ],
  tasks: [
    (n) => ({ title: `Title ${n}` }),
    (n) => ({ targetWords: n }),
    (n, { done }) => ({ done: !done, doneAt: done ? null : n }),
  ],
  sessions: [
    (n) => ({ notes: `Note ${n}` }),
    (_, { phase }) => ({ phase: phase === 'writing' ? 'editing' : 'writing' }),
    (n) => ({ wordsStart: null, wordsEnd: null, wordsAdded: n, countJumped: false }),
    (n) => ({ wordsStart: 0, wordsEnd: n, wordsAdded: n }),
    (_, { wordsEnd, countJumped }) => ({ countJumped: wordsEnd !== null && !countJumped }),
    (n, { endAt }) => ({ endAt: endAt + n }),
  ],
};

/** Each gets what the device shows, and does nothing when what it needs is not there. */
export const EDITS = {
  addProject: ({ save, id }) => save('projects', aProject({ id })),
  addTask: ({ save, id, project }) => project && save('tasks', aTask(project, { id })),
  /** Two devices give it the same id, as does one that has removed it. */
  addDraft({ save, project, drafts, n }) {
    const own = drafts.filter(({ projectId }) => projectId === project?.id).sort(byDraftOrder);
    const fields = {
      goal: 'cut',
      startedAt: n,
      startCount: n,
      targetWords: n,
      deadline: null,
      dailyGoalWords: null,
    };
    return project && save('drafts', newDraft({ ...project, drafts: own }, fields));
  },
  addSession: ({ save, id, project }) => project && save('sessions', aSession(project, { id, wordsStart: 0, wordsEnd: 600 })),
  async addManySessions({ save, project, newId }) {
    for (let made = 0; project && made <= PAGE_ROWS; made++) {
      await save('sessions', aSession(project, { id: newId() }));
    }
  },
  editProject: ({ change, project }) => project && change('projects', project),
  editChild: ({ change, child }) => child && change(child.kind, child.record),
  moveChild: ({ save, project, child }) =>
    child && child.kind !== 'drafts' && save(child.kind, { ...child.record, projectId: project.id }),
  deleteChild: ({ remove, child }) => child && remove(child.kind, child.record),
  deleteProject: ({ remove, project }) => project && remove('projects', project),
  async bringProjectBack({ save, device }) {
    const failed = await readFailedChanges(device.store);
    const project =
      failed.find((change) => change.project && !isLive(change.project))?.project ??
      failed.find(({ kind }) => kind === 'projects')?.record;
    if (project) await save('projects', project);
  },
};

export async function edit(world, device, pick, name) {
  const records = await device.records();
  const projects = records.projects.filter(isLive);
  const children = CHILD_KINDS.flatMap((kind) => records[kind].map((record) => ({ kind, record }))).filter(
    ({ record }) => isLive(record) && projects.some(({ id }) => id === record.projectId),
  );
  const writer = writerOn(world, device, records);
  const n = world.edits.length + 1;
  await EDITS[name]({
    ...writer,
    change: (kind, record) =>
      writer.save(kind, { ...record, ...choose(CHANGES[kind], (pick >> 1) + n)(n, record) }),
    n,
    drafts: records.drafts.filter(isLive),
    device,
    project: choose(projects, pick),
    child: choose(children, pick >> 2),
    id: world.newId(),
    newId: world.newId,
  });
}
