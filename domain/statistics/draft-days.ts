import type { Day, DayRules } from '../calendar';
import { gainOf, type NumberedDraft } from '../drafts/drafts';
import type { Session, SessionFacts } from '../records';
import { countedAtOf } from '../sessions/counts';
import { sessionDay } from '../sessions/days';

export type DraftSession = SessionFacts & Pick<Session, 'countedAt'>;

/** Whether a session belongs to the current draft. */
export const isInDraft = (current: NumberedDraft, session: DraftSession) =>
  countedAtOf(session) >= current.startedAt;

/** What the current draft's own sessions did on one day. */
export interface DraftDay {
  day: Day;
  gain: number;
  /** How far the manuscript's total moved, jumps included. */
  totalMove: number;
  hasWriting: boolean;
}

/** The current draft's active days, latest first, until those found are enough. `sessions` are in the order of days. */
export function draftDaysOf(
  current: NumberedDraft,
  sessions: readonly DraftSession[],
  rules: DayRules,
  areEnough: (found: readonly DraftDay[]) => boolean = () => false,
): DraftDay[] {
  const found: DraftDay[] = [];
  let earliest: DraftDay | undefined;
  for (let index = sessions.length - 1; index >= 0; index--) {
    const session = sessions[index]!;
    if (!isInDraft(current, session)) continue;
    const day = sessionDay(session, rules);
    if (earliest?.day !== day) {
      if (earliest && areEnough(found)) break;
      found.push((earliest = { day, gain: 0, totalMove: 0, hasWriting: false }));
    }
    earliest.gain += gainOf(current.goal, session);
    earliest.totalMove += session.wordsAdded + (session.uncredited ?? 0);
    earliest.hasWriting ||= session.phase === 'writing';
  }
  return found;
}
