import type { Phase } from '../phases';
import type { SessionFacts } from '../records';
import { cutOf } from '../sessions/counts';
import { durationMs } from '../sessions/measures';
import { HOUR_MS, MINUTE_MS } from '../time-units';
import { SHORTEST_MS_WITH_SPEED, speedOf, type Totals } from './totals';

/** The first three are words an hour, and the last is minutes a session. */
export type PaceKind = 'netWords' | 'wordsRevised' | 'wordsChanged' | 'sessionMinutes';

/** How a phase's pace is measured. Paces that are compared must share a kind, so give the totals of them all. */
export function paceKindOf(phase: Phase, totals: Totals): PaceKind {
  if (phase === 'research') return 'sessionMinutes';
  if (phase !== 'editing') return 'netWords';
  return totals.revisingMs > 0 ? 'wordsRevised' : 'wordsChanged';
}

export function sessionsWithPace(kind: PaceKind, totals: Totals): number {
  return kind === 'wordsRevised' ? totals.revisingSessions : totals.sessions - totals.brief.sessions;
}

const per = (amount: number, base: number) => (base === 0 ? null : amount / base);

/** Over the sessions of a minute or more; null if there is none. */
export function paceOf(kind: PaceKind, totals: Totals): number | null {
  const ms = totals.ms - totals.brief.ms;
  switch (kind) {
    case 'netWords':
      return speedOf(totals);
    case 'wordsRevised':
      return per((totals.revised - totals.brief.revised) * HOUR_MS, totals.revisingMs);
    case 'wordsChanged': {
      const cut = totals.cut - totals.brief.cut;
      const added = totals.words - totals.brief.words + cut;
      return per((added + cut) * HOUR_MS, ms);
    }
    case 'sessionMinutes':
      return per(ms / MINUTE_MS, sessionsWithPace(kind, totals));
  }
}

/** What `paceOf` gives for one session. */
export function sessionPaceOf(kind: PaceKind, session: SessionFacts): number | null {
  const ms = durationMs(session);
  if (ms < SHORTEST_MS_WITH_SPEED || session.timing === 'none') return null;
  if (kind === 'sessionMinutes') return ms / MINUTE_MS;
  if (kind === 'netWords') return (session.wordsAdded * HOUR_MS) / ms;
  const words = kind === 'wordsRevised' ? session.wordsRevised : session.wordsAdded + 2 * cutOf(session);
  return words === null ? null : (words * HOUR_MS) / ms;
}
