import { NIL } from 'uuid';

import { dayOf, type DayRules } from '../calendar';
import { PHASES, type Phase } from '../phases';
import { projectSchema, sessionSchema, type RecordInput, type Session } from '../records';
import { blankSession } from '../sessions/blank-session';
import { DAY_MS } from '../time-units';
import { nameCell, plainCell, readWords } from './cells';
import { momentReader, type DateOrder } from './dates';
import type { Pause } from './pause';
import { quoted, readEachRow, RowProblem, validated, type Notices, type Row } from './problems';
import type { Role } from './roles';
import { cellReaders, readCounts, splitNumberFinder, type Cells } from './row-cells';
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
const SUM_LABEL = /^(\w+ ){0,2}((sub)?totals?|sum|summe|gesamt|average|avg|mean)\b/i;
/** A whole cell, on a row that has the last date of its week or month. */
const PERIOD_SUM =
  /^\s*(((week|month)(ly)?( \d+)?|grand) (sub)?total|subtotal|total for (the )?(week|month)):?\s*$/i;

/** "Editing, draft 2" is Editing. */
function phaseNamedIn(text: string): Phase | undefined {
  const named = PHASES.filter((phase) => PHASE_WORDS[phase].test(text));
  return named.find((phase) => phase !== 'writing') ?? named[0];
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
    const label = plainCell(row.cells.find((cell) => cell.trim() !== ''));
    const unlabelled = date === '' && found.length > 1 && readWords(text(row, 'change')) === sumOfChanges;
    return unlabelled || SUM_LABEL.test(date || label);
  }

  await readEachRow(table.rows, notices, pause, (row) => {
    if (isSum(row) || roles.every((role) => role === 'unused' || text(row, role) === '')) return;
    const sum = row.cells.find((cell) => PERIOD_SUM.test(cell));
    if (sum) throw new RowProblem(`${quoted(sum)} marks it as a sum of other rows.`);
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
    const { change, counts } = readCounts(row, cells);
    if (day > today || (times.timing === 'clock' ? times.endAt : (at ?? 0)) > clock.now) {
      // A calendar that is filled in ahead has days with nothing in them, or with the last total again.
      const totalMoves = counts.wordsEnd && counts.wordsEnd !== found.at(-1)?.session.wordsEnd;
      if (change || totalMoves || times.timing !== 'none') throw new RowProblem('It is in the future.');
      return;
    }

    const phaseText = text(row, 'phase');
    const phase = phaseNamedIn(phaseText);
    const fields = blankSession(NIL, NIL, phase ?? 'writing', clock.timeZone);
    // Spreading four objects into one is several times slower.
    Object.assign(fields, times, counts, {
      wordsAdded: change ?? 0,
      notes: row.cells[roles.indexOf('notes')]?.trim() ?? '',
      placeName: nameCell(row.cells[roles.indexOf('place')]) || null,
      source: 'manual',
      updatedAt: 0,
      deletedAt: null,
    });
    const session = validated(sessionSchema, fields);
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
