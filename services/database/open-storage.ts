import { DEMO_PORT } from '../demo';
import { claimStorage } from './claim-storage';
import type { RunSql } from './dialect';
import { openFile } from './open-file';
import { explainStorageFailure } from './storage-failure';

const FILE_NAME = DEMO_PORT ? 'demo.db' : 'writing.db';

let opening: Promise<RunSql> | undefined;

/** Every call gives the same opening, until it is forgotten. */
export function openStorage(): Promise<RunSql> {
  opening ??= claimStorage().then(() => openFile(FILE_NAME).catch(explainStorageFailure));
  return opening;
}

export function forgetOpening(): void {
  opening = undefined;
}
