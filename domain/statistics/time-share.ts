import { PHASES, byPhase, type Phase } from '../phases';

export type TimeShare = Record<Phase, number>;

/** Percentages, or null when no time was spent. */
export function timeShareOf(timeIn: (phase: Phase) => number): TimeShare | null {
  const whole = PHASES.reduce((sum, phase) => sum + timeIn(phase), 0);
  return whole === 0 ? null : byPhase((phase) => (timeIn(phase) * 100) / whole);
}

/** Rounds by largest remainder, so that the four still add up to 100. */
export function wholePercents(share: TimeShare): TimeShare {
  const spare = 100 - PHASES.reduce((sum, phase) => sum + Math.floor(share[phase]), 0);
  const roundedUp = [...PHASES].sort((a, b) => (share[b] % 1) - (share[a] % 1)).slice(0, spare);
  return byPhase((phase) => Math.floor(share[phase]) + (roundedUp.includes(phase) ? 1 : 0));
}
