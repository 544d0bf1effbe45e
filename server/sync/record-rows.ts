import type { Kind } from '@/domain/records';
import type { Version } from '@/domain/versions';
import type { Change } from '@/domain/wire/sync';

import type { UnstampedRow } from './record-store';

export function rowOfRecord(
  kind: Kind,
  { updatedAt, deletedAt, factTimes, ...fields }: Version,
): UnstampedRow {
  return {
    id: fields.id,
    kind,
    projectId: 'projectId' in fields ? fields.projectId : null,
    updatedAt,
    deletedAt,
    deletedWithProject: 0,
    fields: JSON.stringify(Object.keys(factTimes ?? {}).length > 0 ? { ...fields, factTimes } : fields),
  };
}

export function changeOfRow({ kind, fields, updatedAt, deletedAt }: UnstampedRow): Change {
  return { kind, record: { ...JSON.parse(fields), updatedAt, deletedAt } };
}
