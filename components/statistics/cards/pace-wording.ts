import { formatDuration, formatNumber, formatCount } from '@/domain/format';
import type { Phase } from '@/domain/phases';
import {
  FINDING_FACTORS,
  type Finding,
  type FindingFactor,
  type Findings,
  type Outcome,
} from '@/domain/statistics/findings';
import type { PaceKind } from '@/domain/statistics/pace';
import type { Factor } from '@/domain/statistics/pace-groups';

export const PACE_UNITS: Record<PaceKind, string> = {
  netWords: 'words an hour',
  wordsRevised: 'words revised an hour',
  wordsChanged: 'words added or cut an hour',
  sessionMinutes: 'minutes a session',
};

const isCut = (pace: number) => Math.round(pace) < 0;

/** The number alone, for where the unit is said once. A pace below zero is told as a cut. */
export const formatPace = (pace: number) => formatNumber(Math.abs(pace)) + (isCut(pace) ? ' cut' : '');

export function paceReading(kind: PaceKind, pace: number): string {
  if (kind === 'sessionMinutes') return `${formatDuration(pace * 60)} a session`;
  return `${formatNumber(Math.abs(pace))} ${isCut(pace) ? 'words cut an hour' : PACE_UNITS[kind]}`;
}

const GROUPS: Record<string, { name: string; when?: string }> = {
  morning: { name: 'Morning', when: 'in the morning' },
  afternoon: { name: 'Afternoon', when: 'in the afternoon' },
  evening: { name: 'Evening', when: 'in the evening' },
  night: { name: 'Night', when: 'at night' },
  weekday: { name: 'Weekdays', when: 'on weekdays' },
  weekend: { name: 'Weekends', when: 'at weekends' },
  under30: { name: 'Under 30m' },
  '30to60': { name: '30 to 60m' },
  '60to90': { name: '60 to 90m' },
  over90: { name: 'Over 90m' },
};

/** A place is the writer's own text, even one called "night". */
export const groupName = (factor: Factor, group: string) =>
  factor === 'place' ? group : GROUPS[group]!.name;

const OPENINGS: Record<Phase, string> = {
  research: 'Your research sessions are',
  outlining: 'You outline',
  writing: 'You draft',
  editing: 'You edit',
};

/** Says what went together, and never why. */
export function findingWording({ phase, kind, factor, group, ratio, pace, restPace, sessions }: Finding) {
  const [more, less] = kind === 'sessionMinutes' ? ['longer', 'shorter'] : ['faster', 'slower'];
  const by = `${formatNumber(Math.abs(ratio - 1) * 100)}% ${ratio > 1 ? more : less}`;
  const when = factor === 'place' ? `at “${group}”` : GROUPS[group]!.when;
  const rest = kind === 'sessionMinutes' ? formatDuration(restPace * 60) : formatPace(restPace);
  return {
    headline: `${OPENINGS[phase]} ${by} ${when}`,
    detail: `${paceReading(kind, pace)} against ${rest}, over ${formatCount(sessions, 'session')}`,
  };
}

const FACTOR_PHRASES: Record<FindingFactor, string> = {
  timeOfDay: 'by time of day',
  dayType: 'at weekends',
  place: 'by place',
};

/** What there is to say of the factors that gave no finding. */
export function withoutFinding(outcomes: Findings['outcomes']): string {
  if (FINDING_FACTORS.every((factor) => outcomes[factor] === 'tooLittle'))
    return 'Too little to go on yet. With a few weeks of timed sessions, this will say whether your pace differs by time of day, at weekends or by place.';
  const sentence = (opening: string, outcome: Outcome) => {
    const phrases = FINDING_FACTORS.filter((factor) => outcomes[factor] === outcome).map(
      (factor) => FACTOR_PHRASES[factor],
    );
    const last = phrases.pop();
    return last && `${opening} ${phrases.length > 0 ? `${phrases.join(', ')} or ` : ''}${last}.`;
  };
  return [
    sentence('No clear difference', 'noClearDifference'),
    sentence('Too little to go on yet', 'tooLittle'),
  ]
    .filter(Boolean)
    .join(' ');
}
