import { FIRST_PREFERENCES } from '@/domain/account/preferences';
import { isoOfDay } from '@/domain/calendar';
import type { DateOrder } from '@/domain/import/dates';
import { idResolver } from '@/domain/import/ids';
import type { Clock } from '@/domain/import/log-rows';
import { neverPause } from '@/domain/import/pause';
import type { Plan } from '@/domain/import/plan';
import { planImport } from '@/domain/import/plan-import';
import { quoted } from '@/domain/import/problems';
import { openFile, readFile, type Reading } from '@/domain/import/read-file';
import { ROLES, rolesOf, withRole, type Column, type Role } from '@/domain/import/roles';
import { sessionDay } from '@/domain/sessions/days';
import { knownSeconds } from '@/domain/sessions/measures';

export interface Options {
  dates?: DateOrder;
  counts?: 'change' | 'total';
  /** Each is `NAME=ROLE`. */
  column?: string[];
}

const holdsWords = ({ guesses }: Column) => guesses.includes('change') || guesses.includes('total');

/** The column that `--counts` speaks of: the only one of words, or else the only one in doubt. */
function countColumn(columns: Column[]): number {
  const words = columns.filter(holdsWords);
  const meant =
    words.length === 1
      ? words
      : words.filter(({ guesses }) => guesses.includes('change') && guesses.includes('total'));
  return meant.length === 1 ? columns.indexOf(meant[0]!) : -1;
}

function chosenRoles(columns: Column[], { counts, column = [] }: Options): Record<number, Role> {
  let chosen: Record<number, Role> =
    counts && countColumn(columns) >= 0 ? { [countColumn(columns)]: counts } : {};
  for (const option of column) {
    const [, name = '', role = ''] = /^(.*)=(.*)$/.exec(option) ?? [];
    const index = columns.findIndex((each) => each.name.toLowerCase() === name.trim().toLowerCase());
    if (!Object.hasOwn(ROLES, role)) throw new Error(`--column takes NAME=${Object.keys(ROLES).join('|')}.`);
    if (index < 0) throw new Error(`There is no column ${quoted(name)}.`);
    chosen = withRole(chosen, index, role as Role);
  }
  return chosen;
}

function questionsOf(
  columns: Column[],
  chosen: Record<number, Role>,
  { dateQuestion, lack }: Reading,
  { dates }: Options,
) {
  if (lack) return [lack];
  const questions = rolesOf(columns, chosen).flatMap((role, index) => {
    const { name, guesses } = columns[index]!;
    if (role !== null) return [];
    return index === countColumn(columns) && guesses.includes('change')
      ? `Nothing says whether ${quoted(name)} is a change or a running total. Add --counts change|total.`
      : `Nothing says what ${quoted(name)} holds. Add --column '${name}=${guesses.join('|')}'${holdsWords(columns[index]!) ? ', as --counts cannot say' : ''}.`;
  });
  if (dateQuestion && !dates) {
    const { example, orders } = dateQuestion;
    questions.push(
      `The day and month of ${quoted(example)} could be swapped. Add --dates ${orders.join('|')}.`,
    );
  }
  return questions;
}

function summaryOf({ projects, skipped }: Plan, clock: Clock) {
  const sessions = projects.flatMap((plan) => plan.sessions);
  const days = new Map<number, number>();
  for (const session of sessions) {
    const day = sessionDay(session, clock);
    days.set(day, (days.get(day) ?? 0) + session.wordsAdded);
  }
  const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);
  return {
    sessions: sessions.length,
    startCount: sum(projects.map(({ project }) => project.startCount)),
    totalWords: sum(projects.map(({ total }) => total)),
    totalSeconds: sum(sessions.map((session) => knownSeconds(session) ?? 0)),
    days: Object.fromEntries(
      [...days].sort(([a], [b]) => a - b).map(([day, words]) => [isoOfDay(day), words]),
    ),
    skipped,
  };
}

/** What the file would bring into an empty account. Where the app would ask, it throws and names the option. */
export async function summariseImport(bytes: Uint8Array, options: Options, clock: Clock) {
  const file = await openFile('', bytes, neverPause);
  const columns = file.columns ?? [];
  const roles = chosenRoles(columns, options);
  const reading = await readFile(file, { roles, dateOrder: options.dates }, clock, neverPause);
  if (!reading.content) throw new Error(questionsOf(columns, roles, reading, options).join('\n'));

  const account = {
    projects: [],
    sessions: new Map(),
    preferences: FIRST_PREFERENCES,
    resolve: idResolver([], clock.now),
  };
  const plan = await planImport(
    reading.content,
    account,
    { project: { title: 'Imported' } },
    clock,
    neverPause,
  );
  const { dayEndHour = clock.dayEndHour } = plan.preferences;
  return {
    summary: summaryOf(plan, { ...clock, dayEndHour }),
    doubtful: plan.doubtful,
    adjusted: plan.adjusted,
  };
}
