import type { Kind } from '@/domain/records';

export interface ImportTables {
  /** What the last import added, and at which version, for its Undo. */
  importedRecords: { userId: string; kind: Kind; id: string; updatedAt: number };
  /** What is left of a purged tombstone, so that an import does not bring the record back unasked. */
  purgedIds: { userId: string; id: string; version: number };
}
