import { firstMessage } from '@/domain/field-rules';
import { RECORD_SCHEMAS, type Kind } from '@/domain/records';
import { outranks, TOMBSTONE_DAYS, withFieldsLeftOut } from '@/domain/versions';
import type { PushedRow, Refusal } from '@/domain/wire/sync';

import { changeOfRow, rowOfRecord } from './record-rows';
import type { RecordStore, UnstampedRow } from './record-store';

/** What the server knows that bears on one pushed row. */
export interface Circumstances {
  stored: UnstampedRow | undefined;
  /** The `updatedAt` of its tombstone, if that has been purged. */
  purgedVersion: number | undefined;
  /** It is a tombstone only because the device has deleted its project. */
  withProject: boolean;
  isLiveProject(id: string): boolean;
  storage: RecordStore['storage'];
}

export type PushOutcome =
  | { outcome: 'wins'; row: UnstampedRow }
  | { outcome: 'loses' }
  | ({ outcome: 'refused' } & Omit<Refusal, 'id'>);

const refused = (reason: string): PushOutcome => ({ outcome: 'refused', reason });

function resolveVersion(kind: Kind, pushed: PushedRow, circumstances: Circumstances): PushOutcome {
  const { stored, purgedVersion, withProject, isLiveProject, storage } = circumstances;
  if (purgedVersion !== undefined && pushed.updatedAt <= purgedVersion) {
    const reason = `It was deleted on another device more than ${TOMBSTONE_DAYS} days ago.`;
    return { outcome: 'refused', reason, purged: true };
  }
  if (stored && stored.kind !== kind) return refused('Its id belongs to another kind of record.');
  const current = stored && changeOfRow(stored).record;
  if (current && !outranks(pushed, current)) return { outcome: 'loses' };

  const checked = RECORD_SCHEMAS[kind].safeParse(current ? withFieldsLeftOut(pushed, current) : pushed);
  if (!checked.success) return refused(firstMessage(checked.error));
  let row = rowOfRecord(kind, checked.data);
  if (row.projectId !== null && withProject) {
    row = isLiveProject(row.projectId) ? { ...row, deletedAt: null } : { ...row, deletedWithProject: 1 };
  } else if (row.projectId !== null && row.deletedAt === null && !isLiveProject(row.projectId)) {
    return refused('Its project has been deleted, or has not reached the server.');
  }
  return storage.admit(row, stored) ? { outcome: 'wins', row } : refused(storage.fullMessage);
}

/** What becomes of one pushed row. One that wins has been counted against the account's storage. */
export function resolvePush(kind: Kind, pushed: PushedRow, circumstances: Circumstances): PushOutcome {
  const resolved = resolveVersion(kind, pushed, circumstances);
  const { updatedAt, deletedAt } = pushed;
  if (resolved.outcome !== 'refused' || deletedAt === null) return resolved;

  // A deletion is never refused. It counts even when the fields that came with it are invalid or do not fit.
  const { stored, withProject, storage } = circumstances;
  if (stored?.kind !== kind || withProject) return { outcome: 'loses' };
  const row: UnstampedRow = { ...stored, updatedAt, deletedAt, deletedWithProject: 0 };
  storage.admit(row, stored);
  return { outcome: 'wins', row };
}
