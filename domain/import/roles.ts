/** What a column can be taken for, with its label. */
export const ROLES = {
  unused: 'Not used',
  date: 'Date',
  change: 'Words written',
  total: 'Running total',
  wordsStart: 'Words at start',
  added: 'Words added, before cuts',
  cut: 'Words cut',
  revised: 'Words revised',
  start: 'Start time',
  end: 'End time',
  hours: 'Hours',
  minutes: 'Minutes',
  seconds: 'Seconds',
  pausedMinutes: 'Paused minutes',
  pausedSeconds: 'Paused seconds',
  phase: 'Phase',
  project: 'Project',
  place: 'Place',
  notes: 'Notes',
  measure: 'What is counted',
} as const;
export type Role = keyof typeof ROLES;

export interface Column {
  name: string;
  /** Its first value. */
  example: string;
  /** What it is taken for or, where the file does not say, what it may be. */
  guesses: Role[];
}

export const WORDS: Role[] = ['change', 'total', 'added'];
export const LENGTHS: Role[] = ['hours', 'minutes', 'seconds'];

/**
 * The role of each column, or null while the writer has yet to say. Once the words or the length are settled,
 * no other column is asked about as holding them.
 */
export function rolesOf(columns: Column[], chosen: Record<number, Role>): (Role | null)[] {
  const picked = Object.values(chosen).filter((role) => role !== 'unused');
  const sure = columns.flatMap(({ guesses }, index) =>
    guesses.length === 1 && !chosen[index] ? guesses : [],
  );
  const settled = [...picked, ...sure];
  const closed = settled.flatMap((role) => [WORDS, LENGTHS].find((kind) => kind.includes(role)) ?? role);
  return columns.map(({ guesses }, index) => {
    if (chosen[index]) return chosen[index];
    if (guesses.length === 1) return picked.includes(guesses[0] as never) ? 'unused' : guesses[0]!;
    return closed.includes(guesses[0]!) ? 'unused' : null;
  });
}

export function withRole(chosen: Record<number, Role>, index: number, role: Role): Record<number, Role> {
  const others = Object.entries(chosen).map(([other, held]) => [other, held === role ? 'unused' : held]);
  return { ...Object.fromEntries(others), [index]: role };
}
