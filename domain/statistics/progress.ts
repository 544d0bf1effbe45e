import type { Project, SessionFacts } from '../records';

export function projectTotal(
  project: Pick<Project, 'startCount'>,
  sessions: readonly SessionFacts[],
): number {
  let total = project.startCount;
  for (let index = 0; index < sessions.length; index++) total += sessions[index]!.wordsAdded;
  return total;
}

export function progressPercent(total: number, targetWords: number | null): number | null {
  return targetWords === null ? null : Math.min(100, Math.max(0, (total * 100) / targetWords));
}
