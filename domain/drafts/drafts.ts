import type { Draft, Project, SessionFacts } from '../records';

export type DraftGoal = Draft['goal'];
type Targets = Pick<Draft, 'startCount' | 'targetWords' | 'deadline' | 'dailyGoalWords'>;
export type LaterDraft = Targets & Pick<Draft, 'id' | 'goal' | 'startedAt'>;

export const NO_TARGETS: Targets = { startCount: 0, targetWords: null, deadline: null, dailyGoalWords: null };

/** A project as screens read it: with its later drafts, in order. */
export type DraftedProject = Project & { drafts: readonly Draft[] };

export interface NumberedDraft extends Omit<LaterDraft, 'id'> {
  number: number;
  /** Null for draft 1, which is the project itself and starts before everything. */
  id: string | null;
}

export function byDraftOrder(a: Pick<Draft, 'id' | 'startedAt'>, b: Pick<Draft, 'id' | 'startedAt'>): number {
  return a.startedAt - b.startedAt || (a.id < b.id ? -1 : 1);
}

export function draftsOf(project: Targets & { drafts: readonly LaterDraft[] }): NumberedDraft[] {
  const { startCount, targetWords, deadline, dailyGoalWords, drafts } = project;
  const first = { startCount, targetWords, deadline, dailyGoalWords };
  return [
    { ...first, number: 1, id: null, goal: 'write', startedAt: -Infinity },
    ...drafts.map((draft, index) => ({ ...draft, number: index + 2 })),
  ];
}

export function currentDraftOf(project: Parameters<typeof draftsOf>[0]): NumberedDraft {
  return draftsOf(project).at(-1)!;
}

/** The draft that a session belongs to, given its place in the order of counts. */
export function draftAt(drafts: readonly NumberedDraft[], countedAt: number): NumberedDraft {
  return drafts.findLast(({ startedAt }) => startedAt <= countedAt)!;
}

/** How far a session, with its change worked out, brings a draft of this goal. */
export function gainOf(goal: DraftGoal, session: Pick<SessionFacts, 'wordsAdded' | 'wordsRevised'>): number {
  if (goal === 'revise') return session.wordsRevised ?? 0;
  return goal === 'cut' ? 0 - session.wordsAdded : session.wordsAdded;
}

export interface DraftProgress {
  done: number;
  /** Never below zero. Null, like the percentage, with no target. */
  toGo: number | null;
  percent: number | null;
}

/** `total` is the manuscript's, and `gained` the sum of the gains of the draft's sessions. */
export function draftProgressOf(
  { goal, targetWords }: Pick<Draft, 'goal' | 'targetWords'>,
  { total, gained }: { total: number; gained: number },
): DraftProgress {
  const done = goal === 'write' ? total : gained;
  if (targetWords === null) return { done, toGo: null, percent: null };
  const toGo = Math.max(0, goal === 'cut' ? total - targetWords : targetWords - done);
  const counted = Math.max(0, done);
  return { done, toGo, percent: toGo === 0 ? 100 : (counted * 100) / (counted + toGo) };
}
