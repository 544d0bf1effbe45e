import type { IconName } from '@/components/common/icon';
import { formatCount, formatNumber } from '@/domain/format';
import { PHASE_NAMES, type Phase } from '@/domain/phases';
import {
  FEWEST_TO_COMPARE,
  FINDING_FACTORS,
  type Finding,
  type FindingFactor,
  type Findings,
} from '@/domain/statistics/findings';
import type { Measure } from '@/domain/statistics/measure';
import { formatPace, paceParts } from '@/domain/statistics/measure-wording';
import type { Factor, PaceGroup } from '@/domain/statistics/pace-groups';

const GROUPS: Record<string, { name: string; when?: string; icon?: IconName }> = {
  morning: { name: 'Morning', when: 'in the morning', icon: 'sunny' },
  afternoon: { name: 'Afternoon', when: 'in the afternoon', icon: 'partly-sunny' },
  evening: { name: 'Evening', when: 'in the evening', icon: 'cloudy-night' },
  night: { name: 'Night', when: 'at night', icon: 'moon' },
  weekday: { name: 'Weekdays', when: 'on weekdays', icon: 'calendar' },
  weekend: { name: 'Weekends', when: 'at weekends', icon: 'calendar' },
  under30: { name: 'Under 30m' },
  from30: { name: '30 to 59m' },
  from60: { name: '60 to 89m' },
  from90: { name: '90m or more' },
};

/** A place is the writer's own text, even one called "night". */
export const groupName = (factor: Factor, group: string) =>
  factor === 'place' ? group : GROUPS[group]!.name;
const whenOf = (factor: Factor, group: string) =>
  factor === 'place' ? `at “${group}”` : GROUPS[group]!.when!;

export const findingIcon = ({ factor, group }: Finding) =>
  factor === 'place' ? 'location' : GROUPS[group]!.icon!;

const VERBS: Record<Phase, string> = {
  research: 'research',
  outlining: 'outline',
  writing: 'write',
  editing: 'edit',
};

function headlineOf({ phase, measure, ratio, pace }: Finding): string {
  if (ratio === null) {
    if (measure === 'changed') return 'You edit without changing the count';
    return pace <= -0.5 ? 'You cut more than you add' : 'You add no words';
  }
  const [more, less] = measure === 'time' ? ['longer', 'shorter'] : ['faster', 'slower'];
  const opening = measure === 'time' ? `Your ${phase} sessions are` : `You ${VERBS[phase]}`;
  return `${opening} ${formatNumber(Math.abs(ratio - 1) * 100)}% ${ratio > 1 ? more : less}`;
}

/** Says what went together, and never why. */
export function findingWording(finding: Finding) {
  const { measure, factor, group, pace, restPace, sessions } = finding;
  const rest = paceParts(measure, restPace).value + (pace <= -0.5 ? ' added' : '');
  return {
    headline: `${headlineOf(finding)} ${whenOf(factor, group)}`,
    detail: `${formatPace(measure, pace)} against ${rest}, over ${formatCount(sessions, 'session')}`,
  };
}

/** What a timed session needs besides, to have a pace. */
export const PACE_NEEDS: Record<Measure, string> = {
  words: 'a word count',
  revised: 'words revised',
  changed: 'a word count',
  time: 'a time',
};

const FACTOR_PHRASES: Record<FindingFactor, string> = {
  timeOfDay: 'by time of day',
  dayType: 'by day of the week',
  place: 'by place',
};

const listed = (items: string[], last: string) =>
  items.length > 1 ? `${items.slice(0, -1).join(', ')} ${last} ${items.at(-1)}` : items.join('');

/** Names the times that were compared, so as to claim nothing about the others. */
function timesCompared(groups: PaceGroup[]): string {
  const compared = groups.filter(({ thin }) => !thin).map(({ group }) => `${group}s`);
  const never = groups.filter(({ worked }) => !worked).map(({ group }) => whenOf('timeOfDay', group));
  const between = `No clear difference between ${listed(compared.length > 1 ? compared : [...compared, 'other times'], 'and')}.`;
  return never.length > 0 ? `${between} No sessions ${listed(never, 'or')}.` : between;
}

function factorSentence(
  factor: FindingFactor,
  { outcome, groups }: Findings['factors'][FindingFactor],
): string | null {
  const by = FACTOR_PHRASES[factor];
  switch (outcome) {
    case 'found':
      return null;
    case 'noClearDifference':
      if (factor === 'timeOfDay') return timesCompared(groups);
      return `No clear difference ${factor === 'dayType' ? 'at weekends' : by}.`;
    case 'noGain':
      return `Too few words gained to compare ${by}.`;
    case 'tooLittle':
      return `Too few sessions to compare ${by}.`;
    case 'nothingToCompare': {
      const only = groups.find(({ sessions }) => sessions > 0);
      const lacking = factor === 'place' ? 'a place' : 'a start and an end';
      return `Nothing to compare ${by}: ${only ? `all were ${whenOf(factor, only.group)}` : `none has ${lacking}`}.`;
    }
  }
}

/** What there is to say of the factors that gave no finding. */
export const factorsWithoutFinding = ({ factors }: Findings) =>
  FINDING_FACTORS.flatMap((factor) => factorSentence(factor, factors[factor]) ?? []).join(' ');

const NOTES = {
  noClearDifference: 'No clear difference',
  noGain: 'No words gained',
  tooLittle: 'Too few to compare',
  nothingToCompare: 'Nothing to compare',
} as const;

/** With no finding at all: a few words for the card's one line, and what it opens to. */
export function withoutFinding(findings: Findings): { note: string; detail: string } {
  const { phase, measure, timedSessions, pacedSessions, factors } = findings;
  const sessions = `${PHASE_NAMES[phase]} sessions`;
  if (pacedSessions < FEWEST_TO_COMPARE) {
    const lacksWords = timedSessions >= FEWEST_TO_COMPARE;
    const wanted = `timed ${sessions}${measure === 'time' ? '' : ` with ${PACE_NEEDS[measure]}`}`;
    return {
      note: lacksWords
        ? `Needs ${PACE_NEEDS[measure]}`
        : `${pacedSessions} of ${FEWEST_TO_COMPARE} timed sessions`,
      detail: `It takes at least ${FEWEST_TO_COMPARE} ${wanted} to compare your pace by time, day and place. You have ${pacedSessions || 'none'}.`,
    };
  }
  const outcomes = Object.keys(NOTES) as (keyof typeof NOTES)[];
  const outcome = outcomes.find((each) =>
    FINDING_FACTORS.some((factor) => factors[factor].outcome === each),
  )!;
  return {
    note: NOTES[outcome],
    detail: `From ${formatNumber(pacedSessions)} timed ${sessions}. ${factorsWithoutFinding(findings)}`,
  };
}
