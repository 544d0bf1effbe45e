import { formatSigned } from '../format';
import { sessionFields } from '../records';
import { follows } from '../sessions/counts';
import type { LogRow } from './log-rows';
import { forEachWithPauses, type Pause } from './pause';
import type { Notices } from './problems';

/** What a log says of one project. */
export interface History {
  /** Blank for the project that the writer chose. */
  title: string;
  /** The count before the first entry, where the log has totals. */
  opening: number | null;
  /** Oldest first. Each session's `wordsAdded` is its change by the log's own totals, and keys are unique. */
  entries: LogRow[];
}

function isNewestFirst(rows: LogRow[]): boolean {
  let rises = 0;
  for (let index = 1; index < rows.length; index++) {
    const [a, b] = [rows[index - 1]!, rows[index]!];
    rises += Math.sign(b.day - a.day || (a.at !== null && b.at !== null ? b.at - a.at : 0));
  }
  return rises < 0;
}

/** A row with no time of day stays after the row before it. */
function inOrder(rows: LogRow[]): LogRow[] {
  const lastOnDay = new Map<number, number>();
  const placed = rows.map((row) => {
    const at = row.at ?? lastOnDay.get(row.day) ?? 0;
    lastOnDay.set(row.day, at);
    return { row, at };
  });
  return placed.sort((a, b) => a.row.day - b.row.day || a.at - b.at).map(({ row }) => row);
}

const isBareTotal = ({ session }: LogRow) => follows(session) && session.timing === 'none';
const sumOrNull = (a: number | null, b: number | null) => (a ?? 0) + (b ?? 0) || null;

/** The two as one entry, if they are totals of one day with no length and nothing of either is lost. */
function merged(earlier: LogRow | undefined, later: LogRow): LogRow | null {
  if (!earlier || earlier.day !== later.day || !isBareTotal(earlier) || !isBareTotal(later)) return null;
  const [a, b] = [earlier.session, later.session];
  const notes = a.notes.includes(b.notes) ? a.notes : `${a.notes}\n${b.notes}`.trim();
  if (a.phase !== b.phase || (notes !== a.notes && !sessionFields.shape.notes.safeParse(notes).success))
    return null;
  const session = {
    ...b,
    notes,
    placeName: a.placeName ?? b.placeName,
    wordsAdded: a.wordsAdded + b.wordsAdded,
    wordsCut: sumOrNull(a.wordsCut, b.wordsCut),
    wordsRevised: sumOrNull(a.wordsRevised, b.wordsRevised),
  };
  return { ...later, session };
}

/** A day off must not lengthen a streak. Research and outlining are work even with no words. */
function isWork({ session }: LogRow): boolean {
  const { wordsAdded, wordsCut, wordsRevised, timing, phase } = session;
  const needsNoWords = (phase === 'research' || phase === 'outlining') && !follows(session);
  return Boolean(wordsAdded || wordsCut || wordsRevised) || timing !== 'none' || needsNoWords;
}

/** Why a row is no news of the manuscript, whose count by the log's totals is `running`. */
function whyIgnored({ session, change }: LogRow, running: number | null): string | undefined {
  if (!running || running < 0) return undefined;
  if (follows(session) && session.wordsEnd === 0 && change !== -running)
    return 'Its total is 0, which would cut every word.';
  // A formula takes a blank total for 0.
  return session.wordsEnd === null && change === -running
    ? 'Its total is blank, and it would cut every word.'
    : undefined;
}

async function historyOf(rows: LogRow[], { skipped, adjusted }: Notices, pause: Pause): Promise<History> {
  const entries: LogRow[] = [];
  const seen = new Map<string, { times: number; row: number }>();
  let opening: number | null = null;
  /** Counts from 0 until the first total says where the log began. */
  let running = 0;

  await forEachWithPauses(inOrder(rows), pause, (row) => {
    const { session } = row;
    const { wordsEnd } = session;
    const { times, row: first } = seen.get(row.key) ?? { times: 0, row: row.number };
    // Two sprints of 500 words on one day are likely; two at the same minute are not.
    const repeats = times > 0 && row.at !== null && !isBareTotal(row);
    const ignored = repeats
      ? `It repeats row ${first}.`
      : whyIgnored(row, opening === null && wordsEnd === null ? null : running);
    if (ignored) return void skipped.push({ row: row.number, reason: ignored });
    seen.set(row.key, { times: times + 1, row: first });

    let change = row.change ?? 0;
    if (follows(session)) {
      change = opening === null ? Math.min(change, wordsEnd!) : wordsEnd! - running;
      session.countJumped = opening === null && row.change === null;
    }
    if (row.change !== null && row.change !== change) {
      const reason = `Its total makes it ${formatSigned(change)}, not ${formatSigned(row.change)}.`;
      adjusted.push({ row: row.number, reason });
    }
    row.isOtherText = opening !== null && (session.wordsStart ?? running) !== running;
    if (wordsEnd !== null) opening ??= Math.max(0, wordsEnd - change - running);
    running = wordsEnd ?? running + change;
    row.key += `#${times}`;
    session.wordsAdded = change;
    const joined = merged(entries.at(-1), row);
    if (joined) entries.pop();
    entries.push(joined ?? row);
  });

  for (const entry of entries) {
    if (entry.session.notes && !isWork(entry)) {
      skipped.push({ row: entry.number, reason: 'It has a note, but no words and no time.' });
    }
  }
  return { title: rows[0]!.projectTitle, opening, entries: entries.filter(isWork) };
}

export const titleKey = (title: string) => title.normalize().toLowerCase().replace(/\s+/g, ' ');

/** Takes the rows over, and changes them. */
export async function historiesOf(rows: LogRow[], notices: Notices, pause: Pause): Promise<History[]> {
  const byProject = new Map<string, LogRow[]>();
  await forEachWithPauses(isNewestFirst(rows) ? rows.toReversed() : rows, pause, (row) => {
    const key = titleKey(row.projectTitle);
    if (!byProject.has(key)) byProject.set(key, []);
    byProject.get(key)!.push(row);
  });
  const histories = [];
  for (const own of byProject.values()) histories.push(await historyOf(own, notices, pause));
  return histories;
}
