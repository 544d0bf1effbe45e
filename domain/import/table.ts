import { parse, type ParseResult, type Parser } from 'papaparse';

import { formatNumber } from '../format';
import { plainCell } from './cells';
import { looksLikeDate } from './dates';
import { meaningOf } from './headings';
import type { Pause } from './pause';
import { RowProblem, type Notices, type Row } from './problems';

export const MOST_ROWS = 200_000;
const MOST_COLUMNS = 200;
/** How far down the header may be. */
const TOP_ROWS = 40;
const SAMPLE_ROWS = 1000;
const CHUNK_CHARACTERS = 64_000;
const MOST_CHUNKS_IN_A_ROW = 16;
const DELIMITERS = [',', ';', '\t', '|'];

export interface Table {
  header: string[] | null;
  width: number;
  delimiter: string;
  /** The first rows. */
  sample: string[][];
  /** A value of each column from below those, since a column may be blank for the first years of a log. */
  laterValues: string[];
  /** Splits the text again each time: its cells would take many times its memory. */
  forEachRow(pause: Pause, take: (row: Row) => void): Promise<void>;
}

const isFilled = (cell: string) => cell.trim() !== '';
const isDated = (cells: string[]) => cells.some((cell) => looksLikeDate(plainCell(cell)));
const headingCount = (cells: string[]) => cells.filter((cell) => meaningOf(cell) !== undefined).length;

/** The library's own guess counts cells, which a title or numbers like 1,200 lead astray. */
function dialectOf(text: string) {
  const sample = text.slice(0, CHUNK_CHARACTERS);
  // A line feed ends both Windows and Unix lines, which a log may mix.
  const newline = /^[^\r\n]*\r+[^\r\n]/.test(sample) ? ('\r' as const) : ('\n' as const);
  const trials = DELIMITERS.map((delimiter) => {
    const { data } = parse<string[]>(sample, { delimiter, newline });
    const rows = data.filter((cells) => cells.length > 1 && cells.some(isFilled)).slice(0, TOP_ROWS);
    const tidy = rows.map((cells) => cells.slice(0, MOST_COLUMNS).map((cell) => cell.replaceAll('"', '')));
    const score = tidy.filter(isDated).length + Math.max(0, ...tidy.map(headingCount)) + rows.length / 100;
    return { delimiter, newline, score, padded: data.some((row) => row.some((cell) => /^ +"/.test(cell))) };
  });
  return trials.reduce((best, trial) => (trial.score > best.score ? trial : best));
}

/** Hands over each row that is not blank. */
function rowSplitter(whole: string, dialect: ReturnType<typeof dialectOf>): Table['forEachRow'] {
  const { delimiter, newline, padded, score } = dialect;
  // The library takes a quotation mark for one only at the very start of a cell.
  const text = padded
    ? whole.replace(new RegExp(`(?<=^|[${delimiter}]) *((?:"[^"]*")+)`, 'gm'), '$1')
    : whole;
  return (pause, take) => {
    let [number, chunksInRow] = [0, 0];
    function takeChunk({ data, errors }: ParseResult<string[]>) {
      // An error in a row that the chunk cuts short is not one yet.
      const broken = errors.find(({ row = 0 }) => row < data.length);
      chunksInRow = data.length === 0 ? chunksInRow + 1 : 0;
      if (broken || chunksInRow > MOST_CHUNKS_IN_A_ROW) {
        const row = `Row ${number + (broken?.row ?? 0) + 1}`;
        if (errors.length === 0)
          throw new Error(
            `${row} has over a million characters, or a cell whose quotation mark never closes.`,
          );
        throw new Error(`${row} has a quotation mark that does not close its cell. Remove or double it.`);
      }
      for (const cells of data) {
        number++;
        cells.push(cells.pop()!.replace(/\r+$/, ''));
        // A script's log may have only spaces before its count.
        if (cells.some(isFilled))
          take({ number, cells: score > 0 ? cells : cells[0]!.trim().split(/ (?=\d+$)/) });
      }
    }
    return new Promise((resolve, reject) => {
      const chunk = (result: ParseResult<string[]>, parser: Parser) => {
        parser.pause();
        pause()
          .then(() => takeChunk(result))
          .then(parser.resume)
          .catch(reject);
      };
      // The library's types allow chunks only for files, though it reads text in them too.
      parse(text as never, {
        delimiter,
        newline,
        chunkSize: CHUNK_CHARACTERS,
        chunk,
        complete: () => resolve(),
      });
    });
  };
}

/** Where the rows begin, and the header above them if there is one. What is above that is a title. */
function findStart(rows: Row[]): { start: number; header: string[] | null } {
  const top = rows.slice(0, TOP_ROWS).map(({ cells }) => cells.slice(0, MOST_COLUMNS).filter(isFilled));
  const dated = top.map((cells) => cells.length > 1 && isDated(cells));
  const areWords = (cells: string[]) =>
    cells.length > 1 && !isDated(cells) && !cells.some((cell) => /^[\d\s.,:+-]+$/.test(cell));
  const scores = top.map((cells, index) => {
    const named = headingCount(cells);
    const namesDate =
      named > 1 && cells.some((cell) => meaningOf(cell) === 'date' || meaningOf(cell) === 'start');
    // "Started, 2026-01-01" may stand above such a header, and "Daily goal, 500" beside it.
    const fits = namesDate
      ? areWords(cells.slice(0, 2))
      : areWords(cells) && !dated.slice(0, index).includes(true);
    return fits ? named + (dated[index + 1] ? 1.5 : 0) : 0;
  });
  const at = scores.indexOf(Math.max(...scores));
  if (scores[at]! > 1) return { start: at + 1, header: rows[at]!.cells.map((cell) => cell.trim()) };
  return {
    start: Math.max(
      0,
      top.findIndex((cells) => cells.length > 1),
    ),
    header: null,
  };
}

export async function readTable(text: string, pause: Pause): Promise<Table> {
  const dialect = dialectOf(text);
  const split = rowSplitter(text, dialect);
  const tooMany = `The file has over ${formatNumber(MOST_ROWS)} rows. Split it, and import the parts in turn.`;
  const first: Row[] = [];
  const laterValues: string[] = [];
  let count = 0;
  await split(pause, (row) => {
    if (++count > MOST_ROWS + TOP_ROWS) throw new Error(tooMany);
    if (count <= SAMPLE_ROWS) first.push(row);
    else row.cells.slice(0, MOST_COLUMNS).forEach((cell, index) => (laterValues[index] ||= plainCell(cell)));
  });

  const { start, header } = findStart(first);
  if (count - start > MOST_ROWS) throw new Error(tooMany);
  if (count === start) throw new Error('The file has no rows to import.');
  const isData = ({ number, cells }: Row) =>
    number >= first[start]!.number && !header?.every((name, index) => plainCell(cells[index]) === name);
  const sample = first.filter(isData).map(({ cells }) => cells);
  const widths = sample.map(({ length }) => length).sort((a, b) => a - b);
  const width = header?.length ?? widths[(widths.length - 1) >> 1]!;
  if (width > MOST_COLUMNS)
    throw new Error(`The file has over ${MOST_COLUMNS} columns. Give each day a row.`);
  if (width < 2)
    throw new Error('The file has one column. Separate its cells with commas, semicolons or tabs.');
  const forEachRow: Table['forEachRow'] = (rest, take) => split(rest, (row) => isData(row) && take(row));
  return { header, width, delimiter: dialect.delimiter, sample, laterValues, forEachRow };
}

/** Reads every row, and lists those that `read` has a problem with. */
export function readEachRow(table: Table, { skipped }: Notices, pause: Pause, read: (row: Row) => void) {
  return table.forEachRow(pause, (row) => {
    try {
      read(row);
    } catch (problem) {
      if (!(problem instanceof RowProblem)) throw problem;
      skipped.push({ row: row.number, reason: problem.reason });
    }
  });
}

/** An unquoted 1,200 is two cells, and moves all that follow it. */
export function requireAligned({ cells }: Row, width: number): void {
  if (cells.slice(width).some(isFilled)) {
    throw new RowProblem(
      'It has more cells than the other rows. Put quotation marks around a cell with a comma.',
    );
  }
}
