import { dayOf, type Calendar } from '../calendar';
import { capitalise, formatCount, formatNearDate, formatNumber } from '../format';
import type { Phase } from '../phases';
import type { DraftGoal, DraftProgress, NumberedDraft } from './drafts';

interface GoalWording {
  /** As it is chosen. */
  choice: string;
  /** As it is listed. */
  noun: string;
  /** After a number that is done. */
  unit: string;
  /** After a number that is not. */
  toGo: string;
  /** The phase in which such a draft is mostly worked. */
  phase: Phase;
}

export const DRAFT_WORDING: Record<DraftGoal, GoalWording> = {
  write: { choice: 'Write it again', noun: 'rewrite', unit: 'words', toGo: 'to go', phase: 'writing' },
  revise: { choice: 'Revise it', noun: 'revision', unit: 'revised', toGo: 'to revise', phase: 'editing' },
  cut: { choice: 'Cut it down', noun: 'cut', unit: 'cut', toGo: 'to cut', phase: 'editing' },
};

export const draftName = ({ number }: Pick<NumberedDraft, 'number'>) => `Draft ${number}`;

/** "500 words", "2,600 revised" or "207 cut". */
export function formatGain(goal: DraftGoal, gain: number): string {
  return goal === 'write' ? formatCount(gain, 'word') : `${formatNumber(gain)} ${DRAFT_WORDING[goal].unit}`;
}

/** "50,650" and "of 92,000 revised". A cut's target is a length, so it is shown as the words that must go. */
export function describeProgress(
  { goal, targetWords }: Pick<NumberedDraft, 'goal' | 'targetWords'>,
  { done, toGo }: Pick<DraftProgress, 'done' | 'toGo'>,
): { figure: string; rest: string } {
  if (goal === 'cut') {
    const cut = Math.max(0, done);
    return { figure: formatNumber(cut), rest: toGo ? `of ${formatGain(goal, cut + toGo)}` : 'words cut' };
  }
  const untargeted = done === 1 ? 'word' : 'words';
  return {
    figure: formatNumber(done),
    rest: targetWords === null ? untargeted : `of ${formatGain(goal, targetWords)}`,
  };
}

/** "Revision, from 3 Jan". */
export function describeLaterDraft(
  { goal, startedAt }: Pick<NumberedDraft, 'goal' | 'startedAt'>,
  calendar: Calendar,
): string {
  const start = formatNearDate(dayOf(startedAt, calendar), calendar.today);
  return `${capitalise(DRAFT_WORDING[goal].noun)}, from ${start}`;
}
