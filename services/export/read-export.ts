import { exportCsv } from '@/domain/export/csv';
import type { Kind } from '@/domain/records';

import { readProfile } from '../account/profile';
import { readProjects } from '../database/reads';
import { readFactTimes, readRecords } from '../database/rows';
import { inTransaction, type Scope } from '../database/store';
import { requireWholeAccount } from './whole-account';

/** Every live record. A task or session whose project is gone is included while it is unsent, and so only here. */
export function readExport(scope: Scope, timeZone: string): Promise<string> {
  return inTransaction(scope, async (transaction) => {
    await requireWholeAccount(transaction);
    const { db, userId } = transaction;
    const owned = (table: Kind | 'pendingChanges') => db.selectFrom(table).where('userId', '=', userId);
    const children = (kind: 'tasks' | 'sessions') =>
      db
        .selectFrom(kind)
        .selectAll()
        .where('userId', '=', userId)
        .where('deletedAt', 'is', null)
        .where((is) =>
          is('projectId', 'in', owned('projects').select('id').where('deletedAt', 'is', null)).or(
            'id',
            'in',
            owned('pendingChanges').select('id'),
          ),
        );

    return exportCsv(
      {
        preferences: await readProfile(transaction),
        projects: await readProjects(transaction),
        tasks: await readRecords(db, 'tasks', children('tasks').orderBy('dueDate')),
        sessions: await readRecords(db, 'sessions', children('sessions').orderBy('startAt')),
        factTimes: await readFactTimes(transaction),
      },
      timeZone,
    );
  });
}
