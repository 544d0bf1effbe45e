import type { SessionFacts } from '../records';
import { currentDraftOf, draftProgressOf, type DraftedProject, type NumberedDraft } from './drafts';

/** Its target was under its length from the start, so the target is one to cut down to, and was never reached. */
export function beganOverTarget({
  goal,
  startCount,
  targetWords,
}: Pick<NumberedDraft, 'goal' | 'startCount' | 'targetWords'>): boolean {
  return goal === 'write' && targetWords !== null && startCount > targetWords;
}

/** Whether to offer "Start the next draft", and "Cut it down". */
export function draftOffersOf(
  project: DraftedProject,
  manuscript: { total: number; gained: number; sessions: readonly Pick<SessionFacts, 'phase'>[] },
): { next: boolean; cut: boolean } {
  if (project.status === 'complete' || project.status === 'archived') return { next: false, cut: false };
  const draft = currentDraftOf(project);
  const reached = draftProgressOf(draft, manuscript).toGo === 0;
  const broughtToEdit =
    draft.number === 1 &&
    draft.startCount > 0 &&
    manuscript.sessions.every(({ phase }) => phase === 'editing');
  return {
    next: reached || broughtToEdit,
    cut: draft.goal === 'write' && manuscript.total > (draft.targetWords ?? Infinity),
  };
}
