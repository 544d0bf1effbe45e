import type { LoggedSession, Project } from '../records';
import { projectTotal } from '../statistics/progress';
import { MINUTE_MS } from '../time-units';
import { deviceTimeZone } from '../time-zones';
import type { SessionInput } from './session-form';
import { instantOfText } from './wall-text';

/**
 * What "words at start" is prefilled with: the project's total before this session. A session that it
 * overlaps counts as before, since the closing count that the writer types holds those words too.
 */
export function openingCount(
  project: Project,
  sessions: readonly LoggedSession[],
  session: SessionInput,
  typed: { startAt: string; endAt: string },
): number | undefined {
  const endAt = instantOfText(typed.endAt, session.endAt, deviceTimeZone());
  const until = Math.max(instantOfText(typed.startAt, session.startAt, deviceTimeZone()), endAt);
  if (Number.isNaN(until)) return undefined;
  // A new entry's end is now, cut to the minute, so it comes after anything started in that minute.
  const endsNow =
    session.source === 'manual' && endAt === session.endAt && !sessions.some(({ id }) => id === session.id);
  const others = sessions.filter(({ id }) => id !== session.id);
  return Math.max(0, projectTotal(project, others, endsNow ? until + MINUTE_MS : until));
}
