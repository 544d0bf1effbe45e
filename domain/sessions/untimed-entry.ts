import type { DayRules } from '../calendar';
import type { LoggedSession } from '../records';
import { blankSession } from './blank-session';
import { countedAtOf } from './counts';
import { sessionDay, timesWithoutClock } from './days';
import type { SideEffects } from './marks';

/**
 * Keeps the words of a session that is deleted or moved, which the next closing count would take, in an entry
 * with no time, so that they are in no speed.
 */
export function wordsLeftBy(session: LoggedSession, rules: DayRules): SideEffects {
  const { projectId, phase, wordsStart, wordsEnd, wordsAdded, wordsCut, countJumped } = session;
  const entry = {
    ...blankSession('', projectId, phase, rules.timeZone),
    ...timesWithoutClock(sessionDay(session, rules), null, rules.timeZone),
    ...{ wordsStart, wordsEnd, wordsAdded, wordsCut, countJumped },
    countedAt: countedAtOf(session),
    source: 'manual' as const,
  };
  return { marked: [], entry };
}
