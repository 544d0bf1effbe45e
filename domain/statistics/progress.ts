import type { Project, SessionFacts } from '../records';

/** With `before`, the total as it stood at that instant. */
export function projectTotal(
  project: Pick<Project, 'startCount'>,
  sessions: readonly SessionFacts[],
  before = Infinity,
): number {
  let total = project.startCount;
  for (let index = 0; index < sessions.length; index++) {
    const session = sessions[index]!;
    if (session.startAt < before) total += session.wordsAdded;
  }
  return total;
}

export function progressPercent(total: number, targetWords: number | null): number | null {
  return targetWords === null ? null : Math.min(100, Math.max(0, (total * 100) / targetWords));
}
