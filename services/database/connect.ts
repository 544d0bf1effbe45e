import { Kysely } from 'kysely';

import { singleConnectionDialect, type RunSql } from './dialect';
import { migrate } from './migrations';
import { TRACK_TOUCHED_SESSIONS } from './session-log';
import type { Database, Tables } from './tables';

const kyselyOver = (runSql: RunSql) => new Kysely<Tables>({ dialect: singleConnectionDialect(runSql) });

/** Runs `setUp` before the first statement that is not a select. Today needs only selects, and so does not wait. */
function beforeWriting(setUp: readonly string[], runSql: RunSql): RunSql {
  let done = 0;
  return async (statement, parameters) => {
    if (!statement.startsWith('select')) for (; done < setUp.length; done++) await runSql(setUp[done]!, []);
    return runSql(statement, parameters);
  };
}

export async function connectDatabase(runSql: RunSql): Promise<Database> {
  // Overwrites what is deleted, in place of only marking it free.
  const runSecurely = beforeWriting(['pragma secure_delete = on'], runSql);
  await migrate(kyselyOver(runSecurely));
  return kyselyOver(beforeWriting(TRACK_TOUCHED_SESSIONS, runSecurely));
}
