import { sql } from 'kysely';

import { formatNumber } from '@/domain/format';

import type { RecordRow, UserRow } from '../database/tables';

type Sized = Pick<RecordRow, 'fields' | 'deletedAt'>;
type Usage = Pick<UserRow, 'liveBytes' | 'deletedBytes'>;

/** About what a row's keys and indexes take, and what is left of it once it has been purged. */
const ROW_BYTES = 400;
export const PURGED_ID_BYTES = 200;
export const BYTES_OF_ROW = sql<number>`octet_length(fields) + ${sql.lit(ROW_BYTES)}`;

const bytesOf = (row?: Sized) => (row ? Buffer.byteLength(row.fields) + ROW_BYTES : 0);
const liveBytesOf = (row?: Sized) => (row?.deletedAt === null ? bytesOf(row) : 0);

/** Deleting frees room at once. Tombstones still take some, so with them an account may reach twice its limit. */
export function meterStorage(usage: Usage, limit: number) {
  return {
    fullMessage: `This account has used its ${formatNumber(limit / 2 ** 20)} MB on the server. Export and delete what you no longer need, then try again.`,

    /** Counts `row` in place of `replaced`. False, with nothing counted, if it needs room that is not there. */
    admit(row: Sized, replaced?: Sized): boolean {
      const growth = bytesOf(row) - bytesOf(replaced);
      const liveGrowth = liveBytesOf(row) - liveBytesOf(replaced);
      if (liveGrowth > 0 && usage.liveBytes + liveGrowth > limit) return false;
      if (growth > 0 && usage.liveBytes + usage.deletedBytes + growth > 2 * limit) return false;
      usage.liveBytes += liveGrowth;
      usage.deletedBytes += growth - liveGrowth;
      return true;
    },
  };
}

export const totalBytes = (rows: { bytes: number }[]) => rows.reduce((sum, { bytes }) => sum + bytes, 0);
