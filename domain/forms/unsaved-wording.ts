import { dayOf, type Calendar } from '../calendar';
import { formatClockTime, formatDuration, formatNearDate } from '../format';
import { PHASE_NAMES } from '../phases';
import { RECORD_NOUNS } from '../records';
import { zoneOf } from '../sessions/days';
import { knownSeconds } from '../sessions/measures';
import { isForNewRecord, partAsTyped, type UnsavedForm } from './unsaved';

/** `project` is the title of the project that it belongs to, or is. */
export function describeUnsaved(unsaved: UnsavedForm, calendar: Calendar, project?: string): string {
  const { form, typed, session } = unsaved;
  if (form === 'support') return 'your message to support';
  const within = project === undefined ? '' : ` in “${project}”`;
  if (session) {
    const part = partAsTyped(session, typed, calendar);
    const timeZone = zoneOf(part, calendar.timeZone);
    const seconds = knownSeconds(part);
    const length = seconds === null ? '' : `${formatDuration(seconds)} of `;
    const day = formatNearDate(dayOf(part.startAt, { ...calendar, timeZone }), calendar.today);
    const clock = part.timing === 'clock' ? ` at ${formatClockTime(part.startAt, timeZone)}` : '';
    return `${length}${PHASE_NAMES[part.phase].toLowerCase()}${within}, from ${day}${clock}`;
  }
  const noun = RECORD_NOUNS[form];
  if (!isForNewRecord(unsaved))
    return form === 'projects' && project
      ? `your changes to “${project}”`
      : `your changes to a ${noun}${within}`;
  const title = String(typed.title ?? '').trim();
  return (title ? `the ${noun} “${title}”` : `a new ${noun}`) + within;
}
