import type { Database } from '../tables';
import { runStatements } from './statements';

export const migrateAccounts = (db: Database) => runStatements(db, []);
