import type { Phase } from '../phases';
import { HOUR_MS, MINUTE_MS } from '../time-units';
import { speedOf, type Totals } from './totals';

/** The first three are words an hour, and the last is minutes a session. */
export type PaceKind = 'netWords' | 'wordsRevised' | 'wordsChanged' | 'sessionMinutes';

/** How a phase's pace is measured. Paces that are compared must share a kind, so give the totals of them all. */
export function paceKindOf(phase: Phase, totals: Totals): PaceKind {
  if (phase === 'research') return 'sessionMinutes';
  if (phase !== 'editing') return 'netWords';
  return totals.revisingMs > 0 ? 'wordsRevised' : 'wordsChanged';
}

const per = (amount: number, base: number) => (base === 0 ? null : amount / base);

/** Over the sessions of a minute or more; null if there is none. */
export function paceOf(kind: PaceKind, totals: Totals): number | null {
  const ms = totals.ms - totals.briefMs;
  switch (kind) {
    case 'netWords':
      return speedOf(totals);
    case 'wordsRevised':
      return per((totals.revised - totals.briefRevised) * HOUR_MS, totals.revisingMs);
    case 'wordsChanged': {
      const cut = totals.cut - totals.briefCut;
      const added = totals.words - totals.briefWords + cut;
      return per((added + cut) * HOUR_MS, ms);
    }
    case 'sessionMinutes':
      return per(ms / MINUTE_MS, totals.sessions - totals.briefSessions);
  }
}
