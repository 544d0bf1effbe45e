import { plainCell, readLength, readWords, type LengthUnit } from './cells';
import { holdsMinutesFirst } from './guess-columns';
import { quoted, RowProblem, type Row } from './problems';
import type { Role } from './roles';
import type { Table } from './table';

/** Reads a row's cells by role. A role that no column has reads as blank. */
export function cellReaders({ rows }: Table, roles: Role[]) {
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
export type Cells = ReturnType<typeof cellReaders>;

export function readCounts(row: Row, { text, words }: Cells) {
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
  return { change, counts: { wordsStart, wordsEnd, wordsCut, wordsRevised: words(row, 'revised') || null } };
}

const WORD_COUNTS: Role[] = ['change', 'total', 'wordsStart', 'added'];
const TEXTS: Role[] = ['phase', 'project', 'place', 'notes'];

/** Finds an unquoted 1,200 whose second half has moved the row's other cells into blank or text columns. */
export function splitNumberFinder({ rows, width, delimiter }: Table, roles: Role[]) {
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
