import type { Day, DayRules } from '../calendar';
import type { LoggedSession, RecordInput, Session } from '../records';
import { blankSession } from './blank-session';
import { countedAtOf } from './counts';
import { sessionDay, timesWithoutClock } from './days';
import { storableChange } from './storable-change';

type Words = Pick<Session, 'projectId' | 'phase' | 'wordsStart' | 'wordsEnd' | 'wordsAdded'>;

/** Words on a day, with no time, so that they are in no speed. It has no id until it is saved. */
export function untimedEntry(
  words: Words,
  day: Day,
  countedAt: number,
  timeZone: string,
): RecordInput<Session> {
  const { projectId, phase, wordsStart, wordsEnd, wordsAdded } = words;
  return {
    ...blankSession('', projectId, phase, timeZone),
    ...timesWithoutClock(day, null, timeZone),
    wordsStart,
    wordsEnd,
    wordsAdded: storableChange(wordsAdded),
    countedAt,
    source: 'manual',
  };
}

/** Holds the words of a session that is deleted or moved, which the next closing count would take. */
export function wordsLeftBy(session: LoggedSession, rules: DayRules): RecordInput<Session> {
  const entry = untimedEntry(session, sessionDay(session, rules), countedAtOf(session), rules.timeZone);
  return { ...entry, wordsCut: session.wordsCut };
}
