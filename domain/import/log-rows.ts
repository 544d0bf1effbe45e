import { NIL } from 'uuid';

import { dayOf, type DayRules } from '../calendar';
import { PHASES, type Phase } from '../phases';
import { projectSchema, sessionSchema, type RecordInput, type Session } from '../records';
import { blankSession } from '../sessions/blank-session';
import { DAY_MS } from '../time-units';
import { nameCell, plainCell, readLength, readWords, type LengthUnit } from './cells';
import { momentReader, type DateOrder } from './dates';
import { holdsMinutesFirst } from './guess-columns';
import type { Pause } from './pause';
import { quoted, readEachRow, RowProblem, validated, type Notices, type Row } from './problems';
import type { Role } from './roles';
import { readRowTimes, type RowTimes } from './row-times';
import { requireAligned, type Table } from './table';

export interface Clock extends DayRules {
  now: number;
}

/** One row of a log. Its session has no id or project yet. */
export interface LogRow extends Pick<RowTimes, 'day' | 'at' | 'key'> {
  number: number;
  /** Blank for the project that the writer chose. */
  projectTitle: string;
  /** The change that the row itself gives. */
  change: number | null;
  session: RecordInput<Session>;
}

const PHASE_WORDS: Record<Phase, RegExp> = {
  research: /\b(research|reading)/i,
  outlining: /\b(outlin|plan|plot)/i,
  editing: /\b(edit|revis|rewrit|redraft|proof)/i,
  writing: /\b(writ|wrote|draft)/i,
};
const SUM_LABEL = /^(\w+ )?((sub)?totals?|sum|summe|gesamt|average|avg|mean)\b/i;

/** "Editing, draft 2" is Editing. */
function phaseNamedIn(text: string): Phase | undefined {
  const named = PHASES.filter((phase) => PHASE_WORDS[phase].test(text));
  return named.find((phase) => phase !== 'writing') ?? named[0];
}

function cellReaders({ rows }: Table, roles: Role[]) {
  const text = (row: Row, role: Role) => plainCell(row.cells[roles.indexOf(role)]);
  const minutesFirst = new Set(
    roles.filter((role) => holdsMinutesFirst(rows.slice(0, 200).map((row) => text(row, role)))),
  );
  return {
    text,
    words(row: Row, role: Role): number | null {
      const count = readWords(text(row, role));
      if (Number.isNaN(count))
        throw new RowProblem(`${quoted(text(row, role))} is not a whole number of words.`);
      return count;
    },
    seconds(row: Row, role: Role, unit: LengthUnit): number {
      const cell = text(row, role);
      const seconds = cell ? readLength(cell, unit, unit === 'seconds' || minutesFirst.has(role)) : 0;
      if (Number.isNaN(seconds))
        throw new RowProblem(`${quoted(cell)} is not a length. Write it like 1h 30m.`);
      return seconds;
    },
  };
}
type Cells = ReturnType<typeof cellReaders>;

function readCounts(row: Row, { text, words }: Cells) {
  const measure = text(row, 'measure');
  if (measure && !/^words?$/i.test(measure)) throw new RowProblem(`It counts ${quoted(measure)}, not words.`);
  const wordsCut = Math.abs(words(row, 'cut') ?? 0) || null;
  const added = words(row, 'added');
  const given =
    words(row, 'change') ?? (added === null && wordsCut === null ? null : (added ?? 0) - (wordsCut ?? 0));
  const start = words(row, 'wordsStart');
  const wordsEnd = words(row, 'total') ?? (start === null || given === null ? null : start + given);
  const wordsStart = wordsEnd === null ? null : start;
  const change = wordsStart === null ? given : wordsEnd! - wordsStart;
  return { change, wordsStart, wordsEnd, wordsCut, wordsRevised: words(row, 'revised') || null };
}

const WORD_COUNTS: Role[] = ['change', 'total', 'wordsStart', 'added'];
const TEXTS: Role[] = ['phase', 'project', 'place', 'notes'];

/** Finds an unquoted 1,200 whose second half has moved the row's other cells into blank or text columns. */
function splitNumberFinder({ rows, width, delimiter }: Table, roles: Role[]) {
  const widest = Math.max(width, Math.min(...rows.slice(0, 1000).map(({ cells }) => cells.length)));
  const columnsOf = (wanted: Role[]) => roles.flatMap((role, index) => (wanted.includes(role) ? index : []));
  const [counts, texts] = [delimiter === ',' ? columnsOf(WORD_COUNTS) : [], columnsOf(TEXTS)];
  return ({ cells }: Row): string | undefined => {
    const split = counts.find((at) => /^\s*-?[1-9]\d{0,2},\d{3}$/.test(`${cells[at]},${cells[at + 1]}`));
    if (split === undefined) return undefined;
    const moved = cells.length > widest || texts.some((at) => at > split && /^\d+$/.test(cells[at] ?? ''));
    return moved ? `${cells[split]},${cells[split + 1]}` : undefined;
  };
}

/** Some programs write midnight after every date. */
function datesOnly(rows: Row[], read: ReturnType<typeof momentReader>, { text }: Cells): typeof read {
  const hasClock = (row: Row) => (read(text(row, 'date'))?.wall ?? 0) % DAY_MS !== 0;
  if (rows.slice(0, 1000).some(hasClock)) return read;
  return (cell) => {
    const moment = read(cell);
    return moment && moment.wall % DAY_MS === 0 ? { ...moment, hasTime: false } : moment;
  };
}

export async function readLogRows(
  table: Table,
  { roles, dateOrder }: { roles: Role[]; dateOrder: DateOrder },
  clock: Clock,
  notices: Notices,
  pause: Pause,
): Promise<LogRow[]> {
  const cells = cellReaders(table, roles);
  const { text, seconds } = cells;
  const read = momentReader(dateOrder);
  const readMoment =
    roles.includes('start') || !roles.includes('date') ? read : datesOnly(table.rows, read, cells);
  const splitNumberIn = splitNumberFinder(table, roles);
  const today = dayOf(clock.now, clock);
  const found: LogRow[] = [];
  let sumOfChanges = 0;

  function isSum(row: Row): boolean {
    const date = text(row, 'date') || text(row, 'start');
    if (readMoment(date)) return false;
    const label = row.cells.map(plainCell).find(Boolean) ?? '';
    const unlabelled = date === '' && found.length > 1 && readWords(text(row, 'change')) === sumOfChanges;
    return unlabelled || SUM_LABEL.test(date) || SUM_LABEL.test(label);
  }

  await readEachRow(table.rows, notices, pause, (row) => {
    if (isSum(row) || roles.every((role) => role === 'unused' || text(row, role) === '')) return;
    const split = splitNumberIn(row);
    if (split)
      throw new RowProblem(`${quoted(split)} may be one number or two cells. Quote it if it is one.`);
    requireAligned(row, table.width);
    const length =
      seconds(row, 'hours', 'hours') +
      seconds(row, 'minutes', 'minutes') +
      seconds(row, 'seconds', 'seconds');
    const { day, at, times, dropped, key } = readRowTimes(
      {
        date: text(row, 'date'),
        start: text(row, 'start'),
        end: text(row, 'end'),
        seconds: length || null,
        pausedSeconds: seconds(row, 'pausedMinutes', 'minutes') + seconds(row, 'pausedSeconds', 'seconds'),
      },
      readMoment,
      clock,
    );
    const { change, ...counts } = readCounts(row, cells);
    if (day > today || (times.timing === 'clock' ? times.endAt : (at ?? 0)) > clock.now) {
      // A calendar that is filled in ahead has days with nothing in them, or with the last total again.
      const totalMoves = counts.wordsEnd && counts.wordsEnd !== found.at(-1)?.session.wordsEnd;
      if (change || totalMoves || times.timing !== 'none') throw new RowProblem('It is in the future.');
      return;
    }

    const phaseText = text(row, 'phase');
    const phase = phaseNamedIn(phaseText);
    const {
      updatedAt: _unset,
      deletedAt: _live,
      ...session
    } = validated(sessionSchema, {
      ...blankSession(NIL, NIL, phase ?? 'writing', clock.timeZone),
      ...times,
      ...counts,
      wordsAdded: change ?? 0,
      notes: row.cells[roles.indexOf('notes')]?.trim() ?? '',
      placeName: nameCell(row.cells[roles.indexOf('place')]) || null,
      source: 'manual',
      updatedAt: 0,
      deletedAt: null,
    });
    const title = nameCell(row.cells[roles.indexOf('project')]);
    const projectTitle = title && validated(projectSchema.shape.title, title);
    const unknownPhase = phaseText && !phase && `${quoted(phaseText)} names no phase, so it is Writing.`;
    for (const reason of [dropped, unknownPhase])
      if (reason) notices.adjusted.push({ row: row.number, reason });
    sumOfChanges += change ?? 0;
    const content = [key, counts.wordsEnd === null ? change : `=${counts.wordsEnd}`].join();
    found.push({ number: row.number, projectTitle, day, at, key: content, change, session });
  });
  return found;
}
