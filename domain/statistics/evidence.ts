/** Whether a group's pace differs from the rest by more than chance explains. docs/development/findings.md has the method. */
import { dayOfWallTime, type Day } from '../calendar';
import type { Phase } from '../phases';
import { sessionPaceOf } from './measure';
import type { Split } from './pace-groups';
import type { Tally } from './tally';

/** A pace beyond this many times the typical one, either way, counts as no more than that. */
const WIDEST_RATIO = 3;
/** So many of the fastest sessions, and of the slowest, count as no more than the next. */
const OUTLIERS = 3;

interface Observation {
  day: Day;
  group: number;
  pace: number;
}

function observationsOf(tally: Tally, phase: Phase, split: Split, latest: number): Observation[] {
  const { sessions, dayEndHour } = tally;
  const measure = tally.measures[phase];
  const observations: Observation[] = [];
  for (let index = Math.max(0, sessions.length - latest); index < sessions.length; index++) {
    const session = sessions[index]!;
    if (session.phase !== phase) continue;
    const pace = sessionPaceOf(measure, session);
    const group = split.groupOf(session);
    if (pace !== null && group !== null)
      observations.push({ day: dayOfWallTime(session.wallStart, dayEndHour), group, pace });
  }
  return observations;
}

/** A score grows like the logarithm of the pace but is bounded, so that no one session can make a finding. */
function scorerOf(observations: readonly Observation[]): (pace: number) => number {
  const paces = new Float64Array(observations.map(({ pace }) => pace)).sort();
  const gains = paces.subarray(paces.findIndex((pace) => pace > 0));
  const typical = gains[gains.length >> 1] ?? 1;
  const low = Math.max(typical / WIDEST_RATIO, paces[OUTLIERS] ?? 0);
  const high = Math.max(low, Math.min(typical * WIDEST_RATIO, paces[paces.length - 1 - OUTLIERS] ?? 0));
  return (pace) => {
    const bounded = pace > high ? high : pace < low ? low : pace;
    return (bounded - typical) / (bounded + typical);
  };
}

/**
 * Each group's distance from the rest in standard errors, above 0 where it is faster. It reads the `latest`
 * sessions of the tally.
 */
export function distancesOf(tally: Tally, phase: Phase, split: Split, latest = Infinity): number[] {
  const observations = observationsOf(tally, phase, split, latest);
  const scoreOf = scorerOf(observations);
  const count = observations.length;
  // Pairs are of sessions on one day, each taken both ways round: with both in the group, or with the first in it.
  const groups = split.groups.map(() => ({ count: 0, sum: 0, day: NaN, onDay: 0, ownPairs: 0, anyPairs: 0 }));
  let sum = 0;
  let squares = 0;
  let pairs = 0;
  let steps = 0;
  let stepSquares = 0;

  for (let first = 0, end = 0; first < count; first = end) {
    const { day } = observations[first]!;
    while (end < count && observations[end]!.day === day) end++;
    const others = end - first - 1;
    pairs += others * (others + 1);
    steps += others;
    for (let index = first, previous = 0; index < end; index++) {
      const observation = observations[index]!;
      const score = scoreOf(observation.pace);
      sum += score;
      squares += score * score;
      if (index > first) stepSquares += (score - previous) ** 2;
      previous = score;
      if (observation.group < 0) continue;
      const group = groups[observation.group]!;
      group.count++;
      group.sum += score;
      group.onDay = group.day === day ? group.onDay + 1 : 0;
      group.day = day;
      group.ownPairs += 2 * group.onDay;
      group.anyPairs += others;
    }
  }

  const variance = (squares - (sum * sum) / count) / (count - 1);
  // What the scores vary by, less what they vary by within a day, is shared by a day's sessions.
  const sharedByDay = steps === 0 ? 0 : Math.max(0, variance - stepSquares / steps / 2);
  return groups.map((group) => {
    const part = group.count / count;
    const alikePairs = group.ownPairs - 2 * part * group.anyPairs + part * part * pairs;
    const error = Math.sqrt(variance * group.count * (1 - part) + sharedByDay * Math.max(0, alikePairs));
    return error > 1e-6 ? (group.sum - part * sum) / error : 0;
  });
}

/** At least the chance that a normal variable lies this far from 0, either way. */
export function chanceOf(distance: number): number {
  return (Math.sqrt(2 / Math.PI) * Math.exp(-(distance ** 2) / 2)) / Math.abs(distance);
}
