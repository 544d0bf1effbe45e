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
    world.edits.push({
      device,
      before,
      after,
      knew: kind === 'projects' && !isLive(after) ? children : undefined,
    });
    device.owed.set(after.id, after);
  };
  return { save: write(device.save), remove: write(device.remove) };
}

const reworded = ({ kind, record }, text) => ({ ...record, [kind === 'tasks' ? 'title' : 'notes']: text });

/** Each gets what the device shows, and does nothing when what it needs is not there. */
export const EDITS = {
  addProject: ({ save, id }) => save('projects', aProject({ id })),
  addTask: ({ save, id, project }) => project && save('tasks', aTask(project, { id })),
  addSession: ({ save, id, project }) => project && save('sessions', aSession(project, { id })),
  async addManySessions({ save, project, newId }) {
    for (let made = 0; project && made <= PAGE_ROWS; made++) {
      await save('sessions', aSession(project, { id: newId() }));
    }
  },
  editProject: ({ save, id, project }) => project && save('projects', { ...project, title: id }),
  editChild: ({ save, id, child }) => child && save(child.kind, reworded(child, id)),
  moveChild: ({ save, project, child }) =>
    child && save(child.kind, { ...child.record, projectId: project.id }),
  deleteChild: ({ remove, child }) => child && remove(child.kind, child.record),
  deleteProject: ({ remove, project }) => project && remove('projects', project),
  async bringProjectBack({ save, device }) {
    const failed = await readFailedChanges(device.store);
    const project = failed.find((change) => change.project && !isLive(change.project))?.project;
    if (project) await save('projects', project);
  },
};

export async function edit(world, device, pick, name) {
  const records = await device.records();
  const projects = records.projects.filter(isLive);
  const children = CHILD_KINDS.flatMap((kind) => records[kind].map((record) => ({ kind, record }))).filter(
    ({ record }) => isLive(record) && projects.some(({ id }) => id === record.projectId),
  );
  await EDITS[name]({
    ...writerOn(world, device, records),
    device,
    project: choose(projects, pick),
    child: choose(children, pick >> 2),
    id: world.newId(),
    newId: world.newId,
  });
}
