import { PHASES, byFilter, byPhase, type Phase, type PhaseFilter } from '../phases';
import { chanceOf, distancesOf } from './evidence';
import type { PaceKind } from './pace';
import { FEWEST_SESSIONS, SPLITS, paceKindIn, type PaceGroup, type Split } from './pace-groups';
import { phasesOf, type Tally } from './tally';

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

const SMALLEST_DIFFERENCE = 0.15;
/** The chance that a writer whose pace depends on nothing is given any finding, in any phase. */
const RISK = 0.03;
/** What the latest sessions show beyond all doubt needs no test of the whole history. */
const LATEST_SESSIONS = 500;
const BEYOND_DOUBT = 1e-7;

const byFactor = <T>(make: (factor: FindingFactor) => T): Record<FindingFactor, T> => ({
  timeOfDay: make('timeOfDay'),
  dayType: make('dayType'),
  place: make('place'),
});

const isCompared = ({ thin, restSessions }: PaceGroup) => !thin && restSessions >= FEWEST_SESSIONS;

/** How plain a difference looks from its size and its sessions alone. */
const strengthOf = ({ ratio, sessions, restSessions }: Finding) =>
  Math.abs(Math.log(ratio)) / Math.sqrt(1 / sessions + 1 / restSessions);

const strongestFirst = (a: Finding, b: Finding) => strengthOf(b) - strengthOf(a);
const fasterFirst = (a: Finding, b: Finding) =>
  Number(b.ratio > 1) - Number(a.ratio > 1) || strongestFirst(a, b);

/** The groups whose difference is large enough to mention, in the order in which they would be chosen. */
function candidatesOf(phase: Phase, kind: PaceKind, factor: FindingFactor, { groups }: Split) {
  return groups
    .flatMap((compared, index) => {
      const { group, pace, sessions, restPace, restSessions } = compared;
      if (!isCompared(compared) || pace === null || restPace === null || pace <= 0 || restPace <= 0)
        return [];
      const finding = {
        phase,
        kind,
        factor,
        group,
        ratio: pace / restPace,
        pace,
        sessions,
        restPace,
        restSessions,
      };
      // The allowance is for rounding, which leaves 1.15 − 1 just short of 0.15.
      return Math.abs(finding.ratio - 1) > SMALLEST_DIFFERENCE - 1e-9 ? { index, finding } : [];
    })
    .sort((a, b) => fasterFirst(a.finding, b.finding));
}

function findingOf(
  tally: Tally,
  phase: Phase,
  factor: FindingFactor,
  split: Split,
  riskPerSession: number,
): Finding | null {
  const candidates = candidatesOf(phase, paceKindIn(tally, phase), factor, split);
  const [first] = candidates;
  if (!first) return null;
  const holds = ({ index, finding }: typeof first, distances: number[], risk: number) =>
    distances[index]! > 0 === finding.ratio > 1 && chanceOf(distances[index]!) < risk;

  if (
    tally.sessions.length > LATEST_SESSIONS &&
    holds(first, distancesOf(tally, phase, split, LATEST_SESSIONS), BEYOND_DOUBT)
  ) {
    return first.finding;
  }
  const distances = distancesOf(tally, phase, split);
  const found = candidates.find((candidate) => {
    const { sessions, restSessions } = candidate.finding;
    // When the rest is one group too, the two comparisons are the same, and it takes both their shares.
    const restIsAGroup = split.groups.some(
      (other, index) => index !== candidate.index && other.sessions === restSessions,
    );
    return holds(candidate, distances, riskPerSession * (sessions + (restIsAGroup ? restSessions : 0)));
  });
  return found?.finding ?? null;
}

export function findingsOf(tally: Tally): Record<PhaseFilter, Findings> {
  const splits = byPhase((phase) =>
    byFactor((factor) => SPLITS[factor](tally, phase, paceKindIn(tally, phase))),
  );
  const compared = (phase: Phase, factor: FindingFactor) => splits[phase][factor].groups.filter(isCompared);
  // The risk is shared out among all the groups that are compared, by their numbers of sessions.
  const shares = PHASES.flatMap((phase) => FINDING_FACTORS.flatMap((factor) => compared(phase, factor)));
  const riskPerSession = RISK / shares.reduce((sum, { sessions }) => sum + sessions, 0);
  const found = byPhase((phase) =>
    FINDING_FACTORS.flatMap(
      (factor) => findingOf(tally, phase, factor, splits[phase][factor], riskPerSession) ?? [],
    ).sort(strongestFirst),
  );

  return byFilter((filter) => {
    const phases = phasesOf(filter);
    return {
      findings:
        filter === 'all'
          ? phases.flatMap((phase) => found[phase].slice(0, 1)).sort(strongestFirst)
          : found[filter],
      outcomes: byFactor((factor) => {
        if (phases.some((phase) => found[phase].some((finding) => finding.factor === factor))) return 'found';
        return phases.some((phase) => compared(phase, factor).length > 0) ? 'noClearDifference' : 'tooLittle';
      }),
    };
  });
}
