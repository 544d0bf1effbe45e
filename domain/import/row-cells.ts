import { plainCell, readLength, readWholeNumber, WITH_COLONS, type LengthUnit } from './cells';
import { quoted, RowProblem, type Row } from './problems';
import type { Role } from './roles';
import type { Table } from './table';

const COUNTS: Role[] = ['change', 'total', 'wordsStart', 'added'];
const TEXTS: Role[] = ['phase', 'project', 'place', 'notes'];
const DECIMALS = /[.,]00?$/;

/** Reads a row's cells by role. A role that no column has reads as blank. */
export function cellReaders({ sample, width, delimiter }: Table, roles: Role[]) {
  const columns = new Map(roles.map((role, index) => [role, index]));
  const raw = ({ cells }: Row, role: Role) => (columns.has(role) && cells[columns.get(role)!]) || '';
  const text = (row: Row, role: Role) => plainCell(raw(row, role));
  const rolesMostly = (test: (value: string) => boolean) =>
    roles.filter((_, index) => {
      const values = sample.map((cells) => plainCell(cells[index])).filter(Boolean);
      return values.filter(test).length * 2 > values.length;
    });
  // Nobody's usual session is ten hours, so there 25:00 is minutes and seconds.
  const minutesFirst = rolesMostly((value) => Number(WITH_COLONS.exec(value)?.[1]) >= 10);
  const withDecimals = rolesMostly((value) => DECIMALS.test(value));
  const widest = Math.max(width, Math.min(...sample.map(({ length }) => length)));
  const counts = COUNTS.filter((role) => columns.has(role));

  function words(row: Row, role: Role): number | null {
    const count = readWholeNumber(text(row, role));
    if (Number.isNaN(count))
      throw new RowProblem(`${quoted(text(row, role))} is not a whole number of words.`);
    return count;
  }

  return {
    raw,
    text,
    /** NaN if it is no length. */
    seconds(row: Row, role: Role, unit: LengthUnit): number {
      const cell = text(row, role);
      return cell ? readLength(cell, unit, unit === 'seconds' || minutesFirst.includes(role)) : 0;
    },
    counts(row: Row) {
      const measure = text(row, 'measure');
      if (measure && !/^words?$/i.test(measure))
        throw new RowProblem(`It counts ${quoted(measure)}, not words.`);
      const wordsCut = Math.abs(words(row, 'cut') ?? 0) || null;
      const added = words(row, 'added');
      const given =
        words(row, 'change') ?? (added === null && wordsCut === null ? null : (added ?? 0) - (wordsCut ?? 0));
      const start = words(row, 'wordsStart');
      const wordsEnd = words(row, 'total') ?? (start === null || given === null ? null : start + given);
      const wordsStart = wordsEnd === null ? null : start;
      const change = wordsStart === null ? given : wordsEnd! - wordsStart;
      return {
        change,
        counts: { wordsStart, wordsEnd, wordsCut, wordsRevised: words(row, 'revised') || null },
      };
    },
    /** 1,00 among whole numbers, which is likelier 1,000 than 1. */
    shortNumber: (row: Row) =>
      counts
        .filter((role) => !withDecimals.includes(role))
        .map((role) => text(row, role))
        .find((cell) => /^-?[1-9]\d{0,2}[.,]00?$/.test(cell)),
    /** An unquoted 1,200 whose second half has moved the row's other cells into blank or text columns. */
    splitNumber({ cells }: Row): string | undefined {
      const pair = (at: number) => `${cells[at]},${cells[at + 1]}`;
      const split = counts
        .map((role) => columns.get(role)!)
        .find((at) => cells[at + 1]?.length === 3 && /^\s*-?[1-9]\d{0,2},\d{3}$/.test(pair(at)));
      if (split === undefined || delimiter !== ',') return undefined;
      const isMoved = (role: Role, at: number) =>
        at > split && TEXTS.includes(role) && /^\d+$/.test(cells[at] ?? '');
      return cells.length > widest || roles.some(isMoved) ? pair(split) : undefined;
    },
  };
}
