import { dayOf, startOfDay, type Day, type DayRules } from '../calendar';
import { formatNumber } from '../format';
import type { Project, Session } from '../records';
import { changesCount, countedAtOf } from './counts';

type Worked = Pick<Session, 'phase' | 'endAt' | 'countedAt' | 'wordsEnd' | 'wordsAdded'>;

/** The `startCountAt` of "No, add them". */
export const BEFORE_EVERYTHING = 0;

/** Whether the session's words are the manuscript's, so that a start count may hold them. */
export function changesManuscript(session: Omit<Worked, 'endAt' | 'countedAt'>): boolean {
  return (session.phase === 'writing' || session.phase === 'editing') && changesCount(session);
}

export const START_COUNT_ANSWERS = { yes: 'Yes, they are', no: 'No, add them', on: 'It was my count on…' };

export const startCountQuestion = (startCount: number) =>
  `Are these words already in your start count of ${formatNumber(startCount)}?`;

/** Whether to ask that about the earliest session that changes the manuscript, which is on `day`. */
export function mayBeInStartCount(
  { startCount, startCountAt, createdAt }: Pick<Project, 'startCount' | 'startCountAt' | 'createdAt'>,
  { timing, endAt, wordsEnd, day }: Pick<Session, 'timing' | 'endAt' | 'wordsEnd'> & { day: Day },
  rules: DayRules,
): boolean {
  if (startCountAt !== null || startCount === 0) return false;
  const createdOn = dayOf(createdAt, rules);
  if (day === createdOn && wordsEnd !== null && wordsEnd > startCount) return false;
  return timing === 'clock' ? endAt < createdAt : day <= createdOn;
}

/**
 * The `startCountAt` of "Yes, they are", about words counted up to `countedAt`. The project's `sessions` so far
 * were added to the start count, and stay so.
 */
export function startCountHolding(
  { createdAt }: Pick<Project, 'createdAt'>,
  countedAt: number,
  sessions: readonly Worked[],
): number {
  const later = sessions.filter((other) => changesManuscript(other) && countedAtOf(other) > countedAt);
  return later.reduce((at, other) => Math.min(at, countedAtOf(other) - 1), Math.max(createdAt, countedAt));
}

/** The `startCountAt` of "It was my count on…": the end of that day, unless that is still to come. */
export function startCountOn(day: Day, rules: DayRules, now: number): number {
  return Math.min(now, startOfDay(day + 1, rules) - 1);
}
