import { parse, type ParseConfig, type ParseResult, type Parser } from 'papaparse';

import { formatNumber } from '../format';
import { plainCell } from './cells';
import { looksLikeDate } from './dates';
import { meaningOf } from './headings';
import type { Pause } from './pause';
import { RowProblem, type Row } from './problems';

export const MOST_BYTES = 50_000_000;
export const MOST_ROWS = 200_000;
const MOST_COLUMNS = 200;
/** How far down the header may be. */
const TOP_ROWS = 40;
const CHUNK_CHARACTERS = 64_000;
const DELIMITERS = [',', ';', '\t', '|'];

export interface Table {
  header: string[] | null;
  /** Those below the header that are not blank. */
  rows: Row[];
  width: number;
  delimiter: string;
}

export function requireSmallEnough(bytes: number): void {
  if (bytes > MOST_BYTES) {
    throw new Error(`The file is over ${MOST_BYTES / 1e6} MB. Split it, and import the parts in turn.`);
  }
}

const tooManyRows = () =>
  new Error(`The file has over ${formatNumber(MOST_ROWS)} rows. Split it, and import the parts in turn.`);

function decode(bytes: Uint8Array): string {
  const advice = 'The file is not UTF-8 text. Open it in a spreadsheet, and save it as “CSV UTF-8”.';
  let text;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error(advice);
  }
  if (text.includes('\0')) throw new Error(advice);
  return text;
}

/** Counting takes a fraction of the time that splitting does. Rows may be blank, and cells may hold line ends. */
function requireFewEnoughRows(text: string): void {
  const most = MOST_ROWS + TOP_ROWS;
  if (text.split('\n', most + 1).length <= most) return;
  let rows = 0;
  for (const [row] of text.matchAll(/(?:[^"\n]+|"[^"]*")+/g))
    if (/[^\s,;|"]/.test(row) && ++rows > most) throw tooManyRows();
}

const isDated = (cells: string[]) => cells.some((cell) => looksLikeDate(plainCell(cell)));
const filled = (cells: string[]) => cells.filter((cell) => cell.trim() !== '');
const headingCount = (cells: string[]) => cells.filter((cell) => meaningOf(cell) !== undefined).length;

/** The library's own guess counts cells, which a title or numbers like 1,200 lead astray. */
function dialectOf(text: string) {
  const sample = text.slice(0, CHUNK_CHARACTERS);
  const trials = DELIMITERS.map((delimiter) => {
    const { data, meta } = parse<string[]>(sample, { delimiter });
    const rows = data.filter((cells) => cells.length > 1 && filled(cells).length > 0).slice(0, TOP_ROWS);
    const tidy = rows.map((cells) => cells.slice(0, MOST_COLUMNS).map((cell) => cell.replaceAll('"', '')));
    const score = tidy.filter(isDated).length + Math.max(0, ...tidy.map(headingCount)) + rows.length / 100;
    // A line feed ends both Windows and Unix lines, which a log may mix.
    const newline = meta.linebreak === '\r' ? ('\r' as const) : ('\n' as const);
    return { delimiter, newline, score, padded: data.some((row) => row.some((cell) => /^ +"/.test(cell))) };
  });
  return trials.reduce((best, trial) => (trial.score > best.score ? trial : best));
}

/** The library takes a quotation mark for one only at the very start of a cell. */
const withoutPadding = (text: string, delimiter: string) =>
  text.replace(new RegExp(`(?<=^|[${delimiter}]) *((?:"[^"]*")+)`, 'gm'), '$1');

function splitRows(text: string, config: Pick<ParseConfig, 'delimiter' | 'newline'>, pause: Pause) {
  const rows: Row[] = [];
  let number = 0;
  function take({ data, errors }: ParseResult<string[]>) {
    // An error in a row that the chunk cuts short is not one yet.
    const broken = errors.find(({ row = 0 }) => row < data.length);
    if (broken) {
      const row = number + (broken.row ?? 0) + 1;
      throw new Error(`Row ${row} has a quotation mark that does not close its cell. Remove or double it.`);
    }
    for (const cells of data) {
      number++;
      cells.push(cells.pop()!.replace(/\r$/, ''));
      if (cells.some((cell) => cell.trim() !== '')) rows.push({ number, cells });
    }
    if (rows.length > MOST_ROWS + TOP_ROWS) throw tooManyRows();
  }
  return new Promise<Row[]>((resolve, reject) => {
    const chunk = (result: ParseResult<string[]>, parser: Parser) => {
      parser.pause();
      pause()
        .then(() => take(result))
        .then(parser.resume)
        .catch(reject);
    };
    // The library's types allow chunks only for files, though it reads text in them too.
    parse(text as never, { ...config, chunkSize: CHUNK_CHARACTERS, chunk, complete: () => resolve(rows) });
  });
}

/** Where the table starts, and whether that row is a header. What is above it is a title. */
function findStart(rows: Row[]): { start: number; isHeader: boolean } {
  const top = rows.slice(0, TOP_ROWS).map(({ cells }) => filled(cells.slice(0, MOST_COLUMNS)));
  const dated = top.map((cells) => cells.length > 1 && isDated(cells));
  const isWords = (cells: string[]) => cells.length > 1 && !cells.some((cell) => /^[\d\s.,:+-]+$/.test(cell));
  // Rows such as "Started, 2026-01-01" may stand above the header, so a date does not end the search.
  const scores = top.map((cells, index) => {
    if (dated[index] || !isWords(cells)) return 0;
    const named = headingCount(cells);
    const aboveDates = !dated.slice(0, index).includes(true);
    const namesDate = cells.some((cell) => meaningOf(cell) === 'date' || meaningOf(cell) === 'start');
    return aboveDates || (named > 1 && namesDate) ? named + (dated[index + 1] ? 1.5 : 0) : 0;
  });
  const best = Math.max(...scores);
  if (best > 1) return { start: scores.indexOf(best), isHeader: true };
  return {
    start: Math.max(
      0,
      top.findIndex((cells) => cells.length > 1),
    ),
    isHeader: false,
  };
}

function usualWidth(rows: Row[]): number {
  const widths = rows.slice(0, 1000).map(({ cells }) => cells.length);
  return widths.sort((a, b) => a - b)[(widths.length - 1) >> 1] ?? 0;
}

export async function readTable(bytes: Uint8Array, pause: Pause): Promise<Table> {
  requireSmallEnough(bytes.length);
  const text = decode(bytes);
  requireFewEnoughRows(text);
  const { delimiter, newline, padded, score } = dialectOf(text);
  const all = await splitRows(padded ? withoutPadding(text, delimiter) : text, { delimiter, newline }, pause);
  // A script's log may have only spaces before its count.
  if (score === 0) for (const row of all) row.cells = row.cells[0]!.trim().split(/ (?=\d+$)/);

  const { start, isHeader } = findStart(all);
  const header = isHeader ? all[start]!.cells.map((cell) => cell.trim()) : null;
  const repeatsHeader = ({ cells }: Row) => header?.every((name, index) => plainCell(cells[index]) === name);
  const rows = all.slice(isHeader ? start + 1 : start).filter((row) => !repeatsHeader(row));
  const width = header?.length ?? usualWidth(rows);
  if (rows.length > MOST_ROWS) throw tooManyRows();
  if (rows.length === 0) throw new Error('The file has no rows to import.');
  if (width > MOST_COLUMNS)
    throw new Error(`The file has over ${MOST_COLUMNS} columns. Give each day a row.`);
  if (width < 2)
    throw new Error('The file has one column. Separate its cells with commas, semicolons or tabs.');
  return { header, rows, width, delimiter };
}

/** An unquoted 1,200 is two cells, and moves all that follow it. */
export function requireAligned({ cells }: Row, width: number): void {
  if (filled(cells.slice(width)).length > 0) {
    throw new RowProblem(
      'It has more cells than the other rows. Put quotation marks around a cell with a comma.',
    );
  }
}
