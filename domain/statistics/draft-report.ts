import { dayOf, type Calendar } from '../calendar';
import { draftAt, type NumberedDraft } from '../drafts/drafts';
import type { LoggedSession } from '../records';
import { countedAtOf } from '../sessions/counts';
import { periodReportOf, type PeriodReport } from './period-report';
import { tallySessions, type Tally } from './tally';

/** A draft as a period. It has only its own sessions, even of a day on which the next draft began. */
export function draftReportOf(
  draft: NumberedDraft,
  drafts: readonly NumberedDraft[],
  sessions: readonly LoggedSession[],
  { measures }: Tally,
  calendar: Calendar,
): PeriodReport {
  const own = tallySessions(
    sessions.filter((session) => draftAt(drafts, countedAtOf(session)).id === draft.id),
    calendar,
  );
  const next = drafts[draft.number];
  const ends = own.days
    .map(({ day }) => day)
    .filter((_, index, days) => index === 0 || index === days.length - 1);
  if (draft.id !== null) ends.push(dayOf(draft.startedAt, calendar));
  if (!next) ends.push(calendar.today);
  else if (ends.length === 0) ends.push(dayOf(next.startedAt, calendar));
  const range = { first: Math.min(...ends), last: Math.max(...ends) };
  return periodReportOf({ ...own, measures }, { length: 'range', range }, calendar);
}
