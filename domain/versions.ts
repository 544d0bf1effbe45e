import { changedFacts, FACTS, fieldsOf, type Fact } from './facts';
import type { Kind, Records } from './records';
import { DAY_MS } from './time-units';

export const TOMBSTONE_DAYS = 30;
export const TOMBSTONE_MS = TOMBSTONE_DAYS * DAY_MS;

/** A change must outrank the version it was made to, even on a clock that is behind. */
export function nextUpdatedAt(now: number, previous = 0): number {
  return Math.max(now, previous + 1);
}

type ChangeTimes = Pick<Records[Kind], 'updatedAt' | 'deletedAt'>;

/**
 * A child that goes with its project keeps its `updatedAt`, so that it can come back unchanged.
 * It is told from one that was deleted by itself by its two times, which must therefore differ.
 */
export const wentWithProject = ({ updatedAt, deletedAt }: ChangeTimes) =>
  deletedAt !== null && deletedAt !== updatedAt;

/** A child as it would be had its project not been deleted. */
export const apartFromProject = <V extends ChangeTimes>(version: V): V =>
  wentWithProject(version) ? { ...version, deletedAt: null } : version;

/**
 * The `updatedAt` of the write that last changed each fact, by the fact's name. A fact that is not named has the
 * time of `others`, or else the record's own.
 */
export type FactTimes = Partial<Record<string, number>>;

/** A record as sync holds it. */
export type Version<K extends Kind = Kind> = Records[K] & { factTimes?: FactTimes };

const timeOf = ({ factTimes, updatedAt }: Version, { name }: Pick<Fact, 'name'>) =>
  Math.min(factTimes?.[name] ?? factTimes?.others ?? updatedAt, updatedAt);

function withTimes<V extends Version>(kind: Kind, record: V, timeFor: (fact: Fact) => number): V {
  const times = FACTS[kind].map((fact) => [fact.name, timeFor(fact)] as const);
  const others = Math.min(...times.map(([, time]) => time));
  const later = Object.fromEntries(times.filter(([, time]) => time > others));
  return { ...record, factTimes: others < record.updatedAt ? { others, ...later } : {} };
}

/** Dates the facts in which `record` differs from the version that it replaces. The rest keep their times. */
export function nextVersion<V extends Version>(kind: Kind, record: V, previous: V | undefined): V {
  if (!previous) return record;
  const changed = changedFacts(kind, previous, record);
  return withTimes(kind, record, (fact) =>
    changed.includes(fact) ? record.updatedAt : timeOf(previous, fact),
  );
}

/** A live draft's start, unless it has been changed since the draft was made, when its project was set too. */
function startAsMade(version: Version, fact: Fact): number | undefined {
  if (!('startedAt' in version) || version.deletedAt !== null || fact.name !== 'start') return undefined;
  return timeOf(version, fact) === timeOf(version, { name: 'projectId' }) ? version.startedAt : undefined;
}

/** The later write wins, but a draft that two devices each made begins early enough to hold the work of both. */
function wins(fact: Fact, version: Version, other: Version): boolean {
  const [start, otherStart] = [startAsMade(version, fact), startAsMade(other, fact)];
  if (start !== undefined && otherStart !== undefined && start !== otherStart) return start < otherStart;
  return timeOf(version, fact) > timeOf(other, fact);
}

const winningFacts = (kind: Kind, version: Version, other: Version) =>
  FACTS[kind].filter((fact) => wins(fact, version, other));

/** Whether `version` holds a write that `other` has neither seen nor outranked. */
export const addsTo = (kind: Kind, version: Version, other: Version) =>
  version.updatedAt > other.updatedAt || winningFacts(kind, version, other).length > 0;

/**
 * The later write wins for each fact, and for whether the record is deleted. A tie goes to `held`. Versions may
 * therefore meet in any order and any number of times, with no need to know what they were made from.
 */
export function mergeVersions<V extends Version>(kind: Kind, held: V, offered: V): V {
  const { updatedAt, deletedAt } = offered.updatedAt > held.updatedAt ? offered : held;
  const record = { ...held, ...fieldsOf(offered, winningFacts(kind, offered, held)), updatedAt, deletedAt };
  return withTimes(kind, record, (fact) => Math.max(timeOf(held, fact), timeOf(offered, fact)));
}

/** The edits that a tombstone carries, without the deletion. Undefined if it does not tell them apart. */
export function beforeDeletion<V extends Version>(kind: Kind, tombstone: V): V | undefined {
  const updatedAt = Math.max(...FACTS[kind].map((fact) => timeOf(tombstone, fact)));
  return updatedAt < tombstone.updatedAt ? { ...tombstone, updatedAt, deletedAt: null } : undefined;
}

const haveSameValues = (one: Record<string, unknown> = {}, other: Record<string, unknown> = {}) =>
  Object.keys({ ...one, ...other }).every((name) => name === 'factTimes' || one[name] === other[name]);

export const isSameVersion = (version: Version, other: Version | undefined) =>
  haveSameValues(version, other) && haveSameValues(version.factTimes, other?.factTimes);
