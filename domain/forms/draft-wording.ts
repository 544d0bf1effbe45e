import type { Calendar } from '../calendar';
import { formatClockTime, formatDuration, formatNearDate } from '../format';
import { PHASE_NAMES } from '../phases';
import { RECORD_NOUNS } from '../records';
import { sessionDay, zoneOf } from '../sessions/days';
import { durationSeconds } from '../sessions/measures';
import { NEW_RECORD, timedSessionsOf, type Draft } from './draft';

export function describeDraft(draft: Draft, calendar: Calendar): string {
  const [session] = timedSessionsOf([draft]);
  if (session) {
    const work = `${formatDuration(durationSeconds(session))} of ${PHASE_NAMES[session.phase].toLowerCase()}`;
    const day = formatNearDate(sessionDay(session, calendar), calendar.today);
    return `${work} from ${day} at ${formatClockTime(session.startAt, zoneOf(session, calendar.timeZone))}`;
  }
  if (draft.form === 'support') return 'your message to support';
  const noun = RECORD_NOUNS[draft.form];
  if (draft.id !== NEW_RECORD) return `your changes to a ${noun}`;
  const title = String(draft.typed.title ?? '').trim();
  return title ? `the ${noun} “${title}”` : `a new ${noun}`;
}
