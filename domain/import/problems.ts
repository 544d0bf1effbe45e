import type { z } from 'zod';

import { firstMessage } from '../field-rules';

/** Rows are numbered as a spreadsheet shows them: from 1, with the header and blank rows. */
export interface Row {
  number: number;
  cells: string[];
}

export interface RowNotice {
  row: number;
  reason: string;
}

export interface Notices {
  /** Rows that come in as written, but look like slips. */
  doubtful: RowNotice[];
  /** Rows that are left out. */
  skipped: RowNotice[];
  /** Rows that come in, but not quite as written. */
  adjusted: RowNotice[];
}

/** Thrown to leave one row out. It is no `Error`, because a stack for each of 200,000 rows is slow. */
export class RowProblem {
  constructor(readonly reason: string) {}
}

export function quoted(cell: string): string {
  const text = cell.trim().replace(/\s+/g, ' ');
  return `“${text.length > 40 ? `${text.slice(0, 40)}…` : text}”`;
}

export function validated<T>(schema: z.ZodType<T>, value: unknown): T {
  const checked = schema.safeParse(value);
  if (!checked.success) throw new RowProblem(firstMessage(checked.error));
  return checked.data;
}
