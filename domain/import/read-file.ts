import { plainCell } from './cells';
import { possibleOrders, swappableDate, type DateOrder } from './dates';
import { decode } from './decode';
import { noteDoubts } from './doubts';
import { guessColumns } from './guess-columns';
import { historiesOf, type History } from './history';
import { readLogRows, type Clock } from './log-rows';
import { exportDateColumns, isOwnExport, readBackup, type Backup } from './own-export';
import type { Pause } from './pause';
import type { Notices } from './problems';
import { rolesOf, type Column, type Role } from './roles';
import { readTable, type Table } from './table';

export interface ImportFile {
  name: string;
  table: Table;
  /** Null for the app's own export, whose columns are known. */
  columns: Column[] | null;
}

/** What the writer has said about the file. */
export interface Answers {
  roles: Record<number, Role>;
  dateOrder?: DateOrder;
}

export interface DateQuestion {
  /** A date of the file that reads in more than one way. */
  example: string;
  orders: DateOrder[];
}

export type Content = Notices & ({ backup: Backup } | { histories: History[] });

export interface Reading {
  /** Stays once it is answered, so that the answer can be changed. */
  dateQuestion: DateQuestion | null;
  /** What the columns lack for any row to be a session. */
  lack?: string;
  /** Null while something is lacking or unanswered. */
  content: Content | null;
}

export async function openFile(name: string, bytes: Uint8Array, pause: Pause): Promise<ImportFile> {
  const table = await readTable(decode(bytes), pause);
  await pause();
  return { name, table, columns: isOwnExport(table) ? null : guessColumns(table) };
}

const DATED: Role[] = ['date', 'start', 'end'];
const MEASURED: Role[] = ['change', 'total', 'added', 'cut', 'revised', 'end', 'hours', 'minutes', 'seconds'];

function lackOf(roles: (Role | null)[]): string | undefined {
  const has = (wanted: Role[]) => roles.some((role) => role !== null && wanted.includes(role));
  if (!has(DATED)) return 'No column holds dates. Each row needs one, written like 2026-03-14.';
  return has(MEASURED) || roles.includes(null) ? undefined : 'No column holds words or minutes.';
}

async function dateOrdersOf(table: Table, columns: number[], pause: Pause): Promise<DateQuestion> {
  const dates = new Set<string>();
  await table.forEachRow(pause, ({ cells }) => {
    for (const index of columns) {
      const date = swappableDate(plainCell(cells[index]));
      if (date) dates.add(date);
    }
  });
  const differs = (date: string) => Number(date.split('/')[0]) !== Number(date.split('/')[1]);
  const example = [...dates].find(differs) ?? [...dates][0] ?? '';
  return { example, orders: possibleOrders([...dates]) };
}

export async function readFile(
  { table, columns }: ImportFile,
  answers: Answers,
  clock: Clock,
  pause: Pause,
): Promise<Reading> {
  const roles = rolesOf(columns ?? [], answers.roles);
  const dateColumns = columns ? DATED.map((role) => roles.indexOf(role)) : exportDateColumns(table);
  const dates = await dateOrdersOf(table, dateColumns, pause);
  const dateQuestion = dates.orders.length > 1 ? dates : null;
  const dateOrder = answers.dateOrder ?? (dateQuestion ? undefined : dates.orders[0]);
  const lack = columns ? lackOf(roles) : undefined;
  if (!dateOrder || lack || !roles.every((role) => role !== null))
    return { dateQuestion, lack, content: null };

  const notices: Notices = { doubtful: [], skipped: [], adjusted: [] };
  if (!columns) {
    const backup = await readBackup(table, { dateOrder, timeZone: clock.timeZone }, notices, pause);
    return { dateQuestion, content: { ...notices, backup } };
  }
  const rows = await readLogRows(table, { roles, dateOrder }, clock, notices, pause);
  const histories = await historiesOf(rows, notices, pause);
  await noteDoubts(histories, notices, pause);
  return { dateQuestion, content: { ...notices, histories } };
}
