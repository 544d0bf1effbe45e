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
const RISK_ON_SECOND_LOOK = 0.05;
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

/** A group whose difference is large enough to mention, by its index in the split. */
interface Candidate {
  index: number;
  finding: Finding;
  risk: number;
}

const withRisk = (candidates: Candidate[], risk: number) =>
  candidates.map((candidate) => ({ ...candidate, risk }));

/** A group has a share of the risk for each of its sessions, and spends more on being faster, as that is of more use. */
function sharesOf({ ratio, sessions, restSessions }: Finding, index: number, { groups }: Split): number {
  // When the rest is one group too, the two comparisons are the same.
  const restIsAGroup = groups.some((other, at) => at !== index && other.sessions === restSessions);
  return restIsAGroup ? sessions + restSessions : sessions * (ratio > 1 ? 1.4 : 0.6);
}

/** In the order in which they would be chosen. */
function candidatesOf(
  subject: Pick<Finding, 'phase' | 'kind' | 'factor'>,
  split: Split,
  riskPerSession: number,
): Candidate[] {
  return split.groups
    .flatMap((compared, index) => {
      const { group, pace, sessions, restPace, restSessions } = compared;
      if (!isCompared(compared) || !pace || !restPace || pace < 0 || restPace < 0) return [];
      const ratio = pace / restPace;
      // The allowance is for rounding, which leaves 1.15 − 1 just short of 0.15.
      if (Math.abs(ratio - 1) < SMALLEST_DIFFERENCE - 1e-9) return [];
      const finding = { ...subject, group, ratio, pace, sessions, restPace, restSessions };
      return { index, finding, risk: riskPerSession * sharesOf(finding, index, split) };
    })
    .sort((a, b) => fasterFirst(a.finding, b.finding));
}

/** Those whose difference, among the `latest` sessions, is less likely by chance than their `risk`. */
function supported(tally: Tally, split: Split, candidates: Candidate[], latest: number): Candidate[] {
  const [first] = candidates;
  if (!first) return [];
  const distances = distancesOf(tally, first.finding.phase, split, latest);
  const passed = candidates.filter(({ index, finding, risk }) => {
    const distance = distances[index]!;
    return distance > 0 === finding.ratio > 1 && chanceOf(distance) < risk;
  });
  if (!split.atUsualLength || passed.length === 0) return passed;
  // A session can have its middle in the night only because it ran long, which says nothing about the night.
  const regrouped = { groups: split.groups, groupOf: split.atUsualLength(latest) };
  return supported(tally, regrouped, withRisk(passed, RISK_ON_SECOND_LOOK), latest);
}

function findingOf(tally: Tally, split: Split, candidates: Candidate[]): Finding | null {
  const isLong = tally.sessions.length > LATEST_SESSIONS;
  const [plain] = isLong
    ? supported(tally, split, withRisk(candidates.slice(0, 1), BEYOND_DOUBT), LATEST_SESSIONS)
    : [];
  return (plain ?? supported(tally, split, candidates, Infinity)[0])?.finding ?? null;
}

export function findingsOf(tally: Tally): Record<PhaseFilter, Findings> {
  const splits = byPhase((phase) =>
    byFactor((factor) => SPLITS[factor](tally, phase, paceKindIn(tally, phase))),
  );
  const compared = (phase: Phase, factor: FindingFactor) => splits[phase][factor].groups.filter(isCompared);
  const shares = PHASES.flatMap((phase) => FINDING_FACTORS.flatMap((factor) => compared(phase, factor)));
  const riskPerSession = RISK / shares.reduce((sum, { sessions }) => sum + sessions, 0);
  const found = byPhase((phase) =>
    FINDING_FACTORS.flatMap((factor) => {
      const split = splits[phase][factor];
      const subject = { phase, kind: paceKindIn(tally, phase), factor };
      return findingOf(tally, split, candidatesOf(subject, split, riskPerSession)) ?? [];
    }).sort(strongestFirst),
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
