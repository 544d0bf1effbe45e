import type { Kind } from '@/domain/records';

export interface ImportTables {
  /** What the last import added, for its Undo. A record with a later version than `uneditedThrough` stays. */
  importedRecords: { userId: string; writtenAt: number; kind: Kind; id: string; uneditedThrough: number };
  /** What is left of a purged tombstone, so that an import does not bring the record back unasked. */
  purgedIds: { userId: string; id: string; version: number };
}
