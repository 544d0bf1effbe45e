import type { z } from 'zod';

import { dateOfWallTime, isoOfDay } from '../calendar';
import { withoutFormulaGuard } from '../export/formula-guard';
import { isInstant } from '../field-rules';
import {
  KINDS,
  LARGEST_WORD_COUNT,
  RECORD_FIELDS,
  RECORD_NOUNS,
  RECORD_SCHEMAS,
  type Kind,
  type Records,
} from '../records';
import { zoneOf } from '../sessions/days';
import { storableChange } from '../sessions/storable-change';
import { plainCell, readDecimal, readWords } from './cells';
import { instantOf, momentReader, whyNoDate, type DateOrder } from './dates';
import { headingWords } from './headings';
import type { Pause } from './pause';
import { quoted, readEachRow, RowProblem, validated, type Notices, type Row } from './problems';
import { requireAligned, type Table } from './table';

export type Backup = { [K in Kind]: { row: number; record: Records[K] }[] };

const TEXTS = new Set(['title', 'notes', 'placeName']);
const KEYWORDS = new Set(['id', 'projectId', 'taskId', 'phase', 'status', 'source', 'timing']);
const DATES = ['deadline', 'dueDate'];

/** Finds a column by name, though a spreadsheet may have moved it or changed its case. */
function columnFinder({ header }: Table): (name: string) => number {
  const plain = (name: string) => headingWords(name).replaceAll(' ', '');
  const names = (header ?? []).map(plain);
  const found = new Map<string, number>();
  return (name) => found.get(name) ?? found.set(name, names.indexOf(plain(name))).get(name)!;
}

export function isOwnExport(table: Table): boolean {
  return !['type', 'id', 'projectId', 'startAt', 'wordsAdded'].map(columnFinder(table)).includes(-1);
}

/** The columns whose dates a spreadsheet may have respelled. */
export function exportDateColumns(table: Table): number[] {
  return [...DATES, 'startAt', 'createdAt'].map(columnFinder(table));
}

function readYesOrNo(text: string): boolean {
  if (!/^(true|yes|y|1|false|no|n|0|)$/i.test(text))
    throw new RowProblem(`${quoted(text)} is not true or false.`);
  return /^[ty1]/i.test(text);
}

/** Only a row that says so follows. As when 1.0.0 is upgraded, any other keeps its change. */
function countsOf(fields: Record<string, unknown>, follows: boolean) {
  const { wordsStart, wordsEnd, wordsAdded } = fields as Record<string, number | null | undefined>;
  if (typeof wordsEnd !== 'number' || typeof wordsAdded !== 'number') return {};
  if (follows) return { wordsStart: null, wordsAdded: storableChange(wordsAdded) };
  const start = wordsStart ?? wordsEnd - wordsAdded;
  return start >= 0 && start <= LARGEST_WORD_COUNT ? { wordsStart: start } : { wordsEnd: null };
}

export async function readBackup(
  table: Table,
  { dateOrder, timeZone }: { dateOrder: DateOrder; timeZone: string },
  notices: Notices,
  pause: Pause,
): Promise<Backup> {
  const columnOf = columnFinder(table);
  const readMoment = momentReader(dateOrder);
  const cell = (row: Row, name: string) => row.cells[columnOf(name)] ?? '';

  function valueOf(row: Row, name: string, field: z.ZodType): unknown {
    if (name === 'placeName' && cell(row, name).trim() === '') return null;
    if (TEXTS.has(name)) return withoutFormulaGuard(cell(row, name));
    const text = plainCell(cell(row, name));
    // A session's timing may be "none", which is no blank.
    if (name === 'timing') return cell(row, name).trim().toLowerCase() || undefined;
    if (name === 'done') return readYesOrNo(text);
    if (text === '') return null;
    if (name === 'timeZone') return text;
    if (KEYWORDS.has(name)) return text.toLowerCase();
    if (name === 'latitude' || name === 'longitude') return readDecimal(text);
    if (!DATES.includes(name) && !isInstant(field)) return readWords(text);

    const moment = readMoment(text);
    if (!moment) throw new RowProblem(whyNoDate(text));
    if (DATES.includes(name)) return isoOfDay(dateOfWallTime(moment.wall));
    return instantOf(moment, zoneOf({ timeZone: cell(row, 'timeZone') }, timeZone));
  }

  const backup: Backup = { projects: [], drafts: [], tasks: [], sessions: [] };
  const rowOfId = new Map<string, number>();
  function take<K extends Kind>(kind: K, row: Row) {
    const fields: Record<string, unknown> = { updatedAt: 0, deletedAt: null };
    for (const [name, field] of Object.entries(RECORD_FIELDS[kind])) {
      if (!(name in fields)) fields[name] = valueOf(row, name, field);
    }
    const counts = countsOf(fields, readYesOrNo(plainCell(cell(row, 'follows'))));
    const record = validated(RECORD_SCHEMAS[kind], { ...fields, ...counts });
    if (rowOfId.has(record.id)) throw new RowProblem(`It has the same id as row ${rowOfId.get(record.id)}.`);
    rowOfId.set(record.id, row.number);
    backup[kind].push({ row: row.number, record });
  }

  await readEachRow(table.rows, notices, pause, (row) => {
    requireAligned(row, table.width);
    const type = plainCell(cell(row, 'type')).toLowerCase();
    const kind = KINDS.find((each) => RECORD_NOUNS[each] === type);
    if (!kind) throw new RowProblem('Its type is not project, task or session.');
    take(kind, row);
  });
  return backup;
}
