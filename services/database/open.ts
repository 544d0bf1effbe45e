import { DEMO_PORT } from '../demo';
import { connectDatabase } from './connect';
import { openFile } from './open-file';
import { explainStorageFailure } from './storage-failure';
import type { Database } from './tables';

const FILE_NAME = DEMO_PORT ? 'demo.db' : 'writing.db';

let opening: Promise<Database> | undefined;

/** Every call gives the same opening, or the same failure, until it is forgotten. */
export function openDatabase(): Promise<Database> {
  return (opening ??= openFile(FILE_NAME).then((runSql) => connectDatabase(runSql), explainStorageFailure));
}

export function forgetOpening(): void {
  opening = undefined;
}
