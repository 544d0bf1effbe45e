import type { Kind, Records } from '@/domain/records';
import type { Change } from '@/domain/wire/sync';

import type { UnstampedRow } from './record-store';

export function rowOfRecord(kind: Kind, { updatedAt, deletedAt, ...fields }: Records[Kind]): UnstampedRow {
  return {
    id: fields.id,
    kind,
    projectId: 'projectId' in fields ? fields.projectId : null,
    updatedAt,
    deletedAt,
    deletedWithProject: 0,
    fields: JSON.stringify(fields),
  };
}

export function changeOfRow({ kind, fields, updatedAt, deletedAt }: UnstampedRow): Change {
  return { kind, record: { ...JSON.parse(fields), updatedAt, deletedAt } };
}
