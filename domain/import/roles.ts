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

/** The role of each column, or null while the writer has yet to say. A chosen role leaves other columns. */
export function rolesOf(columns: Column[], chosen: Record<number, Role>): (Role | null)[] {
  const taken = new Set(Object.values(chosen));
  return columns.map(({ guesses }, index) => {
    const open = guesses.filter((role) => role === 'unused' || !taken.has(role));
    return chosen[index] ?? (open.length > 1 ? null : (open[0] ?? 'unused'));
  });
}

export function withRole(chosen: Record<number, Role>, index: number, role: Role): Record<number, Role> {
  const others = Object.entries(chosen).map(([other, held]) => [other, held === role ? 'unused' : held]);
  return { ...Object.fromEntries(others), [index]: role };
}
