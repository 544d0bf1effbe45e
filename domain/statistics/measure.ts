import { byPhase, type Phase } from '../phases';
import type { SessionFacts } from '../records';
import { cutOf } from '../sessions/counts';
import { SHORTEST_SECONDS_WITH_SPEED, knownSeconds, speedOf, wordsPerHour } from '../sessions/measures';

/** What a phase's work is counted in: net words, words revised, words added plus words cut, or time. */
export type Measure = 'words' | 'revised' | 'changed' | 'time';
export type Measures = Record<Phase, Measure>;

/** How many sessions a phase has, how many of them added or cut, and how many give words revised. */
interface SessionCounts {
  sessions: number;
  changing: number;
  revising: number;
}

const ENOUGH_REVISING_SESSIONS = 8;

export function chooseMeasure(phase: Phase, { sessions, changing, revising }: SessionCounts): Measure {
  const isHalf = (count: number) => count > 0 && 2 * count >= sessions;
  if (phase === 'writing' || (phase === 'outlining' && isHalf(changing))) return 'words';
  if (phase !== 'editing') return 'time';
  if (revising >= ENOUGH_REVISING_SESSIONS || isHalf(revising)) return 'revised';
  return isHalf(changing) ? 'changed' : 'time';
}

/** Give all the sessions in view, with their changes worked out, so that no period changes a measure. */
export function measuresOf(sessions: readonly SessionFacts[]): Measures {
  const counts = byPhase(() => ({ sessions: 0, changing: 0, revising: 0 }));
  for (const { phase, wordsAdded, wordsCut, wordsRevised } of sessions) {
    counts[phase].sessions++;
    if (wordsAdded || wordsCut) counts[phase].changing++;
    if (wordsRevised) counts[phase].revising++;
  }
  return byPhase((phase) => chooseMeasure(phase, counts[phase]));
}

type Measured = Omit<SessionFacts, 'phase' | 'wallStart' | 'placeName' | 'latitude' | 'longitude'>;

/** Words, or seconds. Null where the session does not say: it has no time, no words revised or an unknown change. */
export function sessionAmountOf(measure: Measure, session: Measured): number | null {
  if (measure === 'time') return knownSeconds(session);
  if (measure === 'revised') return session.wordsRevised;
  if (session.changeUnknown) return null;
  return measure === 'words' ? session.wordsAdded : session.wordsAdded + 2 * cutOf(session);
}

/** Words an hour, or its minutes. Null under a minute, and where its words are not known. */
export function sessionPaceOf(measure: Measure, session: Measured): number | null {
  if (measure === 'words') return speedOf(session);
  const seconds = knownSeconds(session) ?? 0;
  if (measure === 'time') return seconds < SHORTEST_SECONDS_WITH_SPEED ? null : seconds / 60;
  const words =
    measure === 'changed' && session.speedWords === null ? null : sessionAmountOf(measure, session);
  return words === null ? null : wordsPerHour(words, seconds);
}
