import { byPhase, type Phase } from '../phases';
import type { SessionFacts } from '../records';
import { cutOf } from '../sessions/counts';
import { SHORTEST_SECONDS_WITH_SPEED, knownSeconds, speedOf, wordsPerHour } from '../sessions/measures';
import { HOUR_MS, MINUTE_MS } from '../time-units';
import { noTotals, secondsOf, type Amounts, type Totals } from './totals';

/** What a phase's work is counted in: net words, words revised, words added plus words cut, or time. */
export type Measure = 'words' | 'revised' | 'changed' | 'time';
export type Measures = Record<Phase, Measure>;

const ENOUGH_REVISING_SESSIONS = 8;

export function chooseMeasure(phase: Phase, totals: Totals): Measure {
  const { sessions, sessionsWithRevised: revising } = totals;
  const changing = sessions - totals.wordlessSessions;
  const isHalf = (count: number) => count > 0 && 2 * count >= sessions;
  if (phase === 'writing' || (phase === 'outlining' && isHalf(changing))) return 'words';
  if (phase !== 'editing') return 'time';
  if (revising >= ENOUGH_REVISING_SESSIONS || isHalf(revising)) return 'revised';
  return isHalf(changing) ? 'changed' : 'time';
}

export const MEASURES_OF_NO_SESSIONS = byPhase((phase) => chooseMeasure(phase, noTotals()));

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

/** Words, or seconds. */
export function amountOf(measure: Measure, totals: Amounts): number {
  if (measure === 'words') return totals.words;
  if (measure === 'time') return secondsOf(totals);
  return measure === 'revised' ? totals.revised : totals.words + 2 * totals.cut;
}

/** A pace is `work` ÷ `base`, over these `sessions`. Those of two groups can be added or subtracted. */
export interface PaceSums {
  work: number;
  base: number;
  sessions: number;
}

export function paceSumsOf(measure: Measure, totals: Totals): PaceSums {
  if (measure === 'revised')
    return {
      work: totals.revisingWords * HOUR_MS,
      base: totals.revisingMs,
      sessions: totals.revisingSessions,
    };
  if (measure === 'time') {
    const sessions = totals.sessions - totals.briefSessions;
    return { work: totals.ms - totals.briefMs, base: sessions * MINUTE_MS, sessions };
  }
  const cut = measure === 'changed' ? totals.cut - totals.speedlessCut : 0;
  return {
    work: (totals.words - totals.wordsOutsideSpeed + 2 * cut) * HOUR_MS,
    base: totals.ms - totals.speedlessMs,
    sessions: totals.sessions - totals.speedlessSessions,
  };
}

export const paceSumsWithout = (whole: PaceSums, part: PaceSums): PaceSums => ({
  work: whole.work - part.work,
  base: whole.base - part.base,
  sessions: whole.sessions - part.sessions,
});

export const paceOfSums = ({ work, base }: PaceSums) => (base === 0 ? null : work / base);

/** Words an hour, or minutes a session. Null if no session has a pace in this measure. */
export const paceOf = (measure: Measure, totals: Totals) => paceOfSums(paceSumsOf(measure, totals));
