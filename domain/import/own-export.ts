import { z } from 'zod';

import { PREFERENCE_NAMES, preferenceRules, type Preferences } from '../account/preferences';
import { dateOfWallTime, isoOfDay } from '../calendar';
import { withoutFormulaGuard } from '../export/formula-guard';
import { FACTS } from '../facts';
import { instant, isInstant } from '../field-rules';
import {
  byKind,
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
import type { FactTimes, Version } from '../versions';
import { plainCell, readDecimal, readWholeNumber } from './cells';
import { instantOf, momentReader, type DateOrder } from './dates';
import { headingWords } from './headings';
import type { Pause } from './pause';
import { quoted, RowProblem, validated, type Notices, type Row } from './problems';
import { readEachRow, requireAligned, type Table } from './table';

export interface Backup {
  /** Each with its change and the times of its facts as the file gives them. */
  records: { row: number; kind: Kind; record: Version }[];
  preferences: Partial<Preferences>;
}

const TEXTS = new Set(['title', 'notes', 'placeName']);
const KEYWORDS = new Set(['id', 'projectId', 'taskId', 'phase', 'status', 'source', 'goal', 'weekStart']);
const FLAGS = ['done', 'countJumped'];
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

/** A spreadsheet writes these in its own language. */
const YES = /^(true|yes|y|1|wahr|vrai|verdadero|verdadeiro|vero|waar|sann?t?|prawda)$/i;
const NO = /^(false|no|n|0|falsch|faux|falso|onwaar|falskt?|usann|fałsz|)$/i;
const readYesOrNo = (text: string) => YES.test(text) || (NO.test(text) ? false : NaN);

/** No total rests on these, so a record is kept without one that a spreadsheet has spoiled. */
const isSpare = (name: string, field: z.ZodType) =>
  !/^(words(Start|End)|startCountAt)$/.test(name) && field.safeParse(null).success;

/** Only a row that says so follows. As when 1.0.0 is upgraded, any other keeps its change. */
function countsOf(fields: Record<string, unknown>, follows: boolean) {
  const { wordsStart, wordsEnd, wordsAdded } = fields as Record<string, number | null | undefined>;
  if (typeof wordsEnd !== 'number') return {};
  if (follows) return { wordsStart: null, wordsAdded: storableChange(wordsAdded || 0) };
  if (typeof wordsAdded !== 'number') return {};
  const start = wordsStart ?? wordsEnd - wordsAdded;
  return start >= 0 && start <= LARGEST_WORD_COUNT ? { wordsStart: start } : { wordsEnd: null };
}

/** The server would refuse a whole sync for one name that is not a fact's. */
const FACT_TIMES = byKind((kind) =>
  z.partialRecord(z.enum(['others', ...FACTS[kind].map(({ name }) => name)]), instant('The time of a fact')),
);

/** Without them, all of a row's facts are as old as the row. */
function factTimesOf(kind: Kind, cell: string): FactTimes {
  try {
    return cell === '' ? {} : FACT_TIMES[kind].parse(JSON.parse(cell));
  } catch {
    return {};
  }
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
    if (FLAGS.includes(name)) return readYesOrNo(text);
    if (name === 'daysOff') return text.match(/\d+/g)?.map(Number);
    if (text === '') return null;
    if (name === 'timeZone') return text;
    if (KEYWORDS.has(name)) return text.toLowerCase();
    if (name === 'latitude' || name === 'longitude') return readDecimal(text);
    if (!DATES.includes(name) && !isInstant(field)) return readWholeNumber(text);

    const moment = readMoment(text);
    if (!moment) return NaN;
    if (DATES.includes(name)) return isoOfDay(dateOfWallTime(moment.wall));
    return instantOf(moment, zoneOf({ timeZone: cell(row, 'timeZone') }, timeZone));
  }

  const unreadable = (row: Row, name: string) => `${quoted(cell(row, name))} cannot be its ${name}`;

  function recordOf(kind: Kind, row: Row): Version {
    const rules: [string, z.ZodType][] = Object.entries(RECORD_FIELDS[kind]);
    const fields = Object.fromEntries(rules.map(([name, field]) => [name, valueOf(row, name, field)]));
    const follows = readYesOrNo(plainCell(cell(row, 'follows')));
    if (Number.isNaN(follows)) throw new RowProblem(`${quoted(cell(row, 'follows'))} is not true or false.`);
    Object.assign(fields, countsOf(fields, Boolean(follows)), {
      updatedAt: fields.updatedAt || 0,
      deletedAt: null,
    });
    const factTimes = factTimesOf(kind, plainCell(cell(row, 'factTimes')));
    const whole = RECORD_SCHEMAS[kind].safeParse(fields);
    // A copy takes a quarter of the memory of the library's own object.
    if (whole.success) return { factTimes, ...whole.data };

    const spoiled = rules.filter(([name, field]) => !field.safeParse(fields[name]).success);
    const needed = spoiled.find(([name, field]) => !isSpare(name, field));
    if (needed) throw new RowProblem(`${unreadable(row, needed[0])}.`);
    for (const [name] of spoiled) fields[name] = null;
    if (fields.latitude === null || fields.longitude === null) fields.latitude = fields.longitude = null;
    const record = validated<Records[Kind]>(RECORD_SCHEMAS[kind], fields);
    const cause = spoiled[0] ? unreadable(row, spoiled[0][0]) : 'It has half of a location';
    notices.adjusted.push({ row: row.number, reason: `${cause}, so it comes in without that.` });
    return { factTimes, ...record };
  }

  const backup: Backup = { records: [], preferences: {} };
  function takePreferences(row: Row) {
    const rules = preferenceRules();
    for (const name of PREFERENCE_NAMES.filter((each) => columnOf(each) >= 0)) {
      const { success, data } = rules[name].safeParse(valueOf(row, name, rules[name]));
      if (success) backup.preferences = { ...backup.preferences, [name]: data };
      else notices.adjusted.push({ row: row.number, reason: `${unreadable(row, name)}.` });
    }
  }

  const rowOfId = new Map<string, number>();
  await readEachRow(table, notices, pause, (row) => {
    requireAligned(row, table.width);
    const type = plainCell(cell(row, 'type')).toLowerCase();
    if (type === 'settings') return takePreferences(row);
    const kind = KINDS.find((each) => RECORD_NOUNS[each] === type);
    if (!kind) throw new RowProblem('Its type is not project, draft, task, session or settings.');
    const record = recordOf(kind, row);
    if (rowOfId.has(record.id)) throw new RowProblem(`It has the same id as row ${rowOfId.get(record.id)}.`);
    rowOfId.set(record.id, row.number);
    backup.records.push({ row: row.number, kind, record });
  });
  return backup;
}
