import { isImported } from '@/domain/imported-versions';
import type { Kind } from '@/domain/records';
import { addsTo, mergeVersions, type Version } from '@/domain/versions';
import { DELETED_LONG_AGO, type PushedRow, type Refusal } from '@/domain/wire/sync';

import type { PurgedRow } from '../database/tables';
import { changeOfRow, rowOfRecord } from './record-rows';
import type { RecordStore, UnstampedRow } from './record-store';

/** What the server knows that bears on one pushed row. */
export interface Circumstances {
  stored: UnstampedRow | undefined;
  purged: PurgedRow | undefined;
  /** It is a tombstone only because the device has deleted its project. */
  withProject: boolean;
  /** The `deletedAt` of each project that the server has, of those that the row names or has named. */
  projects: Map<string, number | null>;
  storage: RecordStore['storage'];
}

export type PushOutcome =
  | { outcome: 'wins'; row: UnstampedRow }
  | { outcome: 'loses' }
  | ({ outcome: 'refused' } & Omit<Refusal, 'id'>);

const refused = (reason: string): PushOutcome => ({ outcome: 'refused', reason });

/** A child that was purged with its project comes back with it, from any device that still has it. */
function staysPurged(
  { updatedAt, deletedAt, record }: PushedRow,
  { purged, withProject, projects }: Circumstances,
) {
  if (!purged || updatedAt > purged.updatedAt) return false;
  const projectId = record && 'projectId' in record ? record.projectId : '';
  const isBack = projectId === purged.withProjectId && projects.get(projectId) === null;
  return !(isBack && (deletedAt === null || withProject));
}

/** A live child needs a live project. Only the writer's own live work is refused for want of one. */
function placeInProject(row: UnstampedRow, pushed: PushedRow, { projects }: Circumstances) {
  if (row.projectId === null || row.deletedAt !== null) return row;
  const projectDeletedAt = projects.get(row.projectId);
  if (projectDeletedAt === null) return row;
  const deletedAt = pushed.deletedAt ?? (isImported(pushed.updatedAt) ? projectDeletedAt : undefined);
  if (deletedAt === undefined) return undefined;
  // Never the child's own time: see `wentWithProject`.
  return {
    ...row,
    deletedAt: deletedAt + Number(deletedAt === row.updatedAt),
    deletedWithProject: 1 as const,
  };
}

function resolveVersion(kind: Kind, pushed: PushedRow, circumstances: Circumstances): PushOutcome {
  const { stored, withProject, storage } = circumstances;
  const { record, factTimes, problem } = pushed;
  if (staysPurged(pushed, circumstances))
    return { outcome: 'refused', reason: DELETED_LONG_AGO, purged: true };
  if (stored && stored.kind !== kind) return refused('Its id belongs to another kind of record.');
  // A row that does not date its facts wins or loses whole.
  if (stored && !factTimes && pushed.updatedAt <= stored.updatedAt) return { outcome: 'loses' };
  if (!record) return refused(problem!);

  let version: Version = { ...record, factTimes, deletedAt: withProject ? null : record.deletedAt };
  if (stored) {
    const held = changeOfRow(stored.deletedWithProject ? { ...stored, deletedAt: null } : stored).record;
    if (!addsTo(kind, version, held)) return { outcome: 'loses' };
    version = mergeVersions(kind, held, version);
  }
  const row = placeInProject(rowOfRecord(kind, version), pushed, circumstances);
  if (!row) return refused('Its project has been deleted, or has not reached the server.');
  return storage.admit(row, stored) ? { outcome: 'wins', row } : refused(storage.fullMessage);
}

/** What becomes of one pushed row. One that wins has been counted against the account's storage. */
export function resolvePush(kind: Kind, pushed: PushedRow, circumstances: Circumstances): PushOutcome {
  const resolved = resolveVersion(kind, pushed, circumstances);
  const { updatedAt, deletedAt } = pushed;
  if (resolved.outcome !== 'refused' || deletedAt === null) return resolved;

  // A deletion is never refused. It counts even when the fields that came with it are invalid or do not fit.
  const { stored, withProject, storage } = circumstances;
  if (stored?.kind !== kind || withProject || updatedAt <= stored.updatedAt) return { outcome: 'loses' };
  const row: UnstampedRow = { ...stored, updatedAt, deletedAt, deletedWithProject: 0 };
  storage.admit(row, stored);
  return { outcome: 'wins', row };
}
