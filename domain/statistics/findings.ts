import { PHASES, byPhase, type Phase, type PhaseFilter } from '../phases';
import { chanceOf, distancesOf } from './evidence';
import { paceSumsOf, type Measure } from './measure';
import { FEWEST_SESSIONS, SPLITS, type PaceGroup, type Split } from './pace-groups';
import type { Tally } from './tally';

/** Not length: a writer who stops at a quota has short sessions because they were fast. */
export const FINDING_FACTORS = ['timeOfDay', 'dayType', 'place'] as const;
export type FindingFactor = (typeof FINDING_FACTORS)[number];

export interface Finding {
  phase: Phase;
  measure: Measure;
  factor: FindingFactor;
  group: string;
  /** `pace` ÷ `restPace`. Null if the group gained nothing while the rest did, which is a plain fact and not tested. */
  ratio: number | null;
  pace: number;
  sessions: number;
  restPace: number;
  restSessions: number;
}

type Difference = Finding & { ratio: number };
type Subject = Pick<Finding, 'phase' | 'measure' | 'factor'>;

export type FactorOutcome = 'found' | 'noClearDifference' | 'noGain' | 'nothingToCompare' | 'tooLittle';

export interface Findings {
  /** The strongest first. Under All, each phase's strongest. */
  findings: Finding[];
  /** What the rest is about. Under All, it is the phase that has the most sessions with a pace. */
  phase: Phase;
  measure: Measure;
  /** Those of a minute or more, and those of them that have a pace. */
  timedSessions: number;
  pacedSessions: number;
  factors: Record<FindingFactor, { outcome: FactorOutcome; groups: PaceGroup[] }>;
}

/** Enough for a group and for the rest. */
export const FEWEST_TO_COMPARE = 2 * FEWEST_SESSIONS;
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

/** A pace that is shown as 0 is none. */
export const isGain = (pace: number | null): pace is number => pace !== null && pace >= 0.5;

/** How plain a difference looks from its size and its sessions alone. */
const strengthOf = ({ ratio, sessions, restSessions }: Finding) =>
  ratio === null ? 0 : Math.abs(Math.log(ratio)) / Math.sqrt(1 / sessions + 1 / restSessions);

const strongestFirst = (a: Finding, b: Finding) => strengthOf(b) - strengthOf(a);
const fasterFirst = (a: Difference, b: Difference) =>
  Number(b.ratio > 1) - Number(a.ratio > 1) || strongestFirst(a, b);

/** A group whose difference is large enough to mention, by its index in the split. */
interface Candidate {
  index: number;
  finding: Difference;
  risk: number;
}

const withRisk = (candidates: Candidate[], risk: number) =>
  candidates.map((candidate) => ({ ...candidate, risk }));

/** A group has a share of the risk for each of its sessions, and spends more on being faster, as that is of more use. */
function sharesOf({ ratio, sessions, restSessions }: Difference, index: number, { groups }: Split): number {
  // When the rest is one group too, the two comparisons are the same.
  const restIsAGroup = groups.some((other, at) => at !== index && other.sessions === restSessions);
  return restIsAGroup ? sessions + restSessions : sessions * (ratio > 1 ? 1.4 : 0.6);
}

/** In the order in which they would be chosen. */
function candidatesOf(subject: Subject, split: Split, riskPerSession: number): Candidate[] {
  return split.groups
    .flatMap((compared, index) => {
      const { group, pace, sessions, restPace, restSessions } = compared;
      if (!isCompared(compared) || !isGain(pace) || !isGain(restPace)) return [];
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

function differenceOf(tally: Tally, split: Split, candidates: Candidate[]): Difference[] {
  const isLong = tally.sessions.length > LATEST_SESSIONS;
  const [plain] = isLong
    ? supported(tally, split, withRisk(candidates.slice(0, 1), BEYOND_DOUBT), LATEST_SESSIONS)
    : [];
  const [first] = plain ? [plain] : supported(tally, split, candidates, Infinity);
  return first ? [first.finding] : [];
}

function withoutGain(subject: Subject, { groups }: Split): Finding[] {
  return groups
    .filter((group) => isCompared(group) && !isGain(group.pace) && isGain(group.restPace))
    .map(({ group, pace, sessions, restPace, restSessions }) => ({
      ...subject,
      group,
      ratio: null,
      pace: pace!,
      sessions,
      restPace: restPace!,
      restSessions,
    }));
}

function outcomeWithoutFinding(groups: readonly PaceGroup[], pacedSessions: number): FactorOutcome {
  const compared = groups.filter(isCompared);
  if (compared.some(({ pace, restPace }) => isGain(pace) && isGain(restPace))) return 'noClearDifference';
  if (compared.length > 0) return 'noGain';
  const isAllAlike = groups.every(({ sessions, restSessions }) => sessions === 0 || restSessions === 0);
  return isAllAlike && pacedSessions >= FEWEST_TO_COMPARE ? 'nothingToCompare' : 'tooLittle';
}

export function findingsOf(tally: Tally): Record<PhaseFilter, Findings> {
  const { measures } = tally;
  const splits = byPhase((phase) => byFactor((factor) => SPLITS[factor](tally, phase, measures[phase])));
  const compared = PHASES.flatMap((phase) =>
    FINDING_FACTORS.flatMap((factor) => splits[phase][factor].groups.filter(isCompared)),
  );
  const riskPerSession = RISK / compared.reduce((sum, { sessions }) => sum + sessions, 0);

  const phases = byPhase((phase): Findings => {
    const measure = measures[phase];
    const { totals } = tally.phases[phase];
    const timedSessions = paceSumsOf('time', totals).sessions;
    const pacedSessions = paceSumsOf(measure, totals).sessions;
    const findings = FINDING_FACTORS.flatMap((factor) => {
      const split = splits[phase][factor];
      const subject = { phase, measure, factor };
      const difference = differenceOf(tally, split, candidatesOf(subject, split, riskPerSession));
      return [...difference, ...withoutGain(subject, split)];
    }).sort(strongestFirst);
    const factors = byFactor((factor) => {
      const { groups } = splits[phase][factor];
      const isFound = findings.some((finding) => finding.factor === factor);
      return { outcome: isFound ? ('found' as const) : outcomeWithoutFinding(groups, pacedSessions), groups };
    });
    return { findings, phase, measure, timedSessions, pacedSessions, factors };
  });

  const each = PHASES.map((phase) => phases[phase]);
  const fullest = each.reduce(
    (most, next) =>
      (next.pacedSessions - most.pacedSessions || next.timedSessions - most.timedSessions) > 0 ? next : most,
    phases.writing,
  );
  const strongest = each.flatMap(({ findings }) => findings.slice(0, 1)).sort(strongestFirst);
  return { all: { ...fullest, findings: strongest }, ...phases };
}

const kept = new WeakMap<Tally, Record<PhaseFilter, Findings>>();

/** Overview and Statistics share one working out for each tally. */
export const keptFindingsOf = (tally: Tally) =>
  kept.get(tally) ?? kept.set(tally, findingsOf(tally)).get(tally)!;
