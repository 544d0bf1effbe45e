import { dayOf, wallStartOfDay, type Day, type DayRules } from '../calendar';
import type { Project } from '../records';
import { restsOnStartCount, slotOf, type CountHistory } from '../sessions/count-history';
import { countedAtOf } from '../sessions/counts';
import { sessionDay } from '../sessions/days';
import { untimedEntry } from '../sessions/untimed-entry';
import { instantOfWallTime } from '../time-zones';
import type { SessionInput } from './session-form';

export interface TakeOut {
  /** How far the start count falls. */
  words: number;
  /** Closes on the old start count, which an earlier closing count would otherwise replace. */
  entry?: SessionInput;
}

/** For words dated before the project was created: how to take them out of its start count, if it can hold them. */
export function takeOutOfStartCount(
  project: Project,
  history: CountHistory,
  session: SessionInput,
  day: Day,
  rules: DayRules,
): TakeOut | undefined {
  const createdOn = dayOf(project.createdAt, rules);
  const slot = slotOf(history, session);
  if (day >= createdOn || !restsOnStartCount(history, slot)) return undefined;
  const { wordsStart, wordsEnd, wordsAdded } = session;
  const running = history.running[slot]!;
  const words = wordsEnd === null ? wordsAdded : running - (wordsStart ?? wordsEnd);
  if (project.startCount === 0 || words === 0 || words > project.startCount) return undefined;
  if (wordsEnd === null || wordsEnd === running) return { words };
  if (wordsEnd > running) return undefined;

  const nextCount = history.sessions[history.nextCount[slot]!];
  if (nextCount && sessionDay(nextCount, rules) < createdOn) return { words };
  const creationDayStart = instantOfWallTime(wallStartOfDay(createdOn, rules.dayEndHour), rules.timeZone);
  const countedAt = Math.max(creationDayStart - 1, countedAtOf(session) + 1);
  const closing = history.running[slotOf(history, { ...session, countedAt })]!;
  const counts = { ...session, wordsStart: null, wordsEnd: closing, wordsAdded: running - wordsEnd };
  const entry = untimedEntry(counts, createdOn - 1, countedAt, rules.timeZone);
  return { words, entry: { ...entry, notes: 'The count when this project was created.' } };
}
