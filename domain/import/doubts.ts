import { formatCount, formatDuration, formatFullDate, formatNumber, formatSigned } from '../format';
import { follows } from '../sessions/counts';
import { knownSeconds } from '../sessions/measures';
import { isLeap, isTooFast, isUnderHalf, type ChangeLogs } from '../sessions/plausibility';
import { DAY_MS } from '../time-units';
import type { History } from './history';
import type { LogRow } from './log-rows';
import { forEachWithPauses, type Pause } from './pause';
import type { Notices } from './problems';

/** A wrong year puts a date about this far from the rows around it. */
const FAR_DAYS = 300;

/** Whether a row's date is far from those above and below it, which are near each other. */
function isStray(inFileOrder: LogRow[], index: number): boolean {
  const from = Math.max(0, Math.min(index - 1, inFileOrder.length - 3));
  const [a, b] = inFileOrder.slice(from, from + 3).filter((row) => row !== inFileOrder[index]);
  const areFar = (one: LogRow, other = inFileOrder[index]!) => Math.abs(one.day - other.day) > FAR_DAYS;
  return a !== undefined && b !== undefined && areFar(a) && areFar(b) && !areFar(a, b);
}

/** The session form's cautions, as far as a row can meet them. */
function doubtAbout({ session, day }: LogRow, days: ChangeLogs): string | undefined {
  const { wordsAdded, wordsEnd } = session;
  const seconds = knownSeconds(session) ?? 0;
  if (follows(session) && isUnderHalf(wordsEnd!, wordsEnd! - wordsAdded)) {
    return `Its total of ${formatNumber(wordsEnd!)} is under half of the ${formatNumber(wordsEnd! - wordsAdded)} before it.`;
  }
  if (isTooFast(wordsAdded, seconds)) {
    return `${formatCount(Math.abs(wordsAdded), 'word')} in ${formatDuration(seconds)} is very fast.`;
  }
  return isLeap(wordsAdded, day, days, 0)
    ? `${formatSigned(wordsAdded)} words is a leap for one session.`
    : undefined;
}

export async function noteDoubts(histories: History[], { doubtful }: Notices, pause: Pause): Promise<void> {
  const rows = histories.flatMap(({ entries }) => entries).sort((a, b) => a.number - b.number);
  const byDay = new Map<number, number>();
  for (const { day, session } of rows) byDay.set(day, (byDay.get(day) ?? 0) + session.wordsAdded);
  const days = [...byDay]
    .sort(([a], [b]) => a - b)
    .map(([day, wordsAdded]) => ({ wallStart: day * DAY_MS, wordsAdded }));
  await forEachWithPauses(rows, pause, (row, index) => {
    const reason = isStray(rows, index)
      ? `${formatFullDate(row.day)} is far from the dates around it.`
      : doubtAbout(row, [days]);
    if (reason) doubtful.push({ row: row.number, reason });
  });
}
