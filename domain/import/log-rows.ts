import { NIL } from 'uuid';

import { dayOf, type DayRules } from '../calendar';
import { PHASES, type Phase } from '../phases';
import { projectSchema, sessionFields, type Session } from '../records';
import { blankSession } from '../sessions/blank-session';
import { timesWithoutClock } from '../sessions/days';
import { DAY_MS } from '../time-units';
import { nameCell, plainCell, readWholeNumber } from './cells';
import { momentReader, type DateOrder } from './dates';
import type { Pause } from './pause';
import { quoted, RowProblem, validated, type Notices, type Row } from './problems';
import type { Role } from './roles';
import { cellReaders } from './row-cells';
import { readRowTimes, type RowTimes } from './row-times';
import { readEachRow, requireAligned, type Table } from './table';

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
  /** Its own start is not the log's count before it, as with a new chapter's file. */
  isOtherText?: boolean;
  session: Session;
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
function datesOnly(dates: string[], read: ReturnType<typeof momentReader>): typeof read {
  if (dates.some((date) => (read(date)?.wall ?? 0) % DAY_MS !== 0)) return read;
  return (cell) => {
    const moment = read(cell);
    return moment && moment.wall % DAY_MS === 0 ? { ...moment, hasTime: false } : moment;
  };
}

/** The fields that a row could get wrong. The whole schema takes several times the time and memory. */
const COUNTS = ['wordsStart', 'wordsEnd', 'wordsAdded', 'wordsCut', 'wordsRevised'] as const;
const GIVEN = ['startAt', 'endAt', ...COUNTS, 'notes', 'placeName'] as const;

const LENGTH_COLUMNS = [
  ['hours', 'hours'],
  ['minutes', 'minutes'],
  ['seconds', 'seconds'],
  ['pausedMinutes', 'minutes'],
  ['pausedSeconds', 'seconds'],
] as const;

export async function readLogRows(
  table: Table,
  { roles, dateOrder }: { roles: Role[]; dateOrder: DateOrder },
  clock: Clock,
  notices: Notices,
  pause: Pause,
): Promise<LogRow[]> {
  const cells = cellReaders(table, roles);
  const { raw, text } = cells;
  const read = momentReader(dateOrder);
  const dates = table.sample.map((row) => plainCell(row[roles.indexOf('date')]));
  const readMoment = roles.includes('start') || !roles.includes('date') ? read : datesOnly(dates, read);
  const used = roles.filter((role) => role !== 'unused');
  // novelWriter's "Words Changed" includes its notes, so it only says where the first total began.
  const countsNotes = roles.includes('total') && table.header?.some((name) => /^note words$/i.test(name));
  const today = dayOf(clock.now, clock);
  const blank = {
    ...blankSession(NIL, NIL, 'writing', clock.timeZone),
    ...timesWithoutClock(today, null, clock.timeZone),
    source: 'manual' as const,
    updatedAt: 0,
    deletedAt: null,
  };
  const found: LogRow[] = [];
  let sumOfChanges = 0;

  function isSum(row: Row): boolean {
    const date = text(row, 'date') || text(row, 'start');
    const label = plainCell(row.cells.find((cell) => cell.trim() !== ''));
    const unlabelled =
      date === '' && found.length > 1 && readWholeNumber(text(row, 'change')) === sumOfChanges;
    return unlabelled || SUM_LABEL.test(date || label);
  }

  await readEachRow(table, notices, pause, (row) => {
    if (isSum(row) || used.every((role) => text(row, role) === '')) return;
    const sum = row.cells.find((cell) => PERIOD_SUM.test(cell));
    if (sum) throw new RowProblem(`${quoted(sum)} marks it as a sum of other rows.`);
    const split = cells.splitNumber(row);
    if (split)
      throw new RowProblem(`${quoted(split)} may be one number or two cells. Quote it if it is one.`);
    requireAligned(row, table.width);
    const lengths = LENGTH_COLUMNS.map(([role, unit]) => cells.seconds(row, role, unit));
    const unread = LENGTH_COLUMNS[lengths.findIndex(Number.isNaN)]?.[0];
    const [hours = 0, minutes = 0, seconds = 0, paused = 0, idle = 0] = lengths;
    const { day, at, times, dropped, key } = readRowTimes(
      {
        date: text(row, 'date'),
        start: text(row, 'start'),
        end: text(row, 'end'),
        seconds: hours + minutes + seconds || null,
        pausedSeconds: paused + idle || 0,
      },
      readMoment,
      clock,
    );
    const { change, counts } = cells.counts(row);
    if (day > today || (times.timing === 'clock' ? times.endAt : (at ?? 0)) > clock.now) {
      // A calendar that is filled in ahead has days with nothing in them, or with the last total again.
      const totalMoves = counts.wordsEnd && counts.wordsEnd !== found.at(-1)?.session.wordsEnd;
      if (change || totalMoves || times.timing !== 'none') throw new RowProblem('It is in the future.');
      return;
    }

    const phaseText = text(row, 'phase');
    const phase = phaseNamedIn(phaseText);
    // Spreading three objects into one is several times slower.
    const session: Session = Object.assign({ ...blank }, times, counts, {
      phase: phase ?? 'writing',
      wordsAdded: change ?? 0,
      notes: raw(row, 'notes').trim(),
      placeName: nameCell(raw(row, 'place')) || null,
    });
    for (const name of GIVEN) {
      if (session[name])
        Object.assign(session, { [name]: validated<unknown>(sessionFields.shape[name], session[name]) });
    }
    const title = nameCell(raw(row, 'project'));
    const projectTitle = title && validated(projectSchema.shape.title, title);
    const unknownPhase = phaseText && !phase && `${quoted(phaseText)} names no phase, so it is Writing.`;
    const noLength = unread && `${quoted(text(row, unread))} is not a length, so the row comes without it.`;
    for (const reason of [noLength, dropped, unknownPhase])
      if (reason) notices.adjusted.push({ row: row.number, reason });
    const short = cells.shortNumber(row);
    const doubt = short && `${quoted(short)} is read as ${readWholeNumber(short)}. Is a digit missing?`;
    if (doubt) notices.doubtful.push({ row: row.number, reason: doubt });
    sumOfChanges += change ?? 0;
    const content = [key, counts.wordsEnd === null ? change : `=${counts.wordsEnd}`].join();
    found.push({ number: row.number, projectTitle, day, at, key: content, change, session });
  });
  if (countsNotes) {
    const first = found.reduce((a, b) => (b.session.startAt < a.session.startAt ? b : a), found[0]!);
    for (const row of found) if (row !== first) row.change = null;
  }
  return found;
}
