import { writeRecord } from '@/services/database/write';
import { openTestStore } from '@/testing/device/store';
import { aProject } from '@/testing/records';

import { openSessionForm, readProject } from './session-form';

/** Last week's days. It is noon on Wednesday 6 January. */
export const [MONDAY, TUESDAY, WEDNESDAY, FRIDAY] = ['2026-12-28', '2026-12-29', '2026-12-30', '2027-01-01'];

/** Someone with one project on a real store, who logs through the session form. */
export async function writerWith(startCount, fields = {}) {
  const store = await openTestStore();
  const project = aProject({ startCount, createdAt: Date.parse('2026-12-01'), ...fields });
  await writeRecord(store, 'projects', project);
  const open = async (typed = {}, which = {}) =>
    (await openSessionForm(store, { projectId: project.id, ...which })).type(typed);
  return {
    store,
    project,
    open,
    log: async (typed, which) => (await open(typed, which)).save(),
    shown: () => readProject(store, project.id),
  };
}
