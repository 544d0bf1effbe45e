import { sessionsMatching } from '@/domain/sessions/search';
import { openTestStore, updateRecord } from '@/testing/device/store';
import { aProject, aSession } from '@/testing/records';

import { readSessionLog, sessionsOfProject } from '../database/session-log';
import { writeRecord } from '../database/write';
import { readSearchTexts } from './search';

test('a search reaches the end of the longest note, and follows an edit there', async () => {
  const store = await openTestStore();
  const project = { ...aProject(), drafts: [] };
  const padding = 'and so on '.repeat(499);
  const [long, short] = [`${padding}"Inês"`, 'Ines again'].map((notes) => aSession(project, { notes }));
  await writeRecord(store, 'projects', project);
  for (const session of [long, short]) await writeRecord(store, 'sessions', session);
  let log;
  const search = async (term) => {
    log = await readSessionLog(store, 'UTC', log);
    const sessions = sessionsOfProject(log, project);
    return sessionsMatching(sessions, [term], await readSearchTexts(store, project.id)).map(({ id }) => id);
  };

  expect((await search('ines')).sort()).toEqual([long.id, short.id].sort());
  await updateRecord(store, 'sessions', long.id, { notes: `${padding}Tomás` });
  expect([await search('ines'), await search('tomas')]).toEqual([[short.id], [long.id]]);
});
