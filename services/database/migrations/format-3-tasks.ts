import type { Database } from '../tables';
import { runStatements } from './statements';

export const indexTasksByDueDate = (db: Database) =>
  runStatements(db, ['create index tasksByDueDate on tasks (userId, dueDate) where deletedAt is null']);
