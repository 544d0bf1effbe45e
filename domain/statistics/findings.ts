import { PHASES, byPhase, type Phase, type PhaseFilter } from '../phases';
import type { PaceKind } from './pace';
import { FEWEST_SESSIONS, phasePaceOf } from './pace-groups';
import type { Tally } from './tally';

/** Not length: a writer who stops at a quota has short sessions because they were fast. */
export const FINDING_FACTORS = ['timeOfDay', 'dayType', 'place'] as const;
export type FindingFactor = (typeof FINDING_FACTORS)[number];

export interface Finding {
  phase: Phase;
  kind: PaceKind;
  factor: FindingFactor;
  group: string;
  /** `pace` ÷ `restPace`, both of which are above 0. */
  ratio: number;
  pace: number;
  sessions: number;
  restPace: number;
  restSessions: number;
}

export type Outcome = 'found' | 'noClearDifference' | 'tooLittle';

export interface Findings {
  /** The strongest first. Under All, each phase's strongest. */
  findings: Finding[];
  outcomes: Record<FindingFactor, Outcome>;
}

function phaseFindingsOf(tally: Tally, phase: Phase): Findings {
  const { kind, factors } = phasePaceOf(tally, phase);
  const findings: Finding[] = [];
  const outcomeOf = (factor: FindingFactor): Outcome => {
    const compared = factors[factor].filter(
      ({ thin, restSessions }) => !thin && restSessions >= FEWEST_SESSIONS,
    );
    const [found] = compared
      .flatMap(({ group, pace, sessions, restPace, restSessions }) =>
        pace && restPace && pace > 0 && restPace > 0
          ? { phase, kind, factor, group, ratio: pace / restPace, pace, sessions, restPace, restSessions }
          : [],
      )
      .filter(
        ({ ratio, sessions, restSessions }) =>
          Math.abs(ratio - 1) >= Math.max(0.15, 1.4 * Math.sqrt(1 / sessions + 1 / restSessions)),
      )
      .sort((a, b) => b.ratio - a.ratio);
    if (found) findings.push(found);
    return found ? 'found' : compared.length > 0 ? 'noClearDifference' : 'tooLittle';
  };
  return {
    findings,
    outcomes: { timeOfDay: outcomeOf('timeOfDay'), dayType: outcomeOf('dayType'), place: outcomeOf('place') },
  };
}

export function findingsOf(tally: Tally): Record<PhaseFilter, Findings> {
  const phases = byPhase((phase) => phaseFindingsOf(tally, phase));
  const outcomeOf = (factor: FindingFactor) =>
    (['found', 'noClearDifference'] as const).find((outcome) =>
      PHASES.some((phase) => phases[phase].outcomes[factor] === outcome),
    ) ?? 'tooLittle';
  return {
    all: {
      findings: PHASES.flatMap((phase) => phases[phase].findings.slice(0, 1)),
      outcomes: {
        timeOfDay: outcomeOf('timeOfDay'),
        dayType: outcomeOf('dayType'),
        place: outcomeOf('place'),
      },
    },
    ...phases,
  };
}
