import { firstMessage } from '@/domain/field-rules';
import { RECORD_SCHEMAS, type Kind } from '@/domain/records';
import { TOMBSTONE_DAYS } from '@/domain/versions';
import type { PushedRow } from '@/domain/wire/sync';

import { rowOfRecord } from './record-rows';
import type { UnstampedRow } from './record-store';

export type PushOutcome =
  | { outcome: 'wins'; row: UnstampedRow }
  | { outcome: 'loses' | 'ignored' }
  | { outcome: 'refused'; reason: string };

const SESSION_TIMES = ['startAt', 'endAt', 'pausedSeconds'];

/** A field that is left out keeps its stored value, so that an app which does not know it cannot erase it. */
function overStored(pushed: PushedRow, stored: UnstampedRow) {
  const fields: Record<string, unknown> = JSON.parse(stored.fields);
  const merged = { ...fields, ...pushed };
  // Such an app edits only clock times.
  const retimed = !('timing' in pushed) && SESSION_TIMES.some((name) => merged[name] !== fields[name]);
  return retimed ? { ...merged, timing: 'clock' } : merged;
}

/** What becomes of one pushed row, leaving aside its project and its children. */
export function resolvePush(
  kind: Kind,
  pushed: PushedRow,
  stored: UnstampedRow | undefined,
  purged: boolean,
): PushOutcome {
  const { updatedAt, deletedAt } = pushed;
  const refuse = (reason: string): PushOutcome =>
    deletedAt === null ? { outcome: 'refused', reason } : { outcome: 'ignored' };

  if (purged) return refuse(`It was deleted on another device more than ${TOMBSTONE_DAYS} days ago.`);
  if (stored && stored.kind !== kind) return refuse('Its id belongs to another kind of record.');
  if (stored && stored.updatedAt >= updatedAt) return { outcome: 'loses' };

  const checked = RECORD_SCHEMAS[kind].safeParse(stored ? overStored(pushed, stored) : pushed);
  if (checked.success) return { outcome: 'wins', row: rowOfRecord(kind, checked.data) };
  // A deletion counts even when the fields that came with it are invalid.
  if (stored && deletedAt !== null) {
    return { outcome: 'wins', row: { ...stored, updatedAt, deletedAt, deletedWithProject: 0 } };
  }
  return refuse(firstMessage(checked.error));
}
