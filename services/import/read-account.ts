import { sql } from 'kysely';

import { idResolver } from '@/domain/import/ids';
import type { Account } from '@/domain/import/plan';
import { KINDS } from '@/domain/records';

import { readProfile } from '../account/profile';
import { readProjects } from '../database/reads';
import { readSessionsByProject } from '../database/session-log';
import type { Store } from '../database/store';

/** Every id that the account has used, with the version that deleted it or its project, or null if it is live. */
async function readIds({ db, userId }: Store): Promise<[string, number | null][]> {
  const ofKinds = KINDS.map(
    (kind) => sql`
      select record.id, max(record.updatedAt, coalesce(record.deletedAt, project.deletedAt))
      from ${sql.table(kind)} as record left join projects as project
        on project.userId = record.userId and project.id = record.${sql.ref(kind === 'projects' ? 'id' : 'projectId')}
      where record.userId = ${userId}`,
  );
  // One JSON text crosses from SQLite several times quicker than thousands of row objects do.
  const { rows } = await sql<{ packed: string }>`
    select json_group_array(json_array(id, version)) as packed
    from (select id, version from purgedIds where userId = ${userId} union all ${sql.join(ofKinds, sql` union all `)})`.execute(
    db,
  );
  return JSON.parse(rows[0]!.packed);
}

/** Call it in a transaction. */
export async function readAccount(store: Store, deviceZone: string): Promise<Account> {
  return {
    projects: await readProjects(store),
    sessions: await readSessionsByProject(store, deviceZone),
    preferences: await readProfile(store),
    resolve: idResolver(await readIds(store), store.now()),
  };
}
