import type { Database } from '../tables';
import { runStatements } from './statements';

export const renameUnsavedForms = (db: Database) =>
  runStatements(db, ['alter table drafts rename to unsavedForms']);
