import { dayOf, type Calendar } from '../calendar';
import { formatClockTime, formatDuration, formatNearDate } from '../format';
import { PHASE_NAMES } from '../phases';
import { RECORD_NOUNS } from '../records';
import { zoneOf } from '../sessions/days';
import { knownSeconds } from '../sessions/measures';
import { DAY_MS } from '../time-units';
import { NEW_RECORD, timedSessionsOf, type UnsavedForm } from './unsaved';
import { fieldReader } from './field-reader';
import type { SessionInput } from './session-form';
import { readTimes, timeTexts } from './session-times';

export function describeUnsaved(unsaved: UnsavedForm, calendar: Calendar): string {
  const [session] = timedSessionsOf([unsaved]);
  if (session) return describeTimed(session, unsaved.typed, calendar);
  if (unsaved.form === 'support') return 'your message to support';
  const noun = RECORD_NOUNS[unsaved.form];
  if (unsaved.id !== NEW_RECORD) return `your changes to a ${noun}`;
  const title = String(unsaved.typed.title ?? '').trim();
  return title ? `the ${noun} “${title}”` : `a new ${noun}`;
}

/** As its form would show it, with any times that were corrected there. */
function describeTimed(session: SessionInput, typed: UnsavedForm['typed'], calendar: Calendar): string {
  const timeZone = zoneOf(session, calendar.timeZone);
  const context = { ...calendar, timeZone, original: session, now: session.endAt + DAY_MS };
  const times = readTimes(fieldReader({ ...timeTexts(session, context), ...typed }), context) ?? session;
  const seconds = knownSeconds(times);
  const length = seconds === null ? '' : `${formatDuration(seconds)} of `;
  const day = formatNearDate(dayOf(times.startAt, context), calendar.today);
  const clock = times.timing === 'clock' ? ` at ${formatClockTime(times.startAt, timeZone)}` : '';
  return `${length}${PHASE_NAMES[session.phase].toLowerCase()} from ${day}${clock}`;
}
