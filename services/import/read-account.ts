import type { DayRules } from '@/domain/calendar';
import { usedIds } from '@/domain/import/ids';
import type { Account, KnownSession } from '@/domain/import/project-plan';
import { sessionDay } from '@/domain/sessions/days';
import { workOutManuscript, type CountedSession } from '@/domain/sessions/manuscript';

import { readProjects } from '../database/reads';
import type { Scope } from '../database/store';

/** Few enough that a page crosses from SQLite without holding up the screen. */
const PAGE_ROWS = 2000;

function sessionsAfter({ db, userId }: Scope, id: string) {
  return db
    .selectFrom('sessions')
    .select(['id', 'projectId', 'deletedAt', 'startAt', 'endAt', 'timeZone'])
    .select(['countedAt', 'wordsStart', 'wordsEnd', 'wordsAdded', 'countJumped'])
    .select(['phase', 'timing', 'pausedSeconds', 'wordsCut', 'wordsRevised'])
    .where('userId', '=', userId)
    .where('id', '>', id)
    .orderBy('id')
    .limit(PAGE_ROWS)
    .execute();
}

/** Call it in a transaction. A task or session whose project is deleted counts as deleted. */
export async function readAccount(scope: Scope, rules: DayRules): Promise<Account> {
  const { db, userId } = scope;
  const projects = await readProjects(scope);
  const stored = new Map(projects.map(({ id }) => [id, [] as (KnownSession & CountedSession)[]]));
  const ids = usedIds();

  for (const { id } of await db.selectFrom('projects').select('id').where('userId', '=', userId).execute()) {
    ids.add(id, stored.has(id));
  }
  const tasks = db.selectFrom('tasks').select(['id', 'projectId', 'deletedAt']).where('userId', '=', userId);
  for (const { id, projectId, deletedAt } of await tasks.execute()) {
    ids.add(id, deletedAt === null && stored.has(projectId));
  }
  let page = await sessionsAfter(scope, '');
  while (page.length > 0) {
    for (const session of page) {
      const siblings = session.deletedAt === null ? stored.get(session.projectId) : undefined;
      ids.add(session.id, siblings !== undefined);
      siblings?.push({ ...session, countJumped: session.countJumped === 1, day: sessionDay(session, rules) });
    }
    page = await sessionsAfter(scope, page.at(-1)!.id);
  }
  const sessions = new Map(
    projects.map((project) => [project.id, workOutManuscript(project, stored.get(project.id)!).sessions]),
  );
  return { projects, sessions, ids };
}
